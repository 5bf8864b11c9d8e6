package sample

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/list"
)

const historyWeekCount = 18

// habit is an item that the sample household buys every weekInterval weeks, starting in week firstWeek.
type habit struct {
	text         string
	weekInterval int
	firstWeek    int
	// isPartners is true if the partner buys the item, on a separate trip.
	isPartners bool
	// swapFoodID replaces the item from week swapWeek on.
	swapFoodID string
	swapWeek   int
}

var habits = []habit{
	{text: "Bananas 1 kg", weekInterval: 1},
	{text: "Tomatoes 750 g", weekInterval: 1},
	{text: "Apples 1 kg", weekInterval: 2},
	{text: "Carrots 1 kg", weekInterval: 3, firstWeek: 1},
	{text: "Broccoli 500 g", weekInterval: 2, firstWeek: 1},
	{text: "Potatoes 2 kg", weekInterval: 3},
	{text: "Spaghetti 500 g", weekInterval: 2},
	{text: "Rice 1 kg", weekInterval: 4, firstWeek: 2},
	{text: "12 Eggs", weekInterval: 2, firstWeek: 1},
	{text: "Coffee 340 g", weekInterval: 3, firstWeek: 1},
	{text: "Dark chocolate 100 g", weekInterval: 3},
	{text: "Chicken thighs 900 g", weekInterval: 1},
	{text: "Pork sausages 600 g", weekInterval: 2},
	{text: "Shrimp 400 g", weekInterval: 2, firstWeek: 1},
	{text: "Orange juice 2 L", weekInterval: 1},
	{text: "Dish soap", weekInterval: 5, firstWeek: 1},
	{text: "Steak 250 g", weekInterval: 4, firstWeek: 2},
	{text: "Lamb chops 300 g", weekInterval: 5},
	{text: "Butter 250 g", weekInterval: 2, firstWeek: 1, swapFoodID: "margarine", swapWeek: 13},
	{text: "Milk 2 L", weekInterval: 1, swapFoodID: "oat-milk", swapWeek: 5},
	{text: "Ground beef 300 g", weekInterval: 2, swapFoodID: "ground-chicken", swapWeek: 8},
	{text: "Ground beef 400 g", weekInterval: 2, firstWeek: 1, swapFoodID: "dry-lentils", swapWeek: 13},
	{text: "Bread", weekInterval: 1, isPartners: true},
	{text: "Greek yogurt 650 g", weekInterval: 2, isPartners: true},
	{text: "Cheddar 400 g", weekInterval: 1, isPartners: true},
	{text: "Salmon 400 g", weekInterval: 3, firstWeek: 2, isPartners: true},
	{text: "Tofu 400 g", weekInterval: 2, firstWeek: 9, isPartners: true},
	{text: "Spinach 200 g", weekInterval: 1, firstWeek: 11, isPartners: true},
	{text: "Beef burgers 450 g", weekInterval: 3, firstWeek: 2, isPartners: true, swapFoodID: "veggie-burger", swapWeek: 11},
}

// seedProgress replays four months of weekly shopping on a shared list. It then
// deletes the list, which keeps the purchases in Progress.
func (s *seeder) seedProgress(ctx context.Context) error {
	lastTripTime := s.clock.Now().Add(-2 * time.Hour)
	firstTripTime := lastTripTime.AddDate(0, 0, -7*(historyWeekCount-1))
	s.clock.Set(firstTripTime.AddDate(0, 0, -7))
	listID, err := s.createHistoryList(ctx)
	if err != nil {
		return err
	}
	for week := range historyWeekCount {
		for index, habit := range habits {
			if week < habit.firstWeek || (week-habit.firstWeek)%habit.weekInterval != 0 {
				continue
			}
			buyer, purchaseTime := s.shopper, firstTripTime.AddDate(0, 0, 7*week).Add(time.Duration(index)*time.Minute)
			if habit.isPartners {
				buyer, purchaseTime = s.partner, purchaseTime.AddDate(0, 0, -3)
			}
			s.clock.Set(purchaseTime)
			if err := s.buyHabit(ctx, buyer, listID, habit, week); err != nil {
				return fmt.Errorf("buy %q in week %d: %w", habit.text, week, err)
			}
		}
	}
	s.clock.Reset()
	return s.app.Lists.DeleteList(ctx, s.shopper, listID)
}

func (s *seeder) createHistoryList(ctx context.Context) (uuid.UUID, error) {
	listID := uuid.New()
	if _, err := s.app.Lists.CreateList(ctx, s.shopper, listID, "Groceries"); err != nil {
		return uuid.Nil, err
	}
	invite, err := s.app.Lists.CreateInvite(ctx, s.shopper, listID)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = s.app.Lists.JoinList(ctx, s.partner, invite.Code)
	return listID, err
}

func (s *seeder) buyHabit(ctx context.Context, buyer account.User, listID uuid.UUID, habit habit, week int) error {
	lists, key := s.app.Lists, list.ItemKey{ListID: listID, ItemID: uuid.New()}
	if _, err := lists.AddItem(ctx, buyer, listID, list.NewItem{ID: key.ItemID, Text: habit.text}, list.Write{}); err != nil {
		return err
	}
	if habit.swapFoodID != "" && week >= habit.swapWeek {
		if _, err := lists.CreateSwap(ctx, buyer, listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, FoodID: habit.swapFoodID}); err != nil {
			return err
		}
	}
	_, err := lists.UpdateItem(ctx, buyer, key, list.ItemUpdate{Purchased: new(true)}, list.Write{})
	return err
}
