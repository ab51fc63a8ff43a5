import { memoize, maxBy } from 'es-toolkit';
import { choicesOf } from '../doubts.js';
import { groupBy } from '../plan/collections.js';
import { rowKey } from '../skips.js';
import { daysBetween, seriesKeyOf } from '../values/dates.js';

const LONGEST_BREAK_DAYS = 14;
const LONGEST_EVENT_DAYS = 10;
const MOST_STRAYS = 2;
const GAMES_FOR_EACH_STRAY = 2;

/** Games in runs of days with no long break between them, each as `{first, last, games}`. */
function stretchesOf(games) {
  const stretches = [];
  for (const [day, own] of [...groupBy(games, ({ day }) => day)].sort(([a], [b]) => a.localeCompare(b))) {
    if (!(daysBetween(stretches.at(-1)?.last, day) <= LONGEST_BREAK_DAYS))
      stretches.push({ first: day, games: [] });
    stretches.at(-1).last = day;
    for (const game of own) stretches.at(-1).games.push(game);
  }
  return stretches;
}

/** For each stretch of a game or two, the weekend of the same teams that it probably belongs to. */
function straysIn(games) {
  const stretches = stretchesOf(games);
  const weekends = stretches.filter(({ games: own }) => own.length > MOST_STRAYS);
  const strays = stretches
    .filter((stretch) => !weekends.includes(stretch))
    .flatMap((stretch) => stretch.games);
  const isLeague = weekends.some(({ first, last }) => daysBetween(first, last) > LONGEST_EVENT_DAYS);
  if (isLeague || strays.length > Math.max(MOST_STRAYS, weekends.length)) return [];
  return strays.flatMap((stray) => {
    const nearness = ({ games: own }) => -Math.min(...own.map(({ row }) => Math.abs(row - stray.row)));
    const home = maxBy(weekends, nearness);
    const plays = (team) => home?.games.some(({ teamA, teamB }) => team === teamA || team === teamB);
    const belongs = plays(stray.teamA) && plays(stray.teamB) && home.games.length > GAMES_FOR_EACH_STRAY;
    return belongs ? [{ stray, home }] : [];
  });
}

/** A game far from the days of its event is more likely a slip than an event of one game. */
export function checkDates(records, { doubts, skipped }) {
  const keyOf = memoize(({ tournament }) => seriesKeyOf(tournament));
  const dropped = new Set();
  const dated = records.filter(({ type, day }) => type === 'game' && day);
  for (const games of groupBy(dated, ({ event }) => keyOf(event)).values()) {
    for (const { stray, home } of straysIn(games)) {
      const { tournament, season, date } = home.games[0].event;
      // A row that names another edition as well as another day has said so twice.
      if (stray.event.tournament !== tournament || stray.event.season !== season) continue;
      const chosen = doubts.decide({
        key: `date:${rowKey(stray)}`,
        kind: 'date',
        name: stray.day,
        detail: home.first === home.last ? home.first : `${home.first} – ${home.last}`,
        at: [stray],
        choices: choicesOf('undated', 'keep', 'skip'),
        usual: 'undated',
      });
      if (chosen === 'undated')
        Object.assign(stray, { day: null, time: null, event: { ...stray.event, date } });
      if (chosen === 'skip') dropped.add(stray);
    }
  }
  for (const record of dropped) skipped.add(record, 'by_admin');
  return dropped.size > 0 ? records.filter((record) => !dropped.has(record)) : records;
}
