package product

import "punnet/server/internal/apperror"

// Errors that the API reports.
var (
	ErrNotFound = apperror.New(apperror.NotFound, "product_not_found",
		"Product not found", "Produit introuvable")
	ErrInvalidBarcode = apperror.New(apperror.Invalid, "invalid_barcode",
		"That isn’t a barcode. Enter the digits printed under the bars.",
		"Ce n’est pas un code-barres. Saisissez les chiffres imprimés sous les barres.")
	ErrInvalidQuery = apperror.New(apperror.Invalid, "invalid_product_query",
		"Send either a barcode or a name to search for.", "Envoyez soit un code-barres, soit un nom à rechercher.")
	ErrInvalidScan = apperror.New(apperror.Invalid, "invalid_scan",
		"A scan needs either a barcode or a product.", "Un scan nécessite soit un code-barres, soit un produit.")
	ErrInvalidCursor = apperror.New(apperror.Invalid, "invalid_cursor",
		"That page is no longer available. Refresh and try again.",
		"Cette page n’est plus disponible. Actualisez, puis réessayez.")
	ErrUnknownFood = apperror.New(apperror.Invalid, "unknown_food",
		"We don’t know that food. Choose another.", "Nous ne connaissons pas cet aliment. Choisissez-en un autre.")
	ErrGenericProduct = apperror.New(apperror.Invalid, "generic_product",
		"A generic food can’t be matched to another food.",
		"Un aliment générique ne peut pas être associé à un autre aliment.")
)
