package sandbox

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"punnet/server/dev/standin/identitystandin"
	"punnet/server/internal/application"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/identity"
)

// IdentityStandIns holds the stand-in for Apple and Google.
type IdentityStandIns struct {
	Identity *identitystandin.Server
}

func (s *Sandbox) startIdentityStandIns(config *application.Config) error {
	server, err := identitystandin.Start(s.Clock)
	if err != nil {
		return err
	}
	s.Identity, config.Identity = server, server.Config
	s.closers = append(s.closers, server.Close)
	return nil
}

// issueSampleCredential plays the provider's native SDK for the app's dev entry.
// Google does not vouch for its sample address, so that sign-in asks for a code.
func (s *Sandbox) issueSampleCredential(c *gin.Context) {
	provider, nonce := identity.Provider(c.Param("provider")), c.Query("nonce")
	token, err := s.Identity.SignToken(s.Identity.BuildClaims(provider, string(provider)+"-user@punnet.example", nonce))
	if err != nil {
		c.JSON(http.StatusInternalServerError, generated.Error{Code: "internal_error", Message: err.Error()})
		return
	}
	c.JSON(http.StatusOK, generated.ProviderCredential{
		IdentityToken: token, Nonce: nonce, AuthorizationCode: new(s.Identity.Apple.IssueAuthorizationCode()),
	})
}
