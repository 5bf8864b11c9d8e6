import '@/i18n/polyfills';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/device';

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
