package account

import "punnet/server/internal/apperror"

// Errors that the account service reports to users.
var (
	ErrInvalidEmail = apperror.New(apperror.Invalid, "invalid_email",
		"Enter an e-mail address like name@example.com.",
		"Saisissez une adresse e-mail du type nom@exemple.fr.")
	ErrEmptyDisplayName = apperror.New(apperror.Invalid, "empty_display_name",
		"Enter a name of 1 to 40 characters.",
		"Saisissez un nom de 1 à 40 caractères.")
	ErrUnknownRegion = apperror.New(apperror.Invalid, "unknown_region",
		"The region must be a two-letter country code, such as CA.",
		"La région doit être un code pays de deux lettres, par exemple CA.")
	ErrUnknownTimeZone = apperror.New(apperror.Invalid, "unknown_time_zone",
		"The time zone must be a name such as Europe/London.",
		"Le fuseau horaire doit être un nom tel que Europe/Paris.")
)
