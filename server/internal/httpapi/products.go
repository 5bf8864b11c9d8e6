package httpapi

import (
	"cmp"
	"context"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
	"punnet/server/internal/product/barcode"
)

const defaultProductPageSize = 20

// ProductHandler serves /products and /scans.
type ProductHandler struct {
	Products *product.Service
}

// FindProducts implements GET /products.
func (h *ProductHandler) FindProducts(ctx context.Context, request generated.FindProductsRequestObject) (generated.FindProductsResponseObject, error) {
	var result generated.ProductQueryResult
	err := error(product.ErrInvalidQuery)
	switch params := request.Params; {
	case params.Barcode != nil && params.Q == nil:
		result, err = h.findByBarcode(ctx, params)
	case params.Barcode == nil && params.Q != nil:
		result, err = h.searchByName(ctx, params)
	}
	return generated.FindProducts200JSONResponse(result), err
}

func (h *ProductHandler) findByBarcode(ctx context.Context, params generated.FindProductsParams) (result generated.ProductQueryResult, err error) {
	found, err := h.Products.FindByBarcode(ctx, getUser(ctx), *params.Barcode, barcode.Symbology(getValueOrZero(params.Symbology)))
	if err != nil {
		return result, err
	}
	apiProduct, err := h.addAlternatives(ctx, found)
	if err != nil {
		return result, err
	}
	err = result.FromProduct(apiProduct)
	return result, err
}

func (h *ProductHandler) searchByName(ctx context.Context, params generated.FindProductsParams) (result generated.ProductQueryResult, err error) {
	user := getUser(ctx)
	page, err := h.Products.Search(ctx, user, product.SearchQuery{
		Text:   *params.Q,
		Cursor: getValueOrZero(params.Cursor),
		Limit:  cmp.Or(getValueOrZero(params.Limit), defaultProductPageSize),
	})
	if err != nil {
		return result, err
	}
	err = result.FromProductPage(generated.ProductPage{
		Products: mapSlice(page.Products, func(found product.Product) generated.ProductSummary {
			return toAPIProductSummary(found, user.GetLocale())
		}),
		NextCursor: toNullable(page.NextCursor),
	})
	return result, err
}

// GetProduct implements GET /products/{productId}.
func (h *ProductHandler) GetProduct(ctx context.Context, request generated.GetProductRequestObject) (generated.GetProductResponseObject, error) {
	found, err := h.Products.GetProduct(ctx, getUser(ctx), request.ProductID)
	if err != nil {
		return nil, err
	}
	apiProduct, err := h.addAlternatives(ctx, found)
	return generated.GetProduct200JSONResponse(apiProduct), err
}

// SetProductFood implements PUT /products/{productId}/food.
func (h *ProductHandler) SetProductFood(ctx context.Context, request generated.SetProductFoodRequestObject) (generated.SetProductFoodResponseObject, error) {
	updated, err := h.Products.SetFood(ctx, getUser(ctx), request.ProductID, request.Body.FoodID)
	if err != nil {
		return nil, err
	}
	apiProduct, err := h.addAlternatives(ctx, updated)
	return generated.SetProductFood200JSONResponse(apiProduct), err
}

func (h *ProductHandler) addAlternatives(ctx context.Context, original product.Product) (generated.Product, error) {
	user := getUser(ctx)
	alternatives, err := h.Products.ListAlternatives(ctx, user, original)
	if err != nil {
		return generated.Product{}, err
	}
	return toAPIProduct(original, alternatives, user.GetLocale()), nil
}
