import { readCurrencyCode } from '../fields.js';
import { DECIMAL_CHOICES } from '../money.js';
import { RECORDS } from './kinds.js';
import { checked, shaped, stamp, text } from './readers.js';

/** The version that this code speaks. A call or an answer that names none is of version 1. */
export const PROTOCOL = Math.max(
  ...Object.values(RECORDS).flatMap(({ fields }) =>
    fields.map(field => field.since),
  ),
);

/** Small enough that saving a page does not hold up a scan, and that a weak signal carries it. */
export const PAGE_ROWS = 250;
export const PAGE_CHARACTERS = 500_000;

/** The leading rows that fit one page: always at least one. */
export function fitPage(rows, sizeOf) {
  let size = 0;
  const end = rows.findIndex(row => (size += sizeOf(row)) > PAGE_CHARACTERS);
  return rows.slice(0, end < 0 ? PAGE_ROWS : Math.min(end || 1, PAGE_ROWS));
}

/** The fields of a record that a protocol carries, with their stamps and no others. */
export function toSyncedRow(kind, record, protocol = PROTOCOL) {
  const { fields, stampOf } = RECORDS[kind];
  const row = { stamps: {} };
  for (const { name, local, since } of fields) {
    if (!local && since <= protocol) {
      row[name] = record?.[name] ?? null;
      const fieldStamp = stampOf[name] && record?.stamps?.[stampOf[name]];
      if (fieldStamp) {
        row.stamps[stampOf[name]] = fieldStamp;
      }
    }
  }
  return row;
}

/** Whether the record holds something of the user's that a server of this protocol would drop. */
export const needsNewerServer = (kind, record, protocol) =>
  protocol < PROTOCOL &&
  RECORDS[kind].fields.some(
    ({ name, since, local, dispensable }) =>
      since > protocol &&
      !local &&
      !dispensable &&
      (record[name] ?? null) !== null,
  );

/**
 * A pushed row as it may be stored, by the forms' own rules, or throws the reason why not. Fields
 * that the sender's protocol lacks are left out, so that it cannot blank them.
 */
export function readPushedRow(kind, pushed, protocol) {
  const { fields, stampOf, check } = RECORDS[kind];
  const row = toSyncedRow(kind, pushed, protocol);
  const carried = fields.filter(({ name }) => name in row);
  for (const { name, read } of carried) {
    row[name] = read(row[name], name);
  }
  for (const { name } of carried) {
    const fieldStamp = row.stamps[stampOf[name]];
    if (stampOf[name] && (fieldStamp || row[name] !== null)) {
      stamp(fieldStamp, 'stamps');
    }
  }
  check?.(row);
  return row;
}

export const readPushedSettings = shaped({
  currencyCode: text(readCurrencyCode),
  decimals: checked(value => DECIMAL_CHOICES.includes(value)),
  stamp,
});
