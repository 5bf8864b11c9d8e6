// Package recipe imports and stores recipes, and adds them to lists.
package recipe

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/clock"
	"punnet/server/internal/list"
	"punnet/server/internal/platform/jobs"
	"punnet/server/internal/platform/objectstore"
	"punnet/server/internal/platform/ocr"
	"punnet/server/internal/platform/safehttp"
	"punnet/server/internal/ratelimit"
)

// Service manages the recipes of their owners. Nobody else can read a recipe or its image.
type Service struct {
	Database *gorm.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Limiter  *ratelimit.Limiter
	Foods    *catalog.Catalog
	Lists    *list.Service
	Fetcher  *safehttp.Fetcher
	Images   *objectstore.Store
	Jobs     *jobs.Queue
	// PhotoReader is nil if photos cannot be read.
	PhotoReader ocr.Reader
}

// selectOwned starts a query on the user's row with the given id.
func selectOwned(database *gorm.DB, userID, id uuid.UUID) *gorm.DB {
	return database.Where("user_id = ? AND id = ?", userID, id)
}

// ExportUserData returns the user's recipes as stored.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	records := []Record{}
	err := s.Database.WithContext(ctx).Where("user_id = ?", user.ID).Order("position").Find(&records).Error
	return records, err
}
