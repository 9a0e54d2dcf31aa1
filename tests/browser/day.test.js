import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { readWorkbook } from '../support/readWorkbook.js';
import { shopItems } from '../support/shopData.js';
import { openShop } from './support/shop.js';
import { typeAsScanner } from './support/wedge.js';

const ITEMS = shopItems(4000, 31);
const [BY_CAMERA, BY_SCANNER] = [ITEMS.slice(0, 40), ITEMS.slice(40, 240)];
const [PIPE, MISTAKE] = ITEMS.slice(300).filter(item => item.price);
const CHILE = { locale: 'es-CL', timezoneId: 'America/Santiago' };
const pesos = hundredths =>
  new Intl.NumberFormat('es-CL').format(hundredths / 100);

function priceList() {
  const rows = ITEMS.map(({ name, price, barcode, sku }) => [
    name,
    price && `$ ${pesos(price)}`,
    barcode,
    sku,
  ]);
  const lines = [
    ['Lista de precios'],
    ['Artículo', 'Precio de venta', 'Código de barras', 'SKU'],
    ...rows,
  ];
  return Buffer.from(Papa.unparse(lines, { delimiter: ';' }), 'latin1');
}

async function enterAccount(user, button) {
  await user.setOnline(true);
  await user.tap('Ajustes', 'tab');
  await user.tap(button);
  await user.type('Correo', 'rosa@tienda.example');
  await user.type('Contraseña', 'martillo y clavos');
  await user.tap(button);
  await user.sees('Sincronizado');
  await user.setOnline(false);
}

async function openCount(user) {
  await user.tap('Inventarios', 'tab');
  await user.tapText('Bodega enero');
}

async function setUpShop(owner) {
  await owner.tap('Ajustes', 'tab');
  await owner.type('Código de moneda', 'clp');
  await owner.tap('0', 'radio');
  await owner.sees('$8.990');
  await owner.tap('Catálogo', 'tab');
  await owner.tap('Importar un archivo');
  await owner.pickFile('Elegir un archivo', {
    name: 'precios.csv',
    mimeType: 'text/csv',
    buffer: priceList(),
  });
  await owner.sees('Primeras filas');
  await owner.tap('Importar');
  await owner.tap('Listo');
  await owner.tap('Inventarios', 'tab');
  await owner.tap('Nuevo inventario');
  await owner.type('Nombre', 'Bodega enero');
  await owner.tap('Empezar a contar');
  await owner.sees('Sin contar 4.000');
  await owner.tap('Volver');
}

async function countByCameraAndSearch(owner) {
  await owner.tap('Escanear');
  await owner.tap('Continuo', 'switch');
  await owner.sees('40 productos · 40 unidades');
  await owner.picture('day-scanner');
  await owner.tap('Volver');
  for (const [item, typed, button] of [
    [PIPE, '12,5', 'Fijar en 12,5'],
    [PIPE, '4x12', 'Sumar 48'],
    [MISTAKE, '500', 'Fijar en 500'],
  ]) {
    await owner.type('Buscar', item.sku);
    await owner.role('button', 'Borrar la búsqueda').waitFor();
    await owner.tapText(item.sku);
    await owner.type('Cantidad', typed);
    await owner.tap(button);
    await owner
      .role('button', 'Borrar la búsqueda')
      .waitFor({ state: 'hidden' });
  }
  await owner.tap('Deshacer');
  await owner.seesFigure('Unidades: 100,5');
  await owner.picture('day-count');
}

async function countByScanner(clerk) {
  const scan = async items => {
    await clerk.field('Buscar').click();
    await typeAsScanner(
      clerk.page,
      items.map(item => item.barcode),
    );
  };
  await clerk.tap('Más');
  await clerk.tap('Continuo: cada lectura suma 1', 'switch');
  await clerk.tap('Cerrar');
  await scan([...BY_SCANNER.slice(0, 100), MISTAKE]);
  await clerk.seesFigure('Unidades: 101');

  await clerk.setOnline(true);
  await clerk.page.reload();
  await openCount(clerk);
  await clerk.setOnline(false);
  await clerk.tap('Deshacer');
  await scan(BY_SCANNER.slice(100));
  await clerk.seesFigure('Unidades: 200');
}

test('a day in a shop: two devices count offline in Spanish and pesos, sync, close and export', async context => {
  const shown = BY_CAMERA.map(item => ({ code: item.barcode, ms: 300 }));
  const shop = await openShop(context, {
    film: [{ ms: 3000 }, ...shown, { ms: 4000 }],
  });
  const [owner, clerk] = [
    await shop.newDevice(CHILE),
    await shop.newDevice(CHILE),
  ];
  await setUpShop(owner);
  await enterAccount(owner, 'Crear cuenta');
  await enterAccount(clerk, 'Iniciar sesión');
  await openCount(owner);
  await openCount(clerk);
  await countByCameraAndSearch(owner);
  await countByScanner(clerk);

  for (const user of [clerk, owner]) {
    await user.sees('Falta sincronizar');
    await user.setOnline(true);
    await user.sees('Sincronizado');
  }
  const counted = [
    ...[...BY_CAMERA, ...BY_SCANNER].map(item => [item, 1]),
    [PIPE, 60.5],
  ];
  const value = counted.reduce(
    (sum, [{ price }, quantity]) => sum + price * quantity,
    0,
  );
  await owner.seesFigure('Unidades: 300,5');
  await owner.seesFigure(`Valor: $${pesos(value)}`);
  await owner.tap('Cerrar inventario');
  await owner.sees('Quedan 3.759 artículos sin contar.');
  await owner.picture('day-close');
  await owner.tap('Cerrar inventario');
  await owner.sees('solo lectura.');
  await owner.tap('Exportar');
  await owner.sees('241 filas');
  await owner.picture('day-export');

  const download = owner.page.waitForEvent('download');
  await owner.tap('Generar');
  const [{ rows }] = await readWorkbook(
    readFileSync(await (await download).path()),
  );
  const [header, ...lines] = rows;
  const column = title => lines.map(line => line[header.indexOf(title)]);
  assert.deepEqual(
    new Map(column('SKU').map((sku, row) => [sku, column('Cantidad')[row]])),
    new Map(counted.map(([item, quantity]) => [item.sku, quantity])),
  );
  assert.equal(
    column('Total').reduce((sum, total) => sum + (total ?? 0), 0),
    value / 100,
  );
});
