import { getDocumentAsync } from 'expo-document-picker';
import { getFile } from '../services/http';

const RELEASE_AFTER_MS = 10 * 60 * 1000;

function temporaryUrl(blob) {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), RELEASE_AFTER_MS);
  return url;
}

export function saveBlob(blob, download) {
  Object.assign(document.createElement('a'), { href: temporaryUrl(blob), download }).click();
}

export async function saveFromServer(path, filename) {
  saveBlob(await getFile(path, 'blob'), filename);
}

/** Opens the file in the browser's own viewer, which prints it; saves it if pop-ups are blocked. */
export async function printFromServer(path, filename) {
  const blob = await getFile(path, 'blob');
  if (!window.open(temporaryUrl(blob))) saveBlob(blob, filename);
}

export async function pickDocument(type = '*/*') {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets?.[0].file ?? null;
}
