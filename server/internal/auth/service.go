package auth

import (
	"context"

	"punnet/server/internal/account"
)

// Service signs users in by e-mail code.
type Service struct {
	Accounts *account.Service
	Codes    *Codes
	Sessions *Sessions
}

// SignInWithCode redeems code and starts a session. settings apply only if the account is new.
func (s *Service) SignInWithCode(ctx context.Context, emailInput, code string, settings account.InitialSettings) (SignIn, error) {
	email, err := s.Codes.Redeem(ctx, emailInput, code)
	if err != nil {
		return SignIn{}, err
	}
	return s.SignInVerifiedEmail(ctx, email, settings)
}

// SignInVerifiedEmail starts a session for a normalized email whose owner the caller has verified.
func (s *Service) SignInVerifiedEmail(ctx context.Context, email string, settings account.InitialSettings) (SignIn, error) {
	user, err := s.Accounts.FindOrCreate(ctx, email, settings)
	if err != nil {
		return SignIn{}, err
	}
	return s.Sessions.Start(ctx, user)
}
