// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"ripline/server/api"
	"ripline/server/internal/account"
	"ripline/server/internal/catalogue"
	"ripline/server/internal/config"
	"ripline/server/internal/database"
	"ripline/server/internal/ratelimit"
	"ripline/server/internal/recordsync"
	"ripline/server/internal/timestamp"
)

const maxHeaderBytes = 16 << 10

// Limits bounds the time and the request rate that one client can take.
type Limits struct {
	// HeaderTimeout bounds the request header, and the first message of a WebSocket.
	HeaderTimeout time.Duration
	// RequestTimeout bounds the request header and body together.
	RequestTimeout time.Duration
	// ResponseTimeout bounds the time from the end of the request header to the end of the response.
	ResponseTimeout time.Duration
	// IdleTimeout closes an unused connection, and a WebSocket that answers no ping.
	IdleTimeout time.Duration
	// PasswordPolicy limits, per client address, the routes that check or set a password and the operator's.
	PasswordPolicy ratelimit.Policy
	// TokenPolicy limits, per client address, the routes that take a refresh token.
	TokenPolicy ratelimit.Policy
}

// DefaultLimits lets a whole tournament behind one address sign up at once. The limits per e-mail address, in package
// account, are what stops guessing.
var DefaultLimits = Limits{
	HeaderTimeout:   5 * time.Second,
	RequestTimeout:  20 * time.Second,
	ResponseTimeout: 40 * time.Second,
	IdleTimeout:     time.Minute,
	PasswordPolicy:  ratelimit.Policy{Burst: 2000, RefillInterval: 100 * time.Millisecond},
	TokenPolicy:     ratelimit.Policy{Burst: 5000, RefillInterval: 10 * time.Millisecond},
}

// Options holds the dependencies of a Server.
type Options struct {
	Config    config.Config
	Limits    Limits
	Database  *database.Database
	Accounts  *account.Service
	Catalogue *catalogue.Store
	Clock     timestamp.Clock
	Logger    *slog.Logger
}

// Server is an HTTP server whose Shutdown also closes the WebSockets.
type Server struct {
	*http.Server
	handlers *handlers
}

// handlers implements api.ServerInterface.
type handlers struct {
	Options
	records  *recordsync.Store
	notifier *recordsync.Notifier

	passwordLimiter, tokenLimiter *ratelimit.Limiter

	// shutdown is closed when the server stops.
	shutdown    chan struct{}
	openSockets sync.WaitGroup
}

// NewServer returns a Server that is not yet listening.
func NewServer(options Options) (*Server, error) {
	notifier := recordsync.NewNotifier()
	handlers := &handlers{
		Options:         options,
		records:         recordsync.NewStore(options.Database, notifier),
		notifier:        notifier,
		passwordLimiter: ratelimit.New(options.Limits.PasswordPolicy, options.Clock),
		tokenLimiter:    ratelimit.New(options.Limits.TokenPolicy, options.Clock),
		shutdown:        make(chan struct{}),
	}
	router, err := handlers.buildRouter()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{gin.MIMEJSON}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return &Server{handlers: handlers, Server: &http.Server{
		Handler:           compress(router),
		ReadHeaderTimeout: options.Limits.HeaderTimeout,
		ReadTimeout:       options.Limits.RequestTimeout,
		WriteTimeout:      options.Limits.ResponseTimeout,
		IdleTimeout:       options.Limits.IdleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn),
	}}, nil
}

// Shutdown waits for the requests in progress, then closes the WebSockets. Call it once.
func (server *Server) Shutdown(ctx context.Context) error {
	err := server.Server.Shutdown(ctx)
	close(server.handlers.shutdown)
	server.handlers.openSockets.Wait()
	return err
}

func (h *handlers) buildRouter() (*gin.Engine, error) {
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(h.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("RIPLINE_TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	// Gin's own panic log includes the request headers.
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, respondWithPanic))
	router.Use(setDefaultHeaders, h.checkOrigin, newCORSMiddleware(), h.limitAddress, h.newAuthenticationMiddleware())
	router.NoRoute(func(c *gin.Context) { respondWithError(c, errUnknownRoute) })
	router.NoMethod(func(c *gin.Context) { respondWithError(c, errUnsupportedMethod) })
	api.RegisterHandlersWithOptions(router, h, api.GinServerOptions{ErrorHandler: respondWithParameterError})
	return router, nil
}

// GetHealth implements GET /health.
func (h *handlers) GetHealth(c *gin.Context) {
	respondWithStatus(c, http.StatusOK, h.Database.CheckHealth(c.Request.Context()))
}
