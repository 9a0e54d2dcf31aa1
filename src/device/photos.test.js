import { describePicture } from '../../tests/native/mocks/images.js';
import { phone } from '../../tests/native/phone.js';
import { pathOfUri, readFileBytes } from '../../tests/native/state.js';
import {
  deletePhoto,
  discardPhoto,
  keepPhoto,
  photoFormPart,
  photoUri,
  pickPhoto,
  writePhoto,
} from './photos';

const texts = { cropTitle: 'Crop', chooseText: 'Use', cancelText: 'Cancel' };
const bytesAt = uri => readFileBytes(pathOfUri(uri));

describe.each([
  ['ios', '18.0'],
  ['android', 34],
  ['android', 29],
])('on %s %s', (platform, version) => {
  beforeEach(() => phone.setPlatform(platform, version));

  test.each(['camera', 'gallery'])(
    'a %s photo becomes a 1024 px square JPEG with no location',
    async source => {
      phone.nextPhoto = { width: 3000, height: 4000 };
      const draft = await pickPhoto(source, texts);
      expect(describePicture(bytesAt(draft.uri))).toEqual({
        width: 1024,
        height: 1024,
        format: 'jpeg',
      });
      expect(phone.scratchFiles()).toEqual([pathOfUri(draft.uri)]);
    },
  );

  test('a damaged picture is reported and leaves no file', async () => {
    phone.nextPhoto = { isDamaged: true };
    await expect(pickPhoto('camera', texts)).rejects.toMatchObject({
      code: 'photoNotRead',
    });
    expect(phone.scratchFiles()).toEqual([]);
  });
});

test('backing out of the picker or the cropper leaves nothing', async () => {
  expect(await pickPhoto('gallery', texts)).toBeNull();
  phone.nextPhoto = {};
  phone.cancelCrop = true;
  expect(await pickPhoto('camera', texts)).toBeNull();
  expect(phone.scratchFiles()).toEqual([]);
});

test.each([
  ['cameraDenied', 'camera', () => (phone.camera.permission = 'denied')],
  ['cameraUnavailable', 'camera', () => (phone.camera.present = false)],
  ['galleryDenied', 'gallery', () => (phone.galleryPermission = 'denied')],
])('%s is reported by code', async (code, source, arrange) => {
  arrange();
  await expect(pickPhoto(source, texts)).rejects.toMatchObject({ code });
});

test('the camera asks for its permission, and works with the gallery denied', async () => {
  phone.camera.permission = 'unasked';
  phone.galleryPermission = 'denied';
  phone.nextPhoto = {};
  expect(await pickPhoto('camera', texts)).not.toBeNull();
  expect(phone.camera.timesAsked).toBe(1);
});

test('a kept photo outlives its draft, until it is deleted', async () => {
  phone.nextPhoto = {};
  const draft = await pickPhoto('camera', texts);
  const name = await keepPhoto(draft);
  const bytes = bytesAt(draft.uri);
  await discardPhoto(draft);
  await discardPhoto(draft);

  const uri = await photoUri(name);
  expect(bytesAt(uri)).toEqual(bytes);
  expect(phone.photoFiles()).toEqual([name]);
  expect(phone.scratchFiles()).toEqual([]);
  expect(await photoFormPart(name)).toEqual({ uri, name, type: 'image/jpeg' });

  await deletePhoto(name);
  await deletePhoto(name);
  expect(await photoUri(name)).toBeNull();
  expect(await photoFormPart(name)).toBeNull();
});

test('a photo that does not fit is reported, with no half-written file', async () => {
  phone.diskFull = true;
  await expect(writePhoto(Uint8Array.of(1))).rejects.toMatchObject({
    code: 'fileNotWritten',
  });
  expect(phone.photoFiles()).toEqual([]);
});
