package footprint

import (
	"cmp"
	"slices"
)

const highestImpactCount = 3

// Report is the footprint of a list or a recipe.
type Report struct {
	// Figures holds the total, the total mass, and the mass-weighted intensity
	// and its grade. It is nil if no item with a mass is estimated.
	Figures *Figures
	// HighestImpactIndexes holds the indexes of up to three items, largest total first.
	HighestImpactIndexes []int
	// EstimatedCount of ItemCount items have figures.
	EstimatedCount int
	ItemCount      int
}

// NewReport sums items, in which nil stands for an item that is not estimated.
func NewReport(items []*Figures) Report {
	report := Report{ItemCount: len(items), HighestImpactIndexes: []int{}}
	var mass Mass
	var totalCO2Kg float64
	for index, item := range items {
		if item == nil {
			continue
		}
		report.EstimatedCount++
		mass.Kg += item.MassKg
		mass.IsAssumed = mass.IsAssumed || item.IsMassAssumed
		totalCO2Kg += item.TotalCO2Kg
		if item.TotalCO2Kg > 0 {
			report.HighestImpactIndexes = append(report.HighestImpactIndexes, index)
		}
	}
	slices.SortStableFunc(report.HighestImpactIndexes, func(left, right int) int {
		return cmp.Compare(items[right].TotalCO2Kg, items[left].TotalCO2Kg)
	})
	report.HighestImpactIndexes = report.HighestImpactIndexes[:min(len(report.HighestImpactIndexes), highestImpactCount)]
	if mass.Kg > 0 {
		report.Figures = NewFigures(totalCO2Kg/mass.Kg, mass)
		report.Figures.TotalCO2Kg = roundFigure(totalCO2Kg)
	}
	return report
}
