import { PARTS } from './live/rereader.js';

const LARGEST_PAGE = 200;

/** A whole list, for those that are grouped or filtered on the device. */
export const everyPageWith = (getJson) => async (url, field, filters) => {
  const items = [];
  for (let offset = 0; offset !== null;) {
    const page = await getJson(url, { ...filters, offset, limit: LARGEST_PAGE });
    items.push(...page[field]);
    offset = page.nextOffset ?? null;
  }
  return items;
};

/** The reads whose name is not that of the part that the socket calls them by. */
const PART_OF_READ = { calendar: 'schedule', roster: 'rosters', editions: 'detail' };

/** A read of no known part counts as the dashboard, which every change names. */
export const partOfRead = (read) => PART_OF_READ[read] ?? (PARTS.includes(read) ? read : 'dashboard');

/** All that the app reads of a tournament, through `getJson(url, params)`. */
export function tournamentReadsWith(getJson) {
  const byDivision = (part) => async (id) => (await getJson(`/tournaments/${id}/${part}`)).divisions;
  return {
    detail: (id) => getJson(`/tournaments/${id}`),
    calendar: async (id) => (await getJson(`/tournaments/${id}/calendar`)).days,
    /** With no `day`, every game. */
    schedule: (id, day) => everyPageWith(getJson)(`/tournaments/${id}/games`, 'games', { day }),
    standings: byDivision('standings'),
    bracket: byDivision('bracket'),
    placings: byDivision('placings'),
    spirit: byDivision('spirit'),
    awards: async (id) => (await getJson(`/tournaments/${id}/awards`)).awards,
    editions: (id) => getJson(`/tournaments/${id}/editions`),
    stats: (id, table, filters) => getJson(`/tournaments/${id}/${table}`, filters),
    roster: async (id, teamId) => (await getJson(`/tournaments/${id}/teams/${teamId}/roster`)).players,
    dashboard: (id, offset) => getJson(`/admin/tournaments/${id}/dashboard`, { offset }),
  };
}
