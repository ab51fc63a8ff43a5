import { memoize } from 'es-toolkit';
import { newId } from '../../storage/ids.js';
import { choicesOf } from '../doubts.js';
import { daysBetween, editionInName, seriesKeyOf, seriesNameOf, yearInName } from '../values/dates.js';
import { groupBy } from './collections.js';
import { nameKey, foldName } from '@ultimate-tracker/rules/names';

const LONGEST_WINTER_BREAK_DAYS = 60;
const LONGEST_SEASON_DAYS = 300;
const LONGEST_EVENT_DAYS = 10;
const LONGEST_BREAK_DAYS = 14;

const isDay = (date) => date.length > 4;
const yearOf = ({ name, season, startDate }) =>
  yearInName(name) ?? yearInName(season) ?? startDate.slice(0, 4);

/** An event keeps its stated season. Otherwise a new year starts a new edition, unless play runs on into it. */
function yearsOf(events) {
  let start, previous;
  const byDate = events.sort((a, b) => a.date.localeCompare(b.date));
  return groupBy(byDate, ({ tournament, season, date }) => {
    const stated = yearInName(tournament) ?? season?.slice(0, 4);
    if (stated || !isDay(date)) return stated ?? date;
    const runsOn =
      start &&
      daysBetween(previous, date) <= LONGEST_WINTER_BREAK_DAYS &&
      daysBetween(start, date) <= LONGEST_SEASON_DAYS;
    if (!runsOn && start?.slice(0, 4) !== date.slice(0, 4)) start = date;
    previous = date;
    return start.slice(0, 4);
  });
}

/** The first and last day, or the year when no day is known. */
function spanOf(dates) {
  const days = dates.filter(isDay).sort();
  return days.length > 0
    ? { startDate: days[0], endDate: days.at(-1) }
    : { startDate: dates[0], endDate: dates[0] };
}

function createTournament(draft, events, { year, edition, isRecurring }) {
  const [{ tournament: name, season }] = events;
  const dated = (isRecurring || edition > 0) && !yearInName(name) ? `${name} ${season ?? year}` : name;
  draft.added.tournaments += 1;
  return draft.insert('tournaments', {
    id: newId(),
    name: edition > editionInName(name) ? `${dated} (${edition + 1})` : dated,
    country: draft.organization.country,
    ...spanOf(events.map(({ date }) => date)),
    // It is published once the whole import is in.
    status: 'draft',
    timeZone: 'UTC',
    season: season ?? year,
    organizationId: draft.organization.id,
    seriesId: null,
  });
}

/** A past tournament known only by its year takes the days that a later file gives. */
function widenDates(draft, tournament, events) {
  const span = spanOf([tournament.startDate, tournament.endDate, ...events.map(({ date }) => date)]);
  const differs = span.startDate !== tournament.startDate || span.endDate !== tournament.endDate;
  if (differs && isDay(span.startDate) && tournament.status === 'finished')
    draft.set('tournaments', tournament, span);
}

function fileUnderSeries(draft, editions, series) {
  const name = seriesNameOf(editions[0].name);
  let seriesId = editions.find((edition) => edition.seriesId)?.seriesId ?? series?.id;
  if (!seriesId && editions.length < 2) return;
  const { id: organizationId } = draft.organization;
  const isNewSeries = !seriesId;
  seriesId ??= draft.insert('series', { id: newId(), organizationId, name, sortName: foldName(name) }).id;
  for (const edition of editions) {
    if (isNewSeries || draft.isNew(edition)) draft.fill('tournaments', edition, { seriesId });
  }
}

const isShort = ({ startDate, endDate }) =>
  isDay(startDate) && daysBetween(startDate, endDate) <= LONGEST_EVENT_DAYS;

/** A weekend far from the stored one of that name and year may be another edition, or a league's next round. */
function isSameEdition(draft, tournament, events) {
  const span = spanOf(events.map(({ date }) => date));
  const gap = Math.max(
    daysBetween(tournament.endDate, span.startDate),
    daysBetween(span.endDate, tournament.startDate),
  );
  if (!isShort(tournament) || !isShort(span) || gap <= LONGEST_BREAK_DAYS) return true;
  const chosen = draft.doubts.decide({
    key: `edition:${tournament.id}`,
    kind: 'edition',
    name: tournament.name,
    detail: `${tournament.startDate} – ${tournament.endDate}`,
    choices: choicesOf('same', 'new'),
    usual: 'same',
  });
  return chosen === 'same';
}

/** `{found}`, the stored tournament of these events, or else the `edition` of its year that they make. */
function findEdition(draft, known, events, { year, edition }) {
  const [{ date }] = events;
  const onTheDay = known.find(
    ({ startDate, endDate }) => isDay(date) && startDate <= date && date <= endDate,
  );
  const ofYear = known.filter((tournament) => yearOf(tournament) === year);
  const found = onTheDay ?? ofYear.find(({ name }) => editionInName(name) === edition);
  if (!found) return { edition };
  return onTheDay || isSameEdition(draft, found, events) ? { found } : { edition: ofYear.length };
}

/** Finds or plans the tournament of each event in the file. A tournament is its name, year and edition. */
export function planTournaments(draft, events, stored) {
  const storedEditions = groupBy(stored.tournaments, ({ name }) => seriesKeyOf(name));
  const storedSeries = new Map(stored.series.map((series) => [nameKey(series.name), series]));
  const tournamentOf = new Map();
  const keyOf = memoize(seriesKeyOf);

  for (const [seriesKey, seriesEvents] of groupBy(events, ({ tournament }) => keyOf(tournament))) {
    const known = storedEditions.get(seriesKey) ?? [];
    const years = yearsOf(seriesEvents);
    const created = [];
    for (const [year, ofYear] of years) {
      for (const [listed, own] of groupBy(
        ofYear,
        (event) => event.edition ?? editionInName(event.tournament),
      )) {
        const { found, edition } = findEdition(draft, known, own, { year, edition: listed });
        if (found) widenDates(draft, found, own);
        else created.push(createTournament(draft, own, { year, edition, isRecurring: years.size > 1 }));
        for (const event of own) tournamentOf.set(event, found ?? created.at(-1));
      }
    }
    if (created.length > 0) fileUnderSeries(draft, [...known, ...created], storedSeries.get(seriesKey));
  }
  return tournamentOf;
}
