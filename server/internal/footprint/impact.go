package footprint

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

// ImpactCategory names one of the four impact bars.
type ImpactCategory string

// Impact categories, in display order.
const (
	ImpactIngredients   ImpactCategory = "ingredients"
	ImpactPackaging     ImpactCategory = "packaging"
	ImpactSourcing      ImpactCategory = "sourcing"
	ImpactManufacturing ImpactCategory = "manufacturing"
)

// Impact is the share of a food's footprint that one category causes.
type Impact struct {
	Category ImpactCategory `json:"category"`
	Share    float64        `json:"share"`
	Note     string         `json:"note"`
}

// ListImpacts returns the four impacts of food, whose shares sum to 1. The
// result is empty, and not nil, if food is nil or has no figures.
func ListImpacts(food *catalog.Food, language locale.Language) []Impact {
	if food == nil || food.Agribalyse == nil {
		return []Impact{}
	}
	stages, notes := food.Agribalyse, food.Family.Notes
	impacts := []Impact{
		{ImpactIngredients, stages.Agriculture, notes.Ingredients.In(language)},
		{ImpactPackaging, stages.Packaging, notes.Packaging.In(language)},
		{ImpactSourcing, stages.Transport + stages.Retail, notes.Sourcing.In(language)},
		{ImpactManufacturing, stages.Processing, notes.Manufacturing.In(language)},
	}
	// A stage is negative where land-use change stores carbon; its bar is empty.
	total := 0.0
	for _, impact := range impacts {
		total += max(impact.Share, 0)
	}
	for index := range impacts {
		impacts[index].Share = max(impacts[index].Share, 0) / total
	}
	return impacts
}
