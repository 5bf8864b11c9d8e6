package identity

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
)

type exportedIdentity struct {
	Provider string `json:"provider"`
	Subject  string `json:"subject"`
}

// ExportUserData returns the user's identities, without their tokens.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	identities := []exportedIdentity{}
	err := s.Database.WithContext(ctx).Model(&identity{}).Where("user_id = ?", user.ID).Order("provider").Find(&identities).Error
	return identities, err
}

// DeleteUserData queues the user's Apple tokens for RevokeAppleTokens, and deletes the links pending for their address.
func (s *Service) DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	return tx.WithContext(ctx).Exec(`
		WITH deleted_links AS (DELETE FROM pending_links WHERE email = (SELECT email FROM users WHERE id = @user_id))
		INSERT INTO apple_revocations (refresh_token)
		SELECT apple_refresh_token FROM identities WHERE user_id = @user_id AND apple_refresh_token <> ''
		ON CONFLICT DO NOTHING`, map[string]any{"user_id": userID}).Error
}

// RevokeAppleTokens revokes the queued tokens. A token whose revocation fails stays queued for the next run.
func (s *Service) RevokeAppleTokens(ctx context.Context) error {
	var refreshTokens []string
	if err := s.Database.WithContext(ctx).Table("apple_revocations").Pluck("refresh_token", &refreshTokens).Error; err != nil {
		return fmt.Errorf("list Apple revocations: %w", err)
	}
	var failures error
	for _, refreshToken := range refreshTokens {
		err := s.Apple.revokeToken(ctx, refreshToken)
		if err == nil {
			err = s.Database.WithContext(ctx).Exec("DELETE FROM apple_revocations WHERE refresh_token = ?", refreshToken).Error
		}
		failures = errors.Join(failures, err)
	}
	return failures
}

// DeleteExpired deletes the nonces and pending links that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	database, now := s.Database.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		database.Exec("DELETE FROM sign_in_nonces WHERE expires_at <= ?", now).Error,
		database.Exec("DELETE FROM pending_links WHERE expires_at <= ?", now).Error,
	)
}
