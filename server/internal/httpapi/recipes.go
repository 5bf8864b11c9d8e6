package httpapi

import (
	"context"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/recipe"
	"punnet/server/internal/recipe/variant"
)

// RecipeHandler serves the recipe operations.
type RecipeHandler struct {
	Recipes *recipe.Service
}

// GetRecipes implements GET /recipes.
func (h *RecipeHandler) GetRecipes(ctx context.Context, request generated.GetRecipesRequestObject) (generated.GetRecipesResponseObject, error) {
	const defaultLimit = 20
	query := recipe.PageQuery{SearchText: getValueOrZero(request.Params.Q), Cursor: getValueOrZero(request.Params.Cursor), Limit: defaultLimit}
	if request.Params.Limit != nil {
		query.Limit = *request.Params.Limit
	}
	page, err := h.Recipes.ListRecipes(ctx, getUser(ctx), query)
	if err != nil {
		return nil, err
	}
	return generated.GetRecipes200JSONResponse{
		Recipes: mapSlice(page.Summaries, toAPIRecipeSummary), TotalCount: page.TotalCount, NextCursor: page.NextCursor,
	}, nil
}

// GetRecipe implements GET /recipes/{recipeId}.
func (h *RecipeHandler) GetRecipe(ctx context.Context, request generated.GetRecipeRequestObject) (generated.GetRecipeResponseObject, error) {
	user := getUser(ctx)
	result, err := h.Recipes.GetRecipe(ctx, user, request.RecipeID)
	if err != nil {
		return nil, err
	}
	return generated.GetRecipe200JSONResponse(toAPIRecipe(result, user.GetLocale())), nil
}

// UpdateRecipe implements PATCH /recipes/{recipeId}.
func (h *RecipeHandler) UpdateRecipe(ctx context.Context, request generated.UpdateRecipeRequestObject) (generated.UpdateRecipeResponseObject, error) {
	user, body := getUser(ctx), request.Body
	update := recipe.Update{
		Title: body.Title, Servings: body.Servings, Steps: getValueOrZero(body.Steps), ChosenLevel: (*variant.Level)(body.ChosenLevel),
	}
	if body.IngredientLines != nil {
		update.Lines = mapSlice(*body.IngredientLines, toRecipeLine)
	}
	result, err := h.Recipes.UpdateRecipe(ctx, user, request.RecipeID, update)
	if err != nil {
		return nil, err
	}
	return generated.UpdateRecipe200JSONResponse(toAPIRecipe(result, user.GetLocale())), nil
}

func toRecipeLine(update generated.RecipeLineUpdate) variant.Line {
	line := variant.Line{Text: update.Text}
	if update.FoodID.IsSpecified() {
		foodID, _ := update.FoodID.Get()
		line.ChosenFoodID = &foodID
	}
	return line
}

// DeleteRecipe implements DELETE /recipes/{recipeId}.
func (h *RecipeHandler) DeleteRecipe(ctx context.Context, request generated.DeleteRecipeRequestObject) (generated.DeleteRecipeResponseObject, error) {
	return generated.DeleteRecipe204Response{}, h.Recipes.DeleteRecipe(ctx, getUser(ctx), request.RecipeID)
}

// AddRecipeToList implements POST /recipes/{recipeId}/add-to-list.
func (h *RecipeHandler) AddRecipeToList(ctx context.Context, request generated.AddRecipeToListRequestObject) (generated.AddRecipeToListResponseObject, error) {
	body := request.Body
	counts, err := h.Recipes.AddToList(ctx, getUser(ctx), request.RecipeID, recipe.Selection{
		ListID: body.ListID, MutationID: body.MutationID, Level: variant.Level(getValueOrZero(body.Level)),
		Servings: getValueOrZero(body.Servings), LineIndexes: getValueOrZero(body.LineIndexes),
	})
	if err != nil {
		return nil, err
	}
	return generated.AddRecipeToList200JSONResponse{AddedCount: counts.AddedCount, MergedCount: counts.MergedCount}, nil
}
