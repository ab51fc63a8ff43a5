import { knownTotals, PLAYER_STATS, yearSpan } from './figures.helper';

/** For each scope: the route param and the list that choose its subject, and that subject's two lines. */
export const STORY_SCOPES = {
  career: {
    describe: ({ teams, tournaments }, t) => [
      t('share.tournamentCount', { count: tournaments }),
      teams[0]?.name,
    ],
  },
  tournament: {
    param: 'tournamentId',
    list: 'tournaments',
    describe: (row, t) => [
      row.tournamentName,
      row.place ? t('share.teamPlace', { team: row.name, place: row.place }) : row.name,
    ],
  },
  team: { param: 'teamId', describe: (row) => [row.name, yearSpan(row)] },
  game: {
    param: 'gameId',
    list: 'games',
    describe: (row) => [
      `${row.name} ${row.pointsFor}–${row.pointsAgainst} ${row.opponentName}`,
      row.tournamentName,
    ],
  },
};

/** The career as a row like any other, in which a stat that was never recorded is null. */
export const careerRow = (career) => ({ ...career, ...knownTotals(career) });

/** What a card says, or null with nothing to show. An unknown stat is left off, never shown as zero. */
export function composeStory({ name, scope, row }, t) {
  const stats = PLAYER_STATS.filter((stat) => row?.[stat] != null).map((stat) => ({
    stat,
    value: row[stat],
    label: t(`share.stat.${stat}`, { count: row[stat] }),
  }));
  if (stats.length === 0) return null;
  const [title, subtitle] = STORY_SCOPES[scope].describe(row, t);
  const plays = stats.filter(({ stat }) => stat !== 'gamesPlayed');
  const best = plays.reduce((most, play) => (play.value > most.value ? play : most), stats[0]);
  const note = row.imported ? t('share.imported') : null;
  return { name, kicker: t(`share.kicker.${scope}`), title, subtitle, stats, best, note };
}
