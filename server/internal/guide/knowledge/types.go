package knowledge

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

// Topic is the advice on one kind of product. Each has one file in data/topics.
type Topic struct {
	ID   string      `yaml:"-"`
	Name locale.Text `yaml:"name"`
	// BritishName is empty where Name.EN serves.
	BritishName string `yaml:"britishName"`
	// Aliases are queries that name the topic but no catalog food.
	Aliases []string `yaml:"aliases"`
	// TypicalFoodID is the food whose figures stand for the topic.
	TypicalFoodID string `yaml:"food"`
	// FamilyIDs and FoodIDs select the foods that the topic covers. A food's id wins over its family's.
	FamilyIDs          []string    `yaml:"families"`
	FoodIDs            []string    `yaml:"foods"`
	EvidenceCategories []string    `yaml:"evidenceCategories"`
	Summary            locale.Text `yaml:"summary"`
	Drivers            locale.Text `yaml:"drivers"`
	// Serving is nil for household goods.
	Serving          *Serving      `yaml:"serving"`
	ComparedFoodIDs  []string      `yaml:"comparison"`
	WiderImpacts     []WiderImpact `yaml:"widerImpacts"`
	Actions          []Action      `yaml:"actions"`
	CertificationIDs []string      `yaml:"certifications"`
}

// GetName returns the name for a locale: French, British or US English.
func (t *Topic) GetName(userLocale locale.Locale) string {
	if t.BritishName != "" && userLocale.IsBritishEnglish() {
		return t.BritishName
	}
	return t.Name.In(userLocale.Language)
}

// Serving is the mass, as bought, that a topic's foods are compared at.
type Serving struct {
	Grams       float64            `yaml:"grams"`
	Label       locale.Text        `yaml:"label"`
	GramsByFood map[string]float64 `yaml:"gramsByFood"`
}

// GetGrams returns the serving of one food.
func (s *Serving) GetGrams(foodID string) float64 {
	if grams, ok := s.GramsByFood[foodID]; ok {
		return grams
	}
	return s.Grams
}

// WiderImpact is an impact beyond carbon.
type WiderImpact struct {
	Kind   string      `yaml:"kind"`
	Title  locale.Text `yaml:"title"`
	Detail locale.Text `yaml:"detail"`
}

// Action is one thing that a shopper can do.
type Action struct {
	Icon   string      `yaml:"icon"`
	Title  locale.Text `yaml:"title"`
	Detail locale.Text `yaml:"detail"`
	// Contains lists the exclusions of the foods that the action recommends.
	Contains []catalog.Exclusion `yaml:"contains"`
}

// Certification is a label on a package.
type Certification struct {
	ID            string      `yaml:"id"`
	Name          locale.Text `yaml:"name"`
	Tagline       locale.Text `yaml:"tagline"`
	Icon          string      `yaml:"icon"`
	IsOrganic     bool        `yaml:"isOrganic"`
	Regions       []string    `yaml:"regions"`
	Verifies      locale.Text `yaml:"verifies"`
	DoesNotVerify locale.Text `yaml:"doesNotVerify"`
	URL           string      `yaml:"url"`
}

// BrandNote is one attributed finding about one brand.
type BrandNote struct {
	Brand      string      `yaml:"brand"`
	Categories []string    `yaml:"categories"`
	Regions    []string    `yaml:"regions"`
	Finding    locale.Text `yaml:"finding"`
	// Year is 0 for an undated finding.
	Year    int      `yaml:"year"`
	Sources []Source `yaml:"sources"`
}

// Source is the page that supports a BrandNote.
type Source struct {
	Publisher string `yaml:"publisher"`
	Title     string `yaml:"title"`
	// IsTitleDescriptive is true if Title describes the page and is not its headline.
	IsTitleDescriptive bool   `yaml:"isTitleDescriptive"`
	URL                string `yaml:"url"`
}
