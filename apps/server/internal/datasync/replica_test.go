package datasync_test

import (
	"fmt"
	"net/http"
	"testing"

	"golang.org/x/sync/errgroup"

	"cumbre.app/server/internal/app/apptest"
)

func startProcesses(t *testing.T) (first, second *apptest.Process, accessToken string) {
	t.Helper()
	server := apptest.NewServer(t)
	accessToken = server.SignIn(t, email).AccessToken
	server.Stop()
	executable := apptest.BuildExecutable(t)
	databaseURL := server.Config.DatabaseURL
	return apptest.StartProcess(t, executable, databaseURL), apptest.StartProcess(t, executable, databaseURL), accessToken
}

func TestPullSkipsNoRowDuringConcurrentPushesThroughTwoProcesses(t *testing.T) {
	const writerCount, pushCount = 8, 20
	first, second, token := startProcesses(t)
	processes := []*apptest.Process{first, second}

	var writers errgroup.Group
	expectedCount := 0
	for writerIndex := range writerCount {
		// Without the user's row lock, a small batch would commit ahead of a large one with lower sequence numbers.
		batchSize := 1 + writerIndex*writerIndex*2
		expectedCount += batchSize * pushCount
		writers.Go(func() error {
			for pushIndex := range pushCount {
				body := apptest.Push{Changes: apptest.NewChanges(batchSize)}
				response, err := processes[pushIndex%2].TrySend(t.Context(), http.MethodPost, "/sync/push", token, body)
				if response.Status != http.StatusOK {
					return fmt.Errorf("push: status %d, error %w", response.Status, err)
				}
			}
			return nil
		})
	}
	writersResult := make(chan error, 1)
	go func() { writersResult <- writers.Wait() }()

	actualCount, cursor := 0, ""
	for pullIndex, isComplete := 0, false; !isComplete; pullIndex++ {
		haveWritersFinished := len(writersResult) == 1
		page := processes[pullIndex%2].PullPage(t, token, "limit=2000&since="+cursor)
		actualCount, cursor = actualCount+len(page.Changes), page.Cursor
		isComplete = haveWritersFinished && !page.HasMore
	}

	if err := <-writersResult; err != nil {
		t.Fatal(err)
	}
	if actualCount != expectedCount {
		t.Errorf("pulled %d rows, expected %d", actualCount, expectedCount)
	}
}
