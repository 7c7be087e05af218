package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

const (
	recipient        = "athlete@example.com"
	unknownRecipient = "unknown@example.com"
	password         = "smtp-password"
)

// session is an SMTP session that requires authentication and passes each message to a channel.
type session struct {
	messages        chan<- string
	isAuthenticated bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *session) Reset()                   {}
func (s *session) Logout() error            { return nil }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, actual string) error {
		s.isAuthenticated = actual == password
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: to + " does not exist"}
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.messages <- string(data)
	return err
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { listener.Close() })
	return listener
}

func newTestSender(t *testing.T, listener net.Listener, security string) *Sender {
	t.Helper()
	sender, err := NewSender(map[string]string{
		"SMTP_ADDRESS":  listener.Addr().String(),
		"SMTP_FROM":     "Cumbre <sign-in@example.com>",
		"SMTP_USERNAME": "cumbre",
		"SMTP_PASSWORD": password,
		"SMTP_SECURITY": security,
	})
	if err != nil {
		t.Fatal(err)
	}
	return sender
}

// startServer runs an SMTP server that offers serverSecurity, and returns a sender that trusts its certificate.
func startServer(t *testing.T, serverSecurity, senderSecurity string) (*Sender, <-chan string) {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	messages := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{messages: messages}, nil }))
	listener := listenOnLoopback(t)
	switch serverSecurity {
	case securityTLS:
		listener = tls.NewListener(listener, tlsConfig)
	case securityStartTLS:
		server.TLSConfig = tlsConfig
	default:
		server.AllowInsecureAuth = true
	}
	go func() { _ = server.Serve(listener) }()

	sender := newTestSender(t, listener, senderSecurity)
	sender.tlsConfig.RootCAs = certificateSource.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs
	return sender, messages
}

func TestCodeIsDeliveredUnderEachSecurityMode(t *testing.T) {
	for _, security := range []string{securityStartTLS, securityTLS, securityNone} {
		t.Run(security, func(t *testing.T) {
			sender, messages := startServer(t, security, security)

			if err := sender.SendSignInCode(t.Context(), recipient, "012345", "en"); err != nil {
				t.Fatal(err)
			}

			if actual := <-messages; !strings.Contains(actual, "Subject: 012345 is your Cumbre code") {
				t.Errorf("message lacks the code:\n%s", actual)
			}
		})
	}
}

func TestSpanishMessageKeepsItsAccents(t *testing.T) {
	sender, messages := startServer(t, securityNone, securityNone)

	if err := sender.SendSignInCode(t.Context(), recipient, "012345", "es"); err != nil {
		t.Fatal(err)
	}

	message, err := mail.ReadMessage(strings.NewReader(<-messages))
	if err != nil {
		t.Fatal(err)
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	if subject != "012345 es tu código de Cumbre" || !strings.HasPrefix(string(body), "Tu código") {
		t.Errorf("subject = %q, body = %q, error = %v", subject, body, errors.Join(subjectErr, bodyErr))
	}
}

func TestMissingStartTLSIsNotDowngraded(t *testing.T) {
	sender, messages := startServer(t, securityNone, securityStartTLS)

	err := sender.SendSignInCode(t.Context(), recipient, "012345", "en")

	if err == nil || len(messages) > 0 {
		t.Errorf("error = %v and %d messages were delivered, expected an error and none", err, len(messages))
	}
}

func TestRefusalDoesNotQuoteTheRecipient(t *testing.T) {
	sender, _ := startServer(t, securityNone, securityNone)

	err := sender.SendSignInCode(t.Context(), unknownRecipient, "012345", "en")

	if err == nil || strings.Contains(err.Error(), unknownRecipient) {
		t.Errorf("error = %v, expected one without the recipient", err)
	}
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	sender := newTestSender(t, listenOnLoopback(t), securityNone)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	err := sender.SendSignInCode(ctx, recipient, "012345", "en")

	if !os.IsTimeout(errors.Unwrap(err)) {
		t.Errorf("error = %v, expected a timeout", err)
	}
}
