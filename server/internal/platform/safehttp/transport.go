package safehttp

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

// ErrNonPublicAddress reports a connection that the dialer refused.
var ErrNonPublicAddress = errors.New("address is not public")

// globalIPv6Range excludes the forms that embed an IPv4 address, such as NAT64.
var globalIPv6Range = netip.MustParsePrefix("2000::/3")

// reservedRanges are the IANA special-purpose ranges that netip counts as global unicast.
var reservedRanges = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // "this network"
	netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // future use
	netip.MustParsePrefix("2001::/23"),       // protocol assignments, Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4
	netip.MustParsePrefix("3fff::/20"),       // documentation
}

// IsPublicAddress reports whether address is routable on the public internet.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap()
	if !address.IsGlobalUnicast() || address.IsPrivate() || (address.Is6() && !globalIPv6Range.Contains(address)) {
		return false
	}
	return !slices.ContainsFunc(reservedRanges, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// NewPublicTransport returns a transport that connects to public addresses only.
// The check runs after DNS resolution, so it covers host names and redirects.
// The transport uses no proxy, which would hide the destination from the check.
func NewPublicTransport() *http.Transport {
	dialer := &net.Dialer{Control: checkDialAddress}
	return &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		MaxIdleConns:           20,
		IdleConnTimeout:        30 * time.Second,
		TLSHandshakeTimeout:    fetchTimeout,
		MaxResponseHeaderBytes: 256 << 10,
	}
}

func checkDialAddress(_, address string, _ syscall.RawConn) error {
	addressPort, err := netip.ParseAddrPort(address)
	if err != nil || !IsPublicAddress(addressPort.Addr()) {
		return fmt.Errorf("%w: %s", ErrNonPublicAddress, address)
	}
	return nil
}
