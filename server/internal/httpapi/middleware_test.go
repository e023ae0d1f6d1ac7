package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/httpapi"
	"ripline/server/internal/ratelimit"
)

func configureOrigins(options *httpapi.Options) {
	options.Config.AllowedOrigins = []string{"https://preview.example"}
	options.Config.PublicURL = "https://public.example/api"
}

func TestSocketChecksOrigin(t *testing.T) {
	s := startServer(t, configureOrigins)
	for origin, expectedStatus := range map[string]int{
		s.url:                     http.StatusSwitchingProtocols,
		"https://public.example":  http.StatusSwitchingProtocols,
		"https://preview.example": http.StatusSwitchingProtocols,
		"https://other.example":   http.StatusForbidden,
		"null":                    http.StatusForbidden,
	} {
		socket, handshake, err := websocket.DefaultDialer.Dial(s.getSocketURL(), http.Header{"Origin": {origin}})
		require.NotNil(t, handshake, err)
		assert.Equal(t, expectedStatus, handshake.StatusCode, origin)
		handshake.Body.Close()
		if socket != nil {
			socket.Close()
		}
	}
}

func TestPreflightAdmitsOnlyAllowedOrigin(t *testing.T) {
	s := startServer(t, configureOrigins)
	for origin, expectedHeader := range map[string]string{"https://preview.example": "https://preview.example", "https://other.example": ""} {
		request := s.newRequest(http.MethodOptions, "/sync", "", nil)
		request.Header.Set("Origin", origin)
		assert.Equal(t, expectedHeader, s.sendRequest(request).header.Get("Access-Control-Allow-Origin"))
	}
}

func TestErrorResponseIsReadableFromAllowedOrigin(t *testing.T) {
	s := startServer(t, configureOrigins)
	request := s.newRequest(http.MethodGet, "/sync", "", nil)
	request.Header.Set("Origin", "https://preview.example")

	refusal := s.sendRequest(request)

	assert.Equal(t, http.StatusUnauthorized, refusal.status)
	assert.Equal(t, "https://preview.example", refusal.header.Get("Access-Control-Allow-Origin"))
}

func TestUnknownRouteAndMethodUseErrorShape(t *testing.T) {
	s := startServer(t)

	assertError(t, s.send(http.MethodGet, "/unknown", "", nil), http.StatusNotFound, api.ErrorCodeNotFound)
	assertError(t, s.post("/sync", nil), http.StatusMethodNotAllowed, api.ErrorCodeInvalidRequest)
}

func TestHealthReportsDatabaseFailure(t *testing.T) {
	s := startServer(t)
	require.Equal(t, http.StatusOK, s.send(http.MethodGet, "/health", "", nil).status)

	require.NoError(t, s.database.Close())

	assertError(t, s.send(http.MethodGet, "/health", "", nil), http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestTournamentSignsUpAndInFromOneAddress(t *testing.T) {
	s := startServer(t)
	for index := range 256 {
		playerEmail := fmt.Sprintf("player%d@example.com", index)
		s.signUp(playerEmail)
		require.Equal(t, http.StatusOK, s.signIn(playerEmail, password).status)
	}
}

func TestSignInIsLimitedAfterTenFailures(t *testing.T) {
	s := startServer(t)
	s.signUp(email)
	for range 10 {
		require.Equal(t, http.StatusUnauthorized, s.signIn(email, "wrong password").status)
	}

	refusal := s.signIn(" MIKA@example.com", password)

	assertError(t, refusal, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", refusal.header.Get("Retry-After"))
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	s := startServer(t)
	s.signUp(email)
	for range 20 {
		require.Equal(t, http.StatusOK, s.signIn(email, password).status)
	}
}

func TestPasswordResetLiftsSignInLimit(t *testing.T) {
	s, _, code := startServerWithResetCode(t)
	for range 10 {
		s.signIn(email, "wrong password")
	}

	s.confirmReset(email, code)

	assert.Equal(t, http.StatusOK, s.signIn(email, newPassword).status)
}

func TestResetMailIsLimitedPerEmail(t *testing.T) {
	s := startServer(t)
	for range 5 {
		s.requestResetCode(email)
	}

	assertError(t, s.post("/auth/reset", object{"email": email}), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAddressLimit(t *testing.T) {
	for name, test := range map[string]struct {
		trustedProxies              []string
		firstAddress, secondAddress string
		expectedStatus              int
	}{
		"ignores X-Forwarded-For by default": {nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"separates clients of a proxy":       {[]string{"127.0.0.1"}, "192.0.2.1", "192.0.2.2", http.StatusBadRequest},
		"ignores a prepended address":        {[]string{"127.0.0.1"}, "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		"groups an IPv6 subscriber":          {[]string{"127.0.0.1"}, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			s := startServer(t, func(options *httpapi.Options) {
				options.Config.TrustedProxies = test.trustedProxies
				options.Limits.PasswordPolicy = ratelimit.Policy{Burst: 1, RefillInterval: time.Hour}
			})
			sendFrom := func(address string) response {
				request := s.newRequest(http.MethodPost, "/auth/signin", "", "{}")
				request.Header.Set("X-Forwarded-For", address)
				return s.sendRequest(request)
			}
			sendFrom(test.firstAddress)
			assert.Equal(t, test.expectedStatus, sendFrom(test.secondAddress).status)
		})
	}
}
