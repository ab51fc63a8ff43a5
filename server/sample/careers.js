import { playerNames } from '../tournaments/players.js';
import { unusedName } from './regions.js';

const SQUADS = { mixed: { woman: 9, man: 9 }, women: { woman: 18 }, open: { man: 18 } };
const CAREER_SEASONS = [2, 11];
const TRANSFER_CHANCE = 0.04;
const SHIRT_NUMBERS = Array.from({ length: 99 }, (_, index) => index + 1);

const vacancies = (team, gender) =>
  (SQUADS[team.gender][gender] ?? 0) - team.squad.filter((player) => player.gender === gender).length;

function join({ random }, team, player) {
  const worn = new Set(team.squad.map(({ number }) => number));
  player.number = random.pick(SHIRT_NUMBERS.filter((number) => !worn.has(number)));
  team.squad.push(player);
}

/** Writes a player's record and gives its id. */
export function registerPlayer({ random, batch }, federation, { name, gender }) {
  const id = random.id();
  batch.add('players', { id, canonicalId: id, ...playerNames(name), gender, organizationId: federation.id });
  return id;
}

function newPlayer(world, federation, gender, founding) {
  const { random } = world;
  const name = unusedName(random, federation.region, gender, federation.takenNames);
  const career = random.between(...CAREER_SEASONS);
  const talent = Math.exp(random.wobble(0.45));
  const throwsMost = random.chance(0.35);
  return {
    id: registerPlayer(world, federation, { name, gender }),
    name,
    gender,
    seasonsPlayed: 0,
    // A team's first players are already somewhere along their careers.
    seasonsLeft: founding ? random.between(1, career + 2) : career,
    talent,
    throwing: talent * (throwsMost ? 3 : 0.7),
    catching: talent * (throwsMost ? 0.6 : 2),
    defending: Math.exp(random.wobble(0.6)),
  };
}

/** Fills a team's free places with newcomers. */
export function recruitPlayers(world, federation, team, { founding = false } = {}) {
  for (const gender of Object.keys(SQUADS[team.gender])) {
    while (vacancies(team, gender) > 0) join(world, team, newPlayer(world, federation, gender, founding));
  }
}

/** Between two seasons teams rise and fall, careers end and begin, and some players change teams. */
export function passOffSeason(world, federation) {
  const { random } = world;
  const movers = [];
  for (const team of federation.teams) {
    team.strength = team.strength * 0.85 + random.wobble(0.5);
    for (const player of team.squad.splice(0)) {
      player.seasonsPlayed += 1;
      player.seasonsLeft -= 1;
      if (player.seasonsLeft > 0) (random.chance(TRANSFER_CHANCE) ? movers : team.squad).push(player);
    }
  }
  for (const player of movers) {
    const hasRoom = (team) => vacancies(team, player.gender) > 0;
    join(world, random.pick(federation.teams.filter(hasRoom)), player);
  }
  for (const team of federation.teams) recruitPlayers(world, federation, team);
}
