package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
)

// publicRoutes is written out, so that a route that loses its security scheme in openapi.yaml fails the test.
var publicRoutes = []string{
	"GET /health", "GET /images/{fileName}", "GET /sync/events", "POST /auth/refresh", "POST /auth/reset",
	"POST /auth/reset/confirm", "POST /auth/signin", "POST /auth/signout", "POST /auth/signup",
}

type refusedToken struct {
	token        string
	expectedCode api.ErrorCode
}

func (s *testServer) buildRefusedTokens() map[string]refusedToken {
	existing, deleted := s.signUp(email), s.signUp("deleted@example.com")
	require.Equal(s.t, http.StatusNoContent, s.send(http.MethodDelete, "/account", deleted.AccessToken, nil).status)
	signToken := func(method jwt.SigningMethod, key any, userID string, expiresAt *jwt.NumericDate) string {
		token, err := jwt.NewWithClaims(method, jwt.RegisteredClaims{Subject: userID, ExpiresAt: expiresAt}).SignedString(key)
		require.NoError(s.t, err)
		return token
	}
	past, future := jwt.NewNumericDate(s.getTime().Add(-time.Second)), jwt.NewNumericDate(s.getTime().Add(time.Minute))
	secret, otherSecret := []byte(jwtSecret), []byte("another-secret-0123456789-0123456789")
	hs256, invalid, notFound := jwt.SigningMethodHS256, api.ErrorCodeInvalidToken, api.ErrorCodeAccountNotFound
	require.Equal(s.t, http.StatusOK, s.send(http.MethodGet, "/sync", signToken(hs256, secret, existing.UserID, future), nil).status)

	return map[string]refusedToken{
		"no token":                        {"", invalid},
		"refresh token":                   {existing.RefreshToken, invalid},
		"expired":                         {signToken(hs256, secret, existing.UserID, past), invalid},
		"no expiry":                       {signToken(hs256, secret, existing.UserID, nil), invalid},
		"another secret":                  {signToken(hs256, otherSecret, existing.UserID, future), invalid},
		"algorithm HS512":                 {signToken(jwt.SigningMethodHS512, secret, existing.UserID, future), invalid},
		"algorithm none":                  {signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, existing.UserID, future), invalid},
		"deleted account":                 {deleted.AccessToken, notFound},
		"deleted account, expired":        {signToken(hs256, secret, deleted.UserID, past), notFound},
		"deleted account, another secret": {signToken(hs256, otherSecret, deleted.UserID, past), invalid},
	}
}

func TestEveryProtectedRouteRefusesInvalidTokens(t *testing.T) {
	s := startServer(t)
	refusedTokens := s.buildRefusedTokens()
	for path, pathItem := range api.Document.Paths.Map() {
		for method := range pathItem.Operations() {
			if slices.Contains(publicRoutes, method+" "+path) {
				continue
			}
			for name, test := range refusedTokens {
				t.Run(method+" "+path+" with "+name, func(t *testing.T) {
					if strings.HasPrefix(path, "/operator/") {
						test.expectedCode = api.ErrorCodeInvalidToken
					}
					refusal := s.withTest(t).send(method, strings.ReplaceAll(path, "{id}", firstID), test.token, "{}")
					assertError(t, refusal, http.StatusUnauthorized, test.expectedCode)
				})
			}
		}
	}
}

func TestSocketRefusesInvalidTokens(t *testing.T) {
	s := startServer(t)
	for name, test := range s.buildRefusedTokens() {
		t.Run(name, func(t *testing.T) {
			socket := s.withTest(t).dialSocket()
			require.NoError(t, socket.WriteJSON(object{"accessToken": test.token}))
			assert.Equal(t, 4401, readCloseCode(t, socket))
		})
	}
}

func TestOperatorRouteRefusesAccessToken(t *testing.T) {
	s := startServer(t)

	refusal := s.send(http.MethodPut, "/operator/parts/"+firstID+"/image", s.signUp(email).AccessToken, nil)

	assertError(t, refusal, http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}

func TestSyncRefusesOperatorToken(t *testing.T) {
	assertError(t, startServer(t).send(http.MethodGet, "/sync", operatorToken, nil), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}
