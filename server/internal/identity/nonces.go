package identity

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"punnet/server/internal/auth"
	"punnet/server/internal/ratelimit"
)

const nonceLifetime = 10 * time.Minute

var nonceRule = ratelimit.Rule{Name: "nonces_per_client", MaxCount: 600, Window: time.Hour, Error: auth.ErrTooManyClientRequests}

// CreateNonce returns a value that one identity token may carry, which prevents the token's replay.
func (s *Service) CreateNonce(ctx context.Context, clientAddress string) (string, error) {
	if err := s.Limiter.Consume(ctx, nonceRule, clientAddress); err != nil {
		return "", err
	}
	nonce := rand.Text()
	err := s.Database.WithContext(ctx).Exec(
		"INSERT INTO sign_in_nonces (nonce, expires_at) VALUES (?, ?)", nonce, s.Clock.Now().Add(nonceLifetime)).Error
	if err != nil {
		return "", fmt.Errorf("store nonce: %w", err)
	}
	return nonce, nil
}

func (s *Service) redeemNonce(ctx context.Context, nonce string) error {
	deletion := s.Database.WithContext(ctx).Exec("DELETE FROM sign_in_nonces WHERE nonce = ? AND expires_at > ?", nonce, s.Clock.Now())
	if deletion.Error != nil {
		return fmt.Errorf("redeem nonce: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return fmt.Errorf("%w: nonce is unknown, used or expired", ErrInvalidCredential)
	}
	return nil
}
