import { roundRobinSchema } from '@ultimate-tracker/rules/timetable';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { FormPage, SwitchField, useSchemaForm } from '../../components/form';
import { useFeedback } from '../../context/Feedback.context';
import { gamesLacking } from '../../helpers/setupSteps.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useTournamentQuery } from '../../hooks/useTournamentQuery';
import { manageApi } from '../../services/manage.api';
import { ForPool } from './ForPool';
import { prepareTimetable, timetableDefaults, TimetableFields } from './scheduleFields';

function RoundRobinForm({ tournament, pool, lacking: { missing, missingWithReturns } }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: roundRobinSchema,
    defaultValues: { ...timetableDefaults(tournament), returns: missing === 0 },
    prepare: (raw) => ({ ...prepareTimetable(raw), legs: raw.returns ? 2 : 1 }),
    save: (timetable) => manageApi.scheduleRoundRobin(pool.id, timetable),
    onSaved({ games, movedIds }) {
      const moved = movedIds.length > 0 && t('manage.roundRobin.moved', { count: movedIds.length });
      notify([t('manage.roundRobin.scheduled', { count: games.length }), moved].filter(Boolean).join('. '));
      goBack();
    },
  });
  const count = useWatch({ control: form.control, name: 'returns' }) ? missingWithReturns : missing;

  return (
    <FormPage
      title={t('manage.roundRobin.title')}
      subtitle={pool.name}
      form={form}
      submitLabel={t('manage.roundRobin.submit', { count })}
    >
      <Text color="muted">{t('manage.roundRobin.intro')}</Text>
      <SwitchField form={form} name="returns" label={t('manage.roundRobin.returns')} />
      <TimetableFields form={form} tournament={tournament} />
    </FormPage>
  );
}

export default function RoundRobinScreen({ route }) {
  const { t } = useTranslation();
  const query = useTournamentQuery(route.params.tournamentId, 'dashboard');
  return (
    <ForPool title={t('manage.roundRobin.title')} queries={[query]}>
      {(found, dashboard) => <RoundRobinForm {...found} lacking={gamesLacking(found.pool, dashboard)} />}
    </ForPool>
  );
}
