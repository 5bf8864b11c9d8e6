import '@/i18n/polyfills';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { createDevServices } from './services';
import { TestLogin } from './TestLogin';

const services = createDevServices();

registerRootComponent(() => (
  <>
    <Root services={services} />
    <TestLogin services={services} />
  </>
));
