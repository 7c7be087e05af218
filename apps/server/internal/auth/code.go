package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"cumbre.app/server/internal/problem"
	"cumbre.app/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	// RFC 5321 limits a path to 256 bytes, angle brackets included.
	maxEmailLength = 254
)

// With maxAttemptCount, the daily rule bounds the guesses at one account to 100 a day.
var codeRulesPerEmail = []ratelimit.Rule{
	{Name: "codes_per_email", Limit: 5, Window: 15 * time.Minute},
	{Name: "daily_codes_per_email", Limit: 20, Window: 24 * time.Hour},
}

// NormalizeEmail trims and lowercases email.
// It returns problem.InvalidRequest unless the result is one bare address with a dotted domain.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") || len(normalized) > maxEmailLength {
		return "", problem.New(problem.InvalidRequest, "email %q is not an email address", email)
	}
	return normalized, nil
}

// RequestCode emails a new sign-in code, whether or not the account exists. Anyone may call it.
// It returns problem.InvalidRequest, problem.RateLimited, or problem.Unavailable when the mail is not accepted.
func (s *Service) RequestCode(ctx context.Context, email, language string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	for _, rule := range codeRulesPerEmail {
		if err := s.Limiter.Allow(ctx, rule, email); err != nil {
			return err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email_digest, code_digest, attempt_count, expires_at) VALUES ($1, $2, 0, $3)
		ON CONFLICT (email_digest) DO UPDATE SET code_digest = $2, attempt_count = 0, expires_at = $3`,
		s.digestEmail(email), s.digestCode(email, code), s.Now().Add(codeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	if err := s.Mailer.SendSignInCode(ctx, email, code, language); err != nil {
		slog.ErrorContext(ctx, "send sign-in code", "error", err)
		return problem.New(problem.Unavailable, "the mail server did not accept the sign-in code")
	}
	return nil
}

// VerifyCode consumes the sign-in code of email and starts a session, creating the account on first use.
// It returns problem.InvalidRequest, problem.InvalidCode, problem.ExpiredCode or problem.TooManyAttempts.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (Tokens, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return Tokens{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return Tokens{}, err
	}
	return s.startSession(ctx, email)
}

func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	errExpired := problem.New(problem.ExpiredCode, "the code has expired or was already used")
	emailDigest := s.digestEmail(email)

	// The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
	var codeDigest []byte
	var attemptCount int
	err := s.Pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email_digest = $1 AND expires_at > $2
		RETURNING code_digest, attempt_count`, emailDigest, s.Now()).Scan(&codeDigest, &attemptCount)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return errExpired
	case err != nil:
		return fmt.Errorf("count sign-in attempt: %w", err)
	case attemptCount > maxAttemptCount:
		return problem.New(problem.TooManyAttempts, "a code allows %d attempts", maxAttemptCount)
	case !hmac.Equal(codeDigest, s.digestCode(email, code)):
		return problem.New(problem.InvalidCode, "the code does not match")
	}

	result, err := s.Pool.Exec(ctx,
		`DELETE FROM sign_in_codes WHERE email_digest = $1 AND code_digest = $2`, emailDigest, codeDigest)
	if err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errExpired
	}
	return nil
}

func (s *Service) digestEmail(email string) []byte {
	return s.Key.Sum("email", email)
}

func (s *Service) digestCode(email, code string) []byte {
	return s.Key.Sum("code", email, code)
}
