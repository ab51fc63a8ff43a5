import { partition } from 'es-toolkit';
import { GameCard } from '../view/games.js';
import { html, useSetting } from '../view/html.js';
import { Empty, Section } from '../view/parts.js';
import { venueDate } from '@ultimate-tracker/rules/dates';
import { openingDayOf, UNDATED } from '@ultimate-tracker/rules/scheduleDays';
import { dotted } from '@ultimate-tracker/rules/tables/phrases';

// A whole weekend, and of a long season the days around today.
const DAYS_EACH_WAY = 3;

export function Games({ tournament: { divisions }, games, showDate, part = 'schedule' }) {
  const { t } = useSetting();
  if (games.length === 0) return html`<${Empty}>${t(`tournament.empty.${part}`)}<//>`;
  const pools = divisions.flatMap((division) => division.pools);
  const captionOf = ({ divisionName, poolId, label }) =>
    dotted(divisions.length > 1 && divisionName, pools.find(({ id }) => id === poolId)?.name, label);
  return html`<div class="stack across">
    ${games.map((game) => html`<${GameCard} game=${game} caption=${captionOf(game)} showDate=${showDate} />`)}
  </div>`;
}

export function VenueTime({ of: { timeZone } }) {
  const { t } = useSetting();
  return html`<small>${t('tournament.schedule.zone', { zone: timeZone })}</small>`;
}

/** The games in play, then each day's. The day that the app opens on comes unfolded. */
export async function readSchedule({ read, readAll, t, dates, now }, { path, tournament, divisionId }) {
  const { days } = await read(`${path}/calendar`);
  const calendar = days.filter(({ divisionIds }) => !divisionId || divisionIds.includes(divisionId));
  const list = (games) => html`<${Games} tournament=${tournament} games=${games} />`;
  if (calendar.length === 0) return list([]);

  const opening = openingDayOf(calendar, venueDate(now, tournament.timeZone));
  const middle = calendar.findIndex(({ day }) => day === opening);
  const shown = calendar.slice(Math.max(0, middle - DAYS_EACH_WAY), middle + DAYS_EACH_WAY + 1);
  const byDay = await Promise.all(
    shown.map(({ day }) => readAll(`${path}/games`, 'games', { day, divisionId })),
  );
  const [live, others] = partition(byDay.flat(), ({ status }) => status === 'live');

  function fold({ day }) {
    const games = others.filter((game) => (game.day ?? UNDATED) === day);
    if (games.length === 0) return null;
    return html`<details id="day-${day}" open=${day === opening}>
      <summary>${day === UNDATED ? t('tournament.schedule.undated') : dates.longDay(day)}</summary>
      ${list(games)}
    </details>`;
  }
  return html`${live.length > 0 && html`<${Section} title=${t('tournament.schedule.liveNow')}>${list(live)}<//>`}
    ${shown.map(fold)} <${VenueTime} of=${tournament} />`;
}
