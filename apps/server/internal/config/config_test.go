package config

import (
	"strings"
	"testing"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/cumbre",
		"AUTH_SECRET":     strings.Repeat("s", minSecretLength),
		"MEDIA_DIRECTORY": "/media",
	}
}

func TestParseTrustsNoProxyByDefault(t *testing.T) {
	actual, err := Parse(newEnvironment())

	if err != nil || len(actual.TrustedProxies) != 0 {
		t.Errorf("TrustedProxies = %v and error = %v, expected neither", actual.TrustedProxies, err)
	}
}

func TestParseNamesTheUnsafeSetting(t *testing.T) {
	for _, testCase := range []struct{ name, value, expected string }{
		{"DATABASE_URL", "", "DATABASE_URL"},
		{"AUTH_SECRET", "", "AUTH_SECRET"},
		{"AUTH_SECRET", strings.Repeat("s", minSecretLength-1), "AUTH_SECRET"},
		{"SIGN_IN_LIMIT_PER_ADDRESS", "0", "SIGN_IN_LIMIT_PER_ADDRESS"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy", "TrustedProxies"},
	} {
		environment := newEnvironment()
		environment[testCase.name] = testCase.value

		if _, err := Parse(environment); err == nil || !strings.Contains(err.Error(), testCase.expected) {
			t.Errorf("%s=%q: error = %v, expected it to name %s", testCase.name, testCase.value, err, testCase.expected)
		}
	}
}
