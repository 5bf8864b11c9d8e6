package application

import (
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"

	"punnet/server/internal/identity"
)

// IdentityConfig enables Apple when AppleClientID is set, and Google when GoogleClientIDs is.
type IdentityConfig struct {
	AppleClientID   string   `env:"APPLE_CLIENT_ID"`
	AppleTeamID     string   `env:"APPLE_TEAM_ID"`
	AppleKeyID      string   `env:"APPLE_KEY_ID"`
	ApplePrivateKey string   `env:"APPLE_PRIVATE_KEY"`
	AppleBaseURL    string   `env:"APPLE_BASE_URL" envDefault:"https://appleid.apple.com"`
	GoogleClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
	GoogleKeysURL   string   `env:"GOOGLE_KEYS_URL" envDefault:"https://www.googleapis.com/oauth2/v3/certs"`
}

// IdentityFeature holds sign-in with Apple and Google.
type IdentityFeature struct {
	Identities *identity.Service
}

func (a *Application) wireIdentities() error {
	config := a.Config.Identity
	verifiers := map[identity.Provider]*identity.Verifier{}
	a.Identities = &identity.Service{Database: a.Database, Clock: a.Clock, Limiter: a.Limiter, Auth: a.Auth, Verifiers: verifiers}
	if len(config.GoogleClientIDs) > 0 {
		verifiers[identity.Google] = identity.NewVerifier(identity.Google, config.GoogleKeysURL, config.GoogleClientIDs, a.Clock)
	}
	if config.AppleClientID == "" {
		return nil
	}

	if config.AppleTeamID == "" || config.AppleKeyID == "" {
		return errors.New("APPLE_TEAM_ID and APPLE_KEY_ID are required when APPLE_CLIENT_ID is set")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.ApplePrivateKey))
	if err != nil {
		return fmt.Errorf("APPLE_PRIVATE_KEY must hold the contents of the .p8 file: %w", err)
	}
	verifiers[identity.Apple] = identity.NewVerifier(identity.Apple, config.AppleBaseURL+"/auth/keys", []string{config.AppleClientID}, a.Clock)
	a.Identities.Apple = &identity.AppleClient{
		BaseURL: config.AppleBaseURL, ClientID: config.AppleClientID, TeamID: config.AppleTeamID,
		KeyID: config.AppleKeyID, PrivateKey: privateKey, Clock: a.Clock,
	}
	return nil
}
