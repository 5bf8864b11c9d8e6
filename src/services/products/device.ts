import { cameraScanner } from './cameraScanner';
import type { ProductServices } from './types';

export function createProductServices(): ProductServices {
  return { scanner: cameraScanner };
}
