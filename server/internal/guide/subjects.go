package guide

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
)

const maxSuggestionCount = 8

// Subject is the food that a guide is about. A topic's typical food carries the topic's name.
type Subject struct {
	Food  *catalog.Food
	Title string
}

// Suggestion is a subject to offer to the user.
type Suggestion struct {
	Subject
	IsFromLists bool
}

func (s *Service) buildSubject(food *catalog.Food, userLocale locale.Locale) Subject {
	if topic := s.knowledge.FindTopicOfFood(food); topic != nil && topic.TypicalFoodID == food.ID {
		return Subject{Food: food, Title: topic.GetName(userLocale)}
	}
	return Subject{Food: food, Title: food.GetName(userLocale)}
}

// resolveQuery returns the food that query names, or nil. The matcher decides first, because
// it knows the user's region: "chips" and "raisin" name different foods in different locales.
func (s *Service) resolveQuery(query string, userLocale locale.Locale) *catalog.Food {
	food := footprint.EstimateText(s.catalog, query, userLocale).Food
	topic := s.knowledge.FindTopicByName(query)
	if topic != nil && (food == nil || s.knowledge.FindTopicOfFood(food) == topic || !hasName(food, query, userLocale)) {
		return s.catalog.GetFood(topic.TypicalFoodID)
	}
	return food
}

func hasName(food *catalog.Food, name string, userLocale locale.Locale) bool {
	key := catalog.NormalizeName(name)
	return slices.ContainsFunc(food.ListNames(userLocale), func(foodName string) bool { return catalog.NormalizeName(foodName) == key })
}

// ListSuggestions returns the subjects nearest to query. For an empty query it
// returns the subjects on the user's lists, then every other topic.
func (s *Service) ListSuggestions(ctx context.Context, user account.User, query string) ([]Suggestion, error) {
	userLocale := user.GetLocale()
	if strings.TrimSpace(query) != "" {
		suggestions := s.appendSuggestions(nil, s.searchFoods(query, userLocale), userLocale, false)
		return suggestions[:min(len(suggestions), maxSuggestionCount)], nil
	}
	listedFoods, err := s.findListedFoods(ctx, user)
	if err != nil {
		return nil, err
	}
	suggestions := s.appendSuggestions(nil, listedFoods, userLocale, true)
	suggestions = suggestions[:min(len(suggestions), maxSuggestionCount)]
	return s.appendSuggestions(suggestions, s.findTopicFoods("", userLocale), userLocale, false), nil
}

func (s *Service) appendSuggestions(suggestions []Suggestion, foods []*catalog.Food, userLocale locale.Locale, isFromLists bool) []Suggestion {
	for _, food := range foods {
		if food != nil && !slices.ContainsFunc(suggestions, func(other Suggestion) bool { return other.Food == food }) {
			suggestions = append(suggestions, Suggestion{Subject: s.buildSubject(food, userLocale), IsFromLists: isFromLists})
		}
	}
	return suggestions
}

func (s *Service) searchFoods(query string, userLocale locale.Locale) []*catalog.Food {
	foods := slices.Concat(s.findTopicFoods(query, userLocale), s.catalog.Search(query, userLocale, maxSuggestionCount))
	if len(foods) > 0 {
		return foods
	}
	nearestFoods := s.catalog.FindNearest(query, userLocale, maxSuggestionCount)
	return append([]*catalog.Food{s.resolveQuery(query, userLocale)}, s.replaceWithTypicalFoods(nearestFoods)...)
}

// findTopicFoods returns the typical food of each topic whose name starts with prefix.
func (s *Service) findTopicFoods(prefix string, userLocale locale.Locale) []*catalog.Food {
	key := catalog.NormalizeName(prefix)
	var foods []*catalog.Food
	for _, topic := range s.knowledge.Topics {
		if strings.HasPrefix(catalog.NormalizeName(topic.GetName(userLocale)), key) {
			foods = append(foods, s.catalog.GetFood(topic.TypicalFoodID))
		}
	}
	return foods
}

// findListedFoods returns the foods on the user's lists, most often listed first.
func (s *Service) findListedFoods(ctx context.Context, user account.User) ([]*catalog.Food, error) {
	var foodIDs []string
	err := s.database.WithContext(ctx).Raw(`
		SELECT list_items.food_id
		FROM list_members
		JOIN lists ON lists.id = list_members.list_id AND lists.deleted_at IS NULL
		JOIN list_items ON list_items.list_id = lists.id AND NOT list_items.is_deleted
		WHERE list_members.user_id = ? AND list_members.left_at IS NULL AND list_items.food_id IS NOT NULL
		GROUP BY list_items.food_id
		ORDER BY count(*) DESC, max(list_items.sequence) DESC
		LIMIT ?`, user.ID, 4*maxSuggestionCount).Scan(&foodIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find listed foods: %w", err)
	}
	var foods []*catalog.Food
	for _, foodID := range foodIDs {
		if food := s.catalog.GetFood(foodID); food != nil {
			foods = append(foods, food)
		}
	}
	return s.replaceWithTypicalFoods(foods), nil
}

func (s *Service) replaceWithTypicalFoods(foods []*catalog.Food) []*catalog.Food {
	replaced := slices.Clone(foods)
	for index, food := range foods {
		if topic := s.knowledge.FindTopicOfFood(food); topic != nil {
			replaced[index] = s.catalog.GetFood(topic.TypicalFoodID)
		}
	}
	return replaced
}
