package httpapi

import (
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/contract"
	"cumbre.app/server/internal/problem"
)

// writeError answers with the problem document of err. An error that is not meant for the client is logged instead.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	clientError, ok := errors.AsType[*problem.Error](err)
	if !ok {
		// A client that disconnects cancels its queries, which is no fault of the server.
		if r.Context().Err() == nil {
			slog.ErrorContext(r.Context(), "request failed", "error", err)
		}
		clientError = &problem.Error{Code: problem.Internal, Detail: "see the server log for the X-Request-Id header"}
	}
	status := clientError.Code.Status()
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if clientError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(clientError.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// A write fails only when the client is gone.
	_ = json.NewEncoder(w).Encode(api.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   string(clientError.Code),
		Detail: &clientError.Detail,
	})
}

// writeRequestError answers a request that could not be decoded.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, newInvalidRequestError(err))
}

func newInvalidRequestError(err error) error {
	return problem.New(problem.InvalidRequest, "%s", contract.DescribeError(err))
}
