import { countedShop, presetOf } from '../../../tests/support/countedShop.js';
import {
  readWorkbook,
  soundParts,
} from '../../../tests/support/readWorkbook.js';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openShop } from '../../../tests/support/testShop.js';
import { COMMON_COLUMNS } from '../../rules/exportColumns.js';
import {
  buildArchive,
  buildExport,
} from '../../store/spreadsheets/exportFiles.js';
import { createReporter } from '../../rules/progress.js';

async function progressOf(build) {
  const fractions = [];
  await build({ onProgress: fraction => fractions.push(fraction) });
  return fractions;
}

const stepsOf = fractions =>
  fractions.slice(1).map((fraction, index) => fraction - fractions[index]);

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a file', shop => watch => shop.build(['item'], {}, watch)],
  ['the zip', shop => watch => buildArchive(shop, watch)],
])('%s', (_, builderOf) => {
  test('reports progress from 0 to 1, and never goes back', async () => {
    const fractions = await progressOf(builderOf(await countedShop()));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect(Math.min(...stepsOf(fractions))).toBeCloseTo(0, 9);
  });

  test.each([0, 0.1, 0.7, 1])(
    'stops at once when cancelled at %d, and the next export is whole',
    async stop => {
      const shop = await countedShop();
      const late = [];
      const cancelled = builderOf(shop)({
        onProgress: fraction => fraction >= stop && late.push(fraction),
        isCancelled: () => late.length > 0,
      });
      await expect(cancelled).rejects.toMatchObject({
        code: 'cancelled',
      });
      const [{ rows }] = await readWorkbook((await shop.build(['item'])).bytes);
      expect([late.length, rows.length]).toEqual([1, 4]);
    },
  );
});

test('a large file’s progress moves in small steps, but for SheetJS’s own write', async () => {
  const shop = await openShop();
  await stockShop(shop.db, shopItems(4100));
  const choice = { inventoryId: null, preset: presetOf(COMMON_COLUMNS) };
  const fractions = await progressOf(watch => buildExport(shop, choice, watch));
  expect(stepsOf(fractions).filter(step => step > 0.1)).toHaveLength(1);
});

test('deflating waits for the screen also on a phone, where setImmediate is a microtask', async () => {
  const shop = await countedShop();
  jest
    .spyOn(global, 'setImmediate')
    .mockImplementation(work => Promise.resolve().then(work));
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  let painted = 0;
  const paintsSeen = [];
  const onProgress = () => {
    paintsSeen.push(painted);
    setTimeout(() => (painted += 1), 0);
  };
  const { bytes } = await shop.build(['item'], {}, { onProgress });
  jest.restoreAllMocks();
  expect(new Set(stepsOf(paintsSeen))).toEqual(new Set([1]));
  expect((await readWorkbook(bytes))[0].rows).toHaveLength(4);
  expect(paintsSeen.length).toBeGreaterThan(
    Object.keys(await soundParts(bytes)).length,
  );
});

test('the screen gets a turn before a long step, and whenever it has waited 80 ms', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(1000);
  const pause = jest.spyOn(global, 'setTimeout');
  const report = createReporter();
  const pausesAt = async (time, options) => {
    pause.mockClear();
    now.mockReturnValue(time);
    await report(0, options);
    return pause.mock.calls.length > 0;
  };
  expect(await pausesAt(1079)).toBe(false);
  expect(await pausesAt(1080)).toBe(true);
  expect(await pausesAt(1100)).toBe(false);
  expect(await pausesAt(1100, { mustPaint: true })).toBe(true);

  pause.mockClear();
  await (await countedShop()).build(['item']);
  expect(pause).toHaveBeenCalledTimes(1);
});
