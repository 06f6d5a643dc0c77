package main

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestPrepareSchema_DiscardsInterruptedSeed(t *testing.T) {
	db := testdb.New(t)
	require.ErrorIs(t, seedOnce(t.Context(), db, func() error {
		testdb.CreateAdmin(t, db)
		return context.Canceled
	}), context.Canceled)

	require.NoError(t, prepareSchema(t.Context(), db))

	assert.ErrorIs(t, db.Take(&model.User{}).Error, gorm.ErrRecordNotFound)
}

func TestPrepareSchema_KeepsCompleteSeed(t *testing.T) {
	db := testdb.New(t)
	require.NoError(t, seedOnce(t.Context(), db, func() error {
		testdb.CreateAdmin(t, db)
		return nil
	}))

	require.NoError(t, prepareSchema(t.Context(), db))

	assert.NoError(t, db.Take(&model.User{}).Error)
}

func TestSeedOnce_SkipsDatabaseWithUser(t *testing.T) {
	db := testdb.New(t)
	testdb.CreateAdmin(t, db)

	err := seedOnce(t.Context(), db, func() error { return errors.New("runSeed was called") })

	assert.NoError(t, err)
}
