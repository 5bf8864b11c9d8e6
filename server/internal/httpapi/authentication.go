package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"punnet/server/internal/account"
	"punnet/server/internal/auth"
	"punnet/server/internal/locale"
)

const sessionKey = "session"

// authenticate requires a bearer token on every operation that the contract does not mark as public.
func authenticate(operations operationIndex, sessions *auth.Sessions) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations.getOperation(c).isPublic {
			return
		}
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		session, err := sessions.Authenticate(c.Request.Context(), token)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(sessionKey, session)
	}
}

// getGinContext returns the request behind the ctx that a strict handler receives.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getSession returns the session of an authenticated operation.
func getSession(ctx context.Context) auth.Session {
	return getGinContext(ctx).MustGet(sessionKey).(auth.Session)
}

// getUser returns the user of an authenticated operation.
func getUser(ctx context.Context) account.User {
	return getSession(ctx).User
}

// getLocale returns the user's locale, or before sign-in the first one of Accept-Language.
func getLocale(ctx context.Context) locale.Locale {
	c := getGinContext(ctx)
	if session, ok := c.Value(sessionKey).(auth.Session); ok {
		return session.User.GetLocale()
	}
	firstTag, _, _ := strings.Cut(c.GetHeader("Accept-Language"), ",")
	firstTag, _, _ = strings.Cut(firstTag, ";")
	return locale.Parse(firstTag)
}
