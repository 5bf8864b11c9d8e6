package progress

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"punnet/server/internal/catalog"
)

// Member is one person's part of a household's totals.
type Member struct {
	// UserID is uuid.Nil for the purchases of deleted accounts.
	UserID      uuid.UUID
	DisplayName string
	// IsCurrent is true for the viewer and for those who share a list with the viewer now.
	IsCurrent     bool
	Exclusions    []catalog.Exclusion `gorm:"serializer:json"`
	FootprintKg   float64
	AvoidedKg     float64
	PurchaseCount int
}

// openListIDs selects the lists that @viewer can open.
const openListIDs = `
	SELECT list_id FROM list_members JOIN lists ON lists.id = list_members.list_id
	WHERE user_id = @viewer AND left_at IS NULL AND deleted_at IS NULL`

// findMembers returns the viewer, then the current members and the buyers of bucketRows by name,
// then deleted accounts. The order does not depend on the figures: it is not a ranking.
func (s selection) findMembers(bucketRows []aggregateRow) ([]Member, error) {
	totalsByUserID := sumRowsBy(bucketRows, func(row aggregateRow) uuid.UUID { return row.UserID })
	var members []Member
	err := s.scanRows(&members, `
		WITH current_members AS (
			SELECT ARRAY(SELECT user_id FROM list_members WHERE left_at IS NULL AND list_id IN (`+openListIDs+`)) AS ids
		)
		SELECT id AS user_id, display_name, exclusions, id = @viewer OR id = ANY (ids) AS is_current
		FROM users, current_members
		WHERE id = ANY (ids) OR id IN @buyers
		ORDER BY id <> @viewer, lower(display_name), id`,
		parameters{"buyers": append(slices.Collect(maps.Keys(totalsByUserID)), s.user.ID)})
	if err != nil {
		return nil, fmt.Errorf("find household members: %w", err)
	}
	if _, hasDeletedBuyer := totalsByUserID[uuid.Nil]; hasDeletedBuyer {
		members = append(members, Member{})
	}
	for index := range members {
		member, totals := &members[index], totalsByUserID[members[index].UserID]
		member.FootprintKg, member.AvoidedKg, member.PurchaseCount = totals.FootprintKg, totals.AvoidedKg, totals.PurchaseCount
	}
	return members, nil
}

func (s selection) hasSharedList(members []Member) bool {
	return slices.ContainsFunc(members, func(member Member) bool { return member.IsCurrent && member.UserID != s.user.ID })
}

// listExclusions returns the exclusions of every current member.
func listExclusions(members []Member) []catalog.Exclusion {
	var exclusions []catalog.Exclusion
	for _, member := range members {
		if member.IsCurrent {
			exclusions = append(exclusions, member.Exclusions...)
		}
	}
	return exclusions
}
