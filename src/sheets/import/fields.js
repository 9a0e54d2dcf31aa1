import { readBarcode, readSku } from './codeCells.js';
import { readPrice } from './priceCells.js';
import { readQuantity } from './quantityCells.js';
import { readText } from './textCells.js';

/**
 * Each column that Import knows, in the order shown. A text field of items needs only an entry here.
 *
 * - `headers`: what shops' files call it, folded and with the best first. Those in one string are
 *   equally good. A header that stands under two fields goes to the first that wants it.
 * - `perShop`: headers that end in a shop's name. They rank last.
 * - `read(cell, column, row)`: a filled cell's value.
 * - `width`: in the preview.
 */
export const IMPORT_FIELDS = {
  name: {
    headers: [
      'product name, item name, article name, product service name, nombre producto, nombre articulo, nombre item',
      'name, nombre',
      'item, product, article, articulo, producto, title, product title, titulo',
      'description, item description, product description, descripcion, desc',
      'display name, nombre mostrado, denominacion, detalle, glosa, concepto',
    ],
    read: readText,
    width: 160,
  },
  price: {
    headers: [
      'regular price, precio normal, precio regular, precio habitual',
      'sales price, sales price rate, selling price, sell price, retail price, precio venta, p venta, pvp, precio publico, precio venta publico, valor venta',
      'precio con iva, precio final, precio venta bruto',
      'price, precio, item price, product price, variant price',
      'unit price, precio unitario, p unitario, p unit, list price, precio lista, default price, precio por defecto, rrp',
      // Beside another price it is a discount, and loses. Alone it is what the shop charges.
      'sale price',
      'valor unitario',
    ],
    read: readPrice,
    width: 106,
    isAmount: true,
  },
  barcode: {
    headers: [
      'barcode, barcodes, variant barcode, variant barcodes, item barcode, product barcode, codigo barras, codigo barra, codigos barras, cod barras, cod barra, cod bar',
      'ean, ean 13, upc, upc a, gtin, isbn, codigo ean, codigo upc, ean code, upc code, scan code',
      'qr, qr code, codigo qr',
      'codigo, code, cod',
    ],
    read: readBarcode,
    width: 150,
  },
  sku: {
    headers: [
      'sku, custom sku, variant sku, item sku, product sku, sku code, codigo sku, stock keeping unit',
      'codigo interno, cod interno, internal code, internal reference, default code, referencia interna',
      'product code, item code, stock code, codigo producto, codigo articulo, cod producto, cod articulo, item number, item no, part number',
      'reference, referencia, ref, clave, plu',
      'codigo, code, cod',
    ],
    read: readSku,
    width: 92,
  },
  notes: {
    headers: [
      'notes, note, notas, nota',
      'comments, comment, remarks, comentarios, comentario, observaciones, observacion, obs',
      'description, item description, product description, body html, descripcion, details, detalle, detalles',
    ],
    read: readText,
    width: 160,
  },
  // Not an item's: it is read only for a new inventory.
  quantity: {
    headers: [
      'counted, counted quantity, cantidad contada, conteo',
      'quantity, qty, cantidad, cant',
      'on hand, quantity on hand, qty on hand, stock on hand, qoh, stock quantity, stock qty, quantity in stock, current stock, current quantity, inventory quantity, variant inventory qty, cantidad a mano',
      'stock, in stock, stock level, inventory, inventario, en inventario, existencia, existencias',
      'available, qty available, quantity available, available quantity, disponible, cantidad disponible, stock disponible',
      'count, units, unidades, saldo',
    ],
    perShop: /^(?:current quantity |cantidad actual |inventory_)/i,
    read: readQuantity,
    width: 80,
    isAmount: true,
  },
};
