import { memoize, uniqBy } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { groupBy } from '../plan/collections.js';
import { rowKey } from '../skips.js';
import { seriesKeyOf } from '../values/dates.js';
import { divisionKeyOf } from '../values/divisions.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const contestOf = ({ tournament, season, date, division, divisionType }) =>
  [seriesKeyOf(tournament), (season ?? date).slice(0, 4), divisionKeyOf(division, divisionType)].join('\n');

/** The placings cut into lists, a new one wherever a first or second place comes round again. */
function listsIn(placings) {
  const lists = [];
  let taken = new Set();
  for (const record of placings) {
    if (lists.length === 0 || (record.place <= 2 && taken.has(record.place))) {
      lists.push([]);
      taken = new Set();
    }
    taken.add(record.place);
    lists.at(-1).push(record);
  }
  return lists;
}

function usualFor(champions, placings) {
  const has = (place) => placings.some((record) => record.place === place);
  if (!has(2) && has(champions.length + 1) && !champions[0].isOnPodium) return 'shared';
  return uniqBy(champions, ({ day }) => day).length === champions.length ? 'editions' : null;
}

const SEPARATIONS = {
  editions: (event, edition) => ({ ...event, edition }),
  divisions: (event, count) => ({ ...event, division: `${event.division || 'Division'} ${count + 1}` }),
};

/** Two champions of one division mean that two lists have run together, unless the file marks a tie. */
export function checkChampions(records, { doubts, skipped }) {
  // Until it is known what the headings mean, every list has run into the next.
  if (doubts.open.some(({ kind }) => kind === 'heading')) return records;
  const keyOf = memoize(contestOf);
  const dropped = new Set();
  const placed = records.filter(({ place }) => place);
  for (const placings of groupBy(placed, ({ event }) => keyOf(event)).values()) {
    const champions = uniqBy(
      placings.filter(({ place }) => place === 1),
      ({ team }) => nameKey(team),
    );
    if (champions.length < 2 || champions.every(({ isShared }) => isShared)) continue;
    const [{ event }] = champions;
    const chosen = doubts.decide({
      key: `champions:${rowKey(champions[1])}`,
      kind: 'champions',
      name: champions
        .slice(0, 6)
        .map(({ team }) => team)
        .join(', '),
      detail: [event.tournament, event.date.slice(0, 4), event.division].filter(Boolean).join(' · '),
      at: champions,
      choices: choicesOf('editions', 'divisions', 'shared', 'first'),
      usual: usualFor(champions, placings),
    });
    listsIn(placings).forEach((list, count) => {
      const separated = memoize((own) => SEPARATIONS[chosen](own, count));
      for (const record of count > 0 ? list : []) {
        if (chosen in SEPARATIONS) record.event = separated(record.event);
        if (chosen === 'first') dropped.add(record);
      }
    });
  }
  for (const record of uniqBy([...dropped], rowKey)) skipped.add(record, 'by_admin');
  return dropped.size > 0 ? records.filter((record) => !dropped.has(record)) : records;
}
