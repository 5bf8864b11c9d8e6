package openfoodfacts

import (
	"slices"
	"strings"
)

// header locates columns by name, because their order changes between exports.
type header struct {
	indexByName map[string]int
	columnCount int
}

func parseHeader(line string) (header, error) {
	if strings.Contains(line, "\r") {
		return header{}, ErrLineEndings
	}
	names := strings.Split(line, "\t")
	indexByName := make(map[string]int, len(names))
	for index := range names {
		names[index] = strings.ToLower(unquoteField(names[index]))
		indexByName[names[index]] = index
	}
	if !slices.Contains(names, "code") || !slices.Contains(names, "product_name") {
		return header{}, ErrUnknownFormat
	}
	return header{indexByName: indexByName, columnCount: len(names)}, nil
}

func (h header) decodeLine(line []byte) (Record, error) {
	fields := strings.Split(string(line), "\t")
	if len(fields) != h.columnCount {
		return Record{}, ErrColumnCount
	}
	getScalar := func(name string) Scalar {
		if index, exists := h.indexByName[name]; exists {
			return Scalar(unquoteField(fields[index]))
		}
		return ""
	}
	getTags := func(name string) []string {
		if index, exists := h.indexByName[name]; exists {
			return splitTags(unquoteField(fields[index]))
		}
		return nil
	}
	return Record{
		Code:            getScalar("code"),
		Name:            getScalar("product_name"),
		GenericName:     getScalar("generic_name"),
		Brands:          getScalar("brands"),
		QuantityText:    getScalar("quantity"),
		Quantity:        getScalar("product_quantity"),
		ScanCount:       getScalar("unique_scans_n"),
		ModifiedAtUnix:  getScalar("last_modified_t"),
		IngredientsText: getScalar("ingredients_text"),
		CategoryTags:    getTags("categories_tags"),
		LabelTags:       getTags("labels_tags"),
		CountryTags:     getTags("countries_tags"),
		// This export has no allergens_tags column; its allergens column holds the tags.
		AllergenTags: getTags("allergens"),
		TraceTags:    getTags("traces_tags"),
		AnalysisTags: getTags("ingredients_analysis_tags"),
	}, nil
}

// unquoteField removes CSV quoting. The export is normally unquoted, with literal quotation
// marks, so a field counts as quoted only if it is enclosed and its inner marks are doubled.
func unquoteField(field string) string {
	field = strings.TrimSpace(field)
	if len(field) < 2 || field[0] != '"' || field[len(field)-1] != '"' {
		return field
	}
	inner := field[1 : len(field)-1]
	if strings.Contains(strings.ReplaceAll(inner, `""`, ""), `"`) {
		return field
	}
	return strings.TrimSpace(strings.ReplaceAll(inner, `""`, `"`))
}

func splitTags(field string) []string {
	tags := []string{}
	for tag := range strings.SplitSeq(field, ",") {
		if tag = strings.TrimSpace(tag); tag != "" {
			tags = append(tags, tag)
		}
	}
	return tags
}
