// Package mail sends email through an SMTP relay.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"framecall/server/internal/config"
)

const (
	smtpTimeout           = 10 * time.Second
	minPermanentErrorCode = 500
)

// ErrRecipientRejected means that the address can never receive the message, so a retry is pointless.
var ErrRecipientRejected = errors.New("recipient address rejected")

// Message is a plain-text email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages. Its errors hold no email address, so they can be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that opens one SMTP connection for each message.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    *netmail.Address
}

// NewSMTPSender validates settings and returns a sender. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch settings.TLSMode {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, discovery rules out PLAIN, which is all that most local relays offer.
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		return nil, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", settings.TLSMode)
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	return &SMTPSender{host: settings.Host, options: options, from: from}, nil
}

// Send hands message to the relay.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	email.FromMailAddress(s.from)
	email.ToMailAddress(&netmail.Address{Address: message.To})
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// An error after delivery, such as a failed QUIT, must not cause a second email.
	if err := client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return redactError(err)
	}
	return nil
}

// redactError drops the text of a relay's refusal, which repeats the recipient's address.
func redactError(err error) error {
	refusal, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("connect to SMTP relay: %w", err)
	}
	if refusal.Reason == gomail.ErrSMTPRcptTo && refusal.ErrorCode() >= minPermanentErrorCode {
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientRejected, refusal.ErrorCode())
	}
	return fmt.Errorf("send email: %s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
}
