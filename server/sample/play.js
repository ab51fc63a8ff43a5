import { limitsOf } from '@ultimate-tracker/rules/format';
import { LINE_SIZE } from '@ultimate-tracker/rules/lines';
import { ratioOfPoint } from '@ultimate-tracker/rules/ratio';

const { pointCap: POINT_CAP, halfAt: HALF_AT } = limitsOf();
const CHANCES = { block: 0.4, timeout: 0.06, unassisted: 0.02, timeCap: 0.12 };
// A sheet that lists no line for each point still names everyone who played in these first ones.
const LISTED_POINTS = 2;

const ids = (players) => players.map(({ id }) => id);
const scoringChance = (team, rival) => 0.56 + 0.2 * Math.tanh((team.strength - rival.strength) / 3);

function pickLine(random, players, ratio) {
  const draw = (candidates, count) => random.draw(candidates, count, ({ talent }) => talent);
  if (!ratio) return draw(players, LINE_SIZE);
  const ofGender = (wanted) => players.filter(({ gender }) => gender === wanted);
  const women = ratio === 'W4' ? 4 : 3;
  return [...draw(ofGender('woman'), women), ...draw(ofGender('man'), LINE_SIZE - women)];
}

function* callLine(random, side, { number, ratio, everyLine }) {
  if (!everyLine && number > LISTED_POINTS) {
    side.line = side.listed;
    return;
  }
  const fresh = side.squad.filter((player) => everyLine || !side.listed.includes(player));
  side.line = pickLine(random, fresh, ratio);
  if (!everyLine) side.listed.push(...side.line);
  yield { type: 'line', teamId: side.id, playerIds: ids(side.line) };
}

/** Yields a point's events and returns the sides as `[scorer, other]`. */
function* playPoint(random, [attack, defence], everyLine) {
  const one = (players, skill) => random.draw(players, 1, (player) => player[skill])[0];
  while (!random.chance(scoringChance(attack, defence))) {
    if (random.chance(CHANCES.block)) {
      yield { type: 'block', teamId: defence.id, playerIds: [one(defence.line, 'defending').id] };
    } else if (everyLine) {
      yield { type: 'turnover', teamId: attack.id };
    }
    [attack, defence] = [defence, attack];
  }
  if (everyLine && random.chance(CHANCES.timeout)) yield { type: 'timeout', teamId: attack.id };
  const scorer = one(attack.line, 'catching');
  const others = attack.line.filter((player) => player !== scorer);
  const assistId = random.chance(CHANCES.unassisted) ? null : one(others, 'throwing').id;
  yield { type: 'goal', teamId: attack.id, scorerId: scorer.id, assistId };
  return [attack, defence];
}

/**
 * Plays a game between two teams and yields what its scorekeeper would record, without the order fields.
 * Unless `everyLine` is set, the sheet is a brief one: the first lines, then only goals and blocks.
 */
export function* playGame(random, teams, { mixed, everyLine }) {
  const sides = random.draw(teams, 2).map((team) => ({ ...team, score: 0, listed: [] }));
  const firstRatio = mixed ? random.pick(['W4', 'M4']) : null;
  const timeCapAt = random.chance(CHANCES.timeCap) ? random.between(11, 14) : POINT_CAP;
  let [pulling, receiving] = sides;
  let halfPlayed = false;
  yield { type: 'pullStart', teamId: pulling.id, ratio: firstRatio };

  for (let number = 1; sides.every(({ score }) => score < timeCapAt); number++) {
    const ratio = ratioOfPoint(firstRatio, number);
    for (const side of sides) yield* callLine(random, side, { number, ratio, everyLine });
    [pulling, receiving] = yield* playPoint(random, [receiving, pulling], everyLine);
    pulling.score += 1;
    if (pulling.score === HALF_AT && !halfPlayed) {
      halfPlayed = true;
      [receiving, pulling] = sides;
      yield { type: 'half' };
    }
  }
  if (timeCapAt < POINT_CAP) yield { type: 'end' };
}
