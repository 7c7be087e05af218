// Command entityfields writes a TypeScript module that lists the top-level field names of each synced entity.
// With it, the app tells the fields that it knows from those of a newer version.
package main

import (
	"encoding/json"
	"fmt"
	"log"
	"maps"
	"os"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"cumbre.app/server/internal/contract"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: entityfields OUTPUT_PATH")
	}
	if err := writeModule(os.Args[1]); err != nil {
		log.Fatal(err)
	}
}

func writeModule(outputPath string) error {
	document, err := contract.Load()
	if err != nil {
		return err
	}
	entities := document.Components.Schemas["SyncEntities"].Value.Properties
	module := []byte("// Generated from openapi.yaml by `npm run generate`. Do not edit.\nexport const FIELD_NAMES_BY_ENTITY_TYPE = {\n")
	for _, entityType := range slices.Sorted(maps.Keys(entities)) {
		names, err := json.Marshal(listFieldNames(entities[entityType].Value))
		if err != nil {
			return err
		}
		module = fmt.Appendf(module, "  %s: %s,\n", entityType, names)
	}
	return os.WriteFile(outputPath, append(module, "};\n"...), 0o644)
}

func listFieldNames(schema *openapi3.Schema) []string {
	names := slices.Collect(maps.Keys(schema.Properties))
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		names = append(names, listFieldNames(part.Value)...)
	}
	slices.Sort(names)
	return slices.Compact(names)
}
