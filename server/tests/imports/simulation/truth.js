const NICKNAMES =
  `Otters Herons Badgers Kestrels Puffins Marmots Cóndores Möwen Hérissons Ñandúes Lynxes Bisons
  Wombats Jaguares Füchse Écureuils`.split(/\s+/);
const CITIES = ['Eastmere', 'Northvale', 'Port Alba', 'Río Frío', 'Saint Aubin', 'Südhafen'];
const GIVEN = ['Mira', 'Jory', 'Tobin', 'Inés', 'Renée', 'Jörg', 'Paloma', 'Yusuf', 'Wren', 'Casimir'];
const FAMILY = ['Quill', 'Pellgrave', 'Vask', 'Muñoz', 'Lefèvre', 'Bäcker', 'Okonkwo', 'Strand', 'Dumitru'];
const SERIES = ['Harbour Cup', 'Lantern Classic', 'Copa del Río', 'Winterpokal'];
export const DIVISIONS = ['open', 'women', 'mixed', 'masters'];

function inventTeams(random, division, years) {
  const nicknames = random.draw(NICKNAMES, 8);
  const teams = nicknames.slice(0, 7).map((nickname, index) => ({
    id: `${division} ${index}`,
    division,
    city: random.pick(CITIES),
    names: [nickname],
    nameIn: () => nickname,
  }));
  if (random.chance(0.2)) {
    const [team, since] = [teams[0], years.at(-1)];
    const [former, later] = [team.names[0], nicknames[7]];
    Object.assign(team, { names: [former, later], since, nameIn: (year) => (year < since ? former : later) });
  }
  return teams;
}

function play(random, teamA, teamB, more) {
  const [winner, loser] = random.chance(0.5) ? [teamA, teamB] : [teamB, teamA];
  const isForfeit = Boolean(more.pool) && random.chance(0.04);
  const [high, low] = [random.pick([15, 15, 13]), random.between(2, 12)];
  const [scoreA, scoreB] = isForfeit ? [0, 0] : winner === teamA ? [high, low] : [low, high];
  return { teamA, teamB, scoreA, scoreB, winner, loser, isForfeit, ...more };
}

/** Two pools of three, a final and perhaps a game for third. */
function inventContest(random, event, division, everyTeam) {
  const teams = [everyTeam[0], ...random.draw(everyTeam.slice(1), 5)];
  const pools = { A: random.draw(teams, 3) };
  pools.B = teams.filter((team) => !pools.A.includes(team));
  const games = Object.entries(pools).flatMap(([pool, [a, b, c]]) =>
    [
      [a, b],
      [b, c],
      [c, a],
    ].map((sides) => play(random, ...sides, { pool, day: event.days[0] })),
  );
  const decider = (rank, round) => play(random, pools.A[rank], pools.B[rank], { round, day: event.days[1] });
  const [final, bronze] = [decider(0, 'final'), random.chance(0.5) && decider(1, 'bronze')];
  const thirds = bronze
    ? [
        [bronze.winner, 3],
        [bronze.loser, 4],
      ]
    : [
        [pools.A[1], 3],
        [pools.B[1], 3],
      ];
  const places = [[final.winner, 1], [final.loser, 2], ...thirds, [pools.A[2], 5], [pools.B[2], 5]];
  return {
    event,
    division,
    teams,
    games: [...games, final, ...(bronze ? [bronze] : [])],
    places: places.map(([team, place]) => ({ team, place })),
  };
}

/** Players stay, move between years, and now and then share a name, in one team or in two. */
function inventRosters(random, contests, teams) {
  const names = random.draw(
    GIVEN.flatMap((given) => FAMILY.map((family) => `${given} ${family}`)),
    teams.length * 2,
  );
  const players = names.map((name, id) => ({ id, name, number: id + 1, team: teams[id % teams.length] }));
  if (random.chance(0.3)) players[random.pick([1, teams.length])].name = players[0].name;
  return contests.flatMap((contest, index) => {
    if (index > 0 && random.chance(0.25))
      random.pick(players.slice(2, teams.length)).team = random.pick(teams);
    return players
      .filter(({ team }) => contest.teams.includes(team))
      .map((player) => {
        const games = contest.games.filter(
          (game) => !game.isForfeit && [game.teamA, game.teamB].includes(player.team),
        );
        const lines = games.map((game) => ({
          game,
          goals: random.between(0, 3),
          assists: random.between(0, 3),
        }));
        const sum = (stat) => lines.reduce((total, line) => total + line[stat], 0);
        return { player, team: player.team, contest, lines, goals: sum('goals'), assists: sum('assists') };
      });
  });
}

/** A federation's past, with no thought of how anyone wrote it down. */
export function inventHistory(random) {
  const first = random.between(1995, 2020);
  const years = random.pick([
    [first, first + 1],
    [first, first + 1, first + 2],
    [first, first + 2],
  ]);
  const name = random.pick(SERIES);
  const events = years.map((year) => {
    const day = random.between(13, 27);
    return { name, year, days: [day, day + 1].map((each) => `${year}-06-${each}`) };
  });
  const divisions = random.draw(DIVISIONS, random.between(1, 2));
  const teams = Object.fromEntries(
    divisions.map((division) => [division, inventTeams(random, division, years)]),
  );
  const contests = events.flatMap((event) =>
    divisions.map((division) => inventContest(random, event, division, teams[division])),
  );
  const rostered = contests.filter(({ division }) => division === divisions[0]);
  return {
    name,
    events,
    divisions,
    teams,
    contests,
    rosters: inventRosters(random, rostered, teams[divisions[0]]),
  };
}
