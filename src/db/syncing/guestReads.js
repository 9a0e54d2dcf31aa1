import { v5 as derivedUuid } from 'uuid';
import { unitsPerScan } from '../../rules/codeMatching.js';
import { moneyFieldsOf } from '../../rules/guestRecords.js';
import { matchItems } from '../../rules/matchItems.js';

/** What the user would see go, were this database discarded. */
export async function countContents(tx) {
  const [contents] = await tx.all(
    `SELECT (SELECT items FROM catalogueTotals) AS items, count(*) AS inventories,
       coalesce(sum(lines), 0) AS lines
     FROM inventories LEFT JOIN inventoryTotals ON inventoryId = id WHERE deletedAt IS NULL`,
  );
  return contents;
}

export async function hasPrices(tx) {
  const tests = ['items', 'countLines'].flatMap(kind =>
    moneyFieldsOf(kind).map(
      field =>
        `EXISTS (SELECT 1 FROM ${kind} WHERE deletedAt IS NULL AND ${field} IS NOT NULL)`,
    ),
  );
  const [{ found }] = await tx.all(`SELECT ${tests.join(' OR ')} AS found`);
  return Boolean(found);
}

/** A pack's code is left out: an item whose own barcode it is counts packs, not units. */
async function listIdentities(tx) {
  const rows = await tx.all(
    `SELECT id, createdAt, deletedAt, name, skuKey, barcodeKey, (
       SELECT json_group_array(json_object('code', code, 'packSize', packSize, 'key', codeKey))
       FROM itemCodes WHERE itemId = items.id AND itemCodes.deletedAt IS NULL) AS extraCodes
     FROM items`,
  );
  return rows.map(({ barcodeKey, extraCodes, ...item }) => ({
    ...item,
    barcodeKeys: JSON.parse(extraCodes)
      .filter(extra => unitsPerScan(extra) === 1)
      .map(extra => extra.key)
      .concat(barcodeKey ?? []),
  }));
}

const isLive = item => item?.deletedAt === null;

/**
 * Finds a guest's items in an account. `newIds` maps the guest's ids that change, `joined` holds
 * those of items that each side made for itself, and `onBothSides` counts these with the items that
 * the two once shared.
 */
export async function pairItems(tx, guestTx) {
  const own = await listIdentities(tx);
  const guests = own.length ? await listIdentities(guestTx) : [];
  const ownById = new Map(own.map(item => [item.id, item]));
  // An id that is derived from a code can be on both sides without being one item.
  const isShared = ({ id, createdAt }) =>
    ownById.get(id)?.createdAt === createdAt;
  const matches = matchItems(
    guests.filter(isLive),
    own.filter(isLive),
    guests.filter(isShared).map(({ id }) => [id, id]),
  );

  const pairs = { newIds: new Map(), joined: new Set(), onBothSides: 0 };
  for (const guest of guests) {
    const match = ownById.get(matches.get(guest.id));
    const clashes = !match && ownById.has(guest.id);
    const id = clashes
      ? derivedUuid(String(guest.createdAt), guest.id)
      : match?.id;
    if (id && id !== guest.id) {
      pairs.newIds.set(guest.id, id);
    }
    if (match && !isShared(guest)) {
      pairs.joined.add(guest.id);
    }
    pairs.onBothSides += Number(isLive(guest) && isLive(match));
  }
  return pairs;
}
