import {
  bestMatches,
  fallbackSpans,
  onePerItem,
  scaleLabelsLike,
  spanOf,
  unitOfCase,
  unitsPerScan,
} from '../../rules/codeMatching.js';
import { bareCode, codeKey } from '../../rules/codes.js';
import { onOtherLayouts } from '../../rules/keyboardLayouts.js';
import { listItemsNaming } from './codesInNames.js';
import { listStoredCodes } from './storedCodes.js';

const MOST_OFFERS = 3;
/** More codes than this with one start are a shop's own numbering, not one item's scale labels. */
const MOST_SCALE_LABELS = 30;

/** A reopened count may list an unnamed item whose code has since been linked to a real one. */
function withoutLinked(stored) {
  const rest = stored.filter(({ item }) => !(item.unnamed && item.deletedAt));
  return rest.length ? rest : stored;
}

/**
 * The items that a code counts, as `{ item, code, packSize, asksQuantity }`. `code` is the stored
 * spelling, and a null `packSize` has to be asked. With an `inventoryId`, deleted items that it
 * lists are found too. This reads indexes only, so its time does not grow with the catalogue.
 */
export async function findMatches(tx, code, inventoryId) {
  const pattern = scaleLabelsLike(code)?.pattern;
  const read = async spans =>
    withoutLinked(await listStoredCodes(tx, spans, { inventoryId }));

  const onScale = pattern ? await read([spanOf(pattern)]) : [];
  let found = await read([spanOf(codeKey(code))]);
  if (!found.length) {
    found = await read(fallbackSpans(code));
  }
  return bestMatches(code, found.length ? found : onScale).map(stored => ({
    item: stored.item,
    code: stored.code,
    packSize: unitsPerScan(stored),
    asksQuantity: onScale.some(({ item }) => item.id === stored.item.id),
  }));
}

/** Each kind of near miss, likeliest first: its items, and what to link if that is not the scan. */
const NEAR_MISSES = {
  async case(tx, code) {
    const unit = unitOfCase(code);
    const matches = unit ? await findMatches(tx, unit) : [];
    return matches.map(({ item }) => ({ item, packSize: null }));
  },
  async scale(tx, code) {
    const labels = scaleLabelsLike(code);
    const alike = await listStoredCodes(tx, labels ? [labels.span] : [], {
      limit: MOST_SCALE_LABELS + 1,
    });
    // Labels that were counted unnamed do not make it any less clear.
    const owners = onePerItem(alike).filter(({ item }) => !item.unnamed);
    return owners.length === 1 && alike.length <= MOST_SCALE_LABELS
      ? [{ item: owners[0].item, code: labels.pattern }]
      : [];
  },
  async layout(tx, code) {
    const spans = onOtherLayouts(code).map(codeKey).map(spanOf);
    return (await listStoredCodes(tx, spans)).map(stored => ({
      item: stored.item,
      packSize: unitsPerScan(stored),
    }));
  },
  async name(tx, code) {
    const items = await listItemsNaming(tx, bareCode(code), MOST_OFFERS);
    return items.map(item => ({ item }));
  },
};

/**
 * The items that a code nearly means, as `{ item, reason, code, packSize }`. They are never counted
 * unasked: taking an offer links its `code` and `packSize` to the item.
 */
export async function findOffers(tx, code) {
  const offers = [];
  for (const [reason, find] of Object.entries(NEAR_MISSES)) {
    for (const offer of await find(tx, code)) {
      offers.push({ reason, code, packSize: 1, ...offer });
    }
  }
  return onePerItem(offers).slice(0, MOST_OFFERS);
}

/** A code's `matches` or, when it has none, its `offers`. */
export async function lookUpCode(tx, code, inventoryId) {
  const matches = await findMatches(tx, code, inventoryId);
  return { matches, offers: matches.length ? [] : await findOffers(tx, code) };
}
