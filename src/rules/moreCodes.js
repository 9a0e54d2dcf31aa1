import { codeKey } from './codes.js';

/** The place of the first of `codes` that says the same as the barcode or an earlier one, or -1. */
export function firstRepeat(barcode, codes) {
  const keys = [barcode, ...codes].map(codeKey);
  return codes.findIndex(
    (code, place) => code !== null && keys.indexOf(codeKey(code)) <= place,
  );
}

/**
 * What an edit did to a list of `{ code, packSize }`. Only this is written, so a code that another
 * phone linked while the form was open stays.
 */
export function codeChanges(before, after) {
  const lackedBy =
    list =>
    ({ code }) =>
      !list.some(entry => codeKey(entry.code) === codeKey(code));
  const isUnchanged = ({ code, packSize }) =>
    before.some(old => old.code === code && old.packSize === packSize);
  return {
    saved: after.filter(entry => !isUnchanged(entry)),
    removed: before.filter(lackedBy(after)),
    added: after.filter(lackedBy(before)).map(({ code }) => code),
  };
}
