import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { fetchLaterLabels, firstLabels } from './labels';

export const LANGUAGES = Object.keys(firstLabels);

const phoneLocale = (languages) => getLocales().find(({ languageCode }) => languages.includes(languageCode));

/** The first of the phone's preferred languages that the app speaks. */
export const phoneLanguage = () => phoneLocale(LANGUAGES)?.languageCode ?? 'en';

/** The phone's regional variant of a language, so that en-GB gets its own order of day and month. */
export const regionalVariant = (language) => phoneLocale([language])?.languageTag ?? language;

function addLabels(filesByLanguage) {
  for (const [language, files] of Object.entries(filesByLanguage)) {
    for (const file of files) i18next.addResourceBundle(language, 'translation', file, true, false);
  }
}

let hasEveryLabel = false;

/** Adds the labels that a first visit on the web leaves out. */
export async function loadEveryLabel() {
  if (hasEveryLabel) return;
  const later = await fetchLaterLabels();
  if (hasEveryLabel) return;
  hasEveryLabel = true;
  addLabels(later);
}

// A public screen shows a member a few of those labels, such as "Edit". They are blank until they arrive.
function awaitLabel(key, fallback) {
  loadEveryLabel().catch(() => {});
  return fallback ?? (hasEveryLabel ? key : '');
}

i18next.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: awaitLabel,
  react: { bindI18nStore: 'added' },
});
addLabels(firstLabels);

export { i18next };
