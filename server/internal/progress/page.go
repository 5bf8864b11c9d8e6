package progress

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

// PageRequest selects Limit purchases after Cursor, which is empty for the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// purchaseKey orders purchases, newest first.
type purchaseKey struct {
	ID          uuid.UUID
	PurchasedAt time.Time
}

// findPurchaseIDs returns one page of the purchases that meet condition, and the next cursor or "".
// It reads the indexes only; callers then load the rows of that page.
func (s selection) findPurchaseIDs(condition string, request PageRequest) ([]uuid.UUID, string, error) {
	values := parameters{"limit": request.Limit + 1}
	if request.Cursor != "" {
		after, err := parseCursor(request.Cursor)
		if err != nil {
			return nil, "", err
		}
		condition += " AND purchased_at <= @afterTime AND (purchased_at, id) < (@afterTime, @afterID)"
		values["afterTime"], values["afterID"] = after.PurchasedAt, after.ID
	}
	var keys []purchaseKey
	err := s.scanRows(&keys, `
		SELECT id, purchased_at FROM `+s.getSource()+` WHERE purchased_at >= @start AND `+condition+`
		ORDER BY purchased_at DESC, id DESC LIMIT @limit`, values)
	if err != nil {
		return nil, "", fmt.Errorf("find purchase page: %w", err)
	}
	nextCursor := ""
	if len(keys) > request.Limit {
		keys = keys[:request.Limit]
		nextCursor = formatCursor(keys[len(keys)-1])
	}
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	return ids, nextCursor, nil
}

func formatCursor(key purchaseKey) string {
	return fmt.Sprintf("%d_%s", key.PurchasedAt.UnixMicro(), key.ID)
}

func parseCursor(cursor string) (purchaseKey, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	microseconds, errTime := strconv.ParseInt(timeText, 10, 64)
	id, errID := uuid.Parse(idText)
	purchasedAt := time.UnixMicro(microseconds).UTC()
	if errTime != nil || errID != nil || purchasedAt.Year() < 0 {
		return purchaseKey{}, ErrInvalidCursor
	}
	return purchaseKey{ID: id, PurchasedAt: purchasedAt}, nil
}
