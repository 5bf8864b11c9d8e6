import { buildRecipe, createFakeRecipeServices } from '@dev/fakes/recipes';
import { renderWithProviders } from '@dev/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CookScreen } from './CookScreen';

const START_TIME = Date.parse('2026-03-01T18:00:00Z');
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

async function renderCookMode({ canNotify = true } = {}) {
  const releaseScreen = jest.fn();
  const alarms = {
    scheduleAlarm: jest.fn(async () => canNotify),
    cancelAlarm: jest.fn(async () => {}),
  };
  const recipes = { ...createFakeRecipeServices(), alarms, keepScreenAwake: () => releaseScreen };
  renderWithProviders(<CookScreen recipe={buildRecipe()} level="original" />, {
    services: { recipes },
  });
  await act(async () => {});
  return { alarms, releaseScreen };
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('schedules a notification at the lower bound of a range', async () => {
  const { alarms } = await renderCookMode();

  await pressButton(/^Start timer/);

  expect(alarms.scheduleAlarm).toHaveBeenCalledWith(
    expect.objectContaining({ time: START_TIME + 10 * MINUTE_MS }),
  );
});

it('shows a finished timer after 11 minutes in the background', async () => {
  await renderCookMode();
  await pressButton(/^Start timer/);

  jest.setSystemTime(START_TIME + 11 * MINUTE_MS);
  act(() => jest.advanceTimersByTime(250));

  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
});

it('cancels the notification of a paused timer', async () => {
  const { alarms } = await renderCookMode();
  await pressButton(/^Start timer/);

  await pressButton(/^Pause timer/);

  expect(alarms.cancelAlarm).toHaveBeenCalledWith(alarms.scheduleAlarm.mock.calls[0][0].id);
});

it('resumes a timer at the time that it was paused at', async () => {
  await renderCookMode();
  await pressButton(/^Start timer/);
  jest.setSystemTime(START_TIME + 4 * MINUTE_MS);
  await pressButton(/^Pause timer/);
  jest.setSystemTime(START_TIME + 6 * MINUTE_MS);

  await pressButton(/^Resume timer/);

  expect(screen.getByText('6:00')).toBeOnTheScreen();
});

it('keeps a running timer in view on the next step', async () => {
  await renderCookMode();
  await pressButton(/^Start timer/);

  await pressButton('Next step');

  expect(screen.getByText('Step 1 · 10–12 minutes')).toBeOnTheScreen();
});

it('warns that a timer will not ring without notifications', async () => {
  await renderCookMode({ canNotify: false });

  await pressButton(/^Start timer/);

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

it('lets the screen sleep again after Cook Mode', async () => {
  const { releaseScreen } = await renderCookMode();

  screen.unmount();

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
