// Package account implements sign-up, sign-in, tokens, password reset and account deletion.
package account

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/database"
	"ripline/server/internal/ratelimit"
	"ripline/server/internal/timestamp"
)

// The refusals of the service. Its methods also return *validation.FieldError and *ratelimit.ExceededError.
var (
	ErrEmailTaken         = errors.New("email is already registered")
	ErrInvalidCredentials = errors.New("email or password is incorrect")
	ErrInvalidToken       = errors.New("token is missing, invalid, expired or revoked")
	ErrNotFound           = errors.New("the account of this token does not exist")
	ErrInvalidResetCode   = errors.New("code is incorrect, used, expired or out of attempts")
	ErrMailUnavailable    = errors.New("password reset is unavailable because the server has no SMTP relay")
)

// Limits per e-mail address.
var (
	attemptPolicy   = ratelimit.Policy{Burst: 10, RefillInterval: time.Minute}
	resetMailPolicy = ratelimit.Policy{Burst: 5, RefillInterval: 15 * time.Minute}
)

// Options holds the dependencies of a Service.
type Options struct {
	Database *database.Database
	// Secret signs access tokens and keys the hashes of reset codes.
	Secret []byte
	// Mailer is nil when password reset is disabled.
	Mailer     Mailer
	BcryptCost int
	Clock      timestamp.Clock
	Logger     *slog.Logger
}

// Service implements the account operations. Its request arguments must have passed schema validation.
type Service struct {
	options   Options
	passwords *passwordHasher

	signUpLimiter, signInLimiter, resetMailLimiter, resetCodeLimiter *ratelimit.Limiter

	pendingMail sync.WaitGroup
}

type user struct {
	ID           string
	Email        string
	PasswordHash string
	DisplayName  string
	CreatedAt    string
	UpdatedAt    string
}

// NewService returns a Service. Call WaitForMail before the process exits.
func NewService(options Options) *Service {
	return &Service{
		options:          options,
		passwords:        newPasswordHasher(options.BcryptCost),
		signUpLimiter:    ratelimit.New(attemptPolicy, options.Clock),
		signInLimiter:    ratelimit.New(attemptPolicy, options.Clock),
		resetMailLimiter: ratelimit.New(resetMailPolicy, options.Clock),
		resetCodeLimiter: ratelimit.New(attemptPolicy, options.Clock),
	}
}

// SignUp creates an account and signs it in.
func (service *Service) SignUp(ctx context.Context, request api.SignUpRequest) (tokens api.Tokens, err error) {
	email, err := admitEmail(request.Email, service.signUpLimiter)
	if err != nil {
		return tokens, err
	}
	passwordHash, err := service.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return tokens, err
	}
	now := service.formatNow()
	newUser := user{
		ID:           uuid.NewString(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(request.DisplayName),
		CreatedAt:    now,
		UpdatedAt:    now,
	}
	err = service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Create(&newUser).Error; err != nil {
			return replaceError(err, gorm.ErrDuplicatedKey, ErrEmailTaken)
		}
		tokens, err = service.startTokenFamily(tx, newUser.ID)
		return err
	})
	return tokens, err
}

// SignIn exchanges credentials for tokens. Only failed attempts count against the limit of the e-mail address.
func (service *Service) SignIn(ctx context.Context, request api.SignInRequest) (tokens api.Tokens, err error) {
	email, err := admitEmail(request.Email, service.signInLimiter)
	if err != nil {
		return tokens, err
	}
	var stored user
	if err := service.options.Database.Query(ctx).Find(&stored, "email = ?", email).Error; err != nil {
		return tokens, err
	}
	if err := service.passwords.verifyPassword(ctx, stored.PasswordHash, request.Password); err != nil {
		return tokens, err
	}
	service.signInLimiter.Reset(email)
	err = service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		// A reset or a deletion may have committed while bcrypt ran.
		if err := tx.Take(&user{}, "id = ? AND password_hash = ?", stored.ID, stored.PasswordHash).Error; err != nil {
			return replaceError(err, gorm.ErrRecordNotFound, ErrInvalidCredentials)
		}
		tokens, err = service.startTokenFamily(tx, stored.ID)
		return err
	})
	return tokens, err
}

// DeleteAccount removes the user; the foreign keys cascade to every row that the user owns.
func (service *Service) DeleteAccount(ctx context.Context, userID string) error {
	return service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		return tx.Delete(&user{}, "id = ?", userID).Error
	})
}

// PurgeExpiredCredentials deletes the refresh tokens and reset codes that have expired.
func (service *Service) PurgeExpiredCredentials(ctx context.Context) error {
	now := service.formatNow()
	return service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		return errors.Join(
			tx.Delete(&refreshToken{}, "expires_at <= ?", now).Error,
			tx.Delete(&resetCode{}, "expires_at <= ?", now).Error)
	})
}

func (service *Service) formatNow() string {
	return timestamp.Format(service.options.Clock())
}

// replaceError returns replacement when err is target, and err otherwise.
func replaceError(err, target, replacement error) error {
	if errors.Is(err, target) {
		return replacement
	}
	return err
}
