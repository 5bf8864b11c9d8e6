import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '../types';

const TAG = 'cook-mode';

export function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(TAG).catch(console.warn);
  return () => void deactivateKeepAwake(TAG).catch(console.warn);
}
