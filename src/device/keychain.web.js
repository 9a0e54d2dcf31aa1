import { keyValue } from './keyValue.web.js';

// A browser has no keychain; its storage is private to this site.
const storageKey = key => `secret:${key}`;

export const readSecret = key => keyValue.getItem(storageKey(key));

export const writeSecret = (key, value) =>
  keyValue.setItem(storageKey(key), value);

export const deleteSecret = key => keyValue.removeItem(storageKey(key));
