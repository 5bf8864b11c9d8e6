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
	"punnet/server/internal/platform/jobs"
	"punnet/server/internal/platform/ocr"
	"punnet/server/internal/platform/picture"
	"punnet/server/internal/recipe/extract"
)

const (
	readPhotoJob = "recipe:read-photo"
	// maxAttemptCount also ends an import whose photo makes the worker crash.
	maxAttemptCount = 4
	enqueueTimeout  = 2 * time.Second
	// An import that has kept its status for this long is assumed to have lost its job.
	queuedTimeout  = 30 * time.Second
	readingTimeout = 4 * time.Minute
	// failedImportLifetime is how long the user has to type the recipe with the photo in view.
	failedImportLifetime = 7 * 24 * time.Hour
)

// importKey is the payload of readPhotoJob.
type importKey struct {
	UserID uuid.UUID
	ID     uuid.UUID
}

// RegisterJobs registers the service's background and periodic jobs.
func (s *Service) RegisterJobs() {
	jobs.RegisterHandler(s.Jobs, readPhotoJob, s.runPhotoImport)
	s.Jobs.RegisterPeriodicJob("recipe:resume-imports", queuedTimeout, s.ResumeStalledImports)
	s.Jobs.RegisterPeriodicJob("recipe:clean-up", 10*time.Minute, func(ctx context.Context) error {
		return errors.Join(s.DeleteExpiredImports(ctx), s.DeleteOrphanedImages(ctx))
	})
}

// ImportPhoto stores a photo and queues its reading.
func (s *Service) ImportPhoto(ctx context.Context, user account.User, id uuid.UUID, content []byte) (Import, error) {
	if s.PhotoReader == nil {
		return Import{}, ErrPhotosUnsupported
	}
	image, err := validateImage(content)
	if err != nil {
		return Import{}, err
	}
	return s.runImportOnce(ctx, user, id, func() error {
		imageID, err := s.storeImage(ctx, user, image)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		row := importRow{UserID: user.ID, ID: id, ImageID: imageID, Status: StatusQueued, CreatedAt: now, UpdatedAt: now}
		if err := s.Database.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("insert import %s: %w", id, err)
		}
		enqueueContext, cancel := context.WithTimeout(ctx, enqueueTimeout)
		defer cancel()
		if err := s.Jobs.Enqueue(enqueueContext, readPhotoJob, importKey{UserID: user.ID, ID: id}); err != nil {
			s.Logger.WarnContext(ctx, "photo import waits for ResumeStalledImports", "error", err)
		}
		return nil
	})
}

// ResumeAllImports queues every import in progress again, for a worker that starts.
func (s *Service) ResumeAllImports(ctx context.Context) error {
	return s.enqueueImports(ctx, "status <> ?", StatusFailed)
}

// ResumeStalledImports queues again the imports whose job was lost with Redis or with a worker.
func (s *Service) ResumeStalledImports(ctx context.Context) error {
	now := s.Clock.Now()
	return s.enqueueImports(ctx, "status = ? AND updated_at <= ? OR status = ? AND updated_at <= ?",
		StatusQueued, now.Add(-queuedTimeout), StatusReading, now.Add(-readingTimeout))
}

func (s *Service) enqueueImports(ctx context.Context, condition string, values ...any) error {
	var rows []importRow
	err := s.Database.WithContext(ctx).Model(&rows).Clauses(clause.Returning{}).Where(condition, values...).
		Updates(map[string]any{"status": StatusQueued, "updated_at": s.Clock.Now()}).Error
	if err != nil {
		return fmt.Errorf("find imports to resume: %w", err)
	}
	for _, row := range rows {
		if err := s.Jobs.Enqueue(ctx, readPhotoJob, importKey{UserID: row.UserID, ID: row.ID}); err != nil {
			return err
		}
	}
	return nil
}

// DeleteExpiredImports deletes old failed imports, which orphans their photos.
func (s *Service) DeleteExpiredImports(ctx context.Context) error {
	expiry := s.Clock.Now().Add(-failedImportLifetime)
	return s.Database.WithContext(ctx).Where("status = ? AND updated_at < ?", StatusFailed, expiry).Delete(&importRow{}).Error
}

// runPhotoImport claims a queued import, so that a duplicate job does nothing.
// It returns an error, which makes the queue retry, only if the import is queued again.
func (s *Service) runPhotoImport(ctx context.Context, key importKey) error {
	var row importRow
	claim := selectOwned(s.Database.WithContext(ctx), key.UserID, key.ID).Model(&row).Clauses(clause.Returning{}).Where("status = ?", StatusQueued).
		Updates(map[string]any{"status": StatusReading, "attempt_count": gorm.Expr("attempt_count + 1"), "updated_at": s.Clock.Now()})
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	if row.AttemptCount > maxAttemptCount {
		return s.setImportStatus(ctx, key, StatusFailed, ErrPhotoReadingFailed.Code)
	}
	err := s.readPhoto(ctx, row)
	if err == nil {
		return nil
	}
	if failure, isPermanent := errors.AsType[*apperror.Error](err); isPermanent {
		return s.setImportStatus(ctx, key, StatusFailed, failure.Code)
	}
	return errors.Join(err, s.setImportStatus(context.WithoutCancel(ctx), key, StatusQueued, ""))
}

func (s *Service) setImportStatus(ctx context.Context, key importKey, status ImportStatus, errorCode string) error {
	return selectOwned(s.Database.WithContext(ctx), key.UserID, key.ID).Model(&importRow{}).
		Updates(map[string]any{"status": status, "error_code": errorCode, "updated_at": s.Clock.Now()}).Error
}

// readPhoto returns one of importErrors for a failure that a retry cannot fix.
func (s *Service) readPhoto(ctx context.Context, row importRow) error {
	if s.PhotoReader == nil {
		return errors.New("this worker has no photo reader")
	}
	var user account.User
	if err := s.Database.WithContext(ctx).Take(&user, "id = ?", row.UserID).Error; err != nil {
		return fmt.Errorf("find owner of import %s: %w", row.ID, err)
	}
	content, err := s.Images.GetObject(ctx, formatObjectKey(row.ImageID))
	if err != nil {
		return err
	}
	photo, err := picture.Decode(content)
	if err != nil {
		return ErrInvalidPhoto
	}
	transcript, err := s.PhotoReader.ReadText(ctx, photo, user.Language)
	if errors.Is(err, ocr.ErrMalformedReply) {
		return ErrPhotoReadingFailed
	}
	if err != nil {
		return err
	}
	draft, err := extract.ParseTranscript(transcript)
	if err != nil {
		return ErrNoRecipeInImage
	}
	record, err := s.newRecord(user, row.ID, SourceImage, draft)
	if errors.Is(err, ErrNoIngredients) {
		return ErrNoRecipeInImage
	}
	if err != nil {
		return err
	}
	record.NeedsReview = true
	return s.replaceImport(ctx, record)
}
