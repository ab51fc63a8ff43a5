// Other modules run when first used, and Expo's runtime, which loads screens, has to come before them.
import 'expo';
import { i18next } from './i18n';
import { keepAppOffline } from './web/serviceWorker';
import { watchFirstView } from './web/takeOver';

export { holdUpgrade } from './web/serviceWorker';
export { takeOverPage } from './web/takeOver';

/** Tells the browser the page's language, and has it keep the app for use with no network. */
export function prepareHost() {
  watchFirstView();
  const declareLanguage = () => document.documentElement.setAttribute('lang', i18next.language);
  declareLanguage();
  i18next.on('languageChanged', declareLanguage);
  if (!__DEV__) keepAppOffline();
}
