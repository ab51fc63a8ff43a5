import { useNavigation } from '@react-navigation/native';
import { tournamentInput } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form';
import { useManageQuery } from '../../hooks/useManageQuery';
import { useRecordForm } from '../../hooks/useRecordForm';
import { ForOrganizer } from './ForOrganizer';
import { RemoveButton } from './RemoveButton';
import { TournamentFields, withoutStraySeries } from './TournamentFields';

function EditTournamentForm({ tournament, myOrganizations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, startDate, organizationId, organizationName } = tournament;
  const form = useRecordForm({
    kind: 'tournaments',
    id,
    schema: tournamentInput,
    defaultValues: Object.fromEntries(
      Object.keys(tournamentInput.shape).map((key) => [key, tournament[key]]),
    ),
    prepare: withoutStraySeries,
    // The server drops the series of a tournament that changes organization, unless it is named again.
    alwaysSent: ({ seriesName }) => ({ seriesName }),
  });
  const filedElsewhere = organizationId && !myOrganizations.some((mine) => mine.id === organizationId);

  return (
    <FormPage title={t('manage.tournament.details')} form={form}>
      <TournamentFields
        form={form}
        organizations={filedElsewhere ? [{ id: organizationId, name: organizationName }] : myOrganizations}
        statuses={['live', 'draft', 'finished']}
        yearOnly={!startDate.includes('-')}
      />
      <RemoveButton
        kind="tournaments"
        id={id}
        name={name}
        form={form}
        onRemoved={() => navigation.popTo(SCREEN.Tabs)}
      />
    </FormPage>
  );
}

export default function EditTournamentScreen() {
  const { t } = useTranslation();
  const organizations = useManageQuery('myOrganizations');
  return (
    <ForOrganizer title={t('manage.tournament.details')} queries={[organizations]}>
      {(tournament, mine) => <EditTournamentForm tournament={tournament} myOrganizations={mine} />}
    </ForOrganizer>
  );
}
