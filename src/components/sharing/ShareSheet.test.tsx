import { buildList, LIST_ID } from '@dev/fakes/lists';
import { buildListRoutes } from '@dev/testing/listSync';
import { renderWithProviders } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { ShareSheet } from './ShareSheet';

const invite = {
  code: 'K7PM4XQ2',
  listId: LIST_ID,
  expiresAt: '2026-01-08T00:00:00Z',
  usedBy: null,
};
const inviteRoute = { [`POST /lists/${LIST_ID}/invites`]: { body: invite } };

function buildPartner(index) {
  const id = `00000000-0000-4000-8000-00000000010${index}`;
  return { id, displayName: `Partner ${index}`, role: 'partner', joinedAt: '2026-01-02T00:00:00Z' };
}

function renderSheet({ partnerCount = 0, routes = inviteRoute, ...options } = {}) {
  const partners = Array.from({ length: partnerCount }, (_, index) => buildPartner(index));
  const list = buildList({ members: [...buildList().members, ...partners] });
  return renderWithProviders(<ShareSheet listId={LIST_ID} onClose={jest.fn()} />, {
    routes: { ...buildListRoutes(list), ...routes },
    ...options,
  });
}

describe('ShareSheet', () => {
  it('passes the link and the code to the system share sheet', async () => {
    const shareSheet = { shareText: jest.fn() };
    renderSheet({ services: { shareSheet } });
    await screen.findByLabelText('Invite code K 7 P M 4 X Q 2');

    fireEvent.press(screen.getByRole('button', { name: 'Send invite' }));

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/punnet:\/\/join\/K7PM4XQ2\s+Or enter the code K7PM4XQ2/),
    );
  });

  it('still lists the members when an invite needs a connection', async () => {
    renderSheet({ partnerCount: 1, routes: {} });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Partner 0')).toBeOnTheScreen();
  });

  it('offers no invite to a full list', async () => {
    renderSheet({ partnerCount: 9 });

    expect(await screen.findByText('This list is full: it has 10 members.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send invite' })).toBeNull();
  });

  it('does not let a partner remove a member', async () => {
    renderSheet({ partnerCount: 2, user: { id: buildPartner(0).id } });
    await screen.findByLabelText('Invite code K 7 P M 4 X Q 2');

    expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
  });
});
