// The game as it was really played. Nothing here comes from the product.
//
// A game is `{firstPull, firstRatio, points}`. A point is `{offence, ratio, opensHalf, lines, plays, goal}`, a play
// is `{type, team, players}`, and a goal is `{team, scorer, assist}`. Teams are 'A' and 'B'.

export const otherSide = (side) => (side === 'A' ? 'B' : 'A');
const OTHER_RATIO = { W4: 'M4', M4: 'W4' };

function playPoint(random, squads, { offence, ratio }) {
  const pickLine = ({ women, men }) => [
    ...random.draw(women, ratio === 'W4' ? 4 : 3),
    ...random.draw(men, ratio === 'W4' ? 3 : 4),
  ];
  const lines = { A: pickLine(squads.A), B: pickLine(squads.B) };
  const onField = { ...lines };
  const plays = [];
  let holder = offence;

  if (random.chance(0.15)) {
    const team = random.pick(['A', 'B']);
    const leaving = random.pick(lines[team]);
    const alike = Object.values(squads[team]).find((players) => players.includes(leaving));
    const joining = random.pick(alike.filter((player) => !lines[team].includes(player)));
    onField[team] = lines[team].map((player) => (player === leaving ? joining : player));
    plays.push({ type: 'sub', team, players: [leaving, joining] });
  }
  while (random.chance(0.45)) {
    const defence = otherSide(holder);
    const block = { type: 'block', team: defence, players: [random.pick(onField[defence])] };
    plays.push(random.chance(0.5) ? block : { type: 'turnover', team: holder, players: [] });
    holder = defence;
  }
  if (random.chance(0.08)) plays.push({ type: 'timeout', team: holder, players: [] });
  const [scorer, assist] = random.draw(onField[holder], 2);
  return { offence, ratio, lines, plays, goal: { team: holder, scorer, assist } };
}

/** Plays a mixed game between `squads`, which give each side's `women` and `men`. */
export function inventGame(random, squads, { pointCap, halfAt }) {
  const firstPull = random.pick(['A', 'B']);
  const firstRatio = random.pick(['W4', 'M4']);
  const ratios = [firstRatio, OTHER_RATIO[firstRatio], OTHER_RATIO[firstRatio], firstRatio];
  const score = { A: 0, B: 0 };
  const points = [];
  while (Math.max(score.A, score.B) < pointCap) {
    const opensHalf = Math.max(score.A, score.B) === halfAt && !points.some((point) => point.opensHalf);
    const scoredOn = otherSide(points.at(-1)?.goal.team ?? firstPull);
    const offence = opensHalf ? firstPull : scoredOn;
    const point = playPoint(random, squads, { offence, ratio: ratios[points.length % 4] });
    points.push({ ...point, opensHalf });
    score[point.goal.team] += 1;
  }
  return { firstPull, firstRatio, points };
}

export const scoreOf = ({ points }) =>
  ['A', 'B'].map((side) => points.filter(({ goal }) => goal.team === side).length);

/** What a career gains from this game. */
export function figuresOf({ points }, player) {
  const count = (isIn) => points.filter(isIn).length;
  const plays = points.flatMap((point) => point.plays);
  const named = [
    ...points.flatMap(({ lines }) => [...lines.A, ...lines.B]),
    ...plays.flatMap(({ type, players }) => (type === 'sub' ? players : [])),
  ];
  return {
    goals: count(({ goal }) => goal.scorer === player),
    assists: count(({ goal }) => goal.assist === player),
    blocks: plays.filter(({ type, players }) => type === 'block' && players[0] === player).length,
    gamesPlayed: Number(named.includes(player)),
  };
}
