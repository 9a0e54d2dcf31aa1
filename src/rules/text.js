const NOT_ASCII = /[\u0080-\uffff]/;
const SURROGATE = /[\ud800-\udfff]/;
const LONE_SURROGATE = /\p{Surrogate}/gu;

/** Lower case, with straight quotes and no accents: the form in which text is searched and sorted. */
export function fold(text) {
  return NOT_ASCII.test(text)
    ? text
        .replace(/[‘’‚‛′´ʼ]/g, "'")
        .replace(/[“”„‟″]/g, '"')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replace(/⁄/g, '/')
        .toLowerCase()
    : text.toLowerCase();
}

export const distinctWords = text => [...new Set(text.match(/\S+/g))];

export const searchWords = query => distinctWords(fold(query));

/** Starts with the name, so that it is the sort key too. A line feed sorts before any letter. */
export function searchTextOf({ name, sku, barcode }) {
  return fold(`${name}\n${sku ?? ''}\n${barcode ?? ''}`);
}

/** Drops NUL and replaces half an emoji: neither survives the trip to SQLite's UTF-8. */
export function storable(text) {
  const withoutNul = text.includes('\0') ? text.replaceAll('\0', '') : text;
  return SURROGATE.test(withoutNul)
    ? withoutNul.replace(LONE_SURROGATE, '\ufffd')
    : withoutNul;
}

/** Typed or imported text as it is stored: trimmed, and null when blank. */
export function cleanText(text) {
  return storable(text ?? '').trim() || null;
}
