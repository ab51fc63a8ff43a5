import { clamp } from 'es-toolkit';
import { sql } from 'kysely';
import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { conflict } from '../../http/errors.js';
import { newId } from '../../storage/ids.js';
import { preparedRow } from '../../storage/queries.js';

const HEARTBEAT_MS = 10_000;
const PRESUMED_DEAD_MS = 60_000;
// Longer transactions rewrite fewer pages, but a goal may have to wait for one.
const TRANSACTION_MS = { whileScoring: 32, otherwise: 120 };
const MOST_GROWTH = 4;

const THIS_PROCESS = `${hostname()} ${process.pid}`;
/** The runners that are at work in this process. */
const atWork = new Set();
const beat = () => new Date().toISOString();

const findLiveGame = preparedRow((db) =>
  db
    .selectFrom('games')
    .select('tournamentId')
    .where(sql`status = 'live'`)
    .limit(1),
);

function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** On this machine the process can be looked up. On another, only its silence tells. */
export function isAbandoned({ runner, heartbeatAt }) {
  if (runner.startsWith(`${THIS_PROCESS} `)) return !atWork.has(runner);
  const [host, pid] = runner.split(' ');
  return (
    (host === hostname() && !isAlive(Number(pid))) || Date.now() - Date.parse(heartbeatAt) > PRESUMED_DEAD_MS
  );
}

export async function assertNoneRunning(tx, organizationId) {
  const running = tx
    .selectFrom('imports')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('runner', 'is not', null);
  if (await running.executeTakeFirst()) {
    throw conflict('import_running', 'Another import or undo is under way here. Try again when it ends.');
  }
}

/**
 * The right to write one import. Every transaction checks it, so a process that was presumed dead and
 * wakes up cannot write over the one that is cleaning up after it.
 */
export class Lease {
  #runner = `${THIS_PROCESS} ${newId()}`;
  #heartbeat;
  /** How many steps of the present kind fit in a transaction. Most of a step's cost may come at the commit. */
  #pace = { kind: 'rows', steps: Infinity };

  /** `pauseMs` is the rest between transactions, in which others get to write. */
  constructor({ write, pauseMs = 2 }, importId) {
    Object.assign(this, { write, pauseMs, importId });
  }

  /** `claim(tx, columns)` must put these columns on the import's row, and gives false if it is not to be had. */
  async take(claim) {
    atWork.add(this.#runner);
    let isTaken = false;
    try {
      isTaken =
        (await this.write((tx) => claim(tx, { runner: this.#runner, heartbeatAt: beat() }))) !== false;
    } finally {
      if (!isTaken) this.drop();
    }
    // A heartbeat that fails is not news: the next transaction fails in the same way.
    if (isTaken)
      this.#heartbeat = setInterval(() => this.transact(() => {}).catch(() => {}), HEARTBEAT_MS).unref();
    return isTaken;
  }

  /** Runs `work` while the lease holds. What it returns is set on the import's row. */
  transact(work) {
    return this.write(async (tx) => {
      const update = (changes) =>
        tx
          .updateTable('imports')
          .set(changes)
          .where((row) => row.and({ id: this.importId, runner: this.#runner }))
          .executeTakeFirst();
      const { numUpdatedRows } = await update({ heartbeatAt: beat() });
      if (numUpdatedRows === 0n) throw new Error('Another process has taken over this import.');
      const changes = await work(tx);
      if (changes) await update(changes);
    });
  }

  /**
   * Calls `step(tx)` in transactions short enough that a goal never waits long. It gives `{kind, hasMore}`:
   * what kind of work it did, and whether there is more.
   */
  async inSlices(step, progress) {
    for (let hasMore = true; hasMore; await sleep(this.pauseMs)) {
      let start, allowedMs, kind;
      let count = 0;
      await this.transact(async (tx) => {
        start = performance.now();
        allowedMs = TRANSACTION_MS[(await findLiveGame(tx)) ? 'whileScoring' : 'otherwise'];
        do {
          ({ kind, hasMore } = await step(tx));
          count += 1;
        } while (
          hasMore &&
          kind === this.#pace.kind &&
          count < this.#pace.steps &&
          performance.now() - start < allowedMs
        );
        return progress();
      });
      const fitting = Math.round((count * allowedMs) / (performance.now() - start));
      const steps = kind === this.#pace.kind ? clamp(fitting, 1, this.#pace.steps * MOST_GROWTH) : 1;
      this.#pace = { kind, steps };
    }
  }

  /** Stops working on the import. Unless its row was released, it now counts as abandoned. */
  drop() {
    clearInterval(this.#heartbeat);
    atWork.delete(this.#runner);
  }
}
