package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/notification"
)

// LoginInput is a sign-in. An empty PushToken or Language keeps the stored value.
type LoginInput struct {
	Mobile    string
	Attempt   PINAttempt
	PushToken string
	Language  string
}

// Login returns a session for an active or suspended user. The status is revealed only after a correct PIN.
func (s *Service) Login(ctx context.Context, input LoginInput) (Session, error) {
	mobile, err := parseMobile(input.Mobile)
	if err != nil {
		return Session{}, err
	}
	user, err := s.verifyPIN(ctx, mobile, input.Attempt)
	if errors.Is(err, errWrongPIN) {
		return Session{}, apperror.New(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials, "mobile or pin is wrong")
	}
	if err != nil {
		return Session{}, err
	}

	// A pending user has no other way to say where, and in which language, to send the approval.
	db := s.db.WithContext(ctx)
	if err := assignPushToken(db, user.ID, input.PushToken); err != nil {
		return Session{}, err
	}
	if input.Language != "" && input.Language != user.Language {
		user.Language = input.Language
		if err := updateUser(db, user.ID, map[string]any{"language": user.Language}); err != nil {
			return Session{}, err
		}
	}

	switch user.Status {
	case model.UserPending:
		return Session{}, newNotApproved(api.ErrorCodeAccountPending, user)
	case model.UserRejected:
		return Session{}, newNotApproved(api.ErrorCodeAccountRejected, user)
	default:
		return s.IssueSession(user)
	}
}

// RefreshSession returns a new session for caller, a result of Authenticate. An empty pushToken keeps the stored one.
func (s *Service) RefreshSession(ctx context.Context, caller model.User, pushToken string) (Session, error) {
	user, err := s.changeCaller(ctx, caller, func(tx *gorm.DB, _ *notification.Outbox) error {
		return assignPushToken(tx, caller.ID, pushToken)
	})
	if err != nil {
		return Session{}, err
	}
	return s.IssueSession(user)
}

// Logout stops push messages to the user's phone.
func (s *Service) Logout(ctx context.Context, userID uuid.UUID) error {
	return updateUser(s.db.WithContext(ctx), userID, map[string]any{"push_token": nil})
}

// assignPushToken moves pushToken to userID, so that a shared phone receives the messages of its latest user only.
func assignPushToken(db *gorm.DB, userID uuid.UUID, pushToken string) error {
	if pushToken == "" {
		return nil
	}
	const statement = `
		UPDATE users SET push_token = CASE WHEN id = @userID THEN @pushToken END
		WHERE (id = @userID AND status <> 'deleted') OR push_token = @pushToken`
	if err := db.Exec(statement, map[string]any{"userID": userID, "pushToken": pushToken}).Error; err != nil {
		return fmt.Errorf("assign push token to user %s: %w", userID, err)
	}
	return nil
}

func newNotApproved(code api.ErrorCode, user model.User) *apperror.Error {
	refusal := apperror.New(http.StatusForbidden, code, "the account is %s", user.Status)
	refusal.Body.Status = new(api.UserStatus(user.Status))
	refusal.Body.Reason = user.RejectReason
	return refusal
}
