import { mustFind, organizedRow, organizedTournament } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, inUse } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, prepared, toFlag, updateRow } from '../storage/queries.js';
import { giveToOrganization } from './owners.js';
import { createPlayer } from './players.js';
import { repeatFinder } from './rosterMatches.js';
import { touchEntries } from './touches.js';
import { MAX_ROSTER } from '@ultimate-tracker/rules/records';
import { fromStoredShirt, toStoredShirt } from '@ultimate-tracker/rules/shirts';

// A merged player goes by the surviving profile's name, so that hiding or erasing it reaches every sheet.
const findRoster = prepared((db, $) =>
  db
    .selectFrom('roster_entries')
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['roster_entries.id as rosterEntryId', 'playerId', 'players.id as canonicalId', 'players.name'])
    .select(['number', 'captain'])
    .select((row) => row.fn.coalesce('listed.gender', 'players.gender').as('gender'))
    .where('tournamentId', '=', $.tournamentId)
    .where('teamId', '=', $.teamId)
    .orderBy('number', (order) => order.nullsLast())
    .orderBy('players.sortName'),
);

export async function rosterOf(db, tournamentId, teamId) {
  const roster = await findRoster(db, { tournamentId, teamId });
  for (const player of roster) {
    player.number = fromStoredShirt(player.number);
    player.captain = Boolean(player.captain);
  }
  return roster;
}

const rosterEntryView = ({ id, tournamentId, teamId, playerId, number, captain }) => ({
  id,
  tournamentId,
  teamId,
  playerId,
  number: fromStoredShirt(number),
  captain: Boolean(captain),
});

const listingColumns = ({ number, captain }) => ({ number: toStoredShirt(number), captain: toFlag(captain) });

async function afterRosterChange(tx, actor, verb, tournament, teamId, playerIds) {
  await touchEntries(tx, { tournamentId: tournament.id, teamId });
  await recordChange(tx, actor, {
    action: `roster.${verb}`,
    subjectId: teamId,
    tournament,
    details: { playerIds },
  });
}

/** Adds players, known by `playerId` or new. Someone who is already listed is not listed twice. */
export async function addToRoster(tx, actor, { tournamentId, teamId, players }) {
  const tournament = await organizedTournament(tx, actor, tournamentId);
  await mustFind(tx, 'teams', teamId);
  const roster = await rosterOf(tx, tournamentId, teamId);
  const entryIdByPlayer = new Map(roster.map((player) => [player.canonicalId, player.rosterEntryId]));

  const findRepeat = await repeatFinder(tx, actor, tournamentId, teamId);

  const entries = [];
  for (const player of players) {
    const playerId =
      player.playerId ??
      ((await findRepeat(player)) ?? (await createPlayer(tx, actor, player, tournament))).id;
    const { canonicalId } = await mustFind(tx, 'players', playerId);
    const listing = listingColumns(player);
    const alreadyListed = entryIdByPlayer.has(canonicalId);
    const entry = alreadyListed
      ? await updateRow(tx, 'roster_entries', entryIdByPlayer.get(canonicalId), listing)
      : await insertRow(tx, 'roster_entries', { id: newId(), tournamentId, teamId, playerId, ...listing });
    entryIdByPlayer.set(canonicalId, entry.id);
    entries.push({ ...rosterEntryView(entry), alreadyListed });
  }
  if (entryIdByPlayer.size > MAX_ROSTER)
    throw conflict('roster_full', `A roster holds ${MAX_ROSTER} players at most.`);

  await giveToOrganization(tx, actor, tournament);
  const playerIds = entries.map(({ playerId }) => playerId);
  await afterRosterChange(tx, actor, 'create', tournament, teamId, playerIds);
  return entries;
}

export async function createRosterEntry(tx, actor, { tournamentId, teamId, ...player }) {
  return (await addToRoster(tx, actor, { tournamentId, teamId, players: [player] }))[0];
}

export async function updateRosterEntry(tx, actor, id, changes) {
  const { tournament, teamId, playerId } = await organizedRow(tx, actor, 'roster_entries', id);
  const entry = await updateRow(tx, 'roster_entries', id, listingColumns(changes));
  await afterRosterChange(tx, actor, 'update', tournament, teamId, [playerId]);
  return rosterEntryView(entry);
}

// A game in play holds nobody on the roster: its goals count for the team, and her credit waits.
const appearsOnScoresheet = (tx, { tournamentId, teamId, playerId }) =>
  tx
    .selectFrom('games')
    .innerJoin('game_lines', 'game_lines.gameId', 'games.id')
    .select('games.id')
    .where((row) => row.and({ tournamentId, teamId, playerId, status: 'final' }))
    .limit(1)
    .executeTakeFirst();

export async function deleteRosterEntry(tx, actor, id) {
  const entry = await organizedRow(tx, actor, 'roster_entries', id);
  if (await appearsOnScoresheet(tx, entry))
    throw inUse('This player is on the scoresheet of a finished game, so they stay on the roster.');
  await tx.deleteFrom('roster_entries').where('id', '=', id).execute();
  await afterRosterChange(tx, actor, 'delete', entry.tournament, entry.teamId, [entry.playerId]);
}
