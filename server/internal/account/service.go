package account

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/clock"
	"punnet/server/internal/locale"
)

const (
	defaultRegion   = "US"
	defaultTimeZone = "UTC"
)

// Service creates and updates users.
type Service struct {
	database *gorm.DB
	clock    clock.Clock
}

// NewService returns a Service on database.
func NewService(database *gorm.DB, clock clock.Clock) *Service {
	return &Service{database: database, clock: clock}
}

// InitialSettings are what a device reports at sign-in. An empty or unknown value takes its default.
type InitialSettings struct {
	DisplayName string
	Region      string
	Language    locale.Language
	TimeZone    string
	Units       string
}

// FindOrCreate returns the user with the normalized email, and creates one with settings if there is none.
func (s *Service) FindOrCreate(ctx context.Context, email string, settings InitialSettings) (User, error) {
	database := s.database.WithContext(ctx)
	newUser := s.buildUser(email, settings)
	if err := database.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	var user User
	if err := database.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("find user by email: %w", err)
	}
	return user, nil
}

func (s *Service) buildUser(email string, settings InitialSettings) User {
	user := User{
		ID: uuid.New(), Email: email, Region: defaultRegion, Language: locale.English,
		TimeZone: defaultTimeZone, Units: UnitsMetric, Exclusions: []string{}, CreatedAt: s.clock.Now(),
	}
	if displayName, err := normalizeDisplayName(settings.DisplayName); err == nil {
		user.DisplayName = displayName
	}
	if region, err := normalizeRegion(settings.Region); err == nil {
		user.Region = region
	}
	if timeZone, err := normalizeTimeZone(settings.TimeZone); err == nil {
		user.TimeZone = timeZone
	}
	if settings.Language != "" {
		user.Language = settings.Language
	}
	if settings.Units != "" {
		user.Units = settings.Units
	}
	return user
}

// Update holds the settings to change. A nil field stays as it is.
type Update struct {
	DisplayName *string
	Region      *string
	Language    *string
	TimeZone    *string
	Units       *string
	Exclusions  []string
}

// UpdateUser writes the fields that update sets, and returns the stored user.
func (s *Service) UpdateUser(ctx context.Context, user User, update Update) (User, error) {
	columns, err := update.toColumns()
	if err != nil || len(columns) == 0 {
		return user, err
	}
	if err := s.database.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).Updates(columns).Error; err != nil {
		return User{}, fmt.Errorf("update user %s: %w", user.ID, err)
	}
	return user, nil
}

func (u Update) toColumns() (map[string]any, error) {
	columns := map[string]any{}
	for _, field := range []struct {
		column    string
		value     *string
		normalize func(string) (string, error)
	}{
		{"display_name", u.DisplayName, normalizeDisplayName},
		{"region", u.Region, normalizeRegion},
		{"time_zone", u.TimeZone, normalizeTimeZone},
	} {
		if field.value == nil {
			continue
		}
		normalized, err := field.normalize(*field.value)
		if err != nil {
			return nil, err
		}
		columns[field.column] = normalized
	}
	if u.Language != nil {
		columns["language"] = *u.Language
	}
	if u.Units != nil {
		columns["units"] = *u.Units
	}
	if u.Exclusions != nil {
		exclusions := slices.Clone(u.Exclusions)
		slices.Sort(exclusions)
		encoded, err := json.Marshal(slices.Compact(exclusions))
		if err != nil {
			return nil, fmt.Errorf("encode exclusions: %w", err)
		}
		columns["exclusions"] = gorm.Expr("?::jsonb", string(encoded))
	}
	return columns, nil
}
