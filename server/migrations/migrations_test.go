package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"punnet/server/internal/platform/postgres"
	"punnet/server/internal/platform/postgres/postgrestest"
	"punnet/server/migrations"
)

func TestApplySucceedsOnConcurrentInstances(t *testing.T) {
	const instanceCount = 4
	database, err := postgres.Open(t.Context(), postgrestest.NewDatabaseURL(t), instanceCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, postgres.Close(database)) })

	var instances errgroup.Group
	for range instanceCount {
		instances.Go(func() error { return migrations.Apply(t.Context(), database) })
	}

	assert.NoError(t, instances.Wait())
	assert.True(t, database.Migrator().HasTable("users"))
}
