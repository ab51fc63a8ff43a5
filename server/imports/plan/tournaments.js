import { newId } from '../../storage/ids.js';
import { daysBetween, withoutYear, yearInName } from '../values/dates.js';
import { groupBy } from './collections.js';
import { nameKey, foldName } from '@ultimate-tracker/rules/names';

const LONGEST_WINTER_BREAK_DAYS = 60;
const LONGEST_SEASON_DAYS = 300;

const seriesKeyOf = (name) => nameKey(withoutYear(name));
const isDay = (date) => date.length > 4;
const yearOf = ({ name, season, startDate }) =>
  yearInName(name) ?? yearInName(season) ?? startDate.slice(0, 4);

/** An event keeps its stated season. Otherwise a new year starts a new edition, unless play runs on into it. */
function editionsOf(events) {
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

function createTournament(draft, events, year, isRecurring) {
  const [{ tournament: name, season }] = events;
  draft.added.tournaments += 1;
  return draft.insert('tournaments', {
    id: newId(),
    name: isRecurring && !yearInName(name) ? `${name} ${season ?? year}` : name,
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
  const name = withoutYear(editions[0].name);
  let seriesId = editions.find((edition) => edition.seriesId)?.seriesId ?? series?.id;
  if (!seriesId && editions.length < 2) return;
  const { id: organizationId } = draft.organization;
  const isNewSeries = !seriesId;
  seriesId ??= draft.insert('series', { id: newId(), organizationId, name, sortName: foldName(name) }).id;
  for (const edition of editions) {
    if (isNewSeries || draft.isNew(edition)) draft.fill('tournaments', edition, { seriesId });
  }
}

/** Finds or plans the tournament of each event in the file. A tournament is its name and its year. */
export function planTournaments(draft, events, stored) {
  const storedEditions = groupBy(stored.tournaments, ({ name }) => seriesKeyOf(name));
  const storedSeries = new Map(stored.series.map((series) => [nameKey(series.name), series]));
  const tournamentOf = new Map();

  for (const [seriesKey, seriesEvents] of groupBy(events, ({ tournament }) => seriesKeyOf(tournament))) {
    const known = storedEditions.get(seriesKey) ?? [];
    const editions = editionsOf(seriesEvents);
    const created = [];
    for (const [year, editionEvents] of editions) {
      const [{ date }] = editionEvents;
      const found =
        known.find(({ startDate, endDate }) => isDay(date) && startDate <= date && date <= endDate) ??
        known.find((tournament) => yearOf(tournament) === year);
      if (found) widenDates(draft, found, editionEvents);
      else created.push(createTournament(draft, editionEvents, year, editions.size > 1));
      for (const event of editionEvents) tournamentOf.set(event, found ?? created.at(-1));
    }
    if (created.length > 0) fileUnderSeries(draft, [...known, ...created], storedSeries.get(seriesKey));
  }
  return tournamentOf;
}
