package list

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/locale"
)

const summaryIllustrationCount = 5

// Summary describes a list on the Lists tab.
type Summary struct {
	ID                 uuid.UUID
	OwnerID            uuid.UUID
	Name               string
	Version            int
	Members            []Member
	ItemCount          int
	PurchasedItemCount int
	Illustrations      []string
	// Report is nil before the first analysis, and stale while AnalysedAt is nil.
	Report     *Report
	AnalysedAt *time.Time
	SwapPlan   SwapPlanSummary
	UpdatedAt  time.Time
}

// SummaryPage is one page of summaries. NextCursor is empty on the last page.
type SummaryPage struct {
	Summaries  []Summary
	NextCursor string
}

// GetSummaries returns up to limit of the user's lists, most recently changed first, in four queries.
func (s *Service) GetSummaries(ctx context.Context, user account.User, cursor string, limit int) (SummaryPage, error) {
	database := s.database.WithContext(ctx)
	lists, err := findListPage(database, user.ID, cursor, limit+1)
	if err != nil || len(lists) == 0 {
		return SummaryPage{}, err
	}
	var page SummaryPage
	if len(lists) > limit {
		lists = lists[:limit]
		page.NextCursor = formatCursor(lists[limit-1])
	}
	snapshots, err := loadSummarySnapshots(database, lists, user.ID)
	if err != nil {
		return SummaryPage{}, err
	}
	for _, list := range lists {
		source := snapshots[list.ID]
		page.Summaries = append(page.Summaries, newSummary(*source, s.toItems(source.items), user.GetLocale()))
	}
	return page, nil
}

func findListPage(database *gorm.DB, userID uuid.UUID, cursor string, limit int) ([]*listRow, error) {
	query := database.
		Where("deleted_at IS NULL AND id IN (SELECT list_id FROM list_members WHERE user_id = ? AND left_at IS NULL)", userID).
		Order("updated_at DESC, id DESC").Limit(limit)
	if cursor != "" {
		timeText, idText, _ := strings.Cut(cursor, "_")
		updatedAt, errTime := time.Parse(time.RFC3339Nano, timeText)
		id, errID := uuid.Parse(idText)
		if errTime != nil || errID != nil {
			return nil, ErrInvalidCursor
		}
		query = query.Where("(updated_at, id) < (?, ?)", updatedAt, id)
	}
	var lists []*listRow
	if err := query.Find(&lists).Error; err != nil {
		return nil, fmt.Errorf("find lists: %w", err)
	}
	return lists, nil
}

func formatCursor(list *listRow) string {
	return list.UpdatedAt.Format(time.RFC3339Nano) + "_" + list.ID.String()
}

// loadSummarySnapshots reads only the item columns that a summary needs, and no swaps.
func loadSummarySnapshots(database *gorm.DB, lists []*listRow, userID uuid.UUID) (map[uuid.UUID]*snapshot, error) {
	hiddenSwaps, err := findHiddenSwaps(database, userID)
	if err != nil {
		return nil, err
	}
	snapshots := map[uuid.UUID]*snapshot{}
	listIDs := make([]uuid.UUID, len(lists))
	for index, list := range lists {
		snapshots[list.ID], listIDs[index] = &snapshot{list: list, hiddenSwaps: hiddenSwaps}, list.ID
	}
	members, err := findMembers(database, listIDs...)
	if err != nil {
		return nil, err
	}
	for _, member := range members {
		snapshots[member.ListID].members = append(snapshots[member.ListID].members, member)
	}
	var items []*itemRow
	err = database.Select("id, list_id, name, food_id, quantity, unit, package_quantity, package_unit, region, purchased_at").
		Where("list_id IN ? AND is_deleted = false", listIDs).Order("sequence").Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("find items: %w", err)
	}
	for _, item := range items {
		snapshots[item.ListID].items = append(snapshots[item.ListID].items, item)
	}
	return snapshots, nil
}

func newSummary(source snapshot, items []Item, userLocale locale.Locale) Summary {
	list := source.list
	toBuy, bought := []string{}, []string{}
	for _, item := range items {
		if item.IsPurchased() {
			bought = append(bought, GetIllustration(item.Food))
		} else {
			toBuy = append(toBuy, GetIllustration(item.Food))
		}
	}
	return Summary{
		ID:                 list.ID,
		OwnerID:            list.OwnerID,
		Name:               list.Name,
		Version:            list.Version,
		Members:            slices.DeleteFunc(slices.Clone(source.members), func(member Member) bool { return !member.isCurrent() }),
		ItemCount:          len(items),
		PurchasedItemCount: len(bought),
		Illustrations:      append(toBuy, bought...)[:min(len(items), summaryIllustrationCount)],
		Report:             list.getReport(items),
		AnalysedAt:         list.AnalysedAt,
		SwapPlan:           summarizeSwapPlan(listSwapOptions(items, userLocale, source.getSwapFilter())),
		UpdatedAt:          list.UpdatedAt,
	}
}
