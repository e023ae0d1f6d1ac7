package main

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ripline/server/api"
	"ripline/server/internal/harness"
)

// receivedMail is one message and the session that delivered it.
type receivedMail struct {
	credentials, sender, recipient, content string
	isEncrypted                             bool
}

// relaySession implements smtp.AuthSession.
type relaySession struct {
	mail  receivedMail
	inbox chan<- receivedMail
}

func (*relaySession) Reset()                   {}
func (*relaySession) Logout() error            { return nil }
func (*relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (session *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		session.mail.credentials = username + ":" + password
		return nil
	}), nil
}

func (session *relaySession) Mail(sender string, _ *smtp.MailOptions) error {
	session.mail.sender = sender
	return nil
}

func (session *relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.mail.recipient = recipient
	return nil
}

func (session *relaySession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	session.mail.content = string(content)
	session.inbox <- session.mail
	return err
}

// startRelay starts an SMTP server that offers tlsMode. It returns the settings that make Ripline use and trust it.
func startRelay(t *testing.T, tlsMode string) (settings []string, inbox <-chan receivedMail) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	certificatePath := filepath.Join(t.TempDir(), "relay.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(certificatePath, certificate, 0o600))
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	messages := make(chan receivedMail, 1)
	relay := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &relaySession{mail: receivedMail{isEncrypted: isEncrypted}, inbox: messages}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	switch tlsMode {
	case "starttls":
		relay.TLSConfig = tlsConfig
	case "tls":
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { assert.NoError(t, relay.Serve(listener)) }()
	t.Cleanup(func() { relay.Close() })
	return []string{
		"RIPLINE_SMTP_HOST=127.0.0.1", "RIPLINE_SMTP_PORT=" + port, "RIPLINE_SMTP_FROM=Ripline <no-reply@ripline.test>",
		"SSL_CERT_FILE=" + certificatePath,
	}, messages
}

func requestReset(client *harness.Client) error {
	return client.SendRequest(http.MethodPost, "/auth/reset", api.PasswordResetRequest{Email: email}, nil)
}

func waitForMail(t *testing.T, inbox <-chan receivedMail) receivedMail {
	select {
	case mail := <-inbox:
		return mail
	case <-time.After(time.Minute):
		require.FailNow(t, "no mail arrived within the timeout")
		return receivedMail{}
	}
}

func TestPasswordResetThroughSMTP(t *testing.T) {
	t.Parallel()
	settings, inbox := startRelay(t, "none")
	server := startServer(t, t.TempDir(), append(settings, "RIPLINE_SMTP_TLS=none")...)
	client := signUp(t, server, email)
	require.NoError(t, requestReset(client))
	mail := waitForMail(t, inbox)
	code := regexp.MustCompile(`(?m)^\d{8}\b`).FindString(mail.content)

	t.Run("addresses the account", func(t *testing.T) {
		assert.Equal(t, []string{"no-reply@ripline.test", email}, []string{mail.sender, mail.recipient})
	})
	t.Run("mails a code that sets the password", func(t *testing.T) {
		confirmation := api.PasswordResetConfirmation{Email: email, Code: code, Password: "battery staple"}
		assert.NoError(t, client.SendRequest(http.MethodPost, "/auth/reset/confirm", confirmation, nil))
	})
	t.Run("logs no credential", func(t *testing.T) {
		require.NoError(t, server.Stop(syscall.SIGTERM))
		require.Contains(t, server.GetLog(), "route=/auth/reset/confirm")
		for _, credential := range []string{code, harness.Password, "battery staple", client.Tokens.AccessToken, client.Tokens.RefreshToken} {
			assert.NotContains(t, server.GetLog(), credential)
		}
	})
}

func TestRelayWithoutSTARTTLSGetsNoMailByDefault(t *testing.T) {
	t.Parallel()
	settings, inbox := startRelay(t, "none")
	server := startServer(t, t.TempDir(), settings...)
	require.NoError(t, requestReset(signUp(t, server, email)))

	require.NoError(t, server.Stop(syscall.SIGTERM))

	assert.Empty(t, inbox)
	assert.Contains(t, server.GetLog(), "does not support STARTTLS")
}

func TestResetIsUnavailableWithoutRelay(t *testing.T) {
	t.Parallel()

	err := requestReset(harness.NewClient(startServer(t, t.TempDir()).URL))

	assert.ErrorContains(t, err, `503: {"code":"mail_unavailable"`)
}
