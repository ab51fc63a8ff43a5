import { uniqBy } from 'es-toolkit';
import { rowKey } from '../skips.js';
import { groupBy } from './collections.js';
import { entryOf, poolMemberOf, poolOf } from './entries.js';

const LAST_UNSHARED_PLACE = 2;
const MOST_DIFFERENCES_NAMED = 8;

export function setPlace({ draft }, division, entry, place, record) {
  if (entry.row.place === place) return;
  draft.added.placings += Number(entry.row.place === null) - Number(place === null && draft.isNew(entry.row));
  draft.set('entries', entry.row, { place });
  draft.touched.add(division);
  entry.placedBy = record;
}

/** Gives an entry its spirit average, and says how that compared with what it had. */
export function settleSpirit({ draft }, entry, record) {
  const values = { publishedSpirit: record.spirit };
  const outcome = draft.reconcile('entries', entry.row, values, record, entry.row.name);
  if (outcome === 'filled') draft.added.spiritScores += 1;
  if (outcome === 'filled' || outcome === 'replaced') draft.touched.add(record.division);
  return outcome;
}

/** The one row that places a team. Where its rows disagree, none does until the admin picks one. */
function agreedPlacing({ draft }, entry, records) {
  const different = uniqBy(records, ({ place }) => place);
  const chosen =
    different.length === 1
      ? rowKey(records[0])
      : draft.doubts.decide({
          key: `places:${rowKey(different[1])}:${draft.keyOf(entry.row.name)}`,
          kind: 'places',
          name: entry.row.name,
          detail: different.map(({ place }) => place).join(', '),
          at: different,
          choices: [
            ...different.map(({ place }) => ({ value: String(place), name: String(place) })),
            { value: 'none' },
          ],
          usual: 'none',
        });
  const agreed = different.length === 1 ? records[0] : records.find(({ place }) => String(place) === chosen);
  for (const record of records.filter((each) => each !== agreed)) {
    const other = agreed ?? records.find(({ place }) => place !== record.place);
    record.isLogged = true;
    draft.skipped.add(record, other.place === record.place ? 'repeated' : 'contradicts', other.row);
  }
  return agreed;
}

/** A division's places are compared as a whole, since taking half of another order would give two champions. */
function planPlaces(plan, division, records) {
  const placings = [...groupBy(records, ({ team }) => entryOf(plan, division, team))]
    .map(([entry, rows]) => ({ entry, record: agreedPlacing(plan, entry, rows) }))
    .filter(({ record }) => record);
  const wanted = new Map(placings.map(({ entry, record }) => [entry, record.place]));
  const claimed = new Set(wanted.values());
  const displaced = [...division.entries.values()].filter((entry) => {
    const { place } = entry.row;
    if (place === null) return false;
    if (wanted.has(entry)) return wanted.get(entry) !== place;
    const isClaimedAnew = placings.some(
      (each) => each.record.place === place && each.entry.row.place !== place && !each.record.isShared,
    );
    return place <= LAST_UNSHARED_PLACE && claimed.has(place) && isClaimedAnew;
  });
  const contested = new Set(displaced.map(({ row }) => row.place));
  const changes = placings.filter(({ entry, record }) => entry.row.place !== record.place);
  const disputed = changes.filter(
    ({ entry, record }) => entry.row.place !== null || contested.has(record.place),
  );
  const listed = (pairs) =>
    pairs
      .sort(([a], [b]) => a - b)
      .slice(0, MOST_DIFFERENCES_NAMED)
      .map((pair) => pair.join('. '))
      .join(', ');

  const isReplaced =
    disputed.length > 0 &&
    plan.draft.prefersFile({
      key: `places:${division.row.id}`,
      name: `${division.tournament.name} · ${division.row.name}`,
      fields: ['place'],
      detail: listed(disputed.map(({ entry, record }) => [record.place, entry.row.name])),
      stored: listed(displaced.map(({ row }) => [row.place, row.name])),
      at: disputed.map(({ record }) => record),
    });
  for (const entry of isReplaced ? displaced : [])
    if (!wanted.has(entry)) setPlace(plan, division, entry, null);
  const refused = new Set(isReplaced ? [] : disputed);
  for (const placing of changes) {
    placing.record.isLogged = true;
    if (!refused.has(placing)) setPlace(plan, division, placing.entry, placing.record.place, placing.record);
  }
  for (const { entry, record } of placings) if (entry.row.place === record.place) entry.source = record;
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
  const { draft } = plan;
  const placed = records.filter(({ place }) => place !== null);
  for (const [division, own] of groupBy(placed, (record) => record.division)) planPlaces(plan, division, own);

  for (const record of withSpiritAveraged(plan, records)) {
    const { division } = record;
    const entry = entryOf(plan, division, record.team);
    const isFirst = draft.isNew(entry.row) && !entry.listedBy;
    const isRepeat = entry.listedBy?.table === record.table;
    const member = record.pool && poolMemberOf(plan, division, poolOf(plan, division, record.pool), entry);
    const isSame = isRepeat || settleSpirit(plan, entry, record) === 'same';
    if (isSame && !isFirst && !record.isLogged && !(member && draft.isNew(member))) {
      draft.skipped.add(record, isRepeat ? 'repeated' : 'already_there', entry.listedBy?.row);
    }
    entry.listedBy ??= record;
  }
}

/** Rows of published pool tables. The admin may say that some pools' ranks are the final places. */
export function planTableRows(plan, records) {
  const { draft } = plan;
  const firstMentions = new Map();
  for (const record of records) {
    const { division, rank, figures } = record;
    const entry = entryOf(plan, division, record.team);
    const member = poolMemberOf(plan, division, poolOf(plan, division, record.pool), entry);
    const first = firstMentions.get(member);
    if (first) {
      draft.skipped.add(record, first.rank === rank ? 'repeated' : 'contradicts', first.row);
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
    draft.added.poolRows += Number(member.publishedRank === null);
    const outcome = draft.reconcile(
      'pool_teams',
      member,
      published,
      record,
      `${entry.row.name} · ${record.pool}`,
    );
    if (outcome === 'same') draft.skipped.add(record, 'already_there');
    else if (outcome !== 'kept') draft.touched.add(division);
  }

  const finalPools = new Set(draft.options.finalPools?.map(draft.keyOf));
  const finals = [...firstMentions.values()].filter(({ pool }) => finalPools.has(draft.keyOf(pool)));
  for (const [division, own] of groupBy(finals, (record) => record.division)) {
    planPlaces(
      plan,
      division,
      own.map((record) => ({ ...record, place: record.rank })),
    );
  }
}
