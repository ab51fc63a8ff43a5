import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ListRow, RowGroup, Section } from '..';
import { printFromServer, saveFromServer } from '../../helpers/files.helper';
import { useSave } from '../../hooks/useSave';
import { reportPath } from '../../services/tournament.api';

const ACTIONS = [
  { name: 'print', icon: 'printer-outline', format: 'pdf', deliver: printFromServer },
  { name: 'pdf', icon: 'file-pdf-box', format: 'pdf', deliver: saveFromServer },
  { name: 'csv', icon: 'file-table-outline', format: 'csv', deliver: saveFromServer },
];

export function ReportActions({ tournament }) {
  const { t, i18n } = useTranslation();
  const report = useSave(
    ({ format, deliver }) =>
      deliver(reportPath(tournament.id, format, i18n.language), `${tournament.name}.${format}`),
    { invalidates: [] },
  );

  return (
    <Section title={t('tournament.report.title')}>
      <RowGroup>
        {ACTIONS.map((action) => (
          <ListRow
            key={action.name}
            icon={action.icon}
            title={t(`tournament.report.${action.name}`)}
            right={
              report.isPending && report.variables === action ? <ActivityIndicator size={20} /> : undefined
            }
            onPress={() => !report.isPending && report.mutate(action)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
