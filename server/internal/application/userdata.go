package application

import "punnet/server/internal/userdata"

func (a *Application) newUserDataService() *userdata.Service {
	return &userdata.Service{
		Database: a.Database,
		ExporterBySection: map[string]userdata.Exporter{
			"identities": a.Identities.ExportUserData,
		},
		DeletionSteps: []userdata.DeletionStep{a.Identities.DeleteUserData},
		OnDeleted:     a.Auth.Sessions.NotifyEnded,
	}
}
