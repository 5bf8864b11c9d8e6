package list_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/footprint"
	"punnet/server/internal/list"
	"punnet/server/internal/quantity"
)

func TestAddItemParsesAndEstimatesText(t *testing.T) {
	f := newFixture(t)

	f.addItem("ground beef 0.5 kg")

	item := f.getList().Items[0]
	assert.Equal(t, "ground beef", item.Name)
	assert.Equal(t, &footprint.Figures{CO2Kg: 30, MassKg: 0.5, TotalCO2Kg: 15, Grade: footprint.GradeF}, item.Figures)
}

func TestAddItemLeavesUnknownNameWithoutFigures(t *testing.T) {
	f := newFixture(t)

	f.addItem("Gran’s secret")

	assert.Nil(t, f.getList().Items[0].Figures)
}

func TestAddItemCountsPackagesOfProduct(t *testing.T) {
	f := newFixture(t)
	newItem := list.NewItem{ID: uuid.New(), Text: "Tofu 100% soy", ProductID: "tofu-block", Quantity: new(2.0), Unit: "package"}

	item, err := f.service.AddItem(f.ctx, f.owner, f.listID, newItem, list.Write{})

	require.NoError(t, err)
	assert.Equal(t, "Tofu 100% soy", item.Name)
	assert.Equal(t, 0.8, item.Figures.MassKg)
}

func TestItemKeepsThePintOfTheUserWhoTypedIt(t *testing.T) {
	f := newFixture(t)
	f.addItem("1 pint milk")
	f.partner.Region = "US"

	seenByPartner, err := f.service.GetList(f.ctx, f.partner, f.listID)

	require.NoError(t, err)
	assert.InDelta(t, 0.568, seenByPartner.Items[0].Figures.MassKg, 0.001)
}

func TestUpdateItemAcceptsUnitAbbreviation(t *testing.T) {
	f := newFixture(t)

	item := f.updateItem(f.addItem("rice 1 kg"), list.ItemUpdate{Quantity: new(300.0), Unit: new("g")})

	assert.Equal(t, quantity.Amount{Quantity: 300, Unit: quantity.Gram}, item.Amount)
}

func TestUpdateItemKeepsPackageSizeWhenOnlyQuantityChanges(t *testing.T) {
	f := newFixture(t)

	item := f.updateItem(f.addItem("2 (250 g) cans lentils"), list.ItemUpdate{Quantity: new(3.0), Unit: new("can")})

	assert.Equal(t, 0.75, item.Figures.MassKg)
}

func TestRenameMatchesFoodAgainAndDropsProduct(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("tofu")
	f.updateItem(key, list.ItemUpdate{ProductID: "tofu-block"})

	item := f.updateItem(key, list.ItemUpdate{Name: new("Lentils")})

	assert.Equal(t, lentils, item.Food.ID)
	assert.Empty(t, item.ProductID)
}

func TestCorrectionIsRememberedForThatUserOnly(t *testing.T) {
	f := newFixture(t)
	f.updateItem(f.addItem("dal mix"), list.ItemUpdate{FoodID: new(lentils)})

	f.addItem("Dal Mix 1 kg")
	_, err := f.service.AddItem(f.ctx, f.partner, f.listID, list.NewItem{ID: uuid.New(), Text: "dal mix"}, list.Write{})

	require.NoError(t, err)
	items := f.getList().Items
	assert.Equal(t, lentils, items[1].Food.ID)
	assert.Nil(t, items[2].Food)
}

func TestUpdateItemRejectsUnknownFood(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.UpdateItem(f.ctx, f.owner, f.addItem("rice"), list.ItemUpdate{FoodID: new("unicorn")}, list.Write{})

	assert.ErrorIs(t, err, list.ErrUnknownFood)
}

func TestItemLimitHoldsUnderConcurrentAdds(t *testing.T) {
	f := newFixture(t)
	f.fillList(290)

	counts := runConcurrently(50, func(int) error {
		_, err := f.service.AddItem(f.ctx, f.owner, f.listID, list.NewItem{ID: uuid.New(), Text: "rice"}, list.Write{})
		return err
	})

	assert.Equal(t, map[string]int{"": 10, "list_items_full": 40}, counts)
	assert.Len(t, f.getList().Items, 300)
}

func TestRestoreItemsRespectsItemLimit(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice")
	f.deleteItem(key, list.Write{})
	f.fillList(300)

	err := f.service.RestoreItems(f.ctx, f.owner, f.listID, []uuid.UUID{key.ItemID}, list.Write{})

	assert.ErrorIs(t, err, list.ErrTooManyItems)
	assert.Len(t, f.getList().Items, 300)
}

func TestAddItemRefusesIDFromAnotherList(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice")
	stranger := f.createUser()

	_, err := f.service.AddItem(f.ctx, stranger, f.createList(stranger), list.NewItem{ID: key.ItemID, Text: "tofu"}, list.Write{})

	assert.ErrorIs(t, err, list.ErrIDInUse)
	assert.Equal(t, "rice", f.getList().Items[0].Name)
}

func TestClearPurchasedKeepsItemUncheckedMeanwhile(t *testing.T) {
	f := newFixture(t)
	rice, milk := f.addItem("rice"), f.addItem("milk")
	f.setPurchased(rice, true)

	require.NoError(t, f.service.ClearPurchased(f.ctx, f.owner, f.listID, []uuid.UUID{rice.ItemID, milk.ItemID}, list.Write{}))

	items := f.getList().Items
	require.Len(t, items, 1)
	assert.Equal(t, "milk", items[0].Name)
}

func TestGetSuggestionsListsFrequentItemsBeforeCatalog(t *testing.T) {
	f := newFixture(t)
	for _, text := range []string{"tofu", "candles", "Tofu"} {
		f.addItem(text)
	}

	result, err := f.service.GetSuggestions(f.ctx, f.owner)

	require.NoError(t, err)
	var names []string
	for _, suggestion := range result.Suggestions {
		names = append(names, suggestion.Name)
	}
	assert.Equal(t, []string{"Tofu", "candles", "Ground beef", "Rice", "Lentils", "Milk", "Ground chicken", "Leek"}, names)
}

func TestAddItemRejectsTypedQuantityOfZero(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.AddItem(f.ctx, f.owner, f.listID, list.NewItem{ID: uuid.New(), Text: "rice 0 kg"}, list.Write{})

	assert.ErrorIs(t, err, list.ErrInvalidQuantity)
}

func TestUpdateItemRejectsInvisibleName(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.UpdateItem(f.ctx, f.owner, f.addItem("rice"), list.ItemUpdate{Name: new("\u200b")}, list.Write{})

	assert.ErrorIs(t, err, list.ErrInvalidItemName)
}
