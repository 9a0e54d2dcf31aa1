import { getLocales } from 'expo-localization';

/** The user's languages, preferred first, with the currency that `currencyOf` finds in the first. */
export function readLocale(currencyOf) {
  const locales = getLocales();
  return {
    languageTag: locales[0].languageTag,
    languageCodes: [
      ...new Set(locales.map(locale => locale.languageCode).filter(Boolean)),
    ],
    currencyCode: currencyOf(locales[0]) ?? null,
  };
}
