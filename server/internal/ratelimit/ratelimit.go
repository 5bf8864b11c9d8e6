// Package ratelimit counts requests in PostgreSQL, so that limits hold across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"punnet/server/internal/apperror"
	"punnet/server/internal/clock"
)

// Rule allows MaxCount hits per subject in a Window that starts with the first hit.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
	// Error is returned for each hit past MaxCount.
	Error *apperror.Error
}

// Limiter applies rules.
type Limiter struct {
	database *gorm.DB
	clock    clock.Clock
}

// NewLimiter returns a Limiter that stores its counters in database.
func NewLimiter(database *gorm.DB, clock clock.Clock) *Limiter {
	return &Limiter{database: database, clock: clock}
}

// Consume counts one hit for subject and returns rule.Error when it is past the limit.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	var hitCount int
	err := l.database.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_counters AS counter (key_hash, hit_count, expires_at)
		VALUES (@key, 1, @expiry)
		ON CONFLICT (key_hash) DO UPDATE SET
			hit_count  = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.hit_count + 1 END,
			expires_at = CASE WHEN counter.expires_at <= @now THEN excluded.expires_at ELSE counter.expires_at END
		RETURNING hit_count`,
		map[string]any{"key": hashKey(rule, subject), "now": now, "expiry": now.Add(rule.Window)},
	).Scan(&hitCount).Error
	if err != nil {
		return fmt.Errorf("count hit for rule %s: %w", rule.Name, err)
	}
	if hitCount > rule.MaxCount {
		return rule.Error
	}
	return nil
}

// Refund takes back one hit. A rule that limits failures consumes first and refunds on success.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	return l.database.WithContext(ctx).Exec(
		"UPDATE rate_limit_counters SET hit_count = hit_count - 1 WHERE hit_count > 0 AND key_hash = ?",
		hashKey(rule, subject),
	).Error
}

// DeleteExpired deletes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.database.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", l.clock.Now()).Error
}

func hashKey(rule Rule, subject string) string {
	hash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hex.EncodeToString(hash[:])
}
