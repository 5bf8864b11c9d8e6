package application

// InstacartConfig holds the instacart settings.
type InstacartConfig struct{}

// InstacartFeature holds the instacart services.
type InstacartFeature struct{}

func (a *Application) wireInstacart() error {
	return nil
}
