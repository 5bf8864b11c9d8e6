// Package identitystandin is a loopback stand-in for Apple's and Google's identity services.
package identitystandin

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"

	"punnet/server/internal/application"
	"punnet/server/internal/clock"
	"punnet/server/internal/identity"
)

const (
	appleClientID  = "example.punnet.app"
	appleTeamID    = "SAMPLETEAM"
	appleKeyID     = "SAMPLEKEY1"
	googleClientID = "web-client.punnet.example"
	signingKeyID   = "stand-in"
	tokenLifetime  = 10 * time.Minute
)

// getSigningKey generates the RSA key once per process, and only if a token is issued.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Server issues identity tokens and serves their keys and Apple's REST API.
type Server struct {
	// Config points the application at this server.
	Config application.IdentityConfig
	Apple  *AppleAPI
	server *httptest.Server
	clock  clock.Clock
}

// Start listens on a loopback port.
func Start(clock clock.Clock) (*Server, error) {
	developerKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(developerKey)
	if err != nil {
		return nil, err
	}
	apple := &AppleAPI{developerKey: &developerKey.PublicKey, clock: clock}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /auth/keys", serveKeys)
	routes.HandleFunc("POST /auth/token", apple.requireClient(apple.exchangeCode))
	routes.HandleFunc("POST /auth/revoke", apple.requireClient(apple.revokeToken))
	server := httptest.NewServer(routes)

	return &Server{Apple: apple, server: server, clock: clock, Config: application.IdentityConfig{
		AppleClientID: appleClientID, AppleTeamID: appleTeamID, AppleKeyID: appleKeyID, AppleBaseURL: server.URL,
		ApplePrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		GoogleClientIDs: []string{"ios-client.punnet.example", googleClientID}, GoogleKeysURL: server.URL + "/auth/keys",
	}}, nil
}

// BuildClaims returns the claims of a valid token whose subject is derived from email.
func (s *Server) BuildClaims(provider identity.Provider, email, nonce string) jwt.MapClaims {
	claims := jwt.MapClaims{
		"iss": identity.GoogleIssuer, "aud": googleClientID, "sub": "subject-" + email, "nonce": nonce,
		"email": email, "email_verified": true, "iat": s.clock.Now().Unix(), "exp": s.clock.Now().Add(tokenLifetime).Unix(),
	}
	if provider == identity.Apple {
		claims["iss"], claims["aud"], claims["email_verified"] = identity.AppleIssuer, appleClientID, "true"
	}
	return claims
}

// SignToken returns an identity token with claims.
func (s *Server) SignToken(claims jwt.MapClaims) (string, error) {
	signingKey, err := getSigningKey()
	if err != nil {
		return "", err
	}
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	return token.SignedString(signingKey)
}

// Close stops the server.
func (s *Server) Close() error {
	s.server.Close()
	return nil
}

func serveKeys(writer http.ResponseWriter, _ *http.Request) {
	signingKey, err := getSigningKey()
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	key := jose.JSONWebKey{Key: &signingKey.PublicKey, KeyID: signingKeyID, Algorithm: "RS256", Use: "sig"}
	writeJSON(writer, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{key}})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}
