package datasync

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/problem"
)

const maxPushRowCount = 500

// decodePush returns the valid rows of a PushRequest, at most one per key, and a rejection for each invalid one.
// It returns problem.InvalidRequest when body is not a PushRequest or has too many rows.
func (v *validator) decodePush(body []byte) ([]row, []api.PushRejection, error) {
	changes, err := decodeChanges(body)
	if err != nil {
		return nil, nil, problem.New(problem.InvalidRequest, "decode push: %v", err)
	}
	rows := make([]row, 0, len(changes))
	rejections := []api.PushRejection{}
	// One upsert cannot write a row twice, so conflicts within the batch are settled here.
	rowIndexByKey := make(map[rowKey]int, len(changes))
	for index, change := range changes {
		parsed, err := v.parseRow(change)
		rowIndex, isDuplicate := rowIndexByKey[parsed.key]
		switch {
		case err != nil:
			rejections = append(rejections, api.PushRejection{Index: index, Detail: err.Error()})
		case !isDuplicate:
			rowIndexByKey[parsed.key] = len(rows)
			rows = append(rows, parsed)
		case parsed.isNewerThan(rows[rowIndex]):
			rows[rowIndex] = parsed
		}
	}
	return rows, rejections, nil
}

// decodeChanges reads the array element by element, so that a body of a million empty rows is refused at row 501.
func decodeChanges(body []byte) ([]api.SyncChange, error) {
	decoder := json.NewDecoder(bytes.NewReader(body))
	if err := seekChanges(decoder); err != nil {
		return nil, err
	}
	var changes []api.SyncChange
	for decoder.More() {
		if len(changes) == maxPushRowCount {
			return nil, fmt.Errorf("changes has more than %d rows", maxPushRowCount)
		}
		var change api.SyncChange
		// A value of the wrong type leaves its field empty, and parseRow then rejects that row alone.
		err := decoder.Decode(&change)
		if _, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); err != nil && !isTypeError {
			return nil, err
		}
		changes = append(changes, change)
	}
	return changes, expectToken(decoder, ']')
}

// seekChanges advances decoder to the first element of the top-level "changes" array.
func seekChanges(decoder *json.Decoder) error {
	if err := expectToken(decoder, '{'); err != nil {
		return err
	}
	for decoder.More() {
		name, err := decoder.Token()
		if err != nil {
			return err
		}
		if name == "changes" {
			return expectToken(decoder, '[')
		}
		if err := decoder.Decode(new(json.RawMessage)); err != nil {
			return err
		}
	}
	return errors.New(`property "changes" is missing`)
}

func expectToken(decoder *json.Decoder, expected json.Delim) error {
	actual, err := decoder.Token()
	if err != nil {
		return err
	}
	if actual != expected {
		return fmt.Errorf("expected %q before offset %d", expected, decoder.InputOffset())
	}
	return nil
}
