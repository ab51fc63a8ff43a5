import { LAYOUTS, save } from './layouts.js';
import { LANGUAGES } from './words.js';

const sometimes = (random, chance, value) => (random.chance(chance) ? value : undefined);

/** One archivist's habits: a language, a word for each division, and a way to spell each team. */
function archivist(random, history) {
  const words = random.pick(LANGUAGES);
  const divisionNames = Object.fromEntries(
    history.divisions.map((each) => [each, random.pick(words.divisions[each])]),
  );
  const withCity = new Set(random.chance(0.15) ? random.draw(Object.values(history.teams).flat(), 3) : []);
  const isShouted = random.chance(0.2);
  function spell(team, year) {
    const name = withCity.has(team) && !team.since ? `${team.city} ${team.nameIn(year)}` : team.nameIn(year);
    return isShouted ? name.toUpperCase() : name;
  }
  return { random, words, divisionNames, spell };
}

async function sourceOf(
  { random },
  what,
  table,
  { fields, layouts = Object.keys(LAYOUTS), below = [], ...facts },
) {
  const layout = random.pick(layouts);
  const sheets = LAYOUTS[layout](table, random);
  const isOneTable = layout !== 'side by side';
  if (random.chance(0.2) && isOneTable) sheets[0].data.unshift(['Kept by the secretary'], []);
  if (below.length > 0 && isOneTable) sheets.at(-1).data.push([], ...below);
  return { title: `${what} as ${layout}`, fields, sheets, ...facts, ...(await save(sheets, random)) };
}

function placingsSource(writer, history) {
  const { random, words, divisionNames, spell } = writer;
  const hasRenames = Object.values(history.teams)
    .flat()
    .some(({ since }) => since);
  const hasColumn = hasRenames && random.chance(0.5);
  const ordinal = random.pick([String, (place) => `${place}.`, (place) => `${place}º`]);
  const lines = history.contests.flatMap(({ event: { year }, division, places }) =>
    places.map(({ team, place }) => {
      const former = team.since === year ? team.names[0] : '';
      const note =
        former && !hasColumn
          ? ` (${words.was} ${former})`
          : (sometimes(random, 0.08, random.pick([' (2)', '*', '[a]'])) ?? '');
      const cells = [ordinal(place), spell(team, year) + note, ...(hasColumn ? [former] : [])];
      return { labels: [String(year), divisionNames[division]], cells };
    }),
  );
  const header = [words.place, words.team, ...(hasColumn ? [words.formerly] : [])];
  const leaders = history.rosters.slice(0, 2).map(({ player }, index) => [String(index + 1), player.name]);
  return sourceOf(
    writer,
    'placings',
    { labelHeaders: [words.year, words.division], header, lines },
    {
      fields: { tournament: history.name },
      below: sometimes(random, 0.2, [[words.leaders[0]], [words.leaders[1], words.player], ...leaders]),
    },
  );
}

function podiumsSource(writer, history) {
  const { random, words, divisionNames, spell } = writer;
  const lines = history.divisions.flatMap((division) => {
    const own = history.contests.filter((contest) => contest.division === division);
    const line = (year, ...cells) => ({ labels: [divisionNames[division]], cells: [String(year), ...cells] });
    const held = own.map(({ event: { year }, places }) => {
      const namesAt = (place) =>
        places.filter((each) => each.place === place).map(({ team }) => spell(team, year));
      return line(
        year,
        ...[1, 2, 3].map((place) => namesAt(place).join(random.pick([words.and, ', ', ' / ']))),
      );
    });
    return [
      ...held,
      ...(random.chance(0.4) ? [line(own.at(-1).event.year + 1, random.pick(words.notHeld), '', '')] : []),
    ];
  });
  const header = [words.year, words.champion, words.runnerUp, words.thirds];
  return sourceOf(
    writer,
    'podiums',
    { labelHeaders: [words.division], header, lines },
    { fields: { tournament: history.name } },
  );
}

/** Ways to write a game down, as a header and a game's rows of cells. */
function gameStyles({ words }, nameOf) {
  const { marks } = words;
  const sidesOf = (game) =>
    game.isForfeit
      ? [game.teamA, game.teamB].map((team) => (team === game.winner ? 'W' : marks.forfeit))
      : [game.scoreA, game.scoreB].map(String);
  const highFirst = ({ isForfeit, scoreA, scoreB }) =>
    isForfeit ? marks.forfeit : `${Math.max(scoreA, scoreB)}-${Math.min(scoreA, scoreB)}`;
  const fromSide = (game, team, other, sides) => [
    nameOf(team),
    nameOf(other),
    team === game.winner ? marks.win : marks.loss,
    sides.join(':'),
  ];
  return [
    {
      header: [words.home, words.away, words.homeScore, words.awayScore],
      rowsOf: (game) => [[nameOf(game.teamA), nameOf(game.teamB), ...sidesOf(game)]],
    },
    {
      header: [words.home, words.score, words.away],
      rowsOf: (game) => [[nameOf(game.teamA), sidesOf(game).join(' - '), nameOf(game.teamB)]],
    },
    {
      header: [words.home, words.away, words.score, words.winner],
      rowsOf: (game) => [[nameOf(game.teamA), nameOf(game.teamB), highFirst(game), nameOf(game.winner)]],
    },
    {
      header: [words.team, words.opponent, words.result, words.score],
      rowsOf: (game) => [
        fromSide(game, game.teamA, game.teamB, sidesOf(game)),
        fromSide(game, game.teamB, game.teamA, sidesOf(game).reverse()),
      ],
    },
  ];
}

/** `slip` is a game whose loser's score this archivist got wrong. */
function gamesSource(writer, history, event, slip) {
  const { random, words, divisionNames, spell } = writer;
  const style = random.pick(gameStyles(writer, (team) => spell(team, event.year)));
  const isDated = random.chance(0.5);
  const asWritten = (game) =>
    game === slip ? { ...game, [game.loser === game.teamA ? 'scoreA' : 'scoreB']: 1 } : game;
  const stagesAreColumns = random.chance(0.5);
  const lines = history.contests
    .filter((contest) => contest.event === event)
    .flatMap(({ division, games }) =>
      games.flatMap((game) => {
        const [pool, round] = [game.pool ? `${words.pool} ${game.pool}` : '', words.rounds[game.round] ?? ''];
        const day = isDated ? [words.day(game.day.split('-'))] : [];
        return style.rowsOf(asWritten(game)).map((cells) => ({
          labels: [divisionNames[division], ...(stagesAreColumns ? [] : [pool || round])],
          cells: [...day, ...cells, ...(stagesAreColumns ? [game.pool ?? '', round] : [])],
        }));
      }),
    );
  const header = [
    ...(isDated ? [words.date] : []),
    ...style.header,
    ...(stagesAreColumns ? [words.pool, words.round] : []),
  ];
  return sourceOf(
    writer,
    `games of ${event.year}`,
    { labelHeaders: [words.division], header, lines },
    {
      fields: { tournament: history.name, date: String(event.year) },
      layouts: stagesAreColumns ? undefined : ['heading rows', 'tables under each other', 'side by side'],
      hasSlip: Boolean(slip),
    },
  );
}

function playersSource(writer, history, byGame) {
  const { random, words, divisionNames, spell } = writer;
  const hasCodes = !byGame && random.chance(0.15);
  const lines = history.rosters.flatMap(({ player, team, contest: { event }, lines: played, ...totals }) => {
    const name = spell(team, event.year);
    const line = (...figures) => ({
      labels: [String(event.year)],
      cells: [
        ...(hasCodes ? [name.slice(0, 4).toLowerCase().replace(/\W/g, '-'), name] : [name]),
        player.name,
        ...[player.number, ...figures].map(String),
      ],
    });
    if (!byGame) return [line(totals.goals, totals.assists)];
    return played.map(({ game, goals, assists }) => {
      const opponent = spell(game.teamA === team ? game.teamB : game.teamA, event.year);
      return line(goals, assists, opponent, words.rounds[game.round] ?? '');
    });
  });
  if (random.chance(0.3))
    lines.push({
      ...lines.at(-1),
      cells: lines.at(-1).cells.with(hasCodes ? 2 : 1, random.pick(words.nobody)),
    });
  const header = [
    words.team,
    ...(hasCodes ? [words.name] : []),
    words.player,
    words.number,
    words.goals,
    words.assists,
  ];
  return sourceOf(
    writer,
    byGame ? 'game lines' : 'totals',
    { labelHeaders: [words.year], header: byGame ? [...header, words.opponent, words.round] : header, lines },
    {
      fields: { tournament: history.name, division: divisionNames[history.divisions[0]] },
      isByGame: byGame,
    },
  );
}

/** The files that together tell a history, in the order that they reach the federation. */
export async function writeSources(random, history) {
  const writer = () => archivist(random, history);
  const games = [];
  for (const event of history.events) {
    const played = history.contests
      .filter((contest) => contest.event === event)
      .flatMap((contest) => contest.games);
    const slip = sometimes(random, 0.15, random.pick(played.filter(({ isForfeit }) => !isForfeit)));
    games.push(await gamesSource(writer(), history, event));
    if (slip) games.push(await gamesSource(writer(), history, event, slip));
  }
  const placings = await placingsSource(writer(), history);
  const others = [...games, ...(random.chance(0.5) ? [await podiumsSource(writer(), history)] : [])];
  // Only the placings tell of a renaming, and two teams that are already stored are for a merge to join.
  const hasRenames = Object.values(history.teams)
    .flat()
    .some(({ since }) => since);
  const results = hasRenames
    ? [placings, ...random.draw(others, others.length)]
    : random.draw([placings, ...others], others.length + 1);
  return [...results, await playersSource(writer(), history, random.chance(0.4))];
}
