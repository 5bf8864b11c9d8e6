package sandbox

import (
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"punnet/server/internal/httpapi/generated"
)

// NewRouter returns a router that adds the /dev routes, and CORS for the browser preview, in front of the API.
func (s *Sandbox) NewRouter() *gin.Engine {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isPreviewOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Accept-Language", "If-None-Match"},
		ExposeHeaders:   []string{"ETag", "X-Server-Time", "X-Request-Id", "Content-Disposition"},
		AllowWebSockets: true,
		MaxAge:          time.Hour,
	}))
	router.POST("/dev/identity-tokens/:provider", s.issueSampleCredential)
	loopbackRoutes := router.Group("", requireLoopbackClient)
	loopbackRoutes.GET("/dev/sign-in-code", s.getSignInCode)
	s.registerListRoutes(loopbackRoutes)
	router.NoRoute(gin.WrapH(s.App.Handler))
	return router
}

// isPreviewOrigin accepts pages served from this machine or its local network, so that no website can call /dev.
func isPreviewOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, _ := netip.ParseAddr(originURL.Hostname())
	return originURL.Hostname() == "localhost" || address.IsLoopback() || address.IsPrivate()
}

func requireLoopbackClient(c *gin.Context) {
	if address, _ := netip.ParseAddr(c.RemoteIP()); !address.IsLoopback() {
		c.AbortWithStatusJSON(http.StatusForbidden, generated.Error{Code: "loopback_only", Message: "This route answers loopback clients only."})
	}
}

func (s *Sandbox) getSignInCode(c *gin.Context) {
	code := s.Mail.GetCode(c.Query("email"))
	if code == "" {
		c.JSON(http.StatusNotFound, generated.Error{Code: "no_mail", Message: "No sign-in code was sent to this address."})
		return
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
}
