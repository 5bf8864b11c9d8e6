package sandbox

import "punnet/server/internal/application"

// InstacartStandIns holds the stand-ins of the instacart feature.
type InstacartStandIns struct{}

func (s *Sandbox) startInstacartStandIns(_ *application.Config) error {
	return nil
}
