package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"

	"framecall/server/internal/app"
	"framecall/server/internal/clock"
	"framecall/server/internal/config"
	"framecall/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer()
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
			redis.SetLogger(redisLogger{logger})
			return runServer(command.Context(), settings, logger)
		},
	}
}

func runServer(ctx context.Context, settings config.Server, logger *slog.Logger) error {
	db, err := database.Open(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.CheckSchema(ctx, db); err != nil {
		return err
	}

	redisClient, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()

	server, err := app.New(app.Dependencies{Config: settings, DB: db, Redis: redisClient, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

// redisLogger sends the output of go-redis to the debug level. It reports every
// failed dial, and its callers already log the failures that matter.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}
