import { foldName } from '@ultimate-tracker/rules/names';
import { teamInput } from '@ultimate-tracker/rules/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Callout, OptionSheet, Page, Section, TeamLogo } from '../../components';
import { CountryField, LogoField, TextField, useSchemaForm } from '../../components/form';
import { linkToRoster } from '../../helpers/manageForms.helper';
import { useManageQuery } from '../../hooks/useManageQuery';
import { useSave } from '../../hooks/useSave';
import { saveRecord } from '../../services/manage.api';
import { TeamRows } from '../../components/tournament/TeamRows';
import { AddAnotherFooter } from './AddAnotherFooter';
import { ForDivision } from './ForDivision';
import { IndexButton } from './IndexButton';

/** The teams that this organizer knows and has not entered yet, and the way to enter one. */
function useKnownTeams(tournament, division, onEntered) {
  const { data: known = [] } = useManageQuery('knownTeams');
  const entering = useSave((teamId) => saveRecord('entries', null, { divisionId: division.id, teamId }), {
    onSuccess: onEntered,
  });
  const enteredIds = new Set(tournament.divisions.flatMap(({ teams }) => teams.map(({ id }) => id)));
  return { teams: known.filter(({ id }) => !enteredIds.has(id)), entering };
}

function KnownTeamPicker({ teams, entering }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = teams.map((team) => ({
    value: team.id,
    label: team.name,
    subtitle: team.gender && t(`enums.divisionType.${team.gender}`),
    left: <TeamLogo team={team} />,
  }));
  return (
    <>
      <Button kind="secondary" icon="history" loading={entering.isPending} onPress={() => setOpen(true)}>
        {t('manage.team.chooseKnown')}
      </Button>
      <OptionSheet
        title={t('manage.team.known')}
        visible={open}
        options={options}
        onChange={entering.mutate}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** A second team of the same name would split one history in two. */
function NamesakeHint({ form, division, teams, entering }) {
  const { t } = useTranslation();
  const typed = foldName(useWatch({ control: form.control, name: 'name' }));
  const team = teams.find(
    ({ name, gender }) => foldName(name) === typed && (gender ?? division.type) === division.type,
  );
  if (!team) return null;
  const enter = { label: t('manage.team.enterKnown', team), onPress: () => entering.mutate(team.id) };
  return <Callout action={enter}>{t('manage.team.sameName', team)}</Callout>;
}

function AddTeamForm({ tournament, division }) {
  const { t } = useTranslation();
  const blank = { divisionId: division.id, name: '', country: tournament.country, logoUrl: null };
  const form = useSchemaForm({
    schema: teamInput,
    defaultValues: blank,
    save: (values) => saveRecord('teams', null, values),
    onSaved: () => form.reset(blank),
  });
  const known = useKnownTeams(tournament, division, () => form.reset(blank));

  return (
    <Page
      title={t('manage.team.addMany')}
      subtitle={division.name}
      footer={<AddAnotherFooter form={form} label={t('manage.team.add')} />}
    >
      {known.teams.length > 0 && <KnownTeamPicker {...known} />}
      <IndexButton kind="teams" tournament={tournament} onPick={({ id }) => known.entering.mutate(id)} />
      <TextField
        form={form}
        name="name"
        label={t('manage.team.name')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <NamesakeHint form={form} division={division} {...known} />
      <CountryField form={form} name="country" label={t('common.country')} />
      <LogoField form={form} name="logoUrl" label={t('manage.team.logo')} />
      {division.teams.length > 0 && (
        <Section title={t('manage.team.entered', { count: division.teams.length })}>
          <TeamRows division={division} linkOf={linkToRoster(tournament)} showsConfirmation />
        </Section>
      )}
    </Page>
  );
}

export default function AddTeamScreen() {
  const { t } = useTranslation();
  return (
    <ForDivision title={t('manage.team.addMany')}>
      {(tournament, division) => <AddTeamForm tournament={tournament} division={division} />}
    </ForDivision>
  );
}
