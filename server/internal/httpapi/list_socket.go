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
		token := live.GetToken(c.Request)
		authorize := func(ctx context.Context) (auth.Session, error) {
			session, err := sessions.Authenticate(ctx, token)
			if err == nil {
				_, err = h.Lists.GetListETag(ctx, session.User, listID)
			}
			return session, err
		}
		session, err := authorize(c.Request.Context())
		if err != nil {
			abortWithError(c, err)
			return
		}
		viewer := live.Viewer{UserID: session.User.ID, ListID: listID, CheckAccess: func(ctx context.Context) error {
			_, err := authorize(ctx)
			return err
		}}
		if err := h.Hub.ServeSocket(c.Writer, c.Request, viewer); err != nil {
			_ = c.Error(err)
		}
	})
}
