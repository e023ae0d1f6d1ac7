package database_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ripline/server/internal/database"
)

const addNewerVersionSQL = "INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, 1)"

// createDatabase returns a new data directory whose closed database has run statement.
func createDatabase(t *testing.T, statement string) string {
	directory := t.TempDir()
	db, err := database.Open(t.Context(), database.GetPath(directory))
	require.NoError(t, err)
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement).Error }))
	require.NoError(t, db.Close())
	return directory
}

func readFile(t *testing.T, path string) []byte {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func TestWriteConnectionIsDurable(t *testing.T) {
	db, err := database.Open(t.Context(), database.GetPath(t.TempDir()))
	require.NoError(t, err)
	defer db.Close()

	var settings string
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Raw(`SELECT printf('%s %d %d', journal_mode, synchronous, foreign_keys)
			FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`).Scan(&settings).Error
	}))

	assert.Equal(t, "wal 2 1", settings)
}

func TestOpenAcceptsPathWithURLSyntax(t *testing.T) {
	path := filepath.Join(t.TempDir(), "my data?#%.db")

	db, err := database.Open(t.Context(), path)

	require.NoError(t, err)
	defer db.Close()
	assert.FileExists(t, path)
}

func TestOpenRefusesNewerDatabaseUntouched(t *testing.T) {
	path := database.GetPath(createDatabase(t, addNewerVersionSQL))
	original := readFile(t, path)

	_, err := database.Open(t.Context(), path)

	require.ErrorIs(t, err, database.ErrNewerSchema)
	assert.Equal(t, original, readFile(t, path))
}
