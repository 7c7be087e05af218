// Package digest computes keyed digests, so that a database dump reveals no code, token or client address.
package digest

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
)

// Key is a secret HMAC key.
type Key []byte

// Sum returns the HMAC-SHA256 of parts, none of which may contain a NUL byte.
// The first part names the purpose, which keeps the digests of different purposes apart.
func (k Key) Sum(parts ...string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
