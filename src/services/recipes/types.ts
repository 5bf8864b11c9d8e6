import type { RecipeImport } from '@/api/generated';

import type { Unsubscribe } from '../types';

export type RecipeSource = { url: string } | { text: string } | { jpeg: ArrayBuffer };

export interface RecipeImporter {
  /** Repeating `id` returns the first result. A photo's import is returned before it is read. */
  importRecipe(id: string, source: RecipeSource): Promise<RecipeImport>;
}

export type PhotoOrigin = 'camera' | 'library';

export type PhotoChoice =
  { status: 'chosen'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface RecipePhotos {
  choosePhoto(origin: PhotoOrigin): Promise<PhotoChoice>;
  /** Returns the image at `uri` as an upright, downscaled JPEG. */
  encodeJpeg(uri: string): Promise<ArrayBuffer>;
}

export interface Alarm {
  id: string;
  /** Milliseconds since the epoch. */
  time: number;
  title: string;
  body: string;
  /** Names this kind of notification in Android’s settings. */
  channelName: string;
}

export interface Alarms {
  /** Resolves to false if the user does not allow notifications. */
  scheduleAlarm(alarm: Alarm): Promise<boolean>;
  cancelAlarm(id: string): Promise<void>;
}

export type SharedContent = { text: string } | { imageUri: string };

export interface RecipeServices {
  importer: RecipeImporter;
  photos: RecipePhotos;
  alarms: Alarms;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Reports what other apps share to Punnet, including the share that launched it. */
  subscribeToShares(listener: (content: SharedContent) => void): Unsubscribe;
}
