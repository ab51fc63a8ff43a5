// The one list of figures. Stored columns, totals, tables and files are all built from these names.

/** What a player is credited with by an event or a box score. */
export const SCORING_STATS = ['goals', 'assists', 'blocks'];
export const PLAYER_STATS = [...SCORING_STATS, 'gamesPlayed'];

/** A hold is a point scored on offence, and a break one scored on defence. The four are known together. */
export const POINT_STATS = ['offencePoints', 'defencePoints', 'holds', 'breaks'];

export const PLAYER_FIGURES = [...PLAYER_STATS, ...POINT_STATS];
/** The figures of one game, which are also those that a team has. */
export const GAME_FIGURES = [...SCORING_STATS, ...POINT_STATS];

export const MEDALS = ['gold', 'silver', 'bronze'];
export const MATCH_RECORD = ['games', 'wins', 'draws', 'losses', 'pointsFor', 'pointsAgainst'];

/** The column of a roster entry that holds each imported total. */
export const IMPORTED_COLUMNS = {
  goals: 'importedGoals',
  assists: 'importedAssists',
  blocks: 'importedBlocks',
  gamesPlayed: 'importedGames',
};

/** The kinds of game that a list of games can be narrowed to. */
export const GAME_STAGES = ['bracket', 'final'];

/** Adds two counts of which either may be unknown. Only two unknowns give an unknown. */
export const addKnown = (a, b) => (a === null ? (b ?? null) : a + (b ?? 0));

/** Each of `figures` added up over the rows that know it. */
export function sumKnown(rows, figures) {
  const sums = {};
  for (const figure of figures) {
    sums[figure] = null;
    for (const row of rows) sums[figure] = addKnown(sums[figure], row[figure]);
  }
  return sums;
}

export const yearOf = (date) => Number(date.slice(0, 4));
