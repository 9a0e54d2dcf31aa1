import currencyOfRegion from 'country-to-currency';
import { readLocale } from './support/readLocale.js';

// Browsers report a region but no currency.
export const deviceLocale = () =>
  readLocale(locale => currencyOfRegion[locale.regionCode]);

/** Screen readers take their voice from it, and browsers their offer to translate. */
export function declareLanguage(code) {
  document.documentElement.lang = code;
}
