package sample

import "context"

func (s *seeder) seedRecipes(_ context.Context) error {
	return nil
}
