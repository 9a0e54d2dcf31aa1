import currencyOfRegion from 'country-to-currency';
import signOfCurrency from 'currency-symbol-map/map.js';

const CURRENCY_SIGN = /^[a-z]{0,3}\p{Sc}[a-z]{0,3}$/u;
const bare = sign =>
  sign
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s./]/g, '');

// One list has the newest currencies, and the other the retired ones.
const codes = new Set(
  [...Object.values(currencyOfRegion), ...Object.keys(signOfCurrency)].map(
    bare,
  ),
);
const signs = new Set(Object.values(signOfCurrency).map(bare));

export const isCurrencyCode = word => codes.has(word);

/** Whether text is a currency's code or sign, or both: `SAR`, `S/.`, `zł`, `US$`, `$ CLP`. */
export function isCurrency(text) {
  const word = bare(text);
  return CURRENCY_SIGN.test(word) || codes.has(word) || signs.has(word);
}
