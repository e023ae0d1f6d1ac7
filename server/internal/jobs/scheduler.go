// Package jobs runs the scheduled maintenance of the database.
package jobs

import (
	"context"
	"log/slog"

	"github.com/robfig/cron/v3"
)

// CredentialPurger deletes the refresh tokens and reset codes that have expired.
type CredentialPurger interface {
	PurgeExpiredCredentials(ctx context.Context) error
}

// NewScheduler returns a scheduler, not yet started, that holds every job.
func NewScheduler(ctx context.Context, purger CredentialPurger, logger *slog.Logger) (*cron.Cron, error) {
	scheduler := cron.New()
	_, err := scheduler.AddFunc("@hourly", func() {
		if err := purger.PurgeExpiredCredentials(ctx); err != nil {
			logger.Error("purge of expired credentials failed", "error", err)
		}
	})
	return scheduler, err
}
