package application

// IdentityConfig holds the identity settings.
type IdentityConfig struct{}

// IdentityFeature holds the identity services.
type IdentityFeature struct{}

func (a *Application) wireIdentities() error {
	return nil
}
