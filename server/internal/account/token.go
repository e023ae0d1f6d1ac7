package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ripline/server/api"
	"ripline/server/internal/timestamp"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 180 * 24 * time.Hour
)

// Identity is the subject of a valid access token.
type Identity struct {
	UserID    string
	ExpiresAt time.Time
}

type refreshToken struct {
	TokenHash       string
	UserID          string
	FamilyID        string
	PredecessorHash string
	ExpiresAt       string
}

// Authenticate verifies an access token. A correctly signed token of a deleted account gives ErrNotFound even when it
// has expired, so that a phone can tell that its retried deletion has succeeded.
func (service *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	var claims jwt.RegisteredClaims
	// The parser checks the signature first, so ErrTokenExpired implies a correct signature.
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return service.options.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(service.options.Clock))
	isExpired := errors.Is(err, jwt.ErrTokenExpired)
	if err != nil && !isExpired {
		return Identity{}, ErrInvalidToken
	}
	if err := service.options.Database.Query(ctx).Select("id").Take(&user{}, "id = ?", claims.Subject).Error; err != nil {
		return Identity{}, replaceError(err, gorm.ErrRecordNotFound, ErrNotFound)
	}
	if isExpired {
		return Identity{}, ErrInvalidToken
	}
	return Identity{UserID: claims.Subject, ExpiresAt: claims.ExpiresAt.Time}, nil
}

// RefreshTokens issues a successor of token. The token and its other successors stay valid until one successor is
// used, so a lost response signs nobody out.
func (service *Service) RefreshTokens(ctx context.Context, token string) (tokens api.Tokens, err error) {
	err = service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		var used refreshToken
		err := tx.Take(&used, "token_hash = ? AND expires_at > ?", hashToken(token), service.formatNow()).Error
		if err != nil {
			return replaceError(err, gorm.ErrRecordNotFound, ErrInvalidToken)
		}
		err = tx.Delete(&refreshToken{}, "family_id = ? AND ? NOT IN (token_hash, predecessor_hash)", used.FamilyID, used.TokenHash).Error
		if err != nil {
			return err
		}
		tokens, err = service.issueTokens(tx, used)
		return err
	})
	return tokens, err
}

// SignOut revokes the family of token. An unknown token is not an error.
func (service *Service) SignOut(ctx context.Context, token string) error {
	return service.options.Database.Write(ctx, func(tx *gorm.DB) error {
		familyID := tx.Model(&refreshToken{}).Select("family_id").Where("token_hash = ?", hashToken(token))
		return tx.Delete(&refreshToken{}, "family_id = (?)", familyID).Error
	})
}

func (service *Service) startTokenFamily(tx *gorm.DB, userID string) (api.Tokens, error) {
	return service.issueTokens(tx, refreshToken{UserID: userID, FamilyID: uuid.NewString()})
}

func (service *Service) issueTokens(tx *gorm.DB, predecessor refreshToken) (api.Tokens, error) {
	now := service.options.Clock()
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   predecessor.UserID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
	}).SignedString(service.options.Secret)
	if err != nil {
		return api.Tokens{}, err
	}
	tokens := api.Tokens{UserID: predecessor.UserID, AccessToken: accessToken, RefreshToken: rand.Text()}
	return tokens, tx.Create(&refreshToken{
		TokenHash:       hashToken(tokens.RefreshToken),
		UserID:          predecessor.UserID,
		FamilyID:        predecessor.FamilyID,
		PredecessorHash: predecessor.TokenHash,
		ExpiresAt:       timestamp.Format(now.Add(refreshTokenLifetime)),
	}).Error
}

func hashToken(token string) string {
	hash := sha256.Sum256([]byte(token))
	return hex.EncodeToString(hash[:])
}
