package application

// ProgressFeature holds the progress services.
type ProgressFeature struct{}

func (a *Application) wireProgress() error {
	return nil
}
