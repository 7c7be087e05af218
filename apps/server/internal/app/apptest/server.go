// Package apptest runs the whole server for a test, on a database of its own.
package apptest

import (
	"context"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/postgres/postgrestest"
)

// AuthSecret is the AUTH_SECRET of every test server.
const AuthSecret = "test-secret-0123456789-0123456789"

// Server is a running server with a controllable clock and a mailer that keeps its codes.
type Server struct {
	Client
	App    *app.App
	Config config.Config
	Pool   *pgxpool.Pool
	Clock  *Clock
	Inbox  *Inbox
	// Stop shuts the server down and waits for it. It also runs when the test ends.
	Stop func()
}

// NewServer starts a server. Each option may change its configuration; one that sets DatabaseURL shares that database.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	cfg, err := config.Parse(map[string]string{
		"DATABASE_URL":    postgrestest.NewDatabaseURL(t),
		"AUTH_SECRET":     AuthSecret,
		"MEDIA_DIRECTORY": t.TempDir(),
	})
	if err != nil {
		t.Fatal(err)
	}
	for _, option := range options {
		option(&cfg)
	}
	server := &Server{Config: cfg, Pool: postgrestest.OpenPool(t, cfg.DatabaseURL), Clock: &Clock{}, Inbox: &Inbox{}}
	server.App, err = app.New(cfg, app.Dependencies{Pool: server.Pool, Mailer: server.Inbox, Now: server.Clock.Now})
	if err != nil {
		t.Fatal(err)
	}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	server.URL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- server.App.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 s for a connection that was opened and never used.
		http.DefaultClient.CloseIdleConnections()
		cancel()
		if err := <-result; err != nil {
			t.Errorf("Serve: %v", err)
		}
	})
	t.Cleanup(server.Stop)
	return server
}

// RequestCode asks for a sign-in code for email, which must be in lowercase, and returns it.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	s.Send(t, http.MethodPost, "/auth/code", "", api.CodeRequest{Email: email}).ExpectStatus(t, http.StatusNoContent)
	return s.Inbox.GetCode(email)
}

// SignIn starts a new session for email.
func (s *Server) SignIn(t testing.TB, email string) api.AuthTokens {
	t.Helper()
	var tokens api.AuthTokens
	request := api.VerifyRequest{Email: email, Code: s.RequestCode(t, email)}
	s.Send(t, http.MethodPost, "/auth/verify", "", request).ExpectStatus(t, http.StatusOK).Decode(t, &tokens)
	return tokens
}

// Clock is the real time plus an offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Inbox is an auth.Mailer that keeps the latest code per email.
type Inbox struct {
	codeByEmail sync.Map
}

// SendSignInCode implements auth.Mailer.
func (i *Inbox) SendSignInCode(_ context.Context, email, code, _ string) error {
	i.codeByEmail.Store(email, code)
	return nil
}

// GetCode returns the latest code sent to email, or "".
func (i *Inbox) GetCode(email string) string {
	value, _ := i.codeByEmail.Load(email)
	code, _ := value.(string)
	return code
}
