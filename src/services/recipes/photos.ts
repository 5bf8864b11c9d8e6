import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoChoice, PhotoOrigin, RecipePhotos } from './types';

/** The size at which the server reads text. */
const MAX_LONG_EDGE = 2000;
const JPEG_QUALITY = 0.85;

async function choosePhoto(origin: PhotoOrigin): Promise<PhotoChoice> {
  if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker =
    origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const uri = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]?.uri;
  return uri ? { status: 'chosen', uri } : { status: 'cancelled' };
}

/** Re-encoding also converts HEIC, applies the EXIF rotation and drops the photo's location. */
export async function saveDownscaledJpeg(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_LONG_EDGE) {
    const size = image.width > image.height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE };
    image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const devicePhotos: RecipePhotos = {
  choosePhoto,
  encodeJpeg: async (uri) => {
    const file = new File(await saveDownscaledJpeg(uri));
    const jpeg = await file.arrayBuffer();
    file.delete();
    return jpeg;
  },
};
