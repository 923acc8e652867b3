package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"framecall/server/internal/auth"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	queryTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 2048
)

// Authenticator resolves a session token. It returns [auth.ErrInvalidToken] for one that is not valid.
type Authenticator func(ctx context.Context, token string) (auth.Identity, error)

// Acknowledger records that one of the user's sockets received an event.
type Acknowledger func(ctx context.Context, userID, eventID uuid.UUID) error

// clientMessage is {"type": "auth", "token": ...} or {"type": "ack", "id": ...}.
type clientMessage struct {
	Type  string    `json:"type"`
	Token string    `json:"token"`
	ID    uuid.UUID `json:"id"`
}

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	// A socket gets its authority from its first message and none from cookies,
	// so another origin gains nothing. A phone's Origin header is arbitrary.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Handler serves the WebSocket endpoint.
type Handler struct {
	hub          *Hub
	authenticate Authenticator
	acknowledge  Acknowledger
	logger       *slog.Logger
}

// NewHandler returns a Handler that adds each authenticated socket to hub.
func NewHandler(hub *Hub, authenticate Authenticator, acknowledge Acknowledger, logger *slog.Logger) *Handler {
	return &Handler{hub: hub, authenticate: authenticate, acknowledge: acknowledge, logger: logger}
}

// ServeHTTP upgrades the request, and returns when the socket has closed.
func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	socket.SetReadLimit(maxMessageBytes)

	token, ok := readToken(socket)
	if !ok {
		closeSocket(socket, websocket.ClosePolicyViolation)
		return
	}
	ctx := request.Context()
	identity, err := h.checkSession(ctx, token)
	if err != nil {
		closeSocket(socket, getCloseCode(err))
		return
	}

	conn := newConnection(identity.UserID, identity.SessionID)
	h.hub.connections.addConnection(conn)
	defer h.hub.connections.removeConnection(conn)

	var reader sync.WaitGroup
	reader.Go(func() {
		h.readAcknowledgements(ctx, socket, identity.UserID)
		conn.requestClose(websocket.CloseNormalClosure)
	})
	closeSocket(socket, h.writeMessages(ctx, socket, conn, token))
	reader.Wait()
}

// readToken fails unless the first message arrives in time and has the type "auth".
func readToken(socket *websocket.Conn) (token string, ok bool) {
	_ = socket.SetReadDeadline(time.Now().Add(authenticationTimeout))
	var first clientMessage
	err := socket.ReadJSON(&first)
	return first.Token, err == nil && first.Type == "auth"
}

// readAcknowledgements returns when the socket closes, stops answering pings or
// sends malformed JSON. It ignores other types, which a newer app may send.
func (h *Handler) readAcknowledgements(ctx context.Context, socket *websocket.Conn, userID uuid.UUID) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	_ = extendDeadline("")

	for {
		var received clientMessage
		if err := socket.ReadJSON(&received); err != nil {
			return
		}
		if received.Type == "ack" {
			h.recordAcknowledgement(ctx, userID, received.ID)
		}
	}
}

// recordAcknowledgement only logs a failure, whose effect is one redundant push.
func (h *Handler) recordAcknowledgement(ctx context.Context, userID, eventID uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := h.acknowledge(ctx, userID, eventID); err != nil {
		h.logger.WarnContext(ctx, "recording an acknowledgement failed", "error", err)
	}
}

// writeMessages is the socket's only writer, and returns its close code. It
// checks the session again with each ping and resync, because the command that
// closes a signed-out socket can be lost while Redis is down.
func (h *Handler) writeMessages(ctx context.Context, socket *websocket.Conn, conn *connection, token string) int {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	ready := map[string]string{"type": "ready"}
	err := writeJSON(socket, ready)
	for err == nil {
		select {
		case code := <-conn.closeCodes:
			return code
		case <-h.hub.stopped:
			return websocket.CloseGoingAway
		case event := <-conn.events:
			err = writeJSON(socket, event)
		case <-conn.resyncRequests:
			if _, err = h.checkSession(ctx, token); err == nil {
				err = writeJSON(socket, ready)
			}
		case <-pings.C:
			if _, err = h.checkSession(ctx, token); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
			}
		}
	}
	return getCloseCode(err)
}

func (h *Handler) checkSession(ctx context.Context, token string) (auth.Identity, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return h.authenticate(ctx, token)
}

// getCloseCode reserves CloseSessionEnded for an invalid token, because it signs the user out.
func getCloseCode(err error) int {
	if errors.Is(err, auth.ErrInvalidToken) {
		return CloseSessionEnded
	}
	return websocket.CloseTryAgainLater
}

func writeJSON(socket *websocket.Conn, message any) error {
	_ = socket.SetWriteDeadline(time.Now().Add(writeTimeout))
	return socket.WriteJSON(message)
}

// closeSocket ignores errors, because the client may be gone already.
func closeSocket(socket *websocket.Conn, code int) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = socket.Close()
}
