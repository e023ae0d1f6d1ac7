package httpapi_test

import (
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"ripline/server/api"
	"ripline/server/internal/account"
	"ripline/server/internal/catalogue"
	"ripline/server/internal/config"
	"ripline/server/internal/database"
	"ripline/server/internal/httpapi"
)

const (
	jwtSecret     = "test-secret-0123456789-0123456789"
	operatorToken = "test-operator-token"
	email         = "mika@example.com"
	password      = "correct horse"
)

type object = map[string]any

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	os.Exit(m.Run())
}

// testServer is the real server on a SQLite file, with a manual clock and a recording mailer.
type testServer struct {
	t         testing.TB
	url       string
	server    *httpapi.Server
	database  *database.Database
	accounts  *account.Service
	catalogue *catalogue.Store
	unixMs    atomic.Int64
	// resetCodes maps each recipient to the last code that was mailed.
	resetCodes sync.Map
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func startServer(t testing.TB, overrides ...func(*httpapi.Options)) *testServer {
	t.Helper()
	directory := t.TempDir()
	db, err := database.Open(t.Context(), database.GetPath(directory))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })

	s := &testServer{t: t, database: db, catalogue: catalogue.NewStore(db, directory)}
	s.unixMs.Store(time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC).UnixMilli())
	logger := slog.New(slog.DiscardHandler)
	s.accounts = account.NewService(account.Options{
		Database: db, Secret: []byte(jwtSecret), Mailer: s, BcryptCost: bcrypt.MinCost, Clock: s.getTime, Logger: logger,
	})
	t.Cleanup(s.accounts.WaitForMail)
	options := httpapi.Options{
		Config:    config.Config{OperatorToken: operatorToken},
		Limits:    httpapi.DefaultLimits,
		Database:  db,
		Accounts:  s.accounts,
		Catalogue: s.catalogue,
		Clock:     s.getTime,
		Logger:    logger,
	}
	for _, override := range overrides {
		override(&options)
	}
	s.server, err = httpapi.NewServer(options)
	require.NoError(t, err)

	listener := httptest.NewUnstartedServer(nil)
	listener.Config = s.server.Server
	listener.Start()
	t.Cleanup(listener.Close)
	s.url = listener.URL
	return s
}

// withTest returns the server's client methods bound to a subtest.
func (s *testServer) withTest(t testing.TB) *testServer {
	return &testServer{t: t, url: s.url}
}

func (s *testServer) getTime() time.Time {
	return time.UnixMilli(s.unixMs.Load())
}

func (s *testServer) advanceTime(duration time.Duration) {
	s.unixMs.Add(duration.Milliseconds())
}

func (s *testServer) SendResetCode(_ context.Context, recipient, code string, _ time.Duration) error {
	s.resetCodes.Store(recipient, code)
	return nil
}

// newRequest sends a string body verbatim and any other body as JSON.
func (s *testServer) newRequest(method, path, token string, body any) *http.Request {
	text, isText := body.(string)
	if !isText && body != nil {
		text = encodeJSON(s.t, body)
	}
	request, err := http.NewRequest(method, s.url+path, strings.NewReader(text))
	require.NoError(s.t, err)
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

func (s *testServer) sendRequest(request *http.Request) response {
	s.t.Helper()
	raw, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer raw.Body.Close()
	body, err := io.ReadAll(raw.Body)
	require.NoError(s.t, err)
	return response{raw.StatusCode, raw.Header, body}
}

func (s *testServer) send(method, path, token string, body any) response {
	s.t.Helper()
	return s.sendRequest(s.newRequest(method, path, token, body))
}

func (s *testServer) post(path string, body any) response {
	s.t.Helper()
	return s.send(http.MethodPost, path, "", body)
}

func (s *testServer) signUp(email string) api.Tokens {
	s.t.Helper()
	created := s.post("/auth/signup", object{"email": email, "password": password, "displayName": "Mika"})
	return decodeResponse[api.Tokens](s.t, created, http.StatusCreated)
}

func (s *testServer) signIn(email, password string) response {
	return s.post("/auth/signin", object{"email": email, "password": password})
}

func (s *testServer) refreshTokens(tokens api.Tokens) response {
	return s.post("/auth/refresh", object{"refreshToken": tokens.RefreshToken})
}

func (s *testServer) countRows(table, condition string, arguments ...any) int64 {
	var rowCount int64
	require.NoError(s.t, s.database.Query(s.t.Context()).Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return rowCount
}

func encodeJSON(t testing.TB, value any) string {
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return string(data)
}

func decodeResponse[Body any](t testing.TB, actual response, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, actual.status, "%.500s", actual.body)
	var body Body
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func assertError(t testing.TB, actual response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedCode, decodeResponse[api.Error](t, actual, expectedStatus).Code)
}

func assertInvalidField(t testing.TB, actual response, expectedField string) {
	t.Helper()
	body := decodeResponse[api.Error](t, actual, http.StatusBadRequest)
	assert.Equal(t, api.ErrorCodeInvalidRequest, body.Code)
	assert.Equal(t, &expectedField, body.Field)
}

// assertMatchesSchema checks a response value with kin-openapi's validator, which the server does not use.
func assertMatchesSchema(t testing.TB, schemaName string, value any) {
	t.Helper()
	assert.NoError(t, api.MustGetSchema(schemaName).VisitJSON(value))
}
