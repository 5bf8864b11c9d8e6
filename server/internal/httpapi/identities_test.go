package httpapi_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/sandbox"
	"punnet/server/internal/apitest"
	"punnet/server/internal/application"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/identity"
)

// buildCredential returns a valid request body, except for the claims in overrides.
func buildCredential(t *testing.T, server *apitest.Server, provider identity.Provider, email string, overrides jwt.MapClaims) apitest.JSON {
	nonce := apitest.Decode[generated.SignInNonce](server.NewAnonymousClient().Post("/auth/nonce", nil)).Nonce
	claims := server.Identity.BuildClaims(provider, email, nonce)
	maps.Copy(claims, overrides)
	token, err := server.Identity.SignToken(claims)
	require.NoError(t, err)
	return apitest.JSON{"identityToken": token, "nonce": nonce, "authorizationCode": server.Identity.Apple.IssueAuthorizationCode()}
}

func signInWithProvider(t *testing.T, server *apitest.Server, provider identity.Provider, email string, overrides jwt.MapClaims) generated.ProviderSignIn {
	body := buildCredential(t, server, provider, email, overrides)
	return apitest.Decode[generated.ProviderSignIn](server.NewAnonymousClient().Post("/auth/"+string(provider), body))
}

func TestProviderSignInRejectsWrongClaim(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, provider := range []identity.Provider{identity.Apple, identity.Google} {
		for name, overrides := range map[string]jwt.MapClaims{
			"issuer":   {"iss": "https://issuer.example"},
			"audience": {"aud": "another-app"},
			"nonce":    {"nonce": "another-nonce"},
			"expiry":   {"exp": server.Clock.Now().Add(-time.Second).Unix()},
		} {
			response := server.NewAnonymousClient().Post("/auth/"+string(provider), buildCredential(t, server, provider, "a@gmail.com", overrides))

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s token with wrong %s", provider, name)
		}
	}
}

func TestProviderSignInRejectsWrongSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, provider := range []identity.Provider{identity.Apple, identity.Google} {
		body := buildCredential(t, server, provider, "a@gmail.com", nil)
		parts := strings.Split(body["identityToken"].(string), ".")
		otherParts := strings.Split(buildCredential(t, server, provider, "b@gmail.com", nil)["identityToken"].(string), ".")
		body["identityToken"] = parts[0] + "." + parts[1] + "." + otherParts[2]

		server.NewAnonymousClient().Post("/auth/"+string(provider), body).RequireError(http.StatusUnauthorized, "invalid_identity_token")
	}
}

func TestProviderSignInRejectsReplayedToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildCredential(t, server, identity.Google, "a@gmail.com", nil)
	server.NewAnonymousClient().Post("/auth/google", body).RequireSuccess()

	server.NewAnonymousClient().Post("/auth/google", body).RequireError(http.StatusUnauthorized, "invalid_identity_token")
}

func TestAuthoritativeEmailJoinsExistingAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, testCase := range []struct {
		provider  identity.Provider
		email     string
		overrides jwt.MapClaims
	}{
		{identity.Apple, "a@example.com", nil},
		{identity.Apple, "b@example.com", jwt.MapClaims{"email_verified": true}},
		{identity.Google, "c@gmail.com", nil},
		{identity.Google, "d@example.com", jwt.MapClaims{"hd": "example.com"}},
	} {
		existingUser := server.SignIn(testCase.email).User

		result := signInWithProvider(t, server, testCase.provider, testCase.email, testCase.overrides)

		require.NotNil(t, result.Session, testCase.email)
		assert.Equal(t, existingUser.ID, result.Session.User.ID)
	}
}

func TestUnverifiedAppleEmailGetsNoSession(t *testing.T) {
	t.Parallel()
	result := signInWithProvider(t, apitest.NewServer(t), identity.Apple, "a@example.com", jwt.MapClaims{"email_verified": "false"})

	assert.Nil(t, result.Session)
	assert.Equal(t, "a@example.com", result.PendingLink.Email)
}

func TestConfirmedLinkSignsInWithoutCodeNextTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	existingUser := server.SignIn("a@example.com").User
	link := signInWithProvider(t, server, identity.Google, "a@example.com", nil).PendingLink
	require.NotNil(t, link)

	server.NewAnonymousClient().Post("/auth/confirm", apitest.JSON{"linkToken": link.LinkToken, "code": server.Mail.GetCode("a@example.com")}).RequireSuccess()

	assert.Equal(t, existingUser.ID, signInWithProvider(t, server, identity.Google, "a@example.com", nil).Session.User.ID)
}

func TestConfirmLinkRejectsWrongCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	link := signInWithProvider(t, server, identity.Google, "a@example.com", nil).PendingLink

	response := server.NewAnonymousClient().Post("/auth/confirm", apitest.JSON{"linkToken": link.LinkToken, "code": getOtherCode(server.Mail.GetCode("a@example.com"))})

	response.RequireError(http.StatusBadRequest, "wrong_code")
}

func TestKnownSubjectKeepsAccountWhenEmailChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstUser := signInWithProvider(t, server, identity.Apple, "a@example.com", jwt.MapClaims{"sub": "001"}).Session.User

	result := signInWithProvider(t, server, identity.Apple, "b@example.com", jwt.MapClaims{"sub": "001"})

	assert.Equal(t, firstUser.ID, result.Session.User.ID)
}

func TestAppleSignInRejectsUnknownAuthorizationCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := buildCredential(t, server, identity.Apple, "a@example.com", nil)
	body["authorizationCode"] = "unknown"

	server.NewAnonymousClient().Post("/auth/apple", body).RequireError(http.StatusUnauthorized, "invalid_identity_token")
}

func TestAppleTokenIsRevokedAfterOutageEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	signInWithProvider(t, server, identity.Apple, "a@example.com", nil)
	server.Identity.Apple.IsUnavailable.Store(true)
	server.SignIn("a@example.com").Delete("/me").RequireSuccess()
	require.Error(t, server.App.Identities.RevokeAppleTokens(t.Context()))
	require.Equal(t, 1, server.Identity.Apple.CountActiveRefreshTokens())
	server.Identity.Apple.IsUnavailable.Store(false)

	require.NoError(t, server.App.Identities.RevokeAppleTokens(t.Context()))

	assert.Zero(t, server.Identity.Apple.CountActiveRefreshTokens())
}

func TestProvidersListsOnlyConfiguredOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *sandbox.Options) {
		options.EditConfig = func(config *application.Config) { config.Identity.AppleClientID = "" }
	})

	list := apitest.Decode[generated.IdentityProviderList](server.NewAnonymousClient().Get("/auth/providers"))

	assert.Equal(t, []generated.IdentityProvider{"google"}, list.Providers)
}
