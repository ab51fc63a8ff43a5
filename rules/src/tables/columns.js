import { MATCH_RECORD, MEDALS, PLAYER_STATS, POINT_STATS } from '../figures.js';
import * as SCREEN from '../screenNames.js';

/*
 * A table is `{path, field, title, columns, lines?}`: the API path that serves it, the field of the reply that
 * holds its rows, the key of its title, and a function that flattens those rows into the lines that are shown.
 *
 * A column is `{key, kind, label, value?, link?, only?, optional?, marked?}`:
 *   kind      One of the kinds in `cells.js`. A `term` also has `terms`, the label key that its values sit under.
 *   label     A label key with `.short` and `.long` beneath it.
 *   value     `(row) => value`, where that is not `row[key]`.
 *   link      `(row, params) => {to, params}`: the screen that the cell opens. `params` are the page's own.
 *   only      `wide` for laptops and files, `narrow` for phones, `file` for files alone.
 *   optional  A page leaves it out when no row has a value for it.
 *   marked    Its text gets a `*` when the row includes imported figures.
 */
export const column = (key, kind, more) => ({ key, kind, label: `history.columns.${key}`, ...more });

export const labelled = (name) => ({ label: `history.columns.${name}` });
export const text = (key, more) => column(key, 'text', more);
export const count = (key, more) => column(key, 'count', more);
export const term = (key, terms, more) => column(key, 'term', { terms, ...more });
export const flag = (key) => column(key, 'flag', { optional: true, value: (row) => row[key] || null });
export const wide = (...columns) => columns.map((each) => ({ ...each, only: 'wide' }));

const linkTo =
  (to, ...ids) =>
  (row) =>
    ids.every((id) => row[id]) ? { to, params: Object.fromEntries(ids.map((id) => [id, row[id]])) } : null;

export const toPlayer = linkTo(SCREEN.Player, 'playerId');
export const toTeam = linkTo(SCREEN.Team, 'teamId');
export const toGame = linkTo(SCREEN.Game, 'gameId');
export const toTournament = linkTo(SCREEN.Tournament, 'tournamentId');
/** An entry that its team has not confirmed has no page under that team. */
export const toEntry = (row) =>
  row.confirmed === false ? toTournament(row) : linkTo(SCREEN.TeamTournament, 'teamId', 'tournamentId')(row);

export const RANK = count('rank');
export const PLACE = column('place', 'place');
export const SPIRIT = column('spirit', 'decimal');
export const PLAYER = text('name', { link: toPlayer, marked: true });
export const TEAM = text('name', { link: toTeam });
export const TOURNAMENT = text('tournamentName', { link: toTournament });
export const DIVISION_TYPE = term('division', 'enums.divisionType');
export const DIVISION_NAME = text('divisionName', labelled('division'));
export const START_DATE = column('startDate', 'date', labelled('date'));
export const IMPORTED = { ...flag('imported'), only: 'file' };
export const YEARS = ['firstYear', 'lastYear'].map((key) => text(key));

export const MEDAL_COUNTS = MEDALS.map((medal) => count(medal));
export const POINTS_PLAYED = wide(...POINT_STATS.map((stat) => count(stat, { optional: true })));
export const FIGURES = [...PLAYER_STATS.map((stat) => count(stat)), IMPORTED, ...POINTS_PLAYED];

/** Wins–losses, with draws only when there are any. A team with no games on file has no record. */
export const recordOf = ({ games, wins, losses, draws }) =>
  games ? [wins, losses, ...(draws ? [draws] : [])].join('–') : null;

export const RECORD = [
  column('record', 'score', { value: recordOf, only: 'narrow' }),
  ...wide(...MATCH_RECORD.map((key) => count(key, { value: (row) => (row.games ? row[key] : null) }))),
];

export const DIFFERENTIAL = column('differential', 'signed', {
  value: ({ games, played, pointsFor, pointsAgainst }) =>
    (games ?? played) ? pointsFor - pointsAgainst : null,
});

export const FINISH = [
  ...wide(START_DATE),
  { ...TOURNAMENT, link: toEntry },
  ...wide(DIVISION_NAME, { ...TEAM, ...labelled('teamName') }),
  PLACE,
];
