import { getJson } from './http';

/** A template tag for paths: ids come from links, so each stays one segment whatever it holds. */
export const at = (parts, ...ids) => String.raw({ raw: parts }, ...ids.map(encodeURIComponent));

/** Where something is read from. A list also names the `field` that holds its rows. */
export const source = (path, field, filters = {}) => ({
  path,
  field,
  params: Object.fromEntries(Object.entries(filters).filter(([, value]) => value)),
});

export const readSource = ({ path, params }, offset) => getJson(path, { ...params, offset });

export const csvPath = ({ path, params }, lang) =>
  `${path}?${new URLSearchParams({ ...params, format: 'csv', lang })}`;

export const directory = {
  organizations: (filters) => source('/organizations', 'organizations', filters),
  teams: (filters) => source('/teams', 'teams', filters),
  players: (filters) => source('/players', 'players', filters),
  seasons: (filters) => source('/history/seasons', 'seasons', filters),
  tournaments: (filters) => source('/history/tournaments', 'tournaments', filters),
};

/** Gives `{page, <name>: (filters) => source}` for the tables under one record's path. */
function tablesUnder(path, fields) {
  const tables = Object.entries(fields).map(([name, field]) => [
    name,
    (filters) => source(`${path}/${name}`, field, filters),
  ]);
  return { page: source(path), ...Object.fromEntries(tables) };
}

export function organizationSources(id) {
  const path = at`/organizations/${id}`;
  return {
    ...tablesUnder(path, {
      tournaments: 'tournaments',
      medals: 'rows',
      leaders: 'rows',
      records: null,
      members: 'members',
      teams: 'teams',
      trophies: 'rows',
      players: 'rows',
    }),
    seasonTable: (filters) => source(`${path}/season-table`, 'rows', filters),
  };
}

export const teamSources = (id) => ({
  ...tablesUnder(at`/teams/${id}`, {
    seasons: null,
    tournaments: 'rows',
    leaders: 'rows',
    opponents: 'rows',
    games: 'games',
  }),
  atTournament: (tournamentId) => source(at`/teams/${id}/tournaments/${tournamentId}`),
});

export const playerSources = (id) =>
  tablesUnder(at`/players/${id}`, {
    seasons: null,
    teams: null,
    awards: null,
    tournaments: 'rows',
    games: 'rows',
    partners: 'rows',
  });

export const myOrganizations = source('/me/organizations', 'organizations');
