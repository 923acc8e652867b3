package auth

import (
	"net/mail"
	"strings"

	"framecall/server/internal/apperror"
)

// maxEmailBytes is the limit that SMTP sets on an address.
const maxEmailBytes = 254

var errInvalidEmail = apperror.New(apperror.Invalid, "invalid_email", "email is not a valid address").WithField("email")

// normalizeEmail returns the form of an address that identifies its account.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	// The parser also accepts "Name <address>", so its result must equal its input.
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", errInvalidEmail
	}
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") {
		return "", errInvalidEmail
	}
	return email, nil
}
