package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"
)

const (
	purgeInterval     = 10 * time.Minute
	readHeaderTimeout = 10 * time.Second
	requestTimeout    = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// ListenAndServe calls Serve with a TCP listener on address.
func (a *App) ListenAndServe(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %q: %w", address, err)
	}
	return a.Serve(ctx, listener)
}

// Serve handles requests and runs the background jobs until ctx is done, then lets requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)

	scheduler := cron.New()
	scheduler.Schedule(cron.Every(purgeInterval), cron.FuncJob(func() { a.PurgeExpired(ctx) }))
	scheduler.Start()
	defer func() { <-scheduler.Stop().Done() }()

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	group.Go(func() error {
		slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		a.syncHub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}

// PurgeExpired runs every purge job once, and logs the failures.
func (a *App) PurgeExpired(ctx context.Context) {
	for _, job := range a.purgeJobs {
		if err := job(ctx); err != nil {
			slog.ErrorContext(ctx, "purge job failed", "error", err)
		}
	}
}
