package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/httpapi"
)

// readTimeout only keeps a failing test from hanging.
const readTimeout = 10 * time.Second

func (s *testServer) getSocketURL() string {
	return "ws" + strings.TrimPrefix(s.url, "http") + "/sync/events"
}

func (s *testServer) dialSocket() *websocket.Conn {
	socket, handshake, err := websocket.DefaultDialer.Dial(s.getSocketURL(), http.Header{"Accept-Encoding": {"gzip"}})
	require.NoError(s.t, err)
	defer handshake.Body.Close()
	s.t.Cleanup(func() { socket.Close() })
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(readTimeout)))
	return socket
}

func (s *testServer) openAuthenticatedSocket(tokens api.Tokens) *websocket.Conn {
	socket := s.dialSocket()
	require.NoError(s.t, socket.WriteJSON(object{"accessToken": tokens.AccessToken}))
	require.Equal(s.t, api.SyncEventTypeReady, readEventType(s.t, socket))
	return socket
}

func readEventType(t testing.TB, socket *websocket.Conn) api.SyncEventType {
	var event api.SyncEvent
	require.NoError(t, socket.ReadJSON(&event))
	return event.Type
}

// readCloseCode fails when the next frame is a message.
func readCloseCode(t testing.TB, socket *websocket.Conn) int {
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestPushNotifiesEverySocketOfUser(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	sockets := []*websocket.Conn{s.openAuthenticatedSocket(tokens), s.openAuthenticatedSocket(tokens)}

	s.push(tokens, buildRecordSet())

	for _, socket := range sockets {
		assert.Equal(t, api.SyncEventTypeChanged, readEventType(t, socket))
	}
}

func TestPushOfAnotherUserOrWithoutChangeSendsNoEvent(t *testing.T) {
	s := startServer(t)
	tokens, recordSet := s.signUp(email), buildRecordSet()
	s.push(tokens, recordSet)
	socket := s.openAuthenticatedSocket(tokens)

	s.push(s.signUp("kai@example.com"), recordSet)
	s.push(tokens, recordSet)

	// The close frame follows any event, so it marks the end of the stream.
	require.NoError(t, socket.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")))
	assert.Equal(t, websocket.CloseNormalClosure, readCloseCode(t, socket))
}

func TestAccountDeletionClosesSocket(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	socket := s.openAuthenticatedSocket(tokens)

	s.send(http.MethodDelete, "/account", tokens.AccessToken, nil)

	assert.Equal(t, 4401, readCloseCode(t, socket))
}

func TestTokenExpiryClosesSocket(t *testing.T) {
	s := startServer(t)
	tokens := s.signUp(email)
	s.advanceTime(15*time.Minute - 10*time.Millisecond)

	assert.Equal(t, 4401, readCloseCode(t, s.openAuthenticatedSocket(tokens)))
}

func TestSocketWithoutFirstMessageIsClosed(t *testing.T) {
	s := startServer(t, func(options *httpapi.Options) { options.Limits.HeaderTimeout = shortTimeout })

	assert.Equal(t, 4401, readCloseCode(t, s.dialSocket()))
}

func TestSocketWithoutPongsIsClosed(t *testing.T) {
	s := startServer(t, func(options *httpapi.Options) { options.Limits.IdleTimeout = shortTimeout })
	socket := s.openAuthenticatedSocket(s.signUp(email))
	socket.SetPingHandler(func(string) error { return nil })

	assert.Equal(t, websocket.CloseNormalClosure, readCloseCode(t, socket))
}

func TestShutdownClosesSocket(t *testing.T) {
	s := startServer(t)
	socket := s.openAuthenticatedSocket(s.signUp(email))

	require.NoError(t, s.server.Shutdown(t.Context()))

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestEventsRouteRefusesPlainRequest(t *testing.T) {
	assertInvalidField(t, startServer(t).send(http.MethodGet, "/sync/events", "", nil), "Upgrade")
}
