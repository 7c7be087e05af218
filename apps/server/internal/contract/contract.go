// Package contract loads openapi.yaml for validation at run time.
package contract

import (
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"cumbre.app/server"
)

const canonicalUUIDLength = 36

// Load returns the parsed OpenAPI document. Callers share it and must not modify it.
var Load = sync.OnceValues(func() (*openapi3.T, error) {
	// kin-openapi does not check a format until it is registered.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return document, nil
})

// DescribeError returns the location and cause of a validation error, without the schema dump of err.Error.
func DescribeError(err error) string {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err.Error()
	}
	// An allOf error, which every invalid entity gives, names the field only in the error that it wraps.
	if schemaError.SchemaField == "allOf" && schemaError.Origin != nil {
		return DescribeError(schemaError.Origin)
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return requestError.Parameter.Name + ": " + schemaError.Reason
	}
	return "/" + strings.Join(schemaError.JSONPointer(), "/") + ": " + schemaError.Reason
}

// validateUUID accepts only the lowercase form: phones compare ids as text and PostgreSQL compares them as
// bytes, and the two orders agree only when each id has one spelling.
func validateUUID(value string) error {
	if len(value) != canonicalUUIDLength || value != strings.ToLower(value) {
		return errors.New("expected a lowercase, hyphenated UUID")
	}
	return uuid.Validate(value)
}
