package faulttest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// databaseProxy is a TCP proxy on loopback in front of a test's database, so that a fault affects no other client of
// the PostgreSQL server.
type databaseProxy struct {
	// databaseURL addresses the database through the proxy.
	databaseURL     string
	upstreamNetwork string
	upstreamAddress string

	mutex sync.Mutex
	// linkCtx is the parent of every proxied connection.
	linkCtx     context.Context
	cancelLink  context.CancelFunc
	connections sync.WaitGroup
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })

	proxy := &databaseProxy{databaseURL: replaceHost(t, databaseURL, listener.Addr().String())}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(config.Host, config.Port)
	proxy.enableLink(t)
	go func() {
		for {
			downstream, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.acceptConnection(downstream)
		}
	}()
	return proxy
}

func (p *databaseProxy) enableLink(t *testing.T) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.linkCtx, p.cancelLink = context.WithCancel(t.Context())
}

// disableLink closes the open connections, and every new one until enableLink.
func (p *databaseProxy) disableLink() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelLink()
	p.connections.Wait()
}

func (p *databaseProxy) acceptConnection(downstream net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	linkCtx := p.linkCtx
	p.connections.Go(func() { p.forwardConnection(linkCtx, downstream) })
}

func (p *databaseProxy) forwardConnection(ctx context.Context, downstream net.Conn) {
	defer downstream.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	upstream, err := new(net.Dialer).DialContext(ctx, p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	copyBytes := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyBytes(upstream, downstream)
	go copyBytes(downstream, upstream)
	<-ctx.Done()
}

func replaceHost(t *testing.T, databaseURL, address string) string {
	t.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsedURL.Query()
	query.Del("host")
	query.Del("port")
	parsedURL.Host, parsedURL.RawQuery = address, query.Encode()
	return parsedURL.String()
}
