package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

const wrongCode = "wrong"

func postCode(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/auth/verify", apitest.Object{"email": email, "code": code})
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidCode)
}

func requireTooManyAttempts(response *apitest.Response) {
	response.RequireError(http.StatusTooManyRequests, openapi.ErrorCodeTooManyAttempts)
}

func postWrongCodes(client *apitest.Client, attemptCount int) {
	for range attemptCount {
		requireInvalidCode(postCode(client, wrongCode))
	}
}

func newClientAt(server *apitest.Server, ipAddress string) *apitest.Client {
	return server.WithHeader("X-Forwarded-For", ipAddress)
}

func suspendUsers(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE users SET suspended_at = ?", server.Clock.Now()).Error)
}

func TestFirstSignInCreatesAnAccountWithoutAProfile(t *testing.T) {
	server := startServer(t)

	alex := server.SignIn(email)

	expected := openapi.User{ID: alex.ID, Email: email, CreatedAt: server.Clock.Now()}
	assert.Equal(t, expected, apitest.Decode[openapi.User](alex.Get("/me")))
}

func TestCaseAndSurroundingSpacesNameOneAccount(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, server.SignIn(" Alex@Example.com ").ID, server.SignIn("alex@example.com").ID)
}

func TestSpacesInACodeAreIgnored(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	postCode(server.Client, code[:3]+" "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	server := startServer(t)

	requireInvalidCode(postCode(server.Client, server.RequestCode("jo@example.com")))
}

func TestCodeWorksOnceUnderConcurrentAttempts(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return postCode(server.Client, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, actual)
}

func TestCodeIsValidJustUnderTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	server.Clock.Advance(10*time.Minute - time.Second)

	postCode(server.Client, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	server.Clock.Advance(10 * time.Minute)

	requireInvalidCode(postCode(server.Client, code))
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	postWrongCodes(server.Client, 4)

	postCode(server.Client, code).RequireStatus(http.StatusOK)
}

func TestFiveConcurrentFailuresInvalidateTheCode(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)

	apitest.CountStatuses(5, func(int) *apitest.Response { return postCode(server.Client, wrongCode) })

	requireInvalidCode(postCode(server.Client, code))
}

func TestTwentyFailuresLockOutOnlyThatIPAddress(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)
	postWrongCodes(newClientAt(server, "192.0.2.1"), 20)
	code := server.RequestCode(email)

	requireTooManyAttempts(postCode(newClientAt(server, "192.0.2.1"), code))
	postCode(newClientAt(server, "192.0.2.2"), code).RequireStatus(http.StatusOK)
}

func TestAddressesOfOneIPv6PrefixShareTheirLimit(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)

	postWrongCodes(newClientAt(server, "2001:db8::1"), 20)

	requireTooManyAttempts(postCode(newClientAt(server, "2001:db8::2"), wrongCode))
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := startServer(t)

	postWrongCodes(newClientAt(server, "192.0.2.1"), 20)

	requireTooManyAttempts(postCode(newClientAt(server, "192.0.2.2"), wrongCode))
}

func TestHundredFailuresLockOutEveryIPAddress(t *testing.T) {
	server := startServer(t, trustLoopbackProxy)

	for index := range 5 {
		postWrongCodes(newClientAt(server, fmt.Sprint("192.0.2.", index)), 20)
	}

	requireTooManyAttempts(postCode(server.Client, server.RequestCode(email)))
}

func TestLockoutEndsAfterADay(t *testing.T) {
	server := startServer(t)
	postWrongCodes(server.Client, 20)

	server.Clock.Advance(24 * time.Hour)

	postCode(server.Client, server.RequestCode(email)).RequireStatus(http.StatusOK)
}

func TestSuspendedUserCannotSignIn(t *testing.T) {
	server := startServer(t)
	server.CreateSession(email)

	suspendUsers(t, server)

	postCode(server.Client, server.RequestCode(email)).RequireError(http.StatusForbidden, openapi.ErrorCodeAccountSuspended)
}
