import { createFakeRecipeServices, buildRecipeImport } from '@dev/fakes/recipes';
import { renderWithProviders } from '@dev/testing/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/api/errors';
import { useSharedRecipeStore } from '@/stores/sharedRecipe';

import { ImportCard } from './ImportCard';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

function renderCard(services = {}, features = ['recipe_photos']) {
  const recipes = { ...createFakeRecipeServices(), ...services };
  return renderWithProviders(<ImportCard />, { services: { recipes }, user: { features } });
}

function importLink() {
  fireEvent.changeText(screen.getByLabelText('Recipe link'), 'recipes.example/beans');
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
}

it('retries a malformed response once, then says so', async () => {
  const importRecipe = jest.fn().mockRejectedValue(new ApiError('malformed'));
  renderCard({ importer: { importRecipe } });

  importLink();

  expect(await screen.findByText("Couldn't generate, try again")).toBeOnTheScreen();
  expect(importRecipe).toHaveBeenCalledTimes(2);
});

it('keeps the link when there is no connection', async () => {
  renderCard({ importer: { importRecipe: () => Promise.reject(new ApiError('offline')) } });

  importLink();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('recipes.example/beans')).toBeOnTheScreen();
});

it('imports a link that another app shared', async () => {
  const importRecipe = jest.fn().mockResolvedValue(buildRecipeImport());
  useSharedRecipeStore.setState({ content: { text: 'https://recipes.example/beans' } });

  renderCard({ importer: { importRecipe } });

  await waitFor(() => expect(router.push).toHaveBeenCalled());
  expect(importRecipe.mock.calls).toEqual([
    [expect.any(String), { url: 'https://recipes.example/beans' }],
  ]);
});

it('offers Settings when the camera is denied', async () => {
  renderCard({ photos: { choosePhoto: async () => ({ status: 'denied' }) } });

  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

it('hides the photo buttons when the server cannot read photos', () => {
  renderCard({}, []);

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});
