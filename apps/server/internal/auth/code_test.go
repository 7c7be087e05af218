package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"cumbre.app/server/internal/api"
	"cumbre.app/server/internal/app/apptest"
	"cumbre.app/server/internal/auth"
	"cumbre.app/server/internal/config"
	"cumbre.app/server/internal/problem"
)

const email = "athlete@example.com"

func verifyCode(t *testing.T, server *apptest.Server, code string) apptest.Response {
	t.Helper()
	return server.Send(t, http.MethodPost, "/auth/verify", "", api.VerifyRequest{Email: email, Code: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "athlete", "athlete@", "athlete@example", "a b@example.com", "Ana <a@example.com>",
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com",
		strings.Repeat("a", 250) + "@example.com",
	} {
		if _, err := auth.NormalizeEmail(input); problem.GetCode(err) != problem.InvalidRequest {
			t.Errorf("NormalizeEmail(%q) = %v, expected invalid_request", input, err)
		}
	}
}

func TestEmailCaseAndSpacesNameTheSameAccount(t *testing.T) {
	server := apptest.NewServer(t)
	expected := server.SignIn(t, email).UserId
	request := api.VerifyRequest{Email: " Athlete@Example.COM ", Code: server.RequestCode(t, email)}

	var actual api.AuthTokens
	server.Send(t, http.MethodPost, "/auth/verify", "", request).Decode(t, &actual)

	if actual.UserId != expected || actual.Email != email {
		t.Errorf("signed in as %s (%s), expected %s (%s)", actual.UserId, actual.Email, expected, email)
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestCode(t, email)
	verifyCode(t, server, code).ExpectStatus(t, http.StatusOK)

	verifyCode(t, server, code).ExpectProblem(t, problem.ExpiredCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestCode(t, email)
	server.Clock.Advance(10 * time.Minute)

	verifyCode(t, server, code).ExpectProblem(t, problem.ExpiredCode)
}

func TestFifthAttemptCanStillSucceed(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestCode(t, email)
	for range 4 {
		verifyCode(t, server, getWrongCode(code)).ExpectProblem(t, problem.InvalidCode)
	}

	verifyCode(t, server, code).ExpectStatus(t, http.StatusOK)
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	server := apptest.NewServer(t)
	code := server.RequestCode(t, email)

	var comparedCount atomic.Int32
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			request := api.VerifyRequest{Email: email, Code: getWrongCode(code)}
			response, err := server.TrySend(t.Context(), http.MethodPost, "/auth/verify", "", request)
			if err == nil && strings.Contains(string(response.Body), string(problem.InvalidCode)) {
				comparedCount.Add(1)
			}
		})
	}
	group.Wait()

	if actual := comparedCount.Load(); actual != 5 {
		t.Errorf("%d guesses were compared, expected 5", actual)
	}
	verifyCode(t, server, code).ExpectProblem(t, problem.TooManyAttempts)
}

func TestSixthCodeForOneEmailWaitsForTheWindow(t *testing.T) {
	server := apptest.NewServer(t)
	for range 5 {
		server.RequestCode(t, email)
	}

	response := server.Send(t, http.MethodPost, "/auth/code", "", api.CodeRequest{Email: email})

	response.ExpectProblem(t, problem.RateLimited)
	retryAfter, err := time.ParseDuration(response.Header.Get("Retry-After") + "s")
	if err != nil {
		t.Fatal(err)
	}
	server.Clock.Advance(retryAfter)
	server.RequestCode(t, email)
}

func TestOneAddressIsLimitedAcrossEmails(t *testing.T) {
	server := apptest.NewServer(t, func(cfg *config.Config) { cfg.SignInLimitPerAddress = 2 })
	server.RequestCode(t, "first@example.com")
	server.RequestCode(t, "second@example.com")

	server.Send(t, http.MethodPost, "/auth/code", "", api.CodeRequest{Email: email}).ExpectProblem(t, problem.RateLimited)
}

func TestPurgeDeletesOnlyExpiredCodes(t *testing.T) {
	server := apptest.NewServer(t)
	server.RequestCode(t, "expired@example.com")
	server.Clock.Advance(10 * time.Minute)
	code := server.RequestCode(t, email)

	server.App.PurgeExpired(t.Context())

	if actual := countRows(t, server, "SELECT count(*) FROM sign_in_codes"); actual != 1 {
		t.Errorf("%d codes remain, expected 1", actual)
	}
	verifyCode(t, server, code).ExpectStatus(t, http.StatusOK)
}
