package account

import (
	"context"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"ripline/server/api"
)

var maxPasswordBytes = api.MustGetLimit("NewPassword", "x-max-bytes")

// passwordHasher runs at most one bcrypt computation per CPU, so that a burst of sign-ins does not starve sync.
type passwordHasher struct {
	cost  int
	slots *semaphore.Weighted
}

func newPasswordHasher(cost int) *passwordHasher {
	return &passwordHasher{cost: cost, slots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
}

func (hasher *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := hasher.slots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer hasher.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), hasher.cost)
	return string(hash), err
}

// verifyPassword returns ErrInvalidCredentials unless password matches hash, which is empty for an unknown account.
func (hasher *passwordHasher) verifyPassword(ctx context.Context, hash, password string) error {
	// bcrypt would compare only the first 72 bytes.
	if len(password) > maxPasswordBytes {
		return ErrInvalidCredentials
	}
	if hash == "" {
		// Hashing makes an unknown account take as long as a wrong password.
		if _, err := hasher.hashPassword(ctx, password); err != nil {
			return err
		}
		return ErrInvalidCredentials
	}
	if err := hasher.slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer hasher.slots.Release(1)
	err := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password))
	return replaceError(err, bcrypt.ErrMismatchedHashAndPassword, ErrInvalidCredentials)
}
