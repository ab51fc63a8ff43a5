import { useTranslation } from 'react-i18next';
import { StatCards } from '../../components';

const COUNTS = [
  'tournaments',
  'teams',
  'players',
  'games',
  'placings',
  'poolRows',
  'rosterEntries',
  'spiritScores',
  'awards',
  'gameLines',
  'clubs',
  'corrections',
];

export function AddedCounts({ added }) {
  const { t } = useTranslation();
  const stats = COUNTS.filter((name) => added[name] > 0).map((name) => ({
    label: t(`import.added.${name}`, { count: added[name] }),
    value: added[name],
  }));
  return stats.length > 0 && <StatCards stats={stats} />;
}
