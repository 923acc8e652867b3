package api

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apperror"
	"framecall/server/internal/database"
)

var (
	errUnknownOperation = apperror.New(apperror.NotFound, "not_found", "no operation has this method and path")
	errDeletedReference = apperror.New(apperror.NotFound, "not_found", "a referenced resource no longer exists")
	errUnavailable      = apperror.New(apperror.Unavailable, "unavailable", "the service is temporarily unavailable")
	errInternal         = apperror.New(apperror.Internal, "internal_error", "internal server error")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:      http.StatusBadRequest,
	apperror.Unauthorized: http.StatusUnauthorized,
	apperror.Forbidden:    http.StatusForbidden,
	apperror.NotFound:     http.StatusNotFound,
	apperror.Conflict:     http.StatusConflict,
	apperror.TooLarge:     http.StatusRequestEntityTooLarge,
	apperror.RateLimited:  http.StatusTooManyRequests,
	apperror.Internal:     http.StatusInternalServerError,
	apperror.Unavailable:  http.StatusServiceUnavailable,
}

// respondWithError ends a request with the Error body. The text of an error that
// is not an apperror.Error goes to the log only.
func respondWithError(c *gin.Context, err error) {
	failure := classifyError(err)
	status, body := statusByKind[failure.Kind], toErrorBody(failure)
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		_ = c.Error(err)
	}
	if body.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(status, body)
}

func respondToPanic(c *gin.Context, value any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

func classifyError(err error) *apperror.Error {
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return failure
	}
	switch {
	case database.IsForeignKeyViolation(err):
		return errDeletedReference
	case database.IsTransient(err):
		return errUnavailable
	default:
		return errInternal
	}
}

func toErrorBody(failure *apperror.Error) openapi.Error {
	body := openapi.Error{Code: openapi.ErrorCode(failure.Code), Message: failure.Message}
	if failure.Field != "" {
		body.Field = &failure.Field
	}
	if failure.RetryAfter > 0 {
		body.RetryAfterSeconds = new(int(math.Ceil(failure.RetryAfter.Seconds())))
	}
	return body
}
