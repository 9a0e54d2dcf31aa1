// The browser's decoder by itself. It is WebAssembly, so it runs in Node as it does in Chromium.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { readBarcodes } from 'zxing-wasm/reader';
import { createPictureReader } from '../../src/device/camera/decoder/readPicture.js';
import { hardFilm, TOO_BLURRED_FOR_ZXING } from '../support/hardFilm.js';
import { loadDecoder } from '../support/loadDecoder.js';

const { code, pictureAt } = hardFilm(TOO_BLURRED_FOR_ZXING);
const blurred = pictureAt(0);

function turnedSideways({ data, width, height }) {
  const pixels = new Uint32Array(data.buffer);
  const turned = pixels.map(
    (_, i) => pixels[(i % height) * width + Math.floor(i / height)],
  );
  return {
    data: new Uint8ClampedArray(turned.buffer),
    width: height,
    height: width,
  };
}

before(loadDecoder);

for (const [way, picture] of [
  ['along the line', blurred],
  ['sideways', turnedSideways(blurred)],
]) {
  test(`a blurred label ${way} is read where it lies`, async () => {
    assert.deepEqual(await readBarcodes(picture), []);
    const [{ value, format, box }] = await createPictureReader()(picture);
    assert.deepEqual([value, format], [code, 'ean-13']);
    const offCentre = Math.hypot(
      box.x + (box.width - picture.width) / 2,
      box.y + (box.height - picture.height) / 2,
    );
    assert.ok(offCentre < 25, `${offCentre} pixels from the centre`);
  });
}

test('a view that the keyboard has squeezed flat reads nothing', async () => {
  const flat = {
    data: blurred.data.slice(0, blurred.width * 4),
    width: blurred.width,
    height: 1,
  };
  assert.deepEqual(await createPictureReader()(flat), []);
});
