package datasync

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/contract"
)

const maxRecordBytes = 1 << 20

// row is a valid change, with the fields that the store indexes.
type row struct {
	key       rowKey
	updatedAt time.Time
	deviceID  uuid.UUID
	record    json.RawMessage
}

type rowKey struct {
	entityType string
	id         uuid.UUID
}

// isNewerThan is the conflict rule, which the upsert in push.go and the app apply too.
func (r row) isNewerThan(other row) bool {
	return cmp.Or(r.updatedAt.Compare(other.updatedAt), bytes.Compare(r.deviceID[:], other.deviceID[:])) > 0
}

// validator checks rows against the schemas that SyncEntities registers.
type validator struct {
	entityTypePattern  *regexp.Regexp
	commonSchema       *openapi3.Schema
	schemaByEntityType map[string]*openapi3.Schema
}

func newValidator(document *openapi3.T) *validator {
	schemas := document.Components.Schemas
	schemaByEntityType := make(map[string]*openapi3.Schema)
	for entityType, schema := range schemas["SyncEntities"].Value.Properties {
		schemaByEntityType[entityType] = schema.Value
	}
	return &validator{
		entityTypePattern:  regexp.MustCompile(schemas["SyncChange"].Value.Properties["entityType"].Value.Pattern),
		commonSchema:       schemas["RecordFields"].Value,
		schemaByEntityType: schemaByEntityType,
	}
}

// parseRow validates change. An unknown entity type is checked against the common fields only,
// so that an app can be released before the server.
func (v *validator) parseRow(change api.SyncChange) (row, error) {
	schema, isKnown := v.schemaByEntityType[change.EntityType]
	if !isKnown {
		if !v.entityTypePattern.MatchString(change.EntityType) {
			return row{}, fmt.Errorf("entityType %.80q does not match %s", change.EntityType, v.entityTypePattern)
		}
		schema = v.commonSchema
	}
	if len(change.Record) > maxRecordBytes {
		return row{}, fmt.Errorf("record has %d bytes, expected at most %d", len(change.Record), maxRecordBytes)
	}
	if !utf8.Valid(change.Record) {
		return row{}, errors.New("record is not valid UTF-8")
	}
	var fields map[string]any
	if err := json.Unmarshal(change.Record, &fields); err != nil {
		return row{}, fmt.Errorf("record is not a JSON object: %w", err)
	}
	if err := schema.VisitJSON(fields); err != nil {
		return row{}, errors.New(contract.DescribeError(err))
	}
	return parseCommonFields(change, fields)
}

func parseCommonFields(change api.SyncChange, fields map[string]any) (row, error) {
	getText := func(name string) string {
		text, _ := fields[name].(string)
		return text
	}
	id, idErr := uuid.Parse(getText("id"))
	deviceID, deviceErr := uuid.Parse(getText("deviceId"))
	updatedAt, timeErr := time.Parse(time.RFC3339, getText("updatedAt"))
	if err := errors.Join(idErr, deviceErr, timeErr); err != nil {
		return row{}, fmt.Errorf("parse id, deviceId and updatedAt: %w", err)
	}
	return row{
		key: rowKey{entityType: change.EntityType, id: id},
		// Phones compare whole milliseconds.
		updatedAt: updatedAt.Truncate(time.Millisecond),
		deviceID:  deviceID,
		record:    change.Record,
	}, nil
}
