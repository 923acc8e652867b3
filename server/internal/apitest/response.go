package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
)

var loadSchemaRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := schema.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document.T)
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb      testing.TB
	request *http.Request
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.Status, "response body: %.1000s", r.Body)
	return r
}

// RequireError stops the test unless the response is the expected error, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.tb.Helper()
	body := Decode[openapi.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.tb, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// Decode returns the JSON body of response.
func Decode[Body any](response *Response) Body {
	response.tb.Helper()
	var body Body
	require.NoError(response.tb, json.Unmarshal(response.Body, &body), "response body: %.1000s", response.Body)
	return body
}

func (r *Response) validateAgainstSchema() error {
	router, err := loadSchemaRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(r.request)
	if errors.Is(err, routers.ErrPathNotFound) || errors.Is(err, routers.ErrMethodNotAllowed) {
		return nil
	}
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(r.request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: route, PathParams: pathParameters},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
	})
}
