package progress

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

const (
	// recentSwapPurchaseCount is the number of purchases whose swaps a Summary holds.
	recentSwapPurchaseCount = 5
	maxPendingSwapCount     = 50
)

// Swap is one step of a chain of swaps. A user's id is nil and their name empty if they deleted their account.
type Swap struct {
	ID               uuid.UUID
	UserID           *uuid.UUID
	UserName         string
	ListID           *uuid.UUID
	FromName         string
	FromIllustration string
	ToName           string
	ToIllustration   string
	CO2BeforeKg      float64 `gorm:"column:co2_before_kg"`
	CO2AfterKg       float64 `gorm:"column:co2_after_kg"`
	CreatedAt        time.Time
	// PurchasedAt and the buyer are absent while the swap is waiting to be bought.
	PurchasedAt *time.Time
	BuyerID     *uuid.UUID
	BuyerName   string
}

// SwapPage is one page of swaps. NextCursor is empty on the last page.
type SwapPage struct {
	Swaps      []Swap
	NextCursor string
}

type swapRow struct {
	Swap       Swap `gorm:"embedded"`
	FromFoodID string
	ToFoodID   string
	TotalCount int
}

const swapColumns = `swaps.id, swaps.user_id, swaps.list_id, from_name, from_food_id, to_name, to_food_id,
	co2_before_kg, co2_after_kg, swaps.created_at, (SELECT display_name FROM users WHERE id = swaps.user_id) AS user_name`

// ListPurchasedSwaps returns the swaps that the selected purchases earned, newest purchase first.
func (s *Service) ListPurchasedSwaps(ctx context.Context, user account.User, filter Filter, request PageRequest) (SwapPage, error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return SwapPage{}, err
	}
	return s.findPurchasedSwaps(selected, request)
}

func (s *Service) findPurchasedSwaps(selected selection, request PageRequest) (SwapPage, error) {
	purchaseIDs, nextCursor, err := selected.findPurchaseIDs("avoided_co2_kg > 0", request)
	if err != nil || len(purchaseIDs) == 0 {
		return SwapPage{}, err
	}
	var rows []swapRow
	err = selected.scanRows(&rows, `
		SELECT `+swapColumns+`, purchased_at, `+buyerColumns+`
		FROM purchases JOIN swaps ON swaps.purchase_id = purchases.id `+buyerJoin+`
		WHERE purchases.id IN @ids
		ORDER BY purchased_at DESC, purchases.id DESC, sequence DESC`, parameters{"ids": purchaseIDs})
	if err != nil {
		return SwapPage{}, fmt.Errorf("find purchased swaps: %w", err)
	}
	return SwapPage{Swaps: s.toSwaps(rows), NextCursor: nextCursor}, nil
}

// findRecentSwaps searches only the latest buckets with a saving, since each holds at least one swap.
func (s *Service) findRecentSwaps(selected selection, buckets []Bucket) ([]Swap, error) {
	savingBuckets := slices.DeleteFunc(slices.Clone(buckets), func(bucket Bucket) bool { return bucket.AvoidedKg == 0 })
	if len(savingBuckets) == 0 {
		return nil, nil
	}
	selected.start = savingBuckets[max(len(savingBuckets)-recentSwapPurchaseCount, 0)].Start
	page, err := s.findPurchasedSwaps(selected, PageRequest{Limit: recentSwapPurchaseCount})
	return page.Swaps, err
}

// findPendingSwaps returns the newest unpurchased swaps on the viewer's lists, and the number of all of them.
// ScopeMe keeps those that the viewer made.
func (s *Service) findPendingSwaps(selected selection) ([]Swap, int, error) {
	var rows []swapRow
	err := selected.scanRows(&rows, `
		SELECT `+swapColumns+`, count(*) OVER () AS total_count
		FROM pending_swaps AS swaps
		WHERE list_id = ANY (ARRAY(`+openListIDs+`)) AND (@isHousehold OR user_id = @viewer)
		ORDER BY sequence DESC LIMIT @limit`,
		parameters{"isHousehold": selected.scope == ScopeHousehold, "limit": maxPendingSwapCount})
	if err != nil {
		return nil, 0, fmt.Errorf("find pending swaps: %w", err)
	}
	if len(rows) == 0 {
		return nil, 0, nil
	}
	return s.toSwaps(rows), rows[0].TotalCount, nil
}

func (s *Service) toSwaps(rows []swapRow) []Swap {
	swaps := make([]Swap, len(rows))
	for index, row := range rows {
		swaps[index] = row.Swap
		swaps[index].FromIllustration = s.getIllustration(row.FromFoodID)
		swaps[index].ToIllustration = s.getIllustration(row.ToFoodID)
	}
	return swaps
}
