package recipe

import (
	"cmp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/extract"
	"punnet/server/internal/recipe/variant"
	"punnet/server/internal/textfold"
)

// Limits of a recipe. The contract and ErrTooLong state the same numbers.
const (
	maxTitleLength = 200
	maxLineCount   = 100
	maxLineLength  = 500
	maxStepCount   = 100
	maxStepLength  = 2000
	maxServings    = 200
)

const assumedServings = 4

var defaultTitle = locale.Text{EN: "My recipe", FR: "Ma recette"}

// SourceType says where a recipe came from.
type SourceType string

// Source types.
const (
	SourceURL   SourceType = "url"
	SourceImage SourceType = "image"
	SourceText  SourceType = "text"
)

// Record is a row of recipes. Its JSON form is the data export.
type Record struct {
	UserID uuid.UUID `json:"-" gorm:"primaryKey"`
	ID     uuid.UUID `json:"id" gorm:"primaryKey"`
	// Position increases with each saved recipe, and is the pagination cursor.
	Position   int64      `json:"-" gorm:"->"`
	Title      string     `json:"title"`
	SourceType SourceType `json:"sourceType"`
	SourceURL  *string    `json:"sourceUrl"`
	ImageID    *uuid.UUID `json:"imageId"`
	// Servings is nil if neither the source nor the user gave it.
	Servings    *int           `json:"servings"`
	Lines       []variant.Line `json:"ingredientLines" gorm:"serializer:json"`
	Steps       []string       `json:"steps" gorm:"serializer:json"`
	ChosenLevel variant.Level  `json:"chosenLevel"`
	NeedsReview bool           `json:"-"`
	SearchText  string         `json:"-"`
	CreatedAt   time.Time      `json:"createdAt"`
}

// TableName implements GORM's Tabler.
func (Record) TableName() string { return "recipes" }

// GetServings returns the stated or assumed number of servings.
func (r Record) GetServings() int {
	if r.Servings == nil {
		return assumedServings
	}
	return *r.Servings
}

func (s *Service) newRecord(user account.User, id uuid.UUID, sourceType SourceType, draft extract.Draft) (Record, error) {
	title := []rune(cmp.Or(draft.Title, defaultTitle.In(user.Language)))
	record := Record{
		UserID: user.ID, ID: id, Title: string(title[:min(len(title), maxTitleLength)]), SourceType: sourceType,
		Steps: draft.Steps, ChosenLevel: variant.Original, CreatedAt: s.Clock.Now(),
	}
	if draft.Servings >= 1 && draft.Servings <= maxServings {
		record.Servings = &draft.Servings
	}
	if len(draft.IngredientLines) > maxLineCount {
		return Record{}, ErrTooLong
	}
	for _, text := range draft.IngredientLines {
		record.Lines = append(record.Lines, variant.Line{Text: text, NeedsCheck: slices.Contains(draft.UncertainLines, text)})
	}
	return record, record.normalize()
}

// normalize collapses white space, drops blank entries, checks the limits and updates SearchText.
func (r *Record) normalize() error {
	if r.Title = collapseSpaces(r.Title); r.Title == "" {
		return ErrEmptyTitle
	}
	lines, steps, searchTexts := []variant.Line{}, []string{}, []string{r.Title}
	for _, line := range r.Lines {
		if line.Text = collapseSpaces(line.Text); line.Text != "" {
			lines, searchTexts = append(lines, line), append(searchTexts, line.Text)
		}
	}
	for _, step := range r.Steps {
		if step = collapseSpaces(step); step != "" {
			steps = append(steps, step)
		}
	}
	if !slices.ContainsFunc(lines, func(line variant.Line) bool { return !extract.IsSectionHeading(line.Text) }) {
		return ErrNoIngredients
	}
	hasLongLine := slices.ContainsFunc(lines, func(line variant.Line) bool { return utf8.RuneCountInString(line.Text) > maxLineLength })
	hasLongStep := slices.ContainsFunc(steps, func(step string) bool { return utf8.RuneCountInString(step) > maxStepLength })
	if len(steps) > maxStepCount || hasLongLine || hasLongStep {
		return ErrTooLong
	}
	r.Lines, r.Steps, r.SearchText = lines, steps, textfold.Fold(strings.Join(searchTexts, " "))
	return nil
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
