// Package smtpstandin is a loopback SMTP server that keeps each recipient's latest message.
package smtpstandin

import (
	"fmt"
	"io"
	"mime"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Server receives mail until Close.
type Server struct {
	// URL is the value for SMTP_URL.
	URL                string
	server             *smtp.Server
	listener           net.Listener
	output             io.Writer
	subjectByRecipient sync.Map
}

// Start listens on address, such as "127.0.0.1:0", and prints each message's recipient and subject to output.
func Start(address string, output io.Writer) (*Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("start SMTP stand-in: %w", err)
	}
	s := &Server{URL: "smtp+insecure://" + listener.Addr().String(), listener: listener, output: output}
	s.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil }))
	s.server.EnableSMTPUTF8 = true
	go func() { _ = s.server.Serve(listener) }()
	return s, nil
}

// GetSubject returns the subject of the latest message to recipient, or "" if there is none.
func (s *Server) GetSubject(recipient string) string {
	value, _ := s.subjectByRecipient.Load(strings.ToLower(strings.TrimSpace(recipient)))
	subject, _ := value.(string)
	return subject
}

// GetCode returns the sign-in code of the latest message to recipient, or "" if there is none.
func (s *Server) GetCode(recipient string) string {
	return codePattern.FindString(s.GetSubject(recipient))
}

// Close stops the server. It may be called more than once.
func (s *Server) Close() error {
	_ = s.server.Close()
	_ = s.listener.Close()
	return nil
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	s.server.subjectByRecipient.Store(s.recipient, subject)
	_, err = fmt.Fprintf(s.server.output, "Mail to %s: %s\n", s.recipient, subject)
	return err
}
