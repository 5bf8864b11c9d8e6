package identitystandin

import (
	"crypto/ecdsa"
	"crypto/rand"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"punnet/server/internal/clock"
	"punnet/server/internal/identity"
)

const maxClientSecretLifetime = 15_777_000 * time.Second

// AppleAPI enforces the documented contract of /auth/token and /auth/revoke.
type AppleAPI struct {
	// IsUnavailable makes both endpoints answer 503.
	IsUnavailable       atomic.Bool
	developerKey        *ecdsa.PublicKey
	clock               clock.Clock
	unusedCodes         sync.Map
	activeRefreshTokens sync.Map
}

// IssueAuthorizationCode returns a code that /auth/token accepts once.
func (a *AppleAPI) IssueAuthorizationCode() string {
	code := rand.Text()
	a.unusedCodes.Store(code, true)
	return code
}

// CountActiveRefreshTokens returns how many refresh tokens were issued and not revoked.
func (a *AppleAPI) CountActiveRefreshTokens() int {
	tokenCount := 0
	for range a.activeRefreshTokens.Range {
		tokenCount++
	}
	return tokenCount
}

func (a *AppleAPI) requireClient(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case a.IsUnavailable.Load():
			writer.WriteHeader(http.StatusServiceUnavailable)
		case request.PostFormValue("client_id") != appleClientID || !a.isValidSecret(request.PostFormValue("client_secret")):
			writeAppleError(writer, "invalid_client")
		default:
			next(writer, request)
		}
	}
}

func (a *AppleAPI) isValidSecret(clientSecret string) bool {
	var claims jwt.RegisteredClaims
	token, err := jwt.ParseWithClaims(clientSecret, &claims, func(*jwt.Token) (any, error) { return a.developerKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(appleTeamID), jwt.WithSubject(appleClientID),
		jwt.WithAudience(identity.AppleIssuer), jwt.WithExpirationRequired(), jwt.WithTimeFunc(a.clock.Now))
	return err == nil && token.Header["kid"] == appleKeyID && claims.IssuedAt != nil &&
		claims.ExpiresAt.Sub(a.clock.Now()) <= maxClientSecretLifetime
}

func (a *AppleAPI) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	if request.PostFormValue("grant_type") != "authorization_code" {
		writeAppleError(writer, "unsupported_grant_type")
		return
	}
	if _, isUnused := a.unusedCodes.LoadAndDelete(request.PostFormValue("code")); !isUnused {
		writeAppleError(writer, "invalid_grant")
		return
	}
	refreshToken := rand.Text()
	a.activeRefreshTokens.Store(refreshToken, true)
	writeJSON(writer, http.StatusOK, map[string]string{"refresh_token": refreshToken, "token_type": "Bearer"})
}

// revokeToken answers 200 for an unknown token too, as Apple does.
func (a *AppleAPI) revokeToken(writer http.ResponseWriter, request *http.Request) {
	if request.PostFormValue("token_type_hint") != "refresh_token" {
		writeAppleError(writer, "invalid_request")
		return
	}
	a.activeRefreshTokens.Delete(request.PostFormValue("token"))
}

func writeAppleError(writer http.ResponseWriter, code string) {
	writeJSON(writer, http.StatusBadRequest, map[string]string{"error": code})
}
