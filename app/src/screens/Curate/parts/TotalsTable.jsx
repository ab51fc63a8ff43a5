import { MEDALS, PLAYER_STATS } from '@ultimate-tracker/rules/figures';
import { useTranslation } from 'react-i18next';
import { Table } from '../../../components';
import { useFigures } from '../../../hooks/useFigures';

const LABELS = {
  player: Object.fromEntries(PLAYER_STATS.map((stat) => [stat, `stats.${stat}`])),
  team: {
    games: 'history.stat.gamesPlayed',
    wins: 'history.meetings.wins',
    ...Object.fromEntries(MEDALS.map((medal) => [medal, `enums.medal.${medal}`])),
  },
};

/** The totals of a merge's or a split's `preview`, with a column for each of its `sides`. */
export function TotalsTable({ kind, label, preview, sides }) {
  const { t } = useTranslation();
  const { whole } = useFigures();
  const rows = Object.entries({ tournaments: 'history.tabs.tournaments', ...LABELS[kind] }).map(
    ([id, key]) => ({ id, label: t(key) }),
  );
  const column = (key) => ({
    key,
    width: 64,
    title: t(`curate.merge.columns.${key}`),
    strong: key === 'result',
    render: ({ id }) => whole(preview[key][id] ?? preview[key].totals[id]),
  });
  return <Table label={label} rows={rows} columns={[{ key: 'label', grow: true }, ...sides.map(column)]} />;
}
