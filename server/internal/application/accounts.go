package application

import (
	"punnet/server/internal/account"
	"punnet/server/internal/auth"
	"punnet/server/internal/platform/mail"
)

// AccountFeature holds the account and sign-in services.
type AccountFeature struct {
	Accounts *account.Service
	Auth     *auth.Service
}

func (a *Application) wireAccounts() error {
	mailer, err := mail.NewSender(a.Config.SMTPURL, a.Config.MailFrom)
	if err != nil {
		return err
	}
	secret := []byte(a.Config.TokenSecret)
	a.Accounts = account.NewService(a.Database, a.Clock)
	a.Auth = &auth.Service{
		Accounts: a.Accounts,
		Sessions: auth.NewSessions(a.Database, a.Clock, secret),
		Codes: &auth.Codes{
			Database: a.Database, Clock: a.Clock, Limiter: a.Limiter, Mailer: mailer,
			Secret: secret, MaxCodesPerClient: a.Config.MaxCodesPerClient,
		},
	}
	return nil
}
