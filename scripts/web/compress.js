import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from './files.js';

/** Writes .br and .gz beside each text file, for the server to send as they are. */
export async function writeCompressedCopies(folder, { fast }) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: fast ? 4 : constants.BROTLI_MAX_QUALITY };
  async function compress(file) {
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }));
  }
  await Promise.all((await filesUnder(folder, /\.(js|css|html|json|svg|ttf)$/)).map(compress));
}
