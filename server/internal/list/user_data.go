package list

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
)

const (
	// expiredInviteRetention is how long an old code still gets "Invite expired" rather than "unknown".
	expiredInviteRetention = 90 * 24 * time.Hour
	// replayRetention is how long an offline queue can wait and still be applied exactly once.
	// It is longer than a session's idle timeout.
	replayRetention = 365 * 24 * time.Hour
)

// DeleteUserData deletes what the foreign keys would leave behind. Call it in tx,
// the transaction that then deletes the user's row.
//
// The user's purchases on other people's lists stay without their identity, and
// partners keep their own purchases and savings from the user's lists.
func (s *Service) DeleteUserData(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	tx = tx.WithContext(ctx)
	// This also locks the user's lists until the commit.
	if err := incrementListVersions(tx, userID); err != nil {
		return err
	}
	const ownedListIDs = "(SELECT id FROM lists WHERE owner_id = @user)"
	return executeStatements(tx, []string{
		"DELETE FROM purchases WHERE list_id IN " + ownedListIDs + " AND (user_id = @user OR user_id IS NULL)",
		"DELETE FROM purchases WHERE user_id = @user AND list_id IS NULL",
		"DELETE FROM swaps WHERE list_id IN " + ownedListIDs + " AND purchase_id IS NULL",
	}, sql.Named("user", userID))
}

// DeleteExpired deletes old invites, mutation ids, revisions and tombstones, and the items of long-deleted lists.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	return executeStatements(s.database.WithContext(ctx), []string{
		"DELETE FROM invites WHERE expires_at < @inviteCutoff",
		"DELETE FROM list_mutations WHERE created_at < @replayCutoff",
		"DELETE FROM item_revisions WHERE replaced_at < @replayCutoff",
		"DELETE FROM list_items WHERE is_deleted AND deleted_changed_at < @replayCutoff",
		"DELETE FROM list_items WHERE list_id IN (SELECT id FROM lists WHERE deleted_at < @replayCutoff)",
		"DELETE FROM swaps WHERE purchase_id IS NULL AND (item_id IS NULL OR removed_at < @replayCutoff)",
	}, sql.Named("inviteCutoff", now.Add(-expiredInviteRetention)), sql.Named("replayCutoff", now.Add(-replayRetention)))
}

func executeStatements(tx *gorm.DB, statements []string, values ...any) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, values...).Error; err != nil {
			return fmt.Errorf("execute %q: %w", statement, err)
		}
	}
	return nil
}

// exportQuery builds the export as one JSON object. It names no other user.
const exportQuery = `
	SELECT json_build_object(
		'lists', ARRAY(
			SELECT json_build_object(
				'id', lists.id, 'name', lists.name, 'isOwner', lists.owner_id = @user, 'joinedAt', list_members.joined_at,
				'items', ARRAY(
					SELECT json_build_object(
						'name', name, 'quantity', nullif(quantity, 0), 'unit', nullif(unit, ''), 'foodId', nullif(food_id, ''),
						'productId', nullif(product_id, ''), 'purchasedAt', purchased_at, 'createdAt', created_at)
					FROM list_items WHERE list_id = lists.id AND NOT is_deleted ORDER BY sequence))
			FROM lists JOIN list_members ON list_members.list_id = lists.id
			WHERE list_members.user_id = @user AND list_members.left_at IS NULL AND lists.deleted_at IS NULL
			ORDER BY lists.created_at),
		'purchases', ARRAY(
			SELECT json_build_object(
				'name', name, 'quantity', quantity, 'unit', unit, 'foodId', food_id, 'grade', grade, 'massKg', mass_kg,
				'totalCo2Kg', total_co2_kg, 'avoidedCo2Kg', avoided_co2_kg, 'purchasedAt', purchased_at)
			FROM purchases WHERE user_id = @user ORDER BY purchased_at),
		'swaps', ARRAY(
			SELECT json_build_object(
				'fromName', from_name, 'toName', to_name, 'co2BeforeKg', co2_before_kg, 'co2AfterKg', co2_after_kg,
				'isPurchased', purchase_id IS NOT NULL, 'createdAt', created_at)
			FROM swaps WHERE user_id = @user AND removed_at IS NULL ORDER BY sequence),
		'foodCorrections', ARRAY(
			SELECT json_build_object('name', name_key, 'foodId', food_id)
			FROM food_corrections WHERE user_id = @user ORDER BY name_key),
		'hiddenSwaps', ARRAY(
			SELECT json_build_object('fromFoodId', from_food_id, 'toFoodId', to_food_id)
			FROM hidden_swaps WHERE user_id = @user ORDER BY created_at)
	)`

// ExportUserData returns the user's lists, purchases, swaps, corrections and hidden swaps as a JSON object.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	var encoded []byte
	if err := s.database.WithContext(ctx).Raw(exportQuery, sql.Named("user", user.ID)).Row().Scan(&encoded); err != nil {
		return nil, fmt.Errorf("export list data: %w", err)
	}
	return json.RawMessage(encoded), nil
}
