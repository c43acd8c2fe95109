import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_LENGTH } from '../core/api/reports';
import type { Photos } from '../shared/services/device';

/** Tried in turn until the photo fits. The first keeps a sign's small print legible. */
const STEPS = [
  { width: 1280, compress: 0.6 },
  { width: 960, compress: 0.5 },
  { width: 640, compress: 0.4 },
];

/** Encodes from pixels, which drops the EXIF position. The picker's own resize may keep it. */
async function encode(uri: string, width: number, compress: number) {
  const context = ImageManipulator.manipulate(uri).resize({ width });
  const image = await context.renderAsync().finally(() => context.release());
  const { base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
    .finally(() => image.release());
  return base64;
}

export const photos: Photos = {
  async pick(from) {
    const launch = from === 'camera' ? launchCamera : launchImageLibrary;
    // The picker resolves on a cancel and on a failure too.
    const picked = await launch({ mediaType: 'photo' });
    if (picked.didCancel) return null;
    const { uri, width } = picked.assets?.[0] ?? {};
    if (!uri) throw new Error(`No photo: ${picked.errorCode}`);

    for (const step of STEPS) {
      const narrowed = Math.min(step.width, width || Infinity);
      const jpeg = await encode(uri, narrowed, step.compress);
      if (jpeg && jpeg.length <= MAX_PHOTO_LENGTH) return jpeg;
    }
    throw new Error('The photo is too large even at its smallest');
  },
};
