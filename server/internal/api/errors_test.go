package api_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api"
	"framecall/server/internal/api/schema"
)

func TestPanicIsAnsweredWithoutDetail(t *testing.T) {
	document, err := schema.Load()
	require.NoError(t, err)
	// Handlers is empty, so the health check dereferences a nil pointer.
	router, err := api.NewRouter(api.RouterConfig{Document: document, Logger: slog.New(slog.DiscardHandler)})
	require.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/healthz", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.Empty(t, recorder.Header().Get("Content-Encoding"))
	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, recorder.Body.String())
}
