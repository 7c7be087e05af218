// Package coach answers questions in Spanish from the plan context that the phone attaches. It explains what the
// phone computed, recomputes nothing and stores nothing.
package coach

import (
	"context"
	"log/slog"
	"sync"

	"cumbre.app/server/internal/coach/language"
)

const (
	sourceSafety        = "safety"
	sourceBuiltIn       = "built_in"
	sourceLanguageModel = "language_model"

	roleUser = "user"

	// maxAnswerLength is CoachText's limit: the phone stores an answer and sends it back as a turn.
	maxAnswerLength = 4000
)

// Request is the CoachRequest schema.
type Request struct {
	Text         string      `json:"text"`
	AdjustmentID string      `json:"adjustmentId,omitempty"`
	Turns        []Turn      `json:"turns,omitempty"`
	Context      PlanContext `json:"context,omitzero"`
}

// Turn is an earlier message of the thread.
type Turn struct {
	Role string `json:"role"`
	Text string `json:"text"`
}

// Response is the CoachResponse schema.
type Response struct {
	Answer             string   `json:"answer"`
	Intent             string   `json:"intent"`
	Source             string   `json:"source"`
	Links              []Link   `json:"links"`
	SuggestedQuestions []string `json:"suggestedQuestions"`
}

// Link points to a log entry, an exercise or an evidence topic in the app.
type Link struct {
	Type  string `json:"type"`
	ID    string `json:"id"`
	Label string `json:"label"`
}

// getClassifier trains once per process, on first use.
var getClassifier = sync.OnceValue(language.TrainClassifier)

// Service answers questions. It is safe for concurrent use.
type Service struct {
	languageModel *LanguageModel
	logger        *slog.Logger
}

// NewService returns a Service that uses languageModel, or only the built-in coach if it is nil.
func NewService(languageModel *LanguageModel, logger *slog.Logger) *Service {
	// Training in the background delays neither start-up nor, usually, the first question.
	go getClassifier()
	return &Service{languageModel: languageModel, logger: logger}
}

// AnswerQuestion always returns an answer. A safety question never reaches the language model, and any failure of
// the model gives the built-in answer.
func (s *Service) AnswerQuestion(ctx context.Context, request Request) Response {
	asked := interpretRequest(request)
	if answer, hasAnswer := safetyAnswers[asked.intent]; hasAnswer {
		return Response{Answer: answer, Intent: asked.intent, Source: sourceSafety, Links: []Link{}, SuggestedQuestions: []string{}}
	}
	response := composeResponse(asked)
	if s.languageModel == nil {
		return response
	}
	answer, err := s.languageModel.generateAnswer(ctx, request, response.Answer)
	if err != nil {
		s.logger.WarnContext(ctx, "language model failed; using the built-in answer", "error", err)
		return response
	}
	response.Answer, response.Source = answer, sourceLanguageModel
	return response
}
