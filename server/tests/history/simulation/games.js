import { recorder } from '../../support/fixtures.js';

const idOf = (seat) => seat?.profile.id;

/** One point as it was played. A scorekeeper misses some names, and `lines` hold everyone who came on. */
function inventPoint(random, game, offence) {
  const lines = game.sides.map(({ seats }) => random.draw(seats, 3));
  const by = random.chance(0.6) ? offence : 1 - offence;
  const [scorer, thrower] = lines[by].map((seat) =>
    game.namesKept && random.chance(0.8) ? seat : undefined,
  );
  const side = random.between(0, 1);
  const block = game.namesKept &&
    random.chance(0.4) && { side, seat: random.pick([...lines[side], undefined]) };
  const isLined = game.linesKept.map((kept) => kept && (game.points.length === 0 || random.chance(0.9)));
  return { isLined, offence, by, lines, scorer, thrower, block, hasSub: random.chance(0.3) };
}

function eventsOfPoint(record, game, point) {
  const teamIds = game.sides.map(({ team }) => team.id);
  const lineEvents = point.lines.flatMap((line, side) => {
    if (!point.isLined[side]) return [];
    const [teamId, [first, second, third]] = [teamIds[side], line.map(idOf)];
    if (!point.hasSub) return [record('line', { teamId, playerIds: [first, second, third] })];
    return [
      record('line', { teamId, playerIds: [first, third] }),
      record('sub', { teamId, playerIds: [third, second] }),
    ];
  });
  const { block, by, scorer, thrower } = point;
  const blocks = block
    ? [record('block', { teamId: teamIds[block.side], playerIds: block.seat && [idOf(block.seat)] })]
    : [];
  const goal = record('goal', { teamId: teamIds[by], scorerId: idOf(scorer), assistId: idOf(thrower) });
  point.eventId = goal.id;
  return [...lineEvents, ...blocks, goal];
}

/** Plays a game point by point, to a winner unless it is left `live`, and uploads what the scorekeeper kept. */
async function scoreOnPhone({ random }, keeper, game) {
  const namesKept = random.chance(0.85);
  const linesKept = game.sides.map(() => namesKept && random.chance(0.7));
  Object.assign(game, {
    kind: 'points',
    namesKept,
    linesKept,
    pullKept: random.chance(0.85),
    points: [],
    score: [0, 0],
  });
  const record = recorder();
  const puller = random.between(0, 1);
  const events = game.pullKept ? [record('pullStart', { teamId: game.sides[puller].team.id })] : [];
  const length = random.between(3, 6);
  for (let offence = 1 - puller; game.points.length < length || game.score[0] === game.score[1];) {
    if (game.points.length === 2) {
      events.push(record('half'));
      offence = puller;
    }
    if (random.chance(0.1)) {
      events.push(record('goal', { teamId: game.sides[0].team.id }));
      events.push(record('undo', { targetEventId: events.at(-1).id }));
    }
    const point = inventPoint(random, game, offence);
    game.points.push(point);
    game.score[point.by] += 1;
    events.push(...eventsOfPoint(record, game, point));
    offence = 1 - point.by;
  }
  if (!game.live) events.push(record('end'));
  await keeper.post(`/games/${game.id}/events`, { events });
  if (random.chance(0.2)) await keeper.post(`/games/${game.id}/events`, { events });
}

export const correct = (organizer, game, ...events) =>
  organizer.post(`/games/${game.id}/corrections`, { reason: 'From the paper sheet', events });

export function inventScore(random) {
  const score = [15, random.between(0, 14)];
  return random.chance(0.5) ? score : score.toReversed();
}

/** A result from paper, sometimes with a box score that knows goals and assists but no blocks. */
async function enterFromPaper({ random }, organizer, game, withBox) {
  Object.assign(game, { kind: 'paper', score: inventScore(random) });
  const events = [{ type: 'result', scoreA: game.score[0], scoreB: game.score[1] }];
  if (withBox) {
    const listed = game.sides[0].seats.filter((seat) => seat.listed);
    game.box = random
      .draw(listed, 2)
      .map((seat) => ({ seat, goals: random.between(0, 4), assists: random.between(0, 4) }));
    const teamId = game.sides[0].team.id;
    const lines = game.box.map(({ seat, ...figures }) => ({ teamId, playerId: idOf(seat), ...figures }));
    events.push({ type: 'boxScore', lines });
  }
  await correct(organizer, game, ...events);
}

export async function playGame(world, tournament, game) {
  const { random } = world;
  tournament.games.push(game);
  if (game.live || random.chance(0.7)) await scoreOnPhone(world, tournament.organizer, game);
  else
    await enterFromPaper(world, tournament.organizer, game, tournament.when === 'past' && random.chance(0.5));
  world.steps.push(
    `  ${game.sides.map(({ name }) => name).join(' v ')}: ${game.kind} ${game.score.join('–')}`,
  );
}
