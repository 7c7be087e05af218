package contract

import (
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document, err := Load()
	if err != nil {
		t.Fatal(err)
	}

	if err := document.Validate(t.Context()); err != nil {
		t.Error(err)
	}
}

func TestErrorInsideNestedAllOfNamesItsField(t *testing.T) {
	buildSchema := func(name string, property *openapi3.Schema) *openapi3.Schema {
		return openapi3.NewAllOfSchema(openapi3.NewObjectSchema().WithProperty(name, property))
	}
	schema := buildSchema("load", buildSchema("value", openapi3.NewFloat64Schema()))

	actual := DescribeError(schema.VisitJSON(map[string]any{"load": map[string]any{"value": "heavy"}}))

	if expected := "/load/value: "; !strings.HasPrefix(actual, expected) {
		t.Errorf("description = %q, expected the prefix %q", actual, expected)
	}
}

func TestParameterErrorNamesItsParameter(t *testing.T) {
	actual := DescribeError(&openapi3filter.RequestError{
		Parameter: openapi3.NewQueryParameter("limit"),
		Err:       openapi3.NewIntegerSchema().WithMin(1).VisitJSON(0.0),
	})

	if expected := "limit: "; !strings.HasPrefix(actual, expected) {
		t.Errorf("description = %q, expected the prefix %q", actual, expected)
	}
}
