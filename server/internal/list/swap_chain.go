package list

import (
	"math"
	"slices"
	"time"
)

// An item's swaps form a chain, oldest first. Each records its own step, so the
// savings of A to B and B to C sum to A minus C.

// massTolerance is the relative difference within which two masses count as equal.
const massTolerance = 0.001

func (i *itemRow) getActiveSwaps() []*swapRow {
	return slices.DeleteFunc(slices.Clone(i.swaps), func(swap *swapRow) bool {
		return swap.RemovedAt != nil || swap.ItemID == nil
	})
}

// getLastSwap returns the swap that produced the item's current food, or nil.
func (i *itemRow) getLastSwap() *swapRow {
	swaps := i.getActiveSwaps()
	if len(swaps) == 0 || swaps[len(swaps)-1].ToFoodID != i.Content.FoodID {
		return nil
	}
	return swaps[len(swaps)-1]
}

// canUndoSwap is false after a merge, since putting the original back would drop the merged amount.
func (s *Service) canUndoSwap(item *itemRow, swap *swapRow) bool {
	return !item.isPurchased() && item.getLastSwap() == swap &&
		isSameMass(swap.ToMassKg*swap.Scale, s.getMassKg(item.Content))
}

func isSameMass(leftKg, rightKg float64) bool {
	return math.Abs(leftKg-rightKg) <= massTolerance*max(leftKg, rightKg)
}

// scaleSwaps follows an edit of the item's amount.
func (i *itemRow) scaleSwaps(previousMassKg, massKg float64) {
	if previousMassKg == 0 {
		return
	}
	for _, swap := range i.swaps {
		swap.Scale *= massKg / previousMassKg
	}
}

// removeReplacedSwaps removes the chain once its food is replaced by hand. A purchase keeps the swaps that it earned.
func (i *itemRow) removeReplacedSwaps(now time.Time) {
	if i.getLastSwap() != nil {
		return
	}
	for _, swap := range i.getActiveSwaps() {
		if swap.PurchaseID == nil {
			swap.RemovedAt = &now
		}
	}
}

// creditSwaps gives the item's purchase the swaps that led to the bought food,
// scaled to the bought mass, and returns their saving in kg CO2e.
func (i *itemRow) creditSwaps(boughtFoodID string, boughtMassKg, itemMassKg float64) float64 {
	swaps := i.getActiveSwaps()
	// listedMassKg is how much of the last remaining swap's food the item asks, or asked, for.
	listedMassKg := itemMassKg
	for len(swaps) > 0 && swaps[len(swaps)-1].ToFoodID != boughtFoodID {
		last := swaps[len(swaps)-1]
		swaps, listedMassKg = swaps[:len(swaps)-1], last.FromMassKg*last.Scale
	}
	if len(swaps) == 0 || listedMassKg == 0 {
		return 0
	}
	coveredMassKg := 0.0
	for _, swap := range swaps {
		if swap.ToFoodID == boughtFoodID {
			coveredMassKg += swap.ToMassKg * swap.Scale
		}
	}
	// A shopper who bought just the mass that the swaps cover did not see what was merged in later.
	if isSameMass(boughtMassKg, coveredMassKg) {
		listedMassKg = coveredMassKg
	}
	savedCO2Kg := 0.0
	for _, swap := range swaps {
		swap.PurchaseID, swap.PurchasedScale = i.PurchaseID, new(swap.Scale*boughtMassKg/listedMassKg)
		savedCO2Kg += swap.getSavedCO2Kg()
	}
	return savedCO2Kg
}

// releaseSwaps takes the swaps back from a purchase that is being rewritten or deleted.
func (i *itemRow) releaseSwaps(now time.Time) {
	for _, swap := range i.getActiveSwaps() {
		swap.PurchaseID, swap.PurchasedScale = nil, nil
	}
	i.removeReplacedSwaps(now)
}

// detachCreditedSwaps leaves swaps with the purchase that earned them, so that the next one cannot earn them again.
func (i *itemRow) detachCreditedSwaps() {
	for _, swap := range i.swaps {
		if swap.PurchaseID != nil {
			swap.ItemID = nil
		}
	}
}
