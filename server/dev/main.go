// Command dev runs the API and the worker with stand-ins, sample data and a test login.
package main

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/gin-gonic/gin"

	"punnet/server/dev/devdatabase"
	"punnet/server/dev/sample"
	"punnet/server/dev/sandbox"
	"punnet/server/internal/application"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/platform/httpserver"
)

const maxDatabaseConnections = 20

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and data directory, and delete both at exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	run := runPersistent
	if *isTemporary {
		run = runTemporary
	}
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runPersistent(ctx context.Context) error {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return err
	}
	databaseURL := devdatabase.GetURL()
	databaseHash := sha256.Sum256([]byte(databaseURL))
	return serve(ctx, databaseURL, filepath.Join(cacheDirectory, "punnet-dev", hex.EncodeToString(databaseHash[:8])))
}

func runTemporary(ctx context.Context) error {
	databaseURL, err := devdatabase.CreateTemporary(ctx)
	if err != nil {
		return err
	}
	dataDirectory, err := os.MkdirTemp("", "punnet-dev-")
	if err == nil {
		err = errors.Join(serve(ctx, databaseURL, dataDirectory), os.RemoveAll(dataDirectory))
	}
	return errors.Join(err, devdatabase.Drop(context.WithoutCancel(ctx), databaseURL))
}

func serve(ctx context.Context, databaseURL, dataDirectory string) (err error) {
	if err := errors.Join(devdatabase.Initialize(ctx, databaseURL), os.MkdirAll(dataDirectory, 0o700)); err != nil {
		return err
	}
	box, err := sandbox.Start(ctx, sandbox.Options{
		DatabaseConfig: application.DatabaseConfig{DatabaseURL: databaseURL, DatabaseMaxConnections: maxDatabaseConnections},
		RedisURL:       os.Getenv("REDIS_URL"),
		DataDirectory:  dataDirectory,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailOutput:     os.Stdout,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, box.Close()) }()
	if err := sample.Seed(ctx, box); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	router := box.NewRouter()
	router.POST("/dev/sample-session", handleSampleSession(box.App))
	fmt.Printf("Punnet API ready on http://%s\n", listener.Addr())
	return httpserver.Serve(ctx, listener, router)
}

// handleSampleSession serves the one-tap test login.
func handleSampleSession(app *application.Application) gin.HandlerFunc {
	return func(c *gin.Context) {
		signIn, err := sample.SignInShopper(c.Request.Context(), app)
		if err != nil {
			c.JSON(http.StatusInternalServerError, generated.Error{Code: "internal_error", Message: err.Error()})
			return
		}
		c.JSON(http.StatusOK, httpapi.ToAPISession(signIn, app.Features))
	}
}
