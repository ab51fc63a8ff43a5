export { reloadAppAsync as reloadApp } from 'expo';

/** A phone gives no chance to ask before the app is closed. */
export const askBeforeClosing = () => undefined;

/** A phone keeps an app's storage until the app is removed. */
export function askToKeepStorage() {}
