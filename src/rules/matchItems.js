import { fold } from './text.js';

const nameOf = item => fold(item.name).replace(/\s+/g, ' ');
const skusOf = item => (item.skuKey === null ? [] : [item.skuKey]);
const together = (codes, ...rest) =>
  codes.map(code => [code, ...rest].join('\0'));

/** What can identify an item, from the surest to the least sure. Each gives the item's keys. */
const IDENTITIES = [
  item => together(item.barcodeKeys, item.skuKey, nameOf(item)),
  item => together(item.barcodeKeys, item.skuKey),
  item => item.barcodeKeys,
  item => together(skusOf(item), nameOf(item)),
  skusOf,
  item => [nameOf(item)],
];

const differ = (codes, others) =>
  codes.length > 0 &&
  others.length > 0 &&
  !codes.some(code => others.includes(code));

const areDistinct = (item, other) =>
  differ(skusOf(item), skusOf(other)) ||
  differ(item.barcodeKeys, other.barcodeKeys);

/** Maps each key to the one item that has it, or to null when several do. */
function soleOwners(items, keysOf) {
  const owners = new Map();
  for (const item of items) {
    for (const key of keysOf(item)) {
      owners.set(
        key,
        owners.has(key) && owners.get(key) !== item ? null : item,
      );
    }
  }
  return owners;
}

/**
 * Pairs a guest's items with an account's, one to one. Each is `{ id, name, skuKey, barcodeKeys }`.
 * What several items share on either side pairs nothing, and two items whose SKUs or barcodes
 * differ are never paired. Returns a Map of guest id to account id, which starts from `known`.
 */
export function matchItems(guestItems, accountItems, known = []) {
  const matches = new Map(known);
  const taken = new Set(matches.values());
  for (const keysOf of IDENTITIES) {
    if (
      guestItems.every(({ id }) => matches.has(id)) ||
      accountItems.every(({ id }) => taken.has(id))
    ) {
      break;
    }
    const accountOwners = soleOwners(accountItems, keysOf);
    for (const [key, guest] of soleOwners(guestItems, keysOf)) {
      const own = accountOwners.get(key);
      if (
        guest &&
        own &&
        !matches.has(guest.id) &&
        !taken.has(own.id) &&
        !areDistinct(guest, own)
      ) {
        matches.set(guest.id, own.id);
        taken.add(own.id);
      }
    }
  }
  return matches;
}
