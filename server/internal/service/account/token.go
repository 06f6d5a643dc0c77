package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionAudience separates session tokens from other tokens that the same secret signs.
	sessionAudience = "session"
)

// Session is a user with a newly issued token.
type Session struct {
	User  model.User
	Token string
}

type sessionClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver"`
}

// IssueSession signs a token that is valid for sessionLifetime, or until user.TokenVersion changes.
func (s *Service) IssueSession(user model.User) (Session, error) {
	now := s.now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   user.AuthUID,
			Audience:  jwt.ClaimStrings{sessionAudience},
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(sessionLifetime)),
		},
		TokenVersion: user.TokenVersion,
	}).SignedString(s.secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token of user %s: %w", user.ID, err)
	}
	return Session{User: user, Token: token}, nil
}

// Authenticate returns the owner of sessionToken, or a 401 refusal. It runs on every request, so it fills only
// ID, Role, Status and TokenVersion.
func (s *Service) Authenticate(ctx context.Context, sessionToken string) (model.User, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(sessionToken, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(sessionAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return model.User{}, newUnauthorized()
	}

	const query = `
		SELECT id, role, status FROM users
		WHERE auth_uid = ? AND token_version = ? AND status IN ('active', 'suspended')`
	user := model.User{TokenVersion: claims.TokenVersion}
	row := s.db.WithContext(ctx).Raw(query, claims.Subject, claims.TokenVersion).Row()
	err = row.Scan(&user.ID, &user.Role, &user.Status)
	if errors.Is(err, sql.ErrNoRows) {
		return model.User{}, newUnauthorized()
	}
	if err != nil {
		return model.User{}, fmt.Errorf("find owner of session token: %w", err)
	}
	return user, nil
}

func newUnauthorized() *apperror.Error {
	return apperror.New(http.StatusUnauthorized, api.ErrorCodeUnauthorized,
		"the session token is missing, invalid, expired or revoked")
}
