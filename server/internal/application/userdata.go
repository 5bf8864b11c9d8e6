package application

import "punnet/server/internal/userdata"

func (a *Application) newUserDataService() *userdata.Service {
	return &userdata.Service{
		Database: a.Database,
		ExporterBySection: map[string]userdata.Exporter{
			"identities":     a.Identities.ExportUserData,
			"shopping":       a.Lists.ExportUserData,
			"products":       a.Products.ExportUserData,
			"guides":         a.Guides.ExportUserData,
			"recipes":        a.Recipes.ExportUserData,
			"instacartLinks": a.Instacart.ExportUserData,
		},
		// Recipe images need no step: the deletion orphans them, and their clean-up job deletes orphans.
		DeletionSteps: []userdata.DeletionStep{a.Lists.DeleteUserData, a.Identities.DeleteUserData},
		OnDeleted:     a.Auth.Sessions.NotifyEnded,
	}
}
