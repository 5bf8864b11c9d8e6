package footprint_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/footprint"
)

func reportList(tag string, texts ...string) footprint.Report {
	items := make([]*footprint.Figures, len(texts))
	for index, text := range texts {
		items[index] = estimateItem(tag, text).Figures
	}
	return footprint.NewReport(items)
}

// The factors are AGRIBALYSE 3.2 totals per kg purchased. ADEME rounds totals
// and stages separately, so a sum of stages differs by up to 1%.
func TestReportTotalAgreesWithHandCalculation(t *testing.T) {
	for tag, testCase := range map[string]struct {
		texts         []string
		expectedCO2Kg float64
		expectedGrade footprint.Grade
	}{
		"en-GB": {
			[]string{"beef mince 0.5 kg", "oat milk 1 L"},
			0.5*35.7 + 1.03*0.566, "E",
		},
		"en-US": {
			[]string{"2 lb white rice", "a dozen eggs", "2 sticks butter", "6 bananas", "1 gallon whole milk"},
			0.907*2.01 + 12*0.057*1.44 + 2*0.113*7.93 + 6*0.184*0.54 + 3.785*1.03*1.46, "B",
		},
		"fr-FR": {
			[]string{"1,5 kg de pommes de terre", "3 poireaux", "500 g de lentilles", "25 cl d'huile d'olive"},
			1.5*0.707 + 3*0.202*0.424 + 0.5*0.581 + 0.25*0.91*1.63, "A",
		},
	} {
		t.Run(tag, func(t *testing.T) {
			figures := reportList(tag, testCase.texts...).Figures

			assert.InEpsilon(t, testCase.expectedCO2Kg, figures.TotalCO2Kg, 0.01)
			assert.Equal(t, testCase.expectedGrade, figures.Grade)
		})
	}
}

func TestReportGradesMassWeightedIntensity(t *testing.T) {
	report := footprint.NewReport([]*footprint.Figures{
		footprint.NewFigures(31, footprint.Mass{Kg: 0.1}),
		footprint.NewFigures(1, footprint.Mass{Kg: 0.9}),
	})

	assert.Equal(t, &footprint.Figures{CO2Kg: 4, MassKg: 1, TotalCO2Kg: 4, Grade: "C"}, report.Figures)
}

func TestReportRanksItemsOfSameGradeByTotal(t *testing.T) {
	spice, meat := footprint.NewFigures(9, footprint.Mass{Kg: 0.01}), footprint.NewFigures(9, footprint.Mass{Kg: 0.5})

	report := footprint.NewReport([]*footprint.Figures{spice, meat})

	assert.Equal(t, spice.Grade, meat.Grade)
	assert.Equal(t, []int{1, 0}, report.HighestImpactIndexes)
}

func TestReportKeepsThreeHighestItems(t *testing.T) {
	report := reportList("en-US", "1 leek", "1 kg cheddar", "1 kg ground beef", "1 banana", "1 kg rice")

	assert.Equal(t, []int{2, 1, 4}, report.HighestImpactIndexes)
}

func TestReportCountsItemsThatAreNotEstimated(t *testing.T) {
	report := reportList("en-US", "10 g cumin", "500 g ham", "birthday candles")

	assert.Equal(t, 2, report.EstimatedCount)
	assert.Equal(t, 3, report.ItemCount)
}

func TestReportHasNoFiguresIfNothingIsEstimated(t *testing.T) {
	assert.Equal(t, footprint.Report{HighestImpactIndexes: []int{}, ItemCount: 1}, reportList("en-US", "birthday candles"))
}
