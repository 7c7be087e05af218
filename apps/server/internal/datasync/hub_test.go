package datasync_test

import (
	"net/http"
	"testing"
	"time"

	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/problem"
)

// openIdleStream returns a stream that has had its opening event, from a server whose hub is listening.
func openIdleStream(t *testing.T, server *apptest.Server, accessToken string) apptest.EventStream {
	t.Helper()
	for deadline := time.Now().Add(20 * time.Second); countListeners(t, server, "pid") == 0; time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatal("the hub did not start listening")
		}
	}
	stream := server.OpenEventStream(t, accessToken)
	stream.ExpectEvent(t, "changed")
	return stream
}

// countListeners evaluates expression for each listening connection, and counts the results.
func countListeners(t *testing.T, server *apptest.Server, expression string) int {
	t.Helper()
	var listenerCount int
	err := server.Pool.QueryRow(t.Context(), `SELECT count(`+expression+`) FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %'`).Scan(&listenerCount)
	if err != nil {
		t.Fatal(err)
	}
	return listenerCount
}

func TestPushReachesTheOtherPhoneOnAnotherReplica(t *testing.T) {
	server, token := startSignedIn(t)
	stream := openIdleStream(t, server, token)
	replica := apptest.NewServer(t, func(cfg *config.Config) { cfg.DatabaseURL = server.Config.DatabaseURL })

	replica.Push(t, replica.SignIn(t, email).AccessToken, apptest.NewChange())

	stream.ExpectEvent(t, "changed")
}

func TestPushReachesNeitherItsSenderNorAnotherUser(t *testing.T) {
	server, token := startSignedIn(t)
	otherPhoneStream := openIdleStream(t, server, server.SignIn(t, email).AccessToken)
	senderStream := openIdleStream(t, server, token)
	otherUserStream := openIdleStream(t, server, server.SignIn(t, "other@example.com").AccessToken)

	server.Push(t, token, apptest.NewChange())
	otherPhoneStream.ExpectEvent(t, "changed")
	server.Stop()

	senderStream.ExpectEvent(t, "")
	otherUserStream.ExpectEvent(t, "")
}

func TestAccountDeletionReachesTheOtherPhone(t *testing.T) {
	server, token := startSignedIn(t)
	stream := openIdleStream(t, server, server.SignIn(t, email).AccessToken)

	server.Send(t, http.MethodDelete, "/me", token, nil).ExpectStatus(t, http.StatusNoContent)

	stream.ExpectEvent(t, "changed")
}

func TestPhonesPullAfterTheHubReconnects(t *testing.T) {
	server, token := startSignedIn(t)
	stream := openIdleStream(t, server, token)

	countListeners(t, server, "pg_terminate_backend(pid)")

	stream.ExpectEvent(t, "changed")
}

func TestStreamsPerUserAreLimited(t *testing.T) {
	server, token := startSignedIn(t)
	for range 20 {
		openIdleStream(t, server, token)
	}

	server.Send(t, http.MethodGet, "/sync/events", token, nil).ExpectProblem(t, problem.RateLimited)
}
