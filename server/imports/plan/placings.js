import { groupBy } from './collections.js';
import { entryOf, poolMemberOf, poolOf } from './entries.js';

/** Gives an entry the place or spirit average that it lacks, and says whether it lacked either. */
export function fillEntry({ draft }, division, { row }, { place = null, spirit = null }) {
  const gainsPlace = draft.fill('entries', row, { place });
  const gainsSpirit = draft.fill('entries', row, { publishedSpirit: spirit });
  draft.added.placings += Number(gainsPlace);
  draft.added.spiritScores += Number(gainsSpirit);
  if (gainsPlace || gainsSpirit) draft.touched.add(division);
  return gainsPlace || gainsSpirit;
}

/** Logs a row about something that an earlier row of the file gave a place to, or listed. */
function skipSecondMention(draft, record, first, placeOf) {
  draft.skipped.add(record, placeOf(first) === placeOf(record) ? 'repeated' : 'contradicts', first.row);
}

/** A list of spirit scores may give a team one row for each game. They become one row, with the average. */
function withSpiritAveraged(plan, records) {
  const isPerGame = ({ place, spirit }) => place === null && spirit !== null;
  const perTeam = groupBy(records.filter(isPerGame), ({ division, team }) => entryOf(plan, division, team));
  const averaged = [...perTeam.values()].map((rows) => ({
    ...rows[0],
    spirit: rows.reduce((sum, { spirit }) => sum + spirit, 0) / rows.length,
  }));
  return [...averaged, ...records.filter((record) => !isPerGame(record))];
}

/** Rows that list a team, with or without its final place, spirit average and pool. */
export function planEntries(plan, records) {
  const { draft, players } = plan;
  const firstMentions = new Map();
  for (const record of withSpiritAveraged(plan, records)) {
    const { division, place, spirit } = record;
    const entry = entryOf(plan, division, record.team);
    const first = firstMentions.get(entry);
    if (first && (first.place !== null || place === null) && first.sheet === record.sheet) {
      skipSecondMention(draft, record, first, (mention) => mention.place);
      continue;
    }
    firstMentions.set(entry, record);
    if (record.club) players.joinClub(entry.team, record.club);
    const member = record.pool && poolMemberOf(plan, division, poolOf(plan, division, record.pool), entry);
    const isNews = fillEntry(plan, division, entry, record) || (!first && draft.isNew(entry.row));
    if (!isNews && !(member && draft.isNew(member))) {
      draft.skipStored(record, entry.row, { place, publishedSpirit: spirit });
    }
  }
}

/** Rows of published pool tables. The admin may say that some pools' ranks are the final places. */
export function planTableRows(plan, records) {
  const { draft } = plan;
  const finalPools = new Set(draft.options.finalPools?.map(draft.keyOf));
  const firstMentions = new Map();
  for (const record of records) {
    const { division, rank, figures } = record;
    const entry = entryOf(plan, division, record.team);
    const member = poolMemberOf(plan, division, poolOf(plan, division, record.pool), entry);
    if (firstMentions.has(member)) {
      skipSecondMention(draft, record, firstMentions.get(member), (mention) => mention.rank);
      continue;
    }
    firstMentions.set(member, record);
    const published = {
      publishedRank: rank,
      publishedGames: figures.played,
      publishedWins: figures.wins,
      publishedLosses: figures.losses,
      publishedPointsFor: figures.pointsFor,
      publishedPointsAgainst: figures.pointsAgainst,
    };
    const isPlaced =
      finalPools.has(draft.keyOf(record.pool)) && fillEntry(plan, division, entry, { place: rank });
    if (member.publishedRank === null && draft.fill('pool_teams', member, published)) {
      draft.added.poolRows += 1;
      draft.touched.add(division);
    } else if (!isPlaced) draft.skipStored(record, member, published);
  }
}
