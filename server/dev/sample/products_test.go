package sample_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/sample"
	"punnet/server/internal/platform/postgres/postgrestest"
)

func TestImportProductsMapsAllButTheUnestimatedExample(t *testing.T) {
	database := postgrestest.NewDatabase(t)

	summary, err := sample.ImportProducts(t.Context(), database)

	require.NoError(t, err)
	var incompleteNames []string
	require.NoError(t, database.Table("products").Where("food_id IS NULL OR package_unit IS NULL").Pluck("name", &incompleteNames).Error)
	assert.Equal(t, []string{"Festive surprise box"}, incompleteNames)
	assert.Equal(t, 200, summary.InsertedCount)
}
