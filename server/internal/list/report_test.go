package list_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"punnet/server/internal/footprint"
	"punnet/server/internal/list"
)

func TestAnalyseListReportsTotalGradeAndCoverage(t *testing.T) {
	f := newFixture(t)
	f.addItem("rice 1 kg")
	f.addItem("ground beef 500 g")
	f.addItem("birthday candles")

	report := f.analyseList().Report

	assert.Equal(t, new(17.0), report.TotalCO2Kg)
	assert.Equal(t, footprint.GradeE, report.EcoScore)
	assert.Equal(t, 2, report.EstimatedItemCount)
	assert.Equal(t, 3, report.ItemCount)
	assert.Equal(t, "ground beef", report.HighestImpactItems[0].Name)
}

func TestAnalyseListWithoutEstimatesHasNoTotal(t *testing.T) {
	f := newFixture(t)
	f.addItem("birthday candles")

	report := f.analyseList().Report

	assert.Nil(t, report.TotalCO2Kg)
	assert.Empty(t, report.EcoScore)
}

func TestCheckOffMovesReportSplitWithoutMakingItStale(t *testing.T) {
	f := newFixture(t)
	f.addItem("rice 1 kg")
	key := f.addItem("ground beef 500 g")
	f.analyseList()

	f.setPurchased(key, true)

	result := f.getList()
	assert.Equal(t, &startTime, result.AnalysedAt)
	assert.Equal(t, 2.0, result.Report.ToBuyCO2Kg)
	assert.Equal(t, 15.0, result.Report.BoughtCO2Kg)
}

func TestItemChangeKeepsOldReportAsStale(t *testing.T) {
	changes := map[string]func(*fixture, list.ItemKey){
		"add":      func(f *fixture, _ list.ItemKey) { f.addItem("rice") },
		"delete":   func(f *fixture, key list.ItemKey) { f.deleteItem(key, list.Write{}) },
		"swap":     func(f *fixture, key list.ItemKey) { f.swapItem(key, lentils) },
		"name":     func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Name: new("rice")}) },
		"quantity": func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Quantity: new(2.0)}) },
		"unit":     func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Unit: new("pound")}) },
		"food":     func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{FoodID: new(chicken)}) },
		"product":  func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{ProductID: "beef-tray"}) },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			key := f.addItem("ground beef 0.5 kg")
			f.analyseList()

			change(f, key)

			result := f.getList()
			assert.Nil(t, result.AnalysedAt)
			assert.Equal(t, new(15.0), result.Report.TotalCO2Kg)
		})
	}
}

func TestAnalyseListQueryCountDoesNotGrowWithItems(t *testing.T) {
	f := newFixture(t)
	queryCount := 0
	countQuery := func(*gorm.DB) { queryCount++ }
	callbacks := f.database.Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Query().Register, callbacks.Row().Register, callbacks.Raw().Register, callbacks.Create().Register, callbacks.Update().Register,
	} {
		require.NoError(t, register("count", countQuery))
	}
	countAnalyseQueries := func() int {
		queryCount = 0
		f.analyseList()
		return queryCount
	}
	f.swapItem(f.addItem("ground beef 500 g"), lentils)
	oneItemQueryCount := countAnalyseQueries()

	f.swapItem(f.addItem("ground beef 500 g"), chicken)
	f.fillList(298)

	assert.Positive(t, oneItemQueryCount)
	assert.Equal(t, oneItemQueryCount, countAnalyseQueries())
}
