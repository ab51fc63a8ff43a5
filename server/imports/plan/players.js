import { isErased } from '../../access/erased.js';
import { SimilarNames } from '../../curation/similarNames.js';
import { newId } from '../../storage/ids.js';
import { playerNames } from '../../tournaments/players.js';
import { addTo, ensure } from './collections.js';

const MOST_SUGGESTED = 4;
const MOST_NAMESAKES_COMPARED = 200;
/** Stands in for the team of someone whose row names none. */
export const NO_TEAM = { id: 'none', ref: 'none', name: null, clubId: null };

const agree = (a, b) => !a || !b || a === b;
const fitting = (players = [], person) =>
  players
    .slice(-MOST_NAMESAKES_COMPARED)
    .filter((player) => agree(player.email, person.email) && agree(player.gender, person.gender));
const asChoice = ({ ref, name, teams, numbers, isNew }) => ({
  value: ref,
  name,
  team: teams.at(-1)?.name,
  number: numbers.at(-1),
  isNew,
});
const wore = (number) => (player) => number != null && player.numbers.includes(number);

/**
 * The people whom the organization knows, by email and by name, each with the `teams` that they played for and the
 * shirt `numbers` that they wore.
 */
export class Players {
  /** The players whom the file names, each with the first team and spelling that it has for them. */
  matches = new Map();
  #byId = new Map();
  #byEmail = new Map();
  #byName = new Map();
  #similarInTeam = new Map();

  constructor(draft) {
    this.draft = draft;
  }

  get knowsAnyone() {
    return this.#byId.size > 0;
  }

  /** Takes in a stored row that has a player joined to it, and gives that player. */
  know(row, team) {
    const { player_id: id, player_name: name, player_gender: gender, player_email: email } = row;
    const player = ensure(this.#byId, id, () => ({
      id,
      ref: id,
      name,
      gender,
      email,
      teams: [],
      numbers: [],
      isNew: false,
    }));
    if (row.email) this.#byEmail.set(row.email, player);
    if (team) this.#join(player, team, row.number);
    if (team && !isErased({ id, sortName: row.player_sortName })) this.#index(player, team, row.fullName);
    return player;
  }

  /** Lets a name or email that a known player no longer shows lead to them. */
  knowFormerly(id, { name, email }) {
    const player = this.#byId.get(id);
    if (player && email && !this.#byEmail.has(email)) this.#byEmail.set(email, player);
    if (player && name) this.#index(player, NO_TEAM, name);
  }

  named(name) {
    return this.#byName.get(this.draft.keyOf(name))?.slice(-MOST_NAMESAKES_COMPARED) ?? [];
  }

  #join(player, team, number) {
    if (team !== NO_TEAM && !player.teams.includes(team)) player.teams.push(team);
    if (number != null && !player.numbers.includes(number)) player.numbers.push(number);
  }

  #index(player, team, name) {
    if (!this.named(name).includes(player)) addTo(this.#byName, this.draft.keyOf(name), player);
    if (team === NO_TEAM || player.listedIn === team) return;
    player.listedIn = team;
    ensure(this.#similarInTeam, team, () => new SimilarNames()).add(name, player);
  }

  #create(ref, { name, gender, email }) {
    const id = newId();
    const { id: organizationId } = this.draft.organization;
    const taken = this.#byEmail.has(email) ? null : email;
    this.draft.insert('players', {
      id,
      canonicalId: id,
      ...playerNames(name),
      gender,
      email: taken,
      organizationId,
    });
    this.draft.added.players += 1;
    return { id, ref, name, gender, email, teams: [], numbers: [], isNew: true };
  }

  /** How surely a row's player is known, from 0. Sure rows go first, so that a namesake cannot take their player. */
  doubtfulness({ person, number }, team) {
    if (this.#byEmail.has(person.email)) return 0;
    const namesakes = this.named(person.name);
    const teammates = namesakes.filter(({ teams }) => teams.includes(team));
    return [teammates.some(wore(number)), teammates.length > 0, namesakes.some(wore(number)), true].indexOf(
      true,
    );
  }

  /** The key by which the admin points a name in a team at someone else. */
  keyFor(team, { name }) {
    return `player:${team.ref}:${this.draft.keyOf(name)}`;
  }

  #ask(key, record, team, candidates, usual) {
    const offered = [...new Set([usual, ...candidates].filter(Boolean))].slice(0, MOST_SUGGESTED);
    const chosen = this.draft.doubts.decide({
      key,
      kind: 'player',
      nameKey: this.keyFor(team, record.person),
      name: record.person.name,
      team: team.name,
      at: [record],
      choices: [...offered.map(asChoice), { value: 'new' }],
      usual: usual?.ref ?? 'new',
    });
    return offered.find(({ ref }) => ref === chosen);
  }

  /** One name on another team is the same player by default. A near spelling, or one of several, is not. */
  #findElsewhere(ref, record, team, namesakes, seats) {
    const { person, number } = record;
    const aliasKey = `player ${team.id} ${this.draft.keyOf(person.name)}`;
    const remembered = this.#byId.get(this.draft.recall(aliasKey));
    if (remembered && seats.isFree(remembered)) return remembered;

    const free = namesakes.filter((player) => !seats.isInTournament(player));
    const clubmates = free.filter(
      ({ teams }) => team.clubId && teams.some(({ clubId }) => clubId === team.clubId),
    );
    if (clubmates.length === 1) return clubmates[0];
    const similar = fitting(this.#similarInTeam.get(team)?.like(person.name), person);
    const candidates = [...namesakes, ...similar].filter(
      (player) => !seats.isListed(player) && seats.isFree(player),
    );
    if (candidates.length === 0) return undefined;
    const likely = [free, free.filter(wore(number))].find(({ length }) => length === 1);
    const player = this.#ask(ref, record, team, candidates, likely?.[0]);
    if (player && !namesakes.includes(player)) this.draft.remember(aliasKey, player.id);
    return player;
  }

  #find(ref, record, team, namesakes, seats) {
    const inTeam = (player) => (team === NO_TEAM ? player.teams.length === 0 : player.teams.includes(team));
    const teammates = namesakes.filter((player) => inTeam(player) && seats.isFree(player));
    const narrowed = [
      teammates.filter(seats.wearsIt),
      teammates.filter(wore(record.number)),
      teammates.filter(seats.isOnRoster),
      teammates,
    ];
    const [first, second] = narrowed.find(({ length }) => length > 0) ?? [];
    if (!first) return this.#findElsewhere(ref, record, team, namesakes, seats);
    return second ? this.#ask(`${ref}:${record.table}:${record.row}`, record, team, teammates, first) : first;
  }

  /**
   * The player that a row means. `seats` says of a player whether they are in this tournament (`isInTournament`),
   * on this roster (`isOnRoster`), there with this number (`wearsIt`), put there by this file (`isListed`), and
   * not ruled out by another team or number (`isFree`).
   */
  match(record, team, seats) {
    const { person, number } = record;
    const key = this.keyFor(team, person);
    const namesakes = this.named(person.name);
    const ref = `${key}:${namesakes.filter(({ teams }) => teams.includes(team)).length}`;
    const wanted = this.draft.doubts.decisions.get(key);
    const pointed = this.#byId.get(wanted);
    if (pointed) this.draft.remember(`player ${team.id} ${this.draft.keyOf(person.name)}`, pointed.id);
    const known = fitting(namesakes, person).filter(
      (player) =>
        wanted !== 'new' || seats.isOnRoster(player) || (player.isNew && player.teams.includes(team)),
    );
    const player =
      pointed ??
      this.#byEmail.get(person.email) ??
      this.#find(ref, record, team, known, seats) ??
      this.#create(ref, person);
    if (person.email && !this.#byEmail.has(person.email)) this.#byEmail.set(person.email, player);
    this.#join(player, team, number);
    this.#index(player, team, person.name);
    if (!this.matches.has(player)) this.matches.set(player, { team, written: person.name });
    return player;
  }
}
