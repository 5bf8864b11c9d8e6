package e2e_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards to PostgreSQL. Stopping and starting it looks, to its clients, like a restart.
type databaseProxy struct {
	t       *testing.T
	url     string
	address string
	target  *pgconn.Config
	// stop closes the listener and every connection.
	stop context.CancelFunc
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	address := "127.0.0.1:" + findFreePort(t)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: address, Path: target.Database}
	proxy := &databaseProxy{t: t, url: proxyURL.String(), address: address, target: target}
	proxy.start()
	return proxy
}

func (p *databaseProxy) start() {
	listener, err := net.Listen("tcp", p.address)
	require.NoError(p.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	p.stop = func() {
		_ = listener.Close()
		cancel()
	}
	p.t.Cleanup(p.stop)
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(ctx, connection)
		}
	}()
}

func (p *databaseProxy) forwardConnection(ctx context.Context, connection net.Conn) {
	defer func() { _ = connection.Close() }()
	upstream, err := net.Dial(pgconn.NetworkAddress(p.target.Host, p.target.Port))
	if err != nil {
		return
	}
	context.AfterFunc(ctx, func() { _ = upstream.Close() })
	go func() {
		_, _ = io.Copy(upstream, connection)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(connection, upstream)
}
