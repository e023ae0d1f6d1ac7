// Package recordsync stores the players' records. It merges pushed records by last write wins and serves the changes
// in the order of a per-user revision counter.
package recordsync

import (
	"errors"

	"gorm.io/gorm"

	"ripline/server/internal/account"
	"ripline/server/internal/database"
)

// Store implements push and pull.
type Store struct {
	database *database.Database
	notifier *Notifier
}

// NewStore returns a Store that reports each change to notifier.
func NewStore(database *database.Database, notifier *Notifier) *Store {
	return &Store{database: database, notifier: notifier}
}

// userState is a user's profile and revision counter, with the epoch of the database.
type userState struct {
	Email           string
	DisplayName     string
	CreatedAt       string
	UpdatedAt       string
	ProfileRevision int64
	LastRevision    int64
	Epoch           string
}

// readUserState returns account.ErrNotFound when the account was deleted after the request was authenticated.
func readUserState(tx *gorm.DB, userID string) (userState, error) {
	var state userState
	err := tx.Raw(`
		SELECT email, display_name, created_at, updated_at, profile_revision, last_revision, epoch
		FROM users, server_state WHERE users.id = ?`, userID).Take(&state).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return state, account.ErrNotFound
	}
	return state, err
}
