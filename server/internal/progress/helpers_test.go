package progress_test

import (
	"math"
	"testing"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

// The expected values are computed from these intensities, in kg CO2e per kg:
// beef mince 35.714 (F), ground chicken 5.573 (D), rice 2.015 (B), dry lentils 0.582 (A), apples 0.342 (A).
// A swap replaces 1 kg of beef mince with 1 kg of ground chicken or 500 g of dry lentils.

// newServer returns a server whose clock stands at Wednesday 15 April 2026, 12:00 UTC.
func newServer(t *testing.T) *apitest.Server {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(parseTime("2026-04-15T12:00:00Z"))
	return server
}

func parseTime(text string) time.Time {
	parsed, err := time.Parse(time.RFC3339Nano, text)
	if err != nil {
		panic(err)
	}
	return parsed
}

// shopper is a user with the list that their helpers write to.
type shopper struct {
	*apitest.Client
	listPath string
}

func newShopper(server *apitest.Server, name string) shopper {
	return newShopperWithSettings(server, account.InitialSettings{DisplayName: name, Region: "CA", TimeZone: "UTC"})
}

func newShopperWithSettings(server *apitest.Server, settings account.InitialSettings) shopper {
	return shopper{Client: server.SignInWithSettings(uuid.NewString()+"@punnet.example", settings)}.createList()
}

// newHousehold returns the owner Maya and the partner Sam of one list.
func newHousehold(server *apitest.Server) (owner, partner shopper) {
	owner = newShopper(server, "Maya")
	return owner, newShopper(server, "Sam").joinList(owner)
}

func (s shopper) createList() shopper {
	id := uuid.NewString()
	s.Post("/lists", apitest.JSON{"id": id, "name": "Weekly shop"}).RequireSuccess()
	return shopper{s.Client, "/lists/" + id}
}

func (s shopper) joinList(owner shopper) shopper {
	invite := apitest.Decode[generated.Invite](owner.Post(owner.listPath+"/invites", nil))
	s.Post("/invites/"+invite.Code+"/join", nil).RequireSuccess()
	return shopper{s.Client, owner.listPath}
}

func (s shopper) addItem(text string) uuid.UUID {
	itemID := uuid.New()
	s.Post(s.listPath+"/items", apitest.JSON{"id": itemID, "text": text}).RequireSuccess()
	return itemID
}

func (s shopper) updateItem(itemID uuid.UUID, fields apitest.JSON) {
	s.Patch(s.listPath+"/items/"+itemID.String(), fields).RequireSuccess()
}

func (s shopper) checkItem(itemID uuid.UUID) {
	s.updateItem(itemID, apitest.JSON{"purchased": true})
}

func (s shopper) swapItem(itemID uuid.UUID, foodID string) {
	s.Post(s.listPath+"/swaps", apitest.JSON{"id": uuid.New(), "itemId": itemID, "foodId": foodID}).RequireSuccess()
}

// addSwappedBeef adds 1 kg of beef mince and swaps it for lentils, which saves 35.42 kg.
func (s shopper) addSwappedBeef() uuid.UUID {
	itemID := s.addItem("beef mince 1 kg")
	s.swapItem(itemID, "dry-lentils")
	return itemID
}

func (s shopper) buyItems(texts ...string) {
	for _, text := range texts {
		s.checkItem(s.addItem(text))
	}
}

func (s shopper) buyItemAt(text, purchasedAt string) {
	s.updateItem(s.addItem(text), apitest.JSON{"purchased": true, "changedAt": purchasedAt})
}

func (s shopper) getProgress(scope, days string) generated.Progress {
	return apitest.Decode[generated.Progress](s.Get("/progress?scope=" + scope + "&days=" + days))
}

// figures holds kg CO2e, rounded to two decimal places.
type figures struct{ footprintKg, avoidedKg float64 }

func (s shopper) getFigures(scope string) figures {
	progress := s.getProgress(scope, "30")
	return figures{roundKg(progress.TotalFootprintKg), roundKg(progress.Co2AvoidedKg)}
}

func (s shopper) listPurchases(query string) generated.PurchasePage {
	return apitest.Decode[generated.PurchasePage](s.Get("/progress/purchases?" + query))
}

func roundKg(kg float64) float64 { return math.Round(kg*100) / 100 }

func mapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := []To{}
	for _, value := range values {
		converted = append(converted, convert(value))
	}
	return converted
}
