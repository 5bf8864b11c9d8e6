import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/types';

import { fakeAnalysis } from './analysis';
import { createFakeApi } from './api';
import { createFakeGuideServices } from './guides';
import { createFakeIdentityServices } from './identity';
import { createFakeInstacartServices } from './instacart';
import { createFakeProductServices } from './products';
import { createFakeRecipeServices } from './recipes';
import { createFakeNetwork } from './network';
import { createFakeStorage } from './storage';

/** Creates in-memory services for component tests. */
export function createFakeServices(): Services {
  let storedToken: string | null = null;
  let clipboardText = '';
  return {
    api: createFakeApi(),
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text) => void (clipboardText = text),
    },
    haptics: { playImpact: () => {}, playSelection: () => {}, playSuccess: () => {} },
    shareSheet: { shareText: async () => {}, shareFile: async () => {} },
    browser: { openUrl: async () => {} },
    device: {
      getLocale: () => ({ languageTag: 'en-GB', region: 'GB', timeZone: 'Europe/London' }),
      openSettings: async () => {},
    },
    listSocket: { open: () => () => {} },
    analysis: fakeAnalysis,
    ids: { createUuid: randomUUID },
    crashReporter: { reportError: () => {} },
    products: createFakeProductServices(),
    guides: createFakeGuideServices(),
    recipes: createFakeRecipeServices(),
    instacart: createFakeInstacartServices(),
    identity: createFakeIdentityServices(),
  };
}
