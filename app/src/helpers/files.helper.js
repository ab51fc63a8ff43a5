import { deburr } from 'es-toolkit/string/deburr';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getFile } from '../services/http';

async function download(path, filename) {
  const bytes = new Uint8Array(await getFile(path, 'arraybuffer'));
  const file = new File(Paths.cache, filename.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the share sheet, from which a phone saves or sends a file. */
export async function saveFromServer(path, filename) {
  await shareAsync(await download(path, filename));
}

export async function printFromServer(path, filename) {
  // iOS titles the job with the file's address, in which any other letter is percent-encoded.
  const uri = await download(path, deburr(filename).replace(/[^\w.]+/g, '-'));
  await printAsync({ uri }).catch((error) => {
    // Which is how iOS says that the user closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** The chosen file, in the form that `postForm` uploads, or null. */
export async function pickDocument(type = '*/*') {
  const { assets } = await getDocumentAsync({ type });
  if (!assets) return null;
  const [{ uri, name, size, mimeType }] = assets;
  return { uri, name, size, type: mimeType ?? 'application/octet-stream' };
}
