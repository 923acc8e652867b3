package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/config"
	"framecall/server/internal/mail"
	"framecall/server/internal/mail/mailtest"
)

var sampleMessage = mail.Message{To: "alex@example.com", Subject: "Your code", Body: "Grüße\n"}

func sendSampleMessage(t *testing.T, settings config.SMTP) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), sampleMessage)
}

func TestMessageArrivesUnchanged(t *testing.T) {
	relay := mailtest.NewServer(t)

	require.NoError(t, sendSampleMessage(t, relay.Settings))

	assert.Equal(t, []mail.Message{sampleMessage}, relay.ListMessages(sampleMessage.To))
}

func TestSenderAuthenticatesWithItsCredentials(t *testing.T) {
	settings := mailtest.NewServer(t).Settings
	settings.Username, settings.Password = mailtest.Username, "wrong"
	require.ErrorContains(t, sendSampleMessage(t, settings), "535")

	settings.Password = mailtest.Password

	assert.NoError(t, sendSampleMessage(t, settings))
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	relay := mailtest.NewServer(t)

	for _, mode := range []string{"starttls", "tls"} {
		relay.Settings.TLSMode = mode
		require.Error(t, sendSampleMessage(t, relay.Settings), mode)
	}

	assert.Zero(t, relay.CountAttempts())
}

func TestUnknownRecipientIsAPermanentFailure(t *testing.T) {
	relay := mailtest.NewServer(t)
	relay.SetRecipientStatus(mailtest.StatusUnknownRecipient)

	assert.ErrorIs(t, sendSampleMessage(t, relay.Settings), mail.ErrRecipientRejected)
}

func TestTemporaryRefusalCanBeRetried(t *testing.T) {
	relay := mailtest.NewServer(t)
	relay.SetRecipientStatus(mailtest.StatusTemporaryFailure)

	err := sendSampleMessage(t, relay.Settings)

	require.ErrorContains(t, err, "SMTP status 451")
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestUnknownTLSModeIsRefused(t *testing.T) {
	_, err := mail.NewSMTPSender(config.SMTP{From: "no-reply@framecall.example", TLSMode: "ssl"})

	assert.ErrorContains(t, err, "SMTP_TLS")
}
