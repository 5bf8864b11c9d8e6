package list

import (
	"context"
	"crypto/rand"
	"errors"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/ratelimit"
)

const (
	inviteCodeLength = 8
	// inviteAlphabet omits 0, 1, I, L and O, which are easy to confuse.
	inviteAlphabet     = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteLifetime     = 7 * 24 * time.Hour
	maxFailedJoinCount = 20
)

var failedJoinRule = ratelimit.Rule{
	Name: "failed_join", MaxCount: maxFailedJoinCount, Window: time.Hour, Error: ErrTooManyInviteAttempts,
}

// Invite is a single-use code that makes its holder a member of a list.
type Invite struct {
	Code      string
	ListID    uuid.UUID
	ExpiresAt time.Time
}

// CreateInvite creates an invite to a list that user is a member of.
func (s *Service) CreateInvite(ctx context.Context, user account.User, listID uuid.UUID) (Invite, error) {
	var invite inviteRow
	err := s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error {
		for {
			invite = inviteRow{Code: generateInviteCode(), ListID: listID, CreatedBy: user.ID, ExpiresAt: m.now.Add(inviteLifetime)}
			result := m.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&invite)
			if result.Error != nil || result.RowsAffected == 1 {
				return result.Error
			}
		}
	})
	if err != nil {
		return Invite{}, err
	}
	return Invite{Code: invite.Code, ListID: listID, ExpiresAt: invite.ExpiresAt}, nil
}

// generateInviteCode draws by rejection, so that every character is equally likely.
func generateInviteCode() string {
	code := make([]byte, 0, inviteCodeLength)
	for len(code) < inviteCodeLength {
		var random [1]byte
		_, _ = rand.Read(random[:]) // It never returns an error.
		if index := int(random[0] % 32); index < len(inviteAlphabet) {
			code = append(code, inviteAlphabet[index])
		}
	}
	return string(code)
}

// normalizeInviteCode keeps the letters and digits of code, in upper case.
func normalizeInviteCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, code)
}

// JoinList redeems an invite code, whose case, spaces and hyphens are ignored.
func (s *Service) JoinList(ctx context.Context, user account.User, code string) (List, error) {
	if err := s.limiter.Consume(ctx, failedJoinRule, user.ID.String()); err != nil {
		return List{}, err
	}
	var listID uuid.UUID
	err := s.runMutation(ctx, user, Write{}, func(m *mutation) error {
		err := m.redeemInvite(normalizeInviteCode(code))
		listID = m.list.ID
		return err
	})
	if err != nil {
		return List{}, err
	}
	if err := s.limiter.Refund(ctx, failedJoinRule, user.ID.String()); err != nil {
		return List{}, err
	}
	return s.GetList(ctx, user, listID)
}

func (m *mutation) redeemInvite(code string) error {
	err := m.lockList("SELECT * FROM lists WHERE deleted_at IS NULL AND id = (SELECT list_id FROM invites WHERE code = ?)", code)
	if errors.Is(err, ErrListNotFound) {
		return ErrInviteNotFound
	}
	if err != nil {
		return err
	}
	// The invite is read after the lock is taken, so that only one of two concurrent users finds it unused.
	var invite inviteRow
	if err := takeRow(m.tx.Where("code = ?", code), &invite, ErrInviteNotFound); err != nil {
		return err
	}
	members, err := findMembers(m.tx, m.list.ID)
	if err != nil {
		return err
	}
	members = slices.DeleteFunc(members, func(member Member) bool { return !member.isCurrent() })
	switch {
	case slices.ContainsFunc(members, func(member Member) bool { return member.UserID == m.user.ID }):
		return ErrAlreadyMember
	case invite.UsedAt != nil:
		return ErrInviteUsed
	case !m.now.Before(invite.ExpiresAt):
		return ErrInviteExpired
	case len(members) >= MaxMemberCount:
		return ErrTooManyMembers
	}
	invite.UsedAt, invite.UsedBy = &m.now, &m.user.ID
	m.isChanged = true
	if err := m.tx.Save(&invite).Error; err != nil {
		return err
	}
	return addMember(m.tx, m.list.ID, m.user.ID, m.now)
}
