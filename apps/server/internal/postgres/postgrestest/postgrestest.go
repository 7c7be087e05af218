// Package postgrestest gives each test a database of its own, on the PostgreSQL server at DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/postgres"
)

const defaultServerURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres?sslmode=disable"

// GetServerURL returns DATABASE_URL, or the address of a local server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

// NewDatabaseURL creates an empty database, which is dropped when the test ends, and returns its URL.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	serverURL := GetServerURL()
	databaseURL, err := url.Parse(serverURL)
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	databaseName := "cumbre_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = databaseName

	executeStatement(t, serverURL, "CREATE DATABASE "+databaseName)
	t.Cleanup(func() { executeStatement(t, serverURL, "DROP DATABASE "+databaseName+" WITH (FORCE)") })
	return databaseURL.String()
}

// NewPool returns a pool on a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return OpenPool(t, NewDatabaseURL(t))
}

// OpenPool migrates the database at databaseURL and returns a pool that is closed when the test ends.
func OpenPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.Open(t.Context(), databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return pool
}

func executeStatement(t testing.TB, serverURL, statement string) {
	t.Helper()
	// t.Context is already canceled when cleanup functions run.
	ctx := context.Background()
	conn, err := postgres.ConnectToMaintenanceDatabase(ctx, serverURL)
	if err != nil {
		t.Fatalf("connect to PostgreSQL at DATABASE_URL: %v", err)
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, statement); err != nil {
		t.Fatalf("%s: %v", statement, err)
	}
}
