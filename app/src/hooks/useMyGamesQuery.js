import { cacheKeys } from '../constants/cacheKeys.constants';
import { useScoreSync } from '../context/ScoreSync.context';
import { useSession } from '../context/Session.context';
import { scoringApi } from '../services/scoring.api';
import { usePagedQuery } from './usePagedQuery';
import { useSyncSummary } from './useSyncSummary';

const isFinal = (game) => game.status === 'final';
const soonestFirst = (a, b) =>
  isFinal(a) - isFinal(b) || (a.startTime ?? '').localeCompare(b.startTime ?? '');

/** A game as this device knows it, which is ahead of the server while events are pending. */
function withLocalPlay({ game, state, pending, refused, behind }) {
  const { status, scoreA, scoreB, outcome, winnerId, needsReview, cancelled } = state;
  const local = behind ? null : { status, scoreA, scoreB, outcome, winnerId, needsReview, cancelled };
  return { ...game, ...local, pending, rejected: refused.length };
}

/** The user's assigned games, as a paged query. With no signal it lists those stored on the device. */
export function useMyGamesQuery() {
  const { user } = useSession();
  const sync = useScoreSync();
  const { games: views } = useSyncSummary();

  async function fetchPage(offset) {
    const page = await scoringApi.getAssignedGames(offset);
    sync.storeAhead(page.games);
    return page;
  }
  // The scoring store already keeps these, outside the capped cache.
  const options = { enabled: Boolean(sync), meta: { persist: false } };
  const query = usePagedQuery(cacheKeys.myGames(user.id), fetchPage, 'games', options);

  const stored = views.filter(({ game }) => game);
  const storedById = new Map(stored.map((view) => [view.gameId, withLocalPlay(view)]));
  const listedIds = new Set(query.items.map((game) => game.id));
  // A game that was taken away stays in sight while this device holds events for it.
  const unlisted = stored
    .filter(({ gameId }) => !listedIds.has(gameId))
    .filter(({ assigned, pending, refused }) => pending + refused.length > 0 || (assigned && !query.data))
    .map(withLocalPlay)
    .sort(soonestFirst);
  const items = [...unlisted, ...query.items.map((game) => storedById.get(game.id) ?? game)];
  return { ...query, items, data: query.data ?? (items.length > 0 ? items : undefined) };
}
