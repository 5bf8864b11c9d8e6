import type { AxiosAdapter } from 'axios';

import type { ShoppingList } from '@/api/generated';

import type { GuideServices } from './guides/types';
import type { IdentityServices } from './identity/types';
import type { InstacartServices } from './instacart/types';
import type { ProductServices } from './products/types';
import type { RecipeServices } from './recipes/types';

export type Unsubscribe = () => void;

export interface ApiConnection {
  baseUrl: string;
  /** Replaces axios's default transport. */
  adapter?: AxiosAdapter;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Haptics {
  playImpact(): void;
  playSelection(): void;
  playSuccess(): void;
}

export interface Network {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface Browser {
  /** Opens `url` in the in-app browser. On Android it resolves before the browser closes. */
  openUrl(url: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as `fr-CA`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  region: string | null;
  /** IANA name, such as `Pacific/Auckland`. */
  timeZone: string;
}

export interface Device {
  getLocale(): DeviceLocale;
  openSettings(): Promise<void>;
}

export interface IdGenerator {
  createUuid(): string;
}

export interface ListSocketHandlers {
  onChange(): void;
  /** Not called after the caller closes the socket. */
  onClose(code: number): void;
}

export interface ListSocket {
  open(
    target: { baseUrl: string; listId: string; token: string },
    handlers: ListSocketHandlers,
  ): Unsubscribe;
}

export interface Analysis {
  analyseList(listId: string): Promise<ShoppingList>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything outside the JavaScript runtime. An entry point creates these and passes them to Root. */
export interface Services {
  api: ApiConnection;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  haptics: Haptics;
  network: Network;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  browser: Browser;
  device: Device;
  ids: IdGenerator;
  crashReporter: CrashReporter;
  listSocket: ListSocket;
  analysis: Analysis;
  products: ProductServices;
  guides: GuideServices;
  recipes: RecipeServices;
  instacart: InstacartServices;
  identity: IdentityServices;
}
