package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/width"
	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/timestamp"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetCodeAttempts = 5
	resetMailTimeout     = 20 * time.Second
)

// Mailer delivers reset codes.
type Mailer interface {
	SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

type resetCode struct {
	UserID             string `gorm:"primaryKey"`
	CodeHash           string
	FailedAttemptCount int
	ExpiresAt          string
}

// RequestPasswordReset mails a code that replaces any earlier one, if the account exists. The work runs in the
// background, so that neither the result nor the response time shows whether it does.
func (service *Service) RequestPasswordReset(ctx context.Context, request api.PasswordResetRequest) error {
	if service.options.Mailer == nil {
		return ErrMailUnavailable
	}
	email, err := admitEmail(request.Email, service.resetMailLimiter)
	if err != nil {
		return err
	}
	service.pendingMail.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), resetMailTimeout)
		defer cancel()
		if err := service.sendResetCode(ctx, email); err != nil {
			service.options.Logger.Error("delivery of a reset code failed", "error", err)
		}
	})
	return nil
}

// WaitForMail blocks until every requested reset mail is sent or has failed.
func (service *Service) WaitForMail() {
	service.pendingMail.Wait()
}

func (service *Service) sendResetCode(ctx context.Context, email string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%08d", number)
	err = service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		var recipient user
		if err := tx.Take(&recipient, "email = ?", email).Error; err != nil {
			return err
		}
		return tx.Save(&resetCode{
			UserID:    recipient.ID,
			CodeHash:  service.hashResetCode(email, code),
			ExpiresAt: timestamp.Format(service.options.Clock().Add(resetCodeLifetime)),
		}).Error
	})
	if err != nil {
		return replaceError(err, gorm.ErrRecordNotFound, nil)
	}
	return service.options.Mailer.SendResetCode(ctx, email, code, resetCodeLifetime)
}

// ConfirmPasswordReset sets the password, consumes the code and revokes every refresh token of the account.
func (service *Service) ConfirmPasswordReset(ctx context.Context, request api.PasswordResetConfirmation) error {
	email, err := admitEmail(request.Email, service.resetCodeLimiter)
	if err != nil {
		return err
	}
	passwordHash, err := service.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return err
	}
	codeHash := service.hashResetCode(email, normalizeResetCode(request.Code))
	isCodeCorrect := false
	err = service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		var stored resetCode
		err := tx.Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
			Take(&stored, "expires_at > ? AND failed_attempt_count < ?", service.formatNow(), maxResetCodeAttempts).Error
		if err != nil {
			return replaceError(err, gorm.ErrRecordNotFound, ErrInvalidResetCode)
		}
		if isCodeCorrect = hmac.Equal([]byte(codeHash), []byte(stored.CodeHash)); !isCodeCorrect {
			// Returning the refusal from here would roll the count back.
			return tx.Model(&stored).Update("failed_attempt_count", stored.FailedAttemptCount+1).Error
		}
		return errors.Join(
			tx.Model(&user{ID: stored.UserID}).Update("password_hash", passwordHash).Error,
			tx.Delete(&stored).Error,
			tx.Delete(&refreshToken{}, "user_id = ?", stored.UserID).Error)
	})
	if err != nil {
		return err
	}
	if !isCodeCorrect {
		return ErrInvalidResetCode
	}
	service.signInLimiter.Reset(email)
	return nil
}

// hashResetCode is keyed, because 8 digits are too few to resist a search against a plain hash in a leaked backup.
func (service *Service) hashResetCode(email, code string) string {
	hash := hmac.New(sha256.New, service.options.Secret)
	hash.Write([]byte("reset code\x00" + email + "\x00" + code))
	return hex.EncodeToString(hash.Sum(nil))
}

// normalizeResetCode removes spaces and hyphens and folds full-width digits to ASCII.
func normalizeResetCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, width.Fold.String(input))
}
