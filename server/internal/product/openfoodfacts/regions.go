package openfoodfacts

import (
	"slices"
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// regionByIrregularTag holds the country tags that differ from the CLDR English name.
var regionByIrregularTag = map[string]string{
	"en:cote-d-ivoire":                    "CI",
	"en:curacao":                          "CW",
	"en:czech-republic":                   "CZ",
	"en:democratic-republic-of-the-congo": "CD",
	"en:england":                          "GB",
	"en:hong-kong":                        "HK",
	"en:macau":                            "MO",
	"en:myanmar":                          "MM",
	"en:north-macedonia":                  "MK",
	"en:republic-of-the-congo":            "CG",
	"en:reunion":                          "RE",
	"en:scotland":                         "GB",
	"en:wales":                            "GB",
}

var getRegionByTag = sync.OnceValue(func() map[string]string {
	regionByTag := map[string]string{}
	toSlug := strings.NewReplacer(" & ", "-and-", "St. ", "saint-", " ", "-")
	for _, region := range language.Supported.Regions() {
		if region.IsCountry() && region.Canonicalize() == region {
			name := display.English.Regions().Name(region)
			regionByTag["en:"+strings.ToLower(toSlug.Replace(name))] = region.String()
		}
	}
	for tag, region := range regionByIrregularTag {
		regionByTag[tag] = region
	}
	return regionByTag
})

// ListRegions returns the sorted ISO 3166-1 codes of the countries where the product is sold.
func (r Record) ListRegions() []string {
	regions := []string{}
	for _, tag := range r.CountryTags {
		if region, exists := getRegionByTag()[strings.ToLower(tag)]; exists {
			regions = append(regions, region)
		}
	}
	slices.Sort(regions)
	return slices.Compact(regions)
}
