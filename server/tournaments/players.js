import { pickBy } from 'es-toolkit';
import { canEditPlayer, mustFind, mustFindSurvivor } from '../access/rights.js';
import { claimPlayer } from '../accounts/users.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict, forbidden } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { aliasesOf, sharing } from '../storage/sql.js';
import { formerBearersOf, nameMark, rememberNames } from './formerNames.js';
import { creatorFor } from './owners.js';
import { deleteIdentity } from './teams.js';
import { touchEntriesAndTournaments } from './touches.js';
import { foldName, initialsOf, nameKey } from '@ultimate-tracker/rules/names';

/** A player's name columns. The public ones hold nothing but initials while the name is hidden. */
export function playerNames(fullName, hidden = false) {
  const name = hidden ? initialsOf(fullName) : fullName;
  return { fullName, name, sortName: foldName(name), hidden: Number(hidden) };
}

const publicView = ({ id, name, gender }) => ({ id, name, gender });

const ownerView = ({ id, fullName, gender, email, hidden, userId }) => ({
  id,
  name: fullName,
  gender,
  email,
  hidden: Boolean(hidden),
  userId,
});

const findByEmail = (db, email) =>
  db.selectFrom('players').selectAll().where('email', '=', email).executeTakeFirst();

/** The lasting profile behind an email, as the public sees it. */
export async function playerWithEmail(db, email) {
  const player = await findByEmail(db, email);
  return player ? publicView(await mustFind(db, 'players', player.canonicalId)) : null;
}

async function editablePlayer(db, actor, id) {
  const player = await mustFindSurvivor(db, 'players', id);
  if (await canEditPlayer(db, actor, player)) return player;
  throw forbidden('Only the player, or whoever registered them until they sign in, can do this.');
}

export const playerForOwner = async (db, actor, id) => ownerView(await editablePlayer(db, actor, id));

const recordPlayerChange = (tx, actor, verb, player, details) =>
  recordChange(tx, actor, {
    action: `player.${verb}`,
    subjectId: player.id,
    organizationId: player.organizationId,
    details,
  });

/** The roster places of a surviving profile and of those merged into it. */
export const listingsOf = (db, playerId) =>
  db.selectFrom('roster_entries').where('playerId', 'in', aliasesOf(db, 'players', playerId));

/** Call it when a profile's public face or owner changes. */
export async function touchPlayer(tx, playerId) {
  const entries = await listingsOf(tx, playerId)
    .innerJoin('entries', sharing('entries', 'roster_entries', 'tournamentId', 'teamId'))
    .select(['entries.id', 'entries.tournamentId'])
    .execute();
  touchEntriesAndTournaments(tx, entries);
}

export async function hideName(tx, id) {
  const { fullName } = await mustFind(tx, 'players', id);
  await updateRow(tx, 'players', id, playerNames(fullName, true));
  await touchPlayer(tx, id);
}

// Someone who may not read a hidden name learns only whether the initials fit.
async function goesBy(tx, actor, player, name) {
  if (player.hidden && !(await canEditPlayer(tx, actor, player))) return player.name === initialsOf(name);
  if (nameKey(player.fullName) === nameKey(name)) return true;
  return (await formerBearersOf(tx, nameMark(name))).includes(player.id);
}

/** Two children with a parent's email would otherwise become one player. */
async function refuseSharedEmail(tx, actor, known, { name, email }, tournament) {
  const listed = await listingsOf(tx, known.id)
    .select('id')
    .where('tournamentId', '=', tournament.id)
    .executeTakeFirst();
  if (!listed || (await goesBy(tx, actor, await mustFind(tx, 'players', known.id), name))) return;
  throw conflict(
    'shared_email',
    `${email} is already ${known.name}’s. An email belongs to one player, so add ${name} without it.`,
    { email, name, holderName: known.name },
  );
}

/**
 * An email that is already registered gives that player, so that one person keeps one career.
 * A player who is made for a `tournament` belongs to its organization.
 */
export async function createPlayer(tx, actor, { name, gender, email = null, hidden }, tournament) {
  const known = email && (await playerWithEmail(tx, email));
  if (known && tournament) await refuseSharedEmail(tx, actor, known, { name, email }, tournament);
  if (known) return known;

  const id = newId();
  const player = await insertRow(tx, 'players', {
    id,
    canonicalId: id,
    ...playerNames(name, hidden),
    gender,
    email,
    organizationId: tournament?.organizationId,
    registrarId: await creatorFor(tx, actor, tournament?.organizationId),
  });
  if (email) await claimPlayer(tx, email);
  await recordPlayerChange(tx, actor, 'create', player);
  return ownerView(player);
}

/** A person's details go into the audit trail by name of field alone. */
const auditedChange = ({ hidden, fullName, gender, email }) => ({
  fields: Object.keys(pickBy({ name: fullName, gender, email }, Boolean)),
  hidden,
});

export async function updatePlayer(tx, actor, id, { name, hidden, gender, email }) {
  const before = await editablePlayer(tx, actor, id);
  if (email !== undefined && email !== before.email) {
    if (before.userId) throw conflict('email_claimed', 'A claimed profile keeps its account’s email.');
    if (email && (await findByEmail(tx, email)))
      throw conflict('email_taken', 'Another player has this email.');
  }
  const names = playerNames(name ?? before.fullName, hidden ?? Boolean(before.hidden));
  const player = await updateRow(tx, 'players', before.id, { ...names, gender, email });
  const changed = differences(before, player);
  if (changed.name || changed.fullName) await rememberNames(tx, { ...before, email: null });
  if (email) await claimPlayer(tx, email);
  await touchPlayer(tx, player.id);
  await recordPlayerChange(tx, actor, 'update', player, auditedChange(changed));
  return ownerView(player);
}

export async function deletePlayer(tx, actor, id) {
  const player = await editablePlayer(tx, actor, id);
  await deleteIdentity(tx, 'players', player);
  await recordPlayerChange(tx, actor, 'delete', player);
}
