const CARD_COLUMNS = [
  'id',
  'tournamentId',
  'divisionId',
  'poolId',
  'stage',
  'label',
  'field',
  'startTime',
  'day',
  'time',
  'minutes',
  'status',
  'scoreA',
  'scoreB',
  'outcome',
  'winnerId',
  'needsReview',
  'cancelled',
  'walkover',
  'teamAId',
  'teamBId',
  'sourceA',
  'sourceB',
];

const entryOf = (side) => (join) =>
  join
    .onRef(`entry${side}.divisionId`, '=', 'games.divisionId')
    .onRef(`entry${side}.teamId`, '=', `games.team${side}Id`);

/** Games under their teams' names and logos of the day. Narrow it, then map the rows with `toGameCard`. */
export const selectGameCards = (db) =>
  db
    .selectFrom('games')
    .innerJoin('divisions', 'divisions.id', 'games.divisionId')
    .leftJoin('entries as entryA', entryOf('A'))
    .leftJoin('entries as entryB', entryOf('B'))
    .select(CARD_COLUMNS.map((column) => `games.${column}`))
    .select(['divisions.name as divisionName', 'entryA.name as nameA', 'entryB.name as nameB'])
    .select(['entryA.logoUrl as logoA', 'entryB.logoUrl as logoB']);

export function toGameCard({ nameA, nameB, logoA, logoB, ...card }) {
  card.needsReview = Boolean(card.needsReview);
  card.cancelled = Boolean(card.cancelled);
  card.walkover = Boolean(card.walkover);
  card.teamA = card.teamAId && { id: card.teamAId, name: nameA, logoUrl: logoA };
  card.teamB = card.teamBId && { id: card.teamBId, name: nameB, logoUrl: logoB };
  return card;
}
