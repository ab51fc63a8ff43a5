import { organizedTournament } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict } from '../http/errors.js';
import { updateRow } from '../storage/queries.js';
import { movedColumns } from '../tournaments/gameMoves.js';
import { isPastLastDay } from '../tournaments/lastDay.js';
import { touchResults } from '../tournaments/touches.js';
import { daysBetween } from '../tournaments/venueTime.js';
import { watchEffects } from './effects.js';
import { foldName } from '@ultimate-tracker/rules/names';

async function gamesToMove(tx, tournamentId, { day, fromTime, laterDays, field }) {
  const games = await tx
    .selectFrom('games')
    .select(['id', 'day', 'time', 'startTime', 'field'])
    .where('tournamentId', '=', tournamentId)
    .where('status', '=', 'scheduled')
    .where('day', laterDays ? '>=' : '=', day)
    .execute();
  return games
    .filter((game) => !fromTime || game.day > day || game.time >= fromTime)
    .filter((game) => !field || foldName(game.field ?? '') === foldName(field));
}

/** A tournament with games still to play is not past its last day. */
async function extendTo(tx, actor, tournament, endDate) {
  const pastLastDay = Number(isPastLastDay({ ...tournament, endDate }, actor.now));
  await updateRow(tx, 'tournaments', tournament.id, { endDate, pastLastDay });
  await touchResults(tx, tournament.id);
}

/** Moves the unplayed games of a day, from a time or on a field, by minutes or to another day or field. */
export async function delayGames(tx, actor, tournamentId, input) {
  const tournament = await organizedTournament(tx, actor, tournamentId);
  const games = await gamesToMove(tx, tournamentId, input);
  if (games.length === 0) throw conflict('nothing_to_move', 'No unplayed game is at that time and place.');
  const readEffects = await watchEffects(tx, tournamentId);

  const { day, toDay = day, minutes = 0, toField } = input;
  const shift = { days: daysBetween(day, toDay), minutes };
  let lastDay = tournament.endDate;
  for (const game of games) {
    const columns = movedColumns(game, shift, tournament.timeZone);
    await updateRow(tx, 'games', game.id, { ...columns, field: toField });
    if (columns.day?.slice(0, tournament.endDate.length) > lastDay) lastDay = columns.day;
  }
  const newLastDay = lastDay === tournament.endDate ? null : lastDay;
  if (newLastDay) await extendTo(tx, actor, tournament, newLastDay);

  const details = { games: games.length };
  await recordChange(tx, actor, { action: 'tournament.delay', subjectId: tournamentId, tournament, details });
  return async () => ({ ...(await readEffects()), newLastDay });
}
