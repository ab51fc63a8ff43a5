import { roundRobinSchema } from '@ultimate-tracker/rules/timetable';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { FormPage, useSchemaForm } from '../../components/form';
import { useFeedback } from '../../context/Feedback.context';
import { missingPairings } from '../../helpers/setupSteps.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { manageApi } from '../../services/manage.api';
import { ForDivision } from './ForDivision';
import { prepareTimetable, timetableDefaults, TimetableFields } from './scheduleFields';

function RoundRobinForm({ tournament, pool, games }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: roundRobinSchema,
    defaultValues: timetableDefaults(tournament),
    prepare: prepareTimetable,
    save: (timetable) => manageApi.scheduleRoundRobin(pool.id, timetable),
    onSaved(reply) {
      notify(t('manage.roundRobin.scheduled', { count: reply.games.length }));
      goBack();
    },
  });
  const count = missingPairings(pool, games);

  return (
    <FormPage
      title={t('manage.roundRobin.title')}
      subtitle={pool.name}
      form={form}
      submitLabel={t('manage.roundRobin.submit', { count })}
    >
      <Text color="muted">{t('manage.roundRobin.intro')}</Text>
      <TimetableFields form={form} tournament={tournament} />
    </FormPage>
  );
}

export default function RoundRobinScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId, poolId } = route.params;
  const schedule = useTournamentQuery(tournamentId, 'schedule');
  return (
    <ForDivision title={t('manage.roundRobin.title')} queries={[schedule]}>
      {(tournament, { pools }, games) => {
        const pool = pools.find(({ id }) => id === poolId);
        return pool && <RoundRobinForm tournament={tournament} pool={pool} games={games} />;
      }}
    </ForDivision>
  );
}
