package middleware

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
)

// ipv6SubscriberBits is the length of the prefix within which one phone can choose any IPv6 address.
const ipv6SubscriberBits = 64

// GetClientAddress returns the caller's IPv4 address or IPv6 prefix, as the subject of rate limits.
func GetClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
