package list

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

// Member is a current or former member of a list.
type Member struct {
	ListID      uuid.UUID
	UserID      uuid.UUID
	DisplayName string
	Exclusions  []catalog.Exclusion `gorm:"serializer:json"`
	JoinedAt    time.Time
	LeftAt      *time.Time
}

func (m Member) isCurrent() bool { return m.LeftAt == nil }

// CheckAccess returns the id of the list's owner, or ErrListNotFound unless user is a member.
func (s *Service) CheckAccess(ctx context.Context, user account.User, listID uuid.UUID) (uuid.UUID, error) {
	var list listRow
	err := takeRow(s.database.WithContext(ctx).Raw("SELECT lists.owner_id "+memberListQuery, listID, user.ID), &list, ErrListNotFound)
	return list.OwnerID, err
}

// LeaveList ends the membership of user, who must not be the owner. Their purchases stay.
func (s *Service) LeaveList(ctx context.Context, user account.User, listID uuid.UUID) error {
	return s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error { return m.endMembership(user.ID) })
}

// RemoveMember ends a partner's membership. Only the owner may; a user who is not a member is not an error.
func (s *Service) RemoveMember(ctx context.Context, user account.User, listID, memberID uuid.UUID) error {
	return s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error {
		if m.list.OwnerID != user.ID {
			return ErrOwnerOnly
		}
		return m.endMembership(memberID)
	})
}

func (m *mutation) endMembership(memberID uuid.UUID) error {
	if memberID == m.list.OwnerID {
		return ErrOwnerCannotLeave
	}
	result := m.tx.Exec("UPDATE list_members SET left_at = ? WHERE list_id = ? AND user_id = ? AND left_at IS NULL",
		m.now, m.list.ID, memberID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	m.isChanged, m.isAccessChanged = true, true
	// A removed member must not get back in with a code that they created.
	return m.tx.Delete(&inviteRow{}, "list_id = ? AND created_by = ? AND used_at IS NULL", m.list.ID, memberID).Error
}

func addMember(tx *gorm.DB, listID, userID uuid.UUID, now time.Time) error {
	return tx.Exec(`
		INSERT INTO list_members (list_id, user_id, joined_at) VALUES (?, ?, ?)
		ON CONFLICT (list_id, user_id) DO UPDATE SET joined_at = excluded.joined_at, left_at = NULL`,
		listID, userID, now).Error
}

// findMembers returns the current and former members of the lists: owners first, then in order of joining.
func findMembers(tx *gorm.DB, listIDs ...uuid.UUID) ([]Member, error) {
	var members []Member
	err := tx.Raw(`
		SELECT list_members.*, users.display_name, users.exclusions
		FROM list_members
		JOIN users ON users.id = list_members.user_id
		JOIN lists ON lists.id = list_members.list_id
		WHERE list_members.list_id IN ?
		ORDER BY users.id <> lists.owner_id, list_members.joined_at, users.id`, listIDs).Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("find members: %w", err)
	}
	return members, nil
}

// listExclusions returns the exclusions of every current member.
func listExclusions(members []Member) []catalog.Exclusion {
	var exclusions []catalog.Exclusion
	for _, member := range members {
		if member.isCurrent() {
			exclusions = append(exclusions, member.Exclusions...)
		}
	}
	return exclusions
}
