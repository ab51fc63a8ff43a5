import { mapValues, pick } from 'es-toolkit';
import { linkTo } from '../links.js';
import { leagueStandings } from './divisionTables.js';
import { recordPage } from './recordPage.js';
import { organizationFigures, playerFigures, teamFigures } from '@ultimate-tracker/rules/tables/headlines';
import { ORGANIZATION_TABLES } from '@ultimate-tracker/rules/tables/organization';
import { dotted, wasPlayed, yearSpan } from '@ultimate-tracker/rules/tables/phrases';
import { PLAYER_TABLES } from '@ultimate-tracker/rules/tables/player';
import { TEAM_TABLES } from '@ultimate-tracker/rules/tables/team';

const BY_GOALS = { stat: 'goals' };

const tabsOf = (tables, ...names) => mapValues(pick(tables, names), (table) => ({ table }));

const lineTo = (kind, id, name) => ({ text: name, href: linkTo(kind, id) });

export async function teamPage(visit, path) {
  const { read, t, countryName } = visit;
  const team = await read(path);
  const { totals, division, formerNames } = team;
  const home = team.club ?? team.organization;
  const names = formerNames.map((former) => `${former.name} (${yearSpan(former)})`).join(', ');
  return recordPage(visit, team, {
    lines: [
      { text: dotted(division && t(`enums.divisionType.${division}`), countryName(team.country)) },
      home && lineTo('organization', home.id, home.name),
      { text: names && t('history.team.formerly', { names }) },
    ],
    figures: teamFigures(team, visit),
    tabs: {
      ...(totals.tournaments > 0 && {
        results: { table: TEAM_TABLES.tournaments, only: wasPlayed },
        ...tabsOf(TEAM_TABLES, 'seasons'),
      }),
      ...(totals.games > 0 && tabsOf(TEAM_TABLES, 'opponents', 'games')),
      ...(totals.goals != null && { leaders: { table: TEAM_TABLES.leaders, filters: BY_GOALS } }),
    },
    excerpts: ['results', 'opponents', 'games', 'leaders'],
  });
}

export async function playerPage(visit, path) {
  const { read, t } = visit;
  const player = await read(path);
  const { teams, tournaments, imported, unknown, span } = player;
  return recordPage(visit, player, {
    lines: [
      teams.length > 0 && lineTo('team', teams[0].teamId, teams[0].name),
      { text: dotted(span && yearSpan(span), t('history.count.tournaments', { count: tournaments })) },
    ],
    figures: playerFigures(player, visit),
    notes: [
      imported && t('history.player.includesImported'),
      unknown.length > 0 && tournaments > 0 && t('history.player.unknownNote'),
    ],
    tabs: {
      ...(tournaments > 0 && {
        tournaments: { table: PLAYER_TABLES.tournaments, only: wasPlayed },
        ...tabsOf(PLAYER_TABLES, 'games', 'seasons', 'partners'),
      }),
    },
    excerpts: ['tournaments', 'partners'],
  });
}

export async function organizationPage(visit, path) {
  const { read, t, countryName } = visit;
  const organization = await read(path);
  const { kind, country, federation, counts } = organization;
  return recordPage(visit, organization, {
    lines: [
      { text: dotted(t(`enums.organizationKind.${kind}`), countryName(country)) },
      federation && lineTo('organization', federation.id, federation.name),
    ],
    figures: organizationFigures(organization, visit),
    tabs: {
      ...(kind === 'league' &&
        counts.tournaments > 0 && {
          standings: { draw: (most) => leagueStandings(visit, path, most) },
          ...tabsOf(ORGANIZATION_TABLES, 'fixtures', 'results'),
        }),
      ...(kind === 'club' && counts.teams > 0 && tabsOf(ORGANIZATION_TABLES, 'teams')),
      ...(kind === 'club' && tabsOf(ORGANIZATION_TABLES, 'trophies', 'players')),
      ...(counts.tournaments > 0 && {
        seasons: { table: ORGANIZATION_TABLES.tournaments, only: ({ place }) => place },
        ...tabsOf(ORGANIZATION_TABLES, 'medals'),
        leaders: { table: ORGANIZATION_TABLES.leaders, filters: BY_GOALS },
        ...tabsOf(ORGANIZATION_TABLES, 'records'),
      }),
      ...(counts.members > 0 && tabsOf(ORGANIZATION_TABLES, 'members')),
    },
    excerpts: [
      'standings',
      'fixtures',
      'results',
      'teams',
      'trophies',
      'seasons',
      'medals',
      'leaders',
      'members',
    ],
  });
}
