// A plain count of the true history, from the manual's definitions. It imports nothing of the product.

export const SCORING = ['goals', 'assists', 'blocks'];
export const POINTS = ['offencePoints', 'defencePoints', 'holds', 'breaks'];
export const FIGURES = [...SCORING, 'gamesPlayed', ...POINTS];

export const survivorOf = (record) => (record.into ? survivorOf(record.into) : record);
export const distinct = (items) => [...new Set(items)];
export const count = (items, test) => items.filter(test).length;
export const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

/** Sums in which a figure that nobody recorded stays null. */
export const addUp = (rows, figures) =>
  Object.fromEntries(
    figures.map((figure) => {
      const known = rows.filter((row) => row[figure] != null);
      return [figure, known.length > 0 ? sum(known, (row) => row[figure]) : null];
    }),
  );

export const hasPlayed = (entry) => entry.tournament.when !== 'upcoming';
export const tournamentsIn = (entries) =>
  distinct(entries.filter(hasPlayed).map(({ tournament }) => tournament)).length;

/** An entry's games from its own side, in the order played. The first side is the one that forfeits. */
export function gamesOf(entry) {
  const begun = entry.tournament.games.filter(
    ({ sides, kind }) => sides.includes(entry) && kind !== 'unplayed',
  );
  return begun.map((game) => {
    const side = game.sides.indexOf(entry);
    const [pointsFor, pointsAgainst] = game.score ? [game.score[side], game.score[1 - side]] : [0, 0];
    const won = game.score ? pointsFor > pointsAgainst : side === 1;
    return { ...game, entry, side, opponent: game.sides[1 - side], pointsFor, pointsAgainst, won };
  });
}

export const resultsOf = (entry) => gamesOf(entry).filter(({ live }) => !live);

export const recordOf = (games) => ({
  games: games.length,
  wins: count(games, ({ won }) => won),
  losses: count(games, ({ won }) => !won),
  pointsFor: sum(games, ({ pointsFor }) => pointsFor),
  pointsAgainst: sum(games, ({ pointsAgainst }) => pointsAgainst),
});

/** How many of these entries finish ahead: by wins, wins among the tied, differential, then points scored. */
function countAhead(entry, tied) {
  const among = (each) => resultsOf(each).filter(({ opponent }) => tied.includes(opponent));
  const haveMet = tied.every(
    (each) => distinct(among(each).map(({ opponent }) => opponent)).length === tied.length - 1,
  );
  const whole = (each) => recordOf(resultsOf(each));
  const measure = [
    (each) => whole(each).wins,
    (each) => (haveMet ? recordOf(among(each)).wins : 0),
    (each) => whole(each).pointsFor - whole(each).pointsAgainst,
    (each) => whole(each).pointsFor,
  ].find((each) => distinct(tied.map(each)).length > 1);
  if (!measure) return 0;
  const level = tied.filter((other) => measure(other) === measure(entry));
  return count(tied, (other) => measure(other) > measure(entry)) + countAhead(entry, level);
}

export const leagueRankOf = (entry) => 1 + countAhead(entry, entry.tournament.entries);

export function placeOf(entry) {
  const { isLeague, when } = entry.tournament;
  return isLeague && when === 'past' ? leagueRankOf(entry) : (entry.place ?? null);
}

export const medalsOf = (entries) => ({
  gold: count(entries, (entry) => placeOf(entry) === 1),
  silver: count(entries, (entry) => placeOf(entry) === 2),
  bronze: count(entries, (entry) => placeOf(entry) === 3),
});

function pointsPlayed({ side, pullKept, live }, points) {
  if (!pullKept || live) return {};
  return {
    offencePoints: count(points, ({ offence }) => offence === side),
    defencePoints: count(points, ({ offence }) => offence !== side),
    holds: count(points, ({ offence, by }) => offence === side && by === side),
    breaks: count(points, ({ offence, by }) => offence !== side && by === side),
  };
}

/** What the scoresheet of one side says of the seats that pass `isMeant`, and whether it `names` any of them. */
function sheetOf(game, isMeant) {
  const { side, points } = game;
  const is = (seat) => Boolean(seat) && isMeant(seat);
  const onLine = points.filter(({ lines, isLined }) => isLined[side] && lines[side].some(is));
  const credits = {
    goals: count(points, ({ by, scorer }) => by === side && is(scorer)),
    assists: count(points, ({ by, thrower }) => by === side && is(thrower)),
    blocks: count(points, ({ block }) => block && block.side === side && is(block.seat)),
  };
  return { credits, onLine, names: onLine.length > 0 || Object.values(credits).some(Boolean) };
}

const namesAnyone = (game) => game.kind === 'points' && sheetOf(game, () => true).names;
const boxOf = (game) => (game.side === 0 && game.box) || [];

export function teamInGame(game) {
  if (boxOf(game).length > 0) return { ...addUp(game.box, SCORING), goals: game.pointsFor };
  if (game.kind !== 'points') return {};
  const blocks = count(game.points, ({ block }) => block && block.side === game.side);
  const details = namesAnyone(game)
    ? { assists: sheetOf(game, () => true).credits.assists, blocks }
    : { blocks: blocks || null };
  return { goals: game.pointsFor, ...details, ...pointsPlayed(game, game.points) };
}

export const teamInEntry = (entry) =>
  addUp(
    [...gamesOf(entry).map(teamInGame), ...entry.seats.map(({ totals }) => totals ?? {})],
    [...SCORING, ...POINTS],
  );

/** A person's figures in one game. `named` says whether it belongs in her game log. */
export function personInGame(person, game) {
  const isHers = (seat) => survivorOf(seat.profile) === person;
  const boxed = boxOf(game).filter(({ seat }) => isHers(seat));
  if (boxed.length > 0) return { game, ...addUp(boxed, SCORING), gamesPlayed: 1, named: true };
  if (!namesAnyone(game)) return { game };
  const { credits, onLine, names } = sheetOf(game, isHers);
  // A game in progress says nothing yet of those whom it has not named.
  if (game.live && !names) return { game };
  const hasLines = game.linesKept[game.side] && (!game.live || onLine.length > 0);
  return {
    game,
    ...credits,
    named: names,
    ...(hasLines && { gamesPlayed: Number(onLine.length > 0) }),
    ...(5 * count(game.points, ({ isLined }) => isLined[game.side]) >= 4 * game.points.length &&
      pointsPlayed(game, onLine)),
  };
}

export const ownSeats = (person, entry) =>
  entry.seats.filter((seat) => seat.listed && !seat.disowned && survivorOf(seat.profile) === person);

/** Her lines in an entry. One who played for both sides of a game has it counted with the side entered first. */
export function linesOf(person, entry, { withLive }) {
  return (withLive ? gamesOf(entry) : resultsOf(entry)).map((game) => {
    const line = personInGame(person, game);
    const { entries } = entry.tournament;
    const isSecond = game.live ? game.side === 1 : entries.indexOf(entry) > entries.indexOf(game.opponent);
    const other = gamesOf(game.opponent).find(({ id }) => id === game.id);
    const countedThere =
      isSecond && ownSeats(person, game.opponent).length > 0 && personInGame(person, other).gamesPlayed;
    return line.gamesPlayed && countedThere ? { ...line, gamesPlayed: 0, twice: true } : line;
  });
}

/** A person's figures over some entries, with the `entries` of those that are hers. */
export function careerOf(person, allEntries, options = { withLive: true }) {
  const entries = allEntries.filter((entry) => ownSeats(person, entry).length > 0);
  const rows = entries.flatMap((entry) => [
    ...linesOf(person, entry, options),
    ...ownSeats(person, entry).map(({ totals }) => totals ?? {}),
  ]);
  return { entries, figures: { tournaments: tournamentsIn(entries), ...addUp(rows, FIGURES) } };
}

/** Goals a game, over the entries in which every game that gave her figures also has its lines. */
export function scoringRateOf(person, entries) {
  const rated = entries.filter((entry) => {
    const lines = linesOf(person, entry, { withLive: false });
    const hasEveryLine = lines.every(({ game }) => game.kind !== 'points' || game.linesKept[game.side]);
    const isCreditedOffLine = lines.some(({ named, gamesPlayed, twice }) => named && !gamesPlayed && !twice);
    const mixesSources =
      lines.some(({ game }) => namesAnyone(game)) && lines.some(({ game, named }) => named && game.box);
    return (
      hasEveryLine &&
      !isCreditedOffLine &&
      !mixesSources &&
      careerOf(person, [entry], { withLive: false }).figures.gamesPlayed > 0
    );
  });
  const { goals, gamesPlayed } = careerOf(person, rated, { withLive: false }).figures;
  return gamesPlayed ? goals / gamesPlayed : null;
}

/** Adds to each row its rank by `measures`, which equal rows share. */
export function ranked(rows, ...measures) {
  const beats = (a, b) => {
    const first = measures.find((measure) => measure(a) !== measure(b));
    return Boolean(first) && first(a) > first(b);
  };
  return rows.map((row) => ({ ...row, rank: 1 + count(rows, (other) => beats(other, row)) }));
}
