package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/mail/mailtest"
)

func waitForFailedTask(t *testing.T, server *apitest.Server) {
	t.Helper()
	apitest.WaitUntil(t, "a task fails", func() bool { return strings.Contains(server.ReadLogs(), "task failed") })
}

func waitUntilAllCodesAreSent(t *testing.T, server *apitest.Server) {
	t.Helper()
	apitest.WaitUntil(t, "no code is unsent", func() bool {
		return databasetest.CountRows(t, server.DB.Where("code_hmac IS NULL"), "sign_in_codes") == 0
	})
}

func TestEmailFollowsAcceptLanguage(t *testing.T) {
	server := startServer(t)
	expectedTexts := map[string]string{"de-AT": "10 Minuten gültig", "en-GB": "valid for 10 minutes", "ja": "valid for 10 minutes"}

	for acceptLanguage, expected := range expectedTexts {
		address := strings.ToLower(acceptLanguage) + "@example.com"
		postCodeRequest(server.WithHeader("Accept-Language", acceptLanguage), address)
		server.WaitForCode(address, 0)
		assert.Contains(t, server.Mail.ListMessages(address)[0].Body, expected)
	}
}

func TestCodeIsStoredAsAnHMAC(t *testing.T) {
	server := startServer(t)
	code := server.RequestCode(email)
	waitUntilAllCodesAreSent(t, server)

	var stored []byte
	require.NoError(t, server.DB.Raw("SELECT code_hmac FROM sign_in_codes").Row().Scan(&stored))

	assert.Len(t, stored, 32)
	assert.NotContains(t, string(stored), code)
}

func TestCodeArrivesWithItsFullLifetimeOnceSMTPIsBack(t *testing.T) {
	smtp := apitest.NewProxy(t)
	server := startServer(t, smtp.InterceptSMTP)
	smtp.Stop()
	postCodeRequest(server.Client, email).RequireStatus(http.StatusAccepted)
	waitForFailedTask(t, server)
	server.Clock.Advance(30 * time.Minute)

	smtp.Resume()

	code := server.WaitForCode(email, 0)
	server.Clock.Advance(9 * time.Minute)
	postCode(server.Client, code).RequireStatus(http.StatusOK)
}

func TestAttemptsBeforeDeliveryDoNotCountAgainstTheCode(t *testing.T) {
	server := startServer(t)
	server.Mail.SetRecipientStatus(mailtest.StatusTemporaryFailure)
	postCodeRequest(server.Client, email).RequireStatus(http.StatusAccepted)
	postWrongCodes(server.Client, 5)

	server.Mail.SetRecipientStatus(mailtest.StatusAccepted)

	postCode(server.Client, server.WaitForCode(email, 0)).RequireStatus(http.StatusOK)
}

func TestCodeArrivesOnceRedisIsBack(t *testing.T) {
	redis := apitest.NewProxy(t)
	server := startServer(t, redis.InterceptRedis)
	redis.Stop()
	postCodeRequest(server.Client, email).RequireStatus(http.StatusAccepted)

	redis.Resume()

	postCode(server.Client, server.WaitForCode(email, 0)).RequireStatus(http.StatusOK)
}

func TestRejectedAddressIsNotRetried(t *testing.T) {
	server := startServer(t)
	server.Mail.SetRecipientStatus(mailtest.StatusUnknownRecipient)

	postCodeRequest(server.Client, email).RequireStatus(http.StatusAccepted)

	waitUntilAllCodesAreSent(t, server)
	assert.Equal(t, 1, server.Mail.CountAttempts())
}

func TestLogsHoldNoAddressCodeOrToken(t *testing.T) {
	server := startServer(t)
	server.Mail.SetRecipientStatus(mailtest.StatusTemporaryFailure)
	postCodeRequest(server.Client, email)
	waitForFailedTask(t, server)
	server.Mail.SetRecipientStatus(mailtest.StatusAccepted)
	code := server.WaitForCode(email, 0)
	postCode(server.Client, code).RequireStatus(http.StatusOK)
	token := server.CreateUser("Jo").Token

	server.Stop()

	assert.NotContains(t, server.ReadLogs(), email)
	assert.NotContains(t, server.ReadLogs(), token)
	assert.NotRegexp(t, `\b`+code+`\b`, server.ReadLogs())
}

func TestCronRemovesOnlyExpiredCodes(t *testing.T) {
	server := startServer(t)
	server.RequestCode("jo@example.com")
	server.Clock.Advance(10 * time.Minute)
	server.RequestCode(email)
	waitUntilAllCodesAreSent(t, server)

	server.RunPeriodicJobs()

	var remaining []string
	require.NoError(t, server.DB.Table("sign_in_codes").Pluck("email", &remaining).Error)
	assert.Equal(t, []string{email}, remaining)
}
