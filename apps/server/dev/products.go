package main

import (
	"bytes"
	"context"
	_ "embed"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/product/openfoodfacts"
)

// sampleProducts are invented. Their barcodes have the prefix 20, which no manufacturer is assigned.
//
//go:embed products.jsonl
var sampleProducts []byte

func seedProducts(ctx context.Context, pool *pgxpool.Pool) error {
	_, err := openfoodfacts.Import(ctx, pool, bytes.NewReader(sampleProducts), func(openfoodfacts.Summary) {})
	return err
}
