package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"cumbre.app/server/internal/problem"
)

const (
	defaultBodyLimit = 16 << 10
	maxJSONDepth     = 32
	jsonMediaType    = "application/json"

	// bodyLimitExtension replaces defaultBodyLimit for one operation, in bytes.
	bodyLimitExtension = "x-body-limit"
	// handlerValidationExtension marks an operation whose handler validates the body's content.
	handlerValidationExtension = "x-validated-by-handler"
)

// bufferBody reads the request body within the limits of operation, validates it, and puts it back for the handler.
func bufferBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	// A malformed header yields "", which no operation accepts.
	mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type"))
	content := operation.RequestBody.Value.Content[mediaType]
	if content == nil {
		return problem.New(problem.UnsupportedMediaType, "%s does not accept Content-Type %q", r.Pattern, mediaType)
	}
	body, err := readBody(w, r, getBodyLimit(operation))
	if err != nil {
		return err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	if mediaType != jsonMediaType {
		return nil
	}
	if exceedsJSONDepth(body, maxJSONDepth) {
		return problem.New(problem.InvalidRequest, "the body is nested more than %d levels deep", maxJSONDepth)
	}
	if operation.Extensions[handlerValidationExtension] == true {
		return nil
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return newInvalidRequestError(err)
	}
	if err := content.Schema.Value.VisitJSON(value, openapi3.VisitAsRequest()); err != nil {
		return newInvalidRequestError(err)
	}
	return nil
}

func getBodyLimit(operation *openapi3.Operation) int64 {
	if limit, ok := operation.Extensions[bodyLimitExtension].(float64); ok {
		return int64(limit)
	}
	return defaultBodyLimit
}

func readBody(w http.ResponseWriter, r *http.Request, limit int64) ([]byte, error) {
	if r.ContentLength > limit {
		return nil, newBodyLimitError(limit)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, limit))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, newBodyLimitError(limit)
	}
	if err != nil {
		return nil, newInvalidRequestError(err)
	}
	return body, nil
}

func newBodyLimitError(limit int64) error {
	return problem.New(problem.PayloadTooLarge, "the body exceeds %d bytes", limit)
}

// exceedsJSONDepth scans the brackets outside strings, because encoding/json has no configurable depth limit.
func exceedsJSONDepth(body []byte, maxDepth int) bool {
	depth := 0
	isInString := false
	for index := 0; index < len(body); index++ {
		switch character := body[index]; {
		case character == '"':
			isInString = !isInString
		case isInString:
			if character == '\\' {
				index++
			}
		case character == '{' || character == '[':
			depth++
			if depth > maxDepth {
				return true
			}
		case character == '}' || character == ']':
			depth--
		}
	}
	return false
}
