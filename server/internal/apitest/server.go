package apitest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/app"
	"framecall/server/internal/clock/clocktest"
	"framecall/server/internal/database"
	"framecall/server/internal/database/databasetest"
)

// Server is a replica that runs in the test's process, with a clock that the
// test controls. It uses the connection pool in DB.
type Server struct {
	Deployment
	Clock *clocktest.Clock
	// Stop shuts the replica down gracefully. It also runs when the test ends.
	Stop func()

	app *app.App
}

// NewServer starts a server with an empty database on a loopback port.
func NewServer(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	clk := clocktest.New()
	return startServer(newDeployment(tb, databasetest.Acquire(tb), clk, options), clk)
}

// StartReplica starts another server with the same database, Redis namespace and clock.
func (s *Server) StartReplica() *Server {
	s.tb.Helper()
	return startServer(s.Deployment, s.Clock)
}

// RunPeriodicJobs runs each cron job once, without waiting for its interval.
func (s *Server) RunPeriodicJobs() {
	s.tb.Helper()
	require.NoError(s.tb, s.app.RunPeriodicJobs(s.tb.Context()))
}

func startServer(deployment Deployment, clk *clocktest.Clock) *Server {
	tb := deployment.tb
	tb.Helper()
	redisClient, err := database.OpenRedis(deployment.Config.RedisURL)
	require.NoError(tb, err)
	replica, err := app.New(app.Dependencies{
		Config: deployment.Config,
		DB:     deployment.DB,
		Redis:  redisClient,
		Clock:  clk,
		Logger: slog.New(slog.NewJSONHandler(deployment.logs, nil)),
	})
	require.NoError(tb, err)
	listener, err := net.Listen("tcp", deployment.Config.HTTPAddress)
	require.NoError(tb, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- replica.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		// A connection that never carried a request would delay the shutdown by five seconds.
		deployment.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-serveResult)
		_ = redisClient.Close()
	})
	tb.Cleanup(stop)

	deployment.Client = deployment.WithURL("http://" + listener.Addr().String())
	return &Server{Deployment: deployment, Clock: clk, Stop: stop, app: replica}
}
