package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"punnet/server/internal/auth"
	"punnet/server/internal/list/live"
)

// registerListSocket adds the WebSocket route, which OpenAPI cannot express. getList's description specifies it.
func (h *ListHandler) registerListSocket(routes gin.IRoutes, sessions *auth.Sessions) {
	routes.GET("/lists/:listId/live", func(c *gin.Context) {
		listID, err := uuid.Parse(c.Param("listId"))
		if err != nil {
			abortWithError(c, errMalformedRequest)
			return
		}
		viewer, err := h.authorizeViewer(c.Request.Context(), sessions, live.GetToken(c.Request), listID)
		if err != nil {
			abortWithError(c, err)
			return
		}
		if err := h.Hub.ServeSocket(c.Writer, c.Request, viewer); err != nil {
			_ = c.Error(err)
		}
	})
}

func (h *ListHandler) authorizeViewer(ctx context.Context, sessions *auth.Sessions, token string, listID uuid.UUID) (live.Viewer, error) {
	session, err := sessions.Authenticate(ctx, token)
	if err != nil {
		return live.Viewer{}, err
	}
	ownerID, err := h.Lists.CheckAccess(ctx, session.User, listID)
	if err != nil {
		return live.Viewer{}, err
	}
	checkAccess := func(ctx context.Context) error {
		_, err := h.authorizeViewer(ctx, sessions, token, listID)
		return err
	}
	return live.Viewer{UserID: session.User.ID, ListID: listID, OwnerID: ownerID, CheckAccess: checkAccess}, nil
}
