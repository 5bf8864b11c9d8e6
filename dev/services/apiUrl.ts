import Constants from 'expo-constants';

declare global {
  /** Set by the end-to-end tests, whose server listens on a different port in each run. */
  var PUNNET_API_URL: string | undefined;
}

/** Returns the dev server's URL, on the host that served the bundle. */
export function getDevApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
  return globalThis.PUNNET_API_URL ?? `http://${hostname}:${port}`;
}
