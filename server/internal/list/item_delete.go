package list

import (
	"context"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

// Tie-break keys of an item's tombstone. A restore answers a delete, so it wins at an equal time.
const (
	deletedKey  = "deleted"
	restoredKey = "restored"
)

// DeleteItem leaves a tombstone and keeps the item's purchase. An unknown item is not an error.
func (s *Service) DeleteItem(ctx context.Context, user account.User, key ItemKey, write Write) error {
	return s.mutateList(ctx, user, key.ListID, write, func(m *mutation) error {
		return m.setDeleted(true, "id = ?", key.ItemID)
	})
}

// ClearPurchased deletes those of itemIDs that are still purchased, and keeps their purchases.
func (s *Service) ClearPurchased(ctx context.Context, user account.User, listID uuid.UUID, itemIDs []uuid.UUID, write Write) error {
	return s.mutateList(ctx, user, listID, write, func(m *mutation) error {
		return m.setDeleted(true, "id IN ? AND purchased_at IS NOT NULL", itemIDs)
	})
}

// RestoreItems clears the tombstones of itemIDs, except those that are later than write.
func (s *Service) RestoreItems(ctx context.Context, user account.User, listID uuid.UUID, itemIDs []uuid.UUID, write Write) error {
	return s.mutateList(ctx, user, listID, write, func(m *mutation) error {
		if err := m.setDeleted(false, "id IN ?", itemIDs); err != nil {
			return err
		}
		return m.checkItemLimit(0)
	})
}

func (m *mutation) setDeleted(isDeleted bool, condition string, values ...any) error {
	items, err := findItems(m.tx, m.list.ID, condition, values...)
	if err != nil {
		return err
	}
	var changedItems []*itemRow
	for _, item := range items {
		if !m.claimField(&item.DeletedChangedAt, getTombstoneKey(item.IsDeleted), getTombstoneKey(isDeleted)) {
			continue
		}
		if item.IsDeleted != isDeleted {
			m.markReportStale()
		}
		item.IsDeleted = isDeleted
		changedItems = append(changedItems, item)
	}
	return m.saveItems(changedItems...)
}

func getTombstoneKey(isDeleted bool) string {
	if isDeleted {
		return deletedKey
	}
	return restoredKey
}
