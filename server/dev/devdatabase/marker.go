package devdatabase

import (
	"context"
	"errors"
	"fmt"

	"punnet/server/internal/platform/postgres"
)

// ErrForeignDatabase protects real data from the test login and the sample data.
var ErrForeignDatabase = errors.New("DATABASE_URL names a database that is not empty and that the dev entry did not initialise; name a new or empty one")

// Initialize creates the database if needed and marks it as a development database.
// It returns ErrForeignDatabase for one that has tables and no marker.
func Initialize(ctx context.Context, databaseURL string) (err error) {
	if err := CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	database, err := postgres.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, postgres.Close(database)) }()

	var isForeign bool
	err = database.WithContext(ctx).Raw(`
		SELECT to_regclass('development_marker') IS NULL
			AND EXISTS (SELECT FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema'))`).Scan(&isForeign).Error
	if err != nil {
		return fmt.Errorf("inspect database: %w", err)
	}
	if isForeign {
		return ErrForeignDatabase
	}
	return database.WithContext(ctx).Exec("CREATE TABLE IF NOT EXISTS development_marker ()").Error
}
