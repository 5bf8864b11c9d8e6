package jobs_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/platform/jobs"
)

func newQueue(t *testing.T, redis *miniredis.Miniredis) *jobs.Queue {
	queue, err := jobs.NewQueue("redis://" + redis.Addr())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, queue.Close()) })
	return queue
}

func receiveValue[Value any](t *testing.T, values <-chan Value) Value {
	select {
	case value := <-values:
		return value
	case <-time.After(30 * time.Second):
		t.Fatal("no value received before the timeout")
		panic("unreachable")
	}
}

func TestWorkerRunsJobEnqueuedByAnotherInstance(t *testing.T) {
	t.Parallel()
	redis := miniredis.RunT(t)
	require.NoError(t, newQueue(t, redis).Enqueue(t.Context(), "greet", "Maya"))
	worker, payloads := newQueue(t, redis), make(chan string, 1)
	jobs.RegisterHandler(worker, "greet", func(_ context.Context, payload string) error {
		payloads <- payload
		return nil
	})

	require.NoError(t, worker.StartWorker())

	assert.Equal(t, "Maya", receiveValue(t, payloads))
}

func TestWorkerRetriesFailedJob(t *testing.T) {
	t.Parallel()
	queue, payloads := newQueue(t, miniredis.RunT(t)), make(chan int, 16)
	jobs.RegisterHandler(queue, "fail", func(_ context.Context, payload int) error {
		payloads <- payload
		return errors.New("store unavailable")
	})
	require.NoError(t, queue.StartWorker())

	require.NoError(t, queue.Enqueue(t.Context(), "fail", 7))

	assert.Equal(t, []int{7, 7}, []int{receiveValue(t, payloads), receiveValue(t, payloads)})
}

func TestPeriodicJobRunsWhenWorkerStarts(t *testing.T) {
	t.Parallel()
	queue, runs := newQueue(t, miniredis.RunT(t)), make(chan bool, 1)
	queue.RegisterPeriodicJob("clean", time.Hour, func(context.Context) error {
		runs <- true
		return nil
	})

	require.NoError(t, queue.StartWorker())

	assert.True(t, receiveValue(t, runs))
}

func TestPeriodicJobRunsAgainAfterFailure(t *testing.T) {
	t.Parallel()
	queue, runs := newQueue(t, miniredis.RunT(t)), make(chan int, 64)
	queue.RegisterPeriodicJob("clean", time.Second, func(context.Context) error {
		runs <- 1
		return errors.New("store unavailable")
	})

	require.NoError(t, queue.StartWorker())

	assert.Equal(t, 2, receiveValue(t, runs)+receiveValue(t, runs))
}

func TestNewQueueRejectsInvalidURLWithoutQuotingIt(t *testing.T) {
	_, err := jobs.NewQueue("http://user:secret@localhost")

	assert.EqualError(t, err, "create job queue: redisURL is not a valid Redis URL")
}
