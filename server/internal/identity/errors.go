package identity

import "punnet/server/internal/apperror"

// Errors that sign-in with a provider reports to users.
var (
	ErrProviderDisabled = apperror.New(apperror.NotFound, "provider_disabled",
		"This way of signing in isn’t available. Use your e-mail instead.",
		"Ce mode de connexion n’est pas disponible. Utilisez plutôt votre e-mail.")
	ErrInvalidCredential = apperror.New(apperror.Unauthorized, "invalid_identity_token",
		"We couldn’t verify that sign-in. Please try again.",
		"Impossible de vérifier cette connexion. Veuillez réessayer.")
	ErrMissingEmail = apperror.New(apperror.Unprocessable, "identity_without_email",
		"That account didn’t share an e-mail address. Use your e-mail instead.",
		"Ce compte n’a pas communiqué d’adresse e-mail. Utilisez plutôt votre e-mail.")
	ErrExpiredLink = apperror.New(apperror.Gone, "expired_link",
		"That sign-in took too long. Please start again.",
		"Cette connexion a pris trop de temps. Veuillez recommencer.")
	ErrAppleUnreachable = apperror.New(apperror.UpstreamFailed, "apple_unreachable",
		"Couldn’t reach Apple. Try again, or use your e-mail.",
		"Impossible de joindre Apple. Réessayez ou utilisez votre e-mail.")
)
