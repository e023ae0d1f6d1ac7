package jobs_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/internal/jobs"
)

type countingPurger struct {
	callCount atomic.Int32
}

func (purger *countingPurger) PurgeExpiredCredentials(context.Context) error {
	purger.callCount.Add(1)
	return nil
}

func TestSchedulerPurgesEveryHour(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		purger := &countingPurger{}
		scheduler, err := jobs.NewScheduler(t.Context(), purger, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		scheduler.Start()

		time.Sleep(3*time.Hour + time.Minute)
		<-scheduler.Stop().Done()

		assert.EqualValues(t, 3, purger.callCount.Load())
	})
}
