// Package mail sends the password reset mail through an SMTP relay.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"ripline/server/internal/config"
)

const resetBodyFormat = `Your Ripline password reset code is:

%s

Enter it in the app within %d minutes. It works once.

If you did not ask to reset your password, ignore this message. Your password stays the same.
`

// Sender delivers mail through one relay.
type Sender struct {
	settings config.SMTP
}

// NewSender returns a Sender for the relay in settings.
func NewSender(settings config.SMTP) *Sender {
	return &Sender{settings: settings}
}

// SendResetCode mails code, which is valid for lifetime, to recipient.
func (sender *Sender) SendResetCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(sender.settings.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject("Your Ripline password reset code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(resetBodyFormat, code, int(lifetime.Minutes())))

	client, err := gomail.NewClient(sender.settings.Host, sender.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return client.DialAndSendWithContext(ctx, message)
}

func (sender *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(int(sender.settings.Port))}
	switch sender.settings.TLSMode {
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if sender.settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(sender.settings.Username),
			gomail.WithPassword(sender.settings.Password))
	}
	return options
}
