import { isOrganizer, visibleGame } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, forbidden, Refusal } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { prepared } from '../storage/queries.js';
import { scorekeeperIdsOf } from '../tournaments/scorekeepers.js';
import { touchEntries } from '../tournaments/touches.js';
import { opponentOf } from '@ultimate-tracker/rules/play';
import { SPIRIT_CATEGORIES, spiritTotal, spiritWindow } from '@ultimate-tracker/rules/spirit';

/** The rosters on which a user is a captain, under any of their merged profiles. */
export const selectCaptaincies = (db, userId) =>
  db
    .selectFrom('players as own')
    .innerJoin('players as listed', 'listed.canonicalId', 'own.canonicalId')
    .innerJoin('roster_entries as captaincy', 'captaincy.playerId', 'listed.id')
    .where('own.userId', '=', userId)
    .where('captaincy.captain', '=', 1)
    .where('captaincy.disowned', '=', 0);

const findCaptaincies = prepared((db, $) =>
  selectCaptaincies(db, $.userId).select('teamId').where('tournamentId', '=', $.tournamentId),
);

const findSheets = prepared((db, $) =>
  db.selectFrom('spirit_scores').selectAll().where('gameId', '=', $.id).orderBy('id'),
);

const teamIdsOf = (game) => [game.teamAId, game.teamBId].filter(Boolean);

async function rolesIn(db, actor, game) {
  const { userId } = actor;
  if (!userId) return { captainOf: [], official: false, readsComments: false };
  const captaincies = await findCaptaincies(db, { userId, tournamentId: game.tournamentId });
  const captainOf = teamIdsOf(game).filter((id) => captaincies.some(({ teamId }) => teamId === id));
  const organizes = await isOrganizer(db, actor, game.tournament);
  return {
    captainOf,
    official: organizes || (await scorekeeperIdsOf(db, game.id)).includes(userId),
    readsComments: organizes || captainOf.length > 0,
  };
}

/** Why someone with these roles cannot send a team's sheet now, or null. */
function refusalOfSheet({ game, sheets, roles, now }, fromTeamId) {
  const isCaptain = roles.captainOf.includes(fromTeamId);
  if (!isCaptain && !roles.official) {
    return forbidden('Only this team’s captains and the game’s scorekeepers can send its sheet.');
  }
  const { open, closesAt } = spiritWindow(game, Date.parse(now));
  if (!closesAt) return conflict('game_not_final', 'Spirit is rated once a game has been played to its end.');
  if (!open) return conflict('spirit_closed', 'Spirit sheets close 24 hours after the game.');
  if (!isCaptain && sheets.some((sheet) => sheet.fromTeamId === fromTeamId && sheet.byCaptain)) {
    return conflict('captain_sheet', 'The team’s captain sent this sheet, so only a captain can change it.');
  }
  return null;
}

async function openSpirit(db, actor, gameId) {
  const game = await visibleGame(db, actor, gameId);
  return { game, sheets: await findSheets(db, game), roles: await rolesIn(db, actor, game), now: actor.now };
}

const readsComment = ({ authorId }, actor, roles) =>
  roles.readsComments || (authorId !== null && authorId === actor.userId);

function sheetView(row, actor, roles) {
  const { authorId, comment, byCaptain, ...sheet } = row;
  const unread = roles.official && comment !== '' && { commentHidden: true };
  return {
    ...sheet,
    byCaptain: Boolean(byCaptain),
    ...(readsComment(row, actor, roles) ? { comment } : unread),
  };
}

/** A comment stays, and stays its author's, unless someone who can read it changes it. */
function commentAfter(sent, { comment }, actor, roles) {
  const written = { comment: comment ?? '', authorId: actor.userId };
  if (!sent?.comment) return written;
  if (readsComment(sent, actor, roles))
    return comment === undefined || comment === sent.comment ? {} : written;
  if (comment) throw conflict('comment_hidden', 'This sheet has a comment that you cannot read or replace.');
  return {};
}

export async function spiritOfGame(db, actor, gameId) {
  const spirit = await openSpirit(db, actor, gameId);
  return {
    ...spiritWindow(spirit.game, Date.parse(actor.now)),
    canSubmitFor: teamIdsOf(spirit.game).filter((teamId) => !refusalOfSheet(spirit, teamId)),
    scores: spirit.sheets.map((sheet) => sheetView(sheet, actor, spirit.roles)),
  };
}

export async function submitSheet(tx, actor, gameId, input) {
  const spirit = await openSpirit(tx, actor, gameId);
  const { game, roles } = spirit;
  const { fromTeamId } = input;
  if (!teamIdsOf(game).includes(fromTeamId)) {
    throw new Refusal(400, 'team_not_in_game', 'This team did not play in the game.');
  }
  const refusal = refusalOfSheet(spirit, fromTeamId);
  if (refusal) throw refusal;

  const sent = spirit.sheets.find((sheet) => sheet.fromTeamId === fromTeamId);
  const columns = {
    ...Object.fromEntries(SPIRIT_CATEGORIES.map((name) => [name, input[name]])),
    toTeamId: opponentOf(game, fromTeamId),
    total: spiritTotal(input),
    ...commentAfter(sent, input, actor, roles),
    byCaptain: Number(roles.captainOf.includes(fromTeamId)),
    submittedAt: actor.now,
  };
  const sheet = await tx
    .insertInto('spirit_scores')
    .values({ id: newId(), gameId, fromTeamId, ...columns })
    .onConflict((clash) => clash.columns(['gameId', 'fromTeamId']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  await touchEntries(tx, { divisionId: game.divisionId, teamId: sheet.toTeamId });
  const details = { fromTeamId, total: sheet.total };
  await recordChange(tx, actor, {
    action: 'spirit.submit',
    subjectId: gameId,
    tournament: game.tournament,
    details,
  });
  return sheetView(sheet, actor, roles);
}
