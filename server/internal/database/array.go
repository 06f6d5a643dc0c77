package database

import "github.com/jackc/pgx/v5/pgtype"

// NewArray returns elements as one array parameter. GORM expands a plain slice into one parameter per element.
func NewArray[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
