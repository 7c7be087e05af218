package auth

import (
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"cumbre.app/server/internal/problem"
)

const accessTokenLifetime = 15 * time.Minute

// Each kind of token has its own signing key, so one cannot be used as the other.
type tokenKind string

const (
	accessTokenKind  tokenKind = "access_token"
	refreshTokenKind tokenKind = "refresh_token"
)

// Identity names a signed-in phone.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

func (s *Service) signAccessToken(identity Identity) (string, error) {
	expiresAt := jwt.NewNumericDate(s.Now().Add(accessTokenLifetime))
	return s.signToken(accessTokenKind, identity, jwt.RegisteredClaims{ExpiresAt: expiresAt})
}

// signRefreshToken derives the token from its predecessor's digest, so a repeated refresh yields the same token.
// Its expiry is in the sessions table, which lets a token of any age learn that its account was deleted.
func (s *Service) signRefreshToken(identity Identity, previousDigest []byte) (string, error) {
	tokenID := base64.RawURLEncoding.EncodeToString(previousDigest)
	return s.signToken(refreshTokenKind, identity, jwt.RegisteredClaims{ID: tokenID})
}

func (s *Service) signToken(kind tokenKind, identity Identity, claims jwt.RegisteredClaims) (string, error) {
	claims.Subject = identity.UserID.String()
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{RegisteredClaims: claims, SessionID: identity.SessionID})
	signed, err := token.SignedString(s.Key.Sum(string(kind)))
	if err != nil {
		return "", fmt.Errorf("sign %s: %w", kind, err)
	}
	return signed, nil
}

func (s *Service) parseToken(kind tokenKind, token string) (Identity, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.Key.Sum(string(kind)), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Identity{}, problem.New(problem.InvalidToken, "%s: %v", kind, err)
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return Identity{}, fmt.Errorf("parse subject of %s: %w", kind, err)
	}
	return Identity{UserID: userID, SessionID: claims.SessionID}, nil
}

func (s *Service) digestRefreshToken(token string) []byte {
	return s.Key.Sum("refresh_token_digest", token)
}
