package sample

import (
	"context"
	_ "embed"
	"strings"

	"punnet/server/internal/instacart/price"
)

// pricesCSV holds invented prices. A few sample products have none, to show that state.
//
//go:embed prices.csv
var pricesCSV string

func (s *seeder) seedInstacart(ctx context.Context) error {
	prices, err := price.ParseCSV(strings.NewReader(pricesCSV))
	if err != nil {
		return err
	}
	return price.Save(ctx, s.app.Database, prices)
}
