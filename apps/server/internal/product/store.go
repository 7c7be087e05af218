package product

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/problem"
)

// Store reads both product tables and writes the shared one. Any signed-in user may call it.
type Store struct {
	Pool *pgxpool.Pool
}

// Get returns the product with barcode code. It returns InvalidRequest for an invalid code and NotFound for an unknown one.
func (s *Store) Get(ctx context.Context, code string) (api.Product, error) {
	barcode, err := parseBarcode(code)
	if err != nil {
		return api.Product{}, err
	}
	var imported, shared *api.Product
	err = s.Pool.QueryRow(ctx, `
		SELECT (SELECT product FROM open_food_facts_products WHERE barcode = $1),
		       (SELECT product FROM shared_products WHERE barcode = $1)`, barcode).Scan(&imported, &shared)
	switch {
	case err != nil:
		return api.Product{}, fmt.Errorf("read product %s: %w", barcode, err)
	case imported != nil && shared != nil:
		return mergeProducts(*imported, *shared), nil
	case imported != nil:
		return *imported, nil
	case shared != nil:
		return *shared, nil
	default:
		return api.Product{}, problem.New(problem.NotFound, "barcode %s is unknown", barcode)
	}
}

// Put adds label to the shared table. A product that is already there keeps its values and gains the label's warnings.
// It returns InvalidRequest for an invalid code, a blank name or implausible values.
func (s *Store) Put(ctx context.Context, code string, label api.ProductLabel) error {
	product, err := newSharedProduct(code, label)
	if err != nil {
		return err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(transaction pgx.Tx) error {
		// The update changes nothing. It locks and returns the existing row, so concurrent writes lose no allergen.
		var stored api.Product
		err := transaction.QueryRow(ctx, `
			INSERT INTO shared_products (barcode, product) VALUES ($1, $2)
			ON CONFLICT (barcode) DO UPDATE SET product = shared_products.product
			RETURNING product`, product.Barcode, product).Scan(&stored)
		if err != nil {
			return err
		}
		_, err = transaction.Exec(ctx, `UPDATE shared_products SET product = $2 WHERE barcode = $1`,
			product.Barcode, mergeProducts(stored, product))
		return err
	})
	if err != nil {
		return fmt.Errorf("write product %s: %w", product.Barcode, err)
	}
	return nil
}

func parseBarcode(code string) (string, error) {
	barcode, isValid := NormalizeBarcode(code)
	if !isValid {
		return "", problem.New(problem.InvalidRequest, "barcode %q is not an EAN or UPC code with a valid check digit", code)
	}
	return barcode, nil
}

func newSharedProduct(code string, label api.ProductLabel) (api.Product, error) {
	barcode, err := parseBarcode(code)
	if err != nil {
		return api.Product{}, err
	}
	name := strings.TrimSpace(label.Name)
	if name == "" {
		return api.Product{}, problem.New(problem.InvalidRequest, "name is blank")
	}
	if !IsPlausible(label.Per100) {
		return api.Product{}, problem.New(problem.InvalidRequest, "per100 %+v exceeds %d kcal or %d g of macronutrients",
			label.Per100, maxKcalPer100, maxMacroGramsPer100)
	}
	return api.Product{
		Barcode:         barcode,
		Name:            name,
		Source:          api.ProductSourceShared,
		Per100:          &label.Per100,
		ServingG:        label.ServingG,
		Allergens:       label.Allergens,
		Traces:          label.Traces,
		HasAllergenData: label.HasAllergenData,
		SuitableDiets:   label.SuitableDiets,
		UnsuitableDiets: label.UnsuitableDiets,
	}, nil
}
