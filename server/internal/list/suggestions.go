package list

import (
	"context"
	"fmt"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

const (
	// suggestionSourceItemCount is how many of the user's latest items the suggestions are drawn from.
	suggestionSourceItemCount = 2000
	maxEarlierSuggestionCount = 300
)

// Suggestion is a name to offer while the user types an item.
type Suggestion struct {
	Name string
	// Food is nil for an earlier item that matches no food.
	Food          *catalog.Food
	IsEarlierItem bool
}

// Suggestions holds the user's earlier items, most frequent first, then the catalog's other names.
type Suggestions struct {
	Suggestions []Suggestion
	ETag        string
}

// SearchFoods returns up to limit foods for the food picker, best match first.
func (s *Service) SearchFoods(user account.User, query string, limit int) []*catalog.Food {
	return s.foods.Search(normalizeText(query), user.GetLocale(), limit)
}

// GetSuggestions returns every name to suggest, so that the app can filter them offline.
// It omits the lists that the user left, whose members can still rename the items.
func (s *Service) GetSuggestions(ctx context.Context, user account.User) (Suggestions, error) {
	var earlierItems []struct{ Name, FoodID string }
	err := s.database.WithContext(ctx).Raw(`
		SELECT (array_agg(name ORDER BY sequence DESC))[1] AS name, (array_agg(food_id ORDER BY sequence DESC))[1] AS food_id
		FROM (
			SELECT name, food_id, sequence FROM list_items
			WHERE added_by = ? AND list_id NOT IN (SELECT list_id FROM list_members WHERE user_id = ? AND left_at IS NOT NULL)
			ORDER BY sequence DESC LIMIT ?
		) AS latest
		GROUP BY lower(name)
		ORDER BY count(*) DESC, max(sequence) DESC
		LIMIT ?`, user.ID, user.ID, suggestionSourceItemCount, maxEarlierSuggestionCount).Find(&earlierItems).Error
	if err != nil {
		return Suggestions{}, fmt.Errorf("find earlier items: %w", err)
	}
	result := Suggestions{ETag: s.formatETag(user, fmt.Sprintf("%q", earlierItems))}
	earlierKeys, earlierFoodIDs := map[string]bool{}, map[string]bool{}
	for _, item := range earlierItems {
		if key := getNameKey(item.Name); !earlierKeys[key] {
			earlierKeys[key], earlierFoodIDs[item.FoodID] = true, true
			result.Suggestions = append(result.Suggestions, Suggestion{Name: item.Name, Food: s.foods.GetFood(item.FoodID), IsEarlierItem: true})
		}
	}
	for _, food := range s.foods.ListFoods() {
		// Checking the id first avoids normalizing every name in the catalog.
		if name := food.GetName(user.GetLocale()); !earlierFoodIDs[food.ID] || !earlierKeys[getNameKey(name)] {
			result.Suggestions = append(result.Suggestions, Suggestion{Name: name, Food: food})
		}
	}
	return result, nil
}
