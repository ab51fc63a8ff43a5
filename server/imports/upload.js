import iconv from 'iconv-lite';
import { unescape } from 'node:querystring';
import { z } from 'zod';
import { invalidInput } from '../http/errors.js';
import { MAX_FILE_BYTES } from './limits.js';
import { cellText } from './read/cells.js';
import { fileTooLarge } from './refusals.js';
import { importAnswers, importChoices } from '@ultimate-tracker/rules/imports';

const LONGEST_FILE_NAME = 200;
const flag = z.stringbool().optional();

const optionsSchema = z.object({
  ...importAnswers.shape,
  ...importChoices.shape,
  encoding: importAnswers.shape.encoding.refine(
    (name) => !name || iconv.encodingExists(name),
    'Not a known encoding',
  ),
  dryRun: flag,
  background: flag,
  brief: flag,
});

function parseJson(name, value) {
  try {
    return JSON.parse(value);
  } catch {
    throw invalidInput({ [name]: 'Not valid JSON' });
  }
}

/** An import's options from form fields or command-line flags. A blank one counts as not given. */
export function parseOptions(fields) {
  const given = Object.entries(fields)
    .filter(([, value]) => value !== '' && value !== undefined)
    .map(([name, value]) => [
      name,
      name in importChoices.shape && typeof value === 'string' ? parseJson(name, value) : value,
    ]);
  const { data, error } = optionsSchema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw invalidInput(
    Object.fromEntries(error.issues.slice(0, 10).map(({ path, message }) => [path.join('.'), message])),
  );
}

export const fileNameOf = (name) => cellText(name).slice(0, LONGEST_FILE_NAME) || 'file';

/** Reads the whole form, so that a `dryRun` sent after the file is still obeyed. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw invalidInput({ file: 'Send the file as multipart/form-data' });
  const fields = { ...request.query };
  let upload, isCutOff;
  try {
    for await (const part of request.parts({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 20 } })) {
      if (part.type === 'file') {
        // A phone percent-encodes the name.
        upload = { bytes: await part.toBuffer(), fileName: fileNameOf(unescape(part.filename ?? '')) };
        isCutOff = part.file.truncated;
      } else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw fileTooLarge();
    throw error.statusCode
      ? error
      : invalidInput({ file: 'The upload was cut short or is not a valid form' });
  }
  if (isCutOff) throw fileTooLarge();
  if (!upload) throw invalidInput({ file: 'Attach a CSV or .xlsx file' });
  return { ...upload, options: parseOptions(fields) };
}
