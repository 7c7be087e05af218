package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"cumbre.app/server/internal/app"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/mail"
	"cumbre.app/server/internal/postgres"
)

// runServe migrates the database and serves the API until ctx is done.
func runServe(ctx context.Context, args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("serve takes no arguments, got %q", args)
	}
	environment := env.ToMap(os.Environ())
	cfg, err := config.Parse(environment)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSender(environment)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	application, err := app.New(cfg, app.Dependencies{Pool: pool, Mailer: mailer, Now: time.Now})
	if err != nil {
		return err
	}
	return application.ListenAndServe(ctx, cfg.HTTPAddress)
}
