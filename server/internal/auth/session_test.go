package auth_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
)

const day = 24 * time.Hour

func requireSignedOut(client *apitest.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func refreshSession(client *apitest.Client) *apitest.Client {
	session := apitest.Decode[openapi.Session](client.Post("/auth/refresh", nil).RequireStatus(http.StatusOK))
	return client.WithToken(session.Token)
}

func TestSignOutInvalidatesEveryTokenOfTheSession(t *testing.T) {
	server := startServer(t)
	alex := server.CreateSession(email)
	server.Clock.Advance(day)
	refreshed := refreshSession(alex.Client)

	alex.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireSignedOut(alex.Client)
	requireSignedOut(refreshed)
}

func TestSignOutKeepsOtherDevicesSignedIn(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.CreateSession(email), server.CreateSession(email)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestUnusedTokenExpiresAfterNinetyDays(t *testing.T) {
	server := startServer(t)
	alex := server.CreateSession(email)

	server.Clock.Advance(90 * day)

	requireSignedOut(alex.Client)
}

func TestActivePlayerIsNotSignedOutByExpiry(t *testing.T) {
	server := startServer(t)
	client := server.CreateSession(email).Client

	for range 5 {
		server.Clock.Advance(89 * day)
		server.RunPeriodicJobs()
		client = refreshSession(client)
	}

	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestCronRemovesExpiredSessions(t *testing.T) {
	server := startServer(t)
	server.CreateSession(email)
	server.Clock.Advance(90 * day)

	server.RunPeriodicJobs()

	assert.Zero(t, databasetest.CountRows(t, server.DB, "sessions"))
}

func TestSuspensionInvalidatesATokenAtOnce(t *testing.T) {
	server := startServer(t)
	alex := server.CreateSession(email)

	suspendUsers(t, server)

	requireSignedOut(alex.Client)
}

func TestTokenThatTheServerDidNotIssueIsRefused(t *testing.T) {
	server := startServer(t)
	secret := []byte(server.Config.JWTSecret)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.CreateSession(email).Token, claims)
	require.NoError(t, err)
	claimsWithoutExpiry := maps.Clone(claims)
	delete(claimsWithoutExpiry, "exp")
	testCases := map[string]struct {
		method jwt.SigningMethod
		claims jwt.MapClaims
		key    any
	}{
		"another key":       {jwt.SigningMethodHS256, claims, []byte("another key")},
		"another algorithm": {jwt.SigningMethodHS512, claims, secret},
		"no signature":      {jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType},
		"no expiry":         {jwt.SigningMethodHS256, claimsWithoutExpiry, secret},
	}

	for name, testCase := range testCases {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)
		assert.Equal(t, http.StatusUnauthorized, server.WithToken(token).Get("/me").Status, name)
	}
}
