package product

import (
	"cmp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// productColumns selects every field of productRow except FoodID, which depends on the query.
const productColumns = `products.id, products.barcode, products.name, products.english_name,
	products.french_name, products.brand, products.package_quantity, products.package_unit,
	array_to_string(products.certification_ids, ' ') AS certification_ids,
	array_to_string(products.allergens, ' ') AS allergens, products.popularity`

// userFoodID is a product's food as one user sees it. It needs overrideJoin.
const userFoodID = "coalesce(overrides.food_id, products.food_id)"

// overrideJoin takes the user's id.
const overrideJoin = `LEFT JOIN product_food_overrides AS overrides
	ON overrides.user_id = ? AND overrides.product_id = products.id`

// productRow is a products row as it is read. NULL scans as the zero value.
type productRow struct {
	ID               uuid.UUID
	Barcode          string
	Name             string
	EnglishName      string
	FrenchName       string
	Brand            string
	FoodID           string
	PackageQuantity  float64
	PackageUnit      quantity.Unit
	CertificationIDs string `gorm:"column:certification_ids"`
	Allergens        *string
	Popularity       int
}

func (r productRow) toProduct(foods *catalog.Catalog, userLocale locale.Locale) Product {
	translatedName := locale.Text{EN: r.EnglishName, FR: r.FrenchName}.In(userLocale.Language)
	product := Product{
		ID:               r.ID,
		Barcode:          r.Barcode,
		Name:             cmp.Or(translatedName, r.Name),
		Brand:            r.Brand,
		Food:             foods.GetFood(r.FoodID),
		PackageSize:      quantity.Amount{Quantity: r.PackageQuantity, Unit: r.PackageUnit},
		CertificationIDs: strings.Fields(r.CertificationIDs),
		HasAllergenData:  r.Allergens != nil,
	}
	product.Figures = footprint.EstimateFood(product.Food, product.PackageSize, userLocale.Region).Figures
	if r.Allergens != nil {
		product.Allergens = toExclusions(strings.Fields(*r.Allergens))
	}
	return product
}

func toExclusions(names []string) []catalog.Exclusion {
	exclusions := make([]catalog.Exclusion, len(names))
	for index, name := range names {
		exclusions[index] = catalog.Exclusion(name)
	}
	return exclusions
}

// newArray binds elements as one array parameter. GORM expands a bare slice to a parameter
// list, which makes a new prepared statement for every length.
func newArray[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
