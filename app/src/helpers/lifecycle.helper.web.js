export const reloadApp = () => window.location.reload();

/** Has the browser ask before the tab closes, until the returned function is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Asks the browser not to clear this site's storage, and the unsent events in it, when it runs short of room. */
export function askToKeepStorage() {
  navigator.storage?.persist().catch(() => {});
}
