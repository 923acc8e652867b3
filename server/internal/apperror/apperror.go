// Package apperror defines the errors that the API reports to its clients.
// Any other error is logged and reported without detail.
package apperror

import "time"

// Kind classifies an Error. The API maps each kind to one HTTP status.
type Kind int

// The kinds of Error.
const (
	Invalid Kind = iota + 1
	Unauthorized
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Internal
	Unavailable
)

// Error is a failure with a stable code that the app maps to the user's words.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Field names the request field that caused the error, if there is one.
	Field string
	// RetryAfter is the time until a RateLimited request can succeed.
	RetryAfter time.Duration
}

// New returns an Error. The message is sent to the client.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidField returns the error for a request field whose value is not allowed.
func NewInvalidField(field, message string) *Error {
	return New(Invalid, "invalid_request", message).WithField(field)
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is reports whether target has the same code, so that errors.Is matches the
// copies made by WithField and WithRetryAfter.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithField returns a copy of e that names a request field.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

// WithRetryAfter returns a copy of e that tells the client how long to wait.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}
