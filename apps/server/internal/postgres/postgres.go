// Package postgres opens and migrates the database.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"cumbre.app/server/migrations"
)

// Open applies the pending migrations to the database at databaseURL and returns a connection pool.
// Replicas may call it at the same time: golang-migrate holds an advisory lock.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := applyMigrations(poolConfig.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// ConnectToMaintenanceDatabase connects to the "postgres" database of the server at databaseURL,
// from which other databases can be created and dropped.
func ConnectToMaintenanceDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.Database = "postgres"
	return pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
}

func applyMigrations(connConfig *pgx.ConnConfig) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	database := stdlib.OpenDB(*connConfig)
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return errors.Join(err, database.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
