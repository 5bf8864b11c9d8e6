// Package postgrestest gives each test a migrated database of its own.
package postgrestest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"punnet/server/dev/devdatabase"
	"punnet/server/internal/platform/postgres"
	"punnet/server/migrations"
)

// maxConnections keeps parallel tests under PostgreSQL's default of 100 connections.
const maxConnections = 4

// NewDatabaseURL creates an empty database that is dropped when the test ends.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := devdatabase.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// NewDatabase returns a connection to a migrated database that is dropped when the test ends.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	database, err := postgres.Open(t.Context(), NewDatabaseURL(t), maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, postgres.Close(database)) })
	require.NoError(t, migrations.Apply(t.Context(), database))
	return database
}
