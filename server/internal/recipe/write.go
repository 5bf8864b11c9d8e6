package recipe

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/recipe/variant"
)

// Update holds the fields to change. A nil field stays as it is.
type Update struct {
	Title       *string
	Servings    *int
	Lines       []variant.Line
	Steps       []string
	ChosenLevel *variant.Level
}

// UpdateRecipe applies update and returns the recipe with its new variants.
func (s *Service) UpdateRecipe(ctx context.Context, user account.User, id uuid.UUID, update Update) (Recipe, error) {
	for _, line := range update.Lines {
		if line.ChosenFoodID != nil && *line.ChosenFoodID != "" && s.Foods.GetFood(*line.ChosenFoodID) == nil {
			return Recipe{}, ErrUnknownFood
		}
	}
	var record Record
	err := s.Database.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if record, err = findRecord(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), user.ID, id); err != nil {
			return err
		}
		update.applyTo(&record)
		if err := record.normalize(); err != nil {
			return err
		}
		return tx.Select("title", "servings", "lines", "steps", "chosen_level", "needs_review", "search_text").Updates(&record).Error
	})
	if err != nil {
		return Recipe{}, err
	}
	return s.buildRecipe(ctx, user, record)
}

func (u Update) applyTo(record *Record) {
	if u.Title != nil {
		record.Title, record.NeedsReview = *u.Title, false
	}
	if u.Servings != nil {
		record.Servings, record.NeedsReview = u.Servings, false
	}
	if u.Lines != nil {
		record.Lines, record.NeedsReview = u.Lines, false
	}
	if u.Steps != nil {
		record.Steps, record.NeedsReview = u.Steps, false
	}
	if u.ChosenLevel != nil {
		record.ChosenLevel = *u.ChosenLevel
	}
}

// DeleteRecipe deletes a recipe and its image. Deleting an absent recipe succeeds.
func (s *Service) DeleteRecipe(ctx context.Context, user account.User, id uuid.UUID) error {
	var record Record
	if err := selectOwned(s.Database.WithContext(ctx), user.ID, id).Clauses(clause.Returning{}).Delete(&record).Error; err != nil {
		return fmt.Errorf("delete recipe %s: %w", id, err)
	}
	if record.ImageID != nil {
		s.discardImage(ctx, *record.ImageID)
	}
	return nil
}
