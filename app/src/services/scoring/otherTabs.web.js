/** Calls `onWrite(key, text)` for each write that another tab makes to storage. */
export function watchOtherTabs(onWrite) {
  const listener = ({ key, newValue }) => onWrite(key, newValue);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
