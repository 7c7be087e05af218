package auth_test

import (
	"net/http"
	"testing"
	"time"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/problem"
)

func sendRefresh(t *testing.T, server *apptest.Server, refreshToken string) apptest.Response {
	t.Helper()
	return server.Send(t, http.MethodPost, "/auth/refresh", "", api.RefreshRequest{RefreshToken: refreshToken})
}

func refreshTokens(t *testing.T, server *apptest.Server, refreshToken string) api.AuthTokens {
	t.Helper()
	var tokens api.AuthTokens
	sendRefresh(t, server, refreshToken).ExpectStatus(t, http.StatusOK).Decode(t, &tokens)
	return tokens
}

func sendPull(t *testing.T, server *apptest.Server, accessToken string) apptest.Response {
	t.Helper()
	return server.Send(t, http.MethodGet, "/sync/pull", accessToken, nil)
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	server := apptest.NewServer(t)
	tokens := server.SignIn(t, email)
	server.Clock.Advance(15 * time.Minute)
	sendPull(t, server, tokens.AccessToken).ExpectProblem(t, problem.InvalidToken)

	refreshed := refreshTokens(t, server, tokens.RefreshToken)

	sendPull(t, server, refreshed.AccessToken).ExpectStatus(t, http.StatusOK)
}

func TestRepeatedRefreshReturnsTheSameRefreshToken(t *testing.T) {
	server := apptest.NewServer(t)
	tokens := server.SignIn(t, email)
	expected := refreshTokens(t, server, tokens.RefreshToken).RefreshToken
	server.Clock.Advance(7 * 24 * time.Hour)

	actual := refreshTokens(t, server, tokens.RefreshToken).RefreshToken

	if actual != expected {
		t.Errorf("refresh token = %q, expected %q", actual, expected)
	}
}

func TestReuseOfAReplacedRefreshTokenEndsTheSession(t *testing.T) {
	server := apptest.NewServer(t)
	first := server.SignIn(t, email)
	second := refreshTokens(t, server, first.RefreshToken)
	third := refreshTokens(t, server, second.RefreshToken)

	sendRefresh(t, server, first.RefreshToken).ExpectProblem(t, problem.InvalidToken)

	sendRefresh(t, server, third.RefreshToken).ExpectProblem(t, problem.InvalidToken)
}

func TestUnusedSessionExpires(t *testing.T) {
	server := apptest.NewServer(t)
	tokens := server.SignIn(t, email)
	server.Clock.Advance(400 * 24 * time.Hour)

	sendRefresh(t, server, tokens.RefreshToken).ExpectProblem(t, problem.InvalidToken)
}

func TestTokenKindsAreNotInterchangeable(t *testing.T) {
	server := apptest.NewServer(t)
	tokens := server.SignIn(t, email)

	sendPull(t, server, tokens.RefreshToken).ExpectProblem(t, problem.InvalidToken)
	sendRefresh(t, server, tokens.AccessToken).ExpectProblem(t, problem.InvalidToken)
}

func TestTokenSignedWithAnotherSecretIsInvalid(t *testing.T) {
	other := apptest.NewServer(t, func(cfg *config.Config) { cfg.AuthSecret += "-other" })
	tokens := other.SignIn(t, email)

	sendPull(t, apptest.NewServer(t), tokens.AccessToken).ExpectProblem(t, problem.InvalidToken)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := apptest.NewServer(t)
	signedOut, other := server.SignIn(t, email), server.SignIn(t, email)

	request := api.RefreshRequest{RefreshToken: signedOut.RefreshToken}
	server.Send(t, http.MethodPost, "/auth/sign-out", "", request).ExpectStatus(t, http.StatusNoContent)

	sendPull(t, server, signedOut.AccessToken).ExpectProblem(t, problem.InvalidToken)
	sendRefresh(t, server, signedOut.RefreshToken).ExpectProblem(t, problem.InvalidToken)
	sendPull(t, server, other.AccessToken).ExpectStatus(t, http.StatusOK)
}
