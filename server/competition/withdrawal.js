import { findGame, organizedRow } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { loadLog } from '../scoring/log.js';
import { updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { withdrawnIn } from './divisions.js';
import { watchEffects } from './effects.js';
import { correct } from './slotGames.js';
import { resolvedSlots } from './slots.js';
import { divisionTables } from './tables.js';
import { hasFedAGame } from '@ultimate-tracker/rules/bracket';
import { opponentOf } from '@ultimate-tracker/rules/play';
import { replay } from '@ultimate-tracker/rules/replay';

const REASON = 'The team withdrew';

const gamesOfTeam = (tx, { divisionId, teamId }) =>
  tx
    .selectFrom('games')
    .select(['id', 'stage', 'status', 'outcome', 'cancelled', 'needsReview', 'teamAId', 'teamBId'])
    .where('divisionId', '=', divisionId)
    .where((row) => row.or({ teamAId: teamId, teamBId: teamId }))
    .execute();

const poolPlace = (tx, poolId) => tx.updateTable('pool_teams').where('poolId', '=', poolId);

/** The teams below move up. Once a pool has fed a started game, its order stays and opponents walk over. */
async function giveUpRanks(tx, { divisionId, teamId }) {
  const slots = await resolvedSlots(tx, divisionId);
  for (const { id, rows } of await divisionTables(tx, divisionId)) {
    const row = rows.find((member) => member.teamId === teamId);
    if (!row || hasFedAGame(id, slots)) continue;
    await poolPlace(tx, id)
      .set({ withdrawn: 1, publishedRank: null, settledTie: null })
      .where('teamId', '=', teamId)
      .execute();
    await poolPlace(tx, id)
      .set((member) => ({ publishedRank: member('publishedRank', '-', 1) }))
      .where('publishedRank', '>', row.rank)
      .where('settledTie', 'is', null)
      .execute();
  }
}

async function watchTeam(tx, { tournamentId, divisionId, teamId }) {
  const readEffects = await watchEffects(tx, tournamentId, divisionId);
  return async () => ({ ...(await readEffects()), teamId });
}

async function markWithdrawn(tx, actor, { id, divisionId, name, tournament }, withdrawn) {
  await updateRow(tx, 'entries', id, { withdrawn: Number(withdrawn) });
  touch(tx, 'entry', id);
  touch(tx, 'division', divisionId);
  const action = withdrawn ? 'entry.withdraw' : 'entry.reinstate';
  await recordChange(tx, actor, { action, subjectId: id, tournament, details: { name } });
}

/** Its results stand. Its bracket games need no verdict, since the bracket passes over a withdrawn team. */
export async function withdrawTeam(tx, actor, entryId, { unplayed }) {
  const entry = await organizedRow(tx, actor, 'entries', entryId);
  const readEffects = await watchTeam(tx, entry);
  if (entry.withdrawn) return readEffects;

  const games = await gamesOfTeam(tx, entry);
  if (games.some(({ status, needsReview }) => status === 'live' || needsReview)) {
    throw conflict('game_in_play', 'This team has a game in play or under review. Give that a result first.');
  }
  await giveUpRanks(tx, entry);
  for (const game of games.filter(({ status, stage }) => status === 'scheduled' && stage !== 'bracket')) {
    const forfeits = unplayed === 'forfeit' && game.teamAId && game.teamBId;
    await correct(
      tx,
      actor,
      game.id,
      REASON,
      forfeits ? { type: 'forfeit', teamId: entry.teamId } : { type: 'cancel' },
    );
  }
  await markWithdrawn(tx, actor, entry, true);
  return readEffects;
}

/** Takes a withdrawal back, with the forfeits and cancellations that it wrote. */
export async function reinstateTeam(tx, actor, entryId) {
  const entry = await organizedRow(tx, actor, 'entries', entryId);
  const { divisionId, teamId } = entry;
  const readEffects = await watchTeam(tx, entry);
  if (!entry.withdrawn) return readEffects;

  const withdrawnIds = await withdrawnIn(tx, divisionId);
  for (const game of (await gamesOfTeam(tx, entry)).filter(
    ({ cancelled, outcome }) => cancelled || outcome === 'forfeit',
  )) {
    const { standing } = replay(await loadLog(tx, game.id), await findGame(tx, game.id));
    const verdict = standing.at(-1);
    if (verdict.reason !== REASON) continue;
    const undo = { type: 'undo', targetEventId: verdict.id };
    const opponentId = opponentOf(game, teamId);
    if (!withdrawnIds.has(opponentId)) await correct(tx, actor, game.id, 'The team came back', undo);
    else if (verdict.teamId === teamId)
      await correct(tx, actor, game.id, REASON, undo, { type: 'forfeit', teamId: opponentId });
  }
  await tx
    .updateTable('pool_teams')
    .set({ withdrawn: 0 })
    .where('teamId', '=', teamId)
    .where('poolId', 'in', tx.selectFrom('pools').select('id').where('divisionId', '=', divisionId))
    .execute();
  await markWithdrawn(tx, actor, entry, false);
  return readEffects;
}
