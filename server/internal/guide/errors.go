package guide

import "punnet/server/internal/apperror"

// Errors that the guide service reports to users.
var (
	ErrUnknownQuery = apperror.New(apperror.NotFound, "unknown_guide_query",
		"We don’t have a guide for that yet.",
		"Nous n’avons pas encore de guide pour ce produit.")
	ErrNotFound = apperror.New(apperror.NotFound, "guide_not_found",
		"This guide is no longer saved.",
		"Ce guide n’est plus enregistré.")
	ErrTooManyGuides = apperror.New(apperror.RateLimited, "too_many_guides",
		"You can generate 60 guides an hour. Please try again later.",
		"Vous pouvez créer 60 guides par heure. Réessayez plus tard.")
)
