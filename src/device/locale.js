import { readLocale } from './support/readLocale.js';

export const deviceLocale = () => readLocale(locale => locale.currencyCode);

/** A phone's screen reader follows the system's language by itself. */
export function declareLanguage() {}
