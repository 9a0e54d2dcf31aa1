import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readWorkbook } from '../support/readWorkbook.js';
import { ean13 } from '../support/shopData.js';
import { openShop } from './support/shop.js';
import { setQuantity, switchOnContinuous } from './support/steps.js';
import {
  chooseFromMenu,
  compareWith,
  inventoryFromFile,
} from './support/stocktake.js';
import { typeAsScanner } from './support/wedge.js';

const COLA = '7805550001117';
const COLA_CASE = '17805550001114';
const [OIL, TEA, WHISKY, RICE, RICE_NEW_BAG, HONEY] = [
  11, 22, 33, 44, 55, 66,
].map(ean13);
const TILL = `Name,Barcode,SKU,Price,Stock
Cola can,${COLA},,1.50,60
Olive oil,${OIL},,12.00,10
Green tea,${TEA},,4.00,2
Whisky,${WHISKY},,30.00,2
Rice,${RICE},,2.00,-3
Walnuts,,NUT-1,9.00,2.5`;

const scan = (user, ...codes) => typeAsScanner(user.page, codes);
const seesLine = (user, line) => user.role('button', line).waitFor();

async function download(user) {
  const file = user.page.waitForEvent('download');
  await user.tap('Generate');
  return readFileSync(await (await file).path());
}

/** Brings in the till's stock, starts an area, and counts the two cases of cola that it holds. */
async function startArea(user, name) {
  await user.tap('Inventories', 'tab');
  await inventoryFromFile(user, 'Till.csv', Buffer.from(TILL));
  await user.tap('New inventory');
  await user.type('Name', name);
  await user.tap('Start counting');
  await user.sees('Nothing counted yet');
  await switchOnContinuous(user);

  await scan(user, COLA_CASE);
  await user.tapText('This is the code of its case');
  await user.type('Units per scan', '12');
  await user.tap('Save');
  await seesLine(user, 'Cola can: 12');
  await scan(user, COLA_CASE);
  await seesLine(user, 'Cola can: 24');
}

async function countShopFloor(owner) {
  await startArea(owner, 'Shop floor');
  await scan(owner, COLA, COLA, OIL, OIL, OIL, TEA, TEA, RICE_NEW_BAG);
  await owner.tap('Name later');
  await scan(owner, RICE_NEW_BAG);
  await seesLine(owner, `${RICE_NEW_BAG}: 2`);
  await setQuantity(owner, 'Walnuts', '2.25');
  await owner.seesFigure('Units: 35.25');
  await owner.tap('Back');
}

/** Returns the count as the file that its phone sends. */
async function countBackRoom(assistant) {
  await startArea(assistant, 'Back room');
  await scan(assistant, OIL, OIL, HONEY);
  await assistant.type('Name', 'Honey');
  await assistant.type('Price', '7');
  await assistant.tap('Save and count 1');
  await seesLine(assistant, 'Honey: 1');
  await scan(assistant, RICE_NEW_BAG);
  await assistant.tap('Name later');
  await assistant.seesFigure('Units: 28');
  await assistant.tap('Export');
  return download(assistant);
}

async function combineAreas(owner) {
  await chooseFromMenu(owner, 'Combine inventories');
  await owner.tap(/^Shop floor/, 'checkbox');
  assert.ok(await owner.role('button', 'Next').isDisabled());
  await owner.tap(/^Back room/, 'checkbox');
  await owner.picture('combine-pick');
  await owner.tap('Next');
  await owner.type('Name', 'Whole shop');
  await owner.picture('combine');
  await owner.tap('Combine');
  await owner.seesFigure('Units: 63.25');
  await owner.seesFigure('Value: $170.25');
}

async function linkTheNewBag(owner) {
  await owner.tap('Close inventory');
  await owner.sees(/2 items are not counted.\s+1 item has no name./);
  await owner.tap('Keep counting');
  await owner.tap('Name or link');
  await owner.tap(`Link ${RICE_NEW_BAG}`);
  await owner.type('Search', 'rice');
  await owner.tapText('Rice');
  await owner.type('Units per scan', '1');
  await owner.tap('Save');
  await owner.sees('Every counted item has a name');
  await owner.tap('Done');
  await seesLine(owner, 'Rice: 3');
}

/** The rows of Differences from the top, as text. The list reuses its views in any order. */
const differenceRows = user =>
  user.page
    .getByRole('button', { name: /Expected \d/ })
    .evaluateAll(rows =>
      rows
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(row => row.innerText.split('\n').toSpliced(1, 1).join(' ')),
    );

async function findWhatIsMissing(owner) {
  await compareWith(owner, 'Till');
  await owner.seesFigure('Short: −$77.25, 15.25 units, 3 products');
  await owner.seesFigure('Over: +$13.00, 4 units, 2 products');
  await owner.sees('Walnuts');
  await owner.picture('differences');
  assert.deepEqual((await differenceRows(owner)).slice(0, 3), [
    'Olive oil Counted 5 · Expected 10 −5 −$60.00',
    'Cola can Counted 50 · Expected 60 −10 −$15.00',
    'Walnuts Counted 2.25 · Expected 2.5 −0.25 −$2.25',
  ]);

  await owner.tapText('Olive oil');
  await owner.type('Quantity', '9');
  assert.doesNotMatch(
    await owner.page.getByRole('dialog').innerText(),
    /expected/i,
  );
  await owner.picture('recount');
  await owner.tap('Set to 9');
  await owner.seesFigure('Short: −$29.25, 11.25 units, 3 products');
  await owner.sees('Counted 9 · Expected 10');
  assert.match((await differenceRows(owner))[0], /^Cola can/);
}

async function writeOffTheRest(owner) {
  const zeroTheRest = async () => {
    await owner.role('button', /^Whisky.*Expected 2 Not counted/).waitFor();
    await owner.tap('Count the rest as zero');
    await owner.sees('1 expected item will then be short.');
    await owner.tap('Count as zero');
    await owner.seesFigure('Short: −$89.25, 13.25 units, 4 products');
  };
  await owner.tap('Not counted', 'radio');
  await zeroTheRest();
  await owner.tap('Undo');
  await owner.seesFigure('Short: −$29.25, 11.25 units, 3 products');
  await zeroTheRest();
  await owner.tap('Back');
  await seesLine(owner, 'Whisky: 0');
  await owner.picture('compared-count');
  assert.doesNotMatch(await owner.page.innerText('body'), /expected/i);
}

async function closeAndExport(owner) {
  await owner.tap('Close inventory');
  await owner.sees('Every item is counted.');
  await owner.tap('Close inventory');
  await owner.sees('Closed: the count is read-only.');
  await owner.tap('Export');
  for (const name of [
    'Expected',
    'Difference',
    'Difference in value',
    'Add a totals sheet',
  ]) {
    await owner.tap(name, 'switch');
  }
  return readWorkbook(await download(owner));
}

async function deleteTheTill(owner) {
  await owner.tap('Back');
  await owner.tap('Back');
  await owner.tapText('Till');
  await chooseFromMenu(owner, 'Delete inventory');
  await owner.sees('“Whole shop” is compared with it');
  await owner.tap('Delete');
  await owner.tapText('Whole shop');
  await seesLine(owner, 'Whisky: 0');
  await owner.role('button', /^Differences from/).waitFor({ state: 'hidden' });
}

test('two phones with no signal and no account finish a stocktake', async context => {
  const shop = await openShop(context);
  const backRoom = await countBackRoom(await shop.newDevice());
  const owner = await shop.newDevice();
  await countShopFloor(owner);
  await inventoryFromFile(owner, 'Back room.xlsx', backRoom);
  // Both phones have added items since the till's inventory was closed.
  await owner.role('button', /^Till .*100%/).waitFor();

  await combineAreas(owner);
  await linkTheNewBag(owner);
  await findWhatIsMissing(owner);
  await writeOffTheRest(owner);
  const [{ rows }, totals] = await closeAndExport(owner);

  const columns = [
    'Item',
    'Quantity',
    'Expected',
    'Difference',
    'Difference in value',
  ];
  assert.deepEqual(
    rows.map(row => columns.map(column => row[rows[0].indexOf(column)])),
    [
      columns,
      ['Cola can', 50, 60, -10, -15],
      ['Green tea', 2, 2, 0, 0],
      ['Honey', 1, 0, 1, 7],
      ['Olive oil', 9, 10, -1, -12],
      ['Rice', 3, 0, 3, 6],
      ['Walnuts', 2.25, 2.5, -0.25, -2.25],
      ['Whisky', 0, 2, -2, -60],
    ],
  );
  const sums = Object.fromEntries(totals.rows);
  assert.deepEqual(
    ['Units short', 'Value short', 'Units over', 'Value over'].map(
      name => sums[name],
    ),
    [-13.25, -89.25, 4, 13],
  );
  await deleteTheTill(owner);
});
