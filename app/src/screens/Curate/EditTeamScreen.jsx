import { teamChange } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, TeamLogo } from '../../components';
import { FormPage, SelectField, useSchemaForm } from '../../components/form';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useGoBack } from '../../hooks/useGoBack';
import { useEveryRow } from '../../hooks/useSourceQuery';
import { changeTeam, deleteTeam } from '../../services/curate.api';
import { myOrganizations, teamSources } from '../../services/history.api';
import { Editable } from './parts/Editable';
import { IdentityFields } from './parts/IdentityFields';
import { MergeSection } from './parts/merges';

function ClubField({ form, current }) {
  const { t } = useTranslation();
  const mine = useEveryRow(myOrganizations).filter(({ id, kind }) => kind === 'club' && id !== current?.id);
  const clubs = [current, ...mine].filter(Boolean);
  const options = [
    { value: null, label: t('curate.team.noClub') },
    ...clubs.map((club) => ({ value: club.id, label: club.name, left: <TeamLogo team={club} size={24} /> })),
  ];
  return (
    <SelectField
      form={form}
      name="clubId"
      label={t('enums.organizationKind.club')}
      hint={t('curate.team.clubHint')}
      options={options}
    />
  );
}

function TeamForm({ team, title, navigation }) {
  const { t } = useTranslation();

  const { id, name, country, logoUrl, club } = team;
  const form = useSchemaForm({
    schema: teamChange.required({ name: true }),
    defaultValues: { name, country, logoUrl, clubId: club?.id ?? null },
    save: (values) => changeTeam(id, values),
    done: t('common.saved'),
    onSaved: useGoBack(),
  });
  const remove = useConfirmedSave(
    () => deleteTeam(id),
    {
      title: t('curate.deleteTitle', { name }),
      message: t('curate.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    // The team's own page may lie under this one, and is gone too.
    { onSuccess: () => navigation.pop(navigation.getState().routes.at(-2).name === SCREEN.Team ? 2 : 1) },
  );
  return (
    <FormPage title={title} subtitle={name} form={form}>
      <IdentityFields form={form} nameHint={t('curate.team.renameHint')} />
      <ClubField form={form} current={club} />
      <RowGroup>
        <ListRow
          icon="hand-extended-outline"
          title={t('curate.handOver.title')}
          to={SCREEN.HandOver}
          params={{ kind: 'team', id }}
        />
      </RowGroup>
      <MergeSection kind="team" subject={team} />
      {team.totals.tournaments === 0 && (
        <Button kind="danger" icon="trash-can-outline" {...remove}>
          {t('curate.team.delete')}
        </Button>
      )}
    </FormPage>
  );
}

export default function EditTeamScreen({ route, navigation }) {
  const { t } = useTranslation();
  const title = t('curate.team.edit');
  return (
    <Editable source={teamSources(route.params.teamId).page} title={title}>
      {(team) => <TeamForm key={team.id} team={team} title={title} navigation={navigation} />}
    </Editable>
  );
}
