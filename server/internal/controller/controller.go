// Package controller implements the operations of openapi.yaml. Each handler converts a validated request to a service
// call, and its result to the response. The rules live in the services.
package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/service/account"
	"pinion/internal/service/catalog"
	"pinion/internal/service/fraud"
	"pinion/internal/service/ledger"
	"pinion/internal/service/notification"
	"pinion/internal/service/report"
	"pinion/internal/service/settings"
)

// Controller implements api.StrictServerInterface.
type Controller struct {
	Accounts      *account.Service
	Catalog       *catalog.Service
	Fraud         *fraud.Service
	Ledger        *ledger.Service
	Notifications *notification.Service
	Reports       *report.Service
	Settings      *settings.Service
	PingDatabase  func(ctx context.Context) error
}

var _ api.StrictServerInterface = (*Controller)(nil)
