package mail

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"time"
)

// Each text has one verb, for the code.
type template struct {
	subject string
	body    string
}

var signInTemplateByLanguage = map[string]template{
	"en": {
		subject: "%s is your Cumbre code",
		body: "Your Cumbre sign-in code is:\n\n%s\n\nIt works once and expires in 10 minutes.\n" +
			"If you didn't ask for it, you can ignore this email.\n",
	},
	"es": {
		subject: "%s es tu código de Cumbre",
		body: "Tu código para entrar en Cumbre es:\n\n%s\n\nSirve una sola vez y caduca en 10 minutos.\n" +
			"Si no lo has pedido, puedes ignorar este correo.\n",
	},
}

func buildSignInMessage(from, to *mail.Address, code, language string) ([]byte, error) {
	texts, ok := signInTemplateByLanguage[language]
	if !ok {
		return nil, fmt.Errorf("language %q has no sign-in template", language)
	}
	_, senderDomain, _ := strings.Cut(from.Address, "@")

	var message bytes.Buffer
	for _, header := range []string{
		"From: " + from.String(),
		"To: " + to.String(),
		"Subject: " + mime.QEncoding.Encode("utf-8", fmt.Sprintf(texts.subject, code)),
		"Date: " + time.Now().Format(time.RFC1123Z),
		"Message-ID: <" + rand.Text() + "@" + senderDomain + ">",
		"Auto-Submitted: auto-generated",
		"MIME-Version: 1.0",
		"Content-Language: " + language,
		"Content-Type: text/plain; charset=utf-8",
		"Content-Transfer-Encoding: quoted-printable",
		"",
	} {
		message.WriteString(header + "\r\n")
	}
	body := quotedprintable.NewWriter(&message)
	if _, err := fmt.Fprintf(body, texts.body, code); err != nil {
		return nil, err
	}
	if err := body.Close(); err != nil {
		return nil, err
	}
	return message.Bytes(), nil
}
