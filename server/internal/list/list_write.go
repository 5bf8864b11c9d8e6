package list

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

// CreateList creates a list that user owns. If user already created listID, it returns that list.
func (s *Service) CreateList(ctx context.Context, user account.User, listID uuid.UUID, name string) (List, error) {
	// GORM takes the nil UUID for an unsaved row.
	if listID == uuid.Nil {
		return List{}, ErrIDInUse
	}
	name, err := normalizeName(name, MaxListNameLength, ErrInvalidListName)
	if err != nil {
		return List{}, err
	}
	now := s.clock.Now()
	err = s.database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUser(tx, user.ID); err != nil {
			return err
		}
		list := listRow{ID: listID, OwnerID: user.ID, Name: name, Version: 1, CreatedAt: now, UpdatedAt: now}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&list)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return takeRow(tx.Where("id = ? AND owner_id = ?", listID, user.ID), &listRow{}, ErrIDInUse)
		}
		return addMember(tx, listID, user.ID, now)
	})
	if err != nil {
		return List{}, fmt.Errorf("create list %s: %w", listID, err)
	}
	return s.GetList(ctx, user, listID)
}

// Update holds the fields of a list to change. A nil field stays as it is.
type Update struct {
	Name       *string
	AisleOrder []catalog.Aisle
}

// UpdateList applies the fields of update that are later than the stored ones. Any member may.
func (s *Service) UpdateList(ctx context.Context, user account.User, listID uuid.UUID, update Update, write Write) (List, error) {
	err := s.mutateList(ctx, user, listID, write, func(m *mutation) error {
		if update.Name != nil {
			name, err := normalizeName(*update.Name, MaxListNameLength, ErrInvalidListName)
			if err != nil {
				return err
			}
			if m.claimField(&m.list.NameChangedAt, m.list.Name, name) {
				m.list.Name = name
			}
		}
		if update.AisleOrder != nil {
			order := completeAisleOrder(update.AisleOrder)
			if m.claimField(&m.list.AisleOrderChangedAt, fmt.Sprint(m.list.AisleOrder), fmt.Sprint(order)) {
				m.list.AisleOrder = order
			}
		}
		return nil
	})
	if err != nil {
		return List{}, err
	}
	return s.GetList(ctx, user, listID)
}

// DeleteList deletes a list that user owns, and keeps its purchases. Deleting it again does nothing.
func (s *Service) DeleteList(ctx context.Context, user account.User, listID uuid.UUID) error {
	err := s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error {
		if m.list.OwnerID != user.ID {
			return ErrOwnerOnly
		}
		m.list.DeletedAt = &m.now
		m.isChanged, m.isAccessChanged = true, true
		return m.tx.Delete(&inviteRow{}, "list_id = ?", listID).Error
	})
	if errors.Is(err, ErrListNotFound) {
		ownedList := s.database.WithContext(ctx).Where("id = ? AND owner_id = ? AND deleted_at IS NOT NULL", listID, user.ID)
		return takeRow(ownedList, &listRow{}, ErrListNotFound)
	}
	return err
}
