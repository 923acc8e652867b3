package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/auth"
	"framecall/server/internal/config"
	"framecall/server/internal/ratelimit"
)

const email = "alex@example.com"

// startServer marks the test as parallel and starts a server.
func startServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t, options...)
}

// trustLoopbackProxy lets a test choose its client's IP address with X-Forwarded-For.
func trustLoopbackProxy(settings *config.Server) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

func postCodeRequest(client *apitest.Client, address string) *apitest.Response {
	return client.Post("/auth/code", apitest.Object{"email": address})
}

func TestKnownAndUnknownAddressesGetTheSameAnswer(t *testing.T) {
	server := startServer(t)

	known := postCodeRequest(server.Client, server.CreateUser("Alex").Email).RequireStatus(http.StatusAccepted)
	unknown := postCodeRequest(server.Client, "nobody@example.com").RequireStatus(http.StatusAccepted)

	assert.Equal(t, known.Body, unknown.Body)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := startServer(t)
	addresses := []string{
		"", "alex", "alex@", "alex@example", "a b@example.com", "Alex <alex@example.com>",
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", strings.Repeat("a", 250) + "@example.com",
	}

	for _, address := range addresses {
		postCodeRequest(server.Client, address).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidEmail)
	}
}

func TestEarlyResendSaysHowLongToWait(t *testing.T) {
	server := startServer(t)
	postCodeRequest(server.Client, email)
	server.Clock.Advance(45 * time.Second)

	response := postCodeRequest(server.Client, email)

	refusal := response.RequireError(http.StatusTooManyRequests, openapi.ErrorCodeCodeRequestedTooOften)
	assert.Equal(t, new(15), refusal.RetryAfterSeconds)
	assert.Equal(t, "15", response.Header.Get("Retry-After"))
}

func TestRefusedResendKeepsTheCodeValid(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	postCodeRequest(server.Client, email).RequireStatus(http.StatusTooManyRequests)

	postCode(server.Client, code).RequireStatus(http.StatusOK)
}

func TestResendReplacesThePreviousCode(t *testing.T) {
	server := startServer(t)
	previousCode := server.RequestCode(email)
	server.Clock.Advance(time.Minute)

	server.RequestCode(email)

	requireInvalidCode(postCode(server.Client, previousCode))
}

func TestConcurrentRequestsCreateOneCode(t *testing.T) {
	server := startServer(t)

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return postCodeRequest(server.Client, email) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusTooManyRequests: 9}, actual)
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	server := startServer(t)
	for range 5 {
		postCodeRequest(server.Client, email).RequireStatus(http.StatusAccepted)
		server.Clock.Advance(time.Minute)
	}

	refusal := postCodeRequest(server.Client, email).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeCodeRequestedTooOften)

	assert.Equal(t, new(55*60), refusal.RetryAfterSeconds)
}

func TestIPAddressGetsAThousandCodesAnHour(t *testing.T) {
	server := startServer(t)
	for range 999 {
		require.NoError(t, ratelimit.Record(server.DB, auth.RequestsPerIP, "127.0.0.1", server.Clock.Now()))
	}

	postCodeRequest(server.Client, "jo@example.com").RequireStatus(http.StatusAccepted)
	postCodeRequest(server.Client, email).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeCodeRequestedTooOften)
}
