import { useTranslation } from 'react-i18next';
import { Medal, Text } from '../../../components';
import { differentialOf, MEDALS, PLAYER_STATS, recordText } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';

const MedalCount = ({ count }) => (
  <Text fontSize={14} tabular weight={count > 0 ? 'semibold' : 'regular'} color={count > 0 ? 'ink' : 'muted'}>
    {count}
  </Text>
);

/** The columns that the history's tables share. Each has a short title and a full one that is spoken. */
export function useColumns() {
  const { t } = useTranslation();
  const { whole, signed, decimal } = useFigures();
  const column = (key, width, render, rest) => ({
    key,
    width,
    render,
    title: t(`history.columns.${key}.short`),
    label: t(`history.columns.${key}.long`),
    ...rest,
  });
  return {
    name: (title, render) => ({ key: 'name', title, grow: true, render }),
    count: (key, width, rest) => column(key, width, (row) => whole(row[key]), rest),
    rank: column('rank', 26),
    record: column('record', 62, recordText),
    differential: column('differential', 46, (row) => signed(differentialOf(row))),

    spirit: column('spirit', 62, (row) => decimal(row.spirit)),
    bestPlace: (render) => column('bestPlace', 52, render),
    stats: PLAYER_STATS.map((stat) => column(stat, 34, (row) => whole(row[stat]))),
    medals: MEDALS.map((medal) => ({
      key: medal,
      width: 32,
      title: <Medal medal={medal} size={20} />,
      render: (row) => <MedalCount count={row[medal]} />,
    })),
  };
}
