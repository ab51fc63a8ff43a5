import { useNavigation } from '@react-navigation/native';
import { entryChange } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { FormPage, LogoField, SwitchRow, TextField, useSchemaForm } from '../../components/form';
import { editedFields } from '../../helpers/manageForms.helper';
import { isOver } from '../../helpers/timetable.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useManageQuery } from '../../hooks/useManageQuery';
import { saveRecord } from '../../services/manage.api';
import { ForTeam } from './ForTeam';
import { RemoveButton } from './RemoveButton';

function EntryForm({ tournament, team, profile }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const [lasting, setLasting] = useState(profile.canEdit && !isOver(tournament));
  const form = useSchemaForm({
    schema: entryChange,
    defaultValues: { name: team.name, logoUrl: team.logoUrl },
    async save(values) {
      const changes = editedFields(team, values);
      if (lasting) await saveRecord('teams', profile.id, changes);
      return saveRecord('entries', team.entryId, changes);
    },
    done: t('common.saved'),
    onSaved: goBack,
  });

  return (
    <FormPage title={t('manage.team.edit')} form={form}>
      <TextField form={form} name="name" label={t('manage.team.name')} autoCapitalize="words" />
      <LogoField form={form} name="logoUrl" label={t('manage.team.logo')} />
      {profile.canEdit ? (
        <SwitchRow
          label={t('manage.team.lasting')}
          hint={t('manage.team.lastingHint')}
          value={lasting}
          onChange={setLasting}
        />
      ) : (
        <Text variant="caption">{t('manage.team.hereOnly')}</Text>
      )}
      <RemoveButton
        kind="entries"
        id={team.entryId}
        name={team.name}
        form={form}
        onRemoved={() =>
          navigation.popTo(SCREEN.ManageTournament, { tournamentId: tournament.id, tab: 'setup' })
        }
      />
    </FormPage>
  );
}

export default function EditEntryScreen({ route }) {
  const { t } = useTranslation();
  const query = useManageQuery('teamProfile', route.params.teamId);
  return (
    <ForTeam title={t('manage.team.edit')} queries={[query]}>
      {(entered, profile) => <EntryForm {...entered} profile={profile} />}
    </ForTeam>
  );
}
