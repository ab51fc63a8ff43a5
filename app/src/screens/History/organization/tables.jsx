import { useTranslation } from 'react-i18next';
import { Table } from '../../../components';
import { dotted } from '../../../helpers/figures.helper';
import { useColumns } from '../parts/columns';
import { TeamCell, useDivisionName } from '../parts/links';

const keyOf = (row) => `${row.teamId} ${row.division}`;

export function MedalTable({ rows }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const divisionName = useDivisionName();
  const team = columns.name(t('history.team.label'), (row) => (
    <TeamCell team={row} detail={divisionName(row.division)} />
  ));
  return (
    <Table
      label={t('history.medals.title')}
      rows={rows}
      keyOf={keyOf}
      columns={[columns.rank, team, ...columns.medals]}
    />
  );
}

export function SeasonTable({ rows }) {
  const { t } = useTranslation();
  const columns = useColumns();
  const divisionName = useDivisionName();
  const team = columns.name(t('history.team.label'), (row) => (
    <TeamCell
      team={row}
      detail={dotted(divisionName(row.division), t('history.count.tournaments', { count: row.tournaments }))}
    />
  ));
  return (
    <Table
      label={t('history.season.table')}
      rows={rows}
      keyOf={keyOf}
      columns={[columns.rank, team, columns.record, columns.count('points', 38, { strong: true })]}
    />
  );
}
