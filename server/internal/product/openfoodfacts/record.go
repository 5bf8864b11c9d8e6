// Package openfoodfacts streams the JSONL and tab-separated exports of Open Food Facts.
package openfoodfacts

import (
	"bytes"
	"math"
	"strconv"
	"strings"

	"github.com/goccy/go-json"
)

// Attribution is the notice that the Open Database License requires.
const Attribution = "Contains data from Open Food Facts, available under the Open Database License"

// Record holds the export fields that Punnet reads. Every field is optional.
type Record struct {
	Code            Scalar `json:"code"`
	Language        Scalar `json:"lang"`
	Name            Scalar `json:"product_name"`
	EnglishName     Scalar `json:"product_name_en"`
	FrenchName      Scalar `json:"product_name_fr"`
	GenericName     Scalar `json:"generic_name"`
	Brands          Scalar `json:"brands"`
	QuantityText    Scalar `json:"quantity"`
	Quantity        Scalar `json:"product_quantity"`
	QuantityUnit    Scalar `json:"product_quantity_unit"`
	ScanCount       Scalar `json:"unique_scans_n"`
	ModifiedAtUnix  Scalar `json:"last_modified_t"`
	IngredientsText Scalar `json:"ingredients_text"`

	// CategoryTags includes ancestors, from general to specific.
	CategoryTags []string `json:"categories_tags"`
	LabelTags    []string `json:"labels_tags"`
	CountryTags  []string `json:"countries_tags"`
	// AllergenTags is nil when the export has no such field.
	AllergenTags []string `json:"allergens_tags"`
	TraceTags    []string `json:"traces_tags"`
	AnalysisTags []string `json:"ingredients_analysis_tags"`
}

// Scalar is a field that the export writes as either a string or a number.
type Scalar string

// UnmarshalJSON accepts a string, a number or null.
func (s *Scalar) UnmarshalJSON(data []byte) error {
	switch {
	case bytes.HasPrefix(data, []byte(`"`)):
		return json.Unmarshal(data, (*string)(s))
	case string(data) == "null":
		return nil
	default:
		var number json.Number
		err := json.Unmarshal(data, &number)
		*s = Scalar(number)
		return err
	}
}

// ParsePositiveNumber returns the value, or 0 unless it is a finite positive number.
func (s Scalar) ParsePositiveNumber() float64 {
	value, err := strconv.ParseFloat(strings.TrimSpace(string(s)), 64)
	if err != nil || math.IsNaN(value) || math.IsInf(value, 0) {
		return 0
	}
	return max(value, 0)
}
