// Package database opens, migrates, backs up and restores the SQLite database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"github.com/gofrs/flock"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	// FileName is the name of the database in the data directory.
	FileName     = "ripline.db"
	lockFileName = "ripline.lock"

	readConnectionCount = 8

	// An immediate transaction takes the write lock at its start, so it waits for the sqlite3 console instead of
	// failing when it first writes. Secure delete overwrites the rows of a deleted account.
	writeOptions = "_journal_mode=WAL&_synchronous=FULL&_foreign_keys=on&_secure_delete=on&_txlock=immediate"
	readOptions  = "mode=ro"
)

// Database is one write connection and a pool of read connections to the same file.
type Database struct {
	writePool, readPool *sql.DB
	writer, reader      *gorm.DB
}

// GetPath returns the path of the database in dataDirectory.
func GetPath(dataDirectory string) string {
	return filepath.Join(dataDirectory, FileName)
}

// LockDirectory creates dataDirectory if needed and takes the lock that excludes a second server or a restore.
func LockDirectory(dataDirectory string) (*flock.Flock, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	lock := flock.New(filepath.Join(dataDirectory, lockFileName))
	isLocked, err := lock.TryLock()
	if err != nil {
		return nil, fmt.Errorf("lock data directory: %w", err)
	}
	if !isLocked {
		return nil, fmt.Errorf("data directory %s is in use by another ripline process; stop that process first", dataDirectory)
	}
	return lock, nil
}

// Open opens or creates the database at path and applies the pending migrations.
func Open(ctx context.Context, path string) (*Database, error) {
	database := &Database{}
	if err := database.connect(ctx, path); err != nil {
		return nil, errors.Join(fmt.Errorf("open database %s: %w", path, err), database.Close())
	}
	return database, nil
}

func (database *Database) connect(ctx context.Context, path string) (err error) {
	if err = createPrivateFile(path); err != nil {
		return err
	}
	if database.writePool, err = openPool(path, writeOptions, 1); err != nil {
		return err
	}
	if err = migrate(ctx, database.writePool); err != nil {
		return err
	}
	if database.readPool, err = openPool(path, readOptions, readConnectionCount); err != nil {
		return err
	}
	if database.writer, err = openGORM(database.writePool); err != nil {
		return err
	}
	database.reader, err = openGORM(database.readPool)
	return err
}

// createPrivateFile creates path, unless it exists. SQLite would make a new database readable by every user.
func createPrivateFile(path string) error {
	file, err := os.OpenFile(path, os.O_CREATE|os.O_EXCL, 0o600)
	if errors.Is(err, fs.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return file.Close()
}

func openPool(path, options string, connectionCount int) (*sql.DB, error) {
	escapedPath := (&url.URL{Path: filepath.Clean(path)}).EscapedPath()
	pool, err := sql.Open(sqlite.DriverName, "file:"+escapedPath+"?_busy_timeout=10000&"+options)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return pool, nil
}

func openGORM(pool *sql.DB) (*gorm.DB, error) {
	return gorm.Open(sqlite.New(sqlite.Config{Conn: pool}), &gorm.Config{
		// GORM's log includes bound values, such as password hashes and players' notes.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
}

// Query returns a handle on the read pool, for a single statement.
func (database *Database) Query(ctx context.Context) *gorm.DB {
	return database.reader.WithContext(ctx)
}

// Read runs operation in a read transaction, so that its statements see one snapshot.
func (database *Database) Read(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return database.reader.WithContext(ctx).Transaction(operation)
}

// Write runs operation in a write transaction. The commit is on disk when Write returns nil.
func (database *Database) Write(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return database.writer.WithContext(ctx).Transaction(operation)
}

// CheckHealth returns an error unless the database answers a query.
func (database *Database) CheckHealth(ctx context.Context) error {
	var epoch string
	return database.Query(ctx).Raw("SELECT epoch FROM server_state").Scan(&epoch).Error
}

// Close closes every connection. The write connection is last, so that it checkpoints and removes the WAL file.
func (database *Database) Close() error {
	var err error
	for _, pool := range []*sql.DB{database.readPool, database.writePool} {
		if pool != nil {
			err = errors.Join(err, pool.Close())
		}
	}
	return err
}
