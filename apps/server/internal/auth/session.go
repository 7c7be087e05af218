package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cumbre.app/server/internal/problem"
)

// sessionLifetime starts again at every refresh. It covers a 52-week plan followed without a connection.
const sessionLifetime = 400 * 24 * time.Hour

// Tokens are the credentials of a session.
type Tokens struct {
	AccessToken  string
	RefreshToken string
	UserID       uuid.UUID
	Email        string
}

// MapMissingUser turns pgx.ErrNoRows, from a query for the row of userID, into problem.AccountDeleted.
// User ids come only from tokens that this server signed, so a missing row means a deleted account.
func MapMissingUser(err error, userID uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.New(problem.AccountDeleted, "user %s was deleted", userID)
	}
	return err
}

// Authenticate returns the identity in accessToken, or problem.InvalidToken or problem.AccountDeleted.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	identity, err := s.parseToken(accessTokenKind, accessToken)
	if err != nil {
		return Identity{}, err
	}
	var hasSession bool
	err = s.Pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM sessions WHERE user_id = $1 AND session_id = $2) FROM users WHERE user_id = $1`,
		identity.UserID, identity.SessionID).Scan(&hasSession)
	if err != nil {
		return Identity{}, fmt.Errorf("find session: %w", MapMissingUser(err, identity.UserID))
	}
	if !hasSession {
		return Identity{}, problem.New(problem.InvalidToken, "session %s has ended", identity.SessionID)
	}
	return identity, nil
}

// Refresh rotates refreshToken. The token stays valid, with the same result, until its successor is used.
// After that its use means that it was copied, and ends the session.
// It returns problem.InvalidToken or problem.AccountDeleted.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	identity, err := s.parseToken(refreshTokenKind, refreshToken)
	if err != nil {
		return Tokens{}, err
	}
	var email string
	if err := s.Pool.QueryRow(ctx, `SELECT email FROM users WHERE user_id = $1`, identity.UserID).Scan(&email); err != nil {
		return Tokens{}, fmt.Errorf("find user: %w", MapMissingUser(err, identity.UserID))
	}
	presentedDigest := s.digestRefreshToken(refreshToken)
	tokens, err := s.signTokens(identity, email, presentedDigest)
	if err != nil {
		return Tokens{}, err
	}

	now := s.Now()
	result, err := s.Pool.Exec(ctx, `
		UPDATE sessions SET previous_token_digest = $3, token_digest = $4, expires_at = $6
		WHERE user_id = $1 AND session_id = $2 AND $3 IN (token_digest, previous_token_digest) AND expires_at > $5`,
		identity.UserID, identity.SessionID, presentedDigest, s.digestRefreshToken(tokens.RefreshToken),
		now, now.Add(sessionLifetime))
	if err != nil {
		return Tokens{}, fmt.Errorf("rotate refresh token: %w", err)
	}
	if result.RowsAffected() == 0 {
		if err := s.deleteSession(ctx, identity); err != nil {
			return Tokens{}, err
		}
		return Tokens{}, problem.New(problem.InvalidToken, "the refresh token has expired, or was revoked or replaced")
	}
	return tokens, nil
}

// SignOut ends the session of refreshToken, if it still exists. It returns problem.InvalidToken for a forged token.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	identity, err := s.parseToken(refreshTokenKind, refreshToken)
	if err != nil {
		return err
	}
	return s.deleteSession(ctx, identity)
}

func (s *Service) startSession(ctx context.Context, email string) (Tokens, error) {
	now := s.Now()
	identity := Identity{SessionID: uuid.New()}
	// DO NOTHING would return no row for an existing account.
	err := s.Pool.QueryRow(ctx, `
		INSERT INTO users (user_id, email, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING user_id`,
		uuid.New(), email, now).Scan(&identity.UserID)
	if err != nil {
		return Tokens{}, fmt.Errorf("create user: %w", err)
	}
	tokens, err := s.signTokens(identity, email, nil)
	if err != nil {
		return Tokens{}, err
	}
	_, err = s.Pool.Exec(ctx,
		`INSERT INTO sessions (user_id, session_id, token_digest, expires_at) VALUES ($1, $2, $3, $4)`,
		identity.UserID, identity.SessionID, s.digestRefreshToken(tokens.RefreshToken), now.Add(sessionLifetime))
	if err != nil {
		return Tokens{}, fmt.Errorf("create session: %w", err)
	}
	return tokens, nil
}

func (s *Service) signTokens(identity Identity, email string, previousDigest []byte) (Tokens, error) {
	accessToken, err := s.signAccessToken(identity)
	if err != nil {
		return Tokens{}, err
	}
	refreshToken, err := s.signRefreshToken(identity, previousDigest)
	if err != nil {
		return Tokens{}, err
	}
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken, UserID: identity.UserID, Email: email}, nil
}

func (s *Service) deleteSession(ctx context.Context, identity Identity) error {
	_, err := s.Pool.Exec(ctx,
		`DELETE FROM sessions WHERE user_id = $1 AND session_id = $2`, identity.UserID, identity.SessionID)
	if err != nil {
		return fmt.Errorf("delete session %s: %w", identity.SessionID, err)
	}
	return nil
}
