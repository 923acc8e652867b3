package realtime_test

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/auth"
	"framecall/server/internal/realtime"
)

// These tests run on the virtual time of synctest, which needs an in-memory
// connection. Each one also fails if a goroutine of the handler never returns.

const observationPeriod = 100 * time.Second

// pipeResponseWriter lets a handler upgrade a connection of net.Pipe.
type pipeResponseWriter struct {
	http.ResponseWriter
	conn net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.conn, bufio.NewReadWriter(bufio.NewReader(w.conn), bufio.NewWriter(w.conn)), nil
}

func acceptAnyToken(context.Context, string) (auth.Identity, error) {
	return auth.Identity{}, nil
}

// blockUntilCancelled is an Acknowledger whose database never responds.
func blockUntilCancelled(ctx context.Context, _, _ uuid.UUID) error {
	<-ctx.Done()
	return ctx.Err()
}

func dialInMemory(t *testing.T, authenticate realtime.Authenticator) *websocket.Conn {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	handler := realtime.NewHandler(realtime.NewHub(nil, "", logger), authenticate, blockUntilCancelled, logger)
	clientConn, serverConn := net.Pipe()
	handlerDone := make(chan struct{})
	go func() {
		defer close(handlerDone)
		if request, err := http.ReadRequest(bufio.NewReader(serverConn)); assert.NoError(t, err) {
			handler.ServeHTTP(pipeResponseWriter{httptest.NewRecorder(), serverConn}, request)
		}
	}()
	t.Cleanup(func() {
		_ = clientConn.Close()
		<-handlerDone
	})

	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientConn, nil }}
	socket, response, err := dialer.Dial("ws://localhost/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return socket
}

func connectInMemory(t *testing.T, authenticate realtime.Authenticator) *websocket.Conn {
	t.Helper()
	socket := dialInMemory(t, authenticate)
	require.NoError(t, socket.WriteJSON(map[string]string{"type": "auth", "token": "token"}))
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "ready"}`, string(message))
	return socket
}

// closeFrame is zero for a socket that stays open.
type closeFrame struct {
	code    int
	elapsed time.Duration
}

// observeSocket handles control frames until the socket closes or observationPeriod ends.
func observeSocket(socket *websocket.Conn) (observed closeFrame) {
	start := time.Now()
	socket.SetCloseHandler(func(code int, _ string) error {
		observed = closeFrame{code, time.Since(start)}
		return nil
	})
	_ = socket.SetReadDeadline(start.Add(observationPeriod))
	_, _, _ = socket.ReadMessage()
	return observed
}

func TestSocketWithoutAnAuthMessageClosesAfter10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := dialInMemory(t, acceptAnyToken)

		assert.Equal(t, closeFrame{websocket.ClosePolicyViolation, 10 * time.Second}, observeSocket(socket))
	})
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket, start := connectInMemory(t, acceptAnyToken), time.Now()

		observeSocket(socket)

		assert.Equal(t, observationPeriod, time.Since(start))
	})
}

func TestSocketThatIgnoresPingsClosesAfter70Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket := connectInMemory(t, acceptAnyToken)

		socket.SetPingHandler(func(string) error { return nil })

		assert.Equal(t, closeFrame{websocket.CloseNormalClosure, 70 * time.Second}, observeSocket(socket))
	})
}

func TestEndedSessionClosesItsSocketAtTheNextPingWithoutACommand(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		sessionEnd := time.Now().Add(time.Second)
		socket := connectInMemory(t, func(context.Context, string) (auth.Identity, error) {
			if time.Now().After(sessionEnd) {
				return auth.Identity{}, auth.ErrInvalidToken
			}
			return auth.Identity{}, nil
		})

		assert.Equal(t, closeFrame{realtime.CloseSessionEnded, 30 * time.Second}, observeSocket(socket))
	})
}

func TestBlockedAcknowledgementDelaysTheNextMessageBy10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		socket, start := connectInMemory(t, acceptAnyToken), time.Now()
		acknowledgement := map[string]any{"type": "ack", "id": uuid.New()}
		require.NoError(t, socket.WriteJSON(acknowledgement))

		// A write to a pipe returns once the handler has read it.
		require.NoError(t, socket.WriteJSON(acknowledgement))

		assert.Equal(t, 10*time.Second, time.Since(start))
	})
}
