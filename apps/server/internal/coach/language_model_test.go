package coach

import (
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"
)

const (
	volumeQuestion = "¿Por qué tengo menos series la semana que viene?"
	modelAnswer    = "Tras dos sesiones muy duras, pasas de 60 a 48 series; sigue con tus 2.450 kcal y 61,5 kg."
)

// The bodies follow the OpenAI-compatible responses and errors of llama.cpp's server and of Ollama.
func formatLlamaCppCompletion(content, finishReason string) string {
	return fmt.Sprintf(`{"choices":[{"finish_reason":%q,"index":0,"message":{"role":"assistant","content":%q}}],
		"created":1799280000,"model":"local","object":"chat.completion","id":"chatcmpl-a1",
		"usage":{"completion_tokens":30,"prompt_tokens":900,"total_tokens":930}}`, finishReason, content)
}

func formatOllamaCompletion(content string) string {
	return fmt.Sprintf(`{"id":"chatcmpl-12","object":"chat.completion","created":1799280000,"model":"local",
		"system_fingerprint":"fp_ollama","choices":[{"index":0,"message":{"role":"assistant","content":%q},
		"finish_reason":"stop"}],"usage":{"prompt_tokens":900,"completion_tokens":30,"total_tokens":930}}`, content)
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func newServiceWithMock(t *testing.T, handler http.HandlerFunc) *Service {
	t.Helper()
	mux := http.NewServeMux()
	mux.Handle("POST /v1/chat/completions", handler)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	model, err := NewLanguageModel(server.URL+"/v1/", "local")
	if err != nil {
		t.Fatal(err)
	}
	return NewService(model, slog.New(slog.DiscardHandler))
}

func TestModelAnswerIsReturned(t *testing.T) {
	for name, body := range map[string]string{
		"llama.cpp":      formatLlamaCppCompletion(modelAnswer, "stop"),
		"Ollama":         formatOllamaCompletion(modelAnswer),
		"with reasoning": formatOllamaCompletion("<think>\nThe user has 777 sets.\n</think>\n" + modelAnswer),
	} {
		service := newServiceWithMock(t, respondWith(http.StatusOK, body))

		actual := service.AnswerQuestion(t.Context(), Request{Text: volumeQuestion, Context: readPlan(t)})

		if actual.Answer != modelAnswer || actual.Source != sourceLanguageModel {
			t.Errorf("%s: expected the model's answer, actual %+v", name, actual)
		}
	}
}

func TestModelReceivesContextTurnsAndQuestion(t *testing.T) {
	requests := make(chan chatRequest, 1)
	service := newServiceWithMock(t, func(_ http.ResponseWriter, r *http.Request) {
		var received chatRequest
		_ = json.NewDecoder(r.Body).Decode(&received)
		requests <- received
	})

	service.AnswerQuestion(t.Context(), Request{
		Text: volumeQuestion, Context: readPlan(t), Turns: []Turn{{roleUser, "Hola"}, {"coach", "¡Hola!"}},
	})

	actual := <-requests
	roles := strings.Join(mapItems(actual.Messages, func(message chatMessage) string { return message.Role }), " ")
	if actual.Model != "local" || roles != "system user assistant user" ||
		!strings.Contains(actual.Messages[0].Content, `"daysRemaining":66`) || actual.Messages[3].Content != volumeQuestion {
		t.Errorf("unexpected chat request %+v", actual)
	}
}

func TestModelFailureGivesTheBuiltInAnswer(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"llama.cpp is loading": respondWith(http.StatusServiceUnavailable,
			`{"error":{"code":503,"message":"Loading model","type":"unavailable_error"}}`),
		"llama.cpp context is too small": respondWith(http.StatusBadRequest,
			`{"error":{"code":400,"message":"the request exceeds the available context size","type":"exceed_context_size_error"}}`),
		"Ollama lacks the model": respondWith(http.StatusNotFound,
			`{"error":{"message":"model \"local\" not found","type":"api_error","param":null,"code":null}}`),
		"error with status 200": respondWith(http.StatusOK, `{"error":{"code":500,"message":"failed","type":"server_error"}}`),
		"not JSON":              respondWith(http.StatusOK, "<html>"),
		"truncated answer":      respondWith(http.StatusOK, formatLlamaCppCompletion("Pasas de 60 a", "length")),
		"empty answer":          respondWith(http.StatusOK, formatOllamaCompletion(" ")),
		"English answer":        respondWith(http.StatusOK, formatOllamaCompletion("You have 48 sets for the week.")),
		"invented figure":       respondWith(http.StatusOK, formatOllamaCompletion("La semana que viene tienes 37 series.")),
		"closed connection":     func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(name, func(t *testing.T) {
			actual := newServiceWithMock(t, handler).AnswerQuestion(t.Context(), Request{Text: volumeQuestion, Context: readPlan(t)})

			if expected := askCoach(t, readPlan(t), volumeQuestion); actual.Answer != expected.Answer || actual.Source != sourceBuiltIn {
				t.Errorf("expected the built-in answer, actual %+v", actual)
			}
		})
	}
}

func TestModelTimeoutGivesTheBuiltInAnswer(t *testing.T) {
	service := newServiceWithMock(t, func(_ http.ResponseWriter, r *http.Request) {
		// The server notices a disconnection only once the body has been read.
		_, _ = io.Copy(io.Discard, r.Body)
		<-r.Context().Done()
	})
	service.languageModel.client.Timeout = 20 * time.Millisecond

	actual := service.AnswerQuestion(t.Context(), Request{Text: volumeQuestion})

	if actual.Source != sourceBuiltIn {
		t.Errorf("expected source %s, actual %s", sourceBuiltIn, actual.Source)
	}
}

func TestSafetyQuestionNeverReachesTheModel(t *testing.T) {
	service := newServiceWithMock(t, func(http.ResponseWriter, *http.Request) { t.Error("the model was called") })

	actual := service.AnswerQuestion(t.Context(), Request{Text: "Me duele el pecho al correr"})

	expectAnswerContains(t, actual, "emergencias")
}

func TestIncompleteModelSettingsAreRefused(t *testing.T) {
	for _, settings := range [][2]string{{"", "local"}, {"model.invalid:8080", "local"}, {"http://model.invalid", ""}} {
		if _, err := NewLanguageModel(settings[0], settings[1]); err == nil {
			t.Errorf("settings %q: expected an error", settings)
		}
	}
}
