package cook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/recipe/cook"
)

func TestFindTimersReadsDuration(t *testing.T) {
	for label, expectedSeconds := range map[string]int{
		"20 minutes": 1200, "5 MINS": 300, "30 seconds": 30, "2 hrs": 7200, "5 more minutes": 300, "10-minute": 600,
		"10–12 minutes": 600, "10 to 12 min": 600, "2 or 3 minutes": 120, "45 minutes to 1 hour": 2700,
		"1½ hours": 5400, "1 1/2 hours": 5400, "1.5 hours": 5400, "1-1/2 hours": 5400, "1 hour 20 minutes": 4800, "1 hr and 5 min": 3900,
		"twenty-five minutes": 1500, "forty to forty-five minutes": 2400, "half an hour": 1800, "an hour": 3600,
		"an hour and a half": 5400, "two and a half hours": 9000, "one and a half hours": 5400, "a minute": 60,
		"10 mn": 600, "1 à 2 minutes": 60, "1h30": 5400, "1 h 30": 5400, "1 h 10": 4200, "1,5 heure": 5400, "une heure et demie": 5400,
		"demi-heure": 1800, "quart d’heure": 900, "trois quarts d'heure": 2700, "dizaine de minutes": 600, "dix minutes": 600,
	} {
		t.Run(label, func(t *testing.T) {
			assert.Equal(t, []cook.Timer{{Seconds: expectedSeconds, Label: label}}, cook.FindTimers("Simmer "+label+", then serve."))
		})
	}
}

func TestFindTimersReturnsEachDurationInOrder(t *testing.T) {
	timers := cook.FindTimers("Bake at 180 °C for 20 minutes, then cool 1 hour.")

	assert.Equal(t, []cook.Timer{{Seconds: 1200, Label: "20 minutes"}, {Seconds: 3600, Label: "1 hour"}}, timers)
}

func TestFindTimersDoesNotReadTemperatureAsLowerBound(t *testing.T) {
	timers := cook.FindTimers("Set the oven to 180 and 20 minutes later add the cheese.")

	assert.Equal(t, []cook.Timer{{Seconds: 1200, Label: "20 minutes"}}, timers)
}

func TestFindTimersIgnoresOtherNumbers(t *testing.T) {
	for _, step := range []string{
		"Add 2 minced cloves and 3 hot peppers.", "Ajoutez 2 hérissons en sucre.", "Repeat with a second batch.", "Keeps for 72 hours.",
		"Wait 0 minutes.", "Ajoutez une seconde couche de pâtes.",
	} {
		assert.Empty(t, cook.FindTimers(step), step)
	}
}
