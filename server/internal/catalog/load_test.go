package catalog_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

const vegetablesYAML = `
- {id: vegetable, en: [Vegetables], fr: [Légumes], family: plant, categoryTags: ["en:vegetables"]}
- {id: eggplant, en: [Eggplant], gb: [Aubergines], fr: [Aubergine], family: plant, categoryTags: ["en:aubergines"]}
`

func loadFoods(foodsYAML, swapsYAML string) (*catalog.Catalog, error) {
	return catalog.LoadFS(fstest.MapFS{
		"foods/vegetable.yaml":    {Data: []byte(foodsYAML)},
		"families/vegetable.yaml": {Data: []byte("- {id: plant}")},
		"swaps/vegetable.yaml":    {Data: []byte(swapsYAML)},
	})
}

func loadVegetables(t *testing.T) *catalog.Catalog {
	t.Helper()
	foods, err := loadFoods(vegetablesYAML, "[]")
	require.NoError(t, err)
	return foods
}

func TestLoadFSTakesGroupFromFileName(t *testing.T) {
	assert.Equal(t, catalog.GroupVegetable, loadVegetables(t).GetFood("eggplant").Group)
}

func TestLoadFSNamesFaultInData(t *testing.T) {
	const leek = "- {id: leek, en: [Leeks], fr: [Poireaux], "
	for expected, files := range map[string][2]string{
		`duplicate key "leek"`:          {leek + "family: plant}\n" + leek + "family: plant}", "[]"},
		`duplicate key "en:vegetables"`: {vegetablesYAML + leek + `family: plant, categoryTags: ["en:vegetables"]}`, "[]"},
		`unknown family "allium"`:       {leek + "family: allium}", "[]"},
		`unknown swap set "green"`:      {leek + "family: plant, swaps: green}", "[]"},
		`unknown target "onion"`:        {leek + "family: plant}", "- {id: green, options: [{to: onion, ratio: 1}]}"},
		"field colour not found":        {leek + "family: plant, colour: green}", "[]"},
		"need at least one name":        {"- {id: leek, en: [Leeks], family: plant}", "[]"},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := loadFoods(files[0], files[1])

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestGetNameFollowsLanguageAndRegion(t *testing.T) {
	eggplant := loadVegetables(t).GetFood("eggplant")
	for tag, expected := range map[string]string{"en-US": "Eggplant", "en-CA": "Eggplant", "en-GB": "Aubergines", "fr-CA": "Aubergine"} {
		assert.Equal(t, expected, eggplant.GetName(locale.Parse(tag)), tag)
	}
}

func TestFindByCategoryTagsPrefersMostSpecificKnownTag(t *testing.T) {
	food := loadVegetables(t).FindByCategoryTags([]string{"en:vegetables", "en:aubergines", "en:white-aubergines"})

	assert.Equal(t, "eggplant", food.ID)
}

func TestFindByCategoryTagsReturnsNilForUnknownTags(t *testing.T) {
	assert.Nil(t, loadVegetables(t).FindByCategoryTags([]string{"en:shoes"}))
}
