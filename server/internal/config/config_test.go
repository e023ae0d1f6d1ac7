package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/internal/config"
)

const secret = "0123456789abcdef0123456789abcdef"

func loadWithSecret(entries ...string) (config.Config, error) {
	return config.Load(append([]string{"RIPLINE_JWT_SECRET=" + secret}, entries...))
}

func TestLoadAppliesSafeDefaults(t *testing.T) {
	actual, err := loadWithSecret()

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		Storage:   config.Storage{DataDirectory: "data"},
		Address:   "127.0.0.1:8080",
		JWTSecret: secret,
		SMTP:      config.SMTP{Port: 587, TLSMode: "starttls"},
	}, actual)
}

func TestLoadTrimsListEntries(t *testing.T) {
	actual, err := loadWithSecret("RIPLINE_ALLOWED_ORIGINS=https://a.example, http://b.example:8082,")

	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.example", "http://b.example:8082"}, actual.AllowedOrigins)
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	for _, entry := range []string{
		"RIPLINE_JWT_SECRET=",
		"RIPLINE_JWT_SECRET=" + secret[1:],
		"RIPLINE_OPERATOR_TOKEN=short",
		"RIPLINE_PUBLIC_URL=api.example.com",
		"RIPLINE_ALLOWED_ORIGINS=*",
		"RIPLINE_ALLOWED_ORIGINS=https://a.example/path",
		"RIPLINE_SMTP_PORT=70000",
		"RIPLINE_SMTP_TLS=true",
		"RIPLINE_SMTP_HOST=mail.example",
	} {
		name, _, _ := strings.Cut(entry, "=")
		_, err := loadWithSecret(entry)
		assert.ErrorContains(t, err, name)
	}
}
