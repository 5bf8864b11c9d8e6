package recipe

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/apperror"
	"punnet/server/internal/ratelimit"
	"punnet/server/internal/recipe/extract"
)

var importRateRule = ratelimit.Rule{Name: "recipe-import", MaxCount: 60, Window: time.Hour, Error: ErrTooManyImports}

// ImportStatus is the progress of an import.
type ImportStatus string

// Import statuses. A URL or a text is done at once.
const (
	StatusQueued  ImportStatus = "queued"
	StatusReading ImportStatus = "reading"
	StatusDone    ImportStatus = "done"
	StatusFailed  ImportStatus = "failed"
)

// Import is the state of one import. The recipe that it creates has the same ID.
type Import struct {
	ID        uuid.UUID
	Status    ImportStatus
	ImageID   *uuid.UUID
	CreatedAt time.Time
	// Recipe is set if Status is StatusDone, and Error if it is StatusFailed.
	Recipe *Recipe
	Error  *apperror.Error
}

type importRow struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	ID           uuid.UUID `gorm:"primaryKey"`
	ImageID      uuid.UUID
	Status       ImportStatus
	ErrorCode    string
	AttemptCount int
	CreatedAt    time.Time
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

func (importRow) TableName() string { return "recipe_imports" }

var importErrors = []*apperror.Error{ErrNoRecipeInImage, ErrTooLong, ErrInvalidPhoto, ErrPhotoReadingFailed}

func (r importRow) toImport() Import {
	result := Import{ID: r.ID, Status: r.Status, ImageID: &r.ImageID, CreatedAt: r.CreatedAt}
	for _, importError := range importErrors {
		if importError.Code == r.ErrorCode {
			result.Error = importError
		}
	}
	return result
}

// GetImport returns one of the user's imports.
func (s *Service) GetImport(ctx context.Context, user account.User, id uuid.UUID) (Import, error) {
	// The import is read before the recipe, since it can become a recipe in between but not the reverse.
	var rows []importRow
	if err := selectOwned(s.Database.WithContext(ctx), user.ID, id).Find(&rows).Error; err != nil {
		return Import{}, fmt.Errorf("find import %s: %w", id, err)
	}
	if len(rows) > 0 {
		return rows[0].toImport(), nil
	}
	recipe, err := s.GetRecipe(ctx, user, id)
	if errors.Is(err, ErrNotFound) {
		return Import{}, ErrImportNotFound
	}
	return Import{ID: id, Status: StatusDone, ImageID: recipe.ImageID, CreatedAt: recipe.CreatedAt, Recipe: &recipe}, err
}

// ListUnfinishedImports returns the newest imports that are in progress or have failed.
func (s *Service) ListUnfinishedImports(ctx context.Context, user account.User) ([]Import, error) {
	var rows []importRow
	err := s.Database.WithContext(ctx).Where("user_id = ?", user.ID).Order("created_at DESC, id").Limit(importRateRule.MaxCount).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list imports: %w", err)
	}
	imports := make([]Import, len(rows))
	for index, row := range rows {
		imports[index] = row.toImport()
	}
	return imports, nil
}

// DeleteImport cancels or dismisses an import that is not done, and deletes its photo.
func (s *Service) DeleteImport(ctx context.Context, user account.User, id uuid.UUID) error {
	row, err := deleteImportRow(s.Database.WithContext(ctx), user.ID, id)
	if row != nil {
		s.discardImage(ctx, row.ImageID)
	}
	return err
}

// deleteImportRow returns the deleted row, or nil if there was none.
func deleteImportRow(database *gorm.DB, userID, id uuid.UUID) (*importRow, error) {
	var row importRow
	result := selectOwned(database, userID, id).Clauses(clause.Returning{}).Delete(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

// runImportOnce counts the import against the rate limit and calls run, unless the id is already in use.
func (s *Service) runImportOnce(ctx context.Context, user account.User, id uuid.UUID, run func() error) (Import, error) {
	if existing, err := s.GetImport(ctx, user, id); !errors.Is(err, ErrImportNotFound) {
		return existing, err
	}
	if err := s.Limiter.Consume(ctx, importRateRule, user.ID.String()); err != nil {
		return Import{}, err
	}
	if err := run(); err != nil {
		return Import{}, err
	}
	return s.GetImport(ctx, user, id)
}

// ImportText saves a typed or pasted recipe. If id is that of a photo import
// that is not done, the recipe replaces that import and keeps its photo.
func (s *Service) ImportText(ctx context.Context, user account.User, id uuid.UUID, text string) (Import, error) {
	draft, err := extract.ParseText(text)
	if err != nil {
		return Import{}, ErrNoRecipeInText
	}
	record, err := s.newRecord(user, id, SourceText, draft)
	if err != nil {
		return Import{}, err
	}
	if err := s.replaceImport(ctx, record); err != nil {
		return Import{}, err
	}
	return s.runImportOnce(ctx, user, id, func() error { return insertRecord(s.Database.WithContext(ctx), record) })
}

// replaceImport saves record in place of the import with its id, if that import still exists.
func (s *Service) replaceImport(ctx context.Context, record Record) error {
	return s.Database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := deleteImportRow(tx, record.UserID, record.ID)
		if row == nil {
			return err
		}
		record.SourceType, record.ImageID = SourceImage, &row.ImageID
		return insertRecord(tx, record)
	})
}

// insertRecord does nothing if a concurrent request with the same id came first.
func insertRecord(database *gorm.DB, record Record) error {
	if err := database.Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
		return fmt.Errorf("insert recipe %s: %w", record.ID, err)
	}
	return nil
}
