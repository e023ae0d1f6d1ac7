package ratelimit

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newExhaustedLimiter returns a limiter whose key "a" has no request left, and the time that its clock returns.
func newExhaustedLimiter(t *testing.T) (*Limiter, *time.Time) {
	now := time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC)
	limiter := New(Policy{Burst: 2, RefillInterval: time.Minute}, func() time.Time { return now })
	require.NoError(t, limiter.Consume("a"))
	require.NoError(t, limiter.Consume("a"))
	return limiter, &now
}

func TestConsumeReportsTimeUntilRefill(t *testing.T) {
	limiter, now := newExhaustedLimiter(t)
	*now = now.Add(15 * time.Second)

	assert.Equal(t, &ExceededError{RetryAfterSeconds: 45}, limiter.Consume("a"))
}

func TestBucketRefillsOneRequestPerInterval(t *testing.T) {
	limiter, now := newExhaustedLimiter(t)
	*now = now.Add(time.Minute)

	require.NoError(t, limiter.Consume("a"))
	assert.Error(t, limiter.Consume("a"))
}

func TestKeysAreIndependent(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	assert.NoError(t, limiter.Consume("b"))
}

func TestFullBucketsArePurged(t *testing.T) {
	limiter, now := newExhaustedLimiter(t)
	*now = now.Add(2 * time.Minute)

	require.NoError(t, limiter.Consume("b"))

	assert.Equal(t, []string{"b"}, slices.Collect(maps.Keys(limiter.buckets)))
}
