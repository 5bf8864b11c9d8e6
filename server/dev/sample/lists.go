package sample

import "context"

func (s *seeder) seedLists(_ context.Context) error {
	return nil
}
