package postgrestest

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// CountRowsContaining returns the number of rows that hold any of texts in any column.
// It takes the tables from the database catalog, so a table that is added later is searched too.
func CountRowsContaining(ctx context.Context, pool *pgxpool.Pool, texts ...string) (int, error) {
	// CollectRows reports the error of Query.
	rows, _ := pool.Query(ctx, `SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return 0, fmt.Errorf("list tables: %w", err)
	}
	totalCount := 0
	for _, table := range tables {
		var rowCount int
		err := pool.QueryRow(ctx, `SELECT count(*) FROM `+table+` AS item
			WHERE EXISTS (SELECT FROM unnest($1::text[]) AS sought WHERE strpos(item::text, sought) > 0)`, texts).Scan(&rowCount)
		if err != nil {
			return 0, fmt.Errorf("search table %s: %w", table, err)
		}
		totalCount += rowCount
	}
	return totalCount, nil
}
