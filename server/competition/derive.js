import { preparedRow, updateRow } from '../storage/queries.js';
import { touch, touched } from '../storage/touched.js';
import { SIDES } from '../tournaments/slotSources.js';
import { entriesOf, withdrawnAmong } from './divisions.js';
import { nameSlots, slotsOf } from './slots.js';
import { divisionTables } from './tables.js';
import { describeSource } from '@ultimate-tracker/rules/bracket';
import { leagueRanks, proposePlaces } from '@ultimate-tracker/rules/placings';
import { pendingMoves, resolveBracket } from '@ultimate-tracker/rules/resolveBracket';
import { BYE } from '@ultimate-tracker/rules/seeding';

const findStanding = preparedRow((db, $) =>
  db
    .selectFrom('divisions')
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
    .select(['status', 'pastLastDay'])
    .select((row) =>
      row
        .selectFrom('pools')
        .select(row.fn.countAll().as('count'))
        .where('divisionId', '=', $.divisionId)
        .as('poolCount'),
    )
    .where('divisions.id', '=', $.divisionId),
);

const findGameOutsidePools = preparedRow((db, $) =>
  db
    .selectFrom('games')
    .select('id')
    .where('divisionId', '=', $.divisionId)
    .where('poolId', 'is', null)
    .where('cancelled', '=', 0)
    .limit(1),
);

function gameChanges(slots, tables, entries) {
  const moves = pendingMoves(slots).map(({ game, ...teams }) => ({ id: game.id, ...teams }));
  const labels = nameSlots(slots, tables, entries).flatMap(({ game, walkover, ...slot }) => {
    const [sourceA, sourceB] = SIDES.map((side) => {
      const { bye, withdrawn } = slot[`side${side}`];
      return walkover && (bye || withdrawn) ? describeSource(BYE) : slot[`source${side}`];
    });
    const differs =
      game && (game.sourceA !== sourceA || game.sourceB !== sourceB || game.walkover !== walkover);
    return differs ? [{ id: game.id, sourceA, sourceB, walkover: Number(walkover) }] : [];
  });
  return [...moves, ...labels];
}

function entryChanges(entries, results) {
  const placed = entries.filter(({ place }) => place !== null);
  const published = new Map(placed.map(({ teamId, place }) => [teamId, place]));
  const proposals = proposePlaces({ ...results, published });
  const ranks = leagueRanks({ ...results, anyPlaced: placed.length + proposals.size > 0 });
  return entries.flatMap((entry) => {
    const proposedPlace = proposals.get(entry.teamId) ?? null;
    const leagueRank = ranks.get(entry.teamId) ?? null;
    const differs = entry.proposedPlace !== proposedPlace || entry.leagueRank !== leagueRank;
    return differs ? [{ id: entry.entryId, proposedPlace, leagueRank }] : [];
  });
}

/** What a division's results call for and is not stored yet, as `{table: [{id, ...columns}]}`. It only reads. */
export async function divisionChanges(db, divisionId) {
  const { status, pastLastDay, poolCount } = (await findStanding(db, { divisionId })) ?? {};
  const stored = await slotsOf(db, divisionId);
  const finished = status === 'finished';
  const isLeague = poolCount === 1;
  const endedWithPools =
    isLeague &&
    stored.length === 0 &&
    (finished || pastLastDay === 1) &&
    !(await findGameOutsidePools(db, { divisionId }));
  const needsTables = stored.length > 0 || endedWithPools || (isLeague && !finished);
  const tables = needsTables ? await divisionTables(db, divisionId) : [];
  const entries = await entriesOf(db, divisionId);
  const slots = resolveBracket(stored, tables, withdrawnAmong(entries));
  return {
    games: gameChanges(slots, tables, entries),
    entries: entryChanges(entries, { slots, tables, endedWithPools, finished }),
  };
}

/** Moves teams into the bracket's unstarted games and brings the proposed places up to date. */
export async function deriveDivisions(tx) {
  for (const divisionId of touched(tx, 'division').keys()) {
    const changes = await divisionChanges(tx, divisionId);
    for (const [table, rows] of Object.entries(changes)) {
      for (const { id, ...columns } of rows) await updateRow(tx, table, id, columns);
    }
    for (const { id } of changes.entries) touch(tx, 'entry', id);
  }
}
