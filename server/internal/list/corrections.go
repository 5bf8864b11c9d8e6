package list

import (
	"fmt"

	"punnet/server/internal/footprint"
	"punnet/server/internal/quantity"
)

// matchFoodID returns the food that the user last chose for the item's name, else the catalog's match, else "".
func (m *mutation) matchFoodID(item content) (string, error) {
	var correctedIDs []string
	err := m.tx.Raw("SELECT coalesce(food_id, '') FROM food_corrections WHERE user_id = ? AND name_key = ?",
		m.user.ID, getNameKey(item.Name)).Scan(&correctedIDs).Error
	if err != nil {
		return "", fmt.Errorf("find food correction: %w", err)
	}
	if len(correctedIDs) > 0 && m.service.validateFoodID(correctedIDs[0]) == nil {
		return correctedIDs[0], nil
	}
	line := quantity.Line{Name: item.Name, Amount: item.getAmount()}
	if food := footprint.MatchListItem(m.service.foods, line, m.user.GetLocale()); food != nil {
		return food.ID, nil
	}
	return "", nil
}

func (m *mutation) saveCorrection(name, foodID string) error {
	err := m.tx.Exec(`
		INSERT INTO food_corrections (user_id, name_key, food_id) VALUES (?, ?, ?)
		ON CONFLICT (user_id, name_key) DO UPDATE SET food_id = excluded.food_id`,
		m.user.ID, getNameKey(name), toNullable(foodID)).Error
	if err != nil {
		return fmt.Errorf("save food correction: %w", err)
	}
	return nil
}
