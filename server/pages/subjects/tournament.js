import { linkTo } from '../links.js';
import { html } from '../view/html.js';
import { Entries, placedIn, Placings, SpiritRanking, Standings } from './divisionTables.js';
import { readTable } from './readTable.js';
import { Games, readSchedule } from './schedule.js';
import { venueDate } from '@ultimate-tracker/rules/dates';
import { MEDALS } from '@ultimate-tracker/rules/figures';
import { dotted } from '@ultimate-tracker/rules/tables/phrases';
import { TOURNAMENT_TABLES } from '@ultimate-tracker/rules/tables/tournament';
import { isOverOn } from '@ultimate-tracker/rules/tournamentDays';

const MOST_ON_CARD = 4;

const byDivision =
  (part, Tables) =>
  async ({ read }, { path }) =>
    html`<${Tables} divisions=${(await read(`${path}/${part}`)).divisions} />`;

async function bracketGames({ read }, { path, tournament }) {
  const { divisions } = await read(`${path}/bracket`);
  const games = divisions.flatMap(({ slots }) => slots.map(({ game }) => game)).filter(Boolean);
  return html`<${Games} tournament=${tournament} games=${games} part="bracket" showDate />`;
}

const TABS = {
  schedule: readSchedule,
  pools: byDivision('standings', Standings),
  bracket: bracketGames,
  stats: (visit, { tournament }) =>
    readTable(visit, TOURNAMENT_TABLES.leaders, tournament.id, { filters: { stat: 'points' } }),
  spirit: byDivision('spirit', SpiritRanking),
  teams: (visit, { tournament }) => html`<${Entries} divisions=${tournament.divisions} />`,
  results: byDivision('placings', Placings),
};

/** One division's podium, or the champions of several. */
function podiumOf(divisions, t) {
  const decided = divisions.filter((division) => !division.provisional && placedIn(division).length > 0);
  const lastPlace = decided.length > 1 ? 1 : MEDALS.length;
  return decided.flatMap((division) =>
    placedIn(division)
      .filter((row) => row.place <= lastPlace)
      .map((row) => ({
        value: t('history.place', { count: row.place, ordinal: true }),
        medal: MEDALS[row.place - 1],
        name: divisions.length > 1 ? `${row.name} (${division.name})` : row.name,
      })),
  );
}

export async function tournamentPage(visit, path) {
  const { read, t, dates, whole, countryName, query, now } = visit;
  const tournament = await read(path);
  const { id, name, divisions, organizationId, organizationName } = tournament;
  const isOver = isOverOn(tournament, venueDate(now, tournament.timeZone));
  const names = [...new Set([...(isOver ? ['results'] : []), ...Object.keys(TABS)])];
  const tab = names.includes(query.tab) ? query.tab : names[0];

  const podium = podiumOf((await read(`${path}/placings`)).divisions, t);
  const when = dates.range(tournament.startDate, tournament.endDate);
  const caption = dotted(when, countryName(tournament.country), organizationName);
  const count = divisions.flatMap(({ teams }) => teams).length;
  const figures = [{ label: t('history.noun.teams', { count }), value: whole(count) }];
  return {
    id,
    title: name,
    description: dotted(...podium.map((row) => `${row.value} ${row.name}`), caption),
    card: { heading: name, caption, rows: podium.slice(0, MOST_ON_CARD), figures },
    heading: name,
    top: html`<p class="summary">
      <b>${when}</b>
      ${organizationId && html`<a href=${linkTo('organization', organizationId)}>${organizationName}</a>`}
    </p>`,
    tabs: names.map((one) => ({ name: one, label: t(`tournament.tabs.${one}`) })),
    tab,
    body: await TABS[tab](visit, { path, tournament }),
  };
}
