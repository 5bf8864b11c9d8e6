package instacart

import "punnet/server/internal/apperror"

// Errors that the Instacart service reports to users.
var (
	ErrDisabled = apperror.New(apperror.NotFound, "instacart_disabled",
		"Shopping with Instacart isn’t available.",
		"Les achats avec Instacart ne sont pas disponibles.")
	ErrUnsupportedRegion = apperror.New(apperror.Forbidden, "instacart_region",
		"Instacart is available in the US and Canada only.",
		"Instacart n’est disponible qu’aux États-Unis et au Canada.")
	ErrListChanged = apperror.New(apperror.Conflict, "instacart_list_changed",
		"These items are no longer on the list to buy.",
		"Ces articles ne sont plus à acheter sur la liste.")
	ErrUnreachable = apperror.New(apperror.UpstreamFailed, "instacart_unreachable",
		"Couldn't reach Instacart",
		"Impossible de joindre Instacart")
	ErrTooManyLinks = apperror.New(apperror.RateLimited, "too_many_instacart_links",
		"You can send 60 different lists an hour to Instacart. Please try again later.",
		"Vous pouvez envoyer 60 listes différentes par heure à Instacart. Réessayez plus tard.")
)
