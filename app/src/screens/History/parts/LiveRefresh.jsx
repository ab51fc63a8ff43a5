import { useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '../../../constants/cacheKeys.constants';
import { useSourceRows } from '../../../hooks/useSourceQuery';
import { useTournamentChanges } from '../../../hooks/useTournamentChanges';
import { readAgain } from '../../../services/replyCache';

// A league can run for most of a year, and the latest entries may be for tournaments yet to start.
const RUNS_AT_MOST_MS = 366 * 24 * 60 * 60 * 1000;
const MOST_FOLLOWED = 5;
const SHOWN_IN_HISTORY = ['stats', 'rosters', 'placings', 'awards', 'spirit'];

/** Refreshes the tables under `path` whenever a score or a result of the tournament changes. */
export function FollowTournament({ tournamentId, path }) {
  const queryClient = useQueryClient();
  // A reply that was restored from the device has its key and nothing else.
  const isUnderPath = ({ queryKey }) =>
    queryKey.some((part) => typeof part === 'string' && part.startsWith(path));
  useTournamentChanges(tournamentId, SHOWN_IN_HISTORY, () =>
    readAgain(queryClient, { queryKey: cacheKeys.history(), predicate: isUnderPath }),
  );
  return null;
}

/** Follows the latest tournaments of a team or a player, if they can still be under way. */
export function LiveRefresh({ sources }) {
  const { items, dataUpdatedAt } = useSourceRows(sources.tournaments());
  const recent = items.filter(({ startDate }) => dataUpdatedAt - Date.parse(startDate) < RUNS_AT_MOST_MS);
  const followed = [...new Set(recent.map(({ tournamentId }) => tournamentId))].slice(0, MOST_FOLLOWED);
  return followed.map((id) => <FollowTournament key={id} tournamentId={id} path={sources.page.path} />);
}
