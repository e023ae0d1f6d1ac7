package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"ripline/server/api"
)

const newPassword = "battery staple"

// requestResetCode returns the code that was mailed, or "" when there was no mail.
func (s *testServer) requestResetCode(email string) string {
	s.t.Helper()
	require.Equal(s.t, http.StatusAccepted, s.post("/auth/reset", object{"email": email}).status)
	s.accounts.WaitForMail()
	code, _ := s.resetCodes.LoadOrStore(email, "")
	return code.(string)
}

func (s *testServer) confirmReset(email, code string) response {
	return s.post("/auth/reset/confirm", object{"email": email, "code": code, "password": newPassword})
}

func startServerWithResetCode(t *testing.T) (s *testServer, tokens api.Tokens, code string) {
	s = startServer(t)
	tokens = s.signUp(email)
	return s, tokens, s.requestResetCode(email)
}

func TestResetReplacesPassword(t *testing.T) {
	s, _, code := startServerWithResetCode(t)

	require.Equal(t, http.StatusNoContent, s.confirmReset(email, code).status)

	assert.Equal(t, http.StatusOK, s.signIn(email, newPassword).status)
	assert.Equal(t, http.StatusUnauthorized, s.signIn(email, password).status)
}

func TestResetRevokesRefreshTokens(t *testing.T) {
	s, tokens, code := startServerWithResetCode(t)

	s.confirmReset(email, code)

	assertError(t, s.refreshTokens(tokens), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}

func TestResetOfUnknownEmailSendsNoMail(t *testing.T) {
	assert.Empty(t, startServer(t).requestResetCode(email))
}

func TestResetCodeIgnoresSeparatorsAndCharacterWidth(t *testing.T) {
	s, _, code := startServerWithResetCode(t)

	assert.Equal(t, http.StatusNoContent, s.confirmReset(email, " "+code[:4]+"-"+width.Widen.String(code[4:]+" ")).status)
}

func TestResetCodeSurvivesFourFailedAttempts(t *testing.T) {
	s, _, code := startServerWithResetCode(t)
	for range 4 {
		assertError(t, s.confirmReset(email, "0"), http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
	}

	assert.Equal(t, http.StatusNoContent, s.confirmReset(email, code).status)
}

func TestResetCodeIsRefused(t *testing.T) {
	for name, invalidateCode := range map[string]func(s *testServer, code string){
		"after use":          func(s *testServer, code string) { s.confirmReset(email, code) },
		"after 15 minutes":   func(s *testServer, _ string) { s.advanceTime(15 * time.Minute) },
		"after a newer code": func(s *testServer, _ string) { s.requestResetCode(email) },
		"after 5 failed attempts": func(s *testServer, _ string) {
			for range 5 {
				s.confirmReset(email, "0")
			}
		},
	} {
		t.Run(name, func(t *testing.T) {
			s, _, code := startServerWithResetCode(t)
			invalidateCode(s, code)
			assertError(t, s.confirmReset(email, code), http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
		})
	}
}

func TestNewResetCodeHasItsOwnAttempts(t *testing.T) {
	s, _, _ := startServerWithResetCode(t)
	for range 5 {
		s.confirmReset(email, "0")
	}

	assert.Equal(t, http.StatusNoContent, s.confirmReset(email, s.requestResetCode(email)).status)
}

func TestResetCodeIsRefusedForAnotherAccount(t *testing.T) {
	s, _, code := startServerWithResetCode(t)
	s.signUp("kai@example.com")
	s.requestResetCode("kai@example.com")

	assertError(t, s.confirmReset("kai@example.com", code), http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}
