package list

import (
	"context"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

// setUnlistedPurchase applies a check-off or an uncheck of an item that user can no longer reach, as after
// their removal from the list. The purchase belongs to no list, and comes from update.Seen alone, so the
// result reveals nothing about the list. If there is nothing to write or delete, it returns errNotFound.
func (s *Service) setUnlistedPurchase(
	ctx context.Context, user account.User, key ItemKey, update ItemUpdate, write Write, errNotFound error,
) (Item, error) {
	if *update.Purchased && update.Seen == nil {
		return Item{}, errNotFound
	}
	// The derived id lets a replay or an uncheck find the purchase.
	item := &itemRow{ID: key.ItemID, PurchaseID: new(uuid.NewSHA1(user.ID, key.ItemID[:])), IsDeleted: true}
	err := s.runMutation(ctx, user, write, func(m *mutation) error {
		item.CreatedAt = m.changedAt
		if *update.Purchased {
			return m.saveUnlistedPurchase(item, update.Seen)
		}
		return m.deleteUnlistedPurchase(item, errNotFound)
	})
	if err != nil {
		return Item{}, err
	}
	item.ListID = key.ListID
	return s.toItem(item), nil
}

func (m *mutation) saveUnlistedPurchase(item *itemRow, seen *SeenItem) (err error) {
	if item.Content, err = m.resolveSeenItem(item, seen); err != nil {
		return err
	}
	item.PurchasedAt, item.PurchasedBy = new(m.getTapTime()), &m.user.ID
	// The first attempt can have committed on the list, with its response lost.
	var purchaseCount int64
	err = m.tx.Model(&purchaseRow{}).
		Where("user_id = ? AND purchased_at = ? AND name = ?", m.user.ID, item.PurchasedAt, item.Content.Name).Count(&purchaseCount).Error
	if err != nil || purchaseCount > 0 {
		return err
	}
	return m.savePurchase(item, item.Content)
}

func (m *mutation) deleteUnlistedPurchase(item *itemRow, errNotFound error) error {
	var purchase purchaseRow
	editablePurchase := m.tx.Where("id = ? AND purchased_at BETWEEN ? AND ?", item.PurchaseID, m.changedAt.Add(-purchaseEditWindow), m.changedAt)
	if err := takeRow(editablePurchase, &purchase, errNotFound); err != nil {
		return err
	}
	item.Content.Name = purchase.Name
	return m.tx.Delete(&purchase).Error
}
