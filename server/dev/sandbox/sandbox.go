// Package sandbox runs the real application against loopback stand-ins for
// every hosted service. The dev entry, the API tests and the benchmarks share it.
package sandbox

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"slices"
	"time"

	"github.com/alicebob/miniredis/v2"
	"golang.org/x/sync/errgroup"

	"punnet/server/dev/standin/smtpstandin"
	"punnet/server/internal/application"
)

const (
	tokenSecret = "development-only-secret-never-use-in-production"
	// maxCodesPerClient is high because every simulated user connects from loopback.
	maxCodesPerClient = 100_000
	redisTickInterval = 250 * time.Millisecond
)

// Options configures a Sandbox.
type Options struct {
	application.DatabaseConfig
	// RedisURL names a real Redis; when empty, miniredis runs in the process.
	RedisURL string
	// DataDirectory holds the files of the stand-ins.
	DataDirectory string
	Logger        *slog.Logger
	// MailOutput receives one line per e-mail.
	MailOutput io.Writer
	// EditConfig, if set, changes the settings after the stand-ins have filled them in.
	EditConfig func(config *application.Config)
}

// Sandbox is a running application with its stand-ins and its worker.
type Sandbox struct {
	App   *application.Application
	Clock *Clock
	Mail  *smtpstandin.Server
	// Redis is nil when Options.RedisURL is set.
	Redis *miniredis.Miniredis
	IdentityStandIns
	RecipeStandIns
	InstacartStandIns

	options Options
	closers []func() error
}

// Start starts the stand-ins, the application and its background tasks. It opens no API port.
func Start(ctx context.Context, options Options) (*Sandbox, error) {
	s := &Sandbox{Clock: &Clock{}, options: options}
	if err := s.startApplication(ctx); err != nil {
		return nil, errors.Join(err, s.Close())
	}
	return s, nil
}

func (s *Sandbox) startApplication(ctx context.Context) error {
	config := application.Config{
		DatabaseConfig:    s.options.DatabaseConfig,
		RedisURL:          s.options.RedisURL,
		MailFrom:          "Punnet <hello@punnet.example>",
		TokenSecret:       tokenSecret,
		MaxCodesPerClient: maxCodesPerClient,
	}
	for _, start := range []func(*application.Config) error{
		s.startMail, s.startRedis, s.startIdentityStandIns, s.startRecipeStandIns, s.startInstacartStandIns,
	} {
		if err := start(&config); err != nil {
			return err
		}
	}
	if s.options.EditConfig != nil {
		s.options.EditConfig(&config)
	}
	app, err := application.New(ctx, config, s.Clock, s.options.Logger)
	if err != nil {
		return err
	}
	s.App = app
	s.closers = append(s.closers, app.Close)
	s.runUntilClose(app.RunAPITasks, app.RunWorker)
	return nil
}

func (s *Sandbox) startMail(config *application.Config) error {
	mail, err := smtpstandin.Start("127.0.0.1:0", s.options.MailOutput)
	if err != nil {
		return err
	}
	s.Mail, config.SMTPURL = mail, mail.URL
	s.closers = append(s.closers, mail.Close)
	return nil
}

func (s *Sandbox) startRedis(config *application.Config) error {
	if config.RedisURL != "" {
		return nil
	}
	redis, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	s.Redis, config.RedisURL = redis, "redis://"+redis.Addr()
	s.closers = append(s.closers, func() error { redis.Close(); return nil })
	s.runUntilClose(s.expireRedisKeys)
	return nil
}

// expireRedisKeys advances miniredis, whose TTLs do not follow the system's clock.
func (s *Sandbox) expireRedisKeys(ctx context.Context) error {
	ticks := time.Tick(redisTickInterval)
	for {
		select {
		case <-ticks:
			s.Redis.FastForward(redisTickInterval)
		case <-ctx.Done():
			return nil
		}
	}
}

func (s *Sandbox) runUntilClose(tasks ...func(context.Context) error) {
	ctx, cancel := context.WithCancel(context.Background())
	var group errgroup.Group
	for _, run := range tasks {
		group.Go(func() error { return run(ctx) })
	}
	s.closers = append(s.closers, func() error { cancel(); return group.Wait() })
}

// Close stops everything that Start started, in reverse order.
func (s *Sandbox) Close() error {
	var err error
	for _, closeResource := range slices.Backward(s.closers) {
		err = errors.Join(err, closeResource())
	}
	return err
}
