package httpapi_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"

	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/coach"
	"cumbre.app/server/internal/problem"
)

func TestCoachAnswersFromTheAttachedContext(t *testing.T) {
	server := apptest.NewServer(t)
	planContext, err := os.ReadFile("../coach/testdata/context.json")
	if err != nil {
		t.Fatal(err)
	}

	response := server.Send(t, http.MethodPost, "/coach", server.SignIn(t, "a@example.com").AccessToken, map[string]any{
		"text": "¿Por qué tengo menos series la semana que viene?", "context": json.RawMessage(planContext),
	})

	var actual coach.Response
	response.Decode(t, &actual)
	if expected := "de 60 a 48 series"; !strings.Contains(actual.Answer, expected) {
		t.Errorf("expected %q in %q", expected, actual.Answer)
	}
}

func TestCoachRefusesInvalidRequests(t *testing.T) {
	server := apptest.NewServer(t)
	accessToken := server.SignIn(t, "a@example.com").AccessToken
	for name, body := range map[string]map[string]any{
		"blank text":     {"text": " \n"},
		"long text":      {"text": strings.Repeat("a", 1001)},
		"malformed date": {"text": "Hola", "context": map[string]any{"today": "mañana"}},
	} {
		t.Run(name, func(t *testing.T) {
			server.Send(t, http.MethodPost, "/coach", accessToken, body).ExpectProblem(t, problem.InvalidRequest)
		})
	}
}

func TestCoachAllowsThirtyQuestionsAMinute(t *testing.T) {
	server := apptest.NewServer(t)
	accessToken := server.SignIn(t, "a@example.com").AccessToken
	body := coach.Request{Text: "Hola"}
	for range 30 {
		if actual := server.Send(t, http.MethodPost, "/coach", accessToken, body).Status; actual != http.StatusOK {
			t.Fatalf("expected status 200, actual %d", actual)
		}
	}

	server.Send(t, http.MethodPost, "/coach", accessToken, body).ExpectProblem(t, problem.RateLimited)
}
