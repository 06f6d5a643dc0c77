package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

// position identifies the last row of a page. A cursor is its JSON in base64url.
type position[K SortKey] struct {
	Key K         `json:"key"`
	ID  uuid.UUID `json:"id"`
}

func encodeCursor[K SortKey](key K, id uuid.UUID) (string, error) {
	content, err := json.Marshal(position[K]{Key: key, ID: id})
	if err != nil {
		return "", fmt.Errorf("encode cursor of row %s: %w", id, err)
	}
	return base64.RawURLEncoding.EncodeToString(content), nil
}

func decodeCursor[K SortKey](cursor string) (position[K], error) {
	var decoded position[K]
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(content, &decoded) != nil || !decoded.isValid() {
		return decoded, apperror.NewInvalidField("cursor", api.FieldErrorCodeInvalid,
			"cursor is not a nextCursor of this list")
	}
	return decoded, nil
}

// isValid reports whether PostgreSQL accepts p as query parameters.
func (p position[K]) isValid() bool {
	if p.ID == uuid.Nil {
		return false
	}
	switch key := any(p.Key).(type) {
	case string:
		return !strings.ContainsRune(key, 0)
	case int:
		return key >= math.MinInt32 && key <= math.MaxInt32
	default:
		return true
	}
}
