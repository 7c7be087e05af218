package contract

import "testing"

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document, err := Load()
	if err != nil {
		t.Fatal(err)
	}

	if err := document.Validate(t.Context()); err != nil {
		t.Error(err)
	}
}
