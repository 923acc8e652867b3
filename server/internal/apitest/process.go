package apitest

import (
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"framecall/server/internal/clock"
	"framecall/server/internal/database/databasetest"
)

var (
	listeningPattern  = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
	peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)
)

// buildBinary returns the path of the server's executable in Go's build cache.
// "go tool" keeps the linked file there, so later test runs reuse it.
var buildBinary = sync.OnceValues(func() (string, error) {
	command := exec.Command("go", "tool", "-n", "framecall")
	command.Stderr = os.Stderr
	output, err := command.Output()
	return strings.TrimSpace(string(output)), err
})

// Process is the real "framecall serve" binary, with the system clock.
type Process struct {
	Deployment
	command *exec.Cmd
}

// StartProcess starts the binary with a newly created database, and kills it when the test ends.
func StartProcess(tb testing.TB, options ...Option) *Process {
	tb.Helper()
	return startProcess(newDeployment(tb, databasetest.Create(tb), clock.System{}, options))
}

// StartReplica starts another process with the same database and Redis namespace.
func (p *Process) StartReplica() *Process {
	p.tb.Helper()
	deployment := p.Deployment
	deployment.Config.HTTPAddress = "127.0.0.1:0"
	return startProcess(deployment)
}

func startProcess(deployment Deployment) *Process {
	deployment.tb.Helper()
	process := &Process{Deployment: deployment}
	deployment.tb.Cleanup(process.Kill)
	process.Start()
	process.Client = process.WithURL("http://" + process.Config.HTTPAddress)
	return process
}

// Start runs the binary and waits until it listens. After Kill or Terminate, it reuses the same address.
func (p *Process) Start() {
	p.tb.Helper()
	binaryPath, err := buildBinary()
	require.NoError(p.tb, err, "build the server binary")

	logOffset := len(p.ReadLogs())
	command := exec.Command(binaryPath, "serve")
	command.Env = p.buildEnvironment()
	command.Stderr = p.logs
	require.NoError(p.tb, command.Start())
	p.command = command

	WaitUntil(p.tb, "the server listens", func() bool { return listeningPattern.MatchString(p.ReadLogs()[logOffset:]) })
	p.Config.HTTPAddress = listeningPattern.FindStringSubmatch(p.ReadLogs()[logOffset:])[1]
}

// Kill ends the process with SIGKILL, if it is running.
func (p *Process) Kill() {
	if p.command != nil {
		_ = p.command.Process.Kill()
		_ = p.command.Wait()
	}
}

// Terminate sends SIGTERM, and returns an error unless the process then exits with status 0.
func (p *Process) Terminate() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return p.command.Wait()
}

// ReadPeakMemoryMB returns the process's highest resident set size so far. It needs Linux.
func (p *Process) ReadPeakMemoryMB() float64 {
	p.tb.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	require.NoError(p.tb, err)
	kibibytes, err := strconv.ParseFloat(string(peakMemoryPattern.FindSubmatch(status)[1]), 64)
	require.NoError(p.tb, err)
	return kibibytes * 1024 / 1e6
}

func (p *Process) buildEnvironment() []string {
	return []string{
		"HTTP_ADDR=" + p.Config.HTTPAddress,
		"DATABASE_URL=" + p.Config.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS=" + strconv.Itoa(p.Config.MaxConnections),
		"REDIS_URL=" + p.Config.RedisURL,
		"REDIS_NAMESPACE=" + p.Config.RedisNamespace,
		"JWT_SECRET=" + p.Config.JWTSecret,
		"SMTP_HOST=" + p.Config.SMTP.Host,
		"SMTP_PORT=" + strconv.Itoa(p.Config.SMTP.Port),
		"SMTP_TLS=" + p.Config.SMTP.TLSMode,
		"MAIL_FROM=" + p.Config.SMTP.From,
		"PUSH_DELIVERY_URL=" + p.Config.PushDeliveryURL,
	}
}
