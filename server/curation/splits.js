import { cloneDeepWith, partition, pick, uniqBy } from 'es-toolkit';
import { isErased } from '../access/erased.js';
import { canEditPlayer, mustFind, mustFindSurvivor } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, forbidden, invalidInput } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow } from '../storage/queries.js';
import { aliasesOf, isPublished, sharing } from '../storage/sql.js';
import { touchAll } from '../storage/touched.js';
import { hideName, listingsOf } from '../tournaments/players.js';
import { deleteIdentity } from '../tournaments/teams.js';
import { touchEntries } from '../tournaments/touches.js';
import { IDENTITIES, summarize } from './identities.js';
import { rewriteEvents } from './rewriteEvents.js';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';

const NAMES_A_PLAYER = new Set(['scorerId', 'assistId', 'playerId', 'playerIds', 'listedId']);

async function splittable(db, actor, id) {
  const player = await mustFindSurvivor(db, 'players', id);
  if (await canEditPlayer(db, actor, player)) return player;
  throw forbidden('Only whoever looks after this profile can split it.');
}

const publishedListings = (db, playerId) =>
  listingsOf(db, playerId)
    .innerJoin('tournaments', 'tournaments.id', 'roster_entries.tournamentId')
    .innerJoin('entries', sharing('entries', 'roster_entries', 'tournamentId', 'teamId'))
    .select(['roster_entries.tournamentId', 'tournaments.name as tournamentName', 'startDate'])
    .select(['entries.name as teamName', 'number'])
    .where(isPublished)
    .orderBy('startDate', 'desc')
    .orderBy('roster_entries.tournamentId')
    .execute();

/** The tournaments by which a profile can be pulled apart, and its splits that can be undone. */
export async function splitChoices(db, actor, playerId) {
  const player = await splittable(db, actor, playerId);
  const listings = await publishedListings(db, player.id);
  const splits = await db
    .selectFrom('splits')
    .innerJoin('players', 'players.id', 'newId')
    .innerJoin('players as shown', 'shown.id', 'players.canonicalId')
    .select(['splits.id', 'newId', 'shown.name', 'at'])
    .where('playerId', 'in', aliasesOf(db, 'players', player.id))
    .orderBy('splits.id', 'desc')
    .execute();
  const tournaments = uniqBy(listings, ({ tournamentId }) => tournamentId);
  return {
    ...pick(player, ['id', 'name']),
    tournaments: tournaments.map((listing) => ({ ...listing, number: fromStoredShirt(listing.number) })),
    splits,
  };
}

async function planSplit(db, actor, { playerId, tournamentIds }) {
  const player = await splittable(db, actor, playerId);
  const listed = new Set((await publishedListings(db, player.id)).map(({ tournamentId }) => tournamentId));
  const leaving = new Set(tournamentIds);
  if (!tournamentIds.every((id) => listed.has(id))) {
    throw invalidInput({ tournamentIds: 'The profile is not on a roster in all of these' });
  }
  if (leaving.size === listed.size)
    throw invalidInput({ tournamentIds: 'At least one tournament must stay' });
  return { player, leaving };
}

export async function previewSplit(db, actor, input) {
  const { player, leaving } = await planSplit(db, actor, input);
  const career = await IDENTITIES.player.results(db, player.id);
  const [leaves, stays] = partition(career, ({ tournamentId }) => leaving.has(tournamentId));
  return { stays: summarize('player', stays), leaves: summarize('player', leaves) };
}

/** Puts another id wherever one tournament's rosters, awards and scoresheets have `fromId`. */
async function recast(tx, tournamentId, fromId, { playerId: toId, disowned = 0 }) {
  const games = tx.selectFrom('games').select('id').where('tournamentId', '=', tournamentId);
  // A phone that is scoring holds the old id, and would go on crediting it.
  if (await games.where('status', '=', 'live').executeTakeFirst()) {
    throw conflict('games_in_play', 'One of these tournaments has a game in play. Wait until it ends.');
  }
  const isRecast = (row) => row.and({ tournamentId, playerId: fromId });
  await tx.updateTable('roster_entries').set({ playerId: toId, disowned }).where(isRecast).execute();
  await tx.updateTable('awards').set({ playerId: toId }).where(isRecast).execute();
  const swap = (id) => (id === fromId ? toId : id);
  const recastEvent = (event) =>
    cloneDeepWith(event, (value, key) => {
      if (NAMES_A_PLAYER.has(key)) return Array.isArray(value) ? value.map(swap) : swap(value);
    });
  touchAll(tx, 'game', await rewriteEvents(tx, games, `"${fromId}"`, recastEvent));
  await touchEntries(tx, { tournamentId });
  touchAll(tx, 'tournament', [tournamentId]);
}

/** Gives these tournaments to a new, unclaimed profile of the same name, which is hidden if this one is. */
export async function splitPlayer(tx, actor, input) {
  const { player, leaving } = await planSplit(tx, actor, input);
  const id = newId();
  const { organizationId } = player;
  const shared = pick(player, ['name', 'sortName', 'fullName', 'hidden', 'gender', 'registrarId']);
  await insertRow(tx, 'players', { ...shared, id, canonicalId: id, organizationId });

  const moves = await listingsOf(tx, player.id)
    .select((row) => ['tournamentId', 'playerId', row.fn.max('disowned').as('disowned')])
    .groupBy(['tournamentId', 'playerId'])
    .where('tournamentId', 'in', [...leaving])
    .execute();
  if (moves.length > leaving.size) {
    throw conflict(
      'merged_there',
      'Two merged profiles are in one of these tournaments. Undo that merge first.',
    );
  }
  for (const { tournamentId, playerId } of moves) await recast(tx, tournamentId, playerId, { playerId: id });
  const split = { id: newId(), playerId: player.id, newId: id, at: actor.now };
  await insertRow(tx, 'splits', { ...split, moves: JSON.stringify(moves) });
  const details = { tournamentIds: [...leaving] };
  await recordChange(tx, actor, { action: 'player.split', subjectId: player.id, organizationId, details });
  return split;
}

/** Puts everything back as it was, unless the new profile has a life of its own by now. */
export async function undoSplit(tx, actor, id) {
  const split = await mustFind(tx, 'splits', id);
  const player = await splittable(tx, actor, split.playerId);
  const other = await mustFind(tx, 'players', split.newId);
  const moves = JSON.parse(split.moves);
  const moved = new Set(moves.map(({ tournamentId }) => tournamentId));
  const listings = await listingsOf(tx, other.id).select('tournamentId').execute();
  const hasMovedOn =
    other.userId ||
    isErased(other) ||
    other.canonicalId !== other.id ||
    listings.some(({ tournamentId }) => !moved.has(tournamentId));
  if (hasMovedOn) {
    throw conflict('split_outdated', 'The other profile has changed since. Merge the two instead.');
  }
  for (const move of moves) await recast(tx, move.tournamentId, other.id, move);
  if (other.hidden) await hideName(tx, player.id);
  await deleteIdentity(tx, 'players', other);
  const { organizationId } = player;
  const details = { tournamentIds: [...moved] };
  await recordChange(tx, actor, { action: 'player.unsplit', subjectId: player.id, organizationId, details });
}
