// Package application wires the services together, with one file per feature.
package application

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"punnet/server/internal/clock"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/platform/postgres"
	"punnet/server/internal/ratelimit"
	"punnet/server/migrations"
)

// task runs until ctx is cancelled.
type task func(ctx context.Context) error

// Application is one server instance.
type Application struct {
	Config   Config
	Clock    clock.Clock
	Logger   *slog.Logger
	Database *gorm.DB
	Limiter  *ratelimit.Limiter
	// Features names the optional features that Config enables.
	Features []string
	Handler  http.Handler

	AccountFeature
	JobFeature
	ProductFeature
	ListFeature
	GuideFeature
	RecipeFeature
	ProgressFeature
	InstacartFeature
	IdentityFeature

	handlers httpapi.Handlers
	// apiTasks run beside the HTTP server, and workerTasks in the worker.
	apiTasks    []task
	workerTasks []task
	closers     []func() error
}

// New connects to PostgreSQL, migrates it and builds every service.
func New(ctx context.Context, config Config, clock clock.Clock, logger *slog.Logger) (*Application, error) {
	database, err := OpenDatabase(ctx, config.DatabaseConfig)
	if err != nil {
		return nil, err
	}
	a := &Application{Config: config, Clock: clock, Logger: logger, Database: database, Limiter: ratelimit.NewLimiter(database, clock)}
	a.closers = append(a.closers, func() error { return postgres.Close(database) })

	for _, wire := range []func() error{
		a.wireAccounts, a.wireJobs, a.wireProducts, a.wireLists, a.wireGuides, a.wireRecipes,
		a.wireProgress, a.wireInstacart, a.wireIdentities, a.wireMaintenance, a.wireRouter,
	} {
		if err := wire(); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	return a, nil
}

// OpenDatabase connects to PostgreSQL and applies the pending migrations.
func OpenDatabase(ctx context.Context, config DatabaseConfig) (*gorm.DB, error) {
	database, err := postgres.Open(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	if err := migrations.Apply(ctx, database); err != nil {
		return nil, errors.Join(err, postgres.Close(database))
	}
	return database, nil
}

// RunAPITasks runs the background work of an API instance until ctx is cancelled.
func (a *Application) RunAPITasks(ctx context.Context) error {
	return runTasks(ctx, a.apiTasks)
}

// RunWorker processes jobs until ctx is cancelled.
func (a *Application) RunWorker(ctx context.Context) error {
	return runTasks(ctx, a.workerTasks)
}

func runTasks(ctx context.Context, tasks []task) error {
	group, groupContext := errgroup.WithContext(ctx)
	for _, run := range tasks {
		group.Go(func() error { return run(groupContext) })
	}
	return group.Wait()
}

// Close releases the connections, in reverse order of opening.
func (a *Application) Close() error {
	var err error
	for _, closeResource := range slices.Backward(a.closers) {
		err = errors.Join(err, closeResource())
	}
	return err
}
