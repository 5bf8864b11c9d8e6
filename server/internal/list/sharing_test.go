package list_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/list"
)

func (f *fixture) tryJoin(user account.User, code string) error {
	_, err := f.service.JoinList(f.ctx, user, code)
	return err
}

func TestCreateInviteUsesEightUnambiguousCharacters(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, f.createInviteCode())
}

func TestJoinListIgnoresCaseAndSpaces(t *testing.T) {
	f := newFixture(t)
	code := strings.ToLower(f.createInviteCode())

	assert.NoError(t, f.tryJoin(f.createUser(), " "+code[:4]+" "+code[4:]))
}

func TestJoinListAcceptsInviteForSevenDays(t *testing.T) {
	f := newFixture(t)
	firstCode, secondCode := f.createInviteCode(), f.createInviteCode()

	f.advanceClock(7*24*time.Hour - time.Second)
	assert.NoError(t, f.tryJoin(f.createUser(), firstCode))
	f.advanceClock(time.Second)
	assert.ErrorIs(t, f.tryJoin(f.createUser(), secondCode), list.ErrInviteExpired)
}

func TestJoinListByMemberLeavesInviteUnused(t *testing.T) {
	f := newFixture(t)
	code := f.createInviteCode()

	assert.ErrorIs(t, f.tryJoin(f.partner, code), list.ErrAlreadyMember)
	assert.NoError(t, f.tryJoin(f.createUser(), code))
}

func TestJoinListRejectsInviteToDeletedList(t *testing.T) {
	f := newFixture(t)
	code := f.createInviteCode()
	require.NoError(t, f.service.DeleteList(f.ctx, f.owner, f.listID))

	assert.ErrorIs(t, f.tryJoin(f.createUser(), code), list.ErrInviteNotFound)
}

func TestRemovedMemberCannotRejoinWithOwnInvite(t *testing.T) {
	f := newFixture(t)
	invite, err := f.service.CreateInvite(f.ctx, f.partner, f.listID)
	require.NoError(t, err)
	require.NoError(t, f.service.RemoveMember(f.ctx, f.owner, f.listID, f.partner.ID))

	assert.ErrorIs(t, f.tryJoin(f.partner, invite.Code), list.ErrInviteNotFound)
}

func TestFormerMemberCanJoinAgain(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.LeaveList(f.ctx, f.partner, f.listID))
	require.Len(t, f.getList().FormerMembers, 1)

	f.joinList(f.partner)

	assert.Len(t, f.getList().Members, 2)
	assert.Empty(t, f.getList().FormerMembers)
}

func TestJoinListAllowsTwentyFailuresAnHour(t *testing.T) {
	f := newFixture(t)
	user, code := f.createUser(), f.createInviteCode()
	for range 20 {
		require.ErrorIs(t, f.tryJoin(user, "UNKNOWN"), list.ErrInviteNotFound)
	}

	assert.ErrorIs(t, f.tryJoin(user, code), list.ErrTooManyInviteAttempts)
	f.advanceClock(time.Hour)
	assert.NoError(t, f.tryJoin(user, code))
}

func TestOnlyOneOfTwoConcurrentUsersRedeemsCode(t *testing.T) {
	f := newFixture(t)
	code, users := f.createInviteCode(), []account.User{f.createUser(), f.createUser()}

	counts := runConcurrently(2, func(index int) error { return f.tryJoin(users[index], code) })

	assert.Equal(t, map[string]int{"": 1, "invite_used": 1}, counts)
}

func TestMemberLimitHoldsUnderConcurrentJoins(t *testing.T) {
	f := newFixture(t)
	users, codes := make([]account.User, 50), make([]string, 50)
	for index := range users {
		users[index], codes[index] = f.createUser(), f.createInviteCode()
	}

	counts := runConcurrently(50, func(index int) error { return f.tryJoin(users[index], codes[index]) })

	assert.Equal(t, map[string]int{"": 8, "list_members_full": 42}, counts)
	assert.Len(t, f.getList().Members, 10)
}
