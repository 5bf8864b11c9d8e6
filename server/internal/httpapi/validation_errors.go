package httpapi

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"punnet/server/internal/apperror"
)

var (
	errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large",
		"The request is larger than the limit of %d MB.",
		"La requête dépasse la limite de %d\u00a0Mo.")
	// errIncompleteBody is a 5xx because the app retries those, and a broken upload must be sent again.
	errIncompleteBody = apperror.New(apperror.Unavailable, "incomplete_body",
		"The request didn’t arrive in full. Please try again.",
		"La requête n’est pas arrivée en entier. Veuillez réessayer.")
	errUnstorableText = apperror.New(apperror.Invalid, "unstorable_text",
		"The text contains a null character or isn’t valid UTF-8.",
		"Le texte contient un caractère nul ou n’est pas en UTF-8 valide.")
	errMalformedJSON = apperror.New(apperror.Invalid, "malformed_json",
		"The request body must be valid JSON, sent as application/json.",
		"Le corps de la requête doit être du JSON valide, envoyé en application/json.")

	errFieldRequired     = newFieldError("“%s” is required.", "«\u00a0%s\u00a0» est obligatoire.")
	errFieldEmpty        = newFieldError("“%s” can’t be empty.", "«\u00a0%s\u00a0» ne peut pas être vide.")
	errFieldTooShort     = newFieldError("“%s” needs at least %d characters.", "«\u00a0%s\u00a0» doit contenir au moins %d caractères.")
	errFieldTooLong      = newFieldError("“%s” can have at most %d characters.", "«\u00a0%s\u00a0» peut contenir au plus %d caractères.")
	errFieldTooFewItems  = newFieldError("“%s” needs %d or more entries.", "«\u00a0%s\u00a0» doit contenir au moins %d élément(s).")
	errFieldTooManyItems = newFieldError("“%s” can have at most %d entries.", "«\u00a0%s\u00a0» peut contenir au plus %d éléments.")
	errFieldNotAbove     = newFieldError("“%s” must be greater than %.10g.", "«\u00a0%s\u00a0» doit être supérieur à %.10g.")
	errFieldTooSmall     = newFieldError("“%s” must be at least %.10g.", "«\u00a0%s\u00a0» doit valoir au moins %.10g.")
	errFieldTooLarge     = newFieldError("“%s” must be at most %.10g.", "«\u00a0%s\u00a0» doit valoir au plus %.10g.")
	errFieldNotInEnum    = newFieldError("“%s” must be one of: %s.", "«\u00a0%s\u00a0» doit valoir l’une de ces valeurs\u00a0: %s.")
	errFieldMalformed    = newFieldError("“%s” has the wrong type or format.", "«\u00a0%s\u00a0» n’a pas le bon type ou le bon format.")
)

func newFieldError(english, french string) *apperror.Error {
	return apperror.New(apperror.Invalid, "invalid_field", english, french)
}

// describeValidationError names the field and the rule that a request broke.
func describeValidationError(err error) *apperror.Error {
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return errMalformedRequest
	}
	schemaError, hasSchemaError := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case requestError.Parameter == nil && hasSchemaError && len(schemaError.JSONPointer()) > 0:
		return describeSchemaError(strings.Join(schemaError.JSONPointer(), "."), schemaError)
	case requestError.Parameter == nil:
		return errMalformedJSON
	case hasSchemaError:
		return describeSchemaError(requestError.Parameter.Name, schemaError)
	case errors.Is(err, openapi3filter.ErrInvalidRequired), errors.Is(err, openapi3filter.ErrInvalidEmptyValue):
		return errFieldRequired.WithValues(requestError.Parameter.Name)
	default:
		return errFieldMalformed.WithValues(requestError.Parameter.Name)
	}
}

func describeSchemaError(field string, err *openapi3.SchemaError) *apperror.Error {
	schema := err.Schema
	switch err.SchemaField {
	case "required":
		return errFieldRequired.WithValues(field)
	case "minLength":
		if schema.MinLength == 1 {
			return errFieldEmpty.WithValues(field)
		}
		return errFieldTooShort.WithValues(field, schema.MinLength)
	case "maxLength":
		return errFieldTooLong.WithValues(field, *schema.MaxLength)
	case "minItems":
		return errFieldTooFewItems.WithValues(field, schema.MinItems)
	case "maxItems":
		return errFieldTooManyItems.WithValues(field, *schema.MaxItems)
	case "exclusiveMinimum":
		return errFieldNotAbove.WithValues(field, *schema.Min)
	case "minimum":
		return errFieldTooSmall.WithValues(field, *schema.Min)
	case "maximum":
		return errFieldTooLarge.WithValues(field, *schema.Max)
	case "enum":
		values := mapSlice(schema.Enum, func(value any) string { return fmt.Sprint(value) })
		return errFieldNotInEnum.WithValues(field, strings.Join(values, ", "))
	default:
		return errFieldMalformed.WithValues(field)
	}
}
