package recipe

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/recipe/cook"
	"punnet/server/internal/recipe/variant"
	"punnet/server/internal/textfold"
)

var pluralEnding = regexp.MustCompile(`(\pL{3}o)es$|(\pL{3})s$`)

// Summary is a recipe with its variants, as computed for its owner's current settings.
type Summary struct {
	Record
	variant.Analysis
}

// Recipe is a Summary with the data of Cook Mode.
type Recipe struct {
	Summary
	CookPlan cook.Plan
}

// PageQuery selects saved recipes. Cursor is empty for the first page.
type PageQuery struct {
	SearchText string
	Cursor     string
	Limit      int
}

// Page is a page of saved recipes. NextCursor is nil on the last.
type Page struct {
	Summaries  []Summary
	TotalCount int
	NextCursor *string
}

// GetRecipe returns one of the user's recipes.
func (s *Service) GetRecipe(ctx context.Context, user account.User, id uuid.UUID) (Recipe, error) {
	record, err := findRecord(s.Database.WithContext(ctx), user.ID, id)
	if err != nil {
		return Recipe{}, err
	}
	return s.buildRecipe(ctx, user, record)
}

// ListRecipes returns the user's recipes whose title or ingredients hold every word of the search, newest first.
func (s *Service) ListRecipes(ctx context.Context, user account.User, query PageQuery) (Page, error) {
	matches := s.Database.WithContext(ctx).Model(&Record{}).Where("user_id = ?", user.ID)
	for word := range strings.FieldsSeq(textfold.Fold(query.SearchText)) {
		// Without its plural ending, "onions" also finds "1 onion".
		matches = matches.Where("strpos(search_text, ?) > 0", pluralEnding.ReplaceAllString(word, "$1$2"))
	}
	matches = matches.Session(&gorm.Session{})
	var totalCount int64
	if err := matches.Count(&totalCount).Error; err != nil {
		return Page{}, fmt.Errorf("count recipes: %w", err)
	}
	if query.Cursor != "" {
		matches = matches.Where("position < ?::bigint", query.Cursor)
	}
	var records []Record
	if err := matches.Omit("search_text").Order("position DESC").Limit(query.Limit + 1).Find(&records).Error; err != nil {
		return Page{}, fmt.Errorf("list recipes: %w", err)
	}
	page := Page{TotalCount: int(totalCount)}
	if len(records) > query.Limit {
		records = records[:query.Limit]
		page.NextCursor = new(strconv.FormatInt(records[query.Limit-1].Position, 10))
	}
	var err error
	page.Summaries, err = s.analyseRecords(ctx, user, records...)
	return page, err
}

func findRecord(database *gorm.DB, userID, id uuid.UUID) (Record, error) {
	var record Record
	err := selectOwned(database, userID, id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Record{}, ErrNotFound
	}
	if err != nil {
		return Record{}, fmt.Errorf("find recipe %s: %w", id, err)
	}
	return record, nil
}

func (s *Service) analyseRecords(ctx context.Context, user account.User, records ...Record) ([]Summary, error) {
	swapFilter, err := s.Lists.GetSwapFilter(ctx, user)
	if err != nil {
		return nil, err
	}
	summaries := make([]Summary, len(records))
	for index, record := range records {
		input := variant.Input{Title: record.Title, Lines: record.Lines, Steps: record.Steps, Locale: user.GetLocale(), SwapFilter: swapFilter}
		summaries[index] = Summary{Record: record, Analysis: variant.Analyse(s.Foods, input)}
	}
	return summaries, nil
}

func (s *Service) buildRecipe(ctx context.Context, user account.User, record Record) (Recipe, error) {
	summaries, err := s.analyseRecords(ctx, user, record)
	if err != nil {
		return Recipe{}, err
	}
	summary := summaries[0]
	return Recipe{Summary: summary, CookPlan: cook.NewPlan(s.Foods, record.Steps, summary.Original.Ingredients, user.GetLocale())}, nil
}
