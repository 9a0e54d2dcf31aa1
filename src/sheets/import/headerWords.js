/**
 * The headers that shops' files use for each field, folded and with the best first. Headers in one
 * entry are equally good. A header that stands under two fields goes to the first that wants it.
 */
export const HEADERS = {
  name: [
    'product name, item name, article name, nombre producto, nombre articulo, nombre item',
    'name, nombre',
    'item, product, article, articulo, producto, title, titulo',
    'description, item description, product description, descripcion, desc',
    'denominacion, detalle, glosa, concepto',
  ],
  price: [
    'regular price, precio normal, precio regular, precio habitual',
    'sales price, selling price, sell price, retail price, precio venta, p venta, pvp, precio publico, precio venta publico, valor venta',
    'precio con iva, precio final',
    'price, precio, item price, product price, variant price',
    'unit price, precio unitario, p unitario, p unit, list price, precio lista, default price, rrp',
    // Beside another price it is a discount, and loses. Alone it is what the shop charges.
    'sale price',
    'valor unitario',
  ],
  barcode: [
    'barcode, barcodes, variant barcode, item barcode, product barcode, codigo barras, codigo barra, codigos barras, cod barras, cod barra',
    'ean, ean 13, upc, upc a, gtin, isbn, codigo ean, codigo upc, ean code, upc code',
    'qr, qr code, codigo qr',
    'codigo, code, cod',
  ],
  sku: [
    'sku, variant sku, item sku, product sku, sku code, codigo sku, stock keeping unit',
    'codigo interno, cod interno, internal code, internal reference, referencia interna',
    'product code, item code, stock code, codigo producto, codigo articulo, cod producto, cod articulo, item number, item no, part number',
    'reference, referencia, ref, clave',
    'codigo, code, cod',
  ],
  notes: [
    'notes, note, notas, nota',
    'comments, comment, remarks, comentarios, comentario, observaciones, observacion, obs',
    'description, item description, product description, descripcion, details, detalle, detalles',
  ],
};

export const FILLERS = 'de del el la al of the o or y and';

/** Words that may follow a header without changing what it is, as may a currency or a number. */
export const SUFFIXES = `product producto item articulo required optional obligatorio requerido
  opcional ean upc gtin isbn number no unit unitario unidad each per por incl inc with con incluido
  iva vat tax actual current pesos euros`;

/** Words that make a header something other than the shop's own name, price or code. */
export const DISQUALIFIERS = `cost costo coste compra purchase buy supplier vendor proveedor
  wholesale mayor mayorista mayoreo discount discounted descuento oferta offer promo rebajado old
  anterior total category categoria type tipo`;
