// Package realtimetest is the app's side of the WebSocket protocol, for tests.
package realtimetest

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/realtime"
)

const (
	timeout      = time.Minute
	pollInterval = 10 * time.Millisecond
	typeReady    = "ready"
)

// Socket is a client connection that closes when the test ends.
type Socket struct {
	tb   testing.TB
	conn *websocket.Conn
}

// Dial opens an unauthenticated socket to the server at the HTTP address baseURL.
func Dial(tb testing.TB, baseURL string) *Socket {
	tb.Helper()
	conn, response, err := websocket.DefaultDialer.DialContext(tb.Context(), "ws"+strings.TrimPrefix(baseURL, "http")+"/ws", nil)
	require.NoError(tb, err)
	require.NoError(tb, response.Body.Close())
	tb.Cleanup(func() { _ = conn.Close() })
	return &Socket{tb: tb, conn: conn}
}

// Connect opens a socket, authenticates it and waits for "ready".
func Connect(tb testing.TB, baseURL, token string) *Socket {
	tb.Helper()
	socket := Dial(tb, baseURL)
	socket.SendToken(token)
	socket.WaitForReady()
	return socket
}

// WaitForSubscribers waits until replicaCount hubs listen in the Redis namespace.
func WaitForSubscribers(tb testing.TB, namespace string, replicaCount int) {
	tb.Helper()
	client, channel := databasetest.OpenRedis(tb), realtime.FormatChannelName(namespace)
	require.Eventually(tb, func() bool {
		return client.PubSubNumSub(tb.Context(), channel).Val()[channel] == int64(replicaCount)
	}, timeout, pollInterval)
}

// SendJSON sends one message.
func (s *Socket) SendJSON(message any) {
	s.tb.Helper()
	require.NoError(s.tb, s.conn.WriteJSON(message))
}

// SendToken sends the "auth" message.
func (s *Socket) SendToken(token string) {
	s.tb.Helper()
	s.SendJSON(map[string]any{"type": "auth", "token": token})
}

// AcknowledgeEvent sends the "ack" message.
func (s *Socket) AcknowledgeEvent(id uuid.UUID) {
	s.tb.Helper()
	s.SendJSON(map[string]any{"type": "ack", "id": id})
}

// WaitForReady discards events up to the next "ready".
func (s *Socket) WaitForReady() {
	s.tb.Helper()
	for {
		message, err := s.readMessage()
		require.NoError(s.tb, err)
		if message.Type == typeReady {
			return
		}
	}
}

// ReadEvent returns the next message other than "ready".
func (s *Socket) ReadEvent() realtime.Event {
	s.tb.Helper()
	for {
		message, err := s.readMessage()
		require.NoError(s.tb, err)
		if message.Type != typeReady {
			return message
		}
	}
}

// ReadCloseCode discards messages until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.tb.Helper()
	for {
		if _, err := s.readMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.tb, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readMessage() (realtime.Event, error) {
	_ = s.conn.SetReadDeadline(time.Now().Add(timeout))
	var message realtime.Event
	err := s.conn.ReadJSON(&message)
	return message, err
}
