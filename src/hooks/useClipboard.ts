import { useServices } from '@/services/context';
import type { Clipboard } from '@/services/types';

export function useClipboard(): Clipboard {
  const { clipboard } = useServices();
  return {
    // A user who declines the system's paste prompt has pasted nothing.
    getText: () => clipboard.getText().catch(() => ''),
    setText: clipboard.setText,
  };
}
