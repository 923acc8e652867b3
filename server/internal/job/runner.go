package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	workerCount = 8
	// A player waits for the sign-in code, so both intervals are below asynq's defaults.
	taskPollInterval        = 100 * time.Millisecond
	delayedTaskPollInterval = 250 * time.Millisecond
	firstRetryDelay         = time.Second
)

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// Runner executes queued tasks and periodic jobs. Register them before calling Run.
type Runner struct {
	worker       *asynq.Server
	handlers     *asynq.ServeMux
	periodicJobs []periodicJob
	logger       *slog.Logger
}

// NewRunner returns a Runner for the tasks in namespace.
func NewRunner(redisClient *redis.Client, namespace string, logger *slog.Logger) *Runner {
	worker := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{namespace: 1},
		TaskCheckInterval:        taskPollInterval,
		DelayedTaskCheckInterval: delayedTaskPollInterval,
		Logger:                   asynqLogger{logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return firstRetryDelay << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.WarnContext(ctx, "task failed", "task_type", task.Type(), "id", string(task.Payload()), "error", err)
		}),
	})
	return &Runner{worker: worker, handlers: asynq.NewServeMux(), logger: logger}
}

// Handle registers the handler of taskType. A task whose handler returns an
// error is retried after 1, 2 and 4 seconds.
func (r *Runner) Handle(taskType string, handler func(ctx context.Context, id uuid.UUID) error) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		id, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse task payload: %w: %w", err, asynq.SkipRetry)
		}
		return handler(ctx, id)
	})
}

// Schedule registers a job that runs every interval, which is at least one second.
func (r *Runner) Schedule(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicJobs = append(r.periodicJobs, periodicJob{name: name, interval: interval, run: run})
}

// RunPeriodicJobs runs each periodic job once, regardless of its interval.
func (r *Runner) RunPeriodicJobs(ctx context.Context) error {
	var failures []error
	for _, job := range r.periodicJobs {
		if err := job.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("run job %q: %w", job.name, err))
		}
	}
	return errors.Join(failures...)
}

// Run works until ctx is cancelled, then waits for the running tasks and jobs.
func (r *Runner) Run(ctx context.Context) error {
	if err := r.worker.Start(r.handlers); err != nil {
		return fmt.Errorf("start task worker: %w", err)
	}
	defer r.worker.Shutdown()

	scheduler := r.newScheduler(ctx)
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (r *Runner) newScheduler(ctx context.Context) *cron.Cron {
	logger := cron.PrintfLogger(slog.NewLogLogger(r.logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper: SkipIfStillRunning never reruns a job whose panic passes through it.
	scheduler := cron.New(cron.WithLogger(logger), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range r.periodicJobs {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				r.logger.WarnContext(ctx, "periodic job failed", "job", job.name, "error", err)
			}
		}))
	}
	return scheduler
}
