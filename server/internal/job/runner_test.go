package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/job"
)

const taskType = "test:task"

var logger = slog.New(slog.DiscardHandler)

// runUntilSecondCall runs runner until the function that register installs has called recordCall twice.
func runUntilSecondCall(t *testing.T, runner *job.Runner, register func(recordCall func())) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var callCount atomic.Int32
	register(func() {
		if callCount.Add(1) == 2 {
			cancel()
		}
	})

	require.NoError(t, runner.Run(ctx))
	require.ErrorIs(t, ctx.Err(), context.Canceled, "timeout after %d calls", callCount.Load())
}

func TestFailedTaskIsRetried(t *testing.T) {
	t.Parallel()
	redisClient, namespace := databasetest.OpenRedis(t), databasetest.NewRedisNamespace(t)
	runner := job.NewRunner(redisClient, namespace, logger)
	job.NewRedisQueue(redisClient, namespace, logger).Enqueue(t.Context(), taskType, uuid.New())

	runUntilSecondCall(t, runner, func(recordCall func()) {
		runner.Handle(taskType, func(context.Context, uuid.UUID) error {
			recordCall()
			return errors.New("simulated failure")
		})
	})
}

func TestPeriodicJobRunsAgainAfterAPanic(t *testing.T) {
	t.Parallel()
	runner := job.NewRunner(databasetest.OpenRedis(t), databasetest.NewRedisNamespace(t), logger)

	runUntilSecondCall(t, runner, func(recordCall func()) {
		runner.Schedule("panicking job", time.Second, func(context.Context) error {
			recordCall()
			panic("simulated panic")
		})
	})
}

func TestDuplicateOfAWaitingTaskIsDropped(t *testing.T) {
	t.Parallel()
	redisClient, namespace := databasetest.OpenRedis(t), databasetest.NewRedisNamespace(t)
	queue, id := job.NewRedisQueue(redisClient, namespace, logger), uuid.New()

	queue.Enqueue(t.Context(), taskType, id)
	queue.Enqueue(t.Context(), taskType, id)

	pending, err := asynq.NewInspectorFromRedisClient(redisClient).ListPendingTasks(namespace)
	require.NoError(t, err)
	assert.Len(t, pending, 1)
}
