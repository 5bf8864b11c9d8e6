package list

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
)

// List is a list with its items, as one member sees it.
type List struct {
	Summary
	// Items is in order of creation, without deleted items.
	Items         []Item
	AisleOrder    []catalog.Aisle
	FormerMembers []Member
	Duplicates    []Duplicate
	ETag          string
}

// snapshot is what a view of one list is computed from.
type snapshot struct {
	list    *listRow
	members []Member
	items   []*itemRow
	// hiddenSwaps are those of the reading user.
	hiddenSwaps []footprint.SwapKey
}

func (s snapshot) getSwapFilter() footprint.SwapFilter {
	return footprint.SwapFilter{Exclusions: listExclusions(s.members), Hidden: s.hiddenSwaps}
}

// GetList returns a list with its items, or ErrListNotFound unless user is a member.
func (s *Service) GetList(ctx context.Context, user account.User, listID uuid.UUID) (List, error) {
	result, err := s.readSnapshot(ctx, user, listID)
	if err != nil {
		return List{}, err
	}
	return s.toList(result, user), nil
}

func (s *Service) readSnapshot(ctx context.Context, user account.User, listID uuid.UUID) (snapshot, error) {
	var result snapshot
	err := s.database.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var list listRow
		if err := takeRow(tx.Raw("SELECT lists.* "+memberListQuery, listID, user.ID), &list, ErrListNotFound); err != nil {
			return err
		}
		result, err = loadSnapshot(tx, &list, user.ID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return snapshot{}, fmt.Errorf("read list %s: %w", listID, err)
	}
	return result, nil
}

func loadSnapshot(tx *gorm.DB, list *listRow, userID uuid.UUID) (result snapshot, err error) {
	result.list = list
	if result.members, err = findMembers(tx, list.ID); err != nil {
		return snapshot{}, err
	}
	if result.items, err = findLiveItems(tx, list.ID); err != nil {
		return snapshot{}, err
	}
	result.hiddenSwaps, err = findHiddenSwaps(tx, userID)
	return result, err
}

func (s *Service) toList(source snapshot, user account.User) List {
	items := s.toItems(source.items)
	return List{
		Summary:       newSummary(source, items, user.GetLocale()),
		Items:         items,
		AisleOrder:    completeAisleOrder(source.list.AisleOrder),
		FormerMembers: slices.DeleteFunc(slices.Clone(source.members), Member.isCurrent),
		Duplicates:    s.findDuplicates(source.items),
		ETag:          s.formatListETag(user, source.list.Version),
	}
}

// completeAisleOrder returns every aisle once: those of order first, then the rest in the default order.
func completeAisleOrder(order []catalog.Aisle) []catalog.Aisle {
	aisles := catalog.ListAisles()
	getRank := func(aisle catalog.Aisle) int {
		if index := slices.Index(order, aisle); index >= 0 {
			return index
		}
		return len(order)
	}
	slices.SortStableFunc(aisles, func(left, right catalog.Aisle) int { return getRank(left) - getRank(right) })
	return aisles
}
