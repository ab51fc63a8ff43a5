import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { FORMAT, KINDS, UNSAID_IN_VERSION_1, VERSION } from './format.js';
import { REFERENCED_KINDS, referencesOf } from './references.js';

const MEGABYTE = 1024 * 1024;
export const LIMITS = { lineMegabytes: 32, unpackedMegabytes: 8192, records: 10_000_000 };
const NOT_AN_ARCHIVE = 'This file is not an Ultimate Tracker archive.';
const CUT_SHORT = 'This archive is cut short or damaged. Download it again.';

export class ArchiveError extends Error {}

function explain(error, linesRead, limits) {
  if (error.code?.startsWith('Z_'))
    return new ArchiveError(linesRead === 0 && error.code !== 'Z_BUF_ERROR' ? NOT_AN_ARCHIVE : CUT_SHORT);
  if (error.message === 'maximum buffer reached') {
    return new ArchiveError(`A line of an archive can be up to ${limits.lineMegabytes} MB.`);
  }
  if (error instanceof SyntaxError)
    return new ArchiveError(linesRead === 0 ? NOT_AN_ARCHIVE : `Line ${linesRead + 1} is not JSON.`);
  return error;
}

async function* readLines(stream, limits) {
  const splitter = split('\n', { maxLength: limits.lineMegabytes * MEGABYTE });
  // A failure anywhere in the pipeline reaches the loop below.
  const lines = pipeline(stream, createGunzip({ chunkSize: MEGABYTE }), splitter, () => {});
  let number = 0;
  let size = 0;
  try {
    for await (const text of lines) {
      size += Buffer.byteLength(text);
      if (size > limits.unpackedMegabytes * MEGABYTE || number > limits.records + 1) {
        throw new ArchiveError(
          `An archive can hold ${limits.records} records and unpack to ${limits.unpackedMegabytes} MB.`,
        );
      }
      const value = JSON.parse(text);
      yield { number: ++number, value };
    }
  } catch (error) {
    throw explain(error, number, limits);
  }
}

function checkHeader(header) {
  if (header?.format !== FORMAT) throw new ArchiveError(NOT_AN_ARCHIVE);
  if (![1, VERSION].includes(header.version)) {
    throw new ArchiveError(
      `This program reads archives up to version ${VERSION}, and this is another. Upgrade ultimate-tracker.`,
    );
  }
}

/** Why a record does not fit those before it, or null. Nothing may point outside the archive. */
function misfit(kind, record, seen) {
  if (seen.get(kind)?.has(record.id)) return `${kind} ${record.id} appears twice`;
  for (const [namedKind, id] of referencesOf(kind, record)) {
    if (namedKind === 'logo') continue;
    const named = seen.get(namedKind).get(id);
    if (!named) return `${kind} names ${namedKind} ${id}, which no earlier line holds`;
    const differs = (field) => named[field] && record[field] && named[field] !== record[field];
    if (differs('tournamentId') || differs('divisionId')) return `${namedKind} ${id} belongs elsewhere`;
    if (namedKind === kind && named.canonicalId !== id) return `${kind} ${id} is itself merged into another`;
  }
  return null;
}

function parseRecord({ number, value }, { version }, seen) {
  const refuse = (problem) => new ArchiveError(`Line ${number}: ${problem}.`);
  const [kind, ...others] = Object.keys(value ?? {});
  if (!KINDS.has(kind) || others.length > 0) throw refuse('not a known kind of record');
  const { data: record, error } = KINDS.get(kind).schema.safeParse(
    version === 1 ? { ...UNSAID_IN_VERSION_1[kind], ...value[kind] } : value[kind],
  );
  if (error) throw refuse(`${[kind, ...error.issues[0].path].join('.')}: ${error.issues[0].message}`);
  const problem = misfit(kind, record, seen);
  if (problem) throw refuse(problem);

  const { tournamentId, divisionId, canonicalId } = record;
  seen.get(kind)?.set(record.id, { tournamentId, divisionId, canonicalId });
  return { kind, record };
}

/**
 * Checks a gzip stream line by line and awaits `take(kind, record, version)` for each record.
 * Gives the id of the archive's organization. Throws an ArchiveError at the first fault.
 */
export async function readArchive(stream, take, limits = LIMITS) {
  const seen = new Map([...REFERENCED_KINDS].map((kind) => [kind, new Map()]));
  let header;
  let ended = false;
  for await (const line of readLines(stream, limits)) {
    if (ended) throw new ArchiveError(`Line ${line.number} comes after the end of the archive.`);
    if (line.number === 1) {
      header = line.value;
      checkHeader(header);
    } else if (line.value?.end) {
      if (line.value.end.records !== line.number - 2) throw new ArchiveError(CUT_SHORT);
      ended = true;
    } else {
      const { kind, record } = parseRecord(line, header, seen);
      await take(kind, record, header.version);
    }
  }
  if (!ended) throw new ArchiveError(header ? CUT_SHORT : NOT_AN_ARCHIVE);
  if (!seen.get('organization').has(header.organizationId))
    throw new ArchiveError('The archive lacks its own organization.');
  return header.organizationId;
}
