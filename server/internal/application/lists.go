package application

// ListFeature holds the list services.
type ListFeature struct{}

func (a *Application) wireLists() error {
	return nil
}
