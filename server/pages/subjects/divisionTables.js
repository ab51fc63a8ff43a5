import { html, useSetting } from '../view/html.js';
import { Empty, Section } from '../view/parts.js';
import { Table } from '../view/table.js';
import { column, count, PLACE, RANK, TEAM } from '@ultimate-tracker/rules/tables/columns';
import { STANDINGS_COLUMNS } from '@ultimate-tracker/rules/tables/games';
import { dotted, editionName } from '@ultimate-tracker/rules/tables/phrases';

/** Tables under their titles, each `{title, rows, note?}`, or the words for having none of a tournament's `part`. */
function Tables({ part, tables, columns }) {
  const { t } = useSetting();
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) return html`<${Empty}>${t(`tournament.empty.${part}`)}<//>`;
  return filled.map(
    ({ title, rows, note }) =>
      html`<${Section} title=${title}>
        ${note && html`<small>${note}</small>`}
        <${Table} columns=${columns} rows=${rows} />
      <//>`,
  );
}

export function Standings({ divisions }) {
  const tables = divisions.flatMap(({ name, pools }) =>
    pools.map((pool) => ({ title: dotted(divisions.length > 1 && name, pool.name), rows: pool.rows })),
  );
  return html`<${Tables} part="standings" tables=${tables} columns=${STANDINGS_COLUMNS} />`;
}

/** The tables of the pools that a league is playing, or played last. */
export async function leagueStandings({ read }, path, most) {
  const { pools } = await read(`${path}/standings`);
  const tables = pools.slice(0, most).map((pool) => ({
    title: dotted(editionName(pool), pools.length > 1 && dotted(pool.divisionName, pool.name)),
    rows: pool.rows,
  }));
  return html`<${Tables} part="standings" tables=${tables} columns=${STANDINGS_COLUMNS} />`;
}

export const placedIn = ({ rows }) => rows.filter(({ place }) => place != null);

export function Placings({ divisions }) {
  const { t } = useSetting();
  const tables = divisions.map((division) => ({
    title: division.name,
    rows: placedIn(division),
    note: division.provisional && t('pages.provisional'),
  }));
  return html`<${Tables} part="results" tables=${tables} columns=${[PLACE, TEAM]} />`;
}

const SPIRIT_COLUMNS = [
  RANK,
  TEAM,
  count('sheets', { label: 'tournament.column.sheets' }),
  column('average', 'decimal', { label: 'tournament.column.average' }),
];

export function SpiritRanking({ divisions }) {
  const rated = ({ name, rows }) => ({ title: name, rows: rows.filter(({ average }) => average != null) });
  return html`<${Tables} part="spirit" tables=${divisions.map(rated)} columns=${SPIRIT_COLUMNS} />`;
}

export function Entries({ divisions }) {
  const { t } = useSetting();
  const entered = ({ name, teams }) => ({
    title: name,
    rows: teams.map((team) => ({ ...team, teamId: team.id })),
  });
  const note = ({ playerCount }) => t('tournament.playerCount', { count: playerCount });
  return html`<${Tables} part="teams" tables=${divisions.map(entered)} columns=${[{ ...TEAM, note }]} />`;
}
