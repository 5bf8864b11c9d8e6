// Package identity signs users in with Apple and Google. An identity is a provider and its subject.
package identity

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/auth"
	"punnet/server/internal/clock"
	"punnet/server/internal/ratelimit"
)

const pendingLinkLifetime = 30 * time.Minute

// Service verifies providers' credentials and links their identities to users.
type Service struct {
	Database *gorm.DB
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Auth     *auth.Service
	// Verifiers holds the configured providers.
	Verifiers map[Provider]*Verifier
	// Apple is nil unless Apple is configured.
	Apple *AppleClient
}

// Credential is what the provider's native SDK gave the app.
type Credential struct {
	Provider          Provider
	IdentityToken     string
	Nonce             string
	AuthorizationCode string
}

// PendingLink is a verified identity that waits for a code sent to Email.
type PendingLink struct {
	LinkToken         string
	Provider          Provider
	Subject           string
	AppleRefreshToken string
	Email             string
	DisplayName       string
	ExpiresAt         time.Time
}

// Result holds either a session or the link that must be confirmed first.
type Result struct {
	SignIn      *auth.SignIn
	PendingLink *PendingLink
}

type identity struct {
	Provider          Provider `gorm:"primaryKey"`
	Subject           string   `gorm:"primaryKey"`
	UserID            uuid.UUID
	AppleRefreshToken string
}

// ListProviders returns the configured providers in alphabetical order.
func (s *Service) ListProviders() []Provider {
	return slices.Sorted(maps.Keys(s.Verifiers))
}

// SignIn starts a session for a known identity, or for a new one whose provider vouches for its
// e-mail address. For any other it sends a code to that address and returns a PendingLink.
func (s *Service) SignIn(ctx context.Context, credential Credential, settings account.InitialSettings, clientAddress string) (Result, error) {
	verified, refreshToken, err := s.verifyCredential(ctx, credential)
	if err != nil {
		return Result{}, err
	}
	link := PendingLink{Provider: credential.Provider, Subject: verified.Subject, AppleRefreshToken: refreshToken, DisplayName: settings.DisplayName}
	if link.Email, err = s.findLinkedEmail(ctx, link); err != nil {
		return Result{}, err
	}
	if link.Email == "" {
		if link.Email, err = account.NormalizeEmail(verified.Email); err != nil {
			return Result{}, ErrMissingEmail
		}
		if !s.Verifiers[credential.Provider].isEmailAuthoritative(verified) {
			return s.requestConfirmation(ctx, link, settings, clientAddress)
		}
	}
	signIn, err := s.completeLink(ctx, link, settings)
	return Result{SignIn: &signIn}, err
}

// ConfirmLink redeems the code of a PendingLink and starts a session.
func (s *Service) ConfirmLink(ctx context.Context, linkToken, code string, settings account.InitialSettings) (auth.SignIn, error) {
	var link PendingLink
	err := s.Database.WithContext(ctx).Take(&link, "link_token = ? AND expires_at > ?", linkToken, s.Clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return auth.SignIn{}, ErrExpiredLink
	}
	if err != nil {
		return auth.SignIn{}, fmt.Errorf("find pending link: %w", err)
	}
	if _, err := s.Auth.Codes.Redeem(ctx, link.Email, code); err != nil {
		return auth.SignIn{}, err
	}
	if err := s.Database.WithContext(ctx).Delete(&PendingLink{}, "link_token = ?", linkToken).Error; err != nil {
		return auth.SignIn{}, fmt.Errorf("delete pending link: %w", err)
	}
	return s.completeLink(ctx, link, settings)
}

func (s *Service) verifyCredential(ctx context.Context, credential Credential) (verified claims, appleRefreshToken string, err error) {
	verifier, isConfigured := s.Verifiers[credential.Provider]
	if !isConfigured {
		return claims{}, "", ErrProviderDisabled
	}
	if verified, err = verifier.verifyToken(ctx, credential.IdentityToken, credential.Nonce); err != nil {
		return claims{}, "", err
	}
	if err := s.redeemNonce(ctx, credential.Nonce); err != nil {
		return claims{}, "", err
	}
	if credential.Provider == Apple {
		appleRefreshToken, err = s.Apple.exchangeCode(ctx, credential.AuthorizationCode)
	}
	return verified, appleRefreshToken, err
}

// findLinkedEmail returns the address of the user that the identity belongs to, or "" for a new identity.
func (s *Service) findLinkedEmail(ctx context.Context, link PendingLink) (string, error) {
	var email string
	err := s.Database.WithContext(ctx).Raw(`
		SELECT users.email FROM identities JOIN users ON users.id = identities.user_id
		WHERE provider = ? AND subject = ?`, link.Provider, link.Subject).Scan(&email).Error
	if err != nil {
		return "", fmt.Errorf("find identity: %w", err)
	}
	return email, nil
}

func (s *Service) requestConfirmation(ctx context.Context, link PendingLink, settings account.InitialSettings, clientAddress string) (Result, error) {
	if err := s.Auth.Codes.Send(ctx, link.Email, clientAddress, settings.Language); err != nil {
		return Result{}, err
	}
	link.LinkToken, link.ExpiresAt = rand.Text(), s.Clock.Now().Add(pendingLinkLifetime)
	if err := s.Database.WithContext(ctx).Create(&link).Error; err != nil {
		return Result{}, fmt.Errorf("store pending link: %w", err)
	}
	return Result{PendingLink: &link}, nil
}

func (s *Service) completeLink(ctx context.Context, link PendingLink, settings account.InitialSettings) (auth.SignIn, error) {
	settings.DisplayName = link.DisplayName
	signIn, err := s.Auth.SignInVerifiedEmail(ctx, link.Email, settings)
	if err != nil {
		return auth.SignIn{}, err
	}
	row := identity{Provider: link.Provider, Subject: link.Subject, UserID: signIn.User.ID, AppleRefreshToken: link.AppleRefreshToken}
	if err := s.Database.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return auth.SignIn{}, fmt.Errorf("store identity: %w", err)
	}
	return signIn, nil
}
