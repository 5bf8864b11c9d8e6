package sandbox

import "punnet/server/internal/application"

// IdentityStandIns holds the stand-ins of the identity feature.
type IdentityStandIns struct{}

func (s *Sandbox) startIdentityStandIns(_ *application.Config) error {
	return nil
}
