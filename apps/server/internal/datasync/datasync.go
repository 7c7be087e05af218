// Package datasync stores users' rows and tells their phones about changes. docs/sync.md describes the protocol.
package datasync

import (
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgx/v5/pgxpool"
)

// maxResponseBytes ends a list of rows: the row that crosses it is the last.
const maxResponseBytes = 4 << 20

// Service implements push and pull. Every query is restricted to the calling user's rows.
type Service struct {
	pool      *pgxpool.Pool
	validator *validator
}

// NewService returns a Service that accepts the entities in the SyncEntities schema of document.
func NewService(pool *pgxpool.Pool, document *openapi3.T) *Service {
	return &Service{pool: pool, validator: newValidator(document)}
}
