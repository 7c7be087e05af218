package datasync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/auth"
)

// The UPDATE locks the user's row until the commit. One user's sequence numbers therefore become visible in
// ascending order, and a pull cannot pass a number whose row commits later.
const upsertSQL = `
	WITH reserved AS (
		UPDATE users SET last_sequence = last_sequence + cardinality($2::uuid[]) WHERE user_id = $1
		RETURNING last_sequence - cardinality($2::uuid[]) AS previous_sequence
	), written AS (
		INSERT INTO records AS stored (user_id, id, entity_type, updated_at, device_id, record, sequence)
		SELECT $1, id, entity_type, updated_at, device_id, record, previous_sequence + ordinality
		FROM reserved, unnest($2::uuid[], $3::text[], $4::timestamptz[], $5::uuid[], $6::json[])
			WITH ORDINALITY AS pushed (id, entity_type, updated_at, device_id, record, ordinality)
		ON CONFLICT (user_id, id, entity_type) DO UPDATE
		SET updated_at = excluded.updated_at, device_id = excluded.device_id,
			record = excluded.record, sequence = excluded.sequence
		WHERE (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
		RETURNING 1
	)
	SELECT (SELECT count(*) FROM written) FROM reserved`

const selectWinnersSQL = `
	SELECT entity_type, record
	FROM unnest($2::uuid[], $3::text[], $4::timestamptz[], $5::uuid[]) AS pushed (id, entity_type, updated_at, device_id)
	JOIN records AS stored USING (id, entity_type)
	WHERE user_id = $1 AND (stored.updated_at, stored.device_id) > (pushed.updated_at, pushed.device_id)`

// Push stores each valid row of body, a PushRequest, that is newer than the user's stored version.
// The rows are committed when it returns. It returns problem.InvalidRequest or problem.AccountDeleted.
func (s *Service) Push(ctx context.Context, identity auth.Identity, body []byte) (api.PushResult, error) {
	rows, rejections, err := s.validator.decodePush(body)
	if err != nil {
		return api.PushResult{}, err
	}
	result := api.PushResult{Winners: []api.SyncChange{}, Rejections: rejections}
	if len(rows) == 0 {
		return result, nil
	}

	pushed := toColumns(rows)
	writtenCount, err := s.storeAndNotify(ctx, identity, pushed)
	if err != nil {
		return api.PushResult{}, fmt.Errorf("store %d rows: %w", len(rows), auth.MapMissingUser(err, identity.UserID))
	}
	if writtenCount < len(rows) {
		if result.Winners, err = s.listWinners(ctx, identity.UserID, pushed); err != nil {
			return api.PushResult{}, fmt.Errorf("list winning rows: %w", err)
		}
	}
	return result, nil
}

// storeAndNotify pipelines the upsert and its notification in one round trip.
//
// The notification follows the COMMIT. Inside the transaction, NOTIFY would hold a database-wide lock during the
// commit's disk flush, and so serialize all users' pushes. It is also sent when nothing was written, because this
// may repeat a push that committed and failed before its notification.
func (s *Service) storeAndNotify(ctx context.Context, identity auth.Identity, pushed columns) (writtenCount int, err error) {
	var batch pgx.Batch
	batch.Queue("BEGIN")
	batch.Queue(upsertSQL,
		identity.UserID, pushed.ids, pushed.entityTypes, pushed.updateTimes, pushed.deviceIDs, pushed.records,
	).QueryRow(func(result pgx.Row) error { return result.Scan(&writtenCount) })
	batch.Queue("COMMIT")
	batch.Queue(notifySQL, notificationChannel, identity)
	err = s.pool.SendBatch(ctx, &batch).Close()
	return writtenCount, err
}

func (s *Service) listWinners(ctx context.Context, userID uuid.UUID, pushed columns) ([]api.SyncChange, error) {
	rows, err := s.pool.Query(ctx, selectWinnersSQL,
		userID, pushed.ids, pushed.entityTypes, pushed.updateTimes, pushed.deviceIDs)
	if err != nil {
		return nil, err
	}
	return collectChanges(rows)
}

// collectChanges reads (entity_type, record, extraColumns...) rows until they end or exceed maxResponseBytes.
// extraColumns then hold the values of the last row read.
func collectChanges(rows pgx.Rows, extraColumns ...any) ([]api.SyncChange, error) {
	var change api.SyncChange
	// As a plain byte slice, pgx copies the record without parsing it.
	destinations := append([]any{&change.EntityType, (*[]byte)(&change.Record)}, extraColumns...)
	changes := []api.SyncChange{}
	for byteCount := 0; byteCount < maxResponseBytes && rows.Next(); byteCount += len(change.Record) {
		// A failed Scan closes rows, and Err reports it.
		if rows.Scan(destinations...) == nil {
			changes = append(changes, change)
		}
	}
	rows.Close()
	return changes, rows.Err()
}

// columns holds a batch as one array per column, for unnest.
type columns struct {
	// pgx encodes [16]byte directly, and uuid.UUID by way of text.
	ids         [][16]byte
	deviceIDs   [][16]byte
	entityTypes []string
	updateTimes []time.Time
	records     []string
}

func toColumns(rows []row) columns {
	var result columns
	for _, item := range rows {
		result.ids = append(result.ids, item.key.id)
		result.deviceIDs = append(result.deviceIDs, item.deviceID)
		result.entityTypes = append(result.entityTypes, item.key.entityType)
		result.updateTimes = append(result.updateTimes, item.updatedAt)
		result.records = append(result.records, string(item.record))
	}
	return result
}
