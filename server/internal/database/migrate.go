package database

import (
	"context"
	"database/sql"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// ErrNewerSchema reports a database that a newer server has migrated.
var ErrNewerSchema = errors.New("the database was written by a newer server; upgrade the server")

func migrate(ctx context.Context, pool *sql.DB) error {
	migrations, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations)
	if err != nil {
		return err
	}
	storedVersion, supportedVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return err
	}
	if storedVersion > supportedVersion {
		return fmt.Errorf("schema version is %d, above the supported %d: %w", storedVersion, supportedVersion, ErrNewerSchema)
	}
	_, err = provider.Up(ctx)
	return err
}
