package sample

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/list"
)

type sampleList struct {
	name string
	age  time.Duration
	// A list with partnerItems is shared with the sample partner.
	items, partnerItems []string
	// purchasedItems are added by the shopper and checked off.
	purchasedItems []string
}

var sampleLists = []sampleList{
	{
		name: "Sunday brunch", age: 72 * time.Hour,
		items:        []string{"4 Croissants", "6 Eggs", "Blueberries 250 g", "Ground coffee 250 g", "Orange juice 1 L"},
		partnerItems: []string{"Smoked salmon 150 g", "Cream cheese 200 g", "Maple syrup 250 ml"},
	},
	{
		name: "Farmers’ market", age: 48 * time.Hour,
		items: []string{"Carrots 1 kg", "6 Apples", "Broccoli 500 g", "Strawberries 500 g", "3 Leeks", "Potatoes 2 kg", "Kale 200 g"},
	},
	{
		name: "Taco night", age: 24 * time.Hour,
		items:        []string{"3 Avocados", "2 cans Black beans", "8 Tortillas", "2 Bell peppers"},
		partnerItems: []string{"2 Limes", "Salsa 300 g"},
	},
	{
		name: "Weekly shop", age: time.Hour,
		items:          []string{"Tomatoes 1 kg", "Bananas 1 kg", "Chicken thighs 600 g", "Cheddar 400 g", "Butter 250 g"},
		partnerItems:   []string{"Ground beef 500 g", "Rice 1 kg"},
		purchasedItems: []string{"Oat milk 1 L", "Pasta 500 g"},
	},
}

func (s *seeder) seedLists(ctx context.Context) error {
	now := s.clock.Now()
	for _, sample := range sampleLists {
		s.clock.Set(now.Add(-sample.age))
		if err := s.seedList(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedList(ctx context.Context, sample sampleList) error {
	lists, listID := s.app.Lists, uuid.New()
	if _, err := lists.CreateList(ctx, s.shopper, listID, sample.name); err != nil {
		return err
	}
	if len(sample.partnerItems) > 0 {
		if err := s.inviteSamplePartner(ctx, listID); err != nil {
			return err
		}
	}
	for _, text := range sample.partnerItems {
		if _, err := lists.AddItem(ctx, s.partner, listID, list.NewItem{ID: uuid.New(), Text: text}, list.Write{}); err != nil {
			return err
		}
	}
	for index, text := range slices.Concat(sample.items, sample.purchasedItems) {
		key := list.ItemKey{ListID: listID, ItemID: uuid.New()}
		_, err := lists.AddItem(ctx, s.shopper, listID, list.NewItem{ID: key.ItemID, Text: text}, list.Write{})
		if err == nil && index >= len(sample.items) {
			_, err = lists.UpdateItem(ctx, s.shopper, key, list.ItemUpdate{Purchased: new(true)}, list.Write{})
		}
		if err != nil {
			return err
		}
	}
	_, err := lists.AnalyseList(ctx, s.shopper, listID)
	return err
}

func (s *seeder) inviteSamplePartner(ctx context.Context, listID uuid.UUID) error {
	invite, err := s.app.Lists.CreateInvite(ctx, s.shopper, listID)
	if err == nil {
		_, err = s.app.Lists.JoinList(ctx, s.partner, invite.Code)
	}
	return err
}
