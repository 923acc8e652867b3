// Package app connects the feature packages to each other, and runs them as one server.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"framecall/server/internal/account"
	"framecall/server/internal/api"
	"framecall/server/internal/api/schema"
	"framecall/server/internal/auth"
	"framecall/server/internal/clock"
	"framecall/server/internal/config"
	"framecall/server/internal/job"
	"framecall/server/internal/mail"
	"framecall/server/internal/ratelimit"
	"framecall/server/internal/realtime"
	"framecall/server/internal/record"
	"framecall/server/internal/venue"
)

const rateLimitCleanupInterval = 10 * time.Minute

// Dependencies are the resources that an App uses. The caller opens and closes them.
type Dependencies struct {
	Config config.Server
	DB     *gorm.DB
	Redis  *redis.Client
	Clock  clock.Clock
	Logger *slog.Logger
}

// App is one replica of the server.
type App struct {
	Dependencies
	queue  job.Queue
	runner *job.Runner
	hub    *realtime.Hub
	auth   *auth.Service
	router http.Handler
}

// New builds an App. Nothing runs until Serve is called.
func New(dependencies Dependencies) (*App, error) {
	mailer, err := mail.NewSMTPSender(dependencies.Config.SMTP)
	if err != nil {
		return nil, err
	}

	a := &App{Dependencies: dependencies}
	a.queue = job.NewRedisQueue(a.Redis, a.Config.RedisNamespace, a.Logger)
	a.runner = job.NewRunner(a.Redis, a.Config.RedisNamespace, a.Logger)
	a.hub = realtime.NewHub(a.Redis, a.Config.RedisNamespace, a.Logger)
	a.auth = auth.NewService(a.DB, a.Clock, a.queue, mailer, a.Config.JWTSecret)

	a.auth.RegisterJobs(a.runner)
	a.runner.Schedule("delete expired rate limit events", rateLimitCleanupInterval, func(ctx context.Context) error {
		return ratelimit.DeleteExpired(ctx, a.DB, a.Clock.Now())
	})

	if a.router, err = a.wireRouter(); err != nil {
		return nil, err
	}
	return a, nil
}

// RunPeriodicJobs runs each periodic job once, regardless of its interval.
func (a *App) RunPeriodicJobs(ctx context.Context) error {
	return a.runner.RunPeriodicJobs(ctx)
}

func (a *App) wireRouter() (http.Handler, error) {
	document, err := schema.Load()
	if err != nil {
		return nil, err
	}
	community := a.wireCommunity()
	accounts := account.NewService(a.DB, a.Clock)
	records := record.NewService(a.DB, a.Clock, community.matchHook)

	return api.NewRouter(api.RouterConfig{
		Handlers: api.Handlers{
			HealthHandler:    &api.HealthHandler{DB: a.DB},
			AccountHandler:   &api.AccountHandler{Auth: a.auth, Accounts: accounts, Hub: a.hub},
			SyncHandler:      &api.SyncHandler{Records: records, Accounts: accounts, Document: document},
			VenueHandler:     &api.VenueHandler{Venues: venue.NewService(a.DB, a.Clock), Clock: a.Clock},
			CommunityHandler: community.handler,
		},
		Socket:         community.socket,
		Document:       document,
		Auth:           a.auth,
		Logger:         a.Logger,
		AllowedOrigins: a.Config.AllowedOrigins,
		TrustedProxies: a.Config.TrustedProxies,
	})
}
