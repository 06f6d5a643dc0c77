package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/database"
	"pinion/internal/model"
	"pinion/internal/textinput"
)

// CreateClaim opens a claim and reserves its points.
func (s *Service) CreateClaim(
	ctx context.Context, mechanicID uuid.UUID, points int, idempotencyKey *uuid.UUID,
) (model.Claim, error) {
	var claim model.Claim
	err := s.runTransaction(ctx, mechanicID, func(tx *transaction) error {
		earlierEntry, err := tx.findEarlierEntry(idempotencyKey)
		if err != nil {
			return err
		}
		if earlierEntry != nil {
			claim, err = tx.replayClaim(points, *earlierEntry)
		} else {
			claim, err = tx.openClaim(points, idempotencyKey)
		}
		return err
	})
	return claim, err
}

// PayClaim records that an open claim was paid outside the app. Its points stay reserved. note may be blank.
func (s *Service) PayClaim(ctx context.Context, claimID uuid.UUID, note string) (model.Claim, error) {
	return s.settleClaim(ctx, claimID, model.ClaimPaid, note)
}

// RejectClaim rejects an open claim and returns its points to the wallet.
func (s *Service) RejectClaim(ctx context.Context, claimID uuid.UUID, reason string) (model.Claim, error) {
	return s.settleClaim(ctx, claimID, model.ClaimRejected, reason)
}

func (tx *transaction) replayClaim(points int, entry model.LedgerEntry) (model.Claim, error) {
	if entry.Type != model.EntryClaimReserve || entry.Points != -points {
		return model.Claim{}, apperror.NewIdempotencyConflict(*entry.IdempotencyKey)
	}
	return findClaim(tx.db, *entry.ClaimID)
}

func (tx *transaction) openClaim(points int, idempotencyKey *uuid.UUID) (model.Claim, error) {
	if err := tx.mechanic.requireActive(); err != nil {
		return model.Claim{}, err
	}
	if points < tx.settings.MinRedeem {
		return model.Claim{}, apperror.NewInvalidField("points", api.FieldErrorCodeBelowMinimum,
			"points %d is below minRedeem %d", points, tx.settings.MinRedeem)
	}

	claim := model.Claim{
		ID:        model.NewID(),
		UserID:    tx.mechanic.ID,
		Points:    points,
		UPIID:     tx.mechanic.UPIID,
		Status:    model.ClaimOpen,
		CreatedAt: tx.timestamp,
	}
	if paisePerPoint := tx.settings.PaisePerPoint; paisePerPoint != nil {
		claim.AmountPaise = new(points * *paisePerPoint)
	}
	if err := tx.db.Create(&claim).Error; err != nil {
		return model.Claim{}, fmt.Errorf("create claim for mechanic %s: %w", claim.UserID, err)
	}
	_, err := tx.appendLedgerEntry(&tx.mechanic, model.LedgerEntry{
		Type:           model.EntryClaimReserve,
		Points:         -points,
		ClaimID:        &claim.ID,
		IdempotencyKey: idempotencyKey,
	})
	if err != nil {
		return model.Claim{}, err
	}
	tx.outbox.NotifyClaimCreated(claim)
	return claim, nil
}

func (s *Service) settleClaim(
	ctx context.Context, claimID uuid.UUID, status model.ClaimStatus, note string,
) (model.Claim, error) {
	claim, err := findClaim(s.db.WithContext(ctx), claimID)
	if err != nil {
		return model.Claim{}, err
	}
	err = s.runTransaction(ctx, claim.UserID, func(tx *transaction) (err error) {
		claim, err = tx.closeClaim(claimID, status, note)
		return err
	})
	return claim, err
}

func (tx *transaction) closeClaim(claimID uuid.UUID, status model.ClaimStatus, note string) (model.Claim, error) {
	const statement = `
		UPDATE claims SET status = ?, note = ?, settled_at = ?
		WHERE id = ? AND status = 'open' RETURNING *`
	query := tx.db.Raw(statement, status, textinput.NormalizeOptional(&note), tx.timestamp, claimID)
	claim, err := database.FindOptional[model.Claim](query)
	if err != nil {
		return model.Claim{}, err
	}
	if claim == nil {
		return model.Claim{}, apperror.NewConflict(api.ErrorCodeStateConflict, "claim %s is already settled", claimID)
	}
	if status == model.ClaimRejected {
		release := model.LedgerEntry{Type: model.EntryClaimRelease, Points: claim.Points, ClaimID: &claimID}
		if _, err := tx.appendLedgerEntry(&tx.mechanic, release); err != nil {
			return model.Claim{}, err
		}
	}
	tx.outbox.NotifyClaimSettled(*claim)
	return *claim, nil
}

func findClaim(db *gorm.DB, claimID uuid.UUID) (model.Claim, error) {
	return database.FindRequired[model.Claim](db.Where("id = ?", claimID), "claim", claimID)
}
