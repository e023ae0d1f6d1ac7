package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
	"ripline/server/internal/validation"
)

// maxCredentialBytes bounds the bodies of the /auth routes and the messages of the WebSocket.
const maxCredentialBytes = 16 << 10

// readBody returns the request body. It refuses a declared length above maxBytes without reading.
func readBody(c *gin.Context, maxBytes int) ([]byte, error) {
	if c.Request.ContentLength > int64(maxBytes) {
		return nil, newTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, int64(maxBytes)))
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case isTooLarge:
		// Otherwise net/http waits for the rest of the body before it sends the response.
		c.Header("Connection", "close")
		return nil, newTooLargeError(maxBytes)
	case errors.Is(err, os.ErrDeadlineExceeded):
		return nil, errBodyTimeout
	case err != nil:
		return nil, validation.NewFieldError("body", "is incomplete")
	default:
		return body, nil
	}
}

// discardBody reads the body of a refused request. net/http would close the connection on a large unread body, and a
// phone that is still uploading would see a network error in place of the status.
func discardBody(c *gin.Context) {
	if c.Request.ContentLength <= int64(maxPushBytes) {
		// The refusal is the response whether or not the body arrives.
		_, _ = io.CopyN(io.Discard, c.Request.Body, int64(maxPushBytes))
	}
}

func newTooLargeError(maxBytes int) error {
	return fmt.Errorf("%w: the limit is %d bytes", errBodyTooLarge, maxBytes)
}

// bindRequest validates the body against the component schema called schemaName. When it returns false, it has
// answered the request.
func bindRequest[Request any](c *gin.Context, schemaName string) (request Request, isValid bool) {
	body, err := readBody(c, maxCredentialBytes)
	if err == nil {
		request, err = decodeJSON[Request](body, schemaName)
	}
	if err != nil {
		respondWithError(c, err)
	}
	return request, err == nil
}

func decodeJSON[Value any](data []byte, schemaName string) (value Value, err error) {
	object, err := validation.Decode(api.MustGetSchema(schemaName), data)
	if err != nil {
		return value, err
	}
	_, err = object.CopyTo(&value)
	return value, err
}
