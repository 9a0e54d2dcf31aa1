/** Maps each key to the id of the one item that has it, or to null when several do. */
function soleOwners(items, key) {
  const owners = new Map();
  for (const item of items) {
    if (item[key] !== null) {
      owners.set(item[key], owners.has(item[key]) ? null : item.id);
    }
  }
  return owners;
}

/**
 * Pairs a guest's items with an account's, one to one: by `barcodeKey`, then `skuKey`. A code that
 * several items share on either side pairs nothing. Returns a Map of guest id to account id.
 */
export function matchItems(guestItems, accountItems) {
  const matches = new Map();
  const taken = new Set();
  for (const key of ['barcodeKey', 'skuKey']) {
    const accountOwners = soleOwners(accountItems, key);
    for (const [code, guestId] of soleOwners(guestItems, key)) {
      const accountId = accountOwners.get(code);
      if (
        guestId &&
        accountId &&
        !matches.has(guestId) &&
        !taken.has(accountId)
      ) {
        matches.set(guestId, accountId);
        taken.add(accountId);
      }
    }
  }
  return matches;
}
