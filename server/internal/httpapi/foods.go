package httpapi

import (
	"context"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/list"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// SearchFoods implements GET /foods.
func (h *ListHandler) SearchFoods(ctx context.Context, request generated.SearchFoodsRequestObject) (generated.SearchFoodsResponseObject, error) {
	user := getUser(ctx)
	foods := h.Lists.SearchFoods(user, request.Params.Q, *request.Params.Limit)
	convert := func(food *catalog.Food) generated.Food { return toAPIFood(food, user.GetLocale()) }
	return generated.SearchFoods200JSONResponse{Foods: mapSlice(foods, convert)}, nil
}

// GetItemSuggestions implements GET /item-suggestions.
func (h *ListHandler) GetItemSuggestions(ctx context.Context, request generated.GetItemSuggestionsRequestObject) (generated.GetItemSuggestionsResponseObject, error) {
	result, err := h.Lists.GetSuggestions(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	if matchesETag(request.Params.IfNoneMatch, result.ETag) {
		return generated.GetItemSuggestions304Response{}, nil
	}
	return generated.GetItemSuggestions200JSONResponse{
		Body:    generated.ItemSuggestions{Suggestions: mapSlice(result.Suggestions, toAPIItemSuggestion)},
		Headers: generated.GetItemSuggestions200ResponseHeaders{ETag: result.ETag},
	}, nil
}

func toAPIFood(food *catalog.Food, userLocale locale.Locale) generated.Food {
	result := generated.Food{
		ID:           food.ID,
		Name:         food.GetName(userLocale),
		Group:        string(food.Group),
		Aisle:        generated.Aisle(food.Aisle),
		Illustration: food.Illustration,
	}
	if figures := getPackageFigures(food); figures != nil {
		result.Grade, result.Co2Kg = new(generated.Grade(figures.Grade)), &figures.CO2Kg
	}
	return result
}

func toAPIItemSuggestion(suggestion list.Suggestion) generated.ItemSuggestion {
	result := generated.ItemSuggestion{
		Name:          suggestion.Name,
		Aisle:         generated.Aisle(list.GetAisle(suggestion.Food)),
		Illustration:  list.GetIllustration(suggestion.Food),
		IsEarlierItem: suggestion.IsEarlierItem,
	}
	if suggestion.Food != nil {
		result.FoodID = &suggestion.Food.ID
	}
	if figures := getPackageFigures(suggestion.Food); figures != nil {
		result.Grade = new(generated.Grade(figures.Grade))
	}
	return result
}

// getPackageFigures returns the figures of a typical package, or nil if food is nil or a household good.
func getPackageFigures(food *catalog.Food) *footprint.Figures {
	return footprint.EstimateFood(food, quantity.Amount{}, "").Figures
}
