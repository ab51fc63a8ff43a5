import * as SCREEN from '@ultimate-tracker/rules/screenNames';

const TEAMS_FOR_A_GAME = 2;

/**
 * The way from a new tournament to a game that someone can score. Each step that is not `done`
 * names the `screen` and `params` where it is taken; the first such step is the next one.
 */
export function setupSteps({ divisions }, { games, unassigned }) {
  const shortOfTeams = divisions.find(({ teams }) => teams.length < TEAMS_FOR_A_GAME);
  const withoutPlayers = divisions.flatMap(({ teams }) => teams).find((team) => team.playerCount === 0);
  const hasTeams = divisions.length > 0 && !shortOfTeams;
  return [
    { name: 'division', done: divisions.length > 0, screen: SCREEN.EditDivision },
    {
      name: 'teams',
      done: hasTeams,
      subject: shortOfTeams?.name,
      screen: SCREEN.AddTeam,
      params: { divisionId: shortOfTeams?.id },
    },
    {
      name: 'players',
      done: hasTeams && !withoutPlayers,
      subject: withoutPlayers?.name,
      screen: SCREEN.ManageRoster,
      params: { teamId: withoutPlayers?.id },
    },
    {
      name: 'game',
      done: games.length > 0,
      screen: SCREEN.EditGame,
      params: { divisionId: divisions[0]?.id },
    },
    {
      name: 'scorekeeper',
      done:
        games.some(({ scorekeeperIds }) => scorekeeperIds.length > 0) ||
        (games.length > 0 && unassigned.length === 0),
      screen: SCREEN.EditGame,
      params: { gameId: unassigned[0] },
    },
  ];
}

/** How many games a pool lacks for everyone to have met once, and twice. */
export const gamesLacking = (pool, dashboard) =>
  dashboard.pools.find(({ poolId }) => poolId === pool.id) ?? { missing: 0, missingWithReturns: 0 };
