package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and classes, from appendix A of the PostgreSQL manual.
const (
	uniqueViolationCode        = "23505"
	connectionExceptionClass   = "08"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

// IsUniqueViolation reports whether err violates the unique constraint or index called constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == uniqueViolationCode && serverError.ConstraintName == constraintName
}

// IsUnavailable reports whether a query failed because PostgreSQL is unreachable, overloaded or shutting down,
// so that a retry may succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, connectionExceptionClass) ||
			strings.HasPrefix(serverError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(serverError.Code, operatorInterventionClass)
	}
	return errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrConnDone) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
