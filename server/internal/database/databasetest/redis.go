package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/database"
)

const (
	defaultRedisURL = "redis://127.0.0.1:6379"
	scanPageSize    = 1000
)

// GetRedisURL returns the address of the Redis server for tests.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}

// OpenRedis returns a client that closes when the test ends.
func OpenRedis(tb testing.TB) *redis.Client {
	tb.Helper()
	client, err := database.OpenRedis(GetRedisURL())
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = client.Close() })
	require.NoError(tb, client.Ping(tb.Context()).Err(), "the tests need Redis at REDIS_URL")
	return client
}

// NewRedisNamespace returns a unique namespace whose keys are deleted when the test ends.
func NewRedisNamespace(tb testing.TB) string {
	tb.Helper()
	namespace := "framecall-test:" + rand.Text()
	client := OpenRedis(tb)
	tb.Cleanup(func() { DeleteRedisKeys(tb, client, namespace) })
	return namespace
}

// DeleteRedisKeys removes everything that Redis holds for namespace.
func DeleteRedisKeys(tb testing.TB, client *redis.Client, namespace string) {
	tb.Helper()
	ctx := context.Background()
	keys := client.Scan(ctx, 0, "*"+namespace+"*", scanPageSize).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(tb, client.Del(ctx, key).Err())
	}
	require.NoError(tb, keys.Err())
	require.NoError(tb, client.SRem(ctx, "asynq:queues", namespace).Err())
}
