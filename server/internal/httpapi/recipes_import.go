package httpapi

import (
	"bytes"
	"context"
	"io"

	"github.com/google/uuid"

	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe"
)

// ImportRecipe implements POST /recipes/import.
func (h *RecipeHandler) ImportRecipe(ctx context.Context, request generated.ImportRecipeRequestObject) (generated.ImportRecipeResponseObject, error) {
	result, err := h.startImport(ctx, request)
	if err != nil {
		return nil, err
	}
	return generated.ImportRecipe200JSONResponse(toAPIRecipeImport(result, getUser(ctx).GetLocale())), nil
}

func (h *RecipeHandler) startImport(ctx context.Context, request generated.ImportRecipeRequestObject) (recipe.Import, error) {
	user, id, body := getUser(ctx), uuid.New(), getValueOrZero(request.JSONBody)
	if request.Params.ID != nil {
		id = *request.Params.ID
	}
	switch {
	case request.Body != nil:
		photo, err := io.ReadAll(request.Body)
		if err != nil {
			return recipe.Import{}, err
		}
		return h.Recipes.ImportPhoto(ctx, user, id, photo)
	case body.URL != nil && body.Text == nil:
		return h.Recipes.ImportURL(ctx, user, id, *body.URL)
	case body.Text != nil && body.URL == nil:
		return h.Recipes.ImportText(ctx, user, id, *body.Text)
	default:
		return recipe.Import{}, recipe.ErrAmbiguousSource
	}
}

// GetRecipeImports implements GET /recipe-imports.
func (h *RecipeHandler) GetRecipeImports(ctx context.Context, _ generated.GetRecipeImportsRequestObject) (generated.GetRecipeImportsResponseObject, error) {
	user := getUser(ctx)
	imports, err := h.Recipes.ListUnfinishedImports(ctx, user)
	if err != nil {
		return nil, err
	}
	return generated.GetRecipeImports200JSONResponse{
		Imports: mapSlice(imports, func(result recipe.Import) generated.RecipeImport { return toAPIRecipeImport(result, user.GetLocale()) }),
	}, nil
}

// GetRecipeImport implements GET /recipe-imports/{importId}.
func (h *RecipeHandler) GetRecipeImport(ctx context.Context, request generated.GetRecipeImportRequestObject) (generated.GetRecipeImportResponseObject, error) {
	user := getUser(ctx)
	result, err := h.Recipes.GetImport(ctx, user, request.ImportID)
	if err != nil {
		return nil, err
	}
	return generated.GetRecipeImport200JSONResponse(toAPIRecipeImport(result, user.GetLocale())), nil
}

// DeleteRecipeImport implements DELETE /recipe-imports/{importId}.
func (h *RecipeHandler) DeleteRecipeImport(ctx context.Context, request generated.DeleteRecipeImportRequestObject) (generated.DeleteRecipeImportResponseObject, error) {
	return generated.DeleteRecipeImport204Response{}, h.Recipes.DeleteImport(ctx, getUser(ctx), request.ImportID)
}

// GetRecipeImage implements GET /recipe-images/{imageId}.
func (h *RecipeHandler) GetRecipeImage(ctx context.Context, request generated.GetRecipeImageRequestObject) (generated.GetRecipeImageResponseObject, error) {
	image, err := h.Recipes.GetImage(ctx, getUser(ctx), request.ImageID)
	if err != nil {
		return nil, err
	}
	return generated.GetRecipeImage200ImageResponse{
		Body: bytes.NewReader(image.Content), ContentType: image.ContentType, ContentLength: int64(len(image.Content)),
	}, nil
}

func toAPIRecipeImport(source recipe.Import, userLocale locale.Locale) generated.RecipeImport {
	result := generated.RecipeImport{
		ID: source.ID, Status: generated.RecipeImportStatus(source.Status), ImagePath: formatImagePath(source.ImageID), CreatedAt: source.CreatedAt,
	}
	if source.Recipe != nil {
		result.Recipe = new(toAPIRecipe(*source.Recipe, userLocale))
	}
	if source.Error != nil {
		result.Error = &generated.Error{Code: source.Error.Code, Message: source.Error.Message.In(userLocale.Language)}
	}
	return result
}

func formatImagePath(imageID *uuid.UUID) *string {
	if imageID == nil {
		return nil
	}
	return new("/recipe-images/" + imageID.String())
}
