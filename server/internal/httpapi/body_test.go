package httpapi_test

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/httpapi"
)

const shortTimeout = 500 * time.Millisecond

// sendPartialRequest writes text and keeps the connection open.
func (s *testServer) sendPartialRequest(text string) *bufio.Reader {
	connection, err := net.Dial("tcp", strings.TrimPrefix(s.url, "http://"))
	require.NoError(s.t, err)
	s.t.Cleanup(func() { connection.Close() })
	require.NoError(s.t, connection.SetDeadline(time.Now().Add(readTimeout)))
	_, err = io.WriteString(connection, text)
	require.NoError(s.t, err)
	return bufio.NewReader(connection)
}

func readStatus(t *testing.T, connection *bufio.Reader) int {
	received, err := http.ReadResponse(connection, nil)
	require.NoError(t, err)
	defer received.Body.Close()
	return received.StatusCode
}

func TestMalformedBodyIsRefusedOnEveryJSONRoute(t *testing.T) {
	s := startServer(t)
	token := s.signUp(email).AccessToken
	for path, pathItem := range api.Document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.RequestBody == nil || operation.RequestBody.Value.Content.Get("application/json") == nil {
				continue
			}
			for _, body := range []string{"", "null", "[]", `"text"`, "{", "{} {}", "\xff"} {
				t.Run(path+" "+body, func(t *testing.T) {
					assertInvalidField(t, s.withTest(t).send(method, path, token, body), "body")
				})
			}
		}
	}
}

func TestDeeplyNestedBodyIsRefused(t *testing.T) {
	s := startServer(t)
	body := `{"launches":` + strings.Repeat("[", 500_000) + strings.Repeat("]", 500_000) + "}"

	assertInvalidField(t, s.push(s.signUp(email), body), "body")
}

func TestPushAcceptsBodyOfExactly2MiB(t *testing.T) {
	s := startServer(t)

	assert.Equal(t, http.StatusOK, s.push(s.signUp(email), "{}"+strings.Repeat(" ", 2<<20-2)).status)
}

func TestDeclaredOversizedBodyIsRefusedBeforeItArrives(t *testing.T) {
	s := startServer(t)

	connection := s.sendPartialRequest("PUT /sync HTTP/1.1\r\nHost: test\r\nContent-Length: 2097153\r\n" +
		"Authorization: Bearer " + s.signUp(email).AccessToken + "\r\n\r\n")

	assert.Equal(t, http.StatusRequestEntityTooLarge, readStatus(t, connection))
}

func TestChunkedOversizedBodyIsRefusedBeforeItEnds(t *testing.T) {
	connection := startServer(t).sendPartialRequest("POST /auth/signin HTTP/1.1\r\nHost: test\r\nTransfer-Encoding: chunked\r\n\r\n" +
		"8000\r\n" + strings.Repeat(" ", 0x8000) + "\r\n")

	assert.Equal(t, http.StatusRequestEntityTooLarge, readStatus(t, connection))
}

func TestLargePushWithInvalidTokenKeepsConnection(t *testing.T) {
	connection := startServer(t).sendPartialRequest("PUT /sync HTTP/1.1\r\nHost: test\r\nContent-Length: 1000000\r\n\r\n" +
		strings.Repeat(" ", 1_000_000) + "GET /health HTTP/1.1\r\nHost: test\r\n\r\n")

	assert.Equal(t, http.StatusUnauthorized, readStatus(t, connection))
	assert.Equal(t, http.StatusOK, readStatus(t, connection))
}

func TestOversizedHeaderIsRefused(t *testing.T) {
	refusal := startServer(t).send(http.MethodGet, "/sync", strings.Repeat("a", 32<<10), nil)

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, refusal.status)
}

func TestStalledHeaderClosesConnection(t *testing.T) {
	s := startServer(t, func(options *httpapi.Options) { options.Limits.HeaderTimeout = shortTimeout })

	_, err := s.sendPartialRequest("GET /health HTTP/1.1\r\nHost: test\r\n").ReadByte()

	assert.ErrorIs(t, err, io.EOF)
}

func TestStalledBodyTimesOut(t *testing.T) {
	s := startServer(t, func(options *httpapi.Options) { options.Limits.RequestTimeout = shortTimeout })

	connection := s.sendPartialRequest("POST /auth/signin HTTP/1.1\r\nHost: test\r\nContent-Length: 100\r\n\r\n{")

	assert.Equal(t, http.StatusRequestTimeout, readStatus(t, connection))
}

func TestStalledPushDoesNotBlockAnotherPush(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.sendPartialRequest("PUT /sync HTTP/1.1\r\nHost: test\r\nContent-Length: 100\r\nAuthorization: Bearer " + tokens.AccessToken + "\r\n\r\n{")

	assert.Equal(t, http.StatusOK, s.push(tokens, buildRecordSet()).status)
}
