package auth

import "punnet/server/internal/apperror"

// Errors that sign-in reports to users.
var (
	ErrNotSignedIn = apperror.New(apperror.Unauthorized, "not_signed_in",
		"Please sign in again.",
		"Veuillez vous reconnecter.")
	ErrMalformedCode = apperror.New(apperror.Invalid, "malformed_code",
		"Enter the 6 digits from the e-mail.",
		"Saisissez les 6 chiffres reçus par e-mail.")
	ErrWrongCode = apperror.New(apperror.Invalid, "wrong_code",
		"That code isn’t right. Check the latest e-mail and try again.",
		"Ce code n’est pas le bon. Vérifiez le dernier e-mail et réessayez.")
	ErrExpiredCode = apperror.New(apperror.Invalid, "expired_code",
		"That code has expired or was already used. Ask for a new one.",
		"Ce code a expiré ou a déjà servi. Demandez-en un nouveau.")
	ErrTooManyAttempts = apperror.New(apperror.RateLimited, "too_many_code_attempts",
		"A code allows 5 attempts. Ask for a new one.",
		"Un code permet 5 essais. Demandez-en un nouveau.")
	ErrTooManyCodes = apperror.New(apperror.RateLimited, "too_many_codes",
		"We can send 5 codes an hour to one address. Please try again later.",
		"Nous pouvons envoyer 5 codes par heure à une même adresse. Réessayez plus tard.")
	ErrTooManyClientRequests = apperror.New(apperror.RateLimited, "too_many_sign_ins",
		"Too many sign-ins from this network in the last hour. Please try again later.",
		"Trop de connexions depuis ce réseau en une heure. Réessayez plus tard.")
	ErrMailUnavailable = apperror.New(apperror.Unavailable, "mail_unavailable",
		"We couldn’t send the e-mail. Please try again in a moment.",
		"Impossible d’envoyer l’e-mail. Réessayez dans un instant.")
)
