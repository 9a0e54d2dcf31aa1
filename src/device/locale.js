import currencyOfRegion from 'country-to-currency';
import { getLocales } from 'expo-localization';

export function deviceLocale() {
  const locales = getLocales();
  const { languageTag, currencyCode, regionCode } = locales[0];
  return {
    languageTag,
    languageCodes: [
      ...new Set(locales.map(locale => locale.languageCode).filter(Boolean)),
    ],
    // Browsers report a region but no currency.
    currencyCode: currencyCode ?? currencyOfRegion[regionCode] ?? null,
  };
}
