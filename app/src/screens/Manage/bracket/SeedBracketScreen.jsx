import { useNavigation } from '@react-navigation/native';
import { isPlayed } from '@ultimate-tracker/rules/bracket';
import { bracketSeedSchema, PLACEMENTS } from '@ultimate-tracker/rules/bracketInput';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { ChoiceField, FormPage, NumberField, useSchemaForm } from '../../../components/form';
import { enumOptions, stayingTeams } from '../../../helpers/manageForms.helper';
import { manageApi } from '../../../services/manage.api';
import { prepareTimetable, timetableDefaults, TimetableFields } from '../scheduleFields';
import { ForBracket } from './ForBracket';

function prepareSeeding({ from, advancePerPool, teamIds, ...raw }) {
  return { ...prepareTimetable(raw), ...(from === 'pools' ? { advancePerPool } : { teamIds }) };
}

/** Teams are seeded in the order in which they are tapped, and each shows its seed. */
function SeedOrderField({ form, teams }) {
  const { t } = useTranslation();
  const teamIds = useWatch({ control: form.control, name: 'teamIds' });
  const options = teams.map(({ id, name }) => ({
    value: id,
    label: teamIds.includes(id) ? `${teamIds.indexOf(id) + 1}. ${name}` : name,
  }));
  return (
    <ChoiceField
      form={form}
      name="teamIds"
      multiple
      label={t('manage.seed.order')}
      hint={t('manage.seed.orderHint')}
      options={options}
    />
  );
}

function SeedForm({ tournament, division, slots }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const underWay = slots.some(({ game }) => isPlayed(game));
  const poolsCanSeed = division.pools.length > 0 && !underWay;
  const form = useSchemaForm({
    schema: bracketSeedSchema,
    defaultValues: {
      divisionId: division.id,
      from: poolsCanSeed ? 'pools' : 'teams',
      advancePerPool: division.pools.length > 1 ? 2 : '',
      teamIds: [],
      placement: 'third',
      replace: slots.length > 0,
      ...timetableDefaults(tournament, tournament.endDate),
    },
    prepare: prepareSeeding,
    save: (input) => manageApi.seedBracket(tournament.id, input),
    onSaved: () =>
      navigation.popTo(SCREEN.ManageBracket, { tournamentId: tournament.id, divisionId: division.id }),
  });
  const from = useWatch({ control: form.control, name: 'from' });

  return (
    <FormPage
      title={t('manage.seed.title')}
      subtitle={division.name}
      form={form}
      submitLabel={t(slots.length > 0 ? 'manage.seed.replace' : 'manage.seed.submit')}
    >
      {slots.length > 0 && (
        <Callout tone="warning">{t(underWay ? 'manage.seed.underWay' : 'manage.seed.exists')}</Callout>
      )}
      {poolsCanSeed && (
        <ChoiceField
          form={form}
          name="from"
          label={t('manage.seed.from')}
          options={enumOptions(['pools', 'teams'], (value) => t(`manage.seed.sources.${value}`))}
        />
      )}
      {from === 'pools' ? (
        <NumberField
          form={form}
          name="advancePerPool"
          label={t('manage.seed.advance')}
          placeholder={t('common.all')}
          hint={t('manage.seed.advanceHint')}
        />
      ) : (
        <SeedOrderField form={form} teams={stayingTeams(division)} />
      )}
      <ChoiceField
        form={form}
        name="placement"
        label={t('manage.seed.placement')}
        options={enumOptions(PLACEMENTS, (value) => t(`manage.seed.placements.${value}`))}
      />
      <TimetableFields form={form} tournament={tournament} />
    </FormPage>
  );
}

export default function SeedBracketScreen() {
  const { t } = useTranslation();
  return <ForBracket title={t('manage.seed.title')}>{(bracket) => <SeedForm {...bracket} />}</ForBracket>;
}
