package middleware

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
)

// accessLevel is the x-access value of an operation.
type accessLevel string

const (
	accessPublic   accessLevel = "public"
	accessSignedIn accessLevel = "signed_in"
	accessMechanic             = accessLevel(model.RoleMechanic)
	accessAdmin                = accessLevel(model.RoleAdmin)
)

const userKey = "pinion/user"

var accessLevels = []accessLevel{accessPublic, accessSignedIn, accessMechanic, accessAdmin}

// AuthenticateFunc returns the owner of sessionToken, or a 401 refusal.
type AuthenticateFunc func(ctx context.Context, sessionToken string) (model.User, error)

// GetUser returns the caller as the AuthenticateFunc returned it. It panics in a public operation.
func GetUser(ctx context.Context) model.User {
	user, isSignedIn := findUser(ctx)
	if !isSignedIn {
		panic("middleware.GetUser called in a public operation")
	}
	return user
}

func findUser(ctx context.Context) (model.User, bool) {
	user, isSignedIn := ctx.Value(userKey).(model.User)
	return user, isSignedIn
}

func authorizeRequest(c *gin.Context, access accessLevel, authenticate AuthenticateFunc) error {
	if access == accessPublic {
		return nil
	}
	user, err := authenticate(c.Request.Context(), readBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(userKey, user)
	if access != accessSignedIn && access != accessLevel(user.Role) {
		return apperror.New(http.StatusForbidden, api.ErrorCodeForbidden, "the operation requires the %s role", access)
	}
	return nil
}

func readBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
