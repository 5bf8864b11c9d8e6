import { buildProgress, buildProgressSwap, PARTNER_ID } from '@dev/fakes/progress';
import { buildUser } from '@dev/fakes/user';
import { renderWithProviders } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ProgressScreen } from './ProgressScreen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  useIsFocused: () => true,
}));

const NO_PURCHASES = { co2AvoidedKg: 0, totalFootprintKg: 0, purchaseCount: 0 };

function renderProgress(overrides = {}) {
  const routes = { 'GET /progress': { body: buildProgress(overrides) } };
  return renderWithProviders(<ProgressScreen />, { routes });
}

function selectHousehold() {
  fireEvent.press(screen.getByRole('radio', { name: 'Household' }));
}

it('shows 0 kg avoided and how to start on a new account', async () => {
  renderProgress(NO_PURCHASES);

  expect(await screen.findByTestId('co2-avoided')).toHaveTextContent('0');
  expect(screen.getByText('How to start')).toBeOnTheScreen();
});

it('offers all time when only the period is empty', async () => {
  const { api } = renderProgress({ ...NO_PURCHASES, hasEarlierPurchases: true });
  const button = await screen.findByRole('button', { name: 'Show all time' });
  api.routes['GET /progress'] = { body: buildProgress() };

  fireEvent.press(button);

  expect(await screen.findByText('Recent swaps')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
});

it('shows the avoided CO₂ as a driving distance', async () => {
  renderProgress({ co2AvoidedKg: 19.3 });

  expect(await screen.findByText('Like 100 km you didn’t drive')).toBeOnTheScreen();
});

it('states how many purchases have no estimate', async () => {
  renderProgress({ unestimatedCount: 2 });

  expect(await screen.findByText(/2 purchases have no estimate/)).toBeOnTheScreen();
});

it('shows the change from the previous period', async () => {
  renderProgress({
    totalFootprintKg: 40,
    previousPeriod: {
      co2AvoidedKg: 0,
      totalFootprintKg: 50,
      averageEcoScore: 'D',
      averageGradeRank: 4,
    },
  });

  expect(await screen.findByText('20% lighter than the 30 days before')).toBeOnTheScreen();
});

it('shows the values of a tapped bar', async () => {
  renderProgress();

  fireEvent.press(
    await screen.findByRole('button', { name: '13 Apr – 15 Apr, 10.0 kg, 19.3 kg avoided' }),
  );

  expect(screen.getByText('10.0 kg, 19.3 kg avoided')).toBeOnTheScreen();
});

it('names both the member who swapped and the buyer in Household', async () => {
  renderProgress({ recentSwaps: [buildProgressSwap({ buyerId: PARTNER_ID, buyerName: 'Sam' })] });

  selectHousehold();

  expect(await screen.findByText('Sam · 14 Apr')).toBeOnTheScreen();
  expect(screen.getByText(/Swapped by you/)).toBeOnTheScreen();
});

it('opens the list of a swap that is waiting to be bought', async () => {
  const swap = buildProgressSwap({ purchasedAt: null, buyerId: null, buyerName: null });
  renderProgress({ ...NO_PURCHASES, pendingSwaps: [swap], pendingSwapCount: 1 });

  fireEvent.press(await screen.findByRole('button', { name: /Dry lentils/ }));

  expect(router.push).toHaveBeenCalledWith('/list/00000000-0000-4000-8000-0000000000b1');
});

it('explains how to invite someone in Household without a shared list', async () => {
  renderProgress({ hasSharedList: false });

  selectHousehold();

  expect(await screen.findByText('Shop with someone?')).toBeOnTheScreen();
});

it('shows each member’s part of the shared total', async () => {
  const member = { isCurrent: true, footprintKg: 20, avoidedKg: 9.65, purchaseCount: 2 };
  renderProgress({
    members: [
      { ...member, userId: buildUser().id, displayName: 'Maya' },
      { ...member, userId: null, displayName: null },
    ],
  });

  expect(await screen.findByText('Together you avoided 19.3 kg')).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

it('opens the guide of a suggested food', async () => {
  const suggestion = {
    foodId: 'butter',
    name: 'Butter',
    illustration: 'butter',
    footprintKg: 4,
    purchaseCount: 2,
    toFoodId: 'olive-oil',
    toName: 'Olive oil',
    toIllustration: 'olive',
    tip: 'Use a little less.',
    monthlySavingKg: 3.2,
  };
  renderProgress({ suggestions: [suggestion] });

  fireEvent.press(await screen.findByText('Read the guide'));

  expect(router.push).toHaveBeenCalledWith({
    pathname: '/guide/new',
    params: { query: 'Butter', foodId: 'butter' },
  });
});

it('does not show one scope’s figures when the other cannot be loaded', async () => {
  const { api } = renderProgress();
  await screen.findByTestId('co2-avoided');
  delete api.routes['GET /progress'];

  selectHousehold();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByTestId('co2-avoided')).not.toBeOnTheScreen();
});
