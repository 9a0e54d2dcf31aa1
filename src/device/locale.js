import { readLocale } from './support/readLocale.js';

export const deviceLocale = () => readLocale(locale => locale.currencyCode);
