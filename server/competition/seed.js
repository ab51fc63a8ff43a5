import { organizedRow, organizedTournament } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, notFound } from '../http/errors.js';
import { touchAll } from '../storage/touched.js';
import { venueTime } from '../tournaments/venueTime.js';
import { divisionsOf, entriesOf, perDivision, teamNotInDivision } from './divisions.js';
import { removeSlots, scheduleSlotGame } from './slotGames.js';
import { bracketOf, insertSlot, slotsOf } from './slots.js';
import { divisionTables } from './tables.js';
import { playedSlots } from '@ultimate-tracker/rules/bracket';
import { MAX_BRACKET_TEAMS } from '@ultimate-tracker/rules/bracketInput';
import { groupByMeasure } from '@ultimate-tracker/rules/ranking';
import { planBracket, seedsFromPools } from '@ultimate-tracker/rules/seeding';
import { layOutRounds } from '@ultimate-tracker/rules/timetable';

const tooManyTeams = () => conflict('too_many_teams', `A bracket takes up to ${MAX_BRACKET_TEAMS} teams.`);

function poolSeeds(tables, advancePerPool = Infinity) {
  const members = tables.flatMap(({ rows }) => rows.map(({ teamId }) => teamId));
  if (new Set(members).size < members.length) {
    throw conflict('pools_overlap', 'A team is in two pools, so list the teams to seed instead.');
  }
  const pools = tables.map(({ id, rows }) => ({ id, size: Math.min(rows.length, advancePerPool) }));
  if (pools.reduce((total, { size }) => total + size, 0) > MAX_BRACKET_TEAMS) throw tooManyTeams();
  return seedsFromPools(pools);
}

async function seedsFor(tx, divisionId, { teamIds, advancePerPool }) {
  const tables = teamIds ? [] : await divisionTables(tx, divisionId);
  if (tables.length > 0) return poolSeeds(tables, advancePerPool);

  const enteredIds = (await entriesOf(tx, divisionId)).map(({ teamId }) => teamId);
  const seededIds = teamIds ?? enteredIds;
  if (seededIds.length > MAX_BRACKET_TEAMS) throw tooManyTeams();
  if (!seededIds.every((teamId) => enteredIds.includes(teamId))) throw teamNotInDivision();
  return seededIds.map((teamId) => ({ kind: 'team', teamId }));
}

/** Clears what is unplayed of an earlier bracket, and returns the round at which the new one starts. */
async function makeRoom(tx, actor, divisionId, { replace, teamIds }) {
  const slots = await slotsOf(tx, divisionId);
  if (slots.length > 0 && !replace) throw conflict('bracket_exists', 'This division already has a bracket.');
  const kept = playedSlots(slots);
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
  return (kept.at(-1)?.round ?? 0) + 1;
}

/** Divisions seeded together share the fields, round by round. With no start time, nothing is timed. */
function timetableFor(slots, { startTime, fields = [null], roundMinutes }) {
  if (!startTime) return slots.map((slot) => ({ slot }));
  const rounds = groupByMeasure(slots, ({ round }) => -round).map((round) => round.map((slot) => ({ slot })));
  return layOutRounds(rounds, { startTime, fields, roundMinutes });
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
    const firstRound = await makeRoom(tx, actor, divisionId, input);
    const slots = planBracket(seeds, { placement: input.placement, firstRound });
    plan.push(...slots.map((slot) => ({ ...slot, divisionId })));
    divisions.set(divisionId, await organizedRow(tx, actor, 'divisions', divisionId));
    const details = { teams: seeds.length, placement: input.placement };
    await recordChange(tx, actor, { action: 'bracket.seed', subjectId: divisionId, tournament, details });
  }
  if (plan.length === 0) throw conflict('too_few_teams', 'A bracket needs at least two teams.');

  const { startTime } = venueTime(input.startTime, tournament.timeZone);
  const contested = plan.filter(({ sourceB }) => sourceB.kind !== 'bye');
  for (const { slot, ...when } of timetableFor(contested, { ...input, startTime })) {
    const game = { ...input, field: null, startTime: null, ...when };
    slot.gameId = (await scheduleSlotGame(tx, actor, divisions.get(slot.divisionId), game)).id;
  }
  for (const slot of plan) await insertSlot(tx, slot);
  touchAll(tx, 'division', divisions.keys());
  return () => perDivision(tx, actor, tournamentId, 'slots', bracketOf);
}
