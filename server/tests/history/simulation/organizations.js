import { entriesOf, inYears, leadersAmong, peopleIn, playerRows, teamsIn } from './subjects.js';
import {
  careerOf,
  distinct,
  hasPlayed,
  leagueRankOf,
  linesOf,
  medalsOf,
  ownSeats,
  placeOf,
  ranked,
  recordOf,
  resultsOf,
  sum,
  tournamentsIn,
} from './truth.js';

const FINISHED = { withLive: false };
const SEASON_POINTS = { 1: 25, 2: 20, 3: 16 };
const RECORDS_SHOWN = 3;

const medalTable = (entries) =>
  ranked(
    teamsIn(entries.filter(placeOf)).map((team) => ({
      teamId: team.id,
      ...medalsOf(entriesOf(team, entries)),
    })),
    ...['gold', 'silver', 'bronze'].map((medal) => (row) => row[medal]),
  );

function seasonTable(entries) {
  const isProvisional = ({ tournament }) => tournament.when === 'running';
  const pointsOf = (entry) => SEASON_POINTS[isProvisional(entry) ? leagueRankOf(entry) : placeOf(entry)] ?? 0;
  const rows = teamsIn(entries.filter(hasPlayed)).map((team) => {
    const own = entriesOf(team, entries);
    const totals = {
      points: sum(own, pointsOf),
      tournaments: tournamentsIn(own),
      provisional: own.some(isProvisional),
    };
    return { teamId: team.id, ...totals, ...medalsOf(own), ...recordOf(own.flatMap(resultsOf)) };
  });
  return ranked(
    rows,
    (row) => row.points,
    (row) => row.wins,
    (row) => row.pointsFor - row.pointsAgainst,
  );
}

function longestRun(entries) {
  const byDate = entries.toSorted((a, b) => (a.tournament.startDate < b.tournament.startDate ? -1 : 1));
  const results = byDate.flatMap(resultsOf).map(({ won }) => (won ? 'W' : ' '));
  return Math.max(
    ...results
      .join('')
      .split(' ')
      .map(({ length }) => length),
  );
}

function records(entries) {
  const pointsIn = ({ goals, assists }) => (goals ?? 0) + (assists ?? 0);
  const perPlayer = (measure) =>
    entries.flatMap((entry) =>
      peopleIn([entry])
        .filter((person) => ownSeats(person, entry).length > 0)
        .map((person) => measure(person, entry)),
    );
  const values = {
    mostTitles: medalTable(entries).map(({ gold }) => gold),
    longestRuns: teamsIn(entries).map((team) => longestRun(entriesOf(team, entries))),
    biggestWins: entries.flatMap(resultsOf).map(({ pointsFor, pointsAgainst }) => pointsFor - pointsAgainst),
    bestGames: perPlayer((person, entry) => Math.max(...linesOf(person, entry, FINISHED).map(pointsIn))),
    bestTournaments: perPlayer((person, entry) => pointsIn(careerOf(person, [entry], FINISHED).figures)),
  };
  return Object.entries(values).flatMap(([record, all]) =>
    all
      .filter((value) => value > 0)
      .sort((a, b) => b - a)
      .slice(0, RECORDS_SHOWN)
      .map((value) => ({ record, value })),
  );
}

async function checkCurrentLeague(read, path, league) {
  const rows = league.entries.map((entry) => {
    const { games, ...record } = recordOf(resultsOf(entry));
    return { name: entry.name, rank: leagueRankOf(entry), played: games, ...record };
  });
  const rowsIn = ({ pools }) => pools.flatMap((pool) => pool.rows);
  await read.table(`${path}/standings`, {}, rows, rowsIn);
  await read.table(`/tournaments/${league.id}/pool-tables`, { divisionId: league.divisionId }, rows, rowsIn);
  const isOpen = ({ kind, live }) => kind === 'unplayed' || live;
  const listed = (games) => games.map(({ id }) => ({ id }));
  await read.table(`${path}/fixtures`, {}, listed(league.games.filter(isOpen)), ({ games }) => games);
  await read.table(
    `${path}/results`,
    {},
    listed(league.games.filter((game) => !isOpen(game))),
    ({ games }) => games,
  );
}

export async function checkHost(read, { id }, everyEntry, { stat, type, ...filters }) {
  const path = `/organizations/${id}`;
  const entries = everyEntry.filter(({ tournament }) => !tournament.isOutsiders);
  const tournaments = distinct(entries.map(({ tournament }) => tournament));
  const { series } = await read.page(path, { 'counts.tournaments': tournaments.length });
  const seasons = distinct(tournaments.map(({ season }) => season));
  const { fromYear, toYear } = filters;
  const cup = { seriesId: series.find(({ name }) => name === 'Cup')?.id };
  const views = [
    {},
    { division: type },
    cup,
    { ...cup, season: seasons[0] },
    { season: seasons.at(-1), division: type },
    { fromYear, toYear },
    { fromYear: 2016 },
    { fromYear: 2019, toYear: 2021, division: type },
    { ...cup, toYear, division: type },
  ];
  const isIn = (view) => (entry) => {
    const { season, type: division, series: name } = entry.tournament;
    return (
      inYears(view)(entry) &&
      (view.season ?? season) === season &&
      (view.division ?? division) === division &&
      (!view.seriesId || name === 'Cup')
    );
  };
  for (const view of views) {
    await read.table(`${path}/medals`, view, medalTable(entries.filter(isIn(view))));
    const leaders = leadersAmong(entries.filter(isIn(view)), stat, FINISHED);
    await read.table(`${path}/leaders`, { ...view, stat }, leaders);
    await read.ranks(`${path}/leaders`, { ...view, stat }, leaders);
  }
  for (const season of seasons)
    await read.table(`${path}/season-table`, { season }, seasonTable(entries.filter(isIn({ season }))));
  for (const years of [{}, { fromYear, toYear }]) {
    const flatten = (reply) =>
      Object.entries(reply).flatMap(([record, rows]) => rows.map((row) => ({ ...row, record })));
    await read.table(
      `${path}/records`,
      { ...years, limit: RECORDS_SHOWN },
      records(entries.filter(inYears(years))),
      flatten,
    );
  }
  const podiums = tournaments.flatMap(({ entries: all }) =>
    all.some(placeOf)
      ? all.filter(placeOf).map((entry) => ({ name: entry.name, place: placeOf(entry) }))
      : [{ name: null, place: null }],
  );
  await read.table(`${path}/tournaments`, {}, podiums, (reply) =>
    reply.tournaments.flatMap(({ podium }) => (podium.length > 0 ? podium : [{}])),
  );

  const running = tournaments.find(({ when }) => when === 'running');
  if (running) await checkCurrentLeague(read, path, running);
}

export async function checkClub(read, { id }, everyEntry, clubTeams) {
  const path = `/organizations/${id}`;
  const entries = everyEntry.filter(({ inClub, confirmed }) => inClub && confirmed);
  await read.page(`${path}/trophies`, { medals: medalsOf(entries) });
  await read.table(
    `${path}/trophies`,
    {},
    entries.filter(placeOf).map((entry) => ({ name: entry.name, place: placeOf(entry) })),
  );
  await read.table(
    `${path}/players`,
    {},
    ranked(
      playerRows(entries, FINISHED).filter((row) => row.tournaments > 0),
      (row) => row.tournaments,
    ),
  );
  const teams = clubTeams.map((team) => ({
    teamId: team.id,
    tournaments: tournamentsIn(entriesOf(team, entries)),
    ...medalsOf(entriesOf(team, entries)),
  }));
  await read.table(`${path}/teams`, {}, teams, (reply) => reply.teams);
}
