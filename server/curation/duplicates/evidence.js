import { nameKey } from '@ultimate-tracker/rules/names';

const WEIGHTS = {
  same_name: 30,
  near_name: 10,
  same_team: 30,
  same_club: 20,
  same_number: 20,
  adjacent_seasons: 10,
  rival_teams: -5,
  same_tournament: -25,
  other_namesakes: -15,
  other_club: -20,
};

const shared = (a, b, field) =>
  a.past.find((one) => one[field] !== null && b.past.some((other) => other[field] === one[field]));

export const metInATournament = (a, b) => Boolean(shared(a, b, 'tournamentId'));
export const gendersDiffer = (a, b) => Boolean(a.gender && b.gender && a.gender !== b.gender);

const inAdjacentSeasons = (a, b) =>
  a.past.some((one) => b.past.some((other) => Math.abs(one.year - other.year) <= 1));

function timingOf(a, b, { areRivals }) {
  if (metInATournament(a, b)) return { kind: 'same_tournament' };
  if (areRivals && shared(a, b, 'year')) return { kind: 'rival_teams' };
  return inAdjacentSeasons(a, b) && { kind: 'adjacent_seasons' };
}

const KINDS = {
  player: {
    evidenceOf(a, b) {
      const [team, club, shirt] = ['teamId', 'clubId', 'number'].map((field) => shared(a, b, field));
      return [
        team && { kind: 'same_team', value: team.teamName },
        club && !team && { kind: 'same_club' },
        shirt && { kind: 'same_number', value: shirt.number },
        timingOf(a, b, { areRivals: !team && !club }),
      ];
    },
    // A name and one more thing in common is how two different people look, too.
    isSure: (has) =>
      has('other_namesakes')
        ? has('same_team') && has('same_number')
        : ['same_team', 'same_club', 'same_number', 'adjacent_seasons'].filter(has).length >= 2,
  },
  team: {
    evidenceOf: (a, b) => [
      a.clubId && b.clubId && { kind: a.clubId === b.clubId ? 'same_club' : 'other_club' },
      timingOf(a, b, { areRivals: false }),
    ],
    isSure: (has) =>
      !has('other_club') && !has('other_namesakes') && (has('same_club') || has('adjacent_seasons')),
  },
};

/**
 * What speaks for and against two records of like names being one. Each has its `past` in published tournaments.
 * `contested` says that the name is known to belong to more than one.
 */
export function weigh(kind, a, b, { contested }) {
  const { evidenceOf, isSure } = KINDS[kind];
  const evidence = [
    { kind: nameKey(a.name) === nameKey(b.name) ? 'same_name' : 'near_name' },
    ...evidenceOf(a, b),
    contested && { kind: 'other_namesakes' },
  ].filter(Boolean);
  const has = (wanted) => evidence.some((item) => item.kind === wanted);
  return {
    evidence,
    score: evidence.reduce((sum, item) => sum + WEIGHTS[item.kind], 0),
    sure: has('same_name') && !has('same_tournament') && isSure(has),
  };
}
