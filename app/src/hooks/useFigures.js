import { useTranslation } from 'react-i18next';
import { figuresIn, PLAYER_STATS, UNKNOWN } from '../helpers/figures.helper';
import { useDates } from './useDates';

// Every cell of every table formats a number, and building a formatter is the slow part.
const byLanguage = new Map();

const NO_BREAK_SPACE = '\u00A0';

export function useFigures() {
  const { t, i18n } = useTranslation();
  const { date } = useDates();
  if (!byLanguage.has(i18n.language)) byLanguage.set(i18n.language, figuresIn(i18n.language));
  const numbers = byLanguage.get(i18n.language);
  return {
    ...numbers,
    t,
    date,
    place: (place) => (place == null ? UNKNOWN : t('history.place', { count: place, ordinal: true })),
    /** "Held 6 of 8 · Broke 2 of 7", or nothing where points were not recorded. */
    pointsPhrase: (row) =>
      row.offencePoints == null ? null : t('history.figures.summary', { replace: row }),
    /** "12 goals" for each of `stats` that the row knows. */
    statPhrases: (row, stats = PLAYER_STATS) =>
      stats
        .filter((stat) => row[stat] != null)
        .map((stat) => t(`history.count.${stat}`, { count: row[stat] }).replace(' ', NO_BREAK_SPACE)),
  };
}
