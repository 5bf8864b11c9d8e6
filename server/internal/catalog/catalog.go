// Package catalog holds the foods and household goods that Punnet knows, and
// matches typed names to them.
package catalog

import "slices"

// Catalog is an immutable set of foods. It is safe for concurrent use.
type Catalog struct {
	foods              []*Food
	foodsByID          map[string]*Food
	foodsByCategoryTag map[string]*Food
	names              *nameIndex
}

// GetFood returns the food with the given id, or nil.
func (c *Catalog) GetFood(id string) *Food {
	return c.foodsByID[id]
}

// ListFoods returns every food and household good, in file order.
func (c *Catalog) ListFoods() []*Food {
	return slices.Clone(c.foods)
}

// FindByCategoryTags returns the food of the most specific known tag, or nil.
// tags must be ordered from general to specific, as Open Food Facts orders them.
func (c *Catalog) FindByCategoryTags(tags []string) *Food {
	for _, tag := range slices.Backward(tags) {
		if food := c.foodsByCategoryTag[tag]; food != nil {
			return food
		}
	}
	return nil
}
