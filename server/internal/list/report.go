package list

import (
	"context"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
)

// Report is the result of an analysis. It is stored whole, so that it stays readable once it is stale.
type Report struct {
	// EcoScore is empty and TotalCO2Kg is nil if no item is estimated.
	EcoScore           footprint.Grade `json:"ecoScore"`
	TotalCO2Kg         *float64        `json:"totalCo2Kg"`
	ToBuyCO2Kg         float64         `json:"toBuyCo2Kg"`
	BoughtCO2Kg        float64         `json:"boughtCo2Kg"`
	ItemCount          int             `json:"itemCount"`
	EstimatedItemCount int             `json:"estimatedItemCount"`
	HighestImpactItems []ReportItem    `json:"highestImpactItems"`
}

// ReportItem is one of a report's highest-impact items.
type ReportItem struct {
	ItemID       uuid.UUID `json:"itemId"`
	Name         string    `json:"name"`
	Illustration string    `json:"illustration"`
	TotalCO2Kg   float64   `json:"totalCo2Kg"`
}

// AnalyseList stores a report of the list's items and returns the list, in a fixed number of queries.
func (s *Service) AnalyseList(ctx context.Context, user account.User, listID uuid.UUID) (List, error) {
	var result snapshot
	err := s.mutateList(ctx, user, listID, Write{}, func(m *mutation) (err error) {
		if result, err = loadSnapshot(m.tx, m.list, user.ID); err != nil {
			return err
		}
		m.list.Report, m.list.AnalysedAt = newReport(s.toItems(result.items)), &m.now
		m.isChanged = true
		return nil
	})
	if err != nil {
		return List{}, err
	}
	return s.toList(result, user), nil
}

// getReport derives a current report from items again, because check-offs move
// its split between to buy and bought without making it stale.
func (l *listRow) getReport(items []Item) *Report {
	if l.AnalysedAt == nil {
		return l.Report
	}
	return newReport(items)
}

func newReport(items []Item) *Report {
	sum := sumItems(items)
	report := &Report{ItemCount: sum.ItemCount, EstimatedItemCount: sum.EstimatedCount}
	if sum.Figures != nil {
		report.EcoScore, report.TotalCO2Kg = sum.Figures.Grade, &sum.Figures.TotalCO2Kg
	}
	for _, index := range sum.HighestImpactIndexes {
		item := items[index]
		report.HighestImpactItems = append(report.HighestImpactItems, ReportItem{
			ItemID: item.ID, Name: item.Name, Illustration: GetIllustration(item.Food), TotalCO2Kg: item.Figures.TotalCO2Kg,
		})
	}
	for _, item := range items {
		switch {
		case item.Figures == nil:
		case item.IsPurchased():
			report.BoughtCO2Kg += item.Figures.TotalCO2Kg
		default:
			report.ToBuyCO2Kg += item.Figures.TotalCO2Kg
		}
	}
	return report
}

func sumItems(items []Item) footprint.Report {
	figures := make([]*footprint.Figures, len(items))
	for index, item := range items {
		figures[index] = item.Figures
	}
	return footprint.NewReport(figures)
}
