package schema

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"framecall/server/internal/apperror"
)

// batchOperations names the operations whose handler validates the body with DecodeBatch.
var batchOperations = map[string]bool{"putMatches": true, "putBreaks": true}

// ValidateRequest checks request against its route. It calls authenticate first
// if the operation is private, and returns that function's error unchanged.
func ValidateRequest(request *http.Request, route *routers.Route, pathParameters map[string]string, authenticate func() error) error {
	var authenticationError error
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		Route:      route,
		PathParams: pathParameters,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: batchOperations[route.Operation.OperationID],
			KeepValidatedValue: true,
			AuthenticationFunc: func(context.Context, *openapi3filter.AuthenticationInput) error {
				authenticationError = authenticate()
				return authenticationError
			},
		},
	})
	if authenticationError != nil {
		return authenticationError
	}
	if err != nil {
		return DescribeError(err)
	}

	if route.Operation.RequestBody == nil {
		return nil
	}
	if err := checkJSONSyntax(request); err != nil {
		return DescribeError(err)
	}
	if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
		if path, isFound := findNUL(body.ValidatedValue()); isFound {
			return newNULError(path)
		}
	}
	return nil
}

// checkJSONSyntax finds text after the body's first JSON value, which the decoders ignore.
func checkJSONSyntax(request *http.Request) error {
	// The validator sets GetBody unless the body is empty.
	if request.GetBody == nil {
		return nil
	}
	body, err := request.GetBody()
	if err != nil {
		return err
	}
	content, err := io.ReadAll(body)
	if err != nil || json.Valid(content) {
		return err
	}
	return json.Unmarshal(content, new(any))
}

// findNUL returns the path of a string in a JSON value that holds U+0000, which PostgreSQL rejects.
func findNUL(value any) (path []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0)
	case []any:
		for index, element := range value {
			if path, isFound := findNUL(element); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for name, member := range value {
			if path, isFound := findNUL(member); isFound {
				return append([]string{name}, path...), true
			}
		}
	}
	return nil, false
}

func newNULError(path []string) *apperror.Error {
	return newFieldError(strings.Join(path, "."), "must not contain the NUL character")
}
