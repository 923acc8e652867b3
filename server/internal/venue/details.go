package venue

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/border"
	"framecall/server/internal/geo"
)

// These limits equal those of VenueInput in openapi.yaml, which imports bypass.
const (
	maxNameLength    = 100
	maxAddressLength = 200
	maxPhoneLength   = 30
	maxTableCount    = 200
)

var threeDigitsPattern = regexp.MustCompile(`\d.*\d.*\d`)

// Details are the fields of a venue that a user or an import supplies.
type Details struct {
	Name    string
	Address string
	Country string
	geo.Point
	Tables *int
	Phone  *string
}

// Normalize returns d with each text on a single line, or an error for the first invalid field.
func (d Details) Normalize() (Details, error) {
	d.Name = NormalizeText(d.Name)
	d.Address = NormalizeText(d.Address)
	d.Point = d.FlushToZero()
	if d.Phone != nil {
		d.Phone = new(NormalizeText(*d.Phone))
	}
	if err := d.validate(); err != nil {
		return Details{}, err
	}
	return d, nil
}

func (d Details) validate() error {
	switch {
	case d.Name == "":
		return apperror.NewInvalidField("name", "name is empty")
	case utf8.RuneCountInString(d.Name) > maxNameLength:
		return apperror.NewInvalidField("name", fmt.Sprintf("name exceeds %d characters", maxNameLength))
	case utf8.RuneCountInString(d.Address) > maxAddressLength:
		return apperror.NewInvalidField("address", fmt.Sprintf("address exceeds %d characters", maxAddressLength))
	case d.Tables != nil && !IsValidTableCount(*d.Tables):
		return apperror.NewInvalidField("tables", fmt.Sprintf("tables is %d, expected 1 to %d", *d.Tables, maxTableCount))
	case d.Phone != nil && !IsValidPhone(*d.Phone):
		return apperror.NewInvalidField("phone", fmt.Sprintf("phone needs at least 3 digits and at most %d characters", maxPhoneLength))
	}

	if country, found := border.FindCountry(d.Point); !found || country != d.Country {
		return ErrOutsideCountry.WithField("country")
	}
	return nil
}

// IsValidTableCount reports whether tableCount is allowed as Details.Tables.
func IsValidTableCount(tableCount int) bool {
	return tableCount >= 1 && tableCount <= maxTableCount
}

// IsValidPhone reports whether phone is allowed as Details.Phone.
func IsValidPhone(phone string) bool {
	return utf8.RuneCountInString(phone) <= maxPhoneLength && threeDigitsPattern.MatchString(phone)
}

// NormalizeText trims text, composes its accents, and replaces each run of
// white space or control characters with one space.
func NormalizeText(text string) string {
	words := strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return strings.Join(words, " ")
}
