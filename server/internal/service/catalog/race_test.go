package catalog_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/model"
	"pinion/internal/service/catalog"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func executeSQL(statement string) func(tx *gorm.DB) error {
	return func(tx *gorm.DB) error { return tx.Exec(statement).Error }
}

// raceScanWithVoid holds a scan of code and void at their updates of that code, and then releases both.
func raceScanWithVoid(
	t *testing.T, server *apitest.Server, code model.Code, void func() error,
) (scanErr, voidErr error) {
	testdb.CreateAdmin(t, server.DB)
	request := ledger.ScanRequest{MechanicID: testdb.CreateMechanic(t, server.DB).ID, Token: &code.Token}
	errs := testdb.RunBehindLock(t, server.DB, executeSQL("SELECT FROM codes FOR UPDATE"), 2, func(index int) error {
		if index == 1 {
			return void()
		}
		_, err := server.App.Ledger.ClaimCode(t.Context(), request)
		return err
	})
	return errs[0], errs[1]
}

func TestVoidCode_ExcludesConcurrentScan(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := testdb.CreateCode(t, server.DB, 50)

	scanErr, voidErr := raceScanWithVoid(t, server, code, func() error {
		_, err := server.App.Catalog.VoidCode(t.Context(), code.ID)
		return err
	})

	if scanErr == nil {
		testdb.RequireRefusal(t, voidErr, api.ErrorCodeStateConflict)
	} else {
		require.NoError(t, voidErr)
		testdb.RequireRefusal(t, scanErr, api.ErrorCodeVoided)
	}
}

func TestVoidBatch_CountsConcurrentlyScannedCodeOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := testdb.CreateCode(t, server.DB, 50)

	var batch catalog.BatchDetail
	scanErr, voidErr := raceScanWithVoid(t, server, code, func() (err error) {
		batch, err = server.App.Catalog.VoidBatch(t.Context(), code.BatchID)
		return err
	})

	require.NoError(t, voidErr)
	paidCount := testdb.CountSuccesses([]error{scanErr})
	assert.Equal(t, catalog.CodeCounts{ClaimedCount: paidCount, VoidedCount: 1 - paidCount}, batch.CodeCounts)
}

func TestVoidBatch_KeepsCodeOfUncommittedScan(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := testdb.CreateCode(t, server.DB, 50)
	testdb.CreateMechanic(t, server.DB)
	claimCode := executeSQL("UPDATE codes SET status = 'claimed', claimed_at = now(), claimed_by = (SELECT id FROM users)")

	var batch catalog.BatchDetail
	errs := testdb.RunBehindLock(t, server.DB, claimCode, 1, func(int) (err error) {
		batch, err = server.App.Catalog.VoidBatch(t.Context(), code.BatchID)
		return err
	})

	require.NoError(t, errs[0])
	assert.Equal(t, catalog.CodeCounts{ClaimedCount: 1}, batch.CodeCounts)
}

func TestCreateBatch_CreatesOneBatchForConcurrentRetries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	part := testdb.CreatePart(t, server.DB)
	input := catalog.BatchInput{PartID: part.ID, PointsEach: 50, Quantity: 10, IdempotencyKey: new(uuid.New())}

	var batches [2]catalog.BatchDetail
	errs := testdb.RunBehindLock(t, server.DB, executeSQL("LOCK TABLE batches"), 2, func(index int) (err error) {
		batches[index], err = server.App.Catalog.CreateBatch(t.Context(), input)
		return err
	})

	require.NoError(t, errors.Join(errs...))
	assert.Equal(t, batches[0], batches[1])
}

func TestImportParts_CreatesPartOnceForConcurrentImports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var results [2][]catalog.ImportedRow
	blockWriters := executeSQL("LOCK TABLE parts IN SHARE MODE")
	errs := testdb.RunBehindLock(t, server.DB, blockWriters, 2, func(index int) (err error) {
		results[index], err = server.App.Catalog.ImportParts(t.Context(), []byte("name,sku\nAxle,A-1\n"), false)
		return err
	})

	require.NoError(t, errors.Join(errs...))
	assert.Equal(t, results[0][0].Part.ID, results[1][0].Part.ID)
}
