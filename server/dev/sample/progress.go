package sample

import "context"

func (s *seeder) seedProgress(_ context.Context) error {
	return nil
}
