import { useNavigation } from '@react-navigation/native';
import { tournamentInput } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { FormPage, useSchemaForm } from '../../components/form';
import { useSession } from '../../context/Session.context';
import { today } from '../../helpers/calendar.helper';
import { likelyTimeZone } from '../../helpers/timeZones.helper';
import { useManageQuery } from '../../hooks/useManageQuery';
import { saveRecord } from '../../services/manage.api';
import { PageOnceLoaded } from '../../components/tournament/PageOnceLoaded';
import { TournamentFields, withoutStraySeries } from './TournamentFields';

// The server falls back on UTC, which would put every game at the wrong hour.
const schema = tournamentInput.safeExtend({ timeZone: tournamentInput.shape.timeZone.unwrap() });

function NewTournamentForm({ organizations, organizationId }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigation = useNavigation();
  const organization = organizations.find(({ id }) => id === organizationId);
  const country = organization?.country ?? user.country ?? '';
  const form = useSchemaForm({
    schema,
    defaultValues: {
      name: '',
      country,
      startDate: today(),
      endDate: today(),
      timeZone: likelyTimeZone(country),
      status: 'live',
      organizationId: organization?.id ?? null,
      season: '',
      seriesName: '',
    },
    prepare: withoutStraySeries,
    save: (values) => saveRecord('tournaments', null, values),
    onSaved: ({ id }) => navigation.replace(SCREEN.ManageTournament, { tournamentId: id }),
  });

  return (
    <FormPage title={t('manage.tournament.new')} form={form} submitLabel={t('manage.tournament.create')}>
      <TournamentFields form={form} organizations={organizations} statuses={['live', 'draft']} />
    </FormPage>
  );
}

export default function NewTournamentScreen({ route }) {
  const { t } = useTranslation();
  const query = useManageQuery('myOrganizations');
  return (
    <PageOnceLoaded title={t('manage.tournament.new')} queries={[query]}>
      {(organizations) => (
        <NewTournamentForm organizations={organizations} organizationId={route.params?.organizationId} />
      )}
    </PageOnceLoaded>
  );
}
