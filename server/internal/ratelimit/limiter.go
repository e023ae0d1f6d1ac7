// Package ratelimit keeps one token bucket per key, in memory.
package ratelimit

import (
	"fmt"
	"maps"
	"math"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"ripline/server/internal/timestamp"
)

const purgeInterval = time.Minute

// Policy allows Burst requests at once, and one more per RefillInterval.
type Policy struct {
	Burst          int
	RefillInterval time.Duration
}

// ExceededError reports a refused request.
type ExceededError struct {
	RetryAfterSeconds int
}

func (err *ExceededError) Error() string {
	return fmt.Sprintf("too many requests; retry after %d seconds", err.RetryAfterSeconds)
}

// Limiter applies one Policy to each key separately. It is safe for concurrent use.
type Limiter struct {
	policy Policy
	clock  timestamp.Clock

	mutex    sync.Mutex
	buckets  map[string]*rate.Limiter
	purgedAt time.Time
}

// New returns a Limiter whose buckets are all full.
func New(policy Policy, clock timestamp.Clock) *Limiter {
	return &Limiter{policy: policy, clock: clock, buckets: map[string]*rate.Limiter{}}
}

// Consume counts one request for key. It returns an *ExceededError when the key has none left.
func (limiter *Limiter) Consume(key string) error {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()

	now := limiter.clock()
	limiter.purgeFullBuckets(now)
	bucket := limiter.buckets[key]
	if bucket == nil {
		bucket = rate.NewLimiter(rate.Every(limiter.policy.RefillInterval), limiter.policy.Burst)
		limiter.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	delaySeconds := (1 - bucket.TokensAt(now)) * limiter.policy.RefillInterval.Seconds()
	return &ExceededError{RetryAfterSeconds: int(math.Ceil(delaySeconds))}
}

// Reset refills the bucket of key.
func (limiter *Limiter) Reset(key string) {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()
	delete(limiter.buckets, key)
}

// purgeFullBuckets bounds the memory: a full bucket behaves like an absent one.
func (limiter *Limiter) purgeFullBuckets(now time.Time) {
	if now.Sub(limiter.purgedAt) < purgeInterval {
		return
	}
	limiter.purgedAt = now
	maps.DeleteFunc(limiter.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(limiter.policy.Burst)
	})
}
