package api_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
)

const (
	mutationSeed      = 147
	mutationsPerField = 8
)

var unexpectedValues = []any{
	nil, true, []any{}, []any{nil}, []any{[]any{7}}, apitest.Object{}, apitest.Object{"a\x00": 1},
	0, -1, 0.5, 148, 1 << 31, json.Number("1.0"), json.Number("1e999"), json.Number("1e-320"), json.Number("99999999999999999999"),
	"", "   ", "a\x00b", "\xff\xfe", "\u202e🎱", "line\nbreak", "'; -- %_ @name ?", strings.Repeat("x", 5000), "NaN", "-Infinity", "0x10",
	uuid.Nil.String(), uuid.Max.String(),
	"0000-01-01", "2026-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "9000-01-01T00:00:00Z", "2016-12-31T23:59:60Z",
}

// mutation replaces one field of a valid request with a value.
type mutation struct {
	field string
	apply func(request *apitest.Request, value any)
}

func TestEveryOperationAcceptsItsSampleRequest(t *testing.T) {
	scenario := startServer(t).NewScenario()

	for _, operation := range apitest.ListOperations(t) {
		response := scenario.PrepareRequest(operation).Do()
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", operation.ID, response.Body)
	}
}

func TestSeededInvalidValuesCauseNoServerError(t *testing.T) {
	scenario := startServer(t).NewScenario()
	random := rand.New(rand.NewPCG(mutationSeed, 0))

	for _, operation := range apitest.ListOperations(t) {
		valid := scenario.PrepareRequest(operation)
		for _, mutation := range listMutations(copyRequest(t, valid)) {
			for _, valueIndex := range random.Perm(len(unexpectedValues))[:mutationsPerField] {
				request, value := copyRequest(t, valid), unexpectedValues[valueIndex]
				mutation.apply(&request, value)

				status := request.Do().Status

				assert.Less(t, status, http.StatusInternalServerError, "%s with %s = %.50q", operation.ID, mutation.field, fmt.Sprint(value))
				if status < http.StatusMultipleChoices {
					// The value was acceptable, and the request consumed the prepared state.
					valid = scenario.PrepareRequest(operation)
				}
			}
		}
	}
	// Whatever the server accepted, it must also be able to return.
	scenario.User.PullChanges("")
}

func TestMalformedJSONIsRefusedByEveryOperationWithABody(t *testing.T) {
	scenario := startServer(t).NewScenario()
	bodies := []string{"", "{", `{"a": }`, "null", "[]", "7", "\x00", strings.Repeat("[", 20_000)}

	for _, request := range listRequestsWithBody(t, scenario) {
		for _, body := range bodies {
			request.Body = []byte(body)
			assert.Equal(t, http.StatusBadRequest, request.Do().Status, "%s with body %.10q", request.Operation.ID, body)
		}
	}
}

func TestOversizedBodyIsRefusedByEveryOperationWithABody(t *testing.T) {
	scenario := startServer(t).NewScenario()
	oversized := []byte(`{"padding": "` + strings.Repeat("x", 1<<20) + `"}`)

	for _, request := range listRequestsWithBody(t, scenario) {
		request.Body = oversized
		refusal := request.Do().RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
		assert.Equal(t, "request body exceeds 1048576 bytes", refusal.Message)
	}
}

func listRequestsWithBody(t *testing.T, scenario *apitest.Scenario) []apitest.Request {
	t.Helper()
	var requests []apitest.Request
	for _, operation := range apitest.ListOperations(t) {
		if request := scenario.PrepareRequest(operation); request.Body != nil {
			requests = append(requests, request)
		}
	}
	return requests
}

// copyRequest returns a deep copy whose body is a generic JSON value.
func copyRequest(t *testing.T, request apitest.Request) apitest.Request {
	t.Helper()
	encoded, err := json.Marshal(request.Body)
	require.NoError(t, err)
	request.Body, request.Query = nil, maps.Clone(request.Query)
	require.NoError(t, json.Unmarshal(encoded, &request.Body))
	return request
}

func listMutations(request apitest.Request) []mutation {
	var mutations []mutation
	if request.PathID != "" {
		mutations = append(mutations, mutation{"path id", func(r *apitest.Request, value any) { r.PathID = fmt.Sprint(value) }})
	}
	for _, name := range slices.Sorted(maps.Keys(request.Query)) {
		mutations = append(mutations, mutation{"query " + name, func(r *apitest.Request, value any) { r.Query.Set(name, fmt.Sprint(value)) }})
	}
	for _, path := range listJSONPaths(request.Body, nil) {
		mutations = append(mutations, mutation{"body " + strings.Join(path, "."), func(r *apitest.Request, value any) {
			r.Body = replaceJSONValue(r.Body, path, value)
		}})
	}
	return mutations
}

// listJSONPaths returns the path of every member below node, and of the first element of every array.
func listJSONPaths(node any, prefix []string) [][]string {
	children, _ := node.(apitest.Object)
	if array, _ := node.([]any); len(array) > 0 {
		children = apitest.Object{"0": array[0]}
	}
	var paths [][]string
	for _, name := range slices.Sorted(maps.Keys(children)) {
		path := append(slices.Clone(prefix), name)
		paths = append(append(paths, path), listJSONPaths(children[name], path)...)
	}
	return paths
}

func replaceJSONValue(node any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	switch container := node.(type) {
	case []any:
		container[0] = replaceJSONValue(container[0], path[1:], value)
	case apitest.Object:
		container[path[0]] = replaceJSONValue(container[path[0]], path[1:], value)
	}
	return node
}
