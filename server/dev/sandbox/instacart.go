package sandbox

import (
	"punnet/server/dev/standin/instacartstandin"
	"punnet/server/internal/application"
)

// InstacartStandIns holds the stand-in for Instacart.
type InstacartStandIns struct {
	Instacart *instacartstandin.Server
}

func (s *Sandbox) startInstacartStandIns(config *application.Config) error {
	s.Instacart = instacartstandin.Start()
	config.Instacart = s.Instacart.Client
	s.closers = append(s.closers, s.Instacart.Close)
	return nil
}
