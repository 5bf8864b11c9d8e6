package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runEstimateItems(t *testing.T, input string, arguments ...string) string {
	t.Helper()
	var output strings.Builder
	command := newEstimateItemsCommand()
	command.SetIn(strings.NewReader(input))
	command.SetOut(&output)
	command.SetArgs(arguments)
	require.NoError(t, command.Execute())
	return output.String()
}

func TestEstimateItemsPrintsFiguresOfLine(t *testing.T) {
	output := runEstimateItems(t, "beef mince 0.5 kg\r\n", "--locale", "en-GB")

	assert.JSONEq(t, `{"name": "beef mince", "quantity": 0.5, "unit": "kilogram", "foodId": "ground-beef", "group": "beef",
		"massKg": 0.5, "co2Kg": 35.7136, "totalCo2Kg": 17.8568, "grade": "F"}`, output)
}

func TestEstimateItemsPrintsNullForAbsentValues(t *testing.T) {
	output := runEstimateItems(t, "gift for mom\n", "--locale", "en-US")

	assert.JSONEq(t, `{"name": "gift for mom", "quantity": null, "unit": null, "foodId": null, "group": null,
		"massKg": null, "co2Kg": null, "totalCo2Kg": null, "grade": null}`, output)
}

func TestEstimateItemsPrintsOneRowForEachLineIncludingBlankOnes(t *testing.T) {
	output := runEstimateItems(t, "rice\n\nmilk", "--locale", "en-US")

	assert.Equal(t, 3, strings.Count(output, "\n"))
}
