import { useQueryClient } from '@tanstack/react-query';
import { useTournamentChannel } from './useTournamentChannel';
import { tournamentKey } from './useTournamentQuery';

/** How each cached read takes a changed game, given a function that updates one game. */
const GAME_HOLDERS = {
  schedule: (games, update) => games.map(update),
  dashboard: (dashboard, update) => ({ ...dashboard, games: dashboard.games.map(update) }),
  bracket: (divisions, update) =>
    divisions.map((division) => ({
      ...division,
      slots: division.slots.map((slot) => ({ ...slot, game: slot.game && update(slot.game) })),
    })),
};

/** Keeps all that is cached about a tournament current. A goal is patched in, so it costs no schedule read. */
export function useLiveTournament(tournamentId) {
  const client = useQueryClient();
  const reload = (...parts) => client.invalidateQueries({ queryKey: tournamentKey(tournamentId, ...parts) });

  function showScore({ gameId, status, scoreA, scoreB, needsReview }) {
    const update = (game) => (game.id === gameId ? { ...game, status, scoreA, scoreB, needsReview } : game);
    for (const [part, apply] of Object.entries(GAME_HOLDERS)) {
      client.setQueryData(tournamentKey(tournamentId, part), (held) => held && apply(held, update));
    }
    reload('stats');
  }

  useTournamentChannel(tournamentId, (message) => (message.type === 'game' ? showScore(message) : reload()));
  return { reload: () => reload() };
}
