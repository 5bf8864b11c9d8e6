// Package progress summarises purchases and swaps. It only reads: package list writes them.
package progress

import (
	"context"
	"fmt"
	"maps"
	"time"

	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/clock"
	"punnet/server/internal/footprint"
)

// Scope selects whose purchases count.
type Scope string

// Scopes.
const (
	ScopeMe        Scope = "me"
	ScopeHousehold Scope = "household"
)

// AllDays is the Filter.DayCount of the whole history.
const AllDays = 0

// Filter selects the purchases of a scope in the last DayCount days.
type Filter struct {
	Scope    Scope
	DayCount int
}

// SwapFilterSource returns the exclusions and hidden swaps of a user.
type SwapFilterSource interface {
	GetSwapFilter(ctx context.Context, user account.User) (footprint.SwapFilter, error)
}

// Service reads the purchases that a user may see.
type Service struct {
	database    *gorm.DB
	clock       clock.Clock
	foods       *catalog.Catalog
	swapFilters SwapFilterSource
}

// NewService returns a Service on database.
func NewService(database *gorm.DB, clock clock.Clock, foods *catalog.Catalog, swapFilters SwapFilterSource) *Service {
	return &Service{database: database, clock: clock, foods: foods, swapFilters: swapFilters}
}

// parameters holds the named parameters of a query.
type parameters = map[string]any

// selection is a Filter resolved for one user at one time.
type selection struct {
	database *gorm.DB
	user     account.User
	scope    Scope
	period   period
	// start is the time of the earliest purchase that queries select.
	start time.Time
}

func (s *Service) newSelection(ctx context.Context, user account.User, filter Filter) (selection, error) {
	location, err := time.LoadLocation(user.TimeZone)
	if err != nil {
		return selection{}, fmt.Errorf("load time zone %q: %w", user.TimeZone, err)
	}
	selectedPeriod := period{end: s.clock.Now().In(location), dayCount: filter.DayCount}
	return selection{
		database: s.database.WithContext(ctx),
		user:     user,
		scope:    filter.Scope,
		period:   selectedPeriod,
		start:    selectedPeriod.getStart(),
	}, nil
}

// getSource returns the FROM item that holds the scope's purchases. Every query reads them through it.
func (s selection) getSource() string {
	if s.scope == ScopeHousehold {
		return "household_purchases(@viewer) AS visible"
	}
	return "(SELECT * FROM purchases WHERE user_id = @viewer) AS visible"
}

// scanRows runs query with the parameters @viewer and @start, and extraParameters.
func (s selection) scanRows(destination any, query string, extraParameters parameters) error {
	values := parameters{"viewer": s.user.ID, "start": s.start}
	maps.Copy(values, extraParameters)
	return s.database.Raw(query, values).Scan(destination).Error
}

// getIllustration returns the default illustration if foodID is not in the catalog.
func (s *Service) getIllustration(foodID string) string {
	if food := s.foods.GetFood(foodID); food != nil {
		return food.Illustration
	}
	return catalog.DefaultIllustration
}
