import { newId } from '../../storage/ids.js';
import { nameProblemOf } from '../values/teamNames.js';
import { ensure, groupBy } from './collections.js';
import { entryOf } from './entries.js';
import { foldName } from '@ultimate-tracker/rules/names';

/** A new club has no admins, so that nobody gains rights by importing. Its federation looks after it. */
function clubIdOf({ draft, clubs }, name) {
  return ensure(clubs, draft.keyOf(name), () => {
    const { id: federationId, kind, country } = draft.organization;
    const { id } = draft.insert('organizations', {
      id: newId(),
      kind: 'club',
      name,
      sortName: foldName(name),
      country,
    });
    if (kind === 'federation')
      draft.insert('affiliations', { federationId, memberId: id, federationAgreed: 1, memberAgreed: 1 });
    draft.added.clubs += 1;
    return id;
  });
}

/** Links the organization's own teams to the clubs that a column names, in each tournament and as of the last. */
export function planClubs(plan, records) {
  const { draft } = plan;
  const listed = records
    .filter(({ club }) => club && !nameProblemOf(club))
    .sort((a, b) => a.event.date.localeCompare(b.event.date));
  for (const [{ row, team }, rows] of groupBy(listed, ({ division, team: name }) =>
    entryOf(plan, division, name),
  )) {
    const [{ club, division }] = rows;
    // An all-star team's players each name a club of their own.
    if (!team.isOurs || rows.some((other) => draft.keyOf(other.club) !== draft.keyOf(club))) continue;
    if (row.clubId && !draft.isNew(row)) continue;
    const clubId = clubIdOf(plan, club);
    draft.set('entries', row, { clubId });
    draft.touched.add(division);
    if (team.isNew || !team.clubId) {
      draft.set('teams', (team.row ??= { id: team.id, clubId: null }), { clubId });
      team.clubId = clubId;
    }
  }
}
