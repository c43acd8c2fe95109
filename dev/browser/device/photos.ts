import type { Photos } from '../../../src/shared/services/device';

/** Together these keep any picture well under a report's 300 KB. */
const LONG_SIDE_PX = 800;
const JPEG_QUALITY = 0.5;

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const photos: Photos = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    const image = await createImageBitmap(file);
    const scale =
      LONG_SIDE_PX / Math.max(LONG_SIDE_PX, image.width, image.height);
    const canvas = document.createElement('canvas');
    canvas.width = image.width * scale;
    canvas.height = image.height * scale;
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^.*,/, '');
  },
};
