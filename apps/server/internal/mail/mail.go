// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"time"

	"github.com/caarlos0/env/v11"
)

// sendTimeout is shorter than the app's 15 s, so that the app hears of a failure.
const sendTimeout = 10 * time.Second

// The values of SMTP_SECURITY.
const (
	securityStartTLS = "starttls"
	securityTLS      = "tls"
	securityNone     = "none"
)

type settings struct {
	Address  string `env:"SMTP_ADDRESS,required,notEmpty"`
	From     string `env:"SMTP_FROM,required,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
}

// Sender submits mail to one SMTP server.
type Sender struct {
	settings  settings
	from      *mail.Address
	tlsConfig *tls.Config
}

// NewSender reads the SMTP_* variables of environment. It fails on a missing or invalid one, and names it.
func NewSender(environment map[string]string) (*Sender, error) {
	parsed, err := env.ParseAsWithOptions[settings](env.Options{Environment: environment})
	if err != nil {
		return nil, fmt.Errorf("read SMTP configuration: %w", err)
	}
	host, _, err := net.SplitHostPort(parsed.Address)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_ADDRESS %q: %w", parsed.Address, err)
	}
	from, err := mail.ParseAddress(parsed.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", parsed.From, err)
	}
	if parsed.Security != securityStartTLS && parsed.Security != securityTLS && parsed.Security != securityNone {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", parsed.Security)
	}
	return &Sender{settings: parsed, from: from, tlsConfig: &tls.Config{ServerName: host}}, nil
}

// SendSignInCode emails code in language ("en" or "es"). Its error holds neither the email nor the code.
func (s *Sender) SendSignInCode(ctx context.Context, email, code, language string) error {
	message, err := buildSignInMessage(s.from, &mail.Address{Address: email}, code, language)
	if err != nil {
		return fmt.Errorf("build sign-in message: %w", err)
	}
	err = s.submitMessage(ctx, email, message)
	// The text of an SMTP reply often quotes the recipient.
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("SMTP server %s replied with status %d", s.settings.Address, reply.Code)
	}
	if err != nil {
		return fmt.Errorf("submit message to %s: %w", s.settings.Address, err)
	}
	return nil
}

// submitMessage does the work of smtp.SendMail, which has no timeout and treats STARTTLS as optional.
func (s *Sender) submitMessage(ctx context.Context, recipient string, message []byte) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", s.settings.Address)
	if err != nil {
		return err
	}
	defer conn.Close()
	deadline, _ := ctx.Deadline()
	if err := conn.SetDeadline(deadline); err != nil {
		return err
	}

	client, err := s.openClient(conn)
	if err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(message); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	return client.Quit()
}

func (s *Sender) openClient(conn net.Conn) (*smtp.Client, error) {
	host := s.tlsConfig.ServerName
	if s.settings.Security == securityTLS {
		conn = tls.Client(conn, s.tlsConfig)
	}
	client, err := smtp.NewClient(conn, host)
	if err != nil {
		return nil, err
	}
	if s.settings.Security == securityStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.settings.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.settings.Username, s.settings.Password, host)); err != nil {
			return nil, err
		}
	}
	return client, nil
}
