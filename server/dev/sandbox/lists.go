package sandbox

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"punnet/server/internal/httpapi/generated"
)

func (s *Sandbox) registerListRoutes(routes gin.IRoutes) {
	routes.POST("/dev/invites/:code/expire", s.expireInvite)
}

// expireInvite makes an invite older than its lifetime, for end-to-end tests.
func (s *Sandbox) expireInvite(c *gin.Context) {
	result := s.App.Database.WithContext(c.Request.Context()).
		Exec("UPDATE invites SET expires_at = ? WHERE code = upper(?)", s.Clock.Now(), c.Param("code"))
	switch {
	case result.Error != nil:
		c.JSON(http.StatusInternalServerError, generated.Error{Code: "internal_error", Message: result.Error.Error()})
	case result.RowsAffected == 0:
		c.JSON(http.StatusNotFound, generated.Error{Code: "invite_not_found", Message: "No invite has this code."})
	default:
		c.Status(http.StatusNoContent)
	}
}
