package main

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/postgres"
	"cumbre.app/server/internal/postgres/postgrestest"
)

const connectTimeout = 5 * time.Second

// createMissingDatabase creates the database that databaseURL names, unless it exists.
func createMissingDatabase(ctx context.Context, databaseURL string) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := postgres.ConnectToMaintenanceDatabase(connectContext, databaseURL)
	if err != nil {
		// pgx reports each connection attempt on a line of its own.
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL to its address (%s)", cause)
	}
	defer conn.Close(ctx)

	var exists bool
	err = conn.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, connConfig.Database).Scan(&exists)
	if err != nil || exists {
		return err
	}
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connConfig.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q of DATABASE_URL: %w", connConfig.Database, err)
	}
	return nil
}

// newRowCountHandler answers with the number of rows, in any table, that hold a "text" parameter of the query.
// The end-to-end test of account deletion uses it.
func newRowCountHandler(pool *pgxpool.Pool) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		rowCount, err := postgrestest.CountRowsContaining(r.Context(), pool, r.URL.Query()["text"]...)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		_, _ = fmt.Fprint(w, rowCount)
	}
}
