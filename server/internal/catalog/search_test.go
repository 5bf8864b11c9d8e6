package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

var american = locale.Parse("en-US")

func listIDs(foods []*catalog.Food) []string {
	ids := []string{}
	for _, food := range foods {
		ids = append(ids, food.ID)
	}
	return ids
}

func TestSearchRanksBestFoodFirst(t *testing.T) {
	for _, testCase := range []struct{ tag, query, expectedID string }{
		{"en-US", "milk", "semi-skimmed-milk"},
		{"en-US", "bana", "banana"},
		{"en-US", "chi bre", "chicken-breast"},
		{"en-US", "brocoli", "broccoli"},
		{"en-GB", "auberg", "eggplant"},
		{"fr-FR", "pommes de t", "potato"},
		{"fr-FR", "epin", "spinach"},
	} {
		t.Run(testCase.tag+" "+testCase.query, func(t *testing.T) {
			foods := catalog.Load().Search(testCase.query, locale.Parse(testCase.tag), 1)

			assert.Equal(t, []string{testCase.expectedID}, listIDs(foods))
		})
	}
}

func TestSearchReturnsAtMostLimit(t *testing.T) {
	assert.Len(t, catalog.Load().Search("ch", american, 5), 5)
}

func TestSearchReturnsNothingForBlankQuery(t *testing.T) {
	assert.Equal(t, []*catalog.Food{}, catalog.Load().Search(" , ", american, 5))
}

func TestFindNearestOffersFoodForTwoTypingErrors(t *testing.T) {
	assert.Contains(t, listIDs(catalog.Load().FindNearest("mozarela", american, 3)), "mozzarella")
}

func TestFindNearestOffersNoHouseholdGood(t *testing.T) {
	assert.NotContains(t, listIDs(catalog.Load().FindNearest("toilet paper", american, 10)), "toilet-paper")
}

func TestFindNearestReturnsNothingForUnrelatedQuery(t *testing.T) {
	assert.Empty(t, catalog.Load().FindNearest("xqzvw", american, 3))
}
