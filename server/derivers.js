import { deriveDivisions } from './competition/derive.js';
import { noteForDuplicates } from './curation/duplicates/backlog.js';
import { deriveTotals } from './history/derive.js';
import { announceTouched } from './live/announce.js';
import { confinePlay } from './live/scopes.js';
import { deriveGames } from './scoring/derive.js';

/**
 * What runs before every commit, in this order. Each reads the kinds that were touched and may touch later ones.
 *
 * game        Its log grew, or must be replayed.
 * division    Its pools, bracket or places may have moved.
 * entry       A team's results, roster or place in a division changed. It may have been deleted.
 * team        A team was made, renamed, moved or merged.
 * log, score  A game's new events, and its new scoreboard. Only `deriveGames` touches these.
 * tournament  Something that its followers see changed.
 * access      Who may see a tournament changed.
 */
export const DERIVERS = [
  deriveGames,
  deriveDivisions,
  deriveTotals,
  noteForDuplicates,
  confinePlay,
  announceTouched,
];
