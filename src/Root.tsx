import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

const routes = require.context('./app', true, /\.tsx?$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
