import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';

export const LANGUAGES = ['en', 'es'];

// The app's labels are read as data, so that a page, a file and a screen name a thing alike.
const LABEL_FOLDERS = ['../../app/src/locales', '../labels'];

const translations = createInstance();
translations.init({
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

for (const language of LANGUAGES) {
  for (const folder of LABEL_FOLDERS.map((path) => new URL(`${path}/${language}/`, import.meta.url))) {
    for (const file of readdirSync(folder)) {
      const labels = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
      translations.addResourceBundle(language, 'translation', labels, true, false);
    }
  }
}

/** i18next's `t` for a language, or for English if it is not one of `LANGUAGES`. It escapes nothing. */
export const translatorFor = (language) =>
  translations.getFixedT(LANGUAGES.includes(language) ? language : 'en');
