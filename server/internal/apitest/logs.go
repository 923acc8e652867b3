package apitest

import (
	"strings"
	"sync"
	"testing"
)

// logBuffer collects a server's log. It is safe for concurrent use.
type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

func (b *logBuffer) printProblemsOnFailure(tb testing.TB) {
	tb.Helper()
	if !tb.Failed() {
		return
	}
	for line := range strings.Lines(b.String()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			tb.Log("server log:", strings.TrimSpace(line))
		}
	}
}
