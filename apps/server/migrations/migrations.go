// Package migrations embeds the database migrations. They are append-only: never edit a released file.
package migrations

import "embed"

// Files holds every migration, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
