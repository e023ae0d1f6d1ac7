package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"gorm.io/gorm"
)

// Backup writes a consistent copy of the database in dataDirectory to backupPath, which must not exist. The server
// may be running.
func Backup(ctx context.Context, dataDirectory, backupPath string) error {
	if _, err := os.Lstat(backupPath); err == nil {
		return fmt.Errorf("backup file %s already exists", backupPath)
	}
	temporaryPath, err := copyDatabase(ctx, GetPath(dataDirectory), filepath.Dir(backupPath))
	if err != nil {
		return err
	}
	return os.Rename(temporaryPath, backupPath)
}

// Restore replaces the database in dataDirectory with the backup at backupPath and gives it a new epoch. It moves the
// replaced files to a new subdirectory, whose path it returns. It fails while a server uses dataDirectory.
func Restore(ctx context.Context, dataDirectory, backupPath string) (replacedDirectory string, err error) {
	lock, err := LockDirectory(dataDirectory)
	if err != nil {
		return "", err
	}
	defer lock.Close()

	temporaryPath, err := copyDatabase(ctx, backupPath, dataDirectory)
	if err != nil {
		return "", err
	}
	defer os.Remove(temporaryPath)
	if err := startEpoch(ctx, temporaryPath); err != nil {
		return "", err
	}

	replacedDirectory, err = os.MkdirTemp(dataDirectory, "before-restore-")
	if err != nil {
		return "", err
	}
	// SQLite would apply a leftover WAL file to the restored database, so it moves with its own database.
	for _, fileName := range []string{FileName + "-shm", FileName + "-wal", FileName} {
		err := os.Rename(filepath.Join(dataDirectory, fileName), filepath.Join(replacedDirectory, fileName))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return "", err
		}
	}
	return replacedDirectory, os.Rename(temporaryPath, GetPath(dataDirectory))
}

// copyDatabase verifies the Ripline database at sourcePath and copies it to a new file in targetDirectory, which only
// its owner can read.
func copyDatabase(ctx context.Context, sourcePath, targetDirectory string) (targetPath string, err error) {
	source, err := openPool(sourcePath, readOptions, 1)
	if err != nil {
		return "", err
	}
	defer source.Close()

	var integrity string
	// Selecting from server_state refuses an empty file and the database of another program.
	err = source.QueryRowContext(ctx, "SELECT integrity_check FROM server_state, pragma_integrity_check").Scan(&integrity)
	if err != nil {
		return "", fmt.Errorf("%s is not a readable Ripline database: %w", sourcePath, err)
	}
	if integrity != "ok" {
		return "", fmt.Errorf("%s is corrupt: %s", sourcePath, integrity)
	}

	target, err := os.CreateTemp(targetDirectory, ".ripline-copy-")
	if err != nil {
		return "", err
	}
	_, err = source.ExecContext(ctx, "VACUUM INTO ?", target.Name())
	if err = errors.Join(err, target.Sync(), target.Close()); err != nil {
		return "", errors.Join(fmt.Errorf("copy %s: %w", sourcePath, err), os.Remove(target.Name()))
	}
	return target.Name(), nil
}

// startEpoch prepares a restored database. The new epoch makes phones upload and download everything, the update of
// every part makes them download the catalogue, and no credential that was revoked after the backup becomes valid.
func startEpoch(ctx context.Context, path string) error {
	database, err := Open(ctx, path)
	if err != nil {
		return err
	}
	err = database.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec(`
			UPDATE server_state SET epoch = lower(hex(randomblob(16)));
			UPDATE catalog_parts SET updated_at = updated_at;
			DELETE FROM refresh_tokens;
			DELETE FROM reset_codes;`).Error
	})
	return errors.Join(err, database.Close())
}
