// Package openfoodfacts imports an Open Food Facts export into a table of its own.
package openfoodfacts

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/api"
)

const batchSize = 2000

// Summary counts the rows that were read so far.
type Summary struct {
	ImportedCount int
	Skipped       map[SkipCause]SkippedRows
}

// SkippedRows counts the rows that were skipped for one cause.
type SkippedRows struct {
	Count           int
	FirstLineNumber int
}

func (s Summary) String() string {
	lines := []string{fmt.Sprintf("imported: %d", s.ImportedCount)}
	for _, cause := range slices.Sorted(maps.Keys(s.Skipped)) {
		skipped := s.Skipped[cause]
		lines = append(lines, fmt.Sprintf("skipped, %s: %d (first on line %d)", cause, skipped.Count, skipped.FirstLineNumber))
	}
	return strings.Join(lines, "\n")
}

// Import streams export into the database and calls reportProgress after each batch. Batches commit one by one,
// and a product is replaced only by a version that is at least as new, so an interrupted import can be run again.
func Import(ctx context.Context, pool *pgxpool.Pool, export io.Reader, reportProgress func(Summary)) (Summary, error) {
	summary := Summary{Skipped: map[SkipCause]SkippedRows{}}
	batch := make([]row, 0, batchSize)
	flushBatch := func() error {
		if err := upsertRows(ctx, pool, batch); err != nil {
			return err
		}
		summary.ImportedCount += len(batch)
		batch = batch[:0]
		reportProgress(summary)
		return nil
	}

	err := readRows(export, func(next row) error {
		if next.skipCause != "" {
			summary.countSkippedRow(next)
			return ctx.Err()
		}
		if batch = append(batch, next); len(batch) == batchSize {
			return flushBatch()
		}
		return nil
	})
	if err == nil {
		err = flushBatch()
	}
	return summary, err
}

func (s Summary) countSkippedRow(skippedRow row) {
	skipped := s.Skipped[skippedRow.skipCause]
	if skipped.Count == 0 {
		skipped.FirstLineNumber = skippedRow.lineNumber
	}
	skipped.Count++
	s.Skipped[skippedRow.skipCause] = skipped
}

func upsertRows(ctx context.Context, pool *pgxpool.Pool, rows []row) error {
	barcodes, modificationTimes, products := make([]string, len(rows)), make([]float64, len(rows)), make([]api.Product, len(rows))
	for index, next := range rows {
		barcodes[index], modificationTimes[index], products[index] = next.product.Barcode, next.modifiedAt, next.product
	}
	// One statement cannot update a row twice, and two codes of an export can normalize to one barcode.
	_, err := pool.Exec(ctx, `
		INSERT INTO open_food_facts_products AS stored (barcode, modified_at, product)
		SELECT DISTINCT ON (barcode) barcode, to_timestamp(modified_at), product
		FROM unnest($1::text[], $2::float8[], $3::json[]) WITH ORDINALITY AS batch (barcode, modified_at, product, position)
		ORDER BY barcode, modified_at DESC, position DESC
		ON CONFLICT (barcode) DO UPDATE SET modified_at = excluded.modified_at, product = excluded.product
		WHERE excluded.modified_at >= stored.modified_at`, barcodes, modificationTimes, products)
	if err != nil {
		return fmt.Errorf("write a batch of %d products: %w", len(rows), err)
	}
	return nil
}
