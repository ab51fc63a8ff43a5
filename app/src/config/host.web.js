import { i18next } from './i18n';

// Long enough for the first screen to have the network to itself.
const INSTALL_AFTER_MS = 3000;

/** Tells the browser the page's language, and has it keep the app for use with no network. */
export function prepareHost() {
  const declareLanguage = () => document.documentElement.setAttribute('lang', i18next.language);
  declareLanguage();
  i18next.on('languageChanged', declareLanguage);

  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  const install = () =>
    navigator.serviceWorker
      .register('/sw.js')
      .catch(() => window.addEventListener('online', install, { once: true }));
  setTimeout(install, INSTALL_AFTER_MS);
}
