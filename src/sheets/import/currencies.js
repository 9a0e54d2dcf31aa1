import currencyOfCountry from 'country-to-currency';

/** The ISO codes in use, such as `CLP`. */
export const CURRENCY_CODES = new Set(Object.values(currencyOfCountry));
