import { organizedRow, organizedTournament } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, notFound } from '../http/errors.js';
import { touchAll } from '../storage/touched.js';
import { teamWithdrawn } from '../tournaments/games.js';
import { divisionsOf, entriesOf, perDivision, teamNotInDivision } from './divisions.js';
import { removeSlots, scheduleSlotGame } from './slotGames.js';
import { bracketOf, insertSlot, resolvedSlots } from './slots.js';
import { divisionTables } from './tables.js';
import { timeRounds } from './timetable.js';
import { minutesOfRound } from '@ultimate-tracker/rules/bookings';
import {
  isFinal,
  isPlayed,
  playedSlots,
  sourceKey,
  sourcesOf,
  teamsSeatedIn,
} from '@ultimate-tracker/rules/bracket';
import { MAX_BRACKET_TEAMS } from '@ultimate-tracker/rules/bracketInput';
import { groupByMeasure } from '@ultimate-tracker/rules/ranking';
import { planBracket, seedsFromPools } from '@ultimate-tracker/rules/seeding';

const tooManyTeams = () => conflict('too_many_teams', `A bracket takes up to ${MAX_BRACKET_TEAMS} teams.`);

function poolSeeds(tables, advancePerPool = Infinity) {
  const members = tables.flatMap(({ rows }) => rows.map(({ teamId }) => teamId));
  if (new Set(members).size < members.length) {
    throw conflict('pools_overlap', 'A team is in two pools, so list the teams to seed instead.');
  }
  const staying = ({ rows }) => rows.filter(({ withdrawn }) => !withdrawn).length;
  const pools = tables.map((table) => ({ id: table.id, size: Math.min(staying(table), advancePerPool) }));
  if (pools.reduce((total, { size }) => total + size, 0) > MAX_BRACKET_TEAMS) throw tooManyTeams();
  return seedsFromPools(pools);
}

async function seedsFor(tx, divisionId, { teamIds, advancePerPool }) {
  const tables = teamIds ? [] : await divisionTables(tx, divisionId);
  if (tables.length > 0) return poolSeeds(tables, advancePerPool);

  const entries = await entriesOf(tx, divisionId);
  const enteredIds = entries.filter(({ withdrawn }) => !withdrawn).map(({ teamId }) => teamId);
  const seededIds = teamIds ?? enteredIds;
  const gone = entries.find(({ teamId, withdrawn }) => withdrawn && seededIds.includes(teamId));
  if (gone) throw teamWithdrawn(gone.name);
  if (seededIds.length > MAX_BRACKET_TEAMS) throw tooManyTeams();
  if (!seededIds.every((teamId) => enteredIds.includes(teamId))) throw teamNotInDivision();
  return seededIds.map((teamId) => ({ kind: 'team', teamId }));
}

/** Clears what is unplayed of an earlier bracket, and returns the slots that stay. */
async function makeRoom(tx, actor, divisionId, { replace, teamIds }) {
  const slots = await resolvedSlots(tx, divisionId);
  if (slots.length > 0 && !replace) throw conflict('bracket_exists', 'This division already has a bracket.');
  const kept = playedSlots(slots);
  if (kept.some((slot) => isFinal(slot) && isPlayed(slot.game))) {
    throw conflict(
      'final_started',
      'The final has started. Add placement games instead, or cancel the final.',
    );
  }
  if (kept.length > 0 && !teamIds) {
    throw conflict(
      'bracket_started',
      'The bracket has started. List the teams that play on, to replace the rest.',
    );
  }
  await removeSlots(
    tx,
    actor,
    slots.filter((slot) => !kept.includes(slot)),
  );
  return kept;
}

/** A team that plays on because it won does so as that game's winner, so a correction there still reaches it. */
function throughItsWin(seed, kept) {
  const last = kept.findLast((slot) => teamsSeatedIn(slot).includes(seed.teamId));
  if (!last || !isPlayed(last.game) || last.game.winnerId !== seed.teamId) return seed;
  const source = { kind: 'winner', round: last.round, position: last.position };
  return kept.flatMap(sourcesOf).map(sourceKey).includes(sourceKey(source)) ? seed : source;
}

/** Seeds one division's bracket, or that of every division with two teams or more. */
export async function seedBrackets(tx, actor, tournamentId, input) {
  const tournament = await organizedTournament(tx, actor, tournamentId);
  const chosen = (await divisionsOf(tx, tournamentId)).filter(({ id }) => id === (input.divisionId ?? id));
  if (input.divisionId && chosen.length === 0) throw notFound('division');

  const divisions = new Map();
  const plan = [];
  for (const { id: divisionId } of chosen) {
    const seeds = await seedsFor(tx, divisionId, input);
    if (seeds.length < 2) continue;
    const kept = await makeRoom(tx, actor, divisionId, input);
    const firstRound = (kept.at(-1)?.round ?? 0) + 1;
    const sources = seeds.map((seed) => throughItsWin(seed, kept));
    const slots = planBracket(sources, { placement: input.placement, firstRound });
    plan.push(...slots.map((slot) => ({ ...slot, divisionId })));
    divisions.set(divisionId, await organizedRow(tx, actor, 'divisions', divisionId));
    const details = { teams: seeds.length, placement: input.placement };
    await recordChange(tx, actor, { action: 'bracket.seed', subjectId: divisionId, tournament, details });
  }
  if (plan.length === 0) throw conflict('too_few_teams', 'A bracket needs at least two teams.');

  const { startTime, roundMinutes, scorekeeperIds, scorekeeperEmails } = input;
  const blank = { minutes: startTime && minutesOfRound(roundMinutes), scorekeeperIds, scorekeeperEmails };
  const games = [];
  for (const slot of plan) {
    const game =
      slot.sourceB.kind !== 'bye' &&
      (await scheduleSlotGame(tx, actor, divisions.get(slot.divisionId), blank));
    await insertSlot(tx, { ...slot, gameId: game ? game.id : null });
    if (game) games.push({ ...game, round: slot.round });
  }
  // Divisions that are seeded together share the fields, round by round.
  if (startTime)
    await timeRounds(
      tx,
      tournament,
      groupByMeasure(games, ({ round }) => -round),
      input,
    );
  touchAll(tx, 'division', divisions.keys());
  return () => perDivision(tx, actor, tournamentId, 'slots', bracketOf);
}
