package progress

import "punnet/server/internal/apperror"

// ErrInvalidCursor reports a cursor that this package did not produce.
var ErrInvalidCursor = apperror.New(apperror.Invalid, "invalid_cursor",
	"That page is no longer available. Refresh and try again.",
	"Cette page n’est plus disponible. Actualisez, puis réessayez.")
