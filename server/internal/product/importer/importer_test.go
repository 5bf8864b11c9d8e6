package importer_test

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"punnet/server/internal/catalog"
	"punnet/server/internal/platform/postgres/postgrestest"
	"punnet/server/internal/product"
	"punnet/server/internal/product/barcode"
	"punnet/server/internal/product/importer"
)

func importLines(t *testing.T, database *gorm.DB, lines ...string) importer.Summary {
	t.Helper()
	summary, err := importer.Importer{Database: database, Foods: catalog.Load()}.
		Import(t.Context(), strings.NewReader(strings.Join(lines, "\n")))
	require.NoError(t, err)
	return summary
}

func readColumn(t *testing.T, database *gorm.DB, column string) []string {
	t.Helper()
	var values []string
	require.NoError(t, database.Table("products").Order("barcode").Pluck(column, &values).Error)
	return values
}

func TestImportCountsSkippedRecordsByReason(t *testing.T) {
	database := postgrestest.NewDatabase(t)

	summary := importLines(t, database,
		`{"code":"1001"}`, `{"code":`, `{"code":"x","product_name":"A"}`, `{"code":"1002"}`, `{"code":"1003","product_name":"Butter"}`)

	assert.Equal(t, importer.Summary{
		SaveResult: product.SaveResult{InsertedCount: 1}, UsableCount: 1, MappedCount: 1,
		SkipsByReason: map[string]importer.Skip{
			"no product name":            {RecordCount: 2, FirstLineNumber: 1},
			"invalid JSON or field type": {RecordCount: 1, FirstLineNumber: 2},
			barcode.ErrInvalid.Error():   {RecordCount: 1, FirstLineNumber: 3},
		},
	}, summary)
}

func TestSecondImportUpdatesInPlace(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	importLines(t, database, `{"code":"076543210985","product_name":"Old"}`, `{"code":"1001","product_name":"Same"}`)
	expectedIDs := readColumn(t, database, "id")

	summary := importLines(t, database, `{"code":"0076543210985","product_name":"New"}`, `{"code":"1001","product_name":"Same"}`)

	assert.Equal(t, product.SaveResult{UpdatedCount: 1}, summary.SaveResult)
	assert.Equal(t, expectedIDs, readColumn(t, database, "id"))
	assert.Equal(t, []string{"Same", "New"}, readColumn(t, database, "name"))
}

func TestImportKeepsNewestRecordOfBarcode(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	newer := `{"code":"1001","product_name":"Newer","last_modified_t":200}`
	older := `{"code":"01001","product_name":"Older","last_modified_t":100}`

	importLines(t, database, newer, older)
	importLines(t, database, older)

	assert.Equal(t, []string{"Newer"}, readColumn(t, database, "name"))
}

func TestImportSpansSeveralBatches(t *testing.T) {
	lines := []string{"code\tproduct_name"}
	for number := range 2500 {
		lines = append(lines, fmt.Sprintf("%d\tProduct", 1000+number))
	}

	summary := importLines(t, postgrestest.NewDatabase(t), lines...)

	assert.Equal(t, 2500, summary.InsertedCount)
}

func TestImportKeepsRecordsBeforeReadError(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	readErr := errors.New("disk failure")
	source := io.MultiReader(strings.NewReader(`{"code":"1001","product_name":"Butter"}`+"\n"), iotest.ErrReader(readErr))

	_, err := importer.Importer{Database: database, Foods: catalog.Load()}.Import(t.Context(), source)

	require.ErrorIs(t, err, readErr)
	assert.Equal(t, []string{"Butter"}, readColumn(t, database, "name"))
}

func TestImportRejectsEmptyFile(t *testing.T) {
	_, err := importer.Importer{Database: postgrestest.NewDatabase(t), Foods: catalog.Load()}.Import(t.Context(), strings.NewReader(""))

	assert.ErrorIs(t, err, importer.ErrNoProducts)
}
