import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ean13 } from '../support/shopData.js';
import { openShop } from './support/shop.js';
import {
  generate,
  importFile,
  startCount,
  switchOnContinuous,
} from './support/steps.js';
import { typeAsScanner, typeByHand } from './support/wedge.js';

const [HONEY, BRUSH, UNKNOWN] = ['7805550001117', ean13(7), '96385074'];
const HONEY_CASE = '17805550001114';
const CATALOGUE = `name,price,barcode,sku
Honey,5,${HONEY},
Brush,2,${BRUSH},
Washer,1,,24
Bolt,1,,500
Oil filter PH3614,9,,
Cheese,8,2300456000004,`;

/** A user with a typing scanner, on the catalogue. */
async function withScanner(shop, catalogue = CATALOGUE) {
  const user = await shop.newDevice();
  if (catalogue) {
    await importFile(user, 'items.csv', Buffer.from(catalogue));
    await user.tap('Done');
  }
  return Object.assign(user, {
    scan: (...codes) => typeAsScanner(user.page, codes),
    keys: text => typeByHand(user.page, text),
    seesSheet: name => user.role('heading', name).waitFor(),
    async seesLines(...lines) {
      await user.role('radio', `Counted ${lines.length}`).waitFor();
      for (const line of lines) {
        await user.role('button', line).waitFor();
      }
    },
  });
}

const IN_A_COUNT = {
  async 'a tap after several scans goes to the last'(user) {
    await user.scan(UNKNOWN, HONEY, HONEY, BRUSH);
    await user.seesSheet('Brush');
    await user.page.getByRole('status').getByText('Not counted').waitFor();
    await user.picture('not-counted');
    await user.tap('+1');
    await user.tap('Close');
    await user.seesLines('Brush: 1', `${UNKNOWN}: 1`);
  },

  async 'scan, number, Enter adds, although the number is a SKU'(user) {
    for (const code of [HONEY, HONEY, UNKNOWN]) {
      await user.scan(code);
      await user.keys('24\n');
    }
    await user.seesLines('Honey: 48', `${UNKNOWN}: 24`);
  },

  async 'the next scan saves a typed number, wherever it was typed'(user) {
    await user.scan(HONEY);
    await user.keys('5');
    await user.scan(BRUSH);
    await user.seesSheet('Brush');
    await user.type('Quantity', '7');
    await user.scan('500');
    await user.seesSheet('Bolt');
    assert.equal(await user.field('Quantity').inputValue(), '');
    await user.tap('Close');
    await user.seesLines('Honey: 5', 'Brush: 7');
  },

  async 'an invalid number stays, and the scan is announced'(user) {
    await user.scan(HONEY);
    await user.keys('4x');
    await user.scan(BRUSH);
    await user.sees('Not counted. Finish what is open');
    await user.picture('invalid');
    await user.keys('3\n');
    await user.seesLines('Honey: 12');
  },

  async 'scans save quick-create with the name typed so far'(user) {
    await switchOnContinuous(user);
    await user.scan(UNKNOWN);
    await user.sees('Unknown code');
    await user.type('Name', 'Zip ties');
    await user.scan(HONEY, BRUSH);
    await user.seesLines('Zip ties: 1', 'Honey: 1', 'Brush: 1');
    await user.seesFigure('Value: $7.00');
  },

  async 'a scan is taken under a tapped line’s sheet, and on the Scan screen'(
    user,
  ) {
    await user.type('Search', 'bol');
    await user.tapText('Bolt');
    await user.tap('3');
    await user.scan(HONEY);
    await user.keys('2\n');
    await user.tap('Scan');
    await user.sees('+2 · now 2');
    await user.scan(HONEY);
    await user.tap('4');
    await user.scan(BRUSH);
    await user.keys('1\n');
    await user.tap('Back');
    await user.seesLines('Bolt: 3', 'Honey: 6', 'Brush: 1');
  },

  async 'History takes a scan, and Export announces that it does not'(user) {
    await switchOnContinuous(user);
    await user.tap('More');
    await user.tap('History');
    await user.sees('No changes yet');
    await user.scan(HONEY);
    await user.sees('+1 · now 1');
    await user.tap('Back');
    await user.seesLines('Honey: 1');
    await user.tap('Export');
    await user.role('button', 'Generate').waitFor();
    await user.scan(BRUSH);
    await user.sees('Not counted. Go back to the count');
  },

  async 'codes may end with Tab, or with two keys'(user) {
    await switchOnContinuous(user);
    for (const ending of ['\t', '\t\n', '\n\n']) {
      await user.field('Search').click();
      await typeAsScanner(user.page, [HONEY, BRUSH], { ending });
    }
    await user.seesLines('Honey: 3', 'Brush: 3');
  },

  async 'what is typed by hand is a search, and no part of the next code'(
    user,
  ) {
    await switchOnContinuous(user);
    await user.field('Search').click();
    await user.keys('500\n');
    await user.role('button', 'Bolt: Not counted').waitFor();
    await user.tap('Clear the search');
    await user.keys('hon');
    await user.role('button', 'Honey: Not counted').waitFor();
    assert.equal(await user.field('Search').inputValue(), 'hon');
    await user.scan(BRUSH);
    await user.seesLines('Brush: 1');
  },

  async 'a code in an item’s name is offered, and one Undo unlinks it'(user) {
    await switchOnContinuous(user);
    await user.scan('PH3614');
    await user.sees('Unknown code');
    await user.picture('offer');
    await user.tapText('Oil filter PH3614');
    await user.seesLines('Oil filter PH3614: 1');
    await user.tap('Undo');
    await user.seesLines();
    await user.scan('PH3614');
    await user.sees('Unknown code');
  },

  async 'a case is asked about once, and then counts as its pack'(user) {
    await user.scan(HONEY_CASE);
    await user.tapText('Honey');
    await user.page.getByRole('dialog').getByText(HONEY_CASE).waitFor();
    await user.page.getByRole('dialog').getByRole('textbox').fill('12');
    await user.scan(BRUSH);
    await user.sees('Not counted. Finish what is open');
    await user.picture('pack-size');
    await user.keys('\n');
    await user.sees('Packs of 12');
    await user.tap('3');
    await user.sees('3 packs = 36 units');
    await user.picture('packs');
    await user.tap('Add 36');
    await switchOnContinuous(user);
    await user.scan(HONEY_CASE);
    await user.sees('Pack of 12: +12 · now 48');
    await user.tap('Scan');
    await user.sees('Type a code');
    await user.scan(HONEY_CASE);
    await user.sees('Pack of 12: +12 · now 60');
  },

  async 'a scale’s label asks for its quantity'(user) {
    await switchOnContinuous(user);
    await user.scan('2300456007508');
    await user.tapText('Cheese');
    await user.keys('0.75');
    await user.scan('2300456012502');
    await user.keys('1.25\n');
    await user.seesLines('Cheese: 2');
  },

  async 'a closed inventory offers Reopen, and then takes the scan'(user) {
    await user.tap('Close inventory');
    await user.sees('Close this inventory?');
    await user.scan(BRUSH);
    await user.sees('Not counted. Finish what is open');
    await user.tap('Close inventory');
    await user.sees('Closed: the count is read-only.');
    await user.scan(HONEY);
    await user.sees('Inventory closed');
    await user.tap('Reopen');
    await user.tap('+1');
    await user.seesFigure('Units: 1');
  },
};

test('a typing scanner', async context => {
  const shop = await openShop(context);
  const check = (name, steps, catalogue) =>
    context.test(name, async () => {
      const user = await withScanner(shop, catalogue);
      try {
        await steps(user);
      } finally {
        await user.picture(`end-${name.slice(0, 20).replace(/\W/g, '-')}`);
        await user.page.context().close();
      }
    });

  for (const [name, steps] of Object.entries(IN_A_COUNT)) {
    await check(name, async user => {
      await startCount(user);
      await steps(user);
    });
  }

  await check('finds items in the catalogue, and fills a form', async user => {
    await user.sees('Honey');
    await user.scan('NONE-1');
    await user.sees('NONE-1');
    await user.scan(HONEY);
    await user.sees('Quantity in each inventory');
    await user.tap('Back');
    await user.field('Search').click();
    await user.scan(UNKNOWN);
    await user.tap('Create item with this code');
    await user.field('Barcode').click();
    await user.scan('A-100');
    await user.field('SKU').click();
    await user.scan('B-200');
    assert.equal(await user.field('Barcode').inputValue(), 'A-100');
    assert.equal(await user.field('SKU').inputValue(), 'B-200');
  });

  await check(
    'counts a whole shop with an empty catalogue, across a restart',
    async user => {
      const codes = Array.from({ length: 320 }, (_, i) => ean13(i));
      await startCount(user);
      await switchOnContinuous(user);
      await user.scan(...codes.slice(0, 300));
      await user.role('group', 'Units: 299').waitFor({ timeout: 240_000 });
      await user.setOnline(true);
      await user.page.reload();
      await user.tap('Inventories', 'tab');
      await user.tapText('Bodega enero');
      await user.seesFigure('Units: 299');
      await user.scan(codes[299]);
      await user.tap('Name later, and stop asking in this count');
      await user.scan(...codes.slice(300));
      await user.tap('Export');
      const [header, ...rows] = await generate(user);
      const cells = title => rows.map(row => row[header.indexOf(title)]);
      assert.deepEqual(cells('Barcode').sort(), codes);
      assert.deepEqual(new Set(cells('Quantity')), new Set([1]));
    },
    null,
  );
});
