package httpapi

import (
	"net/http"
	"net/netip"
	"testing"
)

func TestRateLimitSubject(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"header from an untrusted peer": {"192.0.2.1:1000", "198.51.100.7", "192.0.2.1"},
		"trusted proxy":                 {"10.0.0.1:1000", "198.51.100.7", "198.51.100.7"},
		"two trusted proxies":           {"10.0.0.1:1000", "198.51.100.7, 10.0.0.2", "198.51.100.7"},
		"entry added by the client":     {"10.0.0.1:1000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"malformed entry":               {"10.0.0.1:1000", "unknown", "10.0.0.1"},
		"IPv4-mapped proxy":             {"[::ffff:10.0.0.1]:1000", "198.51.100.7", "198.51.100.7"},
		"IPv6 client":                   {"[2001:db8:1:2:3:4:5:6]:1000", "", "2001:db8:1:2::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			if actual := getRateLimitSubject(getClientAddress(request, trustedProxies)); actual != testCase.expected {
				t.Errorf("subject = %q, expected %q", actual, testCase.expected)
			}
		})
	}
}
