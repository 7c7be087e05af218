// Package app wires the services together and runs them. The production and dev entries share it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/auth"
	"cumbre.app/server/internal/coach"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/contract"
	"cumbre.app/server/internal/datasync"
	"cumbre.app/server/internal/digest"
	"cumbre.app/server/internal/httpapi"
	"cumbre.app/server/internal/media"
	"cumbre.app/server/internal/photo"
	"cumbre.app/server/internal/product"
	"cumbre.app/server/internal/ratelimit"
)

// Dependencies are what an entry point hands in.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Mailer auth.Mailer
	Now    func() time.Time
}

// App is one server process.
type App struct {
	// Handler serves every route. An entry point may wrap it before it calls Serve.
	Handler http.Handler

	syncHub *datasync.Hub
	// purgeJobs run every few minutes, on every replica.
	purgeJobs []func(context.Context) error
}

// New builds the services.
func New(cfg config.Config, dependencies Dependencies) (*App, error) {
	document, err := contract.Load()
	if err != nil {
		return nil, err
	}
	languageModel, err := coach.NewLanguageModel(cfg.CoachModelURL, cfg.CoachModelName)
	if err != nil {
		return nil, err
	}
	pool, now := dependencies.Pool, dependencies.Now
	key := digest.Key(cfg.AuthSecret)
	limiter := &ratelimit.Limiter{Pool: pool, Key: key, Now: now}
	mediaStore := media.Store{Directory: cfg.MediaDirectory}
	photos := &photo.Service{Pool: pool, Media: mediaStore, Now: now}
	if cfg.FoodModelPath != "" {
		if err := photos.LoadModel(cfg.FoodModelPath); err != nil {
			return nil, fmt.Errorf("load FOOD_MODEL_PATH: %w", err)
		}
	}

	handlers := &httpapi.Handlers{
		Pool:           pool,
		Limiter:        limiter,
		TrustedProxies: cfg.TrustedProxies,
		SignInRulePerAddress: ratelimit.Rule{
			Name: "sign_in_per_address", Limit: cfg.SignInLimitPerAddress, Window: time.Hour,
		},

		Auth:     &auth.Service{Pool: pool, Key: key, Mailer: dependencies.Mailer, Limiter: limiter, Media: mediaStore, Now: now},
		Coach:    coach.NewService(languageModel, slog.Default()),
		Sync:     datasync.NewService(pool, document),
		SyncHub:  datasync.NewHub(pool.Config().ConnConfig),
		Products: &product.Store{Pool: pool},
		Photos:   photos,
	}
	return &App{
		Handler:   handlers.NewRouter(document),
		syncHub:   handlers.SyncHub,
		purgeJobs: []func(context.Context) error{handlers.Auth.PurgeExpired, limiter.PurgeExpired, photos.PurgeExpired},
	}, nil
}
