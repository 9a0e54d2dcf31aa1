import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hardFilm, TOO_BLURRED_FOR_ZXING } from '../support/hardFilm.js';
import { openShop } from './support/shop.js';
import { importFile, startCount, switchOnContinuous } from './support/steps.js';

const TIN = '7805550001117';

/** Opens a count in Continuous, of a catalogue that has these codes, each named by its place. */
async function counting(context, codes, film) {
  const user = await (await openShop(context, { film })).newDevice();
  const rows = codes.map((code, place) => `Item ${place},${code}\n`);
  await importFile(
    user,
    'items.csv',
    Buffer.from(`name,barcode\n${rows.join('')}`),
  );
  await user.tap('Done');
  await startCount(user);
  await switchOnContinuous(user);
  return user;
}

test('the camera reads every format, and a label that needs sharpening', async context => {
  const labels = [
    { code: '7801234567894' },
    { code: '96385074', format: 'ean8' },
    { code: '036000291452', format: 'upca' },
    { code: '01234565', format: 'upce' },
    { code: 'fer-0012', format: 'code128' },
    { code: 'PIN-M8/A2', format: 'code39' },
    { code: '17805550001114', format: 'itf14' },
    { code: 'Año 2027', format: 'qrcode' },
    { code: 'BIN 14', format: 'datamatrix' },
    hardFilm(TOO_BLURRED_FOR_ZXING),
  ];
  const user = await counting(
    context,
    labels.map(label => label.code),
    labels.map(label => ({ ...label, ms: 700 })),
  );
  await user.tap('Scan');
  await user.sees(`${labels.length} products`);
});

test("a pack's GS1 DataMatrix and its EAN count once, and a short ITF not at all", async context => {
  const user = await counting(
    context,
    [TIN],
    [
      { ms: 1000 },
      {
        code: `(01)0${TIN}(10)L42(17)270630`,
        format: 'gs1datamatrix',
        ms: 1000,
      },
      { code: TIN, ms: 1000 },
      { code: '1780555000', format: 'interleaved2of5', ms: 1000 },
      { code: '(01)07805550002220(10)L7', format: 'gs1datamatrix', ms: 6000 },
    ],
  );
  await user.tap('Scan');
  assert.equal(
    await user.field('Barcode').inputValue(),
    '010780555000222010L7',
  );
  await user.sees('1 product · 1 unit');
});

test('the zoom and the torch work together, and the zoom is kept for the next scan', async context => {
  const user = await counting(context, [TIN], [{ ms: 100 }]);
  // Chromium's filmed camera has neither.
  await user.page.evaluate(() =>
    Object.assign(MediaStreamTrack.prototype, {
      getSettings: () => ({ torch: false }),
      getCapabilities: () => ({ zoom: { min: 1, max: 8 } }),
      async applyConstraints({ advanced }) {
        window.applied = JSON.stringify(Object.assign({}, ...advanced));
      },
    }),
  );
  const cameraHas = settings =>
    user.page.waitForFunction(
      json => window.applied === json,
      JSON.stringify(settings),
    );

  await user.tap('Scan');
  await user.tap('Torch', 'switch');
  await user.tap('Zoom', 'switch');
  await cameraHas({ torch: true, zoom: 2 });
  await user.picture('zoom');
  await user.tap('Back');
  await user.tap('Scan');
  await cameraHas({ torch: false, zoom: 2 });
});
