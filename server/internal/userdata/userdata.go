// Package userdata exports and deletes everything that the features store about a user.
package userdata

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
)

// Exporter returns one feature's data about user, ready to encode as JSON.
type Exporter func(ctx context.Context, user account.User) (any, error)

// DeletionStep does, inside tx, what the foreign keys to users cannot.
type DeletionStep func(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error

// Service runs the features' exporters and deletion steps.
type Service struct {
	Database          *gorm.DB
	ExporterBySection map[string]Exporter
	DeletionSteps     []DeletionStep
	// OnDeleted runs after the deletion has committed.
	OnDeleted func(userID uuid.UUID)
}

// ExportSections returns each exporter's result under its section name.
func (s *Service) ExportSections(ctx context.Context, user account.User) (map[string]any, error) {
	sections := map[string]any{}
	for name, export := range s.ExporterBySection {
		section, err := export(ctx, user)
		if err != nil {
			return nil, fmt.Errorf("export section %s: %w", name, err)
		}
		sections[name] = section
	}
	return sections, nil
}

// DeleteUser runs the deletion steps and deletes the user's row in one transaction.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	err := s.Database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent insert that references the user finish first, or fail.
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error; err != nil {
			return err
		}
		for _, runStep := range s.DeletionSteps {
			if err := runStep(ctx, tx, userID); err != nil {
				return err
			}
		}
		return tx.Delete(&account.User{ID: userID}).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.OnDeleted(userID)
	return nil
}
