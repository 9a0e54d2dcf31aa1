import { createInventory } from '../../src/db/inventories/inventoryWrites.js';
import { putRecords } from '../../src/db/storage/tables.js';
import { editCount } from '../../src/rules/records/countEdits.js';
import { blankRecord, editRecord } from '../../src/rules/records/edits.js';
import { lineIdOf } from '../../src/rules/records/kinds.js';

const KINDS =
  'Martillo Cañería Brocha Candado Tornillo Jabón Azúcar Café Pañales Bisagra Alicate Cable Ampolleta Pintura Arroz Aceite Galletas Cuaderno Lápiz Detergente'.split(
    ' ',
  );
const TRAITS =
  'rojo blanco PVC acero líquido grande pequeño universal económico premium doble exterior'.split(
    ' ',
  );
const BRANDS =
  'Andes Cóndor Norte Pacífico Roble Sur Austral Maipo Volcán'.split(' ');
const SIZES = [
  '1/2"',
  '16oz',
  '1L',
  '500 g',
  '40 mm',
  'talla G',
  '2 kg',
  'x12',
];

/** Numbers in [0, 1) that repeat for a seed. */
export function seededRandom(seed) {
  let state = (seed * 7919 + 104729) % 2147483647;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

export function ean13(serial) {
  const body = `780${String(serial).padStart(9, '0')}`;
  const sum = [...body].reduce(
    (total, digit, i) => total + digit * (i % 2 ? 3 : 1),
    0,
  );
  return body + ((10 - (sum % 10)) % 10);
}

/** A made-up catalogue. Item `i` has the barcode `ean13(i)`. */
export function shopItems(count, seed = 1) {
  const random = seededRandom(seed);
  const pick = words => words[Math.floor(random() * words.length)];
  return Array.from({ length: count }, (_, i) => ({
    name: `${pick(KINDS)} ${pick(TRAITS)} ${pick(BRANDS)} ${pick(SIZES)}`,
    price: random() < 0.03 ? null : Math.ceil(random() * 3000) * 1000,
    barcode: ean13(i),
    sku: `FER-${String(i).padStart(5, '0')}`,
    notes: random() < 0.2 ? `Pasillo ${Math.ceil(random() * 30)}` : null,
  }));
}

/** Stores the items, and an inventory that has counted the first `counted` of them. */
export function stockShop(
  db,
  values,
  { counted = 0, name = 'Bodega enero' } = {},
) {
  return db.write(async tx => {
    const items = values.map(item =>
      editRecord('items', blankRecord({ id: tx.newId() }), item, tx.clock),
    );
    await putRecords(tx, 'items', items);
    const inventoryId = await createInventory(tx, { name });
    const lines = items.slice(0, counted).map(({ id: itemId, price }, i) =>
      editCount(
        blankRecord({
          id: lineIdOf(inventoryId, itemId),
          inventoryId,
          itemId,
        }),
        {
          quantity: ((i * 37) % 200) * 250,
          deletedAt: null,
          unitPriceSnapshot: price ?? null,
        },
        tx.clock,
      ),
    );
    await putRecords(tx, 'countLines', lines);
    return { inventoryId, itemIds: items.map(item => item.id) };
  });
}
