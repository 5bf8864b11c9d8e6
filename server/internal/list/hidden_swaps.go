package list

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
)

// HiddenSwap is a suggestion that a user marked "Not for us".
type HiddenSwap struct {
	From *catalog.Food
	To   *catalog.Food
}

// GetSwapFilter returns the user's exclusions and hidden swaps, for suggestions made outside a list.
func (s *Service) GetSwapFilter(ctx context.Context, user account.User) (footprint.SwapFilter, error) {
	hidden, err := findHiddenSwaps(s.database.WithContext(ctx), user.ID)
	return footprint.SwapFilter{Exclusions: user.GetExclusions(), Hidden: hidden}, err
}

// GetHiddenSwaps returns the user's hidden swaps, newest first.
func (s *Service) GetHiddenSwaps(ctx context.Context, user account.User) ([]HiddenSwap, error) {
	keys, err := findHiddenSwaps(s.database.WithContext(ctx), user.ID)
	var hiddenSwaps []HiddenSwap
	for _, key := range keys {
		if from, to := s.foods.GetFood(key.FromFoodID), s.foods.GetFood(key.ToFoodID); from != nil && to != nil {
			hiddenSwaps = append(hiddenSwaps, HiddenSwap{From: from, To: to})
		}
	}
	return hiddenSwaps, err
}

// HideSwap stops suggesting one of the catalog's swaps to the user.
func (s *Service) HideSwap(ctx context.Context, user account.User, key footprint.SwapKey) error {
	from := s.foods.GetFood(key.FromFoodID)
	if from == nil || !slices.ContainsFunc(from.Swaps, func(swap catalog.Swap) bool { return swap.Target.ID == key.ToFoodID }) {
		return ErrSwapNotFound
	}
	return s.changeHiddenSwaps(ctx, user,
		"INSERT INTO hidden_swaps (user_id, from_food_id, to_food_id, created_at) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
		user.ID, key.FromFoodID, key.ToFoodID, s.clock.Now())
}

// RestoreHiddenSwap suggests a swap again. One that is not hidden is not an error.
func (s *Service) RestoreHiddenSwap(ctx context.Context, user account.User, key footprint.SwapKey) error {
	return s.changeHiddenSwaps(ctx, user,
		"DELETE FROM hidden_swaps WHERE user_id = ? AND from_food_id = ? AND to_food_id = ?",
		user.ID, key.FromFoodID, key.ToFoodID)
}

func (s *Service) changeHiddenSwaps(ctx context.Context, user account.User, statement string, values ...any) error {
	return s.database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUser(tx, user.ID); err != nil {
			return err
		}
		if err := tx.Exec(statement, values...).Error; err != nil {
			return fmt.Errorf("change hidden swaps: %w", err)
		}
		return incrementListVersions(tx, user.ID)
	})
}

func incrementListVersions(tx *gorm.DB, memberID uuid.UUID) error {
	if err := tx.Exec("SELECT increment_list_versions(?)", memberID).Error; err != nil {
		return fmt.Errorf("increment list versions: %w", err)
	}
	return nil
}

func findHiddenSwaps(tx *gorm.DB, userID uuid.UUID) ([]footprint.SwapKey, error) {
	var keys []footprint.SwapKey
	err := tx.Raw("SELECT from_food_id, to_food_id FROM hidden_swaps WHERE user_id = ? ORDER BY created_at DESC, 1, 2", userID).
		Find(&keys).Error
	if err != nil {
		return nil, fmt.Errorf("find hidden swaps: %w", err)
	}
	return keys, nil
}
