package importer

import (
	"cmp"
	"errors"
	"html"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/product"
	"punnet/server/internal/product/barcode"
	"punnet/server/internal/product/openfoodfacts"
)

const (
	maxTextLength = 150
	maxPopularity = 1_000_000_000
	// maxUnixTime is the start of the year 3000. A later time is a corrupt value.
	maxUnixTime = 32_503_680_000
)

// The reasons why a decoded record is unusable, beside barcode.ErrInvalid.
var (
	ErrMissingName      = errors.New("no product name")
	ErrInvalidScanCount = errors.New("unique_scans_n is not an integer without thousands separators")
)

var scanCountPattern = regexp.MustCompile(`^\d*(\.0)?$`)

var exclusionByAllergenTag = map[string]catalog.Exclusion{
	"en:beef":         catalog.ExclusionMeat,
	"en:chicken":      catalog.ExclusionMeat,
	"en:crustaceans":  catalog.ExclusionFish,
	"en:eggs":         catalog.ExclusionEgg,
	"en:fish":         catalog.ExclusionFish,
	"en:gelatin":      catalog.ExclusionMeat,
	"en:gluten":       catalog.ExclusionGluten,
	"en:milk":         catalog.ExclusionDairy,
	"en:molluscs":     catalog.ExclusionFish,
	"en:nuts":         catalog.ExclusionTreeNuts,
	"en:peanuts":      catalog.ExclusionPeanuts,
	"en:pork":         catalog.ExclusionMeat,
	"en:sesame-seeds": catalog.ExclusionSesame,
	"en:soybeans":     catalog.ExclusionSoy,
}

// irrelevantAllergenTags are the standard tags that trigger no exclusion.
var irrelevantAllergenTags = []string{
	"en:apple", "en:banana", "en:celery", "en:kiwi", "en:lupin", "en:mustard", "en:none", "en:orange", "en:peach",
	"en:sulphur-dioxide-and-sulphites",
}

// MapRecord converts an export record to a product, or returns why it is unusable.
func MapRecord(foods *catalog.Catalog, record openfoodfacts.Record) (product.Entry, error) {
	code, err := barcode.Normalize(string(record.Code))
	if err != nil {
		return product.Entry{}, err
	}
	englishName, frenchName := cleanText(record.EnglishName), cleanText(record.FrenchName)
	name := cmp.Or(cleanText(record.Name), englishName, frenchName, cleanText(record.GenericName))
	if name == "" {
		return product.Entry{}, ErrMissingName
	}
	if !scanCountPattern.MatchString(string(record.ScanCount)) {
		return product.Entry{}, ErrInvalidScanCount
	}
	firstBrand, _, _ := strings.Cut(cleanText(record.Brands), ",")
	entry := product.Entry{
		Barcode:          code,
		Name:             name,
		Brand:            strings.TrimSpace(strings.TrimPrefix(firstBrand, "xx:")),
		Regions:          record.ListRegions(),
		CertificationIDs: product.ListCertificationIDs(record.LabelTags),
		Allergens:        listAllergens(record),
		Popularity:       int(min(record.ScanCount.ParsePositiveNumber(), maxPopularity)),
	}
	if englishName != name {
		entry.EnglishName = englishName
	}
	if frenchName != name {
		entry.FrenchName = frenchName
	}
	if seconds := record.ModifiedAtUnix.ParsePositiveNumber(); seconds > 0 && seconds < maxUnixTime {
		entry.ModifiedAt = new(time.Unix(int64(seconds), 0).UTC())
	}
	food := findFood(foods, record, entry)
	if food != nil {
		entry.FoodID = food.ID
	}
	size := parsePackageSize(record, food, getMarketLocale(entry.Regions))
	entry.Quantity, entry.Unit = size.Quantity, size.Unit
	return entry, nil
}

// findFood maps a product by its category tags, then by its names.
func findFood(foods *catalog.Catalog, record openfoodfacts.Record, entry product.Entry) *catalog.Food {
	if food := foods.FindByCategoryTags(record.CategoryTags); food != nil {
		return food
	}
	for _, name := range []string{entry.Name, entry.EnglishName, entry.FrenchName} {
		if name == "" {
			continue
		}
		if food := foods.Match(name, getMarketLocale(entry.Regions)); food != nil {
			return food
		}
	}
	return nil
}

// getMarketLocale returns the locale that decides what "chips" or "1 pint" means on a package.
func getMarketLocale(regions []string) locale.Locale {
	switch {
	case slices.Contains(regions, "US"):
		return locale.Locale{Language: locale.English, Region: "US"}
	case slices.Contains(regions, "GB"):
		return locale.Locale{Language: locale.English, Region: "GB"}
	case slices.Contains(regions, "FR"):
		return locale.Locale{Language: locale.French, Region: "FR"}
	default:
		return locale.Locale{Language: locale.English, Region: "US"}
	}
}

// listAllergens returns the exclusions that the allergen and trace tags trigger, or nil if they are
// unknown. Open Food Facts derives the tags from the ingredients, so without ingredients an empty
// list proves nothing; and a tag outside its taxonomy could name any allergen.
func listAllergens(record openfoodfacts.Record) []catalog.Exclusion {
	if record.AllergenTags == nil || (len(record.AllergenTags) == 0 && cleanText(record.IngredientsText) == "") {
		return nil
	}
	allergens := []catalog.Exclusion{}
	for _, tag := range slices.Concat(record.AllergenTags, record.TraceTags) {
		if exclusion, exists := exclusionByAllergenTag[tag]; exists {
			allergens = append(allergens, exclusion)
		} else if !slices.Contains(irrelevantAllergenTags, tag) {
			return nil
		}
	}
	if slices.Contains(record.AnalysisTags, "en:non-vegetarian") && !slices.Contains(allergens, catalog.ExclusionFish) {
		allergens = append(allergens, catalog.ExclusionMeat)
	}
	slices.Sort(allergens)
	return slices.Compact(allergens)
}

// cleanText decodes HTML entities, collapses white space and control characters, and truncates.
func cleanText(value openfoodfacts.Scalar) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	text := []rune(strings.Join(strings.FieldsFunc(html.UnescapeString(string(value)), isSeparator), " "))
	return strings.TrimSpace(string(text[:min(len(text), maxTextLength)]))
}
