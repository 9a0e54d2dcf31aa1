import { detectMapping } from './mapping.js';

function mapped(...headers) {
  const found = Object.entries(detectMapping(headers)).filter(
    ([, index]) => index !== null,
  );
  return Object.fromEntries(
    found.map(([field, index]) => [field, headers[index]]),
  );
}

test.each([
  [
    'name',
    [
      'Name*',
      'NOMBRE',
      'Artículo',
      'articulo',
      'Nombre del producto',
      'productName',
      'Descripción',
    ],
  ],
  [
    'price',
    [
      'Precio [Centro]',
      'Precio de venta',
      'Sales Price',
      'Sale price',
      'Precio CLP',
      'Price ($)',
      'P.V.P.',
      'unit_price',
      'Price incl. VAT',
      'Precio 1',
    ],
  ],
  [
    'barcode',
    [
      'CÓDIGO DE BARRAS',
      'Co\u0301digo',
      'Bar code',
      'EAN-13',
      'UPC/EAN',
      'Cód. barra',
      'Código de barras (opcional)',
    ],
  ],
  ['sku', ['SKU', 'Código interno', 'Código (SKU)', 'Item No.', 'Referencia']],
  ['notes', ['Notas', 'Notes:', 'Observaciones']],
  [
    'quantity',
    [
      'Qty.',
      'Cantidad',
      'In stock [Centro]',
      'En inventario [Centro]',
      'Current Quantity Main St',
      'inventory_Main_Outlet',
      'Variant Inventory Qty',
      'Quantity On Hand',
      'Cantidad a la mano',
      'Stock actual',
      'Existencias',
    ],
  ],
])('the usual headers for %s are mapped', (field, headers) => {
  expect(headers.map(header => mapped(header))).toEqual(
    headers.map(header => ({ [field]: header })),
  );
});

test.each([
  'Costo',
  'Cost price',
  'Precio de compra',
  'Precio (costo)',
  'Precio oferta',
  'Variant Compare At Price',
  'Precio total',
  'Nombre del proveedor',
  'Barcode type',
  'constructor',
  'In stock?',
  'Low stock [Centro]',
  'Stock mínimo',
  'Stock (min)',
  'New Quantity Main St',
])('%s is left for the user', header => {
  expect(mapped(header)).toEqual({});
});

test.each([
  [['Sale price', 'Regular price'], { price: 'Regular price' }],
  [['Sale price', 'Price'], { price: 'Price' }],
  [['Precio [Centro]', 'Precio [Norte]'], {}],
  [
    ['Código interno', 'Código de barras'],
    { sku: 'Código interno', barcode: 'Código de barras' },
  ],
  [
    ['Código', 'Código de barras'],
    { sku: 'Código', barcode: 'Código de barras' },
  ],
  [['SKU', 'Código'], { sku: 'SKU', barcode: 'Código' }],
  [['Descripción', 'Nombre'], { name: 'Nombre', notes: 'Descripción' }],
  [['Item', 'Item name'], { name: 'Item name' }],
])('%j is settled side by side', (headers, expected) => {
  expect(mapped(...headers)).toEqual(expected);
});
