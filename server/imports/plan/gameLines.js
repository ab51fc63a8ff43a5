import { mapValues, pick } from 'es-toolkit';
import { addTo, ensure, groupBy } from './collections.js';
import { entryOf } from './entries.js';
import { settleTotals } from './rosters.js';
import { couldBeOne, shareASlot } from './slots.js';
import { addKnown, SCORING_STATS } from '@ultimate-tracker/rules/figures';
import { compareEvents } from '@ultimate-tracker/rules/order';
import { replay } from '@ultimate-tracker/rules/replay';

/** Gives `gameOf(record)`: the one game of a division that a player's line can be from, if there is one. */
function gameFinder(plan, division) {
  const { draft, teams } = plan;
  const gamesOf = new Map();
  for (const game of division.games)
    for (const id of [game.row.teamAId, game.row.teamBId]) addTo(gamesOf, id, game);
  const idsNamed = (name) => {
    const key = draft.keyOf(name);
    const named = [
      division.spellings.get(key)?.match.team,
      division.entriesByName.get(key)?.team,
      ...teams.named(division.scope, name),
    ];
    return named.flatMap((team) => division.entries.get(team?.id)?.row.teamId ?? []);
  };

  function find({ seat, game: { opponent, label, result }, day, time }) {
    const { teamId } = seat.row;
    const namedInLabel = (label ?? '')
      .split(/ (?:vs?\.?|[-–@]|contra|gegen|contre) |^vs?\.? /i)
      .flatMap(idsNamed);
    const opponents = (opponent ? idsNamed(opponent) : namedInLabel).filter((id) => id !== teamId);
    const meets = ({ row }) => opponents.includes(row.teamAId) || opponents.includes(row.teamBId);
    const slot = plan.slotOf({ round: namedInLabel.length > 0 ? '' : label, day, time });
    const own = (gamesOf.get(teamId) ?? []).filter((game) =>
      opponent || opponents.length > 0 ? meets(game) : shareASlot(game, slot),
    );
    const onTheDay = own.filter((game) => couldBeOne(game, { day, time }));
    const hasScore = (game) => {
      const { scoreA, scoreB } = draft.games.get(game.row)?.verdict ?? game.row;
      const own = game.row.teamAId === teamId ? [scoreA, scoreB] : [scoreB, scoreA];
      return own[0] === result?.scoreA && own[1] === result?.scoreB;
    };
    const narrowed = [
      onTheDay,
      onTheDay.filter((game) => shareASlot(game, slot)),
      result ? onTheDay.filter(hasScore) : [],
    ];
    return narrowed.find(({ length }) => length === 1)?.[0];
  }
  const found = new Map();
  return (record) => {
    const { seat, game, day, time } = record;
    return ensure(
      found,
      [seat.row.teamId, game.opponent, game.label, game.result?.scoreA, game.result?.scoreB, day, time].join(
        '\n',
      ),
      () => find(record),
    );
  };
}

/** Lines that cannot all be put in their games still give each player's totals. */
function addUp(plan, records) {
  plan.draft.warnings.add(records[0], 'summed');
  for (const [seat, own] of groupBy(records, (record) => record.seat)) {
    const sumOf = (stat) => own.reduce((sum, { totals }) => addKnown(sum, totals[stat]), null);
    const totals = { ...mapValues(own[0].totals, (_, stat) => sumOf(stat)), played: own.length };
    if (settleTotals(plan, seat, own[0], totals) === 'same')
      for (const record of own) plan.draft.skipped.add(record, 'already_there');
  }
}

function storedLinesOf({ row, log = [] }) {
  const lines = log.length > 0 ? replay(log.sort(compareEvents), row).boxScore?.lines : [];
  return new Map((lines ?? []).map((line) => [line.playerId, line]));
}

/** The line that a player has once the file is in, or undefined if the file changes nothing. */
function comparedLine({ draft }, game, record, stored) {
  const line = { ...pick(record.seat.row, ['teamId', 'playerId']), ...pick(record.totals, SCORING_STATS) };
  if (!stored) {
    draft.added.gameLines += 1;
    return line;
  }
  const merged = { ...line, ...mapValues(pick(line, SCORING_STATS), (value, stat) => value ?? stored[stat]) };
  const changed = SCORING_STATS.filter((stat) => merged[stat] !== stored[stat]);
  if (changed.length === 0) return draft.skipped.add(record, 'already_there');
  const shown = (source) => changed.map((stat) => source[stat] ?? '–').join(' · ');
  const isWanted =
    changed.every((stat) => stored[stat] === null) ||
    draft.prefersFile({
      key: `${game.row.id}:${line.playerId}`,
      name: `${record.person.name} · ${record.game.opponent || record.game.label}`,
      fields: changed,
      detail: shown(merged),
      stored: shown(stored),
      at: [record],
    });
  return isWanted ? merged : undefined;
}

function attach(plan, game, records) {
  const { draft } = plan;
  const lines = storedLinesOf(game);
  let isChanged = false;
  for (const record of records) {
    const { playerId } = record.seat.row;
    if (game.row.isScoredInApp) draft.skipped.add(record, 'scored_in_app');
    const line = !game.row.isScoredInApp && comparedLine(plan, game, record, lines.get(playerId));
    if (line) lines.set(playerId, line);
    isChanged ||= Boolean(line);
  }
  if (!isChanged) return;
  const fields = { type: 'boxScore', lines: [...lines.values()] };
  if (draft.games.has(game.row)) draft.games.get(game.row).boxScore = fields;
  else draft.appends.push({ gameId: game.row.id, fields });
  draft.touched.add(records[0].division);
}

/** Rows with one player's figures in one game. They join their games, so that a career gets its game log. */
export function planGameLines(plan, records) {
  const lines = records.filter(({ game, seat }) => game && seat);
  for (const [division, own] of groupBy(lines, (record) => record.division)) {
    const gameOf = gameFinder(plan, division);
    const placed = [...groupBy(own, ({ team }) => entryOf(plan, division, team)).values()].filter(
      (ofTeam) => {
        // A player with two lines against one opponent has played a game that the archive lacks.
        const seen = new Map(
          ofTeam.map((record) => [`${record.seat.row.id} ${gameOf(record)?.row.id}`, record]),
        );
        const isPlaced = ofTeam.every(gameOf) && seen.size === ofTeam.length;
        if (!isPlaced) addUp(plan, ofTeam);
        return isPlaced;
      },
    );
    for (const [game, ofGame] of groupBy(placed.flat(), gameOf)) attach(plan, game, ofGame);
  }
}
