// Package schema validates requests against openapi.yaml.
package schema

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"framecall/server"
)

// Years outside this range are mistakes, and some of them have no JSON encoding in UTC.
const (
	minYear = 1900
	maxYear = 9000
)

const uuidPattern = `^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// Document is the parsed OpenAPI description.
type Document struct {
	*openapi3.T
	routes map[routeKey]*routers.Route
}

type routeKey struct {
	method  string
	pattern string
}

var loadOnce = sync.OnceValues(parseDocument)

// Load returns the embedded description, which is parsed once and must not be modified.
func Load() (*Document, error) {
	return loadOnce()
}

// FindRoute returns the operation of a Gin path pattern such as /venues/:id, or nil.
func (d *Document) FindRoute(method, pattern string) *routers.Route {
	return d.routes[routeKey{method, pattern}]
}

func parseDocument() (*Document, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(uuidPattern))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))

	description, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := description.Validate(context.Background()); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}

	routes := map[routeKey]*routers.Route{}
	for path, item := range description.Paths.Map() {
		pattern := pathParameterPattern.ReplaceAllString(path, ":$1")
		for method, operation := range item.Operations() {
			routes[routeKey{method, pattern}] = &routers.Route{
				Spec: description, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return &Document{T: description, routes: routes}, nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			return errors.New("not a valid RFC 3339 value")
		}
		if parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("the year must be between %d and %d", minYear, maxYear)
		}
		// Parse accepts zone offsets, such as +24:00, that cannot be encoded again.
		if _, err := parsed.MarshalJSON(); err != nil {
			return errors.New("the zone offset is out of range")
		}
		return nil
	})
}
