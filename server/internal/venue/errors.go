package venue

import "framecall/server/internal/apperror"

// The errors of the directory's rules.
var (
	ErrNotFound         = apperror.New(apperror.NotFound, "not_found", "no venue has this id")
	ErrNotEditable      = apperror.New(apperror.Forbidden, "forbidden", "only the user who added the venue can edit it")
	ErrOutsideCountry   = apperror.New(apperror.Invalid, "outside_country", "lat and lng are outside the stated country")
	ErrDuplicate        = apperror.New(apperror.Conflict, "duplicate_venue", "a venue with a similar name is within 100 m")
	ErrDetailAlreadySet = apperror.New(apperror.Conflict, "detail_already_set", "the field already has another value")
	ErrAlreadyConfirmed = apperror.New(apperror.Conflict, "already_confirmed_today", "the user already confirmed the venue today")
)

// DuplicateError is ErrDuplicate together with the venue that caused it.
type DuplicateError struct {
	Existing Nearby
}

func (e *DuplicateError) Error() string {
	return ErrDuplicate.Error()
}

// Unwrap returns ErrDuplicate.
func (e *DuplicateError) Unwrap() error {
	return ErrDuplicate
}
