package application

import (
	"context"
	"errors"
	"time"
)

func (a *Application) wireMaintenance() error {
	a.Jobs.RegisterPeriodicJob("delete-expired", time.Hour, a.DeleteExpired)
	if a.Identities.Apple != nil {
		a.Jobs.RegisterPeriodicJob("revoke-apple-tokens", time.Minute, a.Identities.RevokeAppleTokens)
	}
	return nil
}

// DeleteExpired deletes the expired codes, sessions, nonces, counters, invites and tombstones.
func (a *Application) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		a.Auth.Codes.DeleteExpired(ctx),
		a.Auth.Sessions.DeleteExpired(ctx),
		a.Identities.DeleteExpired(ctx),
		a.Limiter.DeleteExpired(ctx),
		a.Lists.DeleteExpired(ctx),
	)
}
