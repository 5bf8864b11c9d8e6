package sample

import "context"

func (s *seeder) seedGuides(ctx context.Context) error {
	for _, query := range []string{"avocados", "rice", "chocolate", "coffee"} {
		if _, err := s.app.Guides.CreateGuide(ctx, s.shopper, query, ""); err != nil {
			return err
		}
	}
	return nil
}
