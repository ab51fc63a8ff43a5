import { getJson } from './http';

const LARGEST_PAGE = 200;

/** A whole list, for those that are grouped or filtered on the device. */
export async function getEveryPage(url, field) {
  const items = [];
  for (let offset = 0; offset !== null;) {
    const page = await getJson(url, { offset, limit: LARGEST_PAGE });
    items.push(...page[field]);
    offset = page.nextOffset ?? null;
  }
  return items;
}

const byDivision = (part) => async (id) => (await getJson(`/tournaments/${id}/${part}`)).divisions;

export const tournamentApi = {
  detail: (id) => getJson(`/tournaments/${id}`),
  schedule: (id) => getEveryPage(`/tournaments/${id}/games`, 'games'),
  standings: byDivision('standings'),
  bracket: byDivision('bracket'),
  placings: byDivision('placings'),
  spirit: byDivision('spirit'),
  awards: async (id) => (await getJson(`/tournaments/${id}/awards`)).awards,
  editions: (id) => getJson(`/tournaments/${id}/editions`),
  stats: (id, table, filters) => getJson(`/tournaments/${id}/${table}`, filters),
  roster: async (id, teamId) => (await getJson(`/tournaments/${id}/teams/${teamId}/roster`)).players,
  dashboard: (id) => getJson(`/admin/tournaments/${id}/dashboard`),
};

export const reportPath = (tournamentId, format, language) =>
  `/tournaments/${tournamentId}/report.${format}?lang=${language}`;
