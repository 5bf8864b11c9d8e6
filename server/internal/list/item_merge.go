package list

import (
	"context"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

// Duplicate is an unpurchased item that can be merged into an earlier one.
type Duplicate struct {
	ItemID            uuid.UUID
	DuplicateOfItemID uuid.UUID
}

// MergeItem adds the amount and the swaps of sourceItemID to target, and deletes
// the source. It does nothing if the source is already deleted, as after a partner's merge.
func (s *Service) MergeItem(ctx context.Context, user account.User, target ItemKey, sourceItemID uuid.UUID, write Write) (Item, error) {
	return s.mutateItem(ctx, user, target, write, func(m *mutation, item *itemRow) error {
		source, err := m.getItem(sourceItemID)
		if err != nil || source.IsDeleted {
			return err
		}
		if source.ID == item.ID || source.isPurchased() || !m.mergeContent(item, source.Content) {
			return ErrNotMergeable
		}
		for _, swap := range source.swaps {
			swap.ItemID = &item.ID
		}
		item.swaps, source.swaps = append(item.swaps, source.swaps...), nil
		source.IsDeleted = true
		m.overrideField(&source.DeletedChangedAt)
		return m.saveItems(item, source)
	})
}

// mergeContent adds an amount to item, if it can. The item's swaps keep the mass that they cover.
func (m *mutation) mergeContent(item *itemRow, added content) bool {
	sum, isMergeable := m.service.getMergedContent(item, added)
	if isMergeable {
		item.Content = sum
		m.overrideField(&item.AmountChangedAt)
		m.markReportStale()
	}
	return isMergeable
}

func (s *Service) getMergedContent(item *itemRow, added content) (content, bool) {
	if item.IsDeleted || item.isPurchased() || item.Content.getDuplicateKey() != added.getDuplicateKey() {
		return content{}, false
	}
	return s.addAmounts(item.Content, added)
}

func (s *Service) findDuplicates(items []*itemRow) []Duplicate {
	duplicates := []Duplicate{}
	firstItemsByKey := map[string]*itemRow{}
	for _, item := range items {
		if item.isPurchased() {
			continue
		}
		key := item.Content.getDuplicateKey()
		first := firstItemsByKey[key]
		if first == nil {
			firstItemsByKey[key] = item
		} else if _, isMergeable := s.getMergedContent(first, item.Content); isMergeable {
			duplicates = append(duplicates, Duplicate{ItemID: item.ID, DuplicateOfItemID: first.ID})
		}
	}
	return duplicates
}
