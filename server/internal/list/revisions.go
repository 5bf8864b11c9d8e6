package list

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// revisionRow mirrors the table of migrations/0008_item_revisions.sql.
type revisionRow struct {
	ItemID     uuid.UUID
	Content    content `gorm:"serializer:json"`
	ReplacedAt time.Time
	ReplacedBy *uuid.UUID
}

func (revisionRow) TableName() string { return "item_revisions" }

// saveRevisions records the previous content of each of items that this write changed.
func (m *mutation) saveRevisions(items []*itemRow) error {
	var revisions []revisionRow
	for _, item := range items {
		if !item.isNew && item.Content != item.storedContent {
			revisions = append(revisions, revisionRow{ItemID: item.ID, Content: item.storedContent, ReplacedAt: m.changedAt, ReplacedBy: &m.user.ID})
		}
		item.storedContent = item.Content
	}
	if len(revisions) == 0 {
		return nil
	}
	if err := m.tx.Create(revisions).Error; err != nil {
		return fmt.Errorf("save revisions: %w", err)
	}
	return nil
}

// findContentAtTap returns item as it was before another member's first change after the check-off.
// The shopper saw their own changes, and a tap that is dated before the item's creation has an unreliable time.
func (m *mutation) findContentAtTap(item *itemRow) (content, error) {
	if !m.hasClientTime || !m.changedAt.After(item.CreatedAt) || item.Content != item.storedContent {
		return item.Content, nil
	}
	var revisions []revisionRow
	err := m.tx.Where("item_id = ? AND replaced_at > ? AND replaced_by IS DISTINCT FROM ?", item.ID, m.changedAt, m.user.ID).
		Order("sequence").Limit(1).Find(&revisions).Error
	if err != nil {
		return content{}, fmt.Errorf("find revision of item %s: %w", item.ID, err)
	}
	if len(revisions) == 0 {
		return item.Content, nil
	}
	return revisions[0].Content, nil
}
