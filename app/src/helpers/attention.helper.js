import * as SCREEN from '@ultimate-tracker/rules/screenNames';

/**
 * What on a dashboard waits for an organizer, most pressing first. Each item has a `kind`, the `game` or
 * `pool` that it is about, and the `screen` and `params` where it is dealt with.
 */
export function attentionItems(tournamentId, dashboard) {
  const games = new Map([...dashboard.otherGames, ...dashboard.games].map((game) => [game.id, game]));
  const about = (kind, gameId, screen, params = { gameId }) => ({
    kind,
    game: games.get(gameId),
    screen,
    params,
  });
  const reviews = [...games.values()].filter(({ needsReview }) => needsReview);
  const inBracket =
    (kind) =>
    ({ gameId, divisionId }) =>
      about(kind, gameId, SCREEN.ManageBracket, { tournamentId, divisionId });

  function missingSheet({ gameId, fromTeamId }) {
    const { teamA, teamB } = games.get(gameId);
    const item = about('spirit', gameId, SCREEN.SpiritForm, { gameId, fromTeamId });
    return { ...item, name: (teamA.id === fromTeamId ? teamA : teamB).name };
  }

  return [
    ...reviews.map(({ id }) => about('review', id, SCREEN.GameCorrections)),
    ...dashboard.refusedEvents.map(({ gameId, count }) => ({
      ...about('refused', gameId, SCREEN.GameCorrections),
      count,
    })),
    ...dashboard.flaggedSlots.map(inBracket('flagged')),
    ...dashboard.stalledSlots.map(inBracket('stalled')),
    ...dashboard.clashes.map(({ kind, gameId, otherGameId }) => ({
      ...about('clash', gameId, SCREEN.EditGame, { tournamentId, gameId }),
      clash: kind,
      otherGame: games.get(otherGameId),
    })),
    ...dashboard.unsettledPools.map(({ poolId, name }) => ({
      kind: 'tie',
      name,
      screen: SCREEN.SettleRanks,
      params: { tournamentId, poolId },
    })),
    ...dashboard.waitingCredits.map((gameId) => about('credit', gameId, SCREEN.GameCorrections)),
    ...dashboard.missingSpirit.filter(({ open }) => open).map(missingSheet),
  ];
}
