package account

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestAuthenticate_ReturnsCurrentStatus(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	sessionToken := f.issueToken(mechanic)
	_, err := f.SuspendMechanic(t.Context(), mechanic.ID, nil)
	require.NoError(t, err)

	actual, err := f.Authenticate(t.Context(), sessionToken)

	require.NoError(t, err)
	assert.Equal(t, model.User{ID: mechanic.ID, Role: model.RoleMechanic, Status: model.UserSuspended}, actual)
}

func TestAuthenticate_ExpiresTokenAfterThirtyDays(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	sessionToken := f.issueToken(mechanic)

	f.clock.Advance(30*24*time.Hour - time.Second)
	require.NoError(t, f.checkToken(sessionToken))
	f.clock.Advance(time.Second)
	testdb.RequireRefusal(t, f.checkToken(sessionToken), api.ErrorCodeUnauthorized)
}

func TestAuthenticate_RejectsTokensThatAreNotSessions(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	signToken := func(method jwt.SigningMethod, key any, omittedClaim string) string {
		claims := jwt.MapClaims{"sub": mechanic.AuthUID, "aud": "session", "exp": f.now().Add(time.Hour).Unix()}
		delete(claims, omittedClaim)
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	require.NoError(t, f.checkToken(signToken(jwt.SigningMethodHS256, f.secret, "")))

	for name, token := range map[string]string{
		"other secret": signToken(jwt.SigningMethodHS256, []byte("a secret that the server never had"), ""),
		"unsigned":     signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""),
		"no audience":  signToken(jwt.SigningMethodHS256, f.secret, "aud"),
		"no expiry":    signToken(jwt.SigningMethodHS256, f.secret, "exp"),
	} {
		t.Run(name, func(t *testing.T) { testdb.RequireRefusal(t, f.checkToken(token), api.ErrorCodeUnauthorized) })
	}
}
