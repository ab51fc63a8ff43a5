import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { scheduleGame, setUpDivision } from '../../server/tests/support/fixtures.js';

// Recorded by the stat keepers of the OCUA Parity League, 2016–17 (kevinhughes27/parity-server).
const FOLDER = new URL('../../../shared/data/games/', import.meta.url);
const NO_CAP = 99;

export const skip = !existsSync(FOLDER) && 'the league’s games are not in ../shared/data/games';

export const leagueFiles = () => readdirSync(FOLDER).sort();
export const readLeagueGame = (file) => JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));

/** Schedules a recorded game. `ids` maps the record's names, such as `A` and `A7`, to teams and players. */
export async function scheduleLeagueGame(keeper, record) {
  const { tournament, division } = await setUpDivision(keeper, {
    division: { name: 'League', type: 'open', pointCap: NO_CAP, halfAt: NO_CAP },
  });
  const ids = {};
  for (const [side, names] of Object.entries(record.roster)) {
    const team = await keeper.post('/admin/teams', {
      name: `Team ${side}`,
      country: 'CA',
      divisionId: division.id,
    });
    // The record gives no genders, and an open division does not look at them.
    const players = names.map((name, index) => ({ name, gender: 'woman', number: index + 1 }));
    const { entries } = await keeper.post('/admin/rosters', {
      tournamentId: tournament.id,
      teamId: team.id,
      players,
    });
    ids[side] = team.id;
    for (const [index, name] of names.entries()) ids[name] = entries[index].playerId;
  }
  return { ids, game: await scheduleGame(keeper, division, { id: ids.A }, { id: ids.B }) };
}

/** What the server says of a game, in the shape of the record's `score` and `totals`. */
export async function resultOnServer(api, { ids, game }, record) {
  const { status, scoreA, scoreB } = await api.get(`/games/${game.id}`);
  const totals = {};
  for (const name of Object.keys(record.totals)) {
    const { goals, assists, blocks } = (await api.get(`/players/${ids[name]}`)).totals;
    totals[name] = { goals, assists, blocks };
  }
  return { status, score: { A: scoreA, B: scoreB }, totals };
}

export const recordedResult = ({ score, totals }) => ({ status: 'final', score, totals });
