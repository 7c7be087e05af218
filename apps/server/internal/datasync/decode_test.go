package datasync

import (
	"encoding/json"
	"fmt"
	"testing"
	"unicode/utf8"

	"cumbre.app/server/internal/contract"
	"cumbre.app/server/internal/problem"
)

const seedRecord = `{"id":"0b0e7a52-6c1f-4c53-9a53-0d6c4d1e2f30","updatedAt":"2027-01-04T10:00:00.000Z","deletedAt":null,` +
	`"deviceId":"55555555-5555-4555-8555-555555555555","allergen":"peanuts"}`

// checkDecodedPush holds decodePush to what the upsert and the pull's encoder rely on.
func checkDecodedPush(t *testing.T, rowValidator *validator, body []byte) {
	t.Helper()
	rows, rejections, err := rowValidator.decodePush(body)
	if err != nil && problem.GetCode(err) != problem.InvalidRequest {
		t.Fatalf("error = %v, expected invalid_request", err)
	}
	if rowCount := len(rows) + len(rejections); rowCount > maxPushRowCount {
		t.Errorf("decoded %d rows, expected at most %d", rowCount, maxPushRowCount)
	}
	isKeySeen := make(map[rowKey]bool)
	for _, item := range rows {
		var fields map[string]any
		if err := json.Unmarshal(item.record, &fields); err != nil || !utf8.Valid(item.record) {
			t.Errorf("accepted record %q, which is not a UTF-8 JSON object", item.record)
		}
		if fields["id"] != item.key.id.String() || fields["deviceId"] != item.deviceID.String() {
			t.Errorf("indexed record %q under id %s and device %s", item.record, item.key.id, item.deviceID)
		}
		if isKeySeen[item.key] || fmt.Sprintf("%+q", item.key.entityType) != `"`+item.key.entityType+`"` {
			t.Errorf("key %v is repeated, or its entity type needs escaping", item.key)
		}
		isKeySeen[item.key] = true
	}
}

func loadValidator(f *testing.F) *validator {
	f.Helper()
	document, err := contract.Load()
	if err != nil {
		f.Fatal(err)
	}
	return newValidator(document)
}

func FuzzDecodePush(f *testing.F) {
	rowValidator := loadValidator(f)
	change := `{"entityType":"allergy","record":` + seedRecord + `}`
	for _, seed := range []string{
		``, `null`, `[]`, `{}`, `{"changes":null}`, `{"changes":[`, `{"other":[{}],"changes":[null,1,{}]}`,
		`{"changes":[` + change + `,` + change + `]}`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, body []byte) { checkDecodedPush(t, rowValidator, body) })
}

// The fixed envelope lets the fuzzer spend its time inside one row.
func FuzzDecodePushRow(f *testing.F) {
	rowValidator := loadValidator(f)
	for entityType := range rowValidator.schemaByEntityType {
		f.Add(entityType, seedRecord)
	}
	f.Add("futureEntity", seedRecord)
	f.Fuzz(func(t *testing.T, entityType, record string) {
		checkDecodedPush(t, rowValidator, []byte(`{"changes":[{"entityType":"`+entityType+`","record":`+record+`}]}`))
	})
}
