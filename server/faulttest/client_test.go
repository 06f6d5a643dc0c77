package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/model"
)

const (
	// requestTimeout equals the app's.
	requestTimeout  = 10 * time.Second
	retryDelay      = 20 * time.Millisecond
	maxAttemptCount = 200
)

// writeRequest is one idempotent POST.
type writeRequest struct {
	path           string
	sessionToken   string
	idempotencyKey uuid.UUID
	body           any
}

type response struct {
	status int
	body   string
}

func newScanRequest(sessionToken string, code model.Code) writeRequest {
	return writeRequest{"/scan", sessionToken, uuid.New(), api.ScanRequest{Token: &code.Token}}
}

func newClaimRequest(sessionToken string, points int) writeRequest {
	return writeRequest{"/claims", sessionToken, uuid.New(), map[string]int{"points": points}}
}

func (w writeRequest) sendOnce(ctx context.Context, baseURL string) (response, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	content, err := json.Marshal(w.body)
	if err != nil {
		return response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, baseURL+w.path, bytes.NewReader(content))
	if err != nil {
		return response{}, err
	}
	request.Header.Set("Authorization", "Bearer "+w.sessionToken)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", w.idempotencyKey.String())
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	return response{status: httpResponse.StatusCode, body: string(body)}, err
}

// sendUntilAcknowledged retries a transport failure or a 503 on the next instance. Any other failure is an error.
func (w writeRequest) sendUntilAcknowledged(ctx context.Context, servers *cluster, firstInstanceIndex int) error {
	for attemptIndex := range maxAttemptCount {
		result, err := w.sendOnce(ctx, servers.getBaseURL(firstInstanceIndex+attemptIndex))
		switch {
		case err != nil || result.status == http.StatusServiceUnavailable:
			time.Sleep(retryDelay)
		case result.status == http.StatusOK || result.status == http.StatusCreated:
			return nil
		default:
			return fmt.Errorf("POST %s, attempt %d: status %d: %s", w.path, attemptIndex+1, result.status, result.body)
		}
	}
	return fmt.Errorf("POST %s: no acknowledgement in %d attempts", w.path, maxAttemptCount)
}
