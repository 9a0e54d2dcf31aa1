import { validate as isUuid } from 'uuid';
import { AppError } from '../AppError.js';
import { isStamp } from './stamps.js';

// A reader takes a pushed value and its field's name. It returns the value to store, or throws.

export function insist(isValid, field) {
  if (!isValid) {
    throw new AppError('rowInvalid', { field });
  }
}

export const checked = test => (value, field) => {
  insist(test(value), field);
  return value;
};

export const optional = read => (value, field) =>
  value === null ? null : read(value, field);

/** Text, by the rule of the form in which it is typed. */
export const text = readTyped => (value, field) => {
  insist(value === null || typeof value === 'string', field);
  return readTyped(value ?? '');
};

export const integer = (min, max = Number.MAX_SAFE_INTEGER) =>
  checked(value => Number.isInteger(value) && value >= min && value <= max);

export const listOf = read => (value, field) => {
  insist(Array.isArray(value), field);
  return value.map(entry => read(entry, field));
};

/** An object with only these fields. Blank ones are left out. */
export const shaped = readers => (value, field) => {
  const shape = {};
  for (const name in readers) {
    const read = readers[name](value?.[name] ?? null, field ?? name);
    if (read !== null) {
      shape[name] = read;
    }
  }
  return shape;
};

export const uuid = checked(isUuid);
export const time = integer(0);
export const stamp = checked(isStamp);
