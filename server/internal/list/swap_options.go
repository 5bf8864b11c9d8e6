package list

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
)

// SwapOption is a replacement for one item.
type SwapOption struct {
	footprint.SwapOption
	ItemID     uuid.UUID
	FromFoodID string
}

// SwapOptions holds a list's options, largest saving first, and the totals that they would change.
type SwapOptions struct {
	Options    []SwapOption
	TotalCO2Kg float64
	MassKg     float64
}

// SwapPlanSummary is what the closest match of every unpurchased item would save.
type SwapPlanSummary struct {
	// ItemIDs is ordered by saving, largest first.
	ItemIDs    []uuid.UUID
	SavedCO2Kg float64
}

// GetSwapOptions returns the options that pass every member's exclusions and the user's hidden swaps.
func (s *Service) GetSwapOptions(ctx context.Context, user account.User, listID uuid.UUID) (SwapOptions, error) {
	snapshot, err := s.readSnapshot(ctx, user, listID)
	if err != nil {
		return SwapOptions{}, err
	}
	items := s.toItems(snapshot.items)
	result := SwapOptions{Options: listSwapOptions(items, user.GetLocale(), snapshot.getSwapFilter())}
	if figures := sumItems(items).Figures; figures != nil {
		result.TotalCO2Kg, result.MassKg = figures.TotalCO2Kg, figures.MassKg
	}
	return result, nil
}

func listSwapOptions(items []Item, userLocale locale.Locale, filter footprint.SwapFilter) []SwapOption {
	var options []SwapOption
	for _, item := range items {
		if item.IsPurchased() {
			continue
		}
		for _, option := range footprint.ListSwapOptions(item.Estimate, userLocale, filter) {
			options = append(options, SwapOption{SwapOption: option, ItemID: item.ID, FromFoodID: item.Food.ID})
		}
	}
	slices.SortStableFunc(options, func(left, right SwapOption) int { return cmp.Compare(right.SavedCO2Kg, left.SavedCO2Kg) })
	return options
}

func summarizeSwapPlan(options []SwapOption) SwapPlanSummary {
	summary := SwapPlanSummary{ItemIDs: []uuid.UUID{}}
	for _, option := range options {
		if option.IsClosestMatch {
			summary.ItemIDs = append(summary.ItemIDs, option.ItemID)
			summary.SavedCO2Kg += option.SavedCO2Kg
		}
	}
	return summary
}
