package schema

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"framecall/server/internal/apperror"
)

// DescribeError converts a failure to read, decode or validate a request into
// an error that names its cause.
func DescribeError(err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.TooLarge, "body_too_large", fmt.Sprintf("request body exceeds %d bytes", tooLarge.Limit))
	}

	field, reason := findCause(err)
	if failure, ok := errors.AsType[*openapi3filter.RequestError](err); ok && failure.Parameter != nil {
		field = failure.Parameter.Name
	}
	return newFieldError(field, reason)
}

func findCause(err error) (field, reason string) {
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path, reason := describeViolation(violation)
		return strings.Join(path, "."), reason
	}
	if mismatch, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return mismatch.Field, "unexpected JSON " + mismatch.Value
	}
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return "", "malformed JSON: " + syntaxError.Error()
	}
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return "", "malformed JSON: unexpected end of input"
	}
	return "", err.Error()
}

// describeViolation descends through allOf, whose own error only says that one of its schemas failed.
func describeViolation(violation *openapi3.SchemaError) (path []string, reason string) {
	if cause, ok := errors.AsType[*openapi3.SchemaError](violation.Origin); ok {
		return describeViolation(cause)
	}
	return violation.JSONPointer(), violation.Reason
}

func newFieldError(field, reason string) *apperror.Error {
	return apperror.NewInvalidField(field, cmp.Or(field, "request")+": "+reason)
}
