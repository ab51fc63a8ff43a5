import { organizedRow, organizedTournament } from '../access/rights.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { touchEntries } from './touches.js';
import { limitsOf } from '@ultimate-tracker/rules/format';

export async function createDivision(tx, actor, input) {
  const tournament = await organizedTournament(tx, actor, input.tournamentId);
  const division = await insertRow(tx, 'divisions', { id: newId(), ...input, ...limitsOf(input) });
  const details = { name: division.name };
  await recordChange(tx, actor, { action: 'division.create', subjectId: division.id, tournament, details });
  return division;
}

export async function updateDivision(tx, actor, id, changes) {
  const before = await organizedRow(tx, actor, 'divisions', id);
  const division = await updateRow(tx, 'divisions', id, changes);
  const details = differences(before, division);

  const liveGames = tx
    .selectFrom('games')
    .select('id')
    .where('divisionId', '=', id)
    .where('status', '=', 'live');
  if (details.type && (await liveGames.executeTakeFirst())) {
    throw conflict(
      'game_started',
      'A game is being played under this division’s rules. Change them after it.',
    );
  }
  // A game keeps the caps that it started with.
  await tx
    .updateTable('games')
    .set(limitsOf(division))
    .where('divisionId', '=', id)
    .where('status', '=', 'scheduled')
    .execute();
  touch(tx, 'division', id);
  await touchEntries(tx, { divisionId: id });
  await recordChange(tx, actor, {
    action: 'division.update',
    subjectId: id,
    tournament: before.tournament,
    details,
  });
  return division;
}

export async function deleteDivision(tx, actor, id) {
  const { tournament, name } = await organizedRow(tx, actor, 'divisions', id);
  await tx.deleteFrom('divisions').where('id', '=', id).execute();
  await recordChange(tx, actor, { action: 'division.delete', subjectId: id, tournament, details: { name } });
}
