import { namesAnEdition } from '../layout/headings.js';
import { rowIndexesOf } from '../layout/identify.js';
import { Skip } from '../skips.js';
import { findDateOrder, readMoment, withoutYear, yearInName } from '../values/dates.js';
import { divisionTypeOf } from '../values/divisions.js';
import { checkedName } from './row.js';

const DATE_FIELDS = ['date', 'time', 'season'];
const EVENT_FIELDS = ['tournament', 'level', 'edition', 'division', 'ageGroup', 'gender', 'season'];
const END_OF_WINTER = '05-01';
const SEASON = /^\d{4} ?[-–/] ?(\d{2}|\d{4})$/;

export function dateOrderOf(tables) {
  const cells = new Set();
  for (const table of tables) {
    const { sheet, columns, blocks } = table;
    for (const field of DATE_FIELDS.filter((name) => name in columns)) {
      for (const index of rowIndexesOf(table)) cells.add(sheet.rows[index][columns[field]] ?? '');
    }
    for (const { defaults } of blocks) cells.add(defaults.day ?? '');
  }
  return findDateOrder(cells);
}

export const momentReader = (order) => (text) => readMoment(text, order);

/** A schedule often leaves out the year, which the season, the tournament's name or the admin gives. */
function inOwnYear(row, monthDay) {
  const { defaults, table } = row;
  const sources = [seasonOf(row), row.text('tournament'), defaults.date, defaults.tournament];
  const year = yearInName(sources.join(' | '));
  return year && table.remembered(table.readMoment)(`${year}-${monthDay}`)?.date;
}

function momentOf(row) {
  const { remembered, readMoment: read } = row.table;
  const dateText = row.text('date') || row.defaults.day;
  const day = dateText ? remembered(read)(dateText) : {};
  if (!day) throw new Skip('bad_date', dateText);
  const clock = row.optional('time', read);
  const monthDay = day.monthDay ?? clock?.monthDay;
  const date = day.date ?? clock?.date ?? (monthDay && inOwnYear(row, monthDay));
  return { date, time: clock?.time ?? day.time ?? null };
}

function seasonOf(row) {
  const text = row.text('season') || yearInName(row.text('edition')) || row.defaults.season;
  if (!text) return undefined;
  const date = row.table.remembered(row.table.readMoment)(text)?.date ?? yearInName(text);
  if (!date) throw new Skip('bad_date', text);
  return SEASON.test(text) ? text : date.slice(0, 4);
}

/** A year in the name that the admin gave does not overrule the years that the file gives. */
function givenName(name, season, date) {
  if (!season && !date) return name;
  const yearsLater = (season ?? date).slice(0, 4) - yearInName(name);
  const runsIntoNewYear = yearsLater === 1 && !season && date.length > 4 && date.slice(5) < END_OF_WINTER;
  return yearsLater === 0 || runsIntoNewYear ? name : withoutYear(name);
}

function titleOf(row, season, ownDate) {
  const name = row.label('tournament') || givenName(row.defaults.tournament, season, ownDate);
  const edition =
    row.label('edition') ||
    row
      .text('season')
      .split(/\P{L}+/u)
      .find(namesAnEdition) ||
    row.defaults.edition;
  const title = [name, row.label('level'), edition && withoutYear(edition)].filter(Boolean).join(' ');
  if (!title) throw new Skip('no_tournament');
  return checkedName(title);
}

/** Columns and headings each give a part of the name, as "U20" and "Women" do. */
function divisionOf(row) {
  const { heading, division } = row.defaults;
  const gender = ['rosters', 'awards'].includes(row.table.kind) ? '' : row.label('gender');
  const listed = [row.label('ageGroup'), row.label('division')].filter(Boolean).join(' ');
  const parts = divisionTypeOf(listed) ? [listed] : [listed, gender || heading];
  return checkedName(parts.filter(Boolean).join(' ')) || division;
}

/** The event that a row belongs to. Rows with the same one share an object. */
function eventOf(row, ownDate) {
  const { defaults, events } = row;
  let key = ownDate ?? '';
  for (const field of EVENT_FIELDS) if (row.has(field)) key += `\n${row.text(field)}`;
  if (events.has(key)) return events.get(key);

  const season = seasonOf(row);
  const tournament = titleOf(row, season, ownDate);
  const year = season?.slice(0, 4) ?? yearInName(row.text('tournament'));
  const fitsYear = defaults.date && (!year || defaults.date.startsWith(year));
  const date = ownDate ?? (fitsYear ? defaults.date : (year ?? yearInName(tournament)));
  if (!date) throw new Skip('no_date');

  const division = divisionOf(row);
  const divisionType = divisionTypeOf(division) ?? divisionTypeOf(defaults.division) ?? defaults.typeHint;
  events.set(key, { tournament, season, date, division, divisionType, level: row.label('level') });
  return events.get(key);
}

/** Where and when a row took place. `day` and `time` are set only when the row itself gives them. */
export function contextOf(row) {
  const { date, time } = momentOf(row);
  const { sheet, table, row: number } = row.position;
  return {
    sheet,
    table,
    row: number,
    event: eventOf(row, date),
    day: date?.length === 10 ? date : null,
    time,
  };
}
