package httpapi

import (
	"github.com/google/uuid"

	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
	"punnet/server/internal/product"
)

func toAPIProductSummary(source product.Product, userLocale locale.Locale) generated.ProductSummary {
	summary := generated.ProductSummary{
		ID:             source.ID,
		Barcode:        toNullable(source.Barcode),
		Name:           source.Name,
		Brand:          toNullable(source.Brand),
		Certifications: source.ListCertificationNames(userLocale.Language),
		Impacts:        toAPIImpacts(footprint.ListImpacts(source.Food, userLocale.Language)),
	}
	if size := source.PackageSize; !size.IsZero() {
		summary.PackageSize = &generated.ProductPackageSize{Quantity: size.Quantity, Unit: generated.ProductPackageUnit(size.Unit)}
	}
	if food := source.Food; food != nil {
		summary.FoodID, summary.FoodName, summary.Illustration = &food.ID, new(food.GetName(userLocale)), &food.Illustration
		if food.Proxy != nil {
			summary.ProxyName = new(food.Proxy.In(userLocale.Language))
		}
	}
	if figures := source.Figures; figures != nil {
		summary.Grade = new(generated.Grade(figures.Grade))
		summary.Co2Kg, summary.Co2KgPerUnit, summary.MassKg = &figures.CO2Kg, &figures.TotalCO2Kg, &figures.MassKg
	}
	return summary
}

func toAPIProduct(source product.Product, alternatives []product.Alternative, userLocale locale.Locale) generated.Product {
	summary := toAPIProductSummary(source, userLocale)
	return generated.Product{
		ID:             summary.ID,
		Barcode:        summary.Barcode,
		Name:           summary.Name,
		Brand:          summary.Brand,
		FoodID:         summary.FoodID,
		FoodName:       summary.FoodName,
		ProxyName:      summary.ProxyName,
		Illustration:   summary.Illustration,
		Grade:          summary.Grade,
		Co2Kg:          summary.Co2Kg,
		Co2KgPerUnit:   summary.Co2KgPerUnit,
		MassKg:         summary.MassKg,
		PackageSize:    summary.PackageSize,
		Impacts:        summary.Impacts,
		Certifications: summary.Certifications,
		AlternativeIds: mapSlice(alternatives, func(alternative product.Alternative) uuid.UUID { return alternative.Product.ID }),
		Alternatives: mapSlice(alternatives, func(alternative product.Alternative) generated.ProductAlternative {
			return generated.ProductAlternative{
				Product:         toAPIProductSummary(alternative.Product, userLocale),
				EquivalentCo2Kg: alternative.EquivalentCO2Kg,
				SavedCo2Kg:      alternative.SavedCO2Kg,
				Tip:             alternative.Tip,
			}
		}),
	}
}
