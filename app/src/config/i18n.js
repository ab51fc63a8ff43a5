import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { labelFiles } from '../locales';

export const LANGUAGES = Object.keys(labelFiles);

const phoneLocale = (languages) => getLocales().find(({ languageCode }) => languages.includes(languageCode));

/** The first of the phone's preferred languages that the app speaks. */
export const phoneLanguage = () => phoneLocale(LANGUAGES)?.languageCode ?? 'en';

/** The phone's regional variant of a language, so that en-GB gets its own order of day and month. */
export const regionalVariant = (language) => phoneLocale([language])?.languageTag ?? language;

i18next.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

for (const [language, files] of Object.entries(labelFiles)) {
  for (const file of files) i18next.addResourceBundle(language, 'translation', file, true, false);
}

export { i18next };
