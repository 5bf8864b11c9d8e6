package list_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/list"
	"punnet/server/internal/quantity"
)

func newGramAmount(value float64) quantity.Amount {
	return quantity.Amount{Quantity: value, Unit: quantity.Gram}
}

func TestMergeItemSumsAmounts(t *testing.T) {
	f := newFixture(t)
	cases := []struct {
		target, source string
		expected       quantity.Amount
	}{
		{"lentils 0.5 kg", "300 g lentils", newGramAmount(800)},
		{"3 leeks", "2 leeks", quantity.Amount{Quantity: 5}},
		{"1 can lentils", "100 g lentils", newGramAmount(500)},
		{"leeks", "leeks", quantity.Amount{Quantity: 2, Unit: quantity.Package}},
		{"2 candles", "3 Candles", quantity.Amount{Quantity: 5}},
	}

	for _, testCase := range cases {
		merged := f.mergeItem(f.addItem(testCase.target), f.addItem(testCase.source))
		assert.Equal(t, testCase.expected, merged.Amount, "%s + %s", testCase.target, testCase.source)
	}
}

func TestMergeItemRefusesDifferentFoods(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.MergeItem(f.ctx, f.owner, f.addItem("rice 1 kg"), f.addItem("tofu 1 kg").ItemID, list.Write{})

	assert.ErrorIs(t, err, list.ErrNotMergeable)
}

func TestMergeByTwoMembersAddsAmountOnce(t *testing.T) {
	f := newFixture(t)
	target, source := f.addItem("3 leeks"), f.addItem("2 leeks")
	f.mergeItem(target, source)

	item, err := f.service.MergeItem(f.ctx, f.partner, target, source.ItemID, list.Write{MutationID: new(uuid.New())})

	require.NoError(t, err)
	assert.Equal(t, 5.0, item.Amount.Quantity)
}

func TestGetListReportsUnpurchasedDuplicates(t *testing.T) {
	f := newFixture(t)
	f.setPurchased(f.addItem("leeks"), true)
	first, second := f.addItem("3 leeks"), f.addItem("leek 1 kg")

	assert.Equal(t, []list.Duplicate{{ItemID: second.ItemID, DuplicateOfItemID: first.ItemID}}, f.getList().Duplicates)
}

func TestAddIngredientsMergesIntoUnpurchasedFood(t *testing.T) {
	f := newFixture(t)
	f.addItem("0.5 kg Lentils")

	f.addIngredients(list.Ingredient{Name: "lentils", FoodID: lentils, Amount: newGramAmount(300)})

	items := f.getList().Items
	require.Len(t, items, 1)
	assert.Equal(t, newGramAmount(800), items[0].Amount)
}

func TestAddIngredientsAddsNewItemBesidePurchasedFood(t *testing.T) {
	f := newFixture(t)
	f.setPurchased(f.addItem("0.5 kg Lentils"), true)

	f.addIngredients(list.Ingredient{Name: "lentils", FoodID: lentils, Amount: newGramAmount(300)})

	assert.Equal(t, newGramAmount(300), f.getList().Items[1].Amount)
}

func TestAddIngredientsAppliesMutationOnce(t *testing.T) {
	f := newFixture(t)
	mutationID, ingredients := uuid.New(), []list.Ingredient{{Name: "lentils", FoodID: lentils, Amount: newGramAmount(300)}}

	counts := runConcurrently(5, func(int) error {
		_, err := f.service.AddIngredients(f.ctx, f.owner, f.listID, mutationID, ingredients)
		return err
	})

	assert.Equal(t, map[string]int{"": 5}, counts)
	assert.Equal(t, newGramAmount(300), f.getList().Items[0].Amount)
}

func TestAddIngredientsStoresNothingPastItemLimit(t *testing.T) {
	f := newFixture(t)
	f.fillList(299)

	_, err := f.service.AddIngredients(f.ctx, f.owner, f.listID, uuid.New(), []list.Ingredient{{Name: "salt"}, {Name: "pepper"}})

	assert.ErrorIs(t, err, list.ErrTooManyItems)
	assert.Len(t, f.getList().Items, 299)
}

func TestAddIngredientsRecordsVariantSwapForItsOwnAmount(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("lentils 750 g")
	original := list.Ingredient{Name: "beef", FoodID: beef, Amount: newGramAmount(500)}

	f.addIngredients(list.Ingredient{Name: "lentils", FoodID: lentils, Amount: newGramAmount(250), SwappedFrom: &original})
	f.setPurchased(key, true)

	assert.Equal(t, []purchase{newPurchase("lentils", 1, 1, 14.75)}, f.getPurchases())
}
