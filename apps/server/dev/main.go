// Command dev is the development entry. It has local defaults, creates its database, allows requests from the
// browser preview, and serves sign-in codes at GET /dev/inbox?email= instead of sending them.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"

	"cumbre.app/server/internal/app"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/httpapi"
	"cumbre.app/server/internal/postgres"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":    "postgres://postgres:postgres@127.0.0.1:5432/cumbre_dev?sslmode=disable",
	"HTTP_ADDRESS":    "127.0.0.1:8080",
	"AUTH_SECRET":     "development-only-secret-0123456789",
	"MEDIA_DIRECTORY": ".cache/media",
	// Every end-to-end test and benchmark signs in from the loopback address.
	"SIGN_IN_LIMIT_PER_ADDRESS": "1000000",
}

func main() {
	// Request logs would bury the sign-in codes.
	logOptions := &slog.HandlerOptions{Level: slog.LevelWarn}
	slog.SetDefault(slog.New(httpapi.LogHandler{Handler: slog.NewTextHandler(os.Stderr, logOptions)}))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	cfg, err := config.Parse(environment)
	if err != nil {
		return err
	}
	if err := createMissingDatabase(ctx, cfg.DatabaseURL); err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := seedProducts(ctx, pool); err != nil {
		return err
	}

	codeInbox := &inbox{}
	application, err := app.New(cfg, app.Dependencies{Pool: pool, Mailer: codeInbox, Now: time.Now})
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("GET /dev/inbox", codeInbox)
	mux.Handle("GET /dev/row-count", newRowCountHandler(pool))
	mux.Handle("/", application.Handler)
	application.Handler = allowLocalOrigins(mux)

	fmt.Printf("Dev server: http://%s\n", cfg.HTTPAddress)
	return application.ListenAndServe(ctx, cfg.HTTPAddress)
}

// allowLocalOrigins admits the preview on any port, and no website: /dev/inbox signs anyone in.
func allowLocalOrigins(next http.Handler) http.Handler {
	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After"},
		MaxAge:         int(time.Hour.Seconds()),
	}).Handler(next)
}
