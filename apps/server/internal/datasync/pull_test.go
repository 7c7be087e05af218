package datasync_test

import (
	"net/http"
	"strings"
	"testing"

	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/problem"
)

func TestPullPagesThroughEveryRow(t *testing.T) {
	server, token := startSignedIn(t)
	expected := apptest.NewChanges(4)
	server.Push(t, token, expected...)

	first := server.PullPage(t, token, "limit=2")
	second := server.PullPage(t, token, "limit=2&since="+first.Cursor)

	expectChanges(t, apptest.DecodeChanges(t, append(first.Changes, second.Changes...)), expected...)
	if !first.HasMore || first.MaxRemainingCount != 2 || second.HasMore {
		t.Errorf("hasMore = %t, %t and maxRemainingCount = %d, expected true, false and 2",
			first.HasMore, second.HasMore, first.MaxRemainingCount)
	}
}

func TestEmptyPullKeepsItsCursor(t *testing.T) {
	server, token := startSignedIn(t)
	server.Push(t, token, apptest.NewChange())
	expected := server.PullPage(t, token, "").Cursor

	if actual := server.PullPage(t, token, "since="+expected).Cursor; actual != expected {
		t.Errorf("cursor = %q, expected %q", actual, expected)
	}
}

func TestRowWrittenEarlierAndPushedLaterFollowsTheCursor(t *testing.T) {
	server, token := startSignedIn(t)
	server.Push(t, token, apptest.NewChange())
	cursor := server.PullPage(t, token, "").Cursor
	expected := editChange(apptest.NewChange(), map[string]any{"updatedAt": "2026-01-01T00:00:00.000Z"})

	server.Push(t, token, expected)

	expectChanges(t, apptest.DecodeChanges(t, server.PullPage(t, token, "since="+cursor).Changes), expected)
}

func TestPageOfLargeRowsEndsAtItsByteLimit(t *testing.T) {
	server, token := startSignedIn(t)
	for range 7 {
		server.Push(t, token, editChange(apptest.NewChange(), map[string]any{"note": strings.Repeat("x", 900<<10)}))
	}

	firstPageRowCount := len(server.PullPage(t, token, "").Changes)
	totalRowCount := len(server.PullAll(t, token))

	if firstPageRowCount != 5 || totalRowCount != 7 {
		t.Errorf("the first page has %d of %d rows, expected 5 of 7", firstPageRowCount, totalRowCount)
	}
}

func TestPullRefusesMalformedParameters(t *testing.T) {
	server, token := startSignedIn(t)
	for _, query := range []string{"since=abc", "since=-1", "since=99999999999999999999", "limit=0", "limit=2001", "limit=x"} {
		t.Run(query, func(t *testing.T) {
			server.Send(t, http.MethodGet, "/sync/pull?"+query, token, nil).ExpectProblem(t, problem.InvalidRequest)
		})
	}
}
