// Package model maps the tables of the migrations to GORM structs. A pointer field is a nullable column.
// A field tagged "->" is read-only: GORM never writes it.
package model

import "github.com/google/uuid"

// NewID returns a UUIDv7. Ids drawn later sort later, which keeps primary key indexes compact.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
