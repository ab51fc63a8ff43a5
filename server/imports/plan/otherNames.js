import { maxBy } from 'es-toolkit';
import { areAlike } from '../../curation/similarNames.js';
import { ensure, groupBy } from './collections.js';
import { TEAM_FIELDS, teamNamesOf } from './divisions.js';

const MOST_OFFERED = 6;
const MOST_PAIRS = 10_000;
const GAMES_THAT_TELL = { withOpponents: 2, byScoreAlone: 3 };

/** A team as one source shows it: its name and place, and its `results` as `[opponent, for, against]`. */
const newSide = (name, more) => ({ name, place: null, results: [], ...more });

function addResult(a, b, { scoreA, scoreB }) {
  if (!scoreA && !scoreB) return;
  a.results.push([b, scoreA, scoreB]);
  b.results.push([a, scoreB, scoreA]);
}

function storedSides({ entries, games }) {
  const sides = [...entries.values()].map(({ row, team }) =>
    newSide(row.name, { place: row.place, team, teamId: row.teamId }),
  );
  const byId = new Map(sides.map((side) => [side.teamId, side]));
  for (const { row } of games) {
    if (byId.has(row.teamAId) && byId.has(row.teamBId))
      addResult(byId.get(row.teamAId), byId.get(row.teamBId), row);
  }
  return sides;
}

function sidesIn({ keyOf }, records) {
  const sides = new Map();
  for (const record of records) {
    const [a, b] = teamNamesOf(record).map((name) =>
      ensure(sides, keyOf(name), () => newSide(name, { record })),
    );
    if (record.result) addResult(a, b, record.result);
    a.place ??= record.place ?? null;
  }
  return [...sides.values()];
}

function haveSameResults(stranger, known) {
  const isAmong = (isSame) =>
    stranger.results.filter((own) => known.results.some((other) => isSame(own, other)));
  const sameScore = (own, other) => own[1] === other[1] && own[2] === other[2];
  const sameGames = isAmong((own, other) => own[0].same === other[0] && sameScore(own, other));
  const { length } = stranger.results;
  if (sameGames.length >= Math.min(GAMES_THAT_TELL.withOpponents, Math.max(length, known.results.length, 1)))
    return true;
  return (
    length >= GAMES_THAT_TELL.byScoreAlone &&
    length === known.results.length &&
    isAmong(sameScore).length === length
  );
}

const winsOf = ({ results }) => results.filter(([, own, other]) => own > other).length;
const played = (sides) => sides.some(({ results }) => results.length > 0);

/** Why a stranger could be a known team that the source lacks, and whether that is enough to assume it. */
function likeness(stranger, known, { sides, knownSides, strangers, absent, isSameField }) {
  const isAlone = (among) => among.filter(({ place }) => place === known.place).length === 1;
  const samePlace = Boolean(known.team && known.place) && known.place === stranger.place;
  const evidence = [
    isSameField && areAlike(stranger.name, known.name) && 'name',
    samePlace && 'place',
    haveSameResults(stranger, known) && 'results',
  ].filter(Boolean);
  // Two sources can each name one of two thirds.
  const isOnlyPlace = evidence.length === 1 && samePlace;
  const hasNext = [sides, knownSides].every((among) => among.some(({ place }) => place === known.place + 1));
  const placeTells =
    isAlone(sides) && isAlone(knownSides) && (known.place < 3 || hasNext) && !stranger.namesake;
  const weight = isOnlyPlace && !placeTells ? 0 : evidence.length;
  const lacksGames = (champion, others, best) =>
    champion.place === 1 && champion.results.length === 0 && played(others) && maxBy(others, winsOf) === best;
  if (lacksGames(known, strangers, stranger) || lacksGames(stranger, absent, known)) evidence.push('noGames');
  return { known, evidence, weight };
}

/** The known side that a stranger is taken to be, if any. */
function askAbout({ draft, teams }, division, stranger, field) {
  const ranked = field.absent
    .filter(({ isTaken }) => !isTaken)
    .map((known) => likeness(stranger, known, field))
    .sort((a, b) => b.weight - a.weight || b.evidence.length - a.evidence.length);
  const offered = ranked
    .filter(({ evidence }) => evidence.length > 0 || field.isMostlyKnown)
    .slice(0, MOST_OFFERED);
  if (offered.length === 0) return undefined;

  const [best, next] = offered;
  const hasBetterClaim = (other) =>
    other !== stranger && !other.same && likeness(other, best.known, field).weight >= best.weight;
  const isLikely = best.weight > (next?.weight ?? 0) && !field.strangers.some(hasBetterClaim);
  const refOf = ({ team, name }) => team?.ref ?? teams.keyFor(division.scope, name);
  const key = teams.keyFor(division.scope, stranger.name);
  const itself = stranger.namesake
    ? { value: stranger.namesake.ref, name: stranger.namesake.name }
    : { value: 'new' };
  const choices = offered.map(({ known, evidence }) => ({
    value: refOf(known),
    name: known.name,
    isNew: !known.team,
    evidence,
  }));
  const chosen = draft.doubts.decide({
    key,
    kind: 'team',
    name: stranger.name,
    type: division.row.type,
    at: [stranger.record],
    choices: [...choices, itself],
    usual: draft.doubts.decisions.get(key) ?? (isLikely ? refOf(best.known) : itself.value),
  });
  const found = offered.find(({ known }) => refOf(known) === chosen)?.known;
  if (found?.team && draft.doubts.decisions.has(key) && !stranger.namesake)
    draft.remember(key, found.team.id);
  if (found && !stranger.namesake) teams.assumed.set(key, chosen);
  return found;
}

function compareSource(plan, division, knownSides, records) {
  const { draft, teams } = plan;
  const sides = sidesIn(draft, records);
  const byName = new Map(knownSides.map((side) => [draft.keyOf(side.name), side]));
  const byTeam = new Map(knownSides.map((side) => [side.team, side]));
  for (const side of sides) {
    const named = teams.named(division.scope, side.name);
    side.same = byName.get(draft.keyOf(side.name)) ?? named.map((team) => byTeam.get(team)).find(Boolean);
    [side.namesake] = named;
  }
  const present = new Set(sides.map(({ same }) => same).filter(Boolean));
  const [strangers, absent] = [
    sides.filter(({ same }) => !same),
    knownSides.filter((side) => !present.has(side)),
  ];
  // Two pools of one event share no team, and "Texas" in one is not "Texas State" in the other.
  const isSameField =
    present.size > 0 ||
    (records[0].type !== knownSides[0]?.record?.type && (records[0].type !== 'game' || !played(knownSides)));
  const isMostlyKnown =
    present.size > Math.max(strangers.length, absent.length) && strangers.length === absent.length;
  const field = { sides, knownSides, strangers, absent, isSameField, isMostlyKnown };

  const renamed = new Map();
  for (const side of absent) side.isTaken = false;
  for (const stranger of strangers.length * absent.length <= MOST_PAIRS ? strangers : []) {
    stranger.same = askAbout(plan, division, stranger, field);
    if (!stranger.same) continue;
    stranger.same.isTaken = true;
    renamed.set(draft.keyOf(stranger.name), stranger.same.name);
  }
  for (const record of renamed.size > 0 ? records : []) {
    for (const name of TEAM_FIELDS.filter((each) => record[each]))
      record[name] = renamed.get(draft.keyOf(record[name])) ?? record[name];
    if (record.game?.opponent)
      record.game.opponent = renamed.get(draft.keyOf(record.game.opponent)) ?? record.game.opponent;
  }
  return sides.filter(({ same }) => !same);
}

/**
 * A second source may call a division's teams by other names. Those that it seems to add are compared with those
 * that it seems to lack, by name, place and results, and the records are given the name that came first.
 */
export function unifyOtherNames(plan, records) {
  for (const [division, own] of groupBy(
    records.filter((record) => record.division),
    (record) => record.division,
  )) {
    const sources = [...groupBy(own, ({ table }) => table).values()];
    if (division.entries.size === 0 && sources.length === 1) continue;
    let known = storedSides(division);
    for (const source of sources) known = [...known, ...compareSource(plan, division, known, source)];
  }
}
