package apitest

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/api/schema"
)

// Operation is one operation of openapi.yaml.
type Operation struct {
	ID     string
	Method string
	// Path is a template, such as /venues/{id}.
	Path      string
	IsPrivate bool
}

// Request is one call of an Operation.
type Request struct {
	Operation Operation
	Client    *Client
	PathID    string
	Query     url.Values
	Body      any
}

// Scenario builds a valid request for any operation, for the tests and
// benchmarks that cover the whole API.
type Scenario struct {
	*Deployment
	// User sends the requests. Peer is their contact, and VenueID a venue that they added.
	User    *User
	Peer    *User
	VenueID uuid.UUID
}

// ListOperations returns every operation, ordered by path and method.
func ListOperations(tb testing.TB) []Operation {
	tb.Helper()
	document, err := schema.Load()
	require.NoError(tb, err)
	var operations []Operation
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			operations = append(operations, Operation{ID: operation.OperationID, Method: method, Path: path, IsPrivate: operation.Security == nil})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int {
		return cmp.Or(cmp.Compare(a.Path, b.Path), cmp.Compare(a.Method, b.Method))
	})
	return operations
}

// BuildPath returns the request's path and query string.
func (r Request) BuildPath() string {
	return strings.Replace(r.Operation.Path, "{id}", url.PathEscape(r.PathID), 1) + "?" + r.Query.Encode()
}

// Do sends the request with Client.Do.
func (r Request) Do() *Response {
	r.Client.tb.Helper()
	return r.Client.Do(r.Operation.Method, r.BuildPath(), r.Body)
}

// NewScenario creates the scenario's users and venue.
func (d *Deployment) NewScenario() *Scenario {
	d.tb.Helper()
	scenario := &Scenario{Deployment: d, User: d.CreateUser("Alex"), Peer: d.CreateUser("Jo")}
	scenario.VenueID = scenario.createVenue()
	scenario.Peer.SendMessage(scenario.User, "Fancy a frame?")
	return scenario
}

// PrepareRequest creates the state that one call of operation needs, and
// returns a request that succeeds. It resets the rate limits.
func (s *Scenario) PrepareRequest(operation Operation) Request {
	s.tb.Helper()
	require.NoError(s.tb, s.DB.Exec("DELETE FROM rate_limit_events").Error)
	buildRequest, isKnown := requestBuilders[operation.ID]
	require.True(s.tb, isKnown, "requestBuilders has no entry for operation %s", operation.ID)
	request := buildRequest(s)
	request.Operation = operation
	request.Client = cmp.Or(request.Client, s.User.Client)
	return request
}

func (s *Scenario) createVenue() uuid.UUID {
	s.tb.Helper()
	return Decode[openapi.Venue](s.User.Post("/venues", newSampleVenue()).RequireStatus(http.StatusCreated)).ID
}
