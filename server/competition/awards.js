import { mustFind, organizedRow, organizedTournament } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, prepared, updateRow } from '../storage/queries.js';
import { touchEntries } from '../tournaments/touches.js';
import { MEDALS } from '@ultimate-tracker/rules/awards';

/** Awards under the public name of the profile that their player has become. */
export const selectAwards = (db) =>
  db
    .selectFrom('awards')
    .innerJoin('players as listed', 'listed.id', 'awards.playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .select(['awards.id', 'awards.tournamentId', 'awards.playerId', 'title', 'medal'])
    .select('players.name as playerName');

const findAwards = prepared((db, $) =>
  selectAwards(db)
    .leftJoin('roster_entries as listing', (join) =>
      join
        .onRef('listing.playerId', '=', 'awards.playerId')
        .onRef('listing.tournamentId', '=', 'awards.tournamentId'),
    )
    .leftJoin('entries', (join) =>
      join
        .onRef('entries.teamId', '=', 'listing.teamId')
        .onRef('entries.tournamentId', '=', 'awards.tournamentId'),
    )
    .select(['entries.teamId', 'entries.name as teamName'])
    .where('awards.tournamentId', '=', $.tournamentId)
    .orderBy('awards.id'),
);

/** Best medal first. A player on two rosters still has each award once. */
export async function awardsOf(db, tournamentId) {
  const awards = new Map((await findAwards(db, { tournamentId })).map((award) => [award.id, award]));
  return [...awards.values()].sort((a, b) => MEDALS.indexOf(a.medal) - MEDALS.indexOf(b.medal));
}

/** Where a player is rostered in a tournament, under any of their merged profiles. */
async function listingsOf(tx, { tournamentId, playerId }) {
  const { canonicalId } = await mustFind(tx, 'players', playerId);
  return tx
    .selectFrom('roster_entries')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['playerId', 'teamId'])
    .where('tournamentId', '=', tournamentId)
    .where('canonicalId', '=', canonicalId)
    .where('disowned', '=', 0)
    .execute();
}

async function afterAwardChange(tx, actor, verb, { tournament, ...award }, changes) {
  for (const { teamId } of await listingsOf(tx, award)) {
    await touchEntries(tx, { tournamentId: tournament.id, teamId });
  }
  const details = { playerId: award.playerId, ...(changes ?? { title: award.title, medal: award.medal }) };
  await recordChange(tx, actor, { action: `award.${verb}`, subjectId: award.id, tournament, details });
}

export async function createAward(tx, actor, input) {
  const tournament = await organizedTournament(tx, actor, input.tournamentId);
  const [listing] = await listingsOf(tx, input);
  if (!listing) throw conflict('player_not_rostered', 'Put this player on a roster of the tournament first.');
  const award = await insertRow(tx, 'awards', { id: newId(), ...input, playerId: listing.playerId });
  await afterAwardChange(tx, actor, 'create', { ...award, tournament });
  return award;
}

export async function updateAward(tx, actor, id, changes) {
  const before = await organizedRow(tx, actor, 'awards', id);
  const award = await updateRow(tx, 'awards', id, changes);
  await afterAwardChange(tx, actor, 'update', before, differences(before, award));
  return award;
}

export async function deleteAward(tx, actor, id) {
  const award = await organizedRow(tx, actor, 'awards', id);
  await tx.deleteFrom('awards').where('id', '=', id).execute();
  await afterAwardChange(tx, actor, 'delete', award);
  return { deleted: true };
}
