package openfoodfacts

import (
	"fmt"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/postgres/postgrestest"
	"cumbre.app/server/internal/product"
)

func formatLine(name string, modifiedAt int) string {
	return fmt.Sprintf(`{"code":%q,"product_name":%q,"last_modified_t":%d,%s}`+"\n", barcode, name, modifiedAt, nutriments)
}

func importText(t *testing.T, pool *pgxpool.Pool, export string) Summary {
	t.Helper()
	summary, err := Import(t.Context(), pool, strings.NewReader(export), func(Summary) {})
	if err != nil {
		t.Fatal(err)
	}
	return summary
}

func TestImportKeepsTheNewestVersion(t *testing.T) {
	for name, exports := range map[string][]string{
		"in one export":      {formatLine("New", 2) + formatLine("Old", 1)},
		"newer export first": {formatLine("New", 2), formatLine("Old", 1)},
		"newer export last":  {formatLine("Old", 1), formatLine("New", 2)},
	} {
		t.Run(name, func(t *testing.T) {
			store := product.Store{Pool: postgrestest.NewPool(t)}
			for _, export := range exports {
				importText(t, store.Pool, export)
			}

			actual, err := store.Get(t.Context(), barcode)

			assertEqual(t, nil, err)
			assertEqual(t, "New", actual.Name)
		})
	}
}

func TestImportCountsSkippedRowsByCause(t *testing.T) {
	actual := importText(t, postgrestest.NewPool(t), jsonLine+`{"code":"12"}`+"\n{\n"+`{"code":"13"}`)

	assertEqual(t, Summary{ImportedCount: 1, Skipped: map[SkipCause]SkippedRows{
		InvalidBarcode: {Count: 2, FirstLineNumber: 2},
		MalformedRow:   {Count: 1, FirstLineNumber: 3},
	}}, actual)
}

func TestImportReportsProgressAfterEachBatch(t *testing.T) {
	export := strings.NewReader(strings.Repeat(jsonLine, batchSize+1))
	var actual []int

	_, err := Import(t.Context(), postgrestest.NewPool(t), export, func(summary Summary) {
		actual = append(actual, summary.ImportedCount)
	})

	assertEqual(t, nil, err)
	assertEqual(t, []int{batchSize, batchSize + 1}, actual)
}
