import '@/i18n/polyfills';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { createDevServices } from './services';

const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
