package application

import (
	"context"

	"punnet/server/internal/platform/jobs"
)

// JobFeature holds the job queue. Features register their jobs on it while they are wired.
type JobFeature struct {
	Jobs *jobs.Queue
}

func (a *Application) wireJobs() error {
	queue, err := jobs.NewQueue(a.Config.RedisURL)
	if err != nil {
		return err
	}
	a.Jobs = queue
	a.closers = append(a.closers, queue.Close)
	a.workerTasks = append(a.workerTasks, func(ctx context.Context) error {
		if err := queue.StartWorker(); err != nil {
			return err
		}
		<-ctx.Done()
		return nil
	})
	return nil
}
