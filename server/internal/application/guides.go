package application

// GuideFeature holds the guide services.
type GuideFeature struct{}

func (a *Application) wireGuides() error {
	return nil
}
