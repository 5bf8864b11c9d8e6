// Package apperror defines the errors that the API reports to users.
package apperror

import (
	"fmt"

	"punnet/server/internal/locale"
)

// Kind classifies an error. The HTTP layer maps each kind to one status code.
type Kind int

// Error kinds.
const (
	Invalid Kind = iota + 1
	Unauthorized
	Forbidden
	NotFound
	Conflict
	Gone
	TooLarge
	Unprocessable
	RateLimited
	UpstreamFailed
	Unavailable
	Internal
)

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Kind    Kind
	Code    string
	Message locale.Text
}

// New declares an error with a snake_case code and its English and French messages.
func New(kind Kind, code, english, french string) *Error {
	return &Error{Kind: kind, Code: code, Message: locale.Text{EN: english, FR: french}}
}

// Error returns the code, which holds no user data and is therefore safe to log.
func (e *Error) Error() string {
	return e.Code
}

// Is makes errors.Is compare by code, so that a formatted copy equals its template.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithValues returns a copy whose messages are formatted with values, as by fmt.Sprintf.
func (e *Error) WithValues(values ...any) *Error {
	return New(e.Kind, e.Code, fmt.Sprintf(e.Message.EN, values...), fmt.Sprintf(e.Message.FR, values...))
}
