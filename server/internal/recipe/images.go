package recipe

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/platform/objectstore"
	"punnet/server/internal/platform/picture"
)

const (
	// uploadGracePeriod protects an image between its upload and the insertion of the row that uses it.
	uploadGracePeriod = time.Hour
	discardTimeout    = 2 * time.Second
)

type imageRow struct {
	ID          uuid.UUID
	UserID      *uuid.UUID
	ContentType string
	CreatedAt   time.Time
}

func (imageRow) TableName() string { return "recipe_images" }

// Image is a stored image.
type Image struct {
	ContentType string
	Content     []byte
}

func formatObjectKey(imageID uuid.UUID) string {
	return "recipe-images/" + imageID.String()
}

// GetImage returns one of the user's images.
func (s *Service) GetImage(ctx context.Context, user account.User, id uuid.UUID) (Image, error) {
	var row imageRow
	err := selectOwned(s.Database.WithContext(ctx), user.ID, id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Image{}, ErrImageNotFound
	}
	if err != nil {
		return Image{}, fmt.Errorf("find image %s: %w", id, err)
	}
	content, err := s.Images.GetObject(ctx, formatObjectKey(id))
	if errors.Is(err, objectstore.ErrNotFound) {
		return Image{}, ErrImageNotFound
	}
	if err != nil {
		return Image{}, errors.Join(ErrImageStoreUnavailable, err)
	}
	return Image{ContentType: row.ContentType, Content: content}, nil
}

func validateImage(content []byte) (Image, error) {
	contentType, err := picture.Validate(content)
	if errors.Is(err, picture.ErrTooLarge) {
		return Image{}, ErrPhotoTooLarge
	}
	if err != nil {
		return Image{}, ErrInvalidPhoto
	}
	return Image{ContentType: contentType, Content: content}, nil
}

// storeImage writes the row first, so that no object exists that the clean-up cannot find.
func (s *Service) storeImage(ctx context.Context, user account.User, image Image) (uuid.UUID, error) {
	row := imageRow{ID: uuid.New(), UserID: &user.ID, ContentType: image.ContentType, CreatedAt: s.Clock.Now()}
	if err := s.Database.WithContext(ctx).Create(&row).Error; err != nil {
		return uuid.Nil, fmt.Errorf("record image: %w", err)
	}
	if err := s.Images.PutObject(ctx, formatObjectKey(row.ID), image.ContentType, image.Content); err != nil {
		return uuid.Nil, errors.Join(ErrImageStoreUnavailable, err)
	}
	return row.ID, nil
}

// discardImage revokes access to an unused image and tries to delete it. After
// a failure, DeleteOrphanedImages deletes it.
func (s *Service) discardImage(ctx context.Context, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	err := s.Database.WithContext(ctx).Model(&imageRow{ID: id}).Update("user_id", nil).Error
	if err = errors.Join(err, s.deleteImage(ctx, id)); err != nil {
		s.Logger.WarnContext(ctx, "image deletion deferred to the clean-up job", "error", err)
	}
}

func (s *Service) deleteImage(ctx context.Context, id uuid.UUID) error {
	if err := s.Images.DeleteObject(ctx, formatObjectKey(id)); err != nil {
		return err
	}
	return s.Database.WithContext(ctx).Delete(&imageRow{ID: id}).Error
}

// DeleteOrphanedImages deletes the images of deleted accounts, recipes and
// imports, and of interrupted uploads. What fails is left for the next call.
func (s *Service) DeleteOrphanedImages(ctx context.Context) error {
	var imageIDs []uuid.UUID
	err := s.Database.WithContext(ctx).Raw(`
		SELECT id FROM recipe_images AS image
		WHERE (user_id IS NULL OR created_at < ?)
			AND NOT EXISTS (SELECT FROM recipes WHERE image_id = image.id)
			AND NOT EXISTS (SELECT FROM recipe_imports WHERE image_id = image.id)`,
		s.Clock.Now().Add(-uploadGracePeriod)).Scan(&imageIDs).Error
	if err != nil {
		return fmt.Errorf("find orphaned images: %w", err)
	}
	for _, id := range imageIDs {
		if err := s.deleteImage(ctx, id); err != nil {
			return err
		}
	}
	return nil
}
