package database

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client that connects on first use, so the server starts
// while Redis is down.
func OpenRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error repeats the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must be a valid redis:// or rediss:// URL")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
