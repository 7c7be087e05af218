// Package server holds the module's code generation directives.
package server

// openapi.yaml is the deep merge of the one-topic files in openapi/.
//go:generate sh -c "go tool -modfile=yq.mod yq eval-all --from-file openapi/merge.yq openapi/base.yaml openapi/*.yaml > openapi.yaml"
