package main

import (
	"context"
	"errors"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"punnet/server/internal/application"
	"punnet/server/internal/platform/postgres"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(command.Context(), func(*gorm.DB) error {
				command.Println("The database is up to date.")
				return nil
			})
		},
	})
}

// runWithDatabase calls run with the migrated database of DATABASE_URL, and needs no other setting.
func runWithDatabase(ctx context.Context, run func(database *gorm.DB) error) error {
	config, err := env.ParseAs[application.DatabaseConfig]()
	if err != nil {
		return err
	}
	database, err := application.OpenDatabase(ctx, config)
	if err != nil {
		return err
	}
	return errors.Join(run(database), postgres.Close(database))
}
