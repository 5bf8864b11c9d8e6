import { timeoutManager } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import { ServicesContext } from '@/services/context';
import { connectServices } from '@/startup';
import { usePreferenceStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { createFakeServices } from '../fakes';
import { createFakeApi } from '../fakes/api';
import { createFakeNetwork } from '../fakes/network';
import { buildUser } from '../fakes/user';

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

let disconnectServices;

afterEach(() => disconnectServices?.());

/**
 * Options: `routes` for the fake API, `services` to override, `isOnline`,
 * and `user` (fields to override, or null for signed out).
 */
function createTestContext({ routes = {}, services: overrides = {}, user = {}, isOnline = true }) {
  const api = createFakeApi(routes);
  const network = createFakeNetwork(isOnline);
  const services = { ...createFakeServices(), api, network, ...overrides };

  disconnectServices?.();
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  useSessionStore.setState({ token: user && 'test-token', user: user && buildUser(user) });
  disconnectServices = connectServices(services);

  function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <AppProviders>{children}</AppProviders>
      </ServicesContext>
    );
  }
  return { wrapper: Wrapper, services, api, network };
}

export function renderWithProviders(element, options = {}) {
  const { wrapper, ...context } = createTestContext(options);
  return { ...render(element, { wrapper }), ...context };
}

export function renderHookWithProviders(useHook, options = {}) {
  const { wrapper, ...context } = createTestContext(options);
  return { ...renderHook(useHook, { wrapper }), ...context };
}
