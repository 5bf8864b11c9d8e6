package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"punnet/server/internal/apperror"
	"punnet/server/internal/httpapi/generated"
)

var (
	errUnknownRoute = apperror.New(apperror.NotFound, "unknown_route",
		"This address isn’t part of the Punnet API.",
		"Cette adresse ne fait pas partie de l’API Punnet.")
	errMalformedRequest = apperror.New(apperror.Invalid, "malformed_request",
		"The request holds a value in the wrong format, such as an id that isn’t a UUID.",
		"La requête contient une valeur mal formée, par exemple un identifiant qui n’est pas un UUID.")
	errInternal = apperror.New(apperror.Internal, "internal_error",
		"Something went wrong on our side. Please try again.",
		"Un problème est survenu de notre côté. Veuillez réessayer.")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:        http.StatusBadRequest,
	apperror.Unauthorized:   http.StatusUnauthorized,
	apperror.Forbidden:      http.StatusForbidden,
	apperror.NotFound:       http.StatusNotFound,
	apperror.Conflict:       http.StatusConflict,
	apperror.Gone:           http.StatusGone,
	apperror.TooLarge:       http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:  http.StatusUnprocessableEntity,
	apperror.RateLimited:    http.StatusTooManyRequests,
	apperror.UpstreamFailed: http.StatusBadGateway,
	apperror.Unavailable:    http.StatusServiceUnavailable,
	apperror.Internal:       http.StatusInternalServerError,
}

// abortWithError renders err as {code, message}. Any error that is not an
// apperror.Error reaches the log only, and the client gets errInternal.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	userError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		userError = errInternal
	}
	c.AbortWithStatusJSON(statusByKind[userError.Kind], generated.Error{
		Code:    userError.Code,
		Message: userError.Message.In(getLocale(c).Language),
	})
}
