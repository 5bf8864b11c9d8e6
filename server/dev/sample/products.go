package sample

import "context"

func (s *seeder) seedProducts(_ context.Context) error {
	return nil
}
