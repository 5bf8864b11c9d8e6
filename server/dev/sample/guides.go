package sample

import "context"

func (s *seeder) seedGuides(_ context.Context) error {
	return nil
}
