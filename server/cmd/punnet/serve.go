package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"punnet/server/internal/application"
	"punnet/server/internal/clock"
	"punnet/server/internal/platform/httpserver"
)

type processConfig struct {
	Host     string     `env:"HOST"`
	Port     string     `env:"PORT" envDefault:"8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func init() {
	rootCommand.AddCommand(
		newProcessCommand("serve", "Serve the HTTP API", serveAPI),
		newProcessCommand("worker", "Process photo imports and scheduled jobs", runWorker),
	)
}

type processFunc func(ctx context.Context, app *application.Application, config processConfig) error

// newProcessCommand returns a command that builds the application from the environment and hands it to run.
func newProcessCommand(name, description string, run processFunc) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			process, processErr := env.ParseAs[processConfig]()
			config, configErr := application.LoadConfig()
			if err := errors.Join(processErr, configErr); err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: process.LogLevel}))
			slog.SetDefault(logger)
			app, err := application.New(command.Context(), config, clock.System{}, logger)
			if err != nil {
				return err
			}
			return errors.Join(run(command.Context(), app, process), app.Close())
		},
	}
}

func serveAPI(ctx context.Context, app *application.Application, config processConfig) error {
	listener, err := net.Listen("tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	app.Logger.Info("listening", "address", listener.Addr().String())
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(groupContext, listener, app.Handler) })
	group.Go(func() error { return app.RunAPITasks(groupContext) })
	return group.Wait()
}

func runWorker(ctx context.Context, app *application.Application, _ processConfig) error {
	app.Logger.Info("worker started")
	return app.RunWorker(ctx)
}
