import { rankSpirit, SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills, Table, Text } from '../../components';
import { DivisionPart } from './DivisionPart';
import { figureColumn, linkToTeam, teamColumn } from './tableColumns';

const OVERALL = 'average';
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

function SpiritRanking({ rows }) {
  const { t, i18n } = useTranslation();
  const [measure, setMeasure] = useState(OVERALL);
  const options = [
    { value: OVERALL, label: t('spirit.overall') },
    ...SPIRIT_CATEGORIES.map((value) => ({ value, label: t(`spirit.category.${value}.short`) })),
  ];
  const columns = [
    figureColumn(t, 'rank', { width: 24 }),
    teamColumn(t),
    figureColumn(t, 'sheets', { width: 56 }),
    figureColumn(t, 'average', {
      width: 56,
      strong: true,
      render: (row) => row[measure]?.toLocaleString(i18n.language, TWO_DECIMALS),
    }),
  ];

  return (
    <>
      <Pills options={options} value={measure} onChange={setMeasure} />
      <Table
        columns={columns}
        rows={rankSpirit(rows, measure)}
        keyOf={({ teamId }) => teamId}
        linkOf={linkToTeam}
      />
      <Text variant="caption">{t('spirit.rankingRule')}</Text>
    </>
  );
}

export const SpiritTab = ({ tournament, division }) => (
  <DivisionPart tournament={tournament} division={division} part="spirit">
    {(rows) => <SpiritRanking rows={rows} />}
  </DivisionPart>
);
