// Package jobs runs background and periodic jobs on Redis. Delivery is at
// least once, so every handler must be idempotent.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"time"

	"github.com/hibiken/asynq"
)

const (
	maxRetryCount = 12
	maxRetryDelay = time.Hour
	jobTimeout    = 5 * time.Minute
	pollInterval  = 200 * time.Millisecond
)

// Queue enqueues jobs and, after StartWorker, runs them.
type Queue struct {
	connection asynq.RedisConnOpt
	client     *asynq.Client
	handlers   *asynq.ServeMux
	intervals  map[string]time.Duration
	worker     *asynq.Server
	scheduler  *asynq.Scheduler
}

// NewQueue creates a queue on the server at redisURL. It connects on first use.
func NewQueue(redisURL string) (*Queue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("create job queue: redisURL is not a valid Redis URL")
	}
	return &Queue{
		connection: connection,
		client:     asynq.NewClient(connection),
		handlers:   asynq.NewServeMux(),
		intervals:  map[string]time.Duration{},
	}, nil
}

// Enqueue adds a job with payload encoded as JSON.
func (q *Queue) Enqueue(ctx context.Context, name string, payload any) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %q: %w", name, err)
	}
	task := asynq.NewTask(name, encodedPayload, asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue job %q: %w", name, err)
	}
	return nil
}

// RegisterHandler sets the handler of the jobs called name. A job whose handler
// returns an error is retried with exponential backoff for about two hours.
func RegisterHandler[Payload any](queue *Queue, name string, handle func(context.Context, Payload) error) {
	queue.handlers.HandleFunc(name, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// RegisterPeriodicJob makes the worker call run when it starts and then once
// per interval. A failed run is logged and not retried. Call it before StartWorker.
func (q *Queue) RegisterPeriodicJob(name string, interval time.Duration, run func(context.Context) error) {
	q.intervals[name] = interval
	q.handlers.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error {
		// Returning the error would keep the uniqueness lock, and skip the next run.
		if err := run(ctx); err != nil {
			slog.ErrorContext(ctx, "periodic job failed", "job", name, "error", err)
		}
		return nil
	})
}

// StartWorker runs the registered jobs in the background until Close.
func (q *Queue) StartWorker() error {
	q.worker = asynq.NewServer(q.connection, asynq.Config{
		Concurrency:              max(2, runtime.GOMAXPROCS(0)),
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           computeRetryDelay,
		Logger:                   logger{},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := q.worker.Start(q.handlers); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	return q.startScheduler()
}

func (q *Queue) startScheduler() error {
	q.scheduler = asynq.NewScheduler(q.connection, &asynq.SchedulerOpts{Logger: logger{}, LogLevel: asynq.WarnLevel})
	for name, interval := range q.intervals {
		// Every instance has a scheduler; Unique keeps their runs from overlapping.
		task := asynq.NewTask(name, nil, asynq.Unique(min(interval, jobTimeout)), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if _, err := q.scheduler.Register("@every "+interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %q: %w", name, err)
		}
		if _, err := q.client.Enqueue(task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			slog.Warn("first run of periodic job not enqueued", "job", name, "error", err)
		}
	}
	if err := q.scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	return nil
}

// Close stops the worker, if started, and closes the connections. A job that
// does not finish within a few seconds returns to the queue.
func (q *Queue) Close() error {
	if q.scheduler != nil {
		q.scheduler.Shutdown()
	}
	if q.worker != nil {
		q.worker.Shutdown()
	}
	return q.client.Close()
}

func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(2*time.Second<<min(retryCount, maxRetryCount), maxRetryDelay)
}
