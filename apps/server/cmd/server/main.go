// Command server is the production entry. Without arguments it serves the API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"cumbre.app/server/internal/httpapi"
)

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":           runServe,
	"import-products": runImportProducts,
}

func main() {
	slog.SetDefault(slog.New(httpapi.LogHandler{Handler: slog.NewJSONHandler(os.Stderr, nil)}))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		slog.Error("command failed", "error", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) == 0 {
		return runServe(ctx, nil)
	}
	command, ok := commands[args[0]]
	if !ok {
		return fmt.Errorf("unknown command %q, expected one of %q", args[0], slices.Sorted(maps.Keys(commands)))
	}
	return command(ctx, args[1:])
}
