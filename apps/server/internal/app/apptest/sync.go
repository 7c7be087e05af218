package apptest

import (
	"bufio"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"cumbre.app/server/internal/api"
)

// Change is one synced row, with fields that a test can edit.
type Change struct {
	EntityType string         `json:"entityType"`
	Record     map[string]any `json:"record"`
}

// Push is the body of POST /sync/push.
type Push struct {
	Changes []Change `json:"changes"`
}

// NewChange returns a valid allergy row with a random id.
func NewChange() Change {
	return Change{EntityType: "allergy", Record: map[string]any{
		"id":        uuid.NewString(),
		"updatedAt": "2027-01-04T10:00:00.000Z",
		"deletedAt": nil,
		"deviceId":  "55555555-5555-4555-8555-555555555555",
		"allergen":  "peanuts",
	}}
}

// NewChanges returns count results of NewChange.
func NewChanges(count int) []Change {
	changes := make([]Change, count)
	for index := range changes {
		changes[index] = NewChange()
	}
	return changes
}

// DecodeChanges converts the rows of a response.
func DecodeChanges(t testing.TB, changes []api.SyncChange) []Change {
	t.Helper()
	var decoded []Change
	for _, change := range changes {
		item := Change{EntityType: change.EntityType}
		if err := json.Unmarshal(change.Record, &item.Record); err != nil {
			t.Fatalf("decode record %q: %v", change.Record, err)
		}
		decoded = append(decoded, item)
	}
	return decoded
}

// Push sends changes and expects status 200.
func (c Client) Push(t testing.TB, accessToken string, changes ...Change) api.PushResult {
	t.Helper()
	var result api.PushResult
	c.Send(t, http.MethodPost, "/sync/push", accessToken, Push{Changes: changes}).ExpectStatus(t, http.StatusOK).Decode(t, &result)
	return result
}

// PullPage returns the page that query, such as "since=4&limit=2", selects.
func (c Client) PullPage(t testing.TB, accessToken, query string) api.PullPage {
	t.Helper()
	var page api.PullPage
	c.Send(t, http.MethodGet, "/sync/pull?"+query, accessToken, nil).ExpectStatus(t, http.StatusOK).Decode(t, &page)
	return page
}

// PullAll returns every row of the user, page by page.
func (c Client) PullAll(t testing.TB, accessToken string) []Change {
	t.Helper()
	var changes []Change
	for page := (api.PullPage{HasMore: true}); page.HasMore; {
		page = c.PullPage(t, accessToken, "since="+page.Cursor)
		changes = append(changes, DecodeChanges(t, page.Changes)...)
	}
	return changes
}

// EventStream receives the name of each Server-Sent Event. It is closed when the stream ends.
type EventStream <-chan string

// OpenEventStream connects to GET /sync/events until the test ends.
func (c Client) OpenEventStream(t testing.TB, accessToken string) EventStream {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, c.URL+"/sync/events", nil)
	if err != nil {
		t.Fatal(err)
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	response, err := http.DefaultClient.Do(request) //nolint:bodyclose // The goroutine below closes it.
	if err != nil {
		t.Fatal(err)
	}
	names := make(chan string, 100)
	go func() {
		defer close(names)
		defer response.Body.Close()
		for scanner := bufio.NewScanner(response.Body); scanner.Scan(); {
			if name, ok := strings.CutPrefix(scanner.Text(), "event: "); ok {
				names <- name
			}
		}
	}()
	return names
}

// ExpectEvent ends the test unless the next event has the expected name; "" stands for the end of the stream.
func (s EventStream) ExpectEvent(t testing.TB, expected string) {
	t.Helper()
	const timeout = 20 * time.Second
	select {
	case actual := <-s:
		if actual != expected {
			t.Fatalf("event = %q, expected %q", actual, expected)
		}
	case <-time.After(timeout):
		t.Fatalf("no event within %s, expected %q", timeout, expected)
	}
}
