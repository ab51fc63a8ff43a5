import { canEditPlayer } from '../access/rights.js';
import { foldName, initialsOf } from '@ultimate-tracker/rules/names';
import { fromStoredShirt } from '@ultimate-tracker/rules/shirts';

/**
 * Returns a function that finds the listed player whom a new one repeats, by name, shirt and gender, so that
 * a list sent twice adds nobody. Each listing is found once, so namesakes in one list stay two people.
 */
export async function repeatFinder(tx, actor, tournamentId, teamId) {
  const unmatched = await tx
    .selectFrom('roster_entries')
    .innerJoin('players as listed', 'listed.id', 'playerId')
    .innerJoin('players', 'players.id', 'listed.canonicalId')
    .selectAll('players')
    .select('number')
    .where((row) => row.and({ tournamentId, teamId }))
    .orderBy('roster_entries.id')
    .execute();

  async function isRepeat(listed, { name, number = null, gender, email }) {
    if (fromStoredShirt(listed.number) !== number || listed.gender !== gender) return false;
    // An email says who she is by itself.
    if (email) return false;
    // Someone who may not read a hidden name learns only whether the initials fit.
    if (listed.hidden && !(await canEditPlayer(tx, actor, listed))) return listed.name === initialsOf(name);
    return foldName(listed.fullName) === foldName(name);
  }

  return async (player) => {
    for (const [index, listed] of unmatched.entries()) {
      if (await isRepeat(listed, player)) return unmatched.splice(index, 1)[0];
    }
    return null;
  };
}
