import { z } from 'zod';

import { coreDeviceServices } from './core/device';
import { createSentryReporter } from './core/sentry';
import { createGuideServices } from './guides/device';
import { createIdentityServices } from './identity/device';
import { createInstacartServices } from './instacart/device';
import { createProductServices } from './products/device';
import { createRecipeServices } from './recipes/device';
import type { Services } from './types';

const apiUrlSchema = z.url('EXPO_PUBLIC_API_URL must be set to the URL of the Punnet server');

export function createDeviceServices(): Services {
  return {
    ...coreDeviceServices,
    crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    api: { baseUrl: apiUrlSchema.parse(process.env.EXPO_PUBLIC_API_URL) },
    products: createProductServices(),
    guides: createGuideServices(),
    recipes: createRecipeServices(),
    instacart: createInstacartServices(),
    identity: createIdentityServices(),
  };
}
