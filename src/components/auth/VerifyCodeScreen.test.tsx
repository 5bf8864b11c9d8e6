import { buildUser } from '@dev/fakes/user';
import { renderWithProviders } from '@dev/testing/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { VerifyCodeScreen } from './VerifyCodeScreen';

function renderScreen(routes) {
  return renderWithProviders(<VerifyCodeScreen email="maya@example.com" />, { user: null, routes });
}

const acceptCode = { 'POST /auth/verify': { body: { token: 'new-token', user: buildUser() } } };

afterEach(() => jest.useRealTimers());

describe('VerifyCodeScreen', () => {
  it('signs in as soon as six digits are entered', async () => {
    const { services } = renderScreen(acceptCode);

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    await waitFor(async () => expect(await services.tokenStore.getToken()).toBe('new-token'));
  });

  it('sends a pasted code with the settings of the device', async () => {
    const { services, api } = renderScreen(acceptCode);
    await services.clipboard.setText('Your Punnet code is 123 456.');

    fireEvent.press(screen.getByRole('button', { name: 'Paste code' }));

    await waitFor(() =>
      expect(api.requests[0]?.body).toEqual({
        email: 'maya@example.com',
        code: '123456',
        device: { language: 'en', region: 'GB', timeZone: 'Europe/London', units: 'metric' },
      }),
    );
  });

  it('confirms a provider sign-in when it has a link token', async () => {
    const { api } = renderWithProviders(
      <VerifyCodeScreen email="maya@example.com" linkToken="link" />,
      { user: null },
    );

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    await screen.findByText('Needs connection');
    expect(api.requests).toMatchObject([
      { route: 'POST /auth/confirm', body: { linkToken: 'link', code: '123456' } },
    ]);
  });

  it('offers a new code after 30 seconds', async () => {
    jest.useFakeTimers();
    renderScreen({ 'POST /auth/email': { status: 204 } });
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  });
});
