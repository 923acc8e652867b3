package apitest

import (
	"cmp"
	"io"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"framecall/server/internal/config"
)

// Proxy is a TCP proxy on loopback. It lets a test interrupt one of its server's
// dependencies without affecting the other users of that dependency.
type Proxy struct {
	tb       testing.TB
	listener net.Listener

	mutex       sync.Mutex
	target      string
	isStopped   bool
	connections []net.Conn
}

// NewProxy returns a proxy. Pass one of its Intercept methods as an Option.
func NewProxy(tb testing.TB) *Proxy {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	proxy := &Proxy{tb: tb, listener: listener}
	tb.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	go proxy.acceptConnections()
	return proxy
}

// InterceptPostgres is an Option that routes the server's PostgreSQL connections
// through p. It needs StartProcess, because NewServer shares the test's pool.
func (p *Proxy) InterceptPostgres(settings *config.Server) {
	settings.DatabaseURL = p.interceptURL(settings.DatabaseURL, "5432")
}

// InterceptRedis is an Option that routes the server's Redis connections through p.
func (p *Proxy) InterceptRedis(settings *config.Server) {
	settings.RedisURL = p.interceptURL(settings.RedisURL, "6379")
}

// InterceptSMTP is an Option that routes the server's SMTP connections through p.
func (p *Proxy) InterceptSMTP(settings *config.Server) {
	p.setTarget(settings.SMTP.Host, strconv.Itoa(settings.SMTP.Port))
	settings.SMTP.Port = p.listener.Addr().(*net.TCPAddr).Port
}

// Stop closes the open connections, and each new one until Resume is called.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Resume forwards new connections again.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
}

func (p *Proxy) interceptURL(targetURL, defaultPort string) string {
	parsed, err := url.Parse(targetURL)
	require.NoError(p.tb, err)
	p.setTarget(parsed.Hostname(), cmp.Or(parsed.Port(), defaultPort))
	parsed.Host = p.listener.Addr().String()
	return parsed.String()
}

func (p *Proxy) setTarget(host, port string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.target = net.JoinHostPort(host, port)
}

func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		if !p.forwardConnection(client) {
			_ = client.Close()
		}
	}
}

func (p *Proxy) forwardConnection(client net.Conn) (isForwarded bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isStopped {
		return false
	}
	upstream, err := net.Dial("tcp", p.target)
	if err != nil {
		return false
	}
	p.connections = append(p.connections, client, upstream)
	go copyAndClose(upstream, client)
	go copyAndClose(client, upstream)
	return true
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
