import { MAX_PHOTO_LENGTH } from '../../../src/core/api/reports';

function pick(from, answer) {
  const { launchCamera, launchImageLibrary } = phone.native.ImagePicker;
  const picker = from === 'camera' ? launchCamera : launchImageLibrary;
  picker.mockImplementation((_, reply) => reply(answer));
  return load('photos').photos.pick(from);
}
const photo = width => ({ assets: [{ uri: 'file:///photo.jpg', width }] });

test('a small photo is still encoded afresh, which drops its EXIF, and is not enlarged', async () => {
  expect(await pick('library', photo(400))).toHaveLength(phone.jpegLength(400));
});

test('a detailed photo is shrunk until it fits, and every bitmap is released', async () => {
  phone.jpegLength = width => (width > 1000 ? MAX_PHOTO_LENGTH + 1 : width);
  expect(await pick('camera', photo(4000))).toHaveLength(960);
  expect(phone.bitmaps).toBe(0);
});

test('a photo that never fits is refused', async () => {
  phone.jpegLength = () => MAX_PHOTO_LENGTH + 1;
  await expect(pick('library', photo(4000))).rejects.toThrow('too large');
});

test('a cancel is null and a failure rejects, though the picker resolves on both', async () => {
  expect(await pick('camera', { didCancel: true })).toBeNull();
  await expect(pick('camera', { errorCode: 'permission' })).rejects.toThrow(
    'permission',
  );
});
