import assert from 'node:assert/strict';
import {
  addUp,
  careerOf,
  distinct,
  FIGURES,
  hasPlayed,
  linesOf,
  medalsOf,
  ownSeats,
  placeOf,
  POINTS,
  ranked,
  recordOf,
  resultsOf,
  SCORING,
  scoringRateOf,
  survivorOf,
  teamInEntry,
  teamInGame,
  tournamentsIn,
} from './truth.js';

const prefixed = (prefix, row) =>
  Object.fromEntries(Object.entries(row).map(([key, value]) => [`${prefix}.${key}`, value]));

export const inYears =
  ({ fromYear = 0, toYear = 9999 }) =>
  ({ tournament }) =>
    tournament.year >= fromYear && tournament.year <= toYear;
const atStage =
  ({ stage }) =>
  (game) =>
    !stage || game.stage === 'final' || game.stage === stage;

export const peopleIn = (entries) =>
  distinct(
    entries.flatMap(({ seats }) =>
      seats.filter(({ listed }) => listed).map(({ profile }) => survivorOf(profile)),
    ),
  );
export const teamsIn = (entries) => distinct(entries.map(({ team }) => survivorOf(team)));
export const entriesOf = (team, entries) => entries.filter((entry) => survivorOf(entry.team) === team);

const bySeason = (entries, summarize) =>
  distinct(entries.filter(hasPlayed).map(({ tournament }) => tournament.season)).map((season) => ({
    season,
    ...summarize(entries.filter(({ tournament }) => tournament.season === season)),
  }));

export const playerRows = (entries, options) =>
  peopleIn(entries)
    .map((person) => ({ person, ...careerOf(person, entries, options) }))
    .filter((career) => career.entries.length > 0)
    .map(({ person, figures }) => ({ playerId: person.id, ...figures }));

export const leadersAmong = (entries, stat, options) =>
  ranked(
    playerRows(entries, options).filter((row) => row[stat] > 0),
    (row) => row[stat],
  );

function partnersOf(person, entries) {
  const partnerIds = entries.flatMap((entry) =>
    resultsOf(entry).flatMap(({ kind, points, side }) =>
      (kind === 'points' ? points : []).flatMap(({ by, scorer, thrower }) => {
        const pair =
          by === side && scorer && thrower ? [scorer, thrower].map(({ profile }) => survivorOf(profile)) : [];
        const counts = pair.includes(person) && pair.every((each) => ownSeats(each, entry).length > 0);
        return counts ? pair.filter((each) => each !== person).map(({ id }) => id) : [];
      }),
    ),
  );
  return distinct(partnerIds).map((playerId) => ({
    playerId,
    total: partnerIds.filter((id) => id === playerId).length,
  }));
}

export async function checkPlayer(read, person, everyEntry, filters) {
  const path = `/players/${person.id}`;
  const { entries, figures } = careerOf(person, everyEntry);
  const figuresIn = (some) => careerOf(person, some).figures;
  const stats = [...SCORING, 'gamesPlayed'];
  await read.page(path, {
    tournaments: figures.tournaments,
    totals: Object.fromEntries(stats.map((stat) => [stat, figures[stat] ?? 0])),
    unknown: stats.filter((stat) => figures[stat] === null),
    pointsPlayed: addUp([figures], POINTS),
    'rates.goals': scoringRateOf(person, entries),
    'finishes.length': entries.filter(placeOf).length,
  });
  await read.table(`${path}/seasons`, {}, bySeason(entries, figuresIn));
  await read.table(
    `${path}/teams`,
    {},
    teamsIn(entries).map((team) => ({ teamId: team.id, ...figuresIn(entriesOf(team, entries)) })),
  );
  await read.table(
    `${path}/tournaments`,
    {},
    entries.map((entry) => ({
      name: entry.name,
      place: placeOf(entry),
      ...addUp([figuresIn([entry])], FIGURES),
    })),
  );
  const log = entries
    .filter(inYears(filters))
    .flatMap((entry) => linesOf(person, entry, { withLive: true }))
    .filter(({ named, game }) => named && atStage(filters)(game))
    .map(({ game, ...line }) => ({
      gameId: game.id,
      pointsFor: game.pointsFor,
      imported: Boolean(game.box),
      ...addUp([line], [...SCORING, ...POINTS]),
    }));
  await read.table(`${path}/games`, filters, log);
  await read.table(`${path}/partners`, {}, partnersOf(person, entries));
}

export const teamSummary = (entries) => ({
  ...recordOf(entries.flatMap(resultsOf)),
  ...addUp(entries.map(teamInEntry), [...SCORING, ...POINTS]),
});
const teamTotals = (entries) => ({
  tournaments: tournamentsIn(entries),
  ...medalsOf(entries),
  ...teamSummary(entries),
});

export async function checkTeam(read, team, everyEntry, { stat, ...filters }) {
  const path = `/teams/${team.id}`;
  const entries = entriesOf(team, everyEntry).filter(({ confirmed }) => confirmed);
  const { formerNames } = await read.page(path, {
    name: team.name,
    ...prefixed('totals', teamTotals(entries)),
  });
  const names = distinct(entries.filter(hasPlayed).map(({ name }) => name)).filter(
    (name) => name !== team.name,
  );
  assert.deepEqual(formerNames.map(({ name }) => name).sort(), names.sort(), `${path}: former names`);

  await read.table(`${path}/seasons`, {}, bySeason(entries, teamTotals));
  await read.table(
    `${path}/tournaments`,
    {},
    entries.map((entry) => ({ name: entry.name, place: placeOf(entry), ...teamSummary([entry]) })),
  );
  for (const entry of entries) {
    const roster = playerRows([entry]).map(({ tournaments, ...row }) => row);
    await read.table(`${path}/tournaments/${entry.tournament.id}`, {}, roster, (reply) => reply.roster);
  }

  const chosen = entries.filter(inYears(filters));
  await read.table(`${path}/leaders`, { stat, ...filters }, leadersAmong(chosen, stat));
  const games = chosen.flatMap(resultsOf).filter(atStage(filters));
  const against = (rival) => games.filter(({ opponent }) => survivorOf(opponent.team) === rival);
  const rivals = teamsIn(games.map(({ opponent }) => opponent));
  await read.table(
    `${path}/opponents`,
    filters,
    rivals.map((rival) => ({ teamId: rival.id, ...recordOf(against(rival)) })),
  );
  const lineOf = (game) => ({
    id: game.id,
    result: game.won ? 'win' : 'loss',
    ...addUp([teamInGame(game)], POINTS),
  });
  await read.table(`${path}/games`, filters, games.map(lineOf), (reply) => reply.games);
  if (rivals[0]) {
    await read.table(
      `${path}/games`,
      { ...filters, opponentId: rivals[0].id },
      against(rivals[0]).map(lineOf),
      (reply) => reply.games,
    );
  }
}

export async function checkTournament(read, { id, entries }, { stat }) {
  const path = `/tournaments/${id}`;
  await read.table(`${path}/leaders`, { stat }, leadersAmong(entries, stat));
  await read.table(
    `${path}/team-stats`,
    {},
    entries.map((entry) => ({ name: entry.name, place: placeOf(entry), ...teamSummary([entry]) })),
  );
}
