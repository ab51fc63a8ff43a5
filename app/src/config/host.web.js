import { i18next } from './i18n';
import { keepAppOffline } from './web/serviceWorker';
import { watchFirstView } from './web/takeOver';

export { holdUpgrade } from './web/serviceWorker';
export { takeOverPage } from './web/takeOver';

/** Tells the browser the page's language, and has it keep the app for use with no network. */
export function prepareHost() {
  const declareLanguage = () => document.documentElement.setAttribute('lang', i18next.language);
  declareLanguage();
  i18next.on('languageChanged', declareLanguage);
  watchFirstView();
  if (!__DEV__) keepAppOffline();
}
