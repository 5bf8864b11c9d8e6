package application

// JobFeature holds the job queue.
type JobFeature struct{}

func (a *Application) wireJobs() error {
	return nil
}
