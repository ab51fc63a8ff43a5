/** What a game is part of, such as "Mixed · Pool A". The division is left out when it is the only one. */
export function gameCaption(game, { divisions }) {
  const pool = divisions.find(({ id }) => id === game.divisionId)?.pools.find(({ id }) => id === game.poolId);
  return [divisions.length > 1 && game.divisionName, pool?.name, game.label].filter(Boolean).join(' · ');
}
