import { pick } from 'es-toolkit';
import { canEditPlayer, canEditTeam, managesPlayer, managesTeam } from '../access/managers.js';
import { countTournaments, summarizeResults } from '../history/reads/finishes.js';
import { careerOf, teamsIn } from '../history/reads/player.js';
import { addUpFigures } from '../history/reads/playerFigures.js';
import { teamResults } from '../history/reads/team.js';
import { conflict } from '../http/errors.js';
import { aliasesOf, sharing } from '../storage/sql.js';
import { hideName, listingsOf } from '../tournaments/players.js';
import { shareClub, takeClubBack } from './clubOfMerge.js';
import { MATCH_RECORD, MEDALS, PLAYER_STATS, yearOf } from '@ultimate-tracker/rules/figures';

const entriesOfTeam = (db, teamId) =>
  db.selectFrom('entries').where('teamId', 'in', aliasesOf(db, 'teams', teamId));

async function shareAGame(db, a, b) {
  const isOnSheet = (row, { id }) =>
    row.exists(
      row
        .selectFrom('game_lines')
        .select('gameId')
        .whereRef('gameId', '=', 'games.id')
        .where('game_lines.playerId', 'in', aliasesOf(db, 'players', id)),
    );
  const bothListedIn = listingsOf(db, a.id)
    .select('tournamentId')
    .intersect(listingsOf(db, b.id).select('tournamentId'));
  const game = await db
    .selectFrom('games')
    .select('id')
    .where('tournamentId', 'in', bothListedIn)
    .where((row) => row.and([isOnSheet(row, a), isOnSheet(row, b)]))
    .limit(1)
    .executeTakeFirst();
  return Boolean(game);
}

async function shareATournament(db, a, b) {
  const [ofA, ofB] = [a, b].map(({ id }) => entriesOfTeam(db, id).select('tournamentId'));
  return Boolean(await ofA.intersect(ofB).executeTakeFirst());
}

export const refuseSameGame = async (db, a, b) =>
  (await shareAGame(db, a, b))
    ? conflict('same_game', 'They appear in the same game, so they are two people.')
    : null;

const PLAYER = {
  table: 'players',
  canEdit: canEditPlayer,
  manages: managesPlayer,
  // An email is how a person claims a profile, and a hidden name must stay hidden, so those are kept.
  precedence: ({ email, hidden }) => (email ? 2 : hidden),
  async obstacle(db, keep, merge) {
    const sameGame = await refuseSameGame(db, keep, merge);
    if (sameGame) return sameGame;
    if (keep.email && merge.email) return conflict('two_emails', 'Each has an email. Take one off first.');
    if (merge.hidden && !keep.hidden) {
      return conflict('hidden_name', 'One name is hidden and the other is not. Hide both or neither first.');
    }
    return null;
  },
  entries: (db, id) =>
    listingsOf(db, id).innerJoin('entries', sharing('entries', 'roster_entries', 'tournamentId', 'teamId')),
  // A name that was hidden while they were one stays hidden on both.
  onUnmerge: (tx, survivor, { mergedId }) => survivor.hidden && hideName(tx, mergedId),
  results: careerOf,
  totals: (career) => pick(addUpFigures(career), PLAYER_STATS),
  marks: async (db, player, career) => ({ teams: (await teamsIn(db, career)).map(({ name }) => name) }),
};

const TEAM = {
  table: 'teams',
  canEdit: canEditTeam,
  manages: managesTeam,
  precedence: () => 0,
  obstacle: async (db, keep, merge) =>
    (await shareATournament(db, keep, merge))
      ? conflict('same_division', 'They played in the same tournament, so they are two teams.')
      : null,
  onMerge: shareClub,
  onUnmerge: takeClubBack,
  entries: entriesOfTeam,
  results: teamResults,
  totals: (results) => pick(summarizeResults(results), [...MEDALS, ...MATCH_RECORD]),
  marks: (db, { logoUrl }) => ({ logoUrl }),
};

/** What differs between merging players and merging teams. */
export const IDENTITIES = { player: PLAYER, team: TEAM };

export function summarize(kind, results) {
  const years = results.map(({ startDate }) => yearOf(startDate)).sort((a, b) => a - b);
  return {
    tournaments: countTournaments(results),
    firstYear: years[0] ?? null,
    lastYear: years.at(-1) ?? null,
    totals: IDENTITIES[kind].totals(results),
  };
}

/** Enough of two records' public pasts to tell whether they are one, and what they would add up to. */
export async function comparePair(db, kind, records) {
  const { results, marks } = IDENTITIES[kind];
  const pasts = await Promise.all(records.map(({ id }) => results(db, id)));
  const sideOf = async (record, index) => ({
    ...pick(record, ['id', 'name']),
    ...summarize(kind, pasts[index]),
    ...(await marks(db, record, pasts[index])),
  });
  return { sides: await Promise.all(records.map(sideOf)), together: summarize(kind, pasts.flat()) };
}
