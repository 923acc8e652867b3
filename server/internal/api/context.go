package api

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"framecall/server/internal/auth"
)

// ipv6SubscriberBits is the prefix length that a provider assigns to one subscriber.
const ipv6SubscriberBits = 64

type identityKey struct{}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getIdentity returns the caller of a private operation.
func getIdentity(ctx context.Context) auth.Identity {
	return getGinContext(ctx).MustGet(identityKey{}).(auth.Identity)
}

// getUserID returns the ID of the caller of a private operation.
func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

// getClientIP returns the subject of per-IP limits: an IPv4 address or an IPv6 prefix.
func getClientIP(ctx context.Context) string {
	text := getGinContext(ctx).ClientIP()
	address, err := netip.ParseAddr(text)
	if err != nil || address.Unmap().Is4() {
		return text
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
