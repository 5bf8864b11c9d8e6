package list

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// findItems returns the items of a list that match condition, oldest first, with their swaps, in two queries.
func findItems(tx *gorm.DB, listID uuid.UUID, condition string, values ...any) ([]*itemRow, error) {
	selectItems := func() *gorm.DB {
		return tx.Model(&itemRow{}).Where("list_id = ?", listID).Where(condition, values...)
	}
	var items []*itemRow
	if err := selectItems().Order("sequence").Find(&items).Error; err != nil {
		return nil, fmt.Errorf("find items of list %s: %w", listID, err)
	}
	if len(items) == 0 {
		return nil, nil
	}
	for _, item := range items {
		item.storedContent = item.Content
	}
	var swaps []*swapRow
	err := tx.Where("removed_at IS NULL AND item_id IN (?)", selectItems().Select("id")).Order("sequence").Find(&swaps).Error
	if err != nil {
		return nil, fmt.Errorf("find swaps of list %s: %w", listID, err)
	}
	itemsByID := indexItems(items)
	for _, swap := range swaps {
		item := itemsByID[*swap.ItemID]
		item.swaps = append(item.swaps, swap)
	}
	return items, nil
}

// findLiveItems returns the items that are on the list. tx must lock the list or read one snapshot.
func findLiveItems(tx *gorm.DB, listID uuid.UUID) ([]*itemRow, error) {
	return findItems(tx, listID, "is_deleted = false")
}

func indexItems(items []*itemRow) map[uuid.UUID]*itemRow {
	itemsByID := make(map[uuid.UUID]*itemRow, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
	}
	return itemsByID
}

// getItem returns an item of the locked list, deleted or not, or ErrItemNotFound.
func (m *mutation) getItem(itemID uuid.UUID) (*itemRow, error) {
	items, err := findItems(m.tx, m.list.ID, "id = ?", itemID)
	if err != nil {
		return nil, err
	}
	if len(items) == 0 {
		return nil, ErrItemNotFound
	}
	return items[0], nil
}

func (m *mutation) newItem(id uuid.UUID, itemContent content) *itemRow {
	m.markReportStale()
	return &itemRow{ID: id, ListID: m.list.ID, AddedBy: &m.user.ID, CreatedAt: m.changedAt, Content: itemContent, isNew: true}
}

// checkItemLimit returns ErrTooManyItems if the list has no room for addedCount more items.
func (m *mutation) checkItemLimit(addedCount int) error {
	var itemCount int64
	if err := m.tx.Model(&itemRow{}).Where("list_id = ? AND is_deleted = false", m.list.ID).Count(&itemCount).Error; err != nil {
		return fmt.Errorf("count items: %w", err)
	}
	if int(itemCount)+addedCount > MaxItemCount {
		return ErrTooManyItems
	}
	return nil
}

// saveItems writes items, their swaps and their revisions in at most five statements.
func (m *mutation) saveItems(items ...*itemRow) error {
	var swaps []*swapRow
	for _, item := range items {
		swaps = append(swaps, item.swaps...)
	}
	if err := saveRows(m.tx, items, func(item *itemRow) bool { return item.isNew }); err != nil {
		return fmt.Errorf("save items: %w", err)
	}
	if err := saveRows(m.tx, swaps, func(swap *swapRow) bool { return swap.isNew }); err != nil {
		return fmt.Errorf("save swaps: %w", err)
	}
	return m.saveRevisions(items)
}

// saveRows inserts new rows apart from the upsert of the others, so that a
// client's id can never overwrite a row of another list.
func saveRows[Row any](tx *gorm.DB, rows []*Row, isNew func(*Row) bool) error {
	var newRows, storedRows []*Row
	for _, row := range rows {
		if isNew(row) {
			newRows = append(newRows, row)
		} else {
			storedRows = append(storedRows, row)
		}
	}
	if len(newRows) > 0 {
		if err := tx.Create(newRows).Error; err != nil {
			return err
		}
	}
	if len(storedRows) > 0 {
		return tx.Save(storedRows).Error
	}
	return nil
}
