import { buildBrandNote, buildGuide } from '@dev/fakes/guides';
import { renderWithProviders } from '@dev/testing/render';
import { screen, userEvent } from '@testing-library/react-native';

import { GuideScreen } from './GuideScreen';
import { NewGuideScreen } from './NewGuideScreen';
import { createGuideServices } from '@/services/guides/device';

async function renderGuide(overrides = {}, options = {}) {
  const guide = buildGuide(overrides);
  const result = renderWithProviders(<GuideScreen guideId={guide.id} />, {
    ...options,
    routes: { [`GET /guides/${guide.id}`]: { body: guide }, ...options.routes },
  });
  await screen.findByText(guide.summary);
  return result;
}

it('opens a source in the in-app browser', async () => {
  const browser = { openUrl: jest.fn(async () => {}) };
  await renderGuide({}, { services: { browser } });

  await userEvent.press(screen.getByRole('link', { name: 'Example Watch' }));

  expect(browser.openUrl).toHaveBeenCalledWith('https://report.example/coffee');
});

it('says that there is no evidence when the only note lacks a source', async () => {
  await renderGuide({ concernBrands: [buildBrandNote('Unsourced Roast', 'not a link')] });

  expect(screen.queryByText('Unsourced Roast')).toBeNull();
  expect(screen.getByText(/We have no sourced reports about brands/)).toBeOnTheScreen();
});

it('says that a household good has no figure', async () => {
  await renderGuide({ typicalCo2Kg: null, ecoScore: null, serving: null });

  expect(screen.getByText(/no CO₂ figure/)).toBeOnTheScreen();
});

it('shows what a certification does not verify', async () => {
  await renderGuide();

  await userEvent.press(screen.getByRole('button', { name: 'Example Mark, Fairer pay' }));

  expect(screen.getByText('Organic farming.')).toBeOnTheScreen();
});

it('keeps the guide when regenerating fails', async () => {
  await renderGuide({}, { services: { guides: createGuideServices() } });

  await userEvent.press(screen.getByRole('button', { name: 'Regenerate' }));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Examplo Roast')).toBeOnTheScreen();
});

it('retries a malformed guide once, then says so', async () => {
  const { api } = renderWithProviders(<NewGuideScreen query="coffee" />, {
    services: { guides: createGuideServices() },
    routes: { 'POST /guides': { body: { title: 'Coffee' } } },
  });

  expect(await screen.findByText(/Couldn.t generate, try again/)).toBeOnTheScreen();
  expect(api.requests.filter(({ route }) => route.startsWith('POST'))).toHaveLength(2);
});

it('offers the nearest topics for an unknown query', async () => {
  const suggestion = {
    foodId: 'rice',
    title: 'Rice',
    illustration: 'cooked-rice',
    isFromLists: false,
  };
  renderWithProviders(<NewGuideScreen query="ryse" />, {
    services: { guides: createGuideServices() },
    routes: {
      'POST /guides': { status: 404, body: { code: 'unknown_guide_query', message: 'Unknown' } },
      'GET /guide-suggestions': { body: { suggestions: [suggestion] } },
    },
  });

  expect(await screen.findByRole('button', { name: 'Rice' })).toBeOnTheScreen();
});
