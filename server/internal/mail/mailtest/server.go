// Package mailtest provides an SMTP server on loopback that records what it receives.
package mailtest

import (
	"bytes"
	"encoding/base64"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"framecall/server/internal/config"
	"framecall/server/internal/mail"
)

// The statuses with which a Server can answer the RCPT command.
const (
	StatusAccepted         = 250
	StatusTemporaryFailure = 451
	StatusUnknownRecipient = 550
)

// The only credentials that a Server accepts.
const (
	Username = "framecall"
	Password = "relay-password"
)

// Server is an SMTP server without TLS. Authentication is optional.
type Server struct {
	// Settings make a mail.SMTPSender deliver to this server.
	Settings config.SMTP

	mutex           sync.Mutex
	messages        []mail.Message
	recipientStatus int
	attemptCount    int
}

// NewServer starts a Server that stops when the test ends.
func NewServer(tb testing.TB) *Server {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })

	server := &Server{
		Settings: config.SMTP{
			Host:    "127.0.0.1",
			Port:    listener.Addr().(*net.TCPAddr).Port,
			TLSMode: "none",
			From:    "Framecall <no-reply@framecall.example>",
		},
		recipientStatus: StatusAccepted,
	}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go server.serveConnection(textproto.NewConn(connection))
		}
	}()
	return server
}

// SetRecipientStatus sets the status of the answer to each later RCPT command.
func (s *Server) SetRecipientStatus(status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.recipientStatus = status
}

// CountAttempts returns the number of RCPT commands received, refused ones included.
func (s *Server) CountAttempts() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCount
}

// ListMessages returns the messages delivered to recipient, oldest first.
func (s *Server) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var messages []mail.Message
	for _, message := range s.messages {
		if message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

func (s *Server) serveConnection(connection *textproto.Conn) {
	defer connection.Close()
	err := connection.PrintfLine("220 ready")
	for err == nil {
		err = s.answerCommand(connection)
	}
}

func (s *Server) answerCommand(connection *textproto.Conn) error {
	line, err := connection.ReadLine()
	if err != nil {
		return err
	}
	switch verb, argument, _ := strings.Cut(line, " "); verb {
	case "EHLO":
		return connection.PrintfLine("250-ready\r\n250 AUTH PLAIN")
	case "AUTH":
		if argument != "PLAIN "+base64.StdEncoding.EncodeToString([]byte("\x00"+Username+"\x00"+Password)) {
			return connection.PrintfLine("535 invalid credentials")
		}
		return connection.PrintfLine("235 authenticated")
	case "RCPT":
		// A real relay also repeats the address in its answer.
		return connection.PrintfLine("%d %s", s.recordAttempt(), argument)
	case "DATA":
		if err := connection.PrintfLine("354 send the message"); err != nil {
			return err
		}
		if err := s.receiveMessage(connection); err != nil {
			return err
		}
		return connection.PrintfLine("250 queued")
	case "QUIT":
		return connection.PrintfLine("221 closing")
	default:
		return connection.PrintfLine("250 ok")
	}
}

func (s *Server) recordAttempt() (status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.attemptCount++
	return s.recipientStatus
}

func (s *Server) receiveMessage(connection *textproto.Conn) error {
	content, err := connection.ReadDotBytes()
	if err != nil {
		return err
	}
	parsed, err := netmail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return err
	}
	recipient, err := netmail.ParseAddress(parsed.Header.Get("To"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, mail.Message{To: recipient.Address, Subject: parsed.Header.Get("Subject"), Body: string(body)})
	return nil
}
