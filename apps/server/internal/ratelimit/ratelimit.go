// Package ratelimit counts requests in fixed windows. The counts are in PostgreSQL, so replicas share them.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/digest"
	"cumbre.app/server/internal/problem"
)

// Rule allows each subject Limit requests per Window, which starts at the subject's first request.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	Pool *pgxpool.Pool
	Key  digest.Key
	Now  func() time.Time
}

// Allow counts one request by subject (a user id, an email or a client address).
// It returns problem.RateLimited, with the time left in the window, when the count exceeds rule.Limit.
func (l *Limiter) Allow(ctx context.Context, rule Rule, subject string) error {
	now := l.Now()
	var requestCount int
	var expiresAt time.Time
	err := l.Pool.QueryRow(ctx, `
		INSERT INTO rate_limits AS stored (key_digest, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_digest) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= $2 THEN $3 ELSE stored.expires_at END
		RETURNING request_count, expires_at`,
		l.Key.Sum("rate_limit", rule.Name, subject), now, now.Add(rule.Window),
	).Scan(&requestCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count request for rule %q: %w", rule.Name, err)
	}
	if requestCount > rule.Limit {
		return &problem.Error{
			Code:       problem.RateLimited,
			Detail:     fmt.Sprintf("rule %q allows %d requests per %s", rule.Name, rule.Limit, rule.Window),
			RetryAfter: expiresAt.Sub(now),
		}
	}
	return nil
}

// PurgeExpired deletes the counts of windows that have ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	if _, err := l.Pool.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= $1`, l.Now()); err != nil {
		return fmt.Errorf("purge rate limits: %w", err)
	}
	return nil
}
