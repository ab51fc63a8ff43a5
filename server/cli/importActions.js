import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { mustFind } from '../access/rights.js';
import { MAX_FILE_BYTES } from '../imports/limits.js';
import { fileTooLarge } from '../imports/refusals.js';
import { describeCounts, describeReport } from '../imports/reportText.js';
import { runImport } from '../imports/runImport.js';
import { recoverAbandoned, undoImport } from '../imports/undo.js';
import { fileNameOf, parseOptions } from '../imports/upload.js';
import { findOrganization } from './findOrganization.js';
import { withStore } from './withStore.js';

// A server on the same SQLite file retries for the lock at intervals, so it needs longer gaps to get it.
const PAUSE_MS = 25;
const PROGRESS_MS = 1000;

const operator = () => ({ userId: null, now: new Date().toISOString() });

const withRecoveredStore = (work) =>
  withStore(async ({ db, write }) => {
    const store = { db, write, pauseMs: PAUSE_MS };
    await recoverAbandoned(store);
    return work(store);
  });

function showProgress(db, id) {
  return setInterval(async () => {
    const { stepsDone, stepCount } = await mustFind(db, 'imports', id);
    if (stepCount > 0) console.error(`${Math.floor((100 * stepsDone) / stepCount)}%`);
  }, PROGRESS_MS);
}

/** Questions name the HTTP fields, such as `dateOrder`. Here they are flags. */
const withFlagNames = (message) =>
  message.replace(
    /`(\w+)`/g,
    (_, name) => `--${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
  );

export async function importFile(path, { organization: wanted, json, dryRun, ...flags }) {
  const options = { ...parseOptions(flags), dryRun };
  if ((await stat(path)).size > MAX_FILE_BYTES) throw fileTooLarge();
  const upload = { bytes: await readFile(path), fileName: fileNameOf(basename(path)), options };

  await withRecoveredStore(async (store) => {
    const organization = await findOrganization(store.db, wanted);
    let progress;
    const onStart = (id) => (progress = showProgress(store.db, id));
    try {
      const report = await runImport(store, { ...upload, organization, actor: operator(), onStart });
      console.log(json ? report.toString() : describeReport(JSON.parse(report)));
    } catch (error) {
      throw Object.assign(error, { message: withFlagNames(error.message) });
    } finally {
      clearInterval(progress);
    }
  });
}

export const undoById = (id) =>
  withRecoveredStore(async (store) => {
    await undoImport(store, operator(), id);
    const { kept } = JSON.parse((await mustFind(store.db, 'imports', id)).summary);
    console.log(`Undone. Kept because other records use them: ${describeCounts(kept)}.`);
  });
