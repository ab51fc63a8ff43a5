import { confineRevision } from '../storage/revisions.js';
import { touched, touchedKinds } from '../storage/touched.js';
import { gameChannel, tournamentChannel } from './channels.js';

const KINDS_OF_PLAY = new Set(['game', 'log', 'score']);
const TABLES_OF_PLAY = new Set(['events', 'games', 'game_lines']);

/** Play in one game, which is nearly every write, leaves other games' and tournaments' replies standing. */
export function confinePlay(tx) {
  const logs = [...touched(tx, 'log').values()];
  if (logs.length !== 1 || !touchedKinds(tx).every((kind) => KINDS_OF_PLAY.has(kind))) return;
  const [[{ game }]] = logs;
  confineRevision(tx, TABLES_OF_PLAY, [gameChannel(game.id), tournamentChannel(game.tournamentId)]);
}

/** What lies under a game's or a tournament's address shows no other's play. Anything else may show any. */
export function scopeOfRoute(url) {
  if (url.startsWith('/games/:id')) return ({ id }) => gameChannel(id);
  if (url.startsWith('/tournaments/:id')) return ({ id }) => tournamentChannel(id);
  return () => undefined;
}
