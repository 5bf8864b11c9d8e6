package httpapi

import (
	"github.com/gin-gonic/gin"

	"punnet/server/internal/auth"
)

// ListHandler serves the list operations.
type ListHandler struct{}

func (h *ListHandler) registerListSocket(_ gin.IRoutes, _ *auth.Sessions) {}
