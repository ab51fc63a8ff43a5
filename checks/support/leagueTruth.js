import { otherSide } from '../../app/tests/simulation/trueGame/truth.js';

/** A league record as the simulation's true game, with `ids` in place of the players' names. */
export function truthOf({ events: [pull, ...events] }, ids) {
  const points = [];
  const fresh = (offence) => ({ offence, ratio: null, opensHalf: false, lines: {}, plays: [] });
  let point = fresh(otherSide(pull.team));
  for (const { type, team, players = [], scorer, assist } of events) {
    const playerIds = players.map((name) => ids[name]);
    if (type === 'half') Object.assign(point, { opensHalf: true, offence: pull.team });
    else if (type === 'line') point.lines[team] = playerIds;
    else if (type !== 'goal') point.plays.push({ type, team, players: playerIds });
    else {
      points.push({ ...point, goal: { team, scorer: ids[scorer], assist: ids[assist] } });
      point = fresh(otherSide(team));
    }
  }
  return { firstPull: pull.team, firstRatio: null, points };
}
