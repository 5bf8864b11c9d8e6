package identity

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"punnet/server/internal/clock"
)

// Provider names an identity provider.
type Provider string

// Supported providers.
const (
	Apple  Provider = "apple"
	Google Provider = "google"
)

// Values of the iss claim.
const (
	AppleIssuer  = "https://appleid.apple.com"
	GoogleIssuer = "https://accounts.google.com"
)

var providerHTTPClient = &http.Client{Timeout: 6 * time.Second}

// Verifier checks one provider's identity tokens.
type Verifier struct {
	provider  Provider
	verifier  *oidc.IDTokenVerifier
	clientIDs []string
}

// claims are the verified contents of an identity token.
type claims struct {
	Subject string `json:"sub"`
	Nonce   string `json:"nonce"`
	Email   string `json:"email"`
	// EmailVerified is a boolean or, from Apple, the string "true".
	EmailVerified any    `json:"email_verified"`
	HostedDomain  string `json:"hd"`
}

// NewVerifier returns a Verifier that accepts tokens for any of clientIDs, signed by a key at keysURL.
func NewVerifier(provider Provider, keysURL string, clientIDs []string, clock clock.Clock) *Verifier {
	issuer := map[Provider]string{Apple: AppleIssuer, Google: GoogleIssuer}[provider]
	keys := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), providerHTTPClient), keysURL)
	// go-oidc takes a single client ID, so verifyToken checks the audience.
	config := &oidc.Config{SkipClientIDCheck: true, Now: clock.Now}
	return &Verifier{provider: provider, verifier: oidc.NewVerifier(issuer, keys, config), clientIDs: clientIDs}
}

// verifyToken checks the signature, issuer, expiry, audience and nonce of rawToken.
func (v *Verifier) verifyToken(ctx context.Context, rawToken, expectedNonce string) (claims, error) {
	token, err := v.verifier.Verify(ctx, rawToken)
	if err != nil {
		return claims{}, errors.Join(ErrInvalidCredential, err)
	}
	var verified claims
	if err := token.Claims(&verified); err != nil {
		return claims{}, errors.Join(ErrInvalidCredential, err)
	}
	isForPunnet := slices.ContainsFunc(token.Audience, func(audience string) bool { return slices.Contains(v.clientIDs, audience) })
	if !isForPunnet || verified.Nonce != expectedNonce || verified.Subject == "" {
		return claims{}, fmt.Errorf("%w: unexpected aud, nonce or sub claim", ErrInvalidCredential)
	}
	return verified, nil
}

// isEmailAuthoritative reports whether the provider vouches that the subject controls the address today.
// Google does so for Gmail and Workspace addresses only.
func (v *Verifier) isEmailAuthoritative(verified claims) bool {
	isVerified := verified.EmailVerified == true || verified.EmailVerified == "true"
	if v.provider == Google {
		return isVerified && (verified.HostedDomain != "" || strings.HasSuffix(strings.ToLower(verified.Email), "@gmail.com"))
	}
	return isVerified
}
