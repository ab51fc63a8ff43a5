import { getDocumentAsync } from 'expo-document-picker';
import { getFile } from '../services/http';

const RELEASE_AFTER_MS = 10 * 60 * 1000;

function temporaryUrl(blob) {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), RELEASE_AFTER_MS);
  return url;
}

export function saveUrl(href, download) {
  Object.assign(document.createElement('a'), { href, download }).click();
}

export async function saveFromServer(path, filename) {
  saveUrl(temporaryUrl(await getFile(path, 'blob')), filename);
}

/** Opens the file in the browser's own viewer, which prints it; saves it if pop-ups are blocked. */
export async function printFromServer(path, filename) {
  const url = temporaryUrl(await getFile(path, 'blob'));
  if (!window.open(url)) saveUrl(url, filename);
}

export const toUpload = (asset) => asset.file;

export async function pickDocument(type = '*/*') {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets ? toUpload(assets[0]) : null;
}
