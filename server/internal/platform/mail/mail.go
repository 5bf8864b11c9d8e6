// Package mail sends e-mail through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

var errInvalidURL = errors.New("SMTP_URL must be smtp://, smtps:// or smtp+insecure:// followed by [user:password@]host:port")

// Sender sends plain-text messages from one address.
type Sender struct {
	host        string
	options     []gomail.Option
	fromAddress string
}

// NewSender parses smtpURL. The scheme smtp requires STARTTLS, smtps uses implicit TLS,
// and smtp+insecure sends in clear text to a relay on a trusted network.
func NewSender(smtpURL, fromAddress string) (*Sender, error) {
	parsedURL, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(parsedURL.Port())
	if err != nil {
		return nil, errInvalidURL
	}
	if err := gomail.NewMsg().From(fromAddress); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is not an e-mail address: %w", err)
	}

	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(sendTimeout)}
	switch parsedURL.Scheme {
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "smtps":
		options = append(options, gomail.WithSSL())
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, errInvalidURL
	}
	if password, hasPassword := parsedURL.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsedURL.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: parsedURL.Hostname(), options: options, fromAddress: fromAddress}, nil
}

// Send delivers one message. Its errors never contain recipient, so they are safe to log.
func (s *Sender) Send(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if s.setAddresses(message, recipient) != nil {
		return errors.New("send mail: recipient is not an e-mail address")
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("send mail: %s, SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

func (s *Sender) setAddresses(message *gomail.Msg, recipient string) error {
	return errors.Join(message.From(s.fromAddress), message.To(recipient))
}
