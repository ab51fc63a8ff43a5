import { entriesOf } from '../competition/divisions.js';
import { sortByName } from '../competition/tables.js';
import { prepared } from '../storage/queries.js';
import { averageSpirit, rankSpirit, SPIRIT_CATEGORIES, takesSpirit } from '@ultimate-tracker/rules/spirit';

const findSheets = prepared((db, $) =>
  db
    .selectFrom('games')
    .innerJoin('spirit_scores', 'spirit_scores.gameId', 'games.id')
    .select(['status', 'outcome', 'cancelled', 'toTeamId', 'spirit_scores.total', ...SPIRIT_CATEGORIES])
    .where('divisionId', '=', $.divisionId),
);

export async function spiritRankingOf(db, divisionId) {
  const entries = sortByName(await entriesOf(db, divisionId));
  const received = new Map(entries.map(({ teamId }) => [teamId, []]));
  for (const sheet of await findSheets(db, { divisionId })) {
    if (takesSpirit(sheet)) received.get(sheet.toTeamId)?.push(sheet);
  }
  return rankSpirit(
    entries.map(({ teamId, name, logoUrl, publishedSpirit }) => {
      const averages = averageSpirit(received.get(teamId));
      return { teamId, name, logoUrl, ...averages, average: publishedSpirit ?? averages.average };
    }),
  );
}
