import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from './support/shop.js';

const csv = (name, ...lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

async function openImport(context, file) {
  const user = await (await openShop(context)).newDevice();
  await user.tap('Import a file');
  await user.pickFile('Choose a file', file);
  return user;
}

test('a dismissed picker keeps the file, and a double tap on Import leaves the errors in view', async context => {
  const user = await openImport(context, csv('names.csv', 'Name', 'Clay pot'));
  await user.sees('scanning will find none');
  await user.picture('import-no-codes');

  const chooser = user.page.waitForEvent('filechooser');
  await user.tap('Another file');
  await (await chooser).element().dispatchEvent('cancel');
  await user.pickFile('Another file', csv('report.pdf', '%PDF-1.7'));
  await user.sees('This is not an .xlsx, .xls or .csv file');
  await user.sees('names.csv');

  await user.pickFile(
    'Another file',
    csv(
      'till.csv',
      'EAN,Item,Price',
      '7.80123E+12,Teapot,5',
      '"7805550001117,7805550002220",Cheese,variable',
      ',Mug,2 x 5',
    ),
  );
  await user.page.getByText('Row 4 · column “Price”').scrollIntoViewIfNeeded();
  await user.picture('import-preview-errors');
  await user.role('button', 'Import').dblclick({ delay: 80 });
  await user.sees('Row 2 · column “EAN”');
  await user.sees(/^Created\s*2$/);
  await user.picture('import-summary');
  await user.tap('Done');
  await user.sees('Cheese');
});

test('Back asks before it stops an import', async context => {
  const rows = Array.from({ length: 50000 }, (_, i) => `Candle ${i},C-${i}`);
  const user = await openImport(
    context,
    csv('big.csv', 'Name,SKU', rows.join('\n')),
  );
  await user.tap('Import');
  await user.sees('Importing…');
  await user.tap('Back');
  await user.picture('import-stop');
  await user.tap('Keep importing');
  await user.tap('Back');
  await user.tap('Stop');
  await user.sees('Your catalogue is empty');
});

test('a till’s stock becomes a closed inventory, in Spanish on a narrow phone', async context => {
  const shop = await openShop(context);
  const user = await shop.newDevice({
    locale: 'es-CL',
    viewport: { width: 320, height: 568 },
  });
  await user.tap('Inventarios', 'tab');
  await user.tap('Más');
  await user.tap('Nuevo inventario desde un archivo');
  await user.picture('import-inventory-pick');
  await user.pickFile(
    'Elegir un archivo',
    csv(
      'caja.csv',
      'Código;Nombre;Precio;Existencias',
      'A1;Té;1.200;3',
      'B2;Sal;500;-2',
      'C3;;;1',
      'D4;Pan;;1.250',
    ),
  );
  assert.equal(await user.field('Nombre del inventario').inputValue(), 'caja');
  await user.type('Nombre del inventario', ' ');
  await user.tap('Importar');
  await user.role('alert').waitFor();
  await user.picture('import-inventory-choices');
  await user.type('Nombre del inventario', 'Caja enero');
  await user.tap('Importar');
  await user.sees(/^Líneas\s*2$/);
  await user.picture('import-inventory-summary');
  await user.tap('Listo');
  await user.sees('Caja enero');
  await user.sees('Cerrado');
  await user.sees('$3.600');
});

test('a word typed as the currency saves no part of itself', async context => {
  const user = await (await openShop(context)).newDevice({ online: true });
  await user.tap('Settings', 'tab');
  await user.field('Currency code').clear();
  await user.field('Currency code').pressSequentially('pesos');
  await user.sees('Type a three-letter code');
  await user.page.reload();
  await user.tap('Settings', 'tab');
  assert.equal(await user.field('Currency code').inputValue(), 'USD');
});
