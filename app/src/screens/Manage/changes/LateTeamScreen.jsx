import { foldName } from '@ultimate-tracker/rules/names';
import { lateTeamSchema } from '@ultimate-tracker/rules/timetable';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, Text } from '../../../components';
import { SelectField, TextField } from '../../../components/form';
import { recordOptions } from '../../../helpers/manageForms.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { useManageQuery } from '../../../hooks/useManageQuery';
import { manageApi } from '../../../services/manage.api';
import { ForPool } from '../ForPool';
import { prepareTimetable, timetableDefaults, TimetableFields } from '../scheduleFields';
import { PreviewedChange, usePreviewedChange } from './PreviewedChange';

/** The division's teams that have no pool, then those that this organizer knows from elsewhere. */
function useTeamsToOffer(tournament, { teams, pools }) {
  const { data: known = [] } = useManageQuery('knownTeams');
  const enteredIds = new Set(tournament.divisions.flatMap((division) => division.teams.map(({ id }) => id)));
  return [
    ...teams.filter(({ id, withdrawn }) => !withdrawn && !pools.some(({ teamIds }) => teamIds.includes(id))),
    ...known.filter(({ id }) => !enteredIds.has(id)),
  ];
}

function LateTeamForm({ tournament, division, pool }) {
  const { t } = useTranslation();
  const offered = useTeamsToOffer(tournament, division);
  const change = usePreviewedChange({
    schema: lateTeamSchema,
    defaultValues: { teamId: null, name: '', ...timetableDefaults(tournament) },
    prepare: (raw) => ({ ...prepareTimetable(raw), name: raw.teamId ? '' : raw.name }),
    send: (input) => manageApi.addLateTeam(pool.id, input),
    done: t('manage.late.done'),
    onDone: useGoBack(),
  });
  const { form } = change;
  const [teamId, name] = useWatch({ control: form.control, name: ['teamId', 'name'] });
  const namesake = !teamId && offered.find((team) => foldName(team.name) === foldName(name));
  const enterNamesake = namesake && {
    label: t('manage.team.enterKnown', namesake),
    onPress: () => form.setValue('teamId', namesake.id),
  };

  return (
    <PreviewedChange
      change={change}
      tournament={tournament}
      title={t('manage.late.title')}
      subtitle={pool.name}
      confirmLabel={t('manage.late.confirm')}
    >
      <Text color="muted">{t('manage.late.intro')}</Text>
      {offered.length > 0 && (
        <SelectField
          form={form}
          name="teamId"
          label={t('manage.late.team')}
          options={[{ value: null, label: t('manage.late.newTeam') }, ...recordOptions(offered)]}
        />
      )}
      {!teamId && <TextField form={form} name="name" label={t('manage.team.name')} autoCapitalize="words" />}
      {namesake && <Callout action={enterNamesake}>{t('manage.team.sameName', namesake)}</Callout>}
      <TimetableFields form={form} tournament={tournament} />
    </PreviewedChange>
  );
}

export default function LateTeamScreen() {
  const { t } = useTranslation();
  return <ForPool title={t('manage.late.title')}>{(found) => <LateTeamForm {...found} />}</ForPool>;
}
