// Package httpapi serves the operations of openapi.yaml.
package httpapi

import (
	"net/http"
	"net/netip"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/auth"
	"cumbre.app/server/internal/coach"
	"cumbre.app/server/internal/datasync"
	"cumbre.app/server/internal/photo"
	"cumbre.app/server/internal/problem"
	"cumbre.app/server/internal/product"
	"cumbre.app/server/internal/ratelimit"
)

// Handlers implements api.StrictServerInterface. Each topic's methods are in a file of their own.
type Handlers struct {
	Pool                 *pgxpool.Pool
	Limiter              *ratelimit.Limiter
	TrustedProxies       []netip.Prefix
	SignInRulePerAddress ratelimit.Rule

	Auth     *auth.Service
	Coach    *coach.Service
	Sync     *datasync.Service
	SyncHub  *datasync.Hub
	Products *product.Store
	Photos   *photo.Service
}

// NewRouter returns the handler of every route.
func (h *Handlers) NewRouter(document *openapi3.T) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /healthz", serveLiveness)
	mux.HandleFunc("GET /readyz", h.serveReadiness)
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, problem.New(problem.NotFound, "no operation matches %s %s", r.Method, r.URL.Path))
	})

	guard := h.newOperationGuard(document)
	mux.Handle("GET /sync/events", guard(http.HandlerFunc(h.streamSyncEvents)))
	strictHandler := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []api.MiddlewareFunc{guard},
		ErrorHandlerFunc: writeRequestError,
	})
	return logRequests(mux)
}

func serveLiveness(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusOK)
}

func (h *Handlers) serveReadiness(w http.ResponseWriter, r *http.Request) {
	if err := h.Pool.Ping(r.Context()); err != nil {
		writeError(w, r, problem.New(problem.Unavailable, "the database is unreachable"))
		return
	}
	w.WriteHeader(http.StatusOK)
}
