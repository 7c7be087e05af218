// Package problem defines the errors that clients see, and the HTTP status of each.
package problem

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// Code is the stable, machine-readable cause in a problem document.
type Code string

// The problem codes.
const (
	InvalidRequest       Code = "invalid_request"
	InvalidImage         Code = "invalid_image"
	InvalidCode          Code = "invalid_code"
	ExpiredCode          Code = "expired_code"
	TooManyAttempts      Code = "too_many_attempts"
	InvalidToken         Code = "invalid_token"
	AccountDeleted       Code = "account_deleted"
	NotFound             Code = "not_found"
	Conflict             Code = "conflict"
	PayloadTooLarge      Code = "payload_too_large"
	UnsupportedMediaType Code = "unsupported_media_type"
	RateLimited          Code = "rate_limited"
	Internal             Code = "internal"
	Unavailable          Code = "unavailable"

	// RecognitionUnavailable means that the server has no model, so a retry does not help.
	RecognitionUnavailable Code = "recognition_unavailable"
)

var statusByCode = map[Code]int{
	InvalidRequest:       http.StatusUnprocessableEntity,
	InvalidImage:         http.StatusUnprocessableEntity,
	InvalidCode:          http.StatusUnprocessableEntity,
	ExpiredCode:          http.StatusUnprocessableEntity,
	TooManyAttempts:      http.StatusUnprocessableEntity,
	InvalidToken:         http.StatusUnauthorized,
	AccountDeleted:       http.StatusUnauthorized,
	NotFound:             http.StatusNotFound,
	Conflict:             http.StatusConflict,
	PayloadTooLarge:      http.StatusRequestEntityTooLarge,
	UnsupportedMediaType: http.StatusUnsupportedMediaType,
	RateLimited:          http.StatusTooManyRequests,
	Internal:             http.StatusInternalServerError,
	Unavailable:          http.StatusServiceUnavailable,

	RecognitionUnavailable: http.StatusServiceUnavailable,
}

// Status returns the HTTP status of c.
func (c Code) Status() int {
	return statusByCode[c]
}

// Error is a failure that is reported to the client.
type Error struct {
	Code Code
	// Detail may quote the request, so it is sent to the client and never logged.
	Detail string
	// RetryAfter, when positive, is sent as the Retry-After header.
	RetryAfter time.Duration
}

// New returns an *Error whose detail is formatted as by fmt.Sprintf.
func New(code Code, format string, args ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Detail
}

// GetCode returns the code of the *Error that err wraps, Internal for any other error, and "" for nil.
func GetCode(err error) Code {
	if err == nil {
		return ""
	}
	if clientError, ok := errors.AsType[*Error](err); ok {
		return clientError.Code
	}
	return Internal
}
