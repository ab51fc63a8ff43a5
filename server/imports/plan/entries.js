import { newId } from '../../storage/ids.js';
import { ensure } from './collections.js';

/** `{row, team, record}`: the entry of the team with this name in a division, planned if it has none. */
export function entryOf({ draft }, division, written) {
  const { team, name } = division.spellings.get(draft.keyOf(written)).match;
  return ensure(division.entries, team.id, () => {
    draft.touched.add(division);
    const row = draft.insert('entries', {
      id: newId(),
      tournamentId: division.tournament.id,
      divisionId: division.row.id,
      teamId: team.id,
      name,
      clubId: team.clubId,
      confirmed: Number(team.isOurs),
      place: null,
      publishedSpirit: null,
    });
    return { row, team };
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
export const poolOf = ({ draft, slotOf }, division, name) =>
  ensure(division.pools, slotOf({ pool: name }).poolKey, () => ({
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
