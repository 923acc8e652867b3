package database

import (
	"context"
	"database/sql"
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

// The errors of a closed connection and of an ended context. Commit returns
// sql.ErrTxDone when the end of the context has already caused a rollback.
var transientErrors = []error{
	driver.ErrBadConn, io.EOF, io.ErrUnexpectedEOF,
	context.Canceled, context.DeadlineExceeded, sql.ErrTxDone,
}

// IsTransient reports whether err comes from an outage, a timeout or a lost
// race, so that the same request may succeed later.
func IsTransient(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, serverError.Code[:2])
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) ||
		slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsForeignKeyViolation reports whether err comes from a reference to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == foreignKeyViolationCode
}
