// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgconn"
)

const minJWTSecretBytes = 32

// Database holds the settings of commands that need only PostgreSQL.
type Database struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Stores holds the settings of commands that need PostgreSQL and Redis.
type Stores struct {
	Database
	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisNamespace separates the queues and channels of deployments that share
	// a Redis server, because pub/sub ignores the Redis database index. It
	// defaults to the name of the PostgreSQL database.
	RedisNamespace string `env:"REDIS_NAMESPACE"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Stores
	SMTP            SMTP
	HTTPAddress     string     `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret       string     `env:"JWT_SECRET,notEmpty"`
	PushDeliveryURL string     `env:"PUSH_DELIVERY_URL"`
	AllowedOrigins  []string   `env:"ALLOWED_ORIGINS"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the PostgreSQL settings.
func LoadDatabase() (Database, error) {
	return parseEnvironment[Database]()
}

// LoadStores reads the PostgreSQL and Redis settings.
func LoadStores() (Stores, error) {
	settings, err := parseEnvironment[Stores]()
	if err != nil {
		return Stores{}, err
	}
	if err := settings.setDefaultNamespace(); err != nil {
		return Stores{}, err
	}
	return settings, nil
}

// LoadServer reads and validates all settings.
func LoadServer() (Server, error) {
	settings, err := parseEnvironment[Server]()
	if err != nil {
		return Server{}, err
	}
	if err := errors.Join(settings.setDefaultNamespace(), settings.validate()); err != nil {
		return Server{}, err
	}
	return settings, nil
}

func parseEnvironment[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	if err != nil {
		return settings, fmt.Errorf("read configuration: %w", err)
	}
	return settings, nil
}

func (s *Stores) setDefaultNamespace() error {
	if s.RedisNamespace != "" {
		return nil
	}
	connection, err := pgconn.ParseConfig(s.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	s.RedisNamespace = "framecall:" + connection.Database
	return nil
}

func (s *Server) validate() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(s.JWTSecret), minJWTSecretBytes)
	}
	if s.PushDeliveryURL != "" && !isHTTPURL(s.PushDeliveryURL) {
		return errors.New("PUSH_DELIVERY_URL must be an absolute http or https URL")
	}
	return nil
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
