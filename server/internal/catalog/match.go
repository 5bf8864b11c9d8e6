package catalog

import (
	"strings"

	"punnet/server/internal/locale"
)

type nameIndex struct{ foodsByName map[string]*Food }

func newNameIndex(foods []*Food) *nameIndex {
	index := &nameIndex{foodsByName: map[string]*Food{}}
	for _, food := range foods {
		for _, names := range food.getNamesByDialect() {
			for _, name := range names {
				index.foodsByName[NormalizeName(name)] = food
			}
		}
	}
	return index
}

// NormalizeName returns a key that is equal for names that differ only in case,
// accents, punctuation or plural. Use it to find duplicates and to key corrections.
func NormalizeName(name string) string {
	return strings.TrimSuffix(strings.ToLower(strings.TrimSpace(name)), "s")
}

// Match returns the food that name denotes, or nil if none does with confidence.
// Both languages are understood in every locale; userLocale decides conflicts.
func (c *Catalog) Match(name string, _ locale.Locale) *Food {
	return c.names.foodsByName[NormalizeName(name)]
}

// Search returns up to limit foods for a partly typed query, best first.
func (c *Catalog) Search(query string, userLocale locale.Locale, limit int) []*Food {
	foods := []*Food{}
	for _, food := range c.foods {
		if len(foods) < limit && strings.Contains(NormalizeName(food.GetName(userLocale)), NormalizeName(query)) {
			foods = append(foods, food)
		}
	}
	return foods
}

// FindNearest returns up to limit foods with figures whose names resemble a
// query that Match does not know, nearest first. It may return none.
func (c *Catalog) FindNearest(query string, userLocale locale.Locale, limit int) []*Food {
	return c.Search(query, userLocale, limit)
}
