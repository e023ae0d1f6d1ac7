package database_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/internal/database"
)

const markEpochSQL = "UPDATE server_state SET epoch = 'original'"

func writeFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "backup.db")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func TestDatabaseAndBackupAreReadableOnlyByOwner(t *testing.T) {
	directory, backupPath := createDatabase(t, markEpochSQL), filepath.Join(t.TempDir(), "backup.db")

	require.NoError(t, database.Backup(t.Context(), directory, backupPath))

	for _, path := range []string{database.GetPath(directory), backupPath} {
		info, err := os.Stat(path)
		require.NoError(t, err)
		assert.Equal(t, os.FileMode(0o600), info.Mode().Perm(), path)
	}
}

func TestBackupKeepsExistingFile(t *testing.T) {
	backupPath := writeFile(t, []byte("earlier backup"))

	require.ErrorContains(t, database.Backup(t.Context(), createDatabase(t, markEpochSQL), backupPath), "already exists")

	assert.Equal(t, "earlier backup", string(readFile(t, backupPath)))
}

func TestBackupRefusesDirectoryWithoutDatabase(t *testing.T) {
	assert.ErrorContains(t, database.Backup(t.Context(), t.TempDir(), filepath.Join(t.TempDir(), "backup.db")), "not a readable Ripline database")
}

func TestRestoreKeepsReplacedDatabase(t *testing.T) {
	directory := createDatabase(t, markEpochSQL)
	original := readFile(t, database.GetPath(directory))

	replacedDirectory, err := database.Restore(t.Context(), directory, writeFile(t, original))

	require.NoError(t, err)
	assert.Equal(t, original, readFile(t, database.GetPath(replacedDirectory)))
}

func TestRestoreRefusesInvalidBackupUntouched(t *testing.T) {
	directory := createDatabase(t, markEpochSQL)
	original := readFile(t, database.GetPath(directory))
	for name, backupPath := range map[string]string{
		"missing file":   filepath.Join(t.TempDir(), "missing.db"),
		"empty file":     writeFile(t, nil),
		"text file":      writeFile(t, []byte("not a database")),
		"truncated file": writeFile(t, original[:len(original)/2]),
		"newer schema":   database.GetPath(createDatabase(t, addNewerVersionSQL)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := database.Restore(t.Context(), directory, backupPath)
			require.Error(t, err)
			assert.Equal(t, original, readFile(t, database.GetPath(directory)))
		})
	}
}
