import { createListSocket } from '@/services/core/listSocket';
import type { Services } from '@/services/types';

const TOKEN_KEY = 'session.token';

/** Stand-ins for the device modules that throw or do nothing in the browser preview. */
export const browserStandIns = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  haptics: { playImpact: () => {}, playSelection: () => {}, playSuccess: () => {} },
  network: {
    subscribe: (listener) => {
      const notifyListener = () => listener(navigator.onLine);
      notifyListener();
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  },
  // A browser cannot set headers on a WebSocket, so the token travels as a subprotocol.
  listSocket: createListSocket(
    (url, token) => new WebSocket(url, ['punnet.v1', `bearer.${token}`]),
  ),
  shareSheet: {
    shareText: (text) => navigator.clipboard.writeText(text),
    shareFile: async ({ name, mimeType, content }) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
    },
  },
  browser: {
    openUrl: async (url) => {
      window.open(url, '_blank', 'noopener');
    },
  },
} satisfies Partial<Services>;
