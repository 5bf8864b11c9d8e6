package sample

import "context"

func (s *seeder) seedInstacart(_ context.Context) error {
	return nil
}
