package recipe

import "punnet/server/internal/apperror"

// Errors of saved recipes.
var (
	ErrNotFound = apperror.New(apperror.NotFound, "recipe_not_found",
		"This recipe no longer exists.", "Cette recette n’existe plus.")
	ErrImageNotFound = apperror.New(apperror.NotFound, "recipe_image_not_found",
		"This image no longer exists.", "Cette image n’existe plus.")
	ErrEmptyTitle = apperror.New(apperror.Invalid, "recipe_title_empty",
		"Give the recipe a title.", "Donnez un titre à la recette.")
	ErrNoIngredients = apperror.New(apperror.Invalid, "recipe_without_ingredients",
		"A recipe needs at least one ingredient.", "Une recette a besoin d’au moins un ingrédient.")
	ErrUnknownFood = apperror.New(apperror.Invalid, "unknown_food",
		"We don’t know that food. Please pick another.", "Nous ne connaissons pas cet aliment. Choisissez-en un autre.")
	ErrInvalidSelection = apperror.New(apperror.Conflict, "invalid_ingredient_selection",
		"The recipe has changed. Please select the ingredients again.", "La recette a changé. Sélectionnez à nouveau les ingrédients.")
	ErrTooLong = apperror.New(apperror.Unprocessable, "recipe_too_long",
		"A recipe can have up to 100 ingredients of 500 characters and 100 steps of 2,000 characters.",
		"Une recette peut compter jusqu’à 100 ingrédients de 500 caractères et 100 étapes de 2\u202f000 caractères.")
)

// Errors of imports.
var (
	ErrImportNotFound = apperror.New(apperror.NotFound, "recipe_import_not_found",
		"This import no longer exists.", "Cet import n’existe plus.")
	ErrAmbiguousSource = apperror.New(apperror.Invalid, "invalid_recipe_source",
		"Send either a link, a text or a photo.", "Envoyez soit un lien, soit un texte, soit une photo.")
	ErrTooManyImports = apperror.New(apperror.RateLimited, "too_many_recipe_imports",
		"You can import up to 60 recipes an hour. Please try again later.",
		"Vous pouvez importer jusqu’à 60 recettes par heure. Réessayez plus tard.")
	ErrInvalidURL = apperror.New(apperror.Invalid, "invalid_recipe_url",
		"That doesn’t look like a link to a web page.", "Cela ne ressemble pas à un lien vers une page web.")
	ErrPageUnavailable = apperror.New(apperror.Unprocessable, "page_unavailable",
		"Couldn't open that page", "Impossible d’ouvrir cette page")
	ErrPageTooLarge = apperror.New(apperror.Unprocessable, "page_too_large",
		"That page is larger than the limit of 10 MB.", "Cette page dépasse la limite de 10\u00a0Mo.")
	ErrNoRecipeOnPage = apperror.New(apperror.Unprocessable, "no_recipe_on_page",
		"No recipe found on that page", "Aucune recette trouvée sur cette page")
	ErrNoRecipeInText = apperror.New(apperror.Unprocessable, "no_recipe_in_text",
		"We couldn’t find the ingredients. Put each on its own line, under the word “Ingredients”.",
		"Nous n’avons pas trouvé les ingrédients. Mettez-en un par ligne, sous le mot «\u00a0Ingrédients\u00a0».")
	ErrNoRecipeInImage = apperror.New(apperror.Unprocessable, "no_recipe_in_image",
		"No recipe found in image", "Aucune recette trouvée dans l’image")
	ErrInvalidPhoto = apperror.New(apperror.Invalid, "invalid_photo",
		"The photo must be a complete JPEG, PNG or WebP image.", "La photo doit être une image JPEG, PNG ou WebP complète.")
	ErrPhotoTooLarge = apperror.New(apperror.TooLarge, "photo_too_large",
		"A photo can be up to 10 MB and 50 megapixels.", "Une photo peut atteindre 10\u00a0Mo et 50\u00a0mégapixels au plus.")
	ErrPhotosUnsupported = apperror.New(apperror.Unprocessable, "photo_import_unsupported",
		"Photos can’t be read at the moment. You can type or paste the recipe.",
		"Les photos ne peuvent pas être lues pour le moment. Vous pouvez saisir ou coller la recette.")
	ErrImageStoreUnavailable = apperror.New(apperror.Unavailable, "image_store_unavailable",
		"Photos are unavailable at the moment. Please try again.", "Les photos sont indisponibles pour le moment. Veuillez réessayer.")
	ErrPhotoReadingFailed = apperror.New(apperror.UpstreamFailed, "photo_reading_failed",
		"Couldn't generate, try again", "Génération impossible, réessayez")
)
