import { createFakeRecipeServices } from '@dev/fakes/recipes';
import { renderHookWithProviders } from '@dev/testing/render';
import { router } from 'expo-router';

import { useRecipeBackgroundTasks } from './useRecipeBackgroundTasks';

jest.mock('expo-router', () => ({
  router: { canDismiss: jest.fn(), dismissTo: jest.fn(), navigate: jest.fn() },
}));

function receiveShare({ hasPushedScreen }) {
  jest.clearAllMocks();
  router.canDismiss.mockReturnValue(hasPushedScreen);
  const subscribeToShares = (listener) => {
    listener({ text: 'https://example.com/soup' });
    return () => {};
  };
  renderHookWithProviders(useRecipeBackgroundTasks, {
    user: null,
    services: { recipes: { ...createFakeRecipeServices(), subscribeToShares } },
  });
}

describe('a shared recipe', () => {
  it('closes the screens above the tabs instead of opening the tabs again', () => {
    receiveShare({ hasPushedScreen: true });

    expect(router.dismissTo).toHaveBeenCalledWith('/recipes');
    expect(router.navigate).not.toHaveBeenCalled();
  });

  it('switches to the Recipes tab from another tab', () => {
    receiveShare({ hasPushedScreen: false });

    expect(router.navigate).toHaveBeenCalledWith('/recipes');
  });
});
