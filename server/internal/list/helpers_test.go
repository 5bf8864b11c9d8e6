package list_test

import (
	"context"
	"errors"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/apperror"
	"punnet/server/internal/catalog"
	"punnet/server/internal/list"
	"punnet/server/internal/platform/postgres/postgrestest"
	"punnet/server/internal/quantity"
)

// In testdata/catalog, kg CO2e per kg is 30 for ground beef, 6 for ground chicken, 2 for rice and
// tofu, 1 for lentils and milk, and 0.5 for leeks. Beef swaps to the same mass of chicken or half
// of it in lentils, and chicken to lentils likewise. A package is 500 g.
const (
	beef    = "ground-beef"
	chicken = "ground-chicken"
	lentils = "dry-lentils"
)

const tolerance = 1e-9

var startTime = time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC)

type fakeClock struct{ now time.Time }

func (c *fakeClock) Now() time.Time { return c.now }

type fakeProducts map[string]list.Product

func (p fakeProducts) GetListProduct(_ context.Context, _ account.User, productID string) (list.Product, error) {
	return p[productID], nil
}

type discardNotifier struct{}

func (discardNotifier) NotifyListChanged(uuid.UUID)   {}
func (discardNotifier) NotifyAccessChanged(uuid.UUID) {}

// fixture is a list that owner shares with partner. Its helpers act as owner and require success.
type fixture struct {
	t        *testing.T
	ctx      context.Context
	database *gorm.DB
	clock    *fakeClock
	service  *list.Service
	owner    account.User
	partner  account.User
	listID   uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	foods, err := catalog.LoadFS(os.DirFS("testdata/catalog"))
	require.NoError(t, err)
	products := fakeProducts{
		"tofu-block": {Name: "Firm tofu", FoodID: "tofu", PackageSize: quantity.Size{Quantity: 400, Unit: quantity.Gram}},
		"beef-tray":  {Name: "Lean mince", FoodID: beef, PackageSize: quantity.Size{Quantity: 750, Unit: quantity.Gram}},
	}
	f := &fixture{t: t, ctx: t.Context(), database: postgrestest.NewDatabase(t), clock: &fakeClock{now: startTime}}
	f.service = list.NewService(f.database, f.clock, foods, products, discardNotifier{})
	f.owner, f.partner = f.createUser(), f.createUser()
	f.listID = f.createList(f.owner)
	f.joinList(f.partner)
	return f
}

func (f *fixture) createUser() account.User {
	user, err := account.NewService(f.database, f.clock).FindOrCreate(f.ctx, uuid.NewString()+"@example.com", account.InitialSettings{Region: "GB"})
	require.NoError(f.t, err)
	return user
}

func (f *fixture) createList(owner account.User) uuid.UUID {
	created, err := f.service.CreateList(f.ctx, owner, uuid.New(), "Weekly shop")
	require.NoError(f.t, err)
	return created.ID
}

func (f *fixture) createInviteCode() string {
	invite, err := f.service.CreateInvite(f.ctx, f.owner, f.listID)
	require.NoError(f.t, err)
	return invite.Code
}

func (f *fixture) joinList(user account.User) {
	_, err := f.service.JoinList(f.ctx, user, f.createInviteCode())
	require.NoError(f.t, err)
}

func (f *fixture) advanceClock(duration time.Duration) { f.clock.now = f.clock.now.Add(duration) }

// writeAt returns a write that was made offset after startTime.
func writeAt(offset time.Duration) list.Write {
	return list.Write{ChangedAt: new(startTime.Add(offset))}
}

func (f *fixture) addItem(text string) list.ItemKey {
	item, err := f.service.AddItem(f.ctx, f.owner, f.listID, list.NewItem{ID: uuid.New(), Text: text}, list.Write{})
	require.NoError(f.t, err)
	return list.ItemKey{ListID: f.listID, ItemID: item.ID}
}

// fillList adds itemCount unmatched items in one write.
func (f *fixture) fillList(itemCount int) {
	ingredients := make([]list.Ingredient, itemCount)
	for index := range ingredients {
		ingredients[index].Name = uuid.NewString()
	}
	f.addIngredients(ingredients...)
}

func (f *fixture) addIngredients(ingredients ...list.Ingredient) {
	_, err := f.service.AddIngredients(f.ctx, f.owner, f.listID, uuid.New(), ingredients)
	require.NoError(f.t, err)
}

func (f *fixture) updateItemAs(user account.User, key list.ItemKey, update list.ItemUpdate, write list.Write) list.Item {
	item, err := f.service.UpdateItem(f.ctx, user, key, update, write)
	require.NoError(f.t, err)
	return item
}

func (f *fixture) updateItem(key list.ItemKey, update list.ItemUpdate) list.Item {
	return f.updateItemAs(f.owner, key, update, list.Write{})
}

func (f *fixture) setPurchased(key list.ItemKey, isPurchased bool) {
	f.updateItem(key, list.ItemUpdate{Purchased: &isPurchased})
}

func (f *fixture) deleteItem(key list.ItemKey, write list.Write) {
	require.NoError(f.t, f.service.DeleteItem(f.ctx, f.owner, key, write))
}

func (f *fixture) mergeItem(target, source list.ItemKey) list.Item {
	item, err := f.service.MergeItem(f.ctx, f.owner, target, source.ItemID, list.Write{})
	require.NoError(f.t, err)
	return item
}

func (f *fixture) swapItem(key list.ItemKey, foodID string) list.Swap {
	swap, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, FoodID: foodID})
	require.NoError(f.t, err)
	return swap
}

func (f *fixture) getList() list.List {
	result, err := f.service.GetList(f.ctx, f.owner, f.listID)
	require.NoError(f.t, err)
	return result
}

func (f *fixture) analyseList() list.List {
	result, err := f.service.AnalyseList(f.ctx, f.owner, f.listID)
	require.NoError(f.t, err)
	return result
}

// purchase holds the figures of a purchase row, rounded to six places.
type purchase struct {
	Name       string
	MassKg     float64
	TotalKg    float64
	AvoidedKg  float64
	SwapsSumKg float64
}

// findPurchases reads source, a table or function call, oldest first.
func (f *fixture) findPurchases(source string, values ...any) []purchase {
	purchases := []purchase{}
	require.NoError(f.t, f.database.Raw(`
		SELECT name, mass_kg, total_co2_kg AS total_kg, round(avoided_co2_kg::numeric, 6) AS avoided_kg,
			(SELECT round(sum(co2_before_kg - co2_after_kg)::numeric, 6) FROM swaps WHERE purchase_id = purchase.id) AS swaps_sum_kg
		FROM `+source+` AS purchase ORDER BY purchased_at, name`, values...).Find(&purchases).Error)
	return purchases
}

func (f *fixture) getPurchases() []purchase { return f.findPurchases("purchases") }

func (f *fixture) getHouseholdPurchases(viewer account.User) []purchase {
	return f.findPurchases("household_purchases(?)", viewer.ID)
}

// newPurchase returns the expected figures, in which the swaps sum to the avoided amount.
func newPurchase(name string, massKg, totalKg, avoidedKg float64) purchase {
	return purchase{Name: name, MassKg: massKg, TotalKg: totalKg, AvoidedKg: avoidedKg, SwapsSumKg: avoidedKg}
}

func (f *fixture) countRows(table string) int64 {
	var rowCount int64
	require.NoError(f.t, f.database.Table(table).Count(&rowCount).Error)
	return rowCount
}

// runConcurrently returns how many calls ended with each error code, with "" for success.
func runConcurrently(callCount int, call func(index int) error) map[string]int {
	errs := make([]error, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { errs[index] = call(index) })
	}
	group.Wait()
	countsByCode := map[string]int{}
	for _, err := range errs {
		code := ""
		if appError, ok := errors.AsType[*apperror.Error](err); ok {
			code = appError.Code
		} else if err != nil {
			code = err.Error()
		}
		countsByCode[code]++
	}
	return countsByCode
}
