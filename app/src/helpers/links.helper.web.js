import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url) {
  if (!navigator.share) {
    await setStringAsync(url);
    return 'copied';
  }
  // The browser rejects when the user closes its share sheet.
  await navigator.share({ url }).catch(() => {});
  return 'shared';
}
