// Package apitest runs the whole application for a test and checks each response against the contract.
package apitest

import (
	"io"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"punnet/server/dev/sandbox"
	"punnet/server/internal/account"
	"punnet/server/internal/application"
	"punnet/server/internal/platform/postgres/postgrestest"
)

const maxDatabaseConnections = 4

// Server is the application on a loopback port, with a database of its own.
type Server struct {
	*sandbox.Sandbox
	URL string
	t   testing.TB
}

// NewServer starts a Server whose clock stands still at the current second until the test moves it.
// Each of editOptions may change the sandbox's options first.
func NewServer(t testing.TB, editOptions ...func(*sandbox.Options)) *Server {
	t.Helper()
	options := sandbox.Options{
		DatabaseConfig: application.DatabaseConfig{DatabaseURL: postgrestest.NewDatabaseURL(t), DatabaseMaxConnections: maxDatabaseConnections},
		DataDirectory:  t.TempDir(),
		Logger:         slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		MailOutput:     io.Discard,
	}
	for _, edit := range editOptions {
		edit(&options)
	}
	box, err := sandbox.Start(t.Context(), options)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, box.Close()) })
	box.Clock.Set(time.Now().Truncate(time.Second))

	httpServer := httptest.NewServer(box.App.Handler)
	t.Cleanup(httpServer.Close)
	return &Server{Sandbox: box, URL: httpServer.URL, t: t}
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// SignIn returns a client for the user with email, who is created in the US, in English, if new.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	return s.SignInWithSettings(email, account.InitialSettings{})
}

// SignInWithSettings is SignIn with the settings of a new user.
func (s *Server) SignInWithSettings(email string, settings account.InitialSettings) *Client {
	s.t.Helper()
	signIn, err := s.App.Auth.SignInVerifiedEmail(s.t.Context(), email, settings)
	require.NoError(s.t, err)
	return &Client{server: s, Token: signIn.Token, User: signIn.User}
}
