package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/config"
)

// startServer marks the test as parallel and starts a server.
func startServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t, options...)
}

func TestOnlyHealthAndSignInArePublic(t *testing.T) {
	var publicIDs []string
	for _, operation := range apitest.ListOperations(t) {
		if !operation.IsPrivate {
			publicIDs = append(publicIDs, operation.ID)
		}
	}

	assert.ElementsMatch(t, []string{"getHealth", "requestSignInCode", "verifySignInCode"}, publicIDs)
}

func TestEveryPrivateOperationRequiresAValidToken(t *testing.T) {
	server := startServer(t)
	signedOut := server.CreateUser("Alex")
	signedOut.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	for _, operation := range apitest.ListOperations(t) {
		if !operation.IsPrivate {
			continue
		}
		for _, token := range []string{"", "not-a-token", signedOut.Token} {
			request := apitest.Request{Operation: operation, Client: server.WithToken(token), PathID: uuid.NewString()}
			assert.Equal(t, http.StatusUnauthorized, request.Do().Status, "%s with token %q", operation.ID, token)
		}
	}
}

func TestUnknownOperationHasTheErrorBody(t *testing.T) {
	startServer(t).Get("/unknown").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRefusalNamesItsCause(t *testing.T) {
	alex := startServer(t).CreateUser("Alex")
	responsesByExpectedMessage := map[string]*apitest.Response{
		"request: malformed JSON: unexpected end of input":                     alex.Post("/auth/code", []byte(`{"email": `)),
		"request: malformed JSON: invalid character '}' after top-level value": alex.Put("/sync/breaks", []byte(`{"breaks": []}}`)),
		`email: property "email" is missing`:                                   alex.Post("/auth/code", apitest.Object{}),
		"email: must not contain the NUL character":                            alex.Post("/auth/code", apitest.Object{"email": "a\x00@example.com"}),
		"radius: number must be at most 50":                                    alex.Get("/venues?lat=53&lng=0&radius=51"),
	}

	for expected, response := range responsesByExpectedMessage {
		assert.Equal(t, expected, response.RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest).Message)
	}
}

func TestMemberInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	alex := startServer(t).CreateUser("Alex")
	body := `{"displayName": "Alex", "country": "UK", "COUNTRY": "FR", "skill": "club", "openToPlay": true}`

	user := apitest.Decode[openapi.User](alex.Put("/me", []byte(body)).RequireStatus(http.StatusOK))

	assert.Equal(t, new(openapi.CountryUK), user.Country)
}

func TestCORSAllowsOnlyTheConfiguredOrigins(t *testing.T) {
	const allowedOrigin = "https://preview.example"
	server := startServer(t, func(settings *config.Server) { settings.AllowedOrigins = []string{allowedOrigin} })

	allowed := server.WithHeader("Origin", allowedOrigin).Do(http.MethodOptions, "/me", nil)
	refused := server.WithHeader("Origin", "https://other.example").Do(http.MethodOptions, "/me", nil)

	assert.Equal(t, allowedOrigin, allowed.Header.Get("Access-Control-Allow-Origin"))
	assert.Empty(t, refused.Header.Get("Access-Control-Allow-Origin"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	server := startServer(t)
	alex := server.CreateUser("Alex")
	alex.UploadMatches(apitest.NewMatch(5, server.Clock.Now()))

	response, err := alex.WithHeader("Accept-Encoding", "gzip").Send(http.MethodGet, "/sync/changes", nil)

	if assert.NoError(t, err) {
		assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	}
}

func TestRequestLogOmitsTheQueryString(t *testing.T) {
	server := startServer(t)
	server.CreateUser("Alex").Get("/venues?lat=53.3811&lng=-1.4701&radius=10")

	server.Stop()

	assert.Contains(t, server.ReadLogs(), `"route":"/venues"`)
	assert.NotContains(t, server.ReadLogs(), "-1.4701")
}
