// What really happened, kept apart from the product: who is stronger, who left, and what each sheet said.

export function inventTruth(random) {
  const strength = new Map();
  return {
    /** Game id to `{teamIds, kind, winnerId}`, where the kind is `played`, `forfeit` or `cancel`. */
    sheets: new Map(),
    /** Games whose sheet was copied the wrong way round. */
    miscopied: new Set(),
    withdrawn: new Set(),
    /** Teams that gave up a game or had one called off, or that the organizer left out, so strength says nothing. */
    unlucky: new Set(),
    keptAWrongGame: false,
    addTeam: (teamId) => strength.set(teamId, random.between(1, 1000) * 100 + strength.size),
    teamIds: () => [...strength.keys()],
    strongestOf: (teamIds) => teamIds.reduce((a, b) => (strength.get(a) > strength.get(b) ? a : b)),
  };
}

const sheetsOf = (truth, teamId) =>
  [...truth.sheets.values()].filter(({ teamIds }) => teamIds.includes(teamId));

export const hasPlayed = (truth, teamId) => sheetsOf(truth, teamId).some(({ kind }) => kind === 'played');
export const winsOf = (truth, teamId) =>
  sheetsOf(truth, teamId).filter(({ winnerId }) => winnerId === teamId).length;
