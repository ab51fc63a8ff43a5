import { newId } from '../../storage/ids.js';
import { ensure } from './collections.js';
import { teamNamesOf } from './divisions.js';

/** Matches the commonest spellings first, so that a slip is offered the usual name and not the reverse. */
export function matchTeamNames({ draft, teams }, records) {
  const spellings = new Map();
  for (const record of records) {
    for (const name of teamNamesOf(record)) {
      const { row, entriesByName } = record.division;
      const spelling = ensure(spellings, `${row.type} ${name}`, () => ({
        type: row.type,
        name,
        uses: 0,
        divisions: new Set(),
        row: record.row,
        country: record.country,
        entered: entriesByName.get(draft.keyOf(name))?.team,
      }));
      spelling.uses += 1;
      spelling.divisions.add(record.division);
    }
  }
  for (const spelling of [...spellings.values()].sort((a, b) => b.uses - a.uses)) {
    teams.match(spelling.type, spelling.name, spelling);
  }
}

/** `{row, team}`: the entry of the team with this name in a division, planned if it has none. */
export function entryOf({ draft, teams }, division, written) {
  return ensure(division.entriesByName, draft.keyOf(written), () => {
    const { team, name } = teams.matches.get(teams.keyFor(division.row.type, written));
    return ensure(division.entries, team.id, () => {
      draft.touched.add(division);
      const row = draft.insert('entries', {
        id: newId(),
        tournamentId: division.tournament.id,
        divisionId: division.row.id,
        teamId: team.id,
        name,
        clubId: team.clubId,
        place: null,
        publishedSpirit: null,
      });
      return { row, team };
    });
  });
}

const NO_PUBLISHED_FIGURES = {
  publishedRank: null,
  publishedGames: null,
  publishedWins: null,
  publishedLosses: null,
  publishedPointsFor: null,
  publishedPointsAgainst: null,
};

/** `{row, members}` for the pool of this name, planned if the division has none. */
export const poolOf = ({ draft }, division, name) =>
  ensure(division.pools, draft.keyOf(name), () => ({
    row: draft.insert('pools', { id: newId(), divisionId: division.row.id, name }),
    members: new Map(),
  }));

/** An entry's row in a pool, planned if it has none. */
export const poolMemberOf = ({ draft }, division, { row: pool, members }, { row: { teamId } }) =>
  ensure(members, teamId, () => {
    draft.touched.add(division);
    return draft.insert('pool_teams', {
      poolId: pool.id,
      teamId,
      position: members.size,
      ...NO_PUBLISHED_FIGURES,
    });
  });
