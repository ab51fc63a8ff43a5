import { createHash } from 'node:crypto';
import { conflict } from '../http/errors.js';
import { prepared } from '../storage/queries.js';
import { cardsOf } from './dashboard.js';
import { bracketOf } from './slots.js';
import { divisionTables } from './tables.js';
import { clashesOf } from './timetable.js';

const MAX_LISTED = 200;

const findUnplayed = prepared((db, $) =>
  db
    .selectFrom('games')
    .select('id')
    .where('tournamentId', '=', $.tournamentId)
    .where((row) => row('outcome', 'is', null).or('outcome', '=', 'forfeit')),
);

const byId = (games) => new Map(games.map((game) => [game.id, game]));

/** No change that is previewed touches a game that was played. */
async function unplayedGames(db, tournamentId) {
  const ids = (await findUnplayed(db, { tournamentId })).map(({ id }) => id);
  return cardsOf(db, ids);
}

async function withGames(db, clashes) {
  const games = byId(
    await cardsOf(
      db,
      clashes.flatMap(({ gameId, otherGameId }) => [gameId, otherGameId]),
    ),
  );
  return clashes.map(({ kind, gameId, otherGameId }) => ({
    kind,
    game: games.get(gameId),
    otherGame: games.get(otherGameId),
  }));
}

function changeOf(before, game) {
  const differs = (...columns) => columns.some((column) => before[column] !== game[column]);
  if (!before) return 'added';
  if (differs('cancelled', 'outcome')) {
    if (game.cancelled) return 'cancelled';
    return game.outcome === 'forfeit' ? 'forfeited' : 'restored';
  }
  if (game.walkover && !before.walkover) return 'walkover';
  if (differs('startTime', 'day', 'field')) return 'moved';
  return differs('teamAId', 'teamBId') ? 'recast' : null;
}

// By names, since a preview's new records get other ids when they are made for good.
const basisOf = (games) =>
  createHash('sha256')
    .update(
      JSON.stringify(
        games
          .map((game) => [game.change, game.teamA?.name, game.teamB?.name, game.startTime, game.field].join())
          .sort(),
      ),
    )
    .digest('base64url');

/**
 * Call it before a change. It returns a function that says, once the derivers have run, what became of the
 * tournament's games, which clashes are new, and how the division's tables and bracket now stand.
 */
export async function watchEffects(tx, tournamentId, divisionId) {
  const pairOf = ({ gameId, otherGameId }) => [gameId, otherGameId].sort().join();
  const before = byId(await unplayedGames(tx, tournamentId));
  const oldClashes = new Set((await clashesOf(tx, tournamentId)).map(pairOf));

  return async () => {
    const games = (await unplayedGames(tx, tournamentId))
      .map((game) => ({ ...game, change: changeOf(before.get(game.id), game), was: before.get(game.id) }))
      .filter(({ change }) => change);
    const clashes = (await clashesOf(tx, tournamentId)).filter((clash) => !oldClashes.has(pairOf(clash)));
    return {
      basis: basisOf(games),
      gameCount: games.length,
      games: games.slice(0, MAX_LISTED),
      clashCount: clashes.length,
      clashes: await withGames(tx, clashes.slice(0, MAX_LISTED)),
      ...(divisionId && {
        pools: await divisionTables(tx, divisionId),
        slots: await bracketOf(tx, divisionId),
      }),
    };
  };
}

class Previewed extends Error {
  constructor(effects) {
    super('A preview is rolled back');
    this.effects = effects;
  }
}

/** A preview is the change itself, rolled back, so the two cannot differ. `change` returns `watchEffects`' function. */
export async function writeOrPreview(write, { preview, basis }, change) {
  async function judge(readEffects) {
    const effects = await readEffects();
    if (preview) throw new Previewed(effects);
    if (!basis || basis === effects.basis) return effects;
    throw conflict('preview_outdated', 'The games have changed since the preview. Look at it again.');
  }
  try {
    return await write(async (tx) => {
      const readEffects = await change(tx);
      return () => judge(readEffects);
    });
  } catch (error) {
    if (error instanceof Previewed) return error.effects;
    throw error;
  }
}
