// Package server holds the API contract and the module's code generation directives.
package server

import _ "embed"

// openapi.yaml is the deep merge of the one-topic files in openapi/.
//go:generate sh -c "go tool -modfile=yq.mod yq eval-all --from-file openapi/merge.yq openapi/base.yaml openapi/*.yaml > openapi.yaml"
//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go run ./internal/contract/entityfields ../mobile/src/api/entityFields.gen.ts

// OpenAPIDocument is the content of openapi.yaml, against which requests are validated.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
