import i18next from 'i18next';
import en from './en/index.js';
import es from './es/index.js';

const resources = { en: { translation: en }, es: { translation: es } };
const translator = i18next.createInstance();
translator.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text goes to native views and spreadsheet cells, never into HTML.
  interpolation: { escapeValue: false },
});

let formatTag = 'en';

/** Takes the first of the device's languages that the app speaks, and its way of writing numbers. */
export function setLocale({ languageTag, languageCodes }) {
  translator.changeLanguage(
    languageCodes.find(code => code in resources) ?? 'en',
  );
  formatTag = languageTag;
}

export const appLanguage = () => translator.language;

export const formattingLocale = () => formatTag;

export const t = (key, params) => translator.t(key, params);

/** The message for a thrown error, or for any `{ code, params }`. */
export function errorText(error) {
  return t([`errors.${error.code}`, 'errors.unexpected'], error.params);
}
