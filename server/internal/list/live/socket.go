package live

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"punnet/server/internal/apperror"
)

// Subprotocol names the version of the messages. A browser sends it with a second subprotocol, "bearer.<token>".
const Subprotocol = "punnet.v1"

// Close codes, after the HTTP statuses with the same meaning.
const (
	CloseSessionEnded = 4401
	CloseAccessLost   = 4404
)

const (
	tokenSubprotocolPrefix = "bearer."
	changedMessage         = `{"type":"changed"}`
	// pingInterval also bounds how long a socket outlives its access if the event is lost with Redis.
	pingInterval     = 30 * time.Second
	pongTimeout      = 2*pingInterval + 5*time.Second
	operationTimeout = 10 * time.Second
	// maxMessageBytes sizes the buffers and limits what a client, which has nothing to say, may send.
	maxMessageBytes = 256
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: operationTimeout,
	ReadBufferSize:   maxMessageBytes,
	WriteBufferSize:  maxMessageBytes,
	Subprotocols:     []string{Subprotocol},
	// Any origin is safe, because the credential is a token that a browser never attaches by itself.
	CheckOrigin: func(*http.Request) bool { return true },
}

// GetToken returns the session token of an upgrade request, from its header or its subprotocols.
func GetToken(request *http.Request) string {
	for _, subprotocol := range websocket.Subprotocols(request) {
		if token, isToken := strings.CutPrefix(subprotocol, tokenSubprotocolPrefix); isToken {
			return token
		}
	}
	return strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
}

// Viewer is a user who has a list open.
type Viewer struct {
	UserID uuid.UUID
	ListID uuid.UUID
	// OwnerID is the list's owner, whose deleted account takes the list with it.
	OwnerID uuid.UUID
	// CheckAccess returns an Unauthorized apperror once the session has ended, and a NotFound one once access is lost.
	CheckAccess func(ctx context.Context) error
}

// ServeSocket upgrades request and returns; the socket lives on in goroutines of
// its own. If the upgrade fails, it has written the HTTP error.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, viewer Viewer) error {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return err
	}
	go h.runSocket(connection, viewer)
	return nil
}

func (h *Hub) runSocket(connection *websocket.Conn, viewer Viewer) {
	defer func() { _ = connection.Close() }()
	events, unsubscribe := h.subscribe(viewer.ListID, viewer.UserID, viewer.OwnerID)
	defer unsubscribe()
	disconnected := make(chan struct{})
	go readUntilDisconnect(connection, disconnected)
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	// The first check and message cover whatever happened before the subscription.
	sendSignal(events.rechecks)
	for isOpen := true; isOpen; {
		select {
		case <-events.changes:
			isOpen = writeMessage(connection, websocket.TextMessage, []byte(changedMessage))
		case <-events.rechecks:
			isOpen = enforceAccess(connection, viewer) && writeMessage(connection, websocket.TextMessage, []byte(changedMessage))
		case <-pings.C:
			isOpen = enforceAccess(connection, viewer) && writeMessage(connection, websocket.PingMessage, nil)
		case <-h.stopped:
			writeClose(connection, websocket.CloseGoingAway)
			isOpen = false
		case <-disconnected:
			isOpen = false
		}
	}
}

// readUntilDisconnect processes control frames and discards everything else.
func readUntilDisconnect(connection *websocket.Conn, disconnected chan<- struct{}) {
	defer close(disconnected)
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

// enforceAccess sends a close frame and returns false if viewer has lost access.
// A failure of the database keeps the socket, so that an outage causes no wave of reconnections.
func enforceAccess(connection *websocket.Conn, viewer Viewer) bool {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	refusal, isRefused := errors.AsType[*apperror.Error](viewer.CheckAccess(ctx))
	if !isRefused {
		return true
	}
	if refusal.Kind == apperror.Unauthorized {
		writeClose(connection, CloseSessionEnded)
	} else {
		writeClose(connection, CloseAccessLost)
	}
	return false
}

func writeClose(connection *websocket.Conn, code int) {
	writeMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
}

func writeMessage(connection *websocket.Conn, messageType int, payload []byte) bool {
	return connection.SetWriteDeadline(time.Now().Add(operationTimeout)) == nil && connection.WriteMessage(messageType, payload) == nil
}
