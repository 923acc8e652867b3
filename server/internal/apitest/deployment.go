// Package apitest runs the whole server for tests and benchmarks, on real
// PostgreSQL and Redis: in the test's process with NewServer, or as the real
// binary with StartProcess. Each test has its own database and Redis namespace.
package apitest

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/account"
	"framecall/server/internal/api/openapi"
	"framecall/server/internal/auth"
	"framecall/server/internal/clock"
	"framecall/server/internal/config"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/mail/mailtest"
)

const (
	waitTimeout      = time.Minute
	waitPollInterval = 20 * time.Millisecond
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Option changes a server's settings before it starts.
type Option func(*config.Server)

// Deployment holds what Server and Process share. Its Client has no token.
type Deployment struct {
	*Client
	Config config.Server
	DB     *gorm.DB
	Mail   *mailtest.Server

	clock clock.Clock
	logs  *logBuffer
}

// User is a signed-in user and a client that sends their token.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
}

func newDeployment(tb testing.TB, databaseURL string, clk clock.Clock, options []Option) Deployment {
	tb.Helper()
	mailServer := mailtest.NewServer(tb)
	settings := config.Server{
		Stores: config.Stores{
			Database:       config.Database{DatabaseURL: databaseURL, MaxConnections: databasetest.MaxConnections},
			RedisURL:       databasetest.GetRedisURL(),
			RedisNamespace: databasetest.NewRedisNamespace(tb),
		},
		SMTP:        mailServer.Settings,
		HTTPAddress: "127.0.0.1:0",
		JWTSecret:   rand.Text() + rand.Text(),
	}
	for _, option := range options {
		option(&settings)
	}

	logs := &logBuffer{}
	tb.Cleanup(func() { logs.printProblemsOnFailure(tb) })
	return Deployment{
		Client: newClient(tb),
		Config: settings,
		DB:     databasetest.Connect(tb, databaseURL),
		Mail:   mailServer,
		clock:  clk,
		logs:   logs,
	}
}

// CreateUser returns a new signed-in club player from the UK who is open to play.
func (d *Deployment) CreateUser(displayName string) *User {
	d.tb.Helper()
	user := d.CreateSession(generateEmail())
	profile := Object{"displayName": displayName, "country": "UK", "skill": "club", "openToPlay": true}
	user.Put("/me", profile).RequireStatus(http.StatusOK)
	return user
}

// CreateSession signs in to the account of email without a code. A new account has no profile.
func (d *Deployment) CreateSession(email string) *User {
	d.tb.Helper()
	user, err := account.FindOrCreate(d.DB, email, d.clock.Now())
	require.NoError(d.tb, err)
	credentials, err := auth.NewService(d.DB, d.clock, nil, nil, d.Config.JWTSecret).CreateSession(d.DB, user.ID)
	require.NoError(d.tb, err)
	return &User{Client: d.WithToken(credentials.Token), ID: user.ID, Email: email}
}

// SignIn signs in as the app does, with an emailed code.
func (d *Deployment) SignIn(email string) *User {
	d.tb.Helper()
	response := d.Post("/auth/verify", Object{"email": email, "code": d.RequestCode(email)})
	session := Decode[openapi.Session](response.RequireStatus(http.StatusOK))
	return &User{Client: d.WithToken(session.Token), ID: session.User.ID, Email: session.User.Email}
}

// RequestCode asks for a sign-in code, and returns it once its email has arrived.
func (d *Deployment) RequestCode(email string) string {
	d.tb.Helper()
	recipient := strings.ToLower(strings.TrimSpace(email))
	messageIndex := len(d.Mail.ListMessages(recipient))
	d.Post("/auth/code", Object{"email": email}).RequireStatus(http.StatusAccepted)
	return d.WaitForCode(recipient, messageIndex)
}

// WaitForCode returns the code in the email to recipient that has the index messageIndex.
func (d *Deployment) WaitForCode(recipient string, messageIndex int) string {
	d.tb.Helper()
	WaitUntil(d.tb, "the sign-in code arrives", func() bool { return len(d.Mail.ListMessages(recipient)) > messageIndex })
	return codePattern.FindString(d.Mail.ListMessages(recipient)[messageIndex].Body)
}

// ReadLogs returns the JSON lines that the server has logged.
func (d *Deployment) ReadLogs() string {
	return d.logs.String()
}

// WaitUntil polls condition, and fails the test if it stays false for a minute.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		if time.Now().After(deadline) {
			tb.Fatalf("timeout of %s while waiting until %s", waitTimeout, description)
		}
		time.Sleep(waitPollInterval)
	}
}

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}
