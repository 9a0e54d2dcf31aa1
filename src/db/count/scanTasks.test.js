import fc from 'fast-check';
import { createCountModel } from '../../../tests/support/countModel.js';
import { ean13, stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { AppError } from '../../rules/AppError.js';
import { hearPress, NO_KEYS } from '../../rules/scanning/keyRuns.js';
import createScanSession from '../../store/count/createScanSession.js';
import { deleteItem } from '../catalogue/itemWrites.js';
import { closeInventory } from '../inventories/inventoryWrites.js';
import { linkCode } from './countWrites.js';
import { SCAN_READS, SCAN_WRITES } from './scanTasks.js';
import { undoLastChange } from './undo.js';

const [SOAP, RICE, SHARED, SIX_PACK, ...UNKNOWN] = [1, 2, 3, 4, 5, 6, 7, 8].map(
  serial => ean13(serial * 1111),
);
const OIL = '7805550001117';
const OIL_CASE = '17805550001114';
const CHEESE_LABEL = '2300456007508';
const ITEMS = [
  { name: 'Soap', barcode: SOAP },
  { name: 'Rice', barcode: RICE, sku: '24' },
  { name: 'Red cap', barcode: SHARED },
  { name: 'Blue cap', barcode: SHARED },
  { name: 'Oil', barcode: OIL },
  { name: 'Cheese', barcode: '2300456000004' },
];

/** A count on real SQLite, with a screen that only takes notes. */
async function openCount() {
  const db = await openTestDatabase();
  const { inventoryId, itemIds } = await stockShop(db, ITEMS);
  const count = {
    db,
    inventoryId,
    continuous: false,
    isDiskFull: false,
    notices: [],
    idOf: name => itemIds[ITEMS.findIndex(item => item.name === name)],
    link: (name, code, packSize) =>
      db.write(tx =>
        linkCode(tx, inventoryId, { itemId: count.idOf(name), code, packSize }),
      ),
    send: (type, rest) => count.session.send({ type, ...rest }),
    scan: code => count.send('scan', { code }),
    question: () => count.session.getQuestion(),
    edit: (field, text) =>
      count.send('edit', { to: count.question().id, field, text }),
    notCounted: () =>
      count.notices
        .filter(notice => ['notCounted', 'dropped'].includes(notice.say))
        .map(notice => notice.subject),
    lines: () =>
      db.read(tx =>
        tx.all(`SELECT name, barcode, quantity / 1000 AS units FROM countLines line
          JOIN items ON items.id = itemId WHERE line.deletedAt IS NULL`),
      ),
    units: async () =>
      Object.fromEntries(
        (await count.lines()).map(line => [line.name, line.units]),
      ),
    restart() {
      count.session = createScanSession({
        perform,
        playSound() {},
        getSettings: () => ({ continuous: count.continuous, decimals: 2 }),
      });
      count.session.showOn({
        onNotice: notice => count.notices.push(notice),
        onWrite() {},
        onCounted() {},
        showQuestions: () => new Promise(() => {}),
      });
    },
  };
  async function perform(task) {
    if (task.name in SCAN_READS) {
      return db.read(tx => SCAN_READS[task.name](tx, inventoryId, task));
    }
    if (count.isDiskFull) {
      throw new AppError('diskFull');
    }
    return db.write(tx => SCAN_WRITES[task.name](tx, inventoryId, task));
  }
  count.restart();
  return count;
}

/** The model's actions, done to the app. Keys go through the rule that tells scans from typing. */
function actionsOn(count) {
  let keys = NO_KEYS;
  let at = 0;
  const sendTyped = presses =>
    presses.forEach(({ text, key = text }) => count.send('key', { key }));
  function press(names, gap) {
    at += 400;
    for (const name of names) {
      at += gap;
      const heard = hearPress(
        keys,
        name.length > 1 ? { key: name, at } : { text: name, at },
      );
      keys = heard.keys;
      sendTyped(heard.typed);
      if (heard.scan) {
        count.scan(heard.scan.code);
      }
    }
  }
  function pause() {
    sendTyped(keys.run);
    keys = NO_KEYS;
  }
  function tap(type, rest) {
    pause();
    count.send(type, rest);
  }
  return {
    pause,
    scan: (code, ending) =>
      ending ? press([...code, ...ending], 8) : tap('scan', { code }),
    type: (text, gap) =>
      gap ? press(text, gap) : [...text].forEach(key => tap('key', { key })),
    enter: () => press(['Enter'], 0),
    tapLine: name => tap('open', { itemId: count.idOf(name) }),
    plusOne: () => tap('step', { by: 1 }),
    tapOutside: () => tap('tapOutside'),
    cancel: () => tap('cancel'),
    nameLater: stopAsking => tap('nameLater', { stopAsking }),
    link: name => tap('link', { item: { id: count.idOf(name), name } }),
    pick: name => tap('pick', { itemId: count.idOf(name) }),
    packSize: packSize => tap('packSize', { packSize }),
    switchMode() {
      pause();
      count.continuous = !count.continuous;
    },
    async restart() {
      pause();
      await count.session.whenIdle();
      count.restart();
    },
  };
}

const action = (weight, name, ...choices) => ({
  weight,
  arbitrary: fc.tuple(
    fc.constant(name),
    ...choices.map(values => fc.constantFrom(...values)),
  ),
});
const BY_CAMERA = null;
const ON_THE_KEYPAD = 0;
const anyAction = fc.oneof(
  action(
    14,
    'scan',
    [SOAP, RICE, '24', SHARED, SIX_PACK, OIL_CASE, CHEESE_LABEL, ...UNKNOWN],
    [BY_CAMERA, ['Enter'], ['Tab'], ['Tab', 'Enter']],
  ),
  action(5, 'type', ['24', '5', '0', 'z'], [ON_THE_KEYPAD, 90, 400]),
  action(2, 'enter'),
  action(2, 'tapLine', ['Soap', 'Rice']),
  action(3, 'plusOne'),
  action(1, 'tapOutside'),
  action(2, 'cancel'),
  action(2, 'nameLater', [false, true]),
  action(2, 'link', ['Soap', 'Rice']),
  action(2, 'pick', ['Red cap', 'Blue cap']),
  action(2, 'packSize', [12, 1]),
  action(2, 'switchMode'),
  action(1, 'restart'),
);

/** Leaves out what the model knows nothing of: the largest quantity, and linking with one typed. */
const isBeyondModel = (name, text = '') =>
  (name === 'type' && text.length > 2) ||
  (name === 'link' && /^\d+$/.test(text));

test('each scan is counted on its own item, is the question on screen, or was announced', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyAction, { maxLength: 60, size: 'max' }),
      async steps => {
        const count = await openCount();
        await count.link('Soap', SIX_PACK, 6);
        await count.link('Oil', OIL_CASE, null);
        await count.link('Cheese', '2300456*', 1);
        const model = createCountModel({
          [SOAP]: { names: ['Soap'], pack: 1 },
          [RICE]: { names: ['Rice'], pack: 1 },
          24: { names: ['Rice'], pack: 1 },
          [SHARED]: { names: ['Red cap', 'Blue cap'], pack: 1 },
          [SIX_PACK]: { names: ['Soap'], pack: 6 },
          [OIL_CASE]: { names: ['Oil'], pack: null },
          [CHEESE_LABEL]: { names: ['Cheese'], pack: 1, isWeighed: true },
        });

        // Nothing waits for the database, so the steps pile up as they do in a hurry.
        const app = actionsOn(count);
        for (const [name, ...args] of steps) {
          if (!isBeyondModel(name, model.open?.text)) {
            model.actions[name](...args);
            await app[name](...args);
          }
        }
        app.pause();
        await count.session.whenIdle();

        const counts = (await count.lines()).map(({ name, barcode, units }) => [
          UNKNOWN.includes(barcode) ? `${name}@${barcode}` : name,
          units,
        ]);
        expect(counts.sort()).toEqual(Object.entries(model.counts).sort());
        expect(count.question()?.kind).toBe(model.open?.kind);
        expect(count.notCounted()).toEqual(
          model.announced.map(name => name.split('@')[0]),
        );
        await count.db.close();
      },
    ),
    { seed: 11, numRuns: Number(process.env.RUNS ?? 120) },
  ));

test('a number that could not be saved stays in its sheet, and the scan after it is announced', async () => {
  const count = await openCount();
  count.scan(SOAP);
  await count.send('key', { key: '5' });
  count.isDiskFull = true;
  await count.scan(RICE);
  expect(count.question()).toMatchObject({
    typed: '5',
    error: { code: 'diskFull' },
  });
  expect(count.notCounted()).toEqual(['Rice']);
  count.isDiskFull = false;
  await count.send('key', { key: 'Enter' });
  expect(await count.units()).toEqual({ Soap: 5 });
});

test('a second tap on an answer saves nothing more', async () => {
  const count = await openCount();
  await count.scan(UNKNOWN[0]);
  const first = { to: count.question().id };
  count.send('nameLater', first);
  count.scan(UNKNOWN[1]);
  await count.send('nameLater', first);
  expect(await count.units()).toEqual({ [UNKNOWN[0]]: 1 });
});

test('Link takes the code as it was corrected, and the quantity typed for it', async () => {
  const count = await openCount();
  count.continuous = true;
  await count.scan(UNKNOWN[0]);
  count.edit('barcode', UNKNOWN[1]);
  count.edit('quantity', '7');
  count.send('link', { item: { id: count.idOf('Soap') } });
  count.scan(UNKNOWN[1]);
  await count.scan(UNKNOWN[0]);
  expect(await count.units()).toEqual({ Soap: 8 });
  expect(count.question().kind).toBe('create');
});

test.each([
  ['countOwner', { Soap: 1 }],
  ['create', { Gel: 1 }],
])('a barcode that is taken is asked about: %s', async (answer, units) => {
  const count = await openCount();
  count.continuous = true;
  await count.scan(UNKNOWN[0]);
  count.edit('barcode', SOAP);
  count.edit('name', 'Gel');
  await count.send('create');
  expect(count.question().error).toMatchObject({ params: { name: 'Soap' } });
  await count.send(answer, { sharesBarcode: true });
  expect(await count.units()).toEqual(units);
});

test('quick-create with a bad price stays, while its own code and known ones go on counting', async () => {
  const count = await openCount();
  count.continuous = true;
  await count.scan(UNKNOWN[0]);
  count.edit('price', 'abc');
  await Promise.all([UNKNOWN[0], SOAP, UNKNOWN[1]].map(count.scan));
  expect(count.question().error).toMatchObject({ field: 'price' });
  count.edit('price', '3');
  await count.send('nameLater');
  expect(await count.units()).toEqual({ Soap: 1, [UNKNOWN[0]]: 2 });
  expect(count.notCounted()).toEqual([UNKNOWN[1]]);
});

test('a case is offered even after "stop asking", and its size is asked once', async () => {
  const count = await openCount();
  count.scan(UNKNOWN[0]);
  count.send('nameLater', { stopAsking: true });
  await count.scan(OIL_CASE);
  count.send('takeOffer', { offer: count.question().offers[0] });
  count.send('packSize', { packSize: 12 });
  count.send('key', { key: '3' });
  count.scan(OIL_CASE);
  count.send('countIn', { inPacks: false });
  count.send('key', { key: '5' });
  await count.send('key', { key: 'Enter' });
  expect(await count.units()).toEqual({ Oil: 41, [UNKNOWN[0]]: 1 });
});

test("a scale's label asks for the quantity in Continuous too", async () => {
  const count = await openCount();
  count.continuous = true;
  await count.scan(CHEESE_LABEL);
  count.send('takeOffer', { offer: count.question().offers[0] });
  count.send('key', { key: '2' });
  await count.scan('2300456012502');
  expect(count.question()).toMatchObject({ row: { name: 'Cheese' } });
  expect(await count.units()).toEqual({ Cheese: 2 });
});

test('one Undo takes back a link and its count', async () => {
  const count = await openCount();
  count.continuous = true;
  count.scan(UNKNOWN[0]);
  await count.send('link', { item: { id: count.idOf('Soap') } });
  await count.db.write(tx => undoLastChange(tx, count.inventoryId));
  await count.scan(UNKNOWN[0]);
  expect(await count.units()).toEqual({});
  expect(count.question().kind).toBe('create');
});

test("a deleted item's code still finds the line that lists it", async () => {
  const count = await openCount();
  count.continuous = true;
  await count.scan(SOAP);
  await count.db.write(tx => deleteItem(tx, count.idOf('Soap')));
  await count.scan(SOAP);
  expect(await count.units()).toEqual({ Soap: 2 });

  const soap = { itemId: count.idOf('Soap') };
  count.send('open', soap);
  count.send('remove');
  await count.send('open', soap);
  expect(count.notices.at(-1).error.code).toBe('itemGone');
});

test('a code that is too long, or any scan into a closed count, is announced', async () => {
  const count = await openCount();
  await count.db.write(tx => closeInventory(tx, count.inventoryId));
  await Promise.all(['Q'.repeat(4097), SOAP, UNKNOWN[0]].map(count.scan));
  expect(count.notices.map(({ error }) => error.code)).toEqual([
    'codeTooLong',
    'inventoryClosed',
    'inventoryClosed',
  ]);
  expect(count.question()).toBeNull();
});
