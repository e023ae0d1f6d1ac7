package main

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"ripline/server/internal/account"
	"ripline/server/internal/catalogue"
	"ripline/server/internal/config"
	"ripline/server/internal/database"
	"ripline/server/internal/httpapi"
	"ripline/server/internal/jobs"
	"ripline/server/internal/mail"
)

const shutdownTimeout = 25 * time.Second

// serve runs the server until ctx is done, then finishes the requests, jobs and mail in progress.
func serve(ctx context.Context) (err error) {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	gin.SetMode(gin.ReleaseMode)

	lock, err := database.LockDirectory(settings.DataDirectory)
	if err != nil {
		return err
	}
	defer lock.Close()
	db, err := database.Open(ctx, database.GetPath(settings.DataDirectory))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	catalogueStore := catalogue.NewStore(db, settings.DataDirectory)
	if err := catalogueStore.Seed(ctx); err != nil {
		return err
	}
	accounts := newAccountService(settings, db, logger)
	defer accounts.WaitForMail()

	scheduler, err := jobs.NewScheduler(ctx, accounts, logger)
	if err != nil {
		return err
	}
	scheduler.Start()
	defer func() { <-scheduler.Stop().Done() }()

	server, err := httpapi.NewServer(httpapi.Options{
		Config:    settings,
		Limits:    httpapi.DefaultLimits,
		Database:  db,
		Accounts:  accounts,
		Catalogue: catalogueStore,
		Clock:     time.Now,
		Logger:    logger,
	})
	if err != nil {
		return err
	}
	return listenUntilDone(ctx, server, settings.Address, logger)
}

func newAccountService(settings config.Config, db *database.Database, logger *slog.Logger) *account.Service {
	options := account.Options{
		Database:   db,
		Secret:     []byte(settings.JWTSecret),
		BcryptCost: bcrypt.DefaultCost,
		Clock:      time.Now,
		Logger:     logger,
	}
	if settings.SMTP.Host == "" {
		logger.Warn("RIPLINE_SMTP_HOST is not set, so password reset answers 503")
	} else {
		options.Mailer = mail.NewSender(settings.SMTP)
	}
	return account.NewService(options)
}

func listenUntilDone(ctx context.Context, server *httpapi.Server, address string, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		logger.Info("shutting down")
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
