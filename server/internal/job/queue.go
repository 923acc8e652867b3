// Package job runs queued tasks with asynq and periodic jobs with cron.
//
// PostgreSQL records what is due, and a task carries only the ID of that row. A
// periodic job enqueues whatever is still undelivered, so a Redis outage loses
// nothing. Every replica runs every periodic job and a task can run twice, so
// both must be idempotent.
package job

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout = 500 * time.Millisecond
	taskTimeout    = 30 * time.Second
	maxRetryCount  = 3
	// uniquenessPeriod covers a task's retries. It also bounds the wait before
	// the task of a killed process can be enqueued again.
	uniquenessPeriod = 10 * time.Second
)

// Queue accepts tasks after their row has been committed. A failure is logged,
// not returned, because the row is enqueued again later. A task with the type
// and ID of a waiting one is dropped.
type Queue interface {
	Enqueue(ctx context.Context, taskType string, id uuid.UUID)
	EnqueueAfter(ctx context.Context, taskType string, id uuid.UUID, delay time.Duration)
}

// RedisQueue is the Queue that a Runner with the same namespace reads.
type RedisQueue struct {
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
}

// NewRedisQueue returns a queue on redisClient.
func NewRedisQueue(redisClient *redis.Client, namespace string, logger *slog.Logger) *RedisQueue {
	return &RedisQueue{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace, logger: logger}
}

// Enqueue adds a task that runs as soon as a worker is free.
func (q *RedisQueue) Enqueue(ctx context.Context, taskType string, id uuid.UUID) {
	q.EnqueueAfter(ctx, taskType, id, 0)
}

// EnqueueAfter adds a task that runs once delay has passed.
func (q *RedisQueue) EnqueueAfter(ctx context.Context, taskType string, id uuid.UUID, delay time.Duration) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(id.String())),
		asynq.Queue(q.namespace),
		asynq.ProcessIn(delay),
		asynq.Unique(uniquenessPeriod),
		asynq.MaxRetry(maxRetryCount),
		asynq.Timeout(taskTimeout),
	)
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		q.logger.WarnContext(ctx, "enqueue failed", "task_type", taskType, "id", id, "error", err)
	}
}
