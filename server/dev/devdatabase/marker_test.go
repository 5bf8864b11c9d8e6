package devdatabase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/devdatabase"
	"punnet/server/internal/application"
	"punnet/server/internal/platform/postgres"
	"punnet/server/internal/platform/postgres/postgrestest"
)

func migrateDatabase(t *testing.T, databaseURL string) {
	database, err := application.OpenDatabase(t.Context(), application.DatabaseConfig{DatabaseURL: databaseURL, DatabaseMaxConnections: 1})
	require.NoError(t, err)
	require.NoError(t, postgres.Close(database))
}

func TestInitializeRefusesProductionDatabase(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	migrateDatabase(t, databaseURL)

	assert.ErrorIs(t, devdatabase.Initialize(t.Context(), databaseURL), devdatabase.ErrForeignDatabase)
}

func TestInitializeAcceptsItsOwnDatabaseAgain(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	require.NoError(t, devdatabase.Initialize(t.Context(), databaseURL))
	migrateDatabase(t, databaseURL)

	assert.NoError(t, devdatabase.Initialize(t.Context(), databaseURL))
}

func TestInitializeNamesSettingWhenServerIsUnreachable(t *testing.T) {
	err := devdatabase.Initialize(t.Context(), "postgres:///punnet_dev?host="+t.TempDir())

	assert.ErrorContains(t, err, "DATABASE_URL")
}
