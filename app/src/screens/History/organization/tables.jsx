import { useTranslation } from 'react-i18next';
import { DescribedTable } from '../../../components/DescribedTable';
import { useDivisionName } from '../../../components/recordLinks';
import { dotted } from '../../../helpers/figures.helper';
import { ORGANIZATION_TABLES as TABLES } from '@ultimate-tracker/rules/tables/organization';

export function MedalTable({ rows }) {
  const divisionName = useDivisionName();
  return <DescribedTable table={TABLES.medals} rows={rows} detailOf={(row) => divisionName(row.division)} />;
}

export function SeasonTable({ rows }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const detailOf = ({ division, tournaments, provisional }) =>
    dotted(
      divisionName(division),
      provisional
        ? t('history.columns.provisional.long')
        : t('history.count.tournaments', { count: tournaments }),
    );
  return (
    <DescribedTable table={TABLES.seasonTable} rows={rows} rankedBy="points" detailOf={detailOf} withKey />
  );
}
