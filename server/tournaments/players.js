import { canEditPlayer, mustFind, mustFindSurvivor } from '../access/rights.js';
import { claimPlayer } from '../accounts/users.js';
import { differences, recordChange } from '../audit/record.js';
import { conflict, forbidden } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow, updateRow } from '../storage/queries.js';
import { deleteIdentity } from './teams.js';
import { foldName, initialsOf } from '@ultimate-tracker/rules/names';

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

/** An email that is already registered gives that player, so that one person keeps one career. */
export async function createPlayer(tx, actor, { name, gender, email = null, hidden }) {
  const known = email && (await playerWithEmail(tx, email));
  if (known) return known;

  const id = newId();
  const player = await insertRow(tx, 'players', {
    id,
    canonicalId: id,
    ...playerNames(name, hidden),
    gender,
    email,
    registrarId: actor.userId,
  });
  if (email) await claimPlayer(tx, email);
  await recordPlayerChange(tx, actor, 'create', player);
  return ownerView(player);
}

export async function updatePlayer(tx, actor, id, { name, hidden, gender, email }) {
  const before = await editablePlayer(tx, actor, id);
  if (email !== undefined && email !== before.email) {
    if (before.userId) throw conflict('email_claimed', 'A claimed profile keeps its account’s email.');
    if (email && (await findByEmail(tx, email)))
      throw conflict('email_taken', 'Another player has this email.');
  }
  const names = playerNames(name ?? before.fullName, hidden ?? Boolean(before.hidden));
  const player = await updateRow(tx, 'players', before.id, { ...names, gender, email });
  if (email) await claimPlayer(tx, email);
  await recordPlayerChange(tx, actor, 'update', player, { fields: Object.keys(differences(before, player)) });
  return ownerView(player);
}

export async function deletePlayer(tx, actor, id) {
  const player = await editablePlayer(tx, actor, id);
  await deleteIdentity(tx, 'players', player);
  await recordPlayerChange(tx, actor, 'delete', player);
}
