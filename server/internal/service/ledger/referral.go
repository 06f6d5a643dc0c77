package ledger

import "pinion/internal/model"

// lockEligibleReferrer locks and returns the referrer who earns a bonus if the current scan succeeds, or returns nil.
func (tx *transaction) lockEligibleReferrer() (*lockedMechanic, error) {
	isFirstScan := tx.mechanic.ScanCount == 0
	isReturningMobile := tx.mechanic.PreviousAccountID != nil
	if !isFirstScan || isReturningMobile || tx.mechanic.ReferredBy == nil || tx.settings.ReferralBonus == 0 {
		return nil, nil
	}
	referrer, err := lockMechanic(tx.db, *tx.mechanic.ReferredBy)
	if err != nil || referrer.Status == model.UserDeleted {
		return nil, err
	}
	return &referrer, nil
}

func (tx *transaction) payReferralBonus(referrer *lockedMechanic) error {
	entry, err := tx.appendLedgerEntry(referrer, model.LedgerEntry{
		Type:           model.EntryReferral,
		Points:         tx.settings.ReferralBonus,
		ReferredUserID: &tx.mechanic.ID,
	})
	if err != nil {
		return err
	}
	tx.outbox.NotifyReferralBonus(referrer.ID, tx.mechanic.ID, entry.Points)
	return nil
}
