// Command ripline is the Ripline server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"ripline/server/internal/config"
	"ripline/server/internal/database"
)

const usage = `Usage:
  ripline               serve the API
  ripline backup FILE   copy the database to FILE; the server may be running
  ripline restore FILE  replace the database with FILE; the server must be stopped

Settings come from RIPLINE_* environment variables; see docs/server.md.
`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	var err error
	switch arguments := os.Args[1:]; {
	case len(arguments) == 0:
		err = serve(ctx)
	case len(arguments) == 2 && arguments[0] == "backup":
		err = runBackup(ctx, arguments[1])
	case len(arguments) == 2 && arguments[0] == "restore":
		err = runRestore(ctx, arguments[1])
	default:
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "ripline:", err)
		os.Exit(1)
	}
}

func runBackup(ctx context.Context, backupPath string) error {
	storage, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	if err := database.Backup(ctx, storage.DataDirectory, backupPath); err != nil {
		return err
	}
	fmt.Printf("Wrote %s.\n", backupPath)
	return nil
}

func runRestore(ctx context.Context, backupPath string) error {
	storage, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	replacedDirectory, err := database.Restore(ctx, storage.DataDirectory, backupPath)
	if err != nil {
		return err
	}
	fmt.Printf("Restored %s. The previous database, if any, is in %s.\n", backupPath, replacedDirectory)
	return nil
}
