import { buildUser } from '@dev/fakes/user';
import { renderWithProviders } from '@dev/testing/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useSessionStore } from '@/stores/session';

import { ProviderButtons } from './ProviderButtons';

function buildClient(provider, credential) {
  return {
    provider,
    Button: ({ onPress }) => <Button label={provider} onPress={onPress} />,
    requestCredential: jest.fn(async () => credential),
  };
}

function renderButtons(clients, signInResponse = {}) {
  return renderWithProviders(<ProviderButtons />, {
    user: null,
    services: { identity: { clients } },
    routes: {
      'GET /auth/providers': { body: { providers: ['google'] } },
      'POST /auth/nonce': { body: { nonce: 'nonce-1' } },
      'POST /auth/google': signInResponse,
    },
  });
}

it('hides a provider that the server has not configured', async () => {
  renderButtons([buildClient('apple', null), buildClient('google', null)]);

  await screen.findByRole('button', { name: 'google' });

  expect(screen.queryByRole('button', { name: 'apple' })).toBeNull();
});

it('starts a session with a token that carries the server nonce', async () => {
  const client = buildClient('google', { identityToken: 'token' });
  renderButtons([client], { body: { session: { token: 'session-1', user: buildUser() } } });

  await userEvent.press(await screen.findByRole('button', { name: 'google' }));

  await waitFor(() => expect(useSessionStore.getState().token).toBe('session-1'));
  expect(client.requestCredential).toHaveBeenCalledWith('nonce-1');
});

it('shows no error when the user cancels', async () => {
  const client = buildClient('google', null);
  renderButtons([client], { status: 500, body: { code: 'failed', message: 'Failed' } });

  await userEvent.press(await screen.findByRole('button', { name: 'google' }));

  await waitFor(() => expect(client.requestCredential).toHaveBeenCalled());
  expect(await screen.findByRole('button', { name: 'google' })).toBeOnTheScreen();
  expect(screen.queryByText('Failed')).toBeNull();
});

it('shows the message of a refused token', async () => {
  renderButtons([buildClient('google', { identityToken: 'token' })], {
    status: 401,
    body: { code: 'invalid_identity_token', message: 'We couldn’t verify that sign-in.' },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'google' }));

  expect(await screen.findByText('We couldn’t verify that sign-in.')).toBeOnTheScreen();
});
