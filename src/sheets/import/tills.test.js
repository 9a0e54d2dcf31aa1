import {
  csvFile,
  readItemsOf,
  xlsxFile,
} from '../../../tests/support/spreadsheets.js';

const [A, B, UPC] = ['7805550001117', '7805550002220', '036000291452'];

async function read(...lines) {
  const { items, errors } = await readItemsOf(csvFile(lines.join('\n')));
  expect(errors).toEqual([]);
  return items;
}

// prettier-ignore
test.each([
  ['Square', ['Item Name,Variation Name', 'Wool sock,Small', 'Wool sock,Large', 'Tin mug,Regular'], ['Wool sock Small', 'Wool sock Large', 'Tin mug']],
  ['Square with options', ['Item Name,Variation Name,Option Name 1,Option Value 1,Option Value 2', 'Cap,"S, Red",Size,S,Red'], ['Cap S, Red']],
  ['Square in Spanish', ['Nombre del artículo,Nombre de la variante', 'Gorra,Roja', 'Taza,Normal'], ['Gorra Roja', 'Taza']],
  ['Shopify', ['Handle,Title,Option1 Value,Variant Price', 'cap,Cap,Red,5', 'cap,,Blue,6', 'cap,,,', 'mug,Mug,Default Title,2'], ['Cap Red', 'Cap Blue', 'Mug']],
  ['Loyverse', ['Handle,SKU,Name,Option 1 name,Option 1 value,Option 2 value,SKU of included item', 'j,1,Jeans,Waist,32,32,', 'j,2,,,32,34,', ',,,,,,7'], ['Jeans 32 32', 'Jeans 32 34']],
  ['Loyverse in Spanish', ['Handle,REF,Nombre,Opción 1 nombre,Opción 1 valor', 'g,1,Gorra,Color,Roja', 'g,2,,,Azul'], ['Gorra Roja', 'Gorra Azul']],
  ['Lightspeed', ['handle,name,variant_option_one_name,variant_option_one_value', 'cap,Cap,Colour,Red', 'cap,Cap / Blue,Colour,Blue'], ['Cap Red', 'Cap / Blue']],
  ['Tiendanube', ['Identificador de URL,Nombre,Nombre de propiedad 1,Valor de propiedad 1', 'g,Gorra,Color,Roja', 'g,,Color,Azul'], ['Gorra Roja', 'Gorra Azul']],
  ['Odoo', ['Name,Variant Values,Sales Price', 'Cap,Color: Red,5', ',Size: M,'], ['Cap Color: Red Size: M']],
  ['WooCommerce', ['Name,Attribute 1 value(s)', 'Cap,"Red, Blue"', 'Cap,Red', 'Cap - Blue,Blue', 'Mug,Tin'], ['Cap', 'Cap Red', 'Cap - Blue', 'Mug']],
  ['a list with merged names', ['Name,Variant', 'Cap,Red', ',Blue'], ['Cap Red', 'Cap Blue']],
  ['a list with sizes', ['Nombre,Marca,Talla', 'Polera,Sur,S', 'Polera,Sur,M', 'Gorra,Sur,L'], ['Polera S', 'Polera M', 'Gorra']],
])('variants from %s get their names', async (_, lines, names) => {
  expect((await read(...lines)).map(item => item.name)).toEqual(names);
});

test('a variant of no named item is still a row with no name', async () => {
  const file = csvFile('Handle,Title,Option1 Value\ncap,Cap,Red\nmug,,Blue');
  expect((await readItemsOf(file)).errors).toEqual([[3, 'nameRequired']]);
});

test('a long name gives way to its variant', async () => {
  const [{ name }] = await read('Name,Variant', `${'n'.repeat(200)},Red`);
  expect(name).toBe(`${'n'.repeat(196)} Red`);
});

// prettier-ignore
test.each([
  [['Name,Price,Product Code,SKU', `x,1,${A},S`], [[A, 'S']]],
  [['Name,Product Code', `x,${A}`, `y,${B}`, 'z,12'], [[A, null], [B, null], ['12', null]]],
  [['Name,Product Code', 'x,7805550001118'], [[null, '7805550001118']]],
  [['Nombre,Código,Lector', `x,12,${A}`], [[A, '12']]],
  [['Name,SKU', `x,${A}`], [[null, A]]],
  [['Name,Case barcode', `x,${A}`], [[null, null]]],
  [['UPC,EAN,Custom SKU,Item,Price', `${UPC},,S,x,1`, `,${A},T,y,1`, '0,123,U,z,1'], [[UPC, 'S'], [A, 'T'], ['123', 'U']]],
])('%j has the barcodes and SKUs %j', async (lines, codes) => {
  const items = await read(...lines);
  expect(items.map(({ barcode, sku }) => [barcode, sku])).toEqual(codes);
});

test('barcodes that start far down a workbook are found', async () => {
  const rows = [
    ['Name', 'Lookup'],
    ...Array(100).fill(['Loose']),
    ['Tea', Number(A)],
  ];
  expect((await readItemsOf(xlsxFile(rows))).items.at(-1).barcode).toBe(A);
});
