package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"ripline/server/internal/config"
)

// ipv6SubscriberPrefixBits is the size of the network that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

// logRequest logs the route pattern, never the URL, a header or the body, so that no credential reaches the log.
func (h *handlers) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	level := slog.LevelInfo
	attributes := []any{
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"duration_ms", time.Since(startedAt).Milliseconds(),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, "error", err.Error())
	}
	h.Logger.Log(c.Request.Context(), level, "request", attributes...)
}

// setDefaultHeaders keeps tokens and records out of HTTP caches, including the one on the phone.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// checkOrigin refuses requests and WebSockets from web pages of other origins. React Native sends no Origin, or the
// server's own on a WebSocket.
func (h *handlers) checkOrigin(c *gin.Context) {
	origin := c.GetHeader("Origin")
	ownOrigins := []string{"", "http://" + c.Request.Host, "https://" + c.Request.Host, config.GetOrigin(h.Config.PublicURL)}
	if !slices.Contains(ownOrigins, origin) && !slices.Contains(h.Config.AllowedOrigins, origin) {
		respondWithError(c, errForbiddenOrigin)
	}
}

// newCORSMiddleware returns the handler that answers the origins that checkOrigin has admitted.
func newCORSMiddleware() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(string) bool { return true },
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          time.Hour,
	})
}

// limitAddress applies the rate limits per client address.
func (h *handlers) limitAddress(c *gin.Context) {
	var err error
	switch route := c.FullPath(); {
	case route == "/auth/refresh", route == "/auth/signout":
		err = h.tokenLimiter.Consume(getAddressKey(c.ClientIP()))
	case strings.HasPrefix(route, "/auth/"), strings.HasPrefix(route, "/operator/"):
		err = h.passwordLimiter.Consume(getAddressKey(c.ClientIP()))
	}
	if err != nil {
		respondWithError(c, err)
	}
}

// getAddressKey returns an IPv4 address itself and the subscriber network of an IPv6 address.
func getAddressKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
