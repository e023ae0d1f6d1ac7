package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
)

func TestSignUpCreatesProfile(t *testing.T) {
	s := startServer(t)
	created := s.post("/auth/signup", object{"email": " Mika@Example.com ", "password": password, "displayName": " Mika "})
	tokens := decodeResponse[api.Tokens](t, created, http.StatusCreated)

	assert.Equal(t, &api.Profile{
		ID: tokens.UserID, Email: new("mika@example.com"), DisplayName: "Mika",
		CreatedAt: "2027-01-01T00:00:00.000Z", UpdatedAt: "2027-01-01T00:00:00.000Z",
	}, s.pull(tokens, "").Profile)
}

func TestSignUpRefusesRegisteredEmail(t *testing.T) {
	s := startServer(t)
	s.signUp(email)

	refusal := s.post("/auth/signup", object{"email": "MIKA@example.com", "password": password, "displayName": "Other"})

	assertError(t, refusal, http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUpNamesInvalidField(t *testing.T) {
	s := startServer(t)
	for name, test := range map[string]struct {
		field string
		value any
	}{
		"email without @":           {"email", "mika"},
		"email without a dot":       {"email", "mika@localhost"},
		"email with a display name": {"email", "Mika <mika@example.com>"},
		"email with a line break":   {"email", "mika@example.com\r\nBcc: kai@example.com"},
		"email with U+200B":         {"email", "mi\u200bka@example.com"},
		"email of 255 characters":   {"email", strings.Repeat("a", 243) + "@example.com"},
		"null email":                {"email", nil},
		"password of 7 characters":  {"password", "1234567"},
		"password of 75 bytes":      {"password", strings.Repeat("ド", 25)},
		"numeric password":          {"password", 12345678},
		"blank name":                {"displayName", " \u3000"},
		"name of 31 characters":     {"displayName", strings.Repeat("a", 31)},
		"name with U+0000":          {"displayName", "Mi\x00ka"},
	} {
		t.Run(name, func(t *testing.T) {
			request := object{"email": email, "password": password, "displayName": "Mika"}
			request[test.field] = test.value
			assertInvalidField(t, s.withTest(t).post("/auth/signup", request), test.field)
		})
	}
}

func TestSignInNormalizesEmail(t *testing.T) {
	s := startServer(t)
	userID := s.signUp(email).UserID
	for _, input := range []string{" Mika@Example.com ", "ｍｉｋａ＠ｅｘａｍｐｌｅ．ｃｏｍ\u3000"} {
		assert.Equal(t, userID, decodeResponse[api.Tokens](t, s.signIn(input, password), http.StatusOK).UserID)
	}
}

func TestSignInAnswersWrongPasswordAndUnknownEmailAlike(t *testing.T) {
	s := startServer(t)
	s.signUp(email)

	wrongPassword, unknownEmail := s.signIn(email, "wrong password"), s.signIn("kai@example.com", password)

	assertError(t, wrongPassword, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.body, unknownEmail.body)
}

func TestSignInRefusesExtensionOf72BytePassword(t *testing.T) {
	s := startServer(t)
	longPassword := strings.Repeat("a", 72)
	require.Equal(t, http.StatusCreated, s.post("/auth/signup", object{"email": email, "password": longPassword, "displayName": "Mika"}).status)

	assertError(t, s.signIn(email, longPassword+"b"), http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestRefreshIssuesNewAccessTokenAfterExpiry(t *testing.T) {
	s := startServer(t)
	first := s.signUp(email)
	s.advanceTime(15 * time.Minute)
	require.Equal(t, http.StatusUnauthorized, s.requestPage(first, "").status)

	second := decodeResponse[api.Tokens](t, s.refreshTokens(first), http.StatusOK)

	assert.Equal(t, http.StatusOK, s.requestPage(second, "").status)
}

func TestRefreshTokenSurvivesLostResponse(t *testing.T) {
	s := startServer(t)
	first := s.signUp(email)
	s.refreshTokens(first)

	retried := decodeResponse[api.Tokens](t, s.refreshTokens(first), http.StatusOK)

	assert.Equal(t, http.StatusOK, s.refreshTokens(retried).status)
}

func TestUsingSuccessorRevokesPredecessorAndSiblings(t *testing.T) {
	s := startServer(t)
	first := s.signUp(email)
	successor := decodeResponse[api.Tokens](t, s.refreshTokens(first), http.StatusOK)
	sibling := decodeResponse[api.Tokens](t, s.refreshTokens(first), http.StatusOK)

	require.Equal(t, http.StatusOK, s.refreshTokens(successor).status)

	assertError(t, s.refreshTokens(first), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
	assertError(t, s.refreshTokens(sibling), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}

func TestRefreshTokenExpires(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.advanceTime(180 * 24 * time.Hour)

	assertError(t, s.refreshTokens(tokens), http.StatusUnauthorized, api.ErrorCodeInvalidToken)
}

func TestSignOutRevokesTokensOfOnePhone(t *testing.T) {
	s := startServer(t)
	first := s.signUp(email)
	successor := decodeResponse[api.Tokens](t, s.refreshTokens(first), http.StatusOK)
	otherPhone := decodeResponse[api.Tokens](t, s.signIn(email, password), http.StatusOK)

	require.Equal(t, http.StatusNoContent, s.post("/auth/signout", object{"refreshToken": first.RefreshToken}).status)

	assert.Equal(t, http.StatusUnauthorized, s.refreshTokens(first).status)
	assert.Equal(t, http.StatusUnauthorized, s.refreshTokens(successor).status)
	assert.Equal(t, http.StatusOK, s.refreshTokens(otherPhone).status)
}

func TestSignOutAcceptsUnknownToken(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, startServer(t).post("/auth/signout", object{"refreshToken": "unknown"}).status)
}

func TestPurgeDeletesOnlyExpiredCredentials(t *testing.T) {
	s := startServer(t)
	s.signUp(email)
	s.requestResetCode(email)
	s.advanceTime(180 * 24 * time.Hour)
	current := s.signUp("kai@example.com")
	s.requestResetCode("kai@example.com")

	require.NoError(t, s.accounts.PurgeExpiredCredentials(t.Context()))

	for _, table := range []string{"refresh_tokens", "reset_codes"} {
		assert.Zero(t, s.countRows(table, "user_id <> ?", current.UserID), table)
		assert.EqualValues(t, 1, s.countRows(table, "user_id = ?", current.UserID), table)
	}
}

func TestDeleteAccountRefusesLaterSignIn(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)

	require.Equal(t, http.StatusNoContent, s.send(http.MethodDelete, "/account", tokens.AccessToken, nil).status)

	assertError(t, s.signIn(email, password), http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestDeleteAccountRemovesEveryRowOfUserAndNoOther(t *testing.T) {
	s := startServer(t)
	deleted, kept := s.signUp(email), s.signUp("kai@example.com")
	s.requestResetCode(email)
	s.requestResetCode("kai@example.com")
	for _, tokens := range []api.Tokens{deleted, kept} {
		require.Equal(t, http.StatusOK, s.push(tokens, buildRecordSet()).status)
	}
	var columns []struct{ TableName, ColumnName string }
	require.NoError(t, s.database.Query(t.Context()).Raw(`
		SELECT tables.name AS table_name, columns.name AS column_name
		FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`).Scan(&columns).Error)

	require.Equal(t, http.StatusNoContent, s.send(http.MethodDelete, "/account", deleted.AccessToken, nil).status)

	require.NotEmpty(t, columns)
	for _, column := range columns {
		assert.Zero(t, s.countRows(column.TableName, column.ColumnName+" IN (?, ?)", deleted.UserID, email), column)
		if column.ColumnName == "user_id" {
			// This also fails for a new table that the test does not fill.
			assert.EqualValues(t, 1, s.countRows(column.TableName, "user_id = ?", kept.UserID), column)
		}
	}
}
