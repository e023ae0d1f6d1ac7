package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The server trusts the relay's certificate through SSL_CERT_FILE, which Go does not read on macOS.
func TestRelayCredentialsAreSentOverTLS(t *testing.T) {
	t.Parallel()
	for _, tlsMode := range []string{"starttls", "tls"} {
		t.Run(tlsMode, func(t *testing.T) {
			settings, inbox := startRelay(t, tlsMode)
			settings = append(settings, "RIPLINE_SMTP_TLS="+tlsMode, "RIPLINE_SMTP_USERNAME=ripline", "RIPLINE_SMTP_PASSWORD=relay-password")
			require.NoError(t, requestReset(signUp(t, startServer(t, t.TempDir(), settings...), email)))

			mail := waitForMail(t, inbox)

			assert.True(t, mail.isEncrypted)
			assert.Equal(t, "ripline:relay-password", mail.credentials)
		})
	}
}
