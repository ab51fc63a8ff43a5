import { getJson } from './http';
import { ORGANIZATION_TABLES } from '@ultimate-tracker/rules/tables/organization';
import { PLAYER_TABLES } from '@ultimate-tracker/rules/tables/player';
import { TEAM_TABLES } from '@ultimate-tracker/rules/tables/team';
import { TOURNAMENT_TABLES } from '@ultimate-tracker/rules/tables/tournament';

/** A template tag for paths: ids come from links, so each stays one segment whatever it holds. */
export const at = (parts, ...ids) => String.raw({ raw: parts }, ...ids.map(encodeURIComponent));

/** Where something is read from. A list also names the `field` that holds its rows. */
export const source = (path, field, filters = {}) => ({
  path,
  field,
  params: Object.fromEntries(Object.entries(filters).filter(([, value]) => value)),
});

export const readSource = ({ path, params }, offset) => getJson(path, { ...params, offset });

export const csvPath = ({ path, params }, lang, filters) =>
  `${path}?${new URLSearchParams({ ...params, ...filters, format: 'csv', lang })}`;

export const directory = {
  organizations: (filters) => source('/organizations', 'organizations', filters),
  teams: (filters) => source('/teams', 'teams', filters),
  players: (filters) => source('/players', 'players', filters),
  seasons: (filters) => source('/history/seasons', 'seasons', filters),
  tournaments: (filters) => source('/history/tournaments', 'tournaments', filters),
};

/** Gives `{page, <name>: (filters) => source}` for a record and the tables that are described under it. */
function sourcesOf(path, tables) {
  const sources = Object.entries(tables).map(([name, table]) => [
    name,
    (filters) => source(path + table.path.split(':id')[1], table.field, filters),
  ]);
  return { page: source(path), ...Object.fromEntries(sources) };
}

export const organizationSources = (id) => sourcesOf(at`/organizations/${id}`, ORGANIZATION_TABLES);
export const playerSources = (id) => sourcesOf(at`/players/${id}`, PLAYER_TABLES);
export const tournamentSources = (id) => sourcesOf(at`/tournaments/${id}`, TOURNAMENT_TABLES);

export const teamSources = (id) => ({
  ...sourcesOf(at`/teams/${id}`, TEAM_TABLES),
  atTournament: (tournamentId) => source(at`/teams/${id}/tournaments/${tournamentId}`),
});

export const myOrganizations = source('/me/organizations', 'organizations');
