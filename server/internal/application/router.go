package application

import (
	"context"

	"punnet/server/internal/httpapi"
)

// wireRouter runs last, because /me reports the features that the other steps enabled.
func (a *Application) wireRouter() error {
	a.handlers.HealthHandler = httpapi.HealthHandler{
		PingDatabase: func(ctx context.Context) error { return a.Database.WithContext(ctx).Exec("SELECT 1").Error },
	}
	a.handlers.AuthHandler = httpapi.AuthHandler{Auth: a.Auth, Features: a.Features}
	a.handlers.AccountHandler = httpapi.AccountHandler{Accounts: a.Accounts, UserData: a.newUserDataService(), Features: a.Features}
	a.handlers.IdentityHandler = httpapi.IdentityHandler{Identities: a.Identities, Features: a.Features}

	router, err := httpapi.NewRouter(&a.handlers, httpapi.RouterOptions{
		Sessions: a.Auth.Sessions, Clock: a.Clock, Logger: a.Logger, TrustedProxies: a.Config.TrustedProxies,
	})
	a.Handler = router
	return err
}
