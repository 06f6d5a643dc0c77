// Package faulttest runs the production binary while its processes are killed and its database connections are cut.
package faulttest

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/testdb"
)

const (
	mechanicCount    = 8
	scansPerMechanic = 30
	scansPerClaim    = 3
	scanPoints       = 200
	claimPoints      = 500
	writesPerFault   = 12
)

// ledgerWrite is the effect of one request on the ledger.
type ledgerWrite struct {
	UserID         uuid.UUID
	IdempotencyKey uuid.UUID
	Points         int
}

// createWorkload returns a sequence of scans and claims for each of mechanicCount new mechanics, and their effects.
func createWorkload(t *testing.T, servers *cluster) (sequences [][]writeRequest, expectedWrites []ledgerWrite) {
	t.Helper()
	part := testdb.CreatePart(t, servers.db)
	for range mechanicCount {
		mechanic := testdb.CreateMechanic(t, servers.db)
		sessionToken := servers.issueToken(t, mechanic)
		var sequence []writeRequest
		appendRequest := func(request writeRequest, points int) {
			sequence = append(sequence, request)
			expectedWrites = append(expectedWrites, ledgerWrite{mechanic.ID, request.idempotencyKey, points})
		}
		_, codes := testdb.CreateBatch(t, servers.db, part, scanPoints, scansPerMechanic)
		for _, code := range codes {
			appendRequest(newScanRequest(sessionToken, code), scanPoints)
			if code.LabelIndex%scansPerClaim == 0 {
				appendRequest(newClaimRequest(sessionToken, claimPoints), -claimPoints)
			}
		}
		sequences = append(sequences, sequence)
	}
	return sequences, expectedWrites
}

// runWithFaults sends the sequences concurrently, and injects the next fault after every writesPerFault
// acknowledgements, while the other clients have requests in flight.
func runWithFaults(t *testing.T, servers *cluster, sequences [][]writeRequest, faults []func()) error {
	t.Helper()
	acknowledgements := make(chan struct{})
	var clientErrors []error
	go func() {
		defer close(acknowledgements)
		clientErrors = testdb.RunConcurrently(len(sequences), func(clientIndex int) error {
			for _, request := range sequences[clientIndex] {
				if err := request.sendUntilAcknowledged(t.Context(), servers, clientIndex); err != nil {
					return err
				}
				acknowledgements <- struct{}{}
			}
			return nil
		})
	}()

	writeCount := 0
	for range acknowledgements {
		if writeCount++; writeCount%writesPerFault == 0 {
			faults[writeCount/writesPerFault%len(faults)]()
		}
	}
	return errors.Join(clientErrors...)
}

func TestServe_AppliesRetriedWritesExactlyOnce(t *testing.T) {
	servers := startCluster(t, 2)
	testdb.CreateAdmin(t, servers.db)
	sequences, expectedWrites := createWorkload(t, servers)
	cutConnections := func() {
		servers.proxy.disableLink()
		servers.proxy.enableLink(t)
	}

	require.NoError(t, runWithFaults(t, servers, sequences, []func(){
		func() { servers.restartInstance(t, 0) },
		cutConnections,
		func() { servers.restartInstance(t, 1) },
		cutConnections,
	}))

	var actualWrites []ledgerWrite
	require.NoError(t, servers.db.Model(&model.LedgerEntry{}).Find(&actualWrites).Error)
	assert.ElementsMatch(t, expectedWrites, actualWrites)
	var notificationCount int64
	require.NoError(t, servers.db.Model(&model.Notification{}).
		Where("type = ?", model.NotificationClaimCreated).Count(&notificationCount).Error)
	assert.EqualValues(t, mechanicCount*scansPerMechanic/scansPerClaim, notificationCount)
	output, err := servers.buildCommand(t, "verify-ledger").CombinedOutput()
	assert.NoError(t, err, string(output))
}

func TestServe_Returns503UntilDatabaseIsReachable(t *testing.T) {
	servers := startCluster(t, 1)
	sessionToken := servers.issueToken(t, testdb.CreateMechanic(t, servers.db))
	request := newScanRequest(sessionToken, testdb.CreateCode(t, servers.db, scanPoints))

	servers.proxy.disableLink()
	for _, connectionKind := range []string{"pooled connection", "new connection"} {
		result, err := request.sendOnce(t.Context(), servers.getBaseURL(0))
		require.NoError(t, err)
		require.Equal(t, http.StatusServiceUnavailable, result.status, "%s: %s", connectionKind, result.body)
	}
	servers.proxy.enableLink(t)

	result, err := request.sendOnce(t.Context(), servers.getBaseURL(0))
	require.NoError(t, err)
	assert.Equal(t, http.StatusOK, result.status, result.body)
}
