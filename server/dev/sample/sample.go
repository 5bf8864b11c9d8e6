// Package sample fills a development database through the real services.
package sample

import (
	"context"
	"fmt"

	"punnet/server/dev/sandbox"
	"punnet/server/internal/account"
	"punnet/server/internal/application"
	"punnet/server/internal/auth"
)

// Addresses of the sample accounts.
const (
	ShopperEmail = "maya@punnet.example"
	PartnerEmail = "sam@punnet.example"
)

// seeder writes the sample data. A step may set clock, which is reset after it.
type seeder struct {
	app     *application.Application
	clock   *sandbox.Clock
	shopper account.User
	partner account.User
}

// Seed writes the sample products and accounts, unless the sample shopper exists.
func Seed(ctx context.Context, box *sandbox.Sandbox) error {
	var shopperCount int64
	err := box.App.Database.WithContext(ctx).Model(&account.User{}).Where("email = ?", ShopperEmail).Count(&shopperCount).Error
	if err != nil || shopperCount > 0 {
		return err
	}
	s := &seeder{app: box.App, clock: box.Clock}
	for _, seed := range []func(context.Context) error{
		s.seedAccounts, s.seedProducts, s.seedInstacart, s.seedProgress, s.seedLists, s.seedGuides, s.seedRecipes,
	} {
		err := seed(ctx)
		box.Clock.Reset()
		if err != nil {
			return fmt.Errorf("write sample data: %w", err)
		}
	}
	return nil
}

// SignInShopper starts a session for the sample shopper.
func SignInShopper(ctx context.Context, app *application.Application) (auth.SignIn, error) {
	return app.Auth.SignInVerifiedEmail(ctx, ShopperEmail, buildSettings("Maya"))
}

func (s *seeder) seedAccounts(ctx context.Context) (err error) {
	if s.shopper, err = s.app.Accounts.FindOrCreate(ctx, ShopperEmail, buildSettings("Maya")); err != nil {
		return err
	}
	s.partner, err = s.app.Accounts.FindOrCreate(ctx, PartnerEmail, buildSettings("Sam"))
	return err
}

func buildSettings(displayName string) account.InitialSettings {
	return account.InitialSettings{DisplayName: displayName, Region: "CA", TimeZone: "America/Toronto"}
}
