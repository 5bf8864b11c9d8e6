package identity

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"punnet/server/internal/clock"
)

const clientSecretLifetime = 5 * time.Minute

// AppleClient calls the Sign in with Apple REST API.
type AppleClient struct {
	BaseURL string
	// ClientID is the app's bundle identifier.
	ClientID   string
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
	Clock      clock.Clock
}

type appleResponse struct {
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

// exchangeCode trades a single-use authorization code for a refresh token.
func (c *AppleClient) exchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	response, err := c.postForm(ctx, "/auth/token", url.Values{"code": {authorizationCode}, "grant_type": {"authorization_code"}})
	switch {
	case response.Error == "invalid_grant" || response.Error == "invalid_request":
		return "", errors.Join(ErrInvalidCredential, err)
	case err != nil:
		return "", errors.Join(ErrAppleUnreachable, err)
	case response.RefreshToken == "":
		return "", fmt.Errorf("%w: /auth/token returned no refresh_token", ErrAppleUnreachable)
	}
	return response.RefreshToken, nil
}

func (c *AppleClient) revokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token": {refreshToken}, "token_type_hint": {"refresh_token"}})
	return err
}

func (c *AppleClient) postForm(ctx context.Context, path string, form url.Values) (appleResponse, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return appleResponse{}, fmt.Errorf("sign Apple client secret: %w", err)
	}
	form.Set("client_id", c.ClientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.BaseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return appleResponse{}, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	httpResponse, err := providerHTTPClient.Do(request)
	if err != nil {
		return appleResponse{}, err
	}
	defer func() { _ = httpResponse.Body.Close() }()

	var response appleResponse
	// A successful revocation has no body; the status and the caller's field checks detect failure.
	_ = json.NewDecoder(httpResponse.Body).Decode(&response)
	if httpResponse.StatusCode != http.StatusOK {
		return response, fmt.Errorf("POST %s to Apple returned status %d, error %q", path, httpResponse.StatusCode, response.Error)
	}
	return response, nil
}

func (c *AppleClient) signClientSecret() (string, error) {
	now := c.Clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.TeamID, "sub": c.ClientID, "aud": AppleIssuer, "iat": now.Unix(), "exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.KeyID
	return token.SignedString(c.PrivateKey)
}
