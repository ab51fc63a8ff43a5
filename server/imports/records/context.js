import { Skip } from '../skips.js';
import { findDateOrder, readMoment, withoutYear, yearInName } from '../values/dates.js';
import { divisionTypeOf } from '../values/words.js';
import { checkedName } from './row.js';

const DATE_FIELDS = ['date', 'time', 'season'];
const END_OF_WINTER = '05-01';
const SEASON = /^\d{4} ?[-–/] ?(\d{2}|\d{4})$/;
// "Sheet1", "Hoja 2" and their like say nothing about what is in them.
const UNNAMED_SHEET = /^(sheet|hoja|tabelle|feuil|feuille|blatt) ?\d*$/i;

/** What stands in for a blank or absent column: the admin's answer, or else the sheet's own name. */
export function defaultsFor(sheet, answers, isOneOfSeveral) {
  const name = isOneOfSeveral && !UNNAMED_SHEET.test(sheet.name) ? sheet.name : '';
  const [year, namesDivision] = [yearInName(name), Boolean(divisionTypeOf(name))];
  return {
    tournament: answers.tournament ?? '',
    date: answers.date,
    year,
    division: namesDivision && !year ? name : (answers.division ?? ''),
    typeHint: divisionTypeOf(name),
    team: answers.team ?? (year || namesDivision ? '' : name),
  };
}

export function dateOrderOf(sheets) {
  const cells = new Set();
  for (const { rows, columns } of sheets) {
    for (const field of DATE_FIELDS.filter((name) => name in columns)) {
      for (const row of rows) cells.add(row[columns[field]] ?? '');
    }
  }
  return findDateOrder(cells);
}

export const momentReader = (order) => (text) => readMoment(text, order);

/** A schedule often leaves out the year, which the season, the tournament's name or the admin gives. */
function inOwnYear(row, monthDay) {
  const { defaults, remembered, readMoment: read } = row.sheet;
  const sources = [seasonOf(row), row.text('tournament'), defaults.year, defaults.date, defaults.tournament];
  const year = yearInName(sources.join(' | '));
  return year && remembered(read)(`${year}-${monthDay}`)?.date;
}

function momentOf(row) {
  const { remembered, readMoment: read } = row.sheet;
  const dateText = row.text('date');
  const day = dateText ? remembered(read)(dateText) : {};
  if (!day) throw new Skip('bad_date', dateText);
  const clock = row.optional('time', read);
  const monthDay = day.monthDay ?? clock?.monthDay;
  const date = day.date ?? clock?.date ?? (monthDay && inOwnYear(row, monthDay));
  return { date, time: clock?.time ?? day.time ?? null };
}

function seasonOf(row) {
  const text = row.text('season');
  if (!text) return undefined;
  const date = row.sheet.remembered(row.sheet.readMoment)(text)?.date;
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

/** The event that a row belongs to. Rows with the same one share an object. */
function eventOf(row, ownDate) {
  const { defaults, events, kind } = row.sheet;
  const [named, level, season] = [row.label('tournament'), row.label('level'), seasonOf(row)];
  const gender = kind === 'rosters' || kind === 'awards' ? '' : row.label('gender');
  const key = [named, level, season, row.label('division'), gender, ownDate].join('\n');
  if (events.has(key)) return events.get(key);

  const title = [named || givenName(defaults.tournament, season, ownDate), level].filter(Boolean).join(' ');
  if (!title) throw new Skip('no_tournament');
  const year = season?.slice(0, 4) ?? yearInName(named) ?? defaults.year;
  const fitsYear = defaults.date && (!year || defaults.date.startsWith(year));
  const date = ownDate ?? (fitsYear ? defaults.date : (year ?? yearInName(title)));
  if (!date) throw new Skip('no_date');

  const listed = row.label('division');
  const parts = listed && divisionTypeOf(listed) ? [listed] : [listed, gender];
  const division = checkedName(parts.filter(Boolean).join(' ')) || defaults.division;
  const divisionType = divisionTypeOf(division) ?? defaults.typeHint;
  events.set(key, {
    tournament: checkedName(title),
    season: season ?? defaults.year,
    date,
    division,
    divisionType,
  });
  return events.get(key);
}

/** Where and when a row took place. `day` and `time` are set only when the row itself gives them. */
export function contextOf(row) {
  const { date, time } = momentOf(row);
  return { event: eventOf(row, date), day: date?.length === 10 ? date : null, time };
}
