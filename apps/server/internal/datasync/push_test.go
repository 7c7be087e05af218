package datasync_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
)

const (
	email         = "athlete@example.com"
	earlierTime   = "2027-01-04T09:59:59.999Z"
	laterTime     = "2027-01-04T10:00:00.001Z"
	lesserDevice  = "11111111-1111-4111-8111-111111111111"
	greaterDevice = "aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa"
)

func startSignedIn(t *testing.T) (server *apptest.Server, accessToken string) {
	t.Helper()
	server = apptest.NewServer(t)
	return server, server.SignIn(t, email).AccessToken
}

func editChange(change apptest.Change, fields map[string]any) apptest.Change {
	change.Record = maps.Clone(change.Record)
	maps.Copy(change.Record, fields)
	return change
}

func expectChanges(t *testing.T, actual []apptest.Change, expected ...apptest.Change) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("rows differ (-expected +actual):\n%s", diff)
	}
}

func TestConflictHasOneWinnerInEitherOrder(t *testing.T) {
	server := apptest.NewServer(t)
	for name, winningFields := range map[string]map[string]any{
		"later-time":     {"updatedAt": laterTime, "deviceId": lesserDevice},
		"greater-device": {"deviceId": greaterDevice},
		"tombstone":      {"updatedAt": laterTime, "deletedAt": laterTime},
		"utc-offset":     {"updatedAt": "2027-01-04T05:00:01-05:00"},
	} {
		t.Run(name, func(t *testing.T) {
			token := server.SignIn(t, name+"@example.com").AccessToken
			losers := apptest.NewChanges(4)
			var winners []apptest.Change
			for _, loser := range losers {
				winners = append(winners, editChange(loser, winningFields))
			}

			server.Push(t, token, losers[0], winners[1])
			server.Push(t, token, winners[0], losers[1])
			server.Push(t, token, losers[2], winners[2], winners[3], losers[3])

			expectChanges(t, server.PullAll(t, token), winners[1], winners[0], winners[2], winners[3])
		})
	}
}

func TestPushReturnsTheWinnerOfARowThatLost(t *testing.T) {
	server, token := startSignedIn(t)
	expected := apptest.NewChange()
	server.Push(t, token, expected)

	result := server.Push(t, token, editChange(expected, map[string]any{"updatedAt": earlierTime}), apptest.NewChange())

	expectChanges(t, apptest.DecodeChanges(t, result.Winners), expected)
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	server, token := startSignedIn(t)
	changes := apptest.NewChanges(3)
	server.Push(t, token, changes...)
	cursor := server.PullPage(t, token, "").Cursor

	result := server.Push(t, token, changes...)

	expectChanges(t, apptest.DecodeChanges(t, result.Winners))
	expectChanges(t, apptest.DecodeChanges(t, server.PullPage(t, token, "since="+cursor).Changes))
}

func TestInvalidRowDoesNotHoldBackItsBatch(t *testing.T) {
	server := apptest.NewServer(t)
	editNewChange := func(name string, value any) apptest.Change {
		return editChange(apptest.NewChange(), map[string]any{name: value})
	}
	for name, invalid := range map[string]any{
		"unknown-enum-value":  editNewChange("allergen", "kryptonite"),
		"malformed-id":        editNewChange("id", "1 OR 1=1"),
		"uppercase-device-id": editNewChange("deviceId", strings.ToUpper(greaterDevice)),
		"impossible-date":     editNewChange("updatedAt", "2027-02-30T10:00:00.000Z"),
		"oversized-record":    editNewChange("note", strings.Repeat("x", 1<<20)),
		"invalid-utf8":        editNewChange("note", json.RawMessage("\"\xff\"")),
		"infinite-number":     editNewChange("note", json.RawMessage("1e999")),
		"no-common-fields":    apptest.Change{EntityType: "futureEntity", Record: map[string]any{}},
		"malformed-type":      apptest.Change{EntityType: `a"b`, Record: apptest.NewChange().Record},
		"null-record":         apptest.Change{EntityType: "allergy"},
		"not-an-object":       7,
	} {
		t.Run(name, func(t *testing.T) {
			token := server.SignIn(t, name+"@example.com").AccessToken
			expected := apptest.NewChanges(2)
			body := map[string]any{"changes": []any{expected[0], invalid, expected[1]}}

			var result api.PushResult
			server.Send(t, http.MethodPost, "/sync/push", token, body).ExpectStatus(t, http.StatusOK).Decode(t, &result)

			if len(result.Rejections) != 1 || result.Rejections[0].Index != 1 {
				t.Errorf("rejections = %v, expected one with index 1", result.Rejections)
			}
			expectChanges(t, server.PullAll(t, token), expected...)
		})
	}
}

func TestRejectionNamesTheInvalidField(t *testing.T) {
	server, token := startSignedIn(t)

	actual := server.Push(t, token, editChange(apptest.NewChange(), map[string]any{"allergen": "kryptonite"})).Rejections

	if len(actual) != 1 || !strings.HasPrefix(actual[0].Detail, "/allergen: ") {
		t.Errorf("rejections = %v, expected one that names /allergen", actual)
	}
}

func TestUnknownFieldsAndEntityTypesAreKept(t *testing.T) {
	server, token := startSignedIn(t)
	withNewField := editChange(apptest.NewChange(), map[string]any{"severity": map[string]any{"level": 2.5}})
	ofNewType := apptest.Change{EntityType: "futureEntity", Record: withNewField.Record}

	server.Push(t, token, withNewField, ofNewType)

	expectChanges(t, server.PullAll(t, token), withNewField, ofNewType)
}

func TestTextThatJSONBRefusesIsKept(t *testing.T) {
	server, token := startSignedIn(t)
	const expected = `"\u0000 \ud83d ñ '); DROP TABLE records"`

	server.Push(t, token, editChange(apptest.NewChange(), map[string]any{"note": json.RawMessage(expected)}))

	if actual := string(server.PullPage(t, token, "").Changes[0].Record); !strings.Contains(actual, expected) {
		t.Errorf("record = %s, expected it to contain %s", actual, expected)
	}
}

func TestUsersWhoSendTheSameIDsKeepSeparateRows(t *testing.T) {
	server := apptest.NewServer(t)
	owner, other := server.SignIn(t, email), server.SignIn(t, "other@example.com")
	ownerRows := apptest.NewChanges(3)
	server.Push(t, owner.AccessToken, ownerRows...)
	otherRows := []apptest.Change{
		editChange(ownerRows[0], map[string]any{"updatedAt": earlierTime}),
		editChange(ownerRows[1], map[string]any{"updatedAt": laterTime, "userId": owner.UserId.String()}),
	}

	server.Push(t, other.AccessToken, otherRows...)
	// The repeated push writes nothing, which makes the server look for winners.
	result := server.Push(t, other.AccessToken, otherRows...)

	expectChanges(t, apptest.DecodeChanges(t, result.Winners))
	expectChanges(t, server.PullAll(t, other.AccessToken), otherRows...)
	expectChanges(t, server.PullAll(t, owner.AccessToken), ownerRows...)
}
