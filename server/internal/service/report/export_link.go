package report

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

const exportLinkLifetime = 5 * time.Minute

// ExportLink authorises the download of one date range, without a session, until ExpiresAt. It is not
// single-use, because a phone's browser and its download manager each request it.
type ExportLink struct {
	Token     string
	ExpiresAt time.Time
}

type exportClaims struct {
	jwt.RegisteredClaims
	From time.Time `json:"from"`
	To   time.Time `json:"to"`
}

// deriveExportLinkKey gives links their own key, so that neither a link nor a session token passes as the other.
func deriveExportLinkKey(jwtSecret []byte) []byte {
	mac := hmac.New(sha256.New, jwtSecret)
	mac.Write([]byte("export link"))
	return mac.Sum(nil)
}

// CreateExportLink returns a link to the workbook of dates, or refuses a range that exceeds the rows of a sheet.
func (s *Service) CreateExportLink(ctx context.Context, dates DateRange) (ExportLink, error) {
	if err := dates.checkOrder(); err != nil {
		return ExportLink{}, err
	}
	db := s.db.WithContext(ctx)
	calendar, err := s.loadCalendar(db)
	if err != nil {
		return ExportLink{}, err
	}
	if err := s.checkRowCounts(db, calendar.getInterval(dates)); err != nil {
		return ExportLink{}, err
	}

	expiresAt := jwt.NewNumericDate(s.now().Add(exportLinkLifetime))
	claims := exportClaims{RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: expiresAt}, From: dates.From, To: dates.To}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.exportLinkKey)
	if err != nil {
		return ExportLink{}, fmt.Errorf("sign export link: %w", err)
	}
	return ExportLink{Token: token, ExpiresAt: expiresAt.Time}, nil
}

// ParseExportToken returns the date range that the token of an ExportLink authorises.
func (s *Service) ParseExportToken(token string) (DateRange, error) {
	var claims exportClaims
	getKey := func(*jwt.Token) (any, error) { return s.exportLinkKey, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return DateRange{}, apperror.New(http.StatusForbidden, api.ErrorCodeExportLinkInvalid,
			"export link is expired or altered: request a new export in the app")
	}
	return DateRange{From: claims.From, To: claims.To}, nil
}
