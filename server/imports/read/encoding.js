import chardet from 'chardet';
import { uniq } from 'es-toolkit';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';

const SAMPLE_BYTES = 64 * 1024;
const NAMES_SHOWN = 4;
const LONGEST_NAME = 40;
const OFFERED = [
  ...['windows-1252', 'macintosh', 'ISO-8859-15', 'windows-1250', 'windows-1251', 'KOI8-R', 'windows-1253'],
  ...['windows-1254', 'windows-1255', 'windows-1257', 'IBM850', 'Shift_JIS', 'GB18030', 'Big5', 'EUC-KR'],
];
const GARBLED = /[\p{Cc}\p{Co}\ufffd]/u;

/** Some cells whose reading depends on the encoding, as bytes. */
const cellsBeyondAscii = (sample) =>
  uniq(sample.toString('latin1').split(/[,;\t\r\n"]/))
    .filter((cell) => /[\x80-\xff]/.test(cell))
    .slice(0, NAMES_SHOWN)
    .map((cell) => Buffer.from(cell, 'latin1'));

/** The encoding to read a text file in. Short of Unicode, the bytes cannot prove it, so the admin is shown it. */
export function encodingOf(bytes, given, doubts) {
  if (isUtf8(bytes)) return given ?? 'UTF-8';
  const start =
    bytes.lastIndexOf(
      '\n',
      bytes.findIndex((byte) => byte > 0x7f),
    ) + 1;
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  const likeliest = chardet.analyse(sample).find(({ name }) => iconv.encodingExists(name))?.name;
  const usual = given ?? likeliest ?? OFFERED[0];
  if (/^utf/i.test(usual) || given) return usual;

  const cells = cellsBeyondAscii(sample);
  const choices = uniq([usual, ...OFFERED]).map((value) => ({
    value,
    name: cells.map((cell) => iconv.decode(cell, value).slice(0, LONGEST_NAME)).join(', '),
  }));
  const isReadable = ({ name }) => !GARBLED.test(name);
  const chosen = doubts.decide({
    key: 'encoding',
    kind: 'encoding',
    name: usual,
    detail: choices[0].name,
    choices: choices.filter(isReadable),
    usual: isReadable(choices[0]) ? usual : null,
  });
  return chosen ?? usual;
}
