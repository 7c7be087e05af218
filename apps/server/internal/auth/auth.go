// Package auth owns accounts: email sign-in codes, sessions with their tokens, and account deletion.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"cumbre.app/server/internal/digest"
	"cumbre.app/server/internal/media"
	"cumbre.app/server/internal/ratelimit"
)

// Mailer delivers sign-in codes. language is "en" or "es".
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code, language string) error
}

// Service implements the account operations.
type Service struct {
	Pool    *pgxpool.Pool
	Key     digest.Key
	Mailer  Mailer
	Limiter *ratelimit.Limiter
	Media   media.Store
	Now     func() time.Time
}

// DeleteAccount removes every row and file of userID. Every user table cascades from users.
// The files go before the commit, so that after a failure the account still exists and can repeat the request.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var email string
		err := tx.QueryRow(ctx, `DELETE FROM users WHERE user_id = $1 RETURNING email`, userID).Scan(&email)
		if err != nil {
			return MapMissingUser(err, userID)
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email_digest = $1`, s.digestEmail(email)); err != nil {
			return err
		}
		return s.Media.DeleteUserFiles(userID)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

// PurgeExpired deletes expired sign-in codes and sessions.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("purge sign-in codes: %w", err)
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	return nil
}
