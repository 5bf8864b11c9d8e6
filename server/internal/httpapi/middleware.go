package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"punnet/server/internal/clock"
)

const serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

// logRequests logs the route's pattern, never its path or query, which can hold codes and users' text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime, requestID := time.Now(), uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Next()

		status := c.Writer.Status()
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), selectLogLevel(c), "request", attributes...)
	}
}

func selectLogLevel(c *gin.Context) slog.Level {
	isCancelledByClient := c.Request.Context().Err() != nil
	switch status := c.Writer.Status(); {
	case status >= http.StatusInternalServerError && !isCancelledByClient:
		return slog.LevelError
	case status == http.StatusNotModified:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

func setResponseHeaders(clock clock.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("X-Server-Time", clock.Now().Format(serverTimeLayout))
		c.Header("X-Content-Type-Options", "nosniff")
		// The app keeps its own cache per user; the platform's is shared between accounts.
		c.Header("Cache-Control", "no-store")
	}
}

func recoverFromPanic() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}
