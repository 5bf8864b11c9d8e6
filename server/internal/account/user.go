// Package account stores users and their settings.
package account

import (
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

// Unit systems.
const (
	UnitsMetric   = "metric"
	UnitsImperial = "imperial"
)

// User is an account with its settings.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	Region      string
	Language    locale.Language
	TimeZone    string
	Units       string
	// Exclusions are the catalog's exclusion names that suggestions must avoid.
	Exclusions []string `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// GetLocale returns the user's language and region.
func (u User) GetLocale() locale.Locale {
	return locale.Locale{Language: u.Language, Region: u.Region}
}

// GetExclusions returns the user's "Never suggest" settings.
func (u User) GetExclusions() []catalog.Exclusion {
	exclusions := make([]catalog.Exclusion, len(u.Exclusions))
	for index, name := range u.Exclusions {
		exclusions[index] = catalog.Exclusion(name)
	}
	return exclusions
}
