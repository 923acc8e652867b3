package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/config"
)

func setRequiredVariables(t *testing.T) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres://db.example/snooker")
	t.Setenv("REDIS_URL", "redis://cache.example")
	t.Setenv("JWT_SECRET", strings.Repeat("s", 32))
	t.Setenv("SMTP_HOST", "mail.example")
	t.Setenv("MAIL_FROM", "no-reply@framecall.example")
}

func TestSMTPRequiresSTARTTLSByDefault(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("SMTP_TLS", "")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "starttls", settings.SMTP.TLSMode)
}

func TestRedisNamespaceDefaultsToTheDatabaseName(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("REDIS_NAMESPACE", "")

	settings, err := config.LoadStores()

	require.NoError(t, err)
	assert.Equal(t, "framecall:snooker", settings.RedisNamespace)
}

func TestInvalidSettingIsNamedInTheError(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_URL":      "",
		"REDIS_URL":         "",
		"SMTP_HOST":         "",
		"MAIL_FROM":         "",
		"JWT_SECRET":        strings.Repeat("s", 31),
		"PUSH_DELIVERY_URL": "push.example/deliver",
	}

	for name, value := range invalidValues {
		t.Run(name, func(t *testing.T) {
			setRequiredVariables(t)
			t.Setenv(name, value)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}
