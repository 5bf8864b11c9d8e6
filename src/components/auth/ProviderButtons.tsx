import type { ReactNode } from 'react';

/** The "or continue with" divider and the Apple and Google buttons. */
export function ProviderButtons(): ReactNode {
  return null;
}
