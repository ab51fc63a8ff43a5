import { newId } from '../../storage/ids.js';
import { startOfDay } from '../values/dates.js';
import { addTo, ensure, groupBy } from './collections.js';
import { entryOf } from './entries.js';
import { settleSpirit } from './placings.js';
import { Meetings, pairKey } from './slots.js';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const NO_MARKS = Object.fromEntries(SPIRIT_CATEGORIES.map((category) => [category, null]));

function addSheet({ draft }, record, game, teamIds) {
  draft.insert('spirit_scores', {
    id: newId(),
    gameId: game.row.id,
    ...teamIds,
    ...(record.marks ?? NO_MARKS),
    total: Math.round(record.total),
    submittedAt: startOfDay(game.day ?? record.tournament.startDate),
  });
  draft.added.spiritScores += 1;
  draft.touched.add(record.division);
}

/** Sheets whose games are not in the archive still give their team its average. */
function averageLooseSheets(plan, entry, records) {
  const spirit = records.reduce((sum, { total }) => sum + total, 0) / records.length;
  const outcome = settleSpirit(plan, entry, { ...records[0], spirit });
  if (outcome === 'filled') plan.notes.spiritWithoutGame += records.length;
  if (outcome === 'same') for (const record of records) plan.draft.skipped.add(record, 'already_there');
}

function compareSheet({ draft }, record, stored) {
  const values = { ...record.marks, total: Math.round(record.total) };
  const outcome = draft.reconcile(
    'spirit_scores',
    stored,
    values,
    record,
    `${record.fromTeam} → ${record.team}`,
  );
  if (outcome === 'same') draft.skipped.add(record, 'already_there');
  else if (outcome !== 'kept') draft.touched.add(record.division);
}

function planDivisionSheets(plan, division, records) {
  const { draft, storedSheets } = plan;
  const gamesOfPair = groupBy(division.games, ({ row }) => pairKey(row.teamAId, row.teamBId));
  const meetingsOfPair = new Map();
  const listed = new Map();
  const loose = new Map();
  const hasGames = new Set();

  for (const record of records) {
    const [entry, fromEntry] = [record.team, record.fromTeam].map((name) => entryOf(plan, division, name));
    const teamIds = { fromTeamId: fromEntry.row.teamId, toTeamId: entry.row.teamId };
    const pair = pairKey(teamIds.fromTeamId, teamIds.toTeamId);
    const meetings = ensure(meetingsOfPair, pair, () => new Meetings(gamesOfPair.get(pair)));
    const sheetKey = (game) => `${game.row.id} ${teamIds.fromTeamId}`;
    const slot = plan.slotOf(record);
    const game = meetings.find(slot, (each) => !listed.has(sheetKey(each))) ?? meetings.find(slot, Boolean);

    if (entry === fromEntry) draft.skipped.add(record, 'same_team', record.team);
    else if (!game) addTo(loose, entry, record);
    else if (listed.has(sheetKey(game)))
      draft.skipped.add(record, 'repeated', listed.get(sheetKey(game)).row);
    else {
      listed.set(sheetKey(game), record);
      hasGames.add(entry);
      const stored = storedSheets.get(sheetKey(game));
      if (stored) compareSheet(plan, record, stored);
      else addSheet(plan, record, game, teamIds);
    }
  }
  for (const [entry, sheets] of loose) {
    if (hasGames.has(entry)) for (const record of sheets) draft.skipped.add(record, 'no_game');
    else averageLooseSheets(plan, entry, sheets);
  }
}

/** Rows in which one team rates another after a game. */
export function planSpiritSheets(plan, records) {
  for (const [division, own] of groupBy(records, (record) => record.division)) {
    planDivisionSheets(plan, division, own);
  }
}
