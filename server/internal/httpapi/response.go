package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"ripline/server/api"
	"ripline/server/internal/account"
	"ripline/server/internal/catalogue"
	"ripline/server/internal/ratelimit"
	"ripline/server/internal/recordsync"
	"ripline/server/internal/validation"
)

// statusClientClosedRequest marks, in the log, a request whose client left before the response.
const statusClientClosedRequest = 499

var (
	errUnknownRoute      = errors.New("no such route")
	errUnsupportedMethod = errors.New("the route does not support this method")
	errForbiddenOrigin   = errors.New("the Origin header is not in RIPLINE_ALLOWED_ORIGINS")
	errBodyTimeout       = errors.New("the body did not arrive within the timeout")
	errBodyTooLarge      = errors.New("the body is too large")

	parameterNamePattern = regexp.MustCompile(`parameter (\w+)`)
)

// refusals maps each sentinel error to its response.
var refusals = []struct {
	cause  error
	status int
	code   api.ErrorCode
	field  string
}{
	{account.ErrInvalidResetCode, http.StatusBadRequest, api.ErrorCodeInvalidResetCode, "code"},
	{account.ErrInvalidCredentials, http.StatusUnauthorized, api.ErrorCodeInvalidCredentials, "password"},
	{account.ErrInvalidToken, http.StatusUnauthorized, api.ErrorCodeInvalidToken, ""},
	{account.ErrNotFound, http.StatusUnauthorized, api.ErrorCodeAccountNotFound, ""},
	{errForbiddenOrigin, http.StatusForbidden, api.ErrorCodeInvalidRequest, "Origin"},
	{errUnknownRoute, http.StatusNotFound, api.ErrorCodeNotFound, ""},
	{catalogue.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound, ""},
	{errUnsupportedMethod, http.StatusMethodNotAllowed, api.ErrorCodeInvalidRequest, ""},
	{errBodyTimeout, http.StatusRequestTimeout, api.ErrorCodeInvalidRequest, "body"},
	{account.ErrEmailTaken, http.StatusConflict, api.ErrorCodeEmailTaken, "email"},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, "body"},
	{recordsync.ErrTooManyRecords, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, "body"},
	{account.ErrMailUnavailable, http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, ""},
}

// respondWithJSON answers with body, or with err when that is not nil.
func respondWithJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.JSON(status, body)
}

// respondWithStatus answers without a body, or with err when that is not nil.
func respondWithStatus(c *gin.Context, status int, err error) {
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Status(status)
}

// respondWithError ends the request. An unexpected error goes to the log and not to the client.
func respondWithError(c *gin.Context, err error) {
	if fieldError, isMatch := errors.AsType[*validation.FieldError](err); isMatch {
		if fieldError.Field == "" {
			fieldError = &validation.FieldError{Field: "body", Reason: fieldError.Reason}
		}
		abortRequest(c, http.StatusBadRequest, api.ErrorCodeInvalidRequest, fieldError.Error(), fieldError.Field)
		return
	}
	if exceeded, isMatch := errors.AsType[*ratelimit.ExceededError](err); isMatch {
		c.Header("Retry-After", strconv.Itoa(exceeded.RetryAfterSeconds))
		abortRequest(c, http.StatusTooManyRequests, api.ErrorCodeRateLimited, exceeded.Error(), "")
		return
	}
	for _, refusal := range refusals {
		if errors.Is(err, refusal.cause) {
			abortRequest(c, refusal.status, refusal.code, err.Error(), refusal.field)
			return
		}
	}
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	respondWithInternalError(c, err)
}

// respondWithParameterError handles a parameter that the generated code cannot bind. Its error has the name only as text.
func respondWithParameterError(c *gin.Context, err error, status int) {
	field := ""
	if match := parameterNamePattern.FindStringSubmatch(err.Error()); match != nil {
		field = match[1]
	}
	abortRequest(c, status, api.ErrorCodeInvalidRequest, err.Error(), field)
}

func respondWithPanic(c *gin.Context, recovered any) {
	respondWithInternalError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func respondWithInternalError(c *gin.Context, err error) {
	_ = c.Error(err) // Attaches err for logRequest, and returns the attachment.
	abortRequest(c, http.StatusInternalServerError, api.ErrorCodeInternalError, "internal server error", "")
}

func abortRequest(c *gin.Context, status int, code api.ErrorCode, message, field string) {
	body := api.Error{Code: code, Message: message}
	if field != "" {
		body.Field = &field
	}
	c.AbortWithStatusJSON(status, body)
}
