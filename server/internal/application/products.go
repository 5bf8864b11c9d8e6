package application

// ProductFeature holds the product services.
type ProductFeature struct{}

func (a *Application) wireProducts() error {
	return nil
}
