package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"cumbre.app/server/internal/postgres"
	"cumbre.app/server/internal/product/openfoodfacts"
)

const progressInterval = 5 * time.Second

// runImportProducts imports the Open Food Facts export at the path in args.
// It writes its progress to standard error and its summary to standard output.
func runImportProducts(ctx context.Context, args []string) error {
	if len(args) != 1 {
		return fmt.Errorf("import-products takes the path of one export, got %q", args)
	}
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	file, err := os.Open(args[0])
	if err != nil {
		return err
	}
	defer file.Close()
	pool, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	summary, err := openfoodfacts.Import(ctx, pool, file, newProgressReporter(file))
	fmt.Println(summary)
	if err != nil {
		return fmt.Errorf("import %q: %w", args[0], err)
	}
	if summary.ImportedCount == 0 {
		return fmt.Errorf("export %q has no importable product", args[0])
	}
	return nil
}

func newProgressReporter(file *os.File) func(openfoodfacts.Summary) {
	lastReportTime := time.Now()
	return func(summary openfoodfacts.Summary) {
		if time.Since(lastReportTime) < progressInterval {
			return
		}
		lastReportTime = time.Now()
		fmt.Fprintf(os.Stderr, "%d products imported%s\n", summary.ImportedCount, formatReadShare(file))
	}
}

// formatReadShare returns "" for a pipe, which has no position or size.
func formatReadShare(file *os.File) string {
	position, seekErr := file.Seek(0, io.SeekCurrent)
	info, statErr := file.Stat()
	if seekErr != nil || statErr != nil || info.Size() == 0 {
		return ""
	}
	return fmt.Sprintf(", %d%% of the file", 100*position/info.Size())
}
