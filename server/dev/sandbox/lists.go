package sandbox

import "github.com/gin-gonic/gin"

func (s *Sandbox) registerListRoutes(_ gin.IRoutes) {}
