// Package pushtest provides a push gateway on loopback, for tests.
package pushtest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/push"
)

// Gateway records the payloads posted to URL.
type Gateway struct {
	URL      string
	tb       testing.TB
	mutex    sync.Mutex
	statuses []int
	payloads []push.Payload
}

// NewGateway returns a Gateway that answers with each of statuses in turn, and then with 204.
func NewGateway(tb testing.TB, statuses ...int) *Gateway {
	tb.Helper()
	gateway := &Gateway{tb: tb, statuses: statuses}
	server := httptest.NewServer(http.HandlerFunc(gateway.recordPayload))
	tb.Cleanup(server.Close)
	gateway.URL = server.URL
	return gateway
}

// ListPayloads returns the payloads so far, those of failed posts included.
func (g *Gateway) ListPayloads() []push.Payload {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.payloads)
}

func (g *Gateway) recordPayload(writer http.ResponseWriter, request *http.Request) {
	var payload push.Payload
	assert.NoError(g.tb, json.NewDecoder(request.Body).Decode(&payload))

	g.mutex.Lock()
	defer g.mutex.Unlock()
	status := http.StatusNoContent
	if index := len(g.payloads); index < len(g.statuses) {
		status = g.statuses[index]
	}
	g.payloads = append(g.payloads, payload)
	writer.WriteHeader(status)
}
