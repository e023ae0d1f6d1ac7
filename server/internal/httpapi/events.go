package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"ripline/server/api"
	"ripline/server/internal/account"
	"ripline/server/internal/recordsync"
	"ripline/server/internal/validation"
)

const (
	closeUnauthorized  = 4401
	socketWriteTimeout = 5 * time.Second
)

// StreamSyncEvents implements GET /sync/events.
func (h *handlers) StreamSyncEvents(c *gin.Context) {
	// After the upgrade net/http no longer tracks the connection, so the count starts before it.
	h.openSockets.Add(1)
	defer h.openSockets.Done()

	upgrader := websocket.Upgrader{
		// The checkOrigin middleware has run.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			respondWithError(c, validation.NewFieldError("Upgrade", "must start a WebSocket handshake: %s", reason))
		},
	}
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()
	socket.SetReadLimit(maxCredentialBytes)

	closeCode, err := h.serveSocket(context.WithoutCancel(c.Request.Context()), socket)
	if errors.Is(err, account.ErrInvalidToken) || errors.Is(err, account.ErrNotFound) {
		closeCode = closeUnauthorized
	} else if err != nil {
		h.Logger.Error("authentication of a WebSocket failed", "error", err)
		closeCode = websocket.CloseInternalServerErr
	}
	// The write fails when the client has already left, which needs no handling.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// serveSocket authenticates the socket and forwards events until it must close.
func (h *handlers) serveSocket(ctx context.Context, socket *websocket.Conn) (closeCode int, err error) {
	accessToken, err := h.readAccessToken(socket)
	if err != nil {
		return 0, account.ErrInvalidToken
	}
	identity, err := h.Accounts.Authenticate(ctx, accessToken)
	if err != nil {
		return 0, err
	}
	subscription := h.notifier.Subscribe(identity.UserID)
	defer h.notifier.Unsubscribe(subscription)
	// A deletion between the first check and Subscribe revoked no subscription.
	if _, err := h.Accounts.Authenticate(ctx, accessToken); err != nil {
		return 0, err
	}
	return h.forwardEvents(socket, subscription, identity.ExpiresAt), nil
}

func (h *handlers) readAccessToken(socket *websocket.Conn) (string, error) {
	if err := socket.SetReadDeadline(time.Now().Add(h.Limits.HeaderTimeout)); err != nil {
		return "", err
	}
	_, message, err := socket.ReadMessage()
	if err != nil {
		return "", err
	}
	authentication, err := decodeJSON[api.SyncEventAuthentication](message, "SyncEventAuthentication")
	return authentication.AccessToken, err
}

func (h *handlers) forwardEvents(socket *websocket.Conn, subscription *recordsync.Subscription, expiresAt time.Time) (closeCode int) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		h.discardMessages(socket)
	}()
	expiry := time.After(expiresAt.Sub(h.Clock()))
	pings := time.Tick(h.Limits.IdleTimeout / 2)

	err := writeEvent(socket, api.SyncEventTypeReady)
	for err == nil {
		select {
		case <-subscription.Changed:
			err = writeEvent(socket, api.SyncEventTypeChanged)
		case <-pings:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-subscription.Revoked:
			return closeUnauthorized
		case <-expiry:
			return closeUnauthorized
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.shutdown:
			return websocket.CloseGoingAway
		}
	}
	return websocket.CloseGoingAway
}

// discardMessages reads until the client leaves or stops answering pings. Reading is what processes control frames.
func (h *handlers) discardMessages(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(h.Limits.IdleTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
}

func writeEvent(socket *websocket.Conn, eventType api.SyncEventType) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(api.SyncEvent{Type: eventType})
}
