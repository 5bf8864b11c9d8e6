// Package guide composes purchasing guides from the catalog and the knowledge base, and saves them per user.
package guide

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/clock"
	"punnet/server/internal/guide/knowledge"
	"punnet/server/internal/ratelimit"
)

var generationRule = ratelimit.Rule{Name: "guides_per_user", MaxCount: 60, Window: time.Hour, Error: ErrTooManyGuides}

// Service generates, lists and deletes guides.
type Service struct {
	database  *gorm.DB
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	catalog   *catalog.Catalog
	knowledge *knowledge.Base
}

// NewService returns a Service on the embedded catalog and knowledge base.
func NewService(database *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter) (*Service, error) {
	base, err := knowledge.Load()
	if err != nil {
		return nil, err
	}
	return &Service{database: database, clock: clock, limiter: limiter, catalog: catalog.Load(), knowledge: base}, nil
}

// Record is the stored part of a guide.
type Record struct {
	ID        uuid.UUID `json:"id"`
	UserID    uuid.UUID `json:"-"`
	FoodID    string    `json:"foodId"`
	Region    string    `json:"region"`
	Query     string    `json:"query"`
	CreatedAt time.Time `json:"createdAt"`
}

// TableName implements GORM's Tabler.
func (Record) TableName() string { return "guides" }

// Summary is a saved guide without its content.
type Summary struct {
	Record
	Subject
}

// Guide is a saved guide with its content.
type Guide struct {
	Summary Summary
	Content Content
}

// CreateGuide saves a guide to foodID or, if the catalog has no such food, to the food that query names.
// It updates the user's guide to the same food in the same region.
func (s *Service) CreateGuide(ctx context.Context, user account.User, query, foodID string) (Guide, error) {
	food := s.catalog.GetFood(foodID)
	if food == nil {
		food = s.resolveQuery(query, user.GetLocale())
	}
	if food == nil {
		return Guide{}, ErrUnknownQuery
	}
	if err := s.limiter.Consume(ctx, generationRule, user.ID.String()); err != nil {
		return Guide{}, err
	}
	record := Record{ID: uuid.New(), UserID: user.ID, FoodID: food.ID, Region: user.Region, Query: strings.TrimSpace(query), CreatedAt: s.clock.Now()}
	err := s.database.WithContext(ctx).Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "food_id"}, {Name: "region"}},
		DoUpdates: clause.AssignmentColumns([]string{"query", "created_at"}),
	}).Create(&record).Error
	if err != nil {
		return Guide{}, fmt.Errorf("save guide: %w", err)
	}
	return s.ComposeGuide(user, record)
}

// GetGuide returns one of the user's guides.
func (s *Service) GetGuide(ctx context.Context, user account.User, guideID uuid.UUID) (Guide, error) {
	record, err := s.findRecord(ctx, user, guideID)
	if err != nil {
		return Guide{}, err
	}
	return s.ComposeGuide(user, record)
}

// RegenerateGuide moves a guide to the user's current region, replacing their guide to that food there.
func (s *Service) RegenerateGuide(ctx context.Context, user account.User, guideID uuid.UUID) (Guide, error) {
	record, err := s.findRecord(ctx, user, guideID)
	if err != nil {
		return Guide{}, err
	}
	if err := s.limiter.Consume(ctx, generationRule, user.ID.String()); err != nil {
		return Guide{}, err
	}
	record.Region, record.CreatedAt = user.Region, s.clock.Now()
	err = s.database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Delete(&Record{}, "user_id = ? AND food_id = ? AND region = ? AND id <> ?", user.ID, record.FoodID, record.Region, record.ID).Error
		if err != nil {
			return err
		}
		return tx.Select("region", "created_at").Updates(&record).Error
	})
	if err != nil {
		return Guide{}, fmt.Errorf("regenerate guide %s: %w", guideID, err)
	}
	return s.ComposeGuide(user, record)
}

// ListGuides returns the user's guides, newest first.
func (s *Service) ListGuides(ctx context.Context, user account.User) ([]Summary, error) {
	records, err := s.listRecords(ctx, user)
	var summaries []Summary
	for _, record := range records {
		if food := s.catalog.GetFood(record.FoodID); food != nil {
			summaries = append(summaries, Summary{Record: record, Subject: s.buildSubject(food, user.GetLocale())})
		}
	}
	return summaries, err
}

// DeleteGuide deletes the guide if it is the user's. Repeating the call succeeds.
func (s *Service) DeleteGuide(ctx context.Context, user account.User, guideID uuid.UUID) error {
	return s.database.WithContext(ctx).Delete(&Record{}, "id = ? AND user_id = ?", guideID, user.ID).Error
}

// ExportUserData returns the records of the user's guides.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	return s.listRecords(ctx, user)
}

func (s *Service) listRecords(ctx context.Context, user account.User) ([]Record, error) {
	var records []Record
	if err := s.database.WithContext(ctx).Order("created_at DESC, id").Find(&records, "user_id = ?", user.ID).Error; err != nil {
		return nil, fmt.Errorf("list guides: %w", err)
	}
	return records, nil
}

func (s *Service) findRecord(ctx context.Context, user account.User, guideID uuid.UUID) (Record, error) {
	var record Record
	err := s.database.WithContext(ctx).Take(&record, "id = ? AND user_id = ?", guideID, user.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Record{}, ErrNotFound
	}
	return record, err
}

// ComposeGuide builds the content of record for its region and for the exclusions of user.
func (s *Service) ComposeGuide(user account.User, record Record) (Guide, error) {
	food := s.catalog.GetFood(record.FoodID)
	if food == nil {
		return Guide{}, ErrNotFound
	}
	return Guide{
		Summary: Summary{Record: record, Subject: s.buildSubject(food, user.GetLocale())},
		Content: s.composeContent(food, record.Region, user.GetExclusions()),
	}, nil
}
