package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber controls at least a /64.
const ipv6SubscriberPrefixLength = 64

// getClientAddress returns the nearest address that is not in trustedProxies.
// X-Forwarded-For is read from the right, because a client can put anything at its left.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	// net/http sets RemoteAddr to "ip:port" for every TCP connection.
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()

	forwardedFor := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(forwardedFor) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	return address
}

// getRateLimitSubject returns the text under which the requests of address are counted.
func getRateLimitSubject(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	return address.String()
}
