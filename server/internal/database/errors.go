package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const foreignKeyViolationCode = "23503"

// The SQLSTATE classes for connection exceptions, transaction rollbacks
// (deadlocks), insufficient resources and operator intervention (shutdown).
var transientErrorClasses = []string{"08", "40", "53", "57"}

// IsTransient reports whether err comes from an outage, a timeout or a lost
// race, so that the same request may succeed later.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, serverError.Code[:2])
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, io.EOF) || errors.Is(err, context.Canceled)
}

// IsForeignKeyViolation reports whether err comes from a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == foreignKeyViolationCode
}
