package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/sandbox"
	"punnet/server/internal/apitest"
	"punnet/server/internal/list/live"
)

// socketTimeout only keeps a failing test from hanging. It is shorter than the periodic access check.
const socketTimeout = 20 * time.Second

// dialSocket returns the status of the upgrade, and the connection if it succeeded.
func dialSocket(t *testing.T, server *apitest.Server, listPath string, header http.Header) (*websocket.Conn, int) {
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+listPath+"/live", header)
	require.NotNil(t, response, "dial: %v", err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { _ = connection.Close() })
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	}
	return connection, response.StatusCode
}

func formatBearerHeader(client *apitest.Client) http.Header {
	return http.Header{"Authorization": {"Bearer " + client.Token}}
}

// openSocket returns once the server has subscribed, which its first message shows.
func openSocket(t *testing.T, server *apitest.Server, client *apitest.Client, listPath string) *websocket.Conn {
	connection, status := dialSocket(t, server, listPath, formatBearerHeader(client))
	require.Equal(t, http.StatusSwitchingProtocols, status)
	requireChangedMessage(t, connection)
	return connection
}

func requireChangedMessage(t *testing.T, connection *websocket.Conn) {
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type":"changed"}`, string(message))
}

func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	_, _, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

type sharedList struct {
	server         *apitest.Server
	owner, partner *apitest.Client
	path           string
}

func newSharedList(t *testing.T) sharedList {
	t.Parallel()
	server := apitest.NewServer(t)
	shared := sharedList{server: server, owner: server.SignIn("owner@example.com"), partner: server.SignIn("partner@example.com")}
	shared.path = createList(shared.owner)
	shareList(shared.owner, shared.partner, shared.path)
	return shared
}

func TestSocketAnnouncesChangeWhileRedisIsDown(t *testing.T) {
	shared := newSharedList(t)
	connection := openSocket(t, shared.server, shared.partner, shared.path)
	shared.server.Redis.SetError("unavailable")

	addListItem(shared.owner, shared.path, "rice")

	requireChangedMessage(t, connection)
}

func TestSocketAnnouncesChangeFromAnotherInstance(t *testing.T) {
	shared := newSharedList(t)
	config := shared.server.App.Config
	otherServer := apitest.NewServer(t, func(options *sandbox.Options) {
		options.DatabaseConfig, options.RedisURL = config.DatabaseConfig, config.RedisURL
	})
	const channel = "punnet:lists"
	areBothSubscribed := func() bool { return shared.server.Redis.PubSubNumSub(channel)[channel] == 2 }
	require.Eventually(t, areBothSubscribed, socketTimeout, time.Millisecond)
	connection := openSocket(t, shared.server, shared.partner, shared.path)

	addListItem(otherServer.SignIn("owner@example.com"), shared.path, "rice")

	requireChangedMessage(t, connection)
}

func TestSocketAcceptsTokenAsSubprotocol(t *testing.T) {
	shared := newSharedList(t)
	header := http.Header{"Sec-WebSocket-Protocol": {"punnet.v1, bearer." + shared.partner.Token}}

	connection, status := dialSocket(t, shared.server, shared.path, header)

	require.Equal(t, http.StatusSwitchingProtocols, status)
	assert.Equal(t, "punnet.v1", connection.Subprotocol())
}

func TestSocketRefusesAnyoneButMembers(t *testing.T) {
	shared := newSharedList(t)
	shared.partner.Post(shared.path+"/leave", nil).RequireSuccess()

	_, anonymousStatus := dialSocket(t, shared.server, shared.path, nil)
	_, nonMemberStatus := dialSocket(t, shared.server, shared.path, formatBearerHeader(shared.server.SignIn("stranger@example.com")))
	_, formerMemberStatus := dialSocket(t, shared.server, shared.path, formatBearerHeader(shared.partner))

	assert.Equal(t, []int{401, 404, 404}, []int{anonymousStatus, nonMemberStatus, formerMemberStatus})
}

func TestSocketClosesWhenPartnerLosesAccess(t *testing.T) {
	deleteAccount := func(t *testing.T, shared sharedList, client *apitest.Client) {
		require.NoError(t, shared.server.App.Database.Delete(&client.User).Error)
		shared.server.App.Auth.Sessions.NotifyEnded(client.User.ID)
	}
	cases := map[string]struct {
		endAccess    func(*testing.T, sharedList)
		expectedCode int
	}{
		"removed": {func(_ *testing.T, s sharedList) {
			s.owner.Delete(s.path + "/members/" + s.partner.User.ID.String()).RequireSuccess()
		}, live.CloseAccessLost},
		"list deleted":            {func(_ *testing.T, s sharedList) { s.owner.Delete(s.path).RequireSuccess() }, live.CloseAccessLost},
		"signed out":              {func(_ *testing.T, s sharedList) { s.partner.Delete("/auth/session").RequireSuccess() }, live.CloseSessionEnded},
		"own account deleted":     {func(t *testing.T, s sharedList) { deleteAccount(t, s, s.partner) }, live.CloseSessionEnded},
		"owner's account deleted": {func(t *testing.T, s sharedList) { deleteAccount(t, s, s.owner) }, live.CloseAccessLost},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			shared := newSharedList(t)
			connection := openSocket(t, shared.server, shared.partner, shared.path)

			testCase.endAccess(t, shared)

			assert.Equal(t, testCase.expectedCode, readCloseCode(t, connection))
		})
	}
}
