package list

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/auth"
)

// mutation is one write in progress, in a transaction that holds the lock on its list.
type mutation struct {
	service *Service
	tx      *gorm.DB
	user    account.User
	list    *listRow
	now     time.Time
	// changedAt is the client's time of the change, at most now.
	changedAt time.Time
	// hasClientTime is false for a write that is ordered by its arrival alone.
	hasClientTime bool
	// isReplay is true if the write's mutation id was applied before.
	isReplay        bool
	isChanged       bool
	isAccessChanged bool
}

// Both queries take a list id and a user id. membershipQuery finds the list if the user is
// a member, even after its deletion; memberListQuery finds it if the user may access it.
const (
	membershipQuery = `
	FROM lists JOIN list_members ON list_members.list_id = lists.id
	WHERE lists.id = ? AND list_members.user_id = ? AND list_members.left_at IS NULL`
	memberListQuery = membershipQuery + " AND lists.deleted_at IS NULL"
)

// errListDeleted reports an item write that was stored on a deleted list.
var errListDeleted = fmt.Errorf("item write stored on a deleted list: %w", ErrListNotFound)

// mutateList runs apply on a list that user is a member of, unless write is a replay.
func (s *Service) mutateList(ctx context.Context, user account.User, listID uuid.UUID, write Write, apply func(*mutation) error) error {
	return s.runMutation(ctx, user, write, func(m *mutation) error {
		if err := m.lockMemberList(memberListQuery, listID, write.MutationID); err != nil || m.isReplay {
			return err
		}
		return apply(m)
	})
}

// mutateItem runs apply on one item, deleted or not, unless write is a replay. It returns as writeItem does.
func (s *Service) mutateItem(
	ctx context.Context, user account.User, key ItemKey, write Write, apply func(*mutation, *itemRow) error,
) (Item, error) {
	return s.writeItem(ctx, user, key.ListID, write, func(m *mutation) (*itemRow, error) {
		item, err := m.getItem(key.ItemID)
		if err != nil || m.isReplay {
			return item, err
		}
		return item, apply(m, item)
	})
}

// writeItem returns the item that apply wrote. On a deleted list it commits the write too, because a
// check-off later in the same offline queue depends on it, and returns the item with errListDeleted.
func (s *Service) writeItem(
	ctx context.Context, user account.User, listID uuid.UUID, write Write, apply func(*mutation) (*itemRow, error),
) (Item, error) {
	var row *itemRow
	var isListDeleted bool
	err := s.runMutation(ctx, user, write, func(m *mutation) (err error) {
		if err := m.lockMemberList(membershipQuery, listID, write.MutationID); err != nil {
			return err
		}
		isListDeleted = m.list.DeletedAt != nil
		row, err = apply(m)
		return err
	})
	if err != nil {
		return Item{}, err
	}
	item := s.toItem(row)
	if isListDeleted {
		item.IsDeleted = true
		return item, errListDeleted
	}
	return item, nil
}

// runMutation runs apply, which must lock a list, in a transaction. If apply
// changed the list, it increments the version and notifies after the commit.
func (s *Service) runMutation(ctx context.Context, user account.User, write Write, apply func(*mutation) error) error {
	m := &mutation{service: s, user: user, now: s.clock.Now(), hasClientTime: write.ChangedAt != nil}
	m.changedAt = m.now
	if m.hasClientTime && write.ChangedAt.Before(m.now) {
		// The lower bound is the Unix epoch, since JSON cannot encode a year before 0.
		m.changedAt = time.UnixMicro(max(write.ChangedAt.UnixMicro(), 0)).UTC()
	}
	err := s.database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		m.tx = tx
		if err := lockUser(tx, user.ID); err != nil {
			return err
		}
		if err := apply(m); err != nil || !m.isChanged {
			return err
		}
		m.list.Version++
		m.list.UpdatedAt = m.now
		return tx.Save(m.list).Error
	})
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return ErrIDInUse
	case err != nil:
		return fmt.Errorf("write list: %w", err)
	case m.isAccessChanged:
		s.notifier.NotifyAccessChanged(m.list.ID)
	case m.isChanged:
		s.notifier.NotifyListChanged(m.list.ID)
	}
	return nil
}

// lockUser waits for a concurrent deletion of the user's account, and fails after one. Call it before
// locking a list: the deletion locks the user and then the lists, and the opposite order deadlocks.
func lockUser(tx *gorm.DB, userID uuid.UUID) error {
	return takeRow(tx.Raw("SELECT id FROM users WHERE id = ? FOR KEY SHARE", userID), &account.User{}, auth.ErrNotSignedIn)
}

// lockMemberList locks the membership row too, so that a write that waited behind the user's removal fails.
func (m *mutation) lockMemberList(query string, listID uuid.UUID, mutationID *uuid.UUID) error {
	err := m.lockList("SELECT lists.* "+query, listID, m.user.ID)
	if err != nil || mutationID == nil {
		return err
	}
	result := m.tx.Exec(
		"INSERT INTO list_mutations (list_id, id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		listID, *mutationID, m.now)
	m.isReplay = result.RowsAffected == 0
	return result.Error
}

// lockList locks the list that query selects, or returns ErrListNotFound.
func (m *mutation) lockList(query string, values ...any) error {
	m.list = &listRow{}
	return takeRow(m.tx.Raw(query+" FOR NO KEY UPDATE", values...), m.list, ErrListNotFound)
}

func takeRow(query *gorm.DB, destination any, errNotFound error) error {
	err := query.Take(destination).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errNotFound
	}
	return err
}

// markReportStale keeps the last report visible and records that it no longer describes the items.
func (m *mutation) markReportStale() {
	m.list.AnalysedAt = nil
	m.isChanged = true
}

// claimField reports whether this write wins a field, and if so records its
// time in fieldChangedAt. At equal times the greater key wins, in any order of arrival.
func (m *mutation) claimField(fieldChangedAt **time.Time, currentKey, newKey string) bool {
	if last := *fieldChangedAt; last != nil && m.hasClientTime {
		if m.changedAt.Before(*last) || (m.changedAt.Equal(*last) && newKey <= currentKey) {
			return false
		}
	}
	m.overrideField(fieldChangedAt)
	return true
}

// overrideField records a write that applies whatever its time, such as a merge.
func (m *mutation) overrideField(fieldChangedAt **time.Time) {
	if *fieldChangedAt == nil || m.changedAt.After(**fieldChangedAt) {
		*fieldChangedAt = new(m.changedAt)
	}
	m.isChanged = true
}
