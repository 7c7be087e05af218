package datasync

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cumbre.app/server/internal/auth"
	"cumbre.app/server/internal/problem"
)

const (
	notificationChannel     = "records_changed"
	reconnectDelay          = time.Second
	maxSubscriptionsPerUser = 20
)

const notifySQL = `SELECT pg_notify($1, $2::json::text)`

// NotifyOtherSessions tells the user's other phones, on every replica, to pull. A failure is only logged,
// because phones also pull when they reconnect.
func (s *Service) NotifyOtherSessions(ctx context.Context, sender auth.Identity) {
	_, err := s.pool.Exec(context.WithoutCancel(ctx), notifySQL, notificationChannel, sender)
	if err != nil {
		slog.WarnContext(ctx, "notify other sessions", "error", err)
	}
}

// Hub passes PostgreSQL notifications to this process's event streams.
type Hub struct {
	connConfig *pgx.ConnConfig
	done       chan struct{}

	mutex               sync.Mutex
	subscriptionsByUser map[uuid.UUID][]*subscription
}

type subscription struct {
	sessionID uuid.UUID
	changed   chan struct{}
}

// NewHub returns a Hub that, once running, listens on a connection of its own.
func NewHub(connConfig *pgx.ConnConfig) *Hub {
	return &Hub{connConfig: connConfig, done: make(chan struct{}), subscriptionsByUser: make(map[uuid.UUID][]*subscription)}
}

// Run listens until ctx is done, and reconnects after every failure.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.done)
	for {
		if err := h.listen(ctx); ctx.Err() == nil {
			slog.WarnContext(ctx, "listen for changes", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// Done is closed when Run has returned. Streams must end then, or a graceful shutdown would wait for them.
func (h *Hub) Done() <-chan struct{} {
	return h.done
}

// Subscribe returns a channel that receives when the session should pull, and the function that ends the
// subscription. It receives once at the start, for the changes made while the phone was not connected.
// It returns problem.RateLimited when the user has too many subscriptions.
func (h *Hub) Subscribe(identity auth.Identity) (changed <-chan struct{}, unsubscribe func(), err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscriptions := h.subscriptionsByUser[identity.UserID]
	if len(subscriptions) >= maxSubscriptionsPerUser {
		return nil, nil, problem.New(problem.RateLimited, "a user may hold %d event streams", maxSubscriptionsPerUser)
	}
	added := &subscription{sessionID: identity.SessionID, changed: make(chan struct{}, 1)}
	added.signal()
	h.subscriptionsByUser[identity.UserID] = append(subscriptions, added)
	return added.changed, func() { h.removeSubscription(identity.UserID, added) }, nil
}

func (h *Hub) removeSubscription(userID uuid.UUID, removed *subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.subscriptionsByUser[userID], func(item *subscription) bool { return item == removed })
	h.subscriptionsByUser[userID] = remaining
	if len(remaining) == 0 {
		delete(h.subscriptionsByUser, userID)
	}
}

func (h *Hub) listen(ctx context.Context) error {
	conn, err := pgx.ConnectConfig(ctx, h.connConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// PostgreSQL does not keep the notifications sent while nobody listened.
	h.signalAll()

	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var sender auth.Identity
		if err := json.Unmarshal([]byte(notification.Payload), &sender); err != nil {
			return fmt.Errorf("decode notification %q: %w", notification.Payload, err)
		}
		h.signalOtherSessions(sender)
	}
}

func (h *Hub) signalOtherSessions(sender auth.Identity) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, item := range h.subscriptionsByUser[sender.UserID] {
		if item.sessionID != sender.SessionID {
			item.signal()
		}
	}
}

func (h *Hub) signalAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByUser {
		for _, item := range subscriptions {
			item.signal()
		}
	}
}

// signal never blocks: one pending signal stands for any number of changes.
func (s *subscription) signal() {
	select {
	case s.changed <- struct{}{}:
	default:
	}
}
