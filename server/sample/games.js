import { later } from '../accounts/secrets.js';
import { rowsOfGame, rowsOfResult } from '../scoring/bulk.js';
import { playGame } from './play.js';
import { SPIRIT_CATEGORIES, MAX_SPIRIT_MARK, spiritTotal } from '@ultimate-tracker/rules/spirit';

const GAME_MS = 80 * 60_000;
const COMMENT_CHANCE = 0.08;

function rowsOfPlay({ random }, game, teams, { sheet, forfeit, finalAt }) {
  const settle = (verdict, reason) =>
    rowsOfResult(game, { id: random.uuid(), ...verdict }, { reason, now: finalAt });
  if (forfeit) return settle({ type: 'forfeit', teamId: game.teamBId }, 'The team’s bus broke down');

  const plays = [
    ...playGame(random, teams, { mixed: game.divisionType === 'mixed', everyLine: sheet === 'full' }),
  ];
  if (sheet === 'result') {
    const [scoreA, scoreB] = teams.map(
      ({ id }) => plays.filter((play) => play.type === 'goal' && play.teamId === id).length,
    );
    return settle({ type: 'result', scoreA, scoreB }, 'From the paper records');
  }
  const end = Date.parse(finalAt);
  const log = plays.map((play, index) => ({
    id: random.uuid(),
    seq: index + 1,
    deviceId: `field-${game.field}`,
    createdAt: new Date(end - GAME_MS * (1 - (index + 1) / plays.length)).toISOString(),
    ...play,
  }));
  return rowsOfGame(game, log, finalAt);
}

function addSpiritSheet({ random, batch }, { federation }, game, [from, to]) {
  const mark = () => Math.min(MAX_SPIRIT_MARK, Math.max(0, Math.round(2.2 + to.spirit + random.wobble(0.5))));
  const marks = Object.fromEntries(SPIRIT_CATEGORIES.map((category) => [category, mark()]));
  batch.add('spirit_scores', {
    id: random.id(),
    gameId: game.id,
    fromTeamId: from.id,
    toTeamId: to.id,
    ...marks,
    total: spiritTotal(marks),
    comment: random.chance(COMMENT_CHANCE) ? random.pick(federation.region.comments) : '',
    byCaptain: 1,
    submittedAt: game.finalAt,
  });
}

/** Adds a game that is still to be played and gives its row. */
export function addFixture({ batch, now }, game) {
  return batch.add('games', rowsOfGame(game, [], now).game);
}

/** Plays a game between two teams, adds all that it leaves behind and gives its row. */
export function addPlayedGame(world, edition, game, teams, { forfeit }) {
  const finalAt = [later(game.startTime, GAME_MS), world.now].sort()[0];
  const rows = rowsOfPlay(world, game, teams, { sheet: edition.sheet, forfeit, finalAt });
  world.batch.addAll('events', rows.events);
  world.batch.addAll('game_lines', rows.lines);
  edition.lines.push(...rows.lines);
  if (edition.sheet !== 'result' && !forfeit) {
    for (const pair of [teams, teams.toReversed()]) addSpiritSheet(world, edition, rows.game, pair);
  }
  return world.batch.add('games', rows.game);
}
