// Package pagination reads lists by keyset, so that the last page costs the same as the first.
package pagination

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/database"
)

const defaultLimit = 50

// Request selects a page. Its zero value selects the first page at the default size.
type Request struct {
	Cursor *string
	Limit  *int
}

// Page is one page of a list. Items is never nil, and NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// SortKey is the type of the column by which a list is ordered.
type SortKey interface {
	time.Time | string | int
}

// Order is a total order over rows of type T: a sort key that is never NULL, with the id as the tie-breaker.
type Order[T any, K SortKey] struct {
	// KeyColumn and IDColumn are SQL expressions. They never come from a request.
	KeyColumn    string
	IDColumn     string
	IsDescending bool
	// GetPosition returns the values of KeyColumn and IDColumn in row.
	GetPosition func(row T) (K, uuid.UUID)
}

// FindPage runs query in the given order and returns the requested page. A malformed cursor is a refusal.
func FindPage[T any, K SortKey](query *gorm.DB, request Request, order Order[T, K]) (Page[T], error) {
	direction, operator := "ASC", ">"
	if order.IsDescending {
		direction, operator = "DESC", "<"
	}
	if request.Cursor != nil {
		position, err := decodeCursor[K](*request.Cursor)
		if err != nil {
			return Page[T]{}, err
		}
		condition := fmt.Sprintf("(%s, %s) %s (?, ?)", order.KeyColumn, order.IDColumn, operator)
		query = query.Where(condition, position.Key, position.ID)
	}
	limit := defaultLimit
	if request.Limit != nil {
		limit = *request.Limit
	}

	// The extra row shows whether another page follows.
	rows := make([]T, 0, limit+1)
	query = query.Order(order.KeyColumn + " " + direction).Order(order.IDColumn + " " + direction)
	if err := database.FindWithCustomPlan(query.Limit(limit+1), &rows); err != nil {
		return Page[T]{}, fmt.Errorf("find page ordered by %s: %w", order.KeyColumn, err)
	}
	if len(rows) <= limit {
		return Page[T]{Items: rows}, nil
	}
	nextCursor, err := encodeCursor(order.GetPosition(rows[limit-1]))
	if err != nil {
		return Page[T]{}, err
	}
	return Page[T]{Items: rows[:limit], NextCursor: &nextCursor}, nil
}

// ConvertItems returns the result of convert for each item of page.
func ConvertItems[T, U any](page Page[T], convert func(T) U) []U {
	convertedItems := make([]U, len(page.Items))
	for index, item := range page.Items {
		convertedItems[index] = convert(item)
	}
	return convertedItems
}
