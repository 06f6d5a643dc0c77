package ledger

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/randomcode"
)

// codeInput identifies the code that a mechanic scanned or typed.
type codeInput struct {
	// value is a short code when isTyped, and otherwise a token. It is empty for a foreign QR code.
	value   string
	isTyped bool
	// text is what an unknown_code alert shows to the admin.
	text string
}

func parseCodeInput(request ScanRequest) (codeInput, error) {
	hasToken, hasShortCode, hasPayload := request.Token != nil, request.ShortCode != nil, request.Payload != nil
	switch {
	case hasToken && !hasShortCode && !hasPayload:
		return parsePayload(randomcode.FormatQRPayload(*request.Token)), nil
	case hasPayload && !hasToken && !hasShortCode:
		return parsePayload(*request.Payload), nil
	case hasShortCode && !hasToken && !hasPayload:
		shortCode := randomcode.Normalize(*request.ShortCode)
		return codeInput{value: shortCode, isTyped: true, text: shortCode}, nil
	default:
		return codeInput{}, apperror.NewInvalidField("token", api.FieldErrorCodeInvalid,
			"expected exactly one of token, shortCode and payload")
	}
}

func parsePayload(payload string) codeInput {
	// A foreign QR code can hold NUL, which PostgreSQL's text cannot.
	input := codeInput{text: strings.ReplaceAll(payload, "\x00", "\uFFFD")}
	if token, ok := randomcode.ParseQRPayload(input.text); ok {
		input.value = token
	}
	return input
}

func (input codeInput) getColumnName() string {
	if input.isTyped {
		return "codes.short_code"
	}
	return "codes.token"
}

// scannedCode is a code with the values of its batch and part.
type scannedCode struct {
	ID         uuid.UUID
	ClaimedBy  *uuid.UUID
	ClaimedAt  *time.Time
	PointsEach int
	PartID     uuid.UUID
	PartName   string
}

const markCodeClaimedStatement = `
	UPDATE codes SET status = 'claimed', claimed_by = ?, claimed_at = ?
	FROM batches JOIN parts ON parts.id = batches.part_id
	WHERE %s = ? AND codes.status = 'unclaimed' AND batches.id = codes.batch_id AND batches.status = 'active'
	RETURNING codes.id, points_each, part_id, parts.name AS part_name`

// markCodeClaimed returns nil unless input matches an unclaimed code of an active batch. Of concurrent scans and voids
// of one code, one updates it; the others wait for its lock, then fail the status condition.
func (tx *transaction) markCodeClaimed(input codeInput) (*scannedCode, error) {
	statement := fmt.Sprintf(markCodeClaimedStatement, input.getColumnName())
	return database.FindOptional[scannedCode](tx.db.Raw(statement, tx.mechanic.ID, tx.timestamp, input.value))
}

const findCodeQuery = `
	SELECT codes.id, claimed_by, claimed_at, points_each, part_id, parts.name AS part_name
	FROM codes JOIN batches ON batches.id = codes.batch_id JOIN parts ON parts.id = batches.part_id
	WHERE %s = ?`

func (tx *transaction) findCode(input codeInput) (*scannedCode, error) {
	return database.FindOptional[scannedCode](tx.db.Raw(fmt.Sprintf(findCodeQuery, input.getColumnName()), input.value))
}
