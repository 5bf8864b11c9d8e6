package list

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"hash/fnv"
	"strconv"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

// GetListETag returns the ETag that GetList would, in one indexed query.
func (s *Service) GetListETag(ctx context.Context, user account.User, listID uuid.UUID) (string, error) {
	var version int
	err := s.database.WithContext(ctx).Raw("SELECT lists.version "+memberListQuery, listID, user.ID).Row().Scan(&version)
	if errors.Is(err, sql.ErrNoRows) {
		return "", ErrListNotFound
	}
	if err != nil {
		return "", fmt.Errorf("get version of list %s: %w", listID, err)
	}
	return s.formatListETag(user, version), nil
}

func (s *Service) formatListETag(user account.User, version int) string {
	return s.formatETag(user, strconv.Itoa(version))
}

// formatETag combines state with the other inputs of a response: the user, their locale and the catalog.
func (s *Service) formatETag(user account.User, state string) string {
	hash := fnv.New64a()
	_, _ = fmt.Fprintln(hash, state, user.ID, user.Language, user.Region, s.getCatalogDigest())
	return fmt.Sprintf(`"%x"`, hash.Sum64())
}

// digestCatalog changes when a release changes any name, figure, text or swap.
func digestCatalog(foods *catalog.Catalog) string {
	hash := fnv.New64a()
	for _, food := range foods.ListFoods() {
		// Pointers are printed by value, since their addresses differ between instances.
		values := *food
		values.Agribalyse, values.Proxy, values.Family, values.Swaps = nil, nil, nil, nil
		_, _ = fmt.Fprintln(hash, values, food.Agribalyse, food.Proxy, food.Family)
		for _, swap := range food.Swaps {
			_, _ = fmt.Fprintln(hash, swap.Target.ID, swap.Ratio)
		}
	}
	return strconv.FormatUint(hash.Sum64(), 16)
}
