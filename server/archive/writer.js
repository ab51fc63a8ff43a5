import { setImmediate as letOthersRun } from 'node:timers/promises';
import { canEditPlayer } from '../access/rights.js';
import { inChunks } from '../storage/queries.js';
import { KINDS } from './format.js';
import { REFERENCED_KINDS, referencesOf } from './references.js';

// Small enough that no step keeps an upload waiting for more than a few milliseconds.
const ROWS_PER_STEP = 100;
const LOGOS_PER_STEP = 4;
const MERGEABLE_KINDS = new Set(['team', 'player']);

/** The lasting records with these ids, with everything that was merged with them, survivors first. */
function findFamilies(db, table, ids) {
  return db
    .selectFrom(table)
    .selectAll()
    .where('canonicalId', 'in', db.selectFrom(table).select('canonicalId').where('id', 'in', ids))
    .orderBy((row) => row('id', '!=', row.ref('canonicalId')))
    .orderBy('id')
    .execute();
}

/** Leaves in each player only what the exporting admin may read. An email can spell out a hidden name. */
async function withholdPrivate(db, actor, players) {
  const byId = new Map(players.map((player) => [player.id, player]));
  for (const player of players) {
    const survivor = byId.get(player.canonicalId);
    if (survivor.hidden)
      Object.assign(player, { name: survivor.name, sortName: survivor.sortName, hidden: 1 });
    if (player.email && (player.hidden || !(await canEditPlayer(db, actor, player)))) player.email = null;
  }
}

/**
 * Turns rows into an archive's lines. Whatever a record names is fetched and written before it, once.
 * So the archive is whole even when records change while it is read, with no long transaction.
 */
export function createWriter(db, actor) {
  const written = new Map([...REFERENCED_KINDS].map((kind) => [kind, new Set()]));
  let count = 0;

  async function* writeFamilies(kind, ids) {
    const rows = await findFamilies(db, KINDS.get(kind).table, ids);
    if (kind === 'player') await withholdPrivate(db, actor, rows);
    yield* write(
      kind,
      rows.filter(({ id }) => !written.get(kind).has(id)),
    );
    const mergedIds = rows.filter(({ id, canonicalId }) => id !== canonicalId).map(({ id }) => id);
    for (const chunk of inChunks(mergedIds)) {
      const merges = db
        .selectFrom('merges')
        .selectAll()
        .where('kind', '=', kind)
        .where('mergedId', 'in', chunk);
      yield* write('merge', await merges.orderBy('id').execute());
    }
  }

  /** Writes the records with these ids, unless they are in the archive already. */
  async function* include(kind, ids) {
    const isMissing = (id) => !written.get(kind).has(id);
    const wanted = [...new Set(ids)].filter(isMissing).sort();
    for (const chunk of inChunks(wanted, kind === 'logo' ? LOGOS_PER_STEP : ROWS_PER_STEP)) {
      const missing = chunk.filter(isMissing);
      if (missing.length === 0) continue;
      if (MERGEABLE_KINDS.has(kind)) yield* writeFamilies(kind, missing);
      else
        yield* write(
          kind,
          await db
            .selectFrom(KINDS.get(kind).table)
            .selectAll()
            .where('id', 'in', missing)
            .orderBy('id')
            .execute(),
        );
    }
  }

  async function* includeReferences(kind, records) {
    const named = new Map();
    for (const record of records) {
      for (const [namedKind, id] of referencesOf(kind, record)) {
        if (!named.has(namedKind)) named.set(namedKind, []);
        named.get(namedKind).push(id);
      }
    }
    for (const [namedKind, ids] of named) {
      yield* include(namedKind, ids);
      // A logo's address is taken on trust when it is saved, so it may lead nowhere.
      if (namedKind !== 'logo' && !ids.every((id) => written.get(namedKind).has(id))) {
        throw new Error(`A ${namedKind} was deleted during the export`);
      }
    }
  }

  async function* write(kind, rows) {
    for (const chunk of inChunks(rows, ROWS_PER_STEP)) {
      const records = chunk.map(KINDS.get(kind).recordOf);
      for (const { id } of records) written.get(kind)?.add(id);
      yield* includeReferences(kind, records);
      count += records.length;
      yield records.map((record) => `${JSON.stringify({ [kind]: record })}\n`).join('');
      await letOthersRun();
    }
  }

  return { write, include, count: () => count };
}
