import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getFile } from '../services/http';

async function download(path, filename) {
  const bytes = new Uint8Array(await getFile(path, 'arraybuffer'));
  const file = new File(Paths.cache, filename.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the share sheet, from which a phone saves or sends a file. */
export async function saveFromServer(path, filename) {
  await shareAsync(await download(path, filename));
}

export async function printFromServer(path, filename) {
  await printAsync({ uri: await download(path, filename) });
}

/** A picker's asset, in the form that `postForm` uploads. */
export const toUpload = (asset) => ({
  uri: asset.uri,
  name: asset.name ?? asset.fileName ?? 'upload',
  size: asset.size ?? asset.fileSize,
  type: asset.mimeType ?? 'application/octet-stream',
});

export async function pickDocument(type = '*/*') {
  const { assets } = await getDocumentAsync({ type });
  return assets ? toUpload(assets[0]) : null;
}
