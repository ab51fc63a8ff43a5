import { poolInput } from '@ultimate-tracker/rules/records';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { ChoiceField, FormPage, TextField } from '../../components/form';
import { recordOptions } from '../../helpers/manageForms.helper';
import { useGoBack } from '../../hooks/useGoBack';
import { useOpenManaged } from '../../hooks/useOpenManaged';
import { useRecordForm } from '../../hooks/useRecordForm';
import { ForDivision } from './ForDivision';
import { RemoveButton } from './RemoveButton';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function nextPool({ pools }, t) {
  const names = LETTERS.map((letter) => t('manage.pool.defaultName', { letter }));
  return { name: names.find((name) => !pools.some((pool) => pool.name === name)) ?? '', teamIds: [] };
}

function PoolForm({ title, tournament, division, pool: { id, name, teamIds } }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const open = useOpenManaged(tournament);
  const form = useRecordForm({
    kind: 'pools',
    id,
    schema: poolInput,
    defaultValues: { divisionId: division.id, name, teamIds },
  });
  // A team may join a second pool in a later phase, so those already placed are marked and not hidden.
  const options = recordOptions(division.teams).map(({ value, label }) => {
    const other = division.pools.find((pool) => pool.id !== id && pool.teamIds.includes(value));
    return { value, label: other ? `${label} (${other.name})` : label };
  });

  return (
    <FormPage title={title} subtitle={division.name} form={form}>
      <TextField form={form} name="name" label={t('manage.pool.name')} />
      <ChoiceField
        form={form}
        name="teamIds"
        multiple
        label={t('manage.pool.teams')}
        hint={t(options.length > 0 ? 'manage.pool.teamsHint' : 'manage.pool.noTeams')}
        options={options}
      />
      {id && teamIds.length > 1 && (
        <Button
          kind="secondary"
          icon="calendar-sync-outline"
          onPress={() => open(SCREEN.RoundRobin, { divisionId: division.id, poolId: id })}
        >
          {t('manage.roundRobin.more')}
        </Button>
      )}
      {id && <RemoveButton kind="pools" id={id} name={name} form={form} onRemoved={goBack} />}
    </FormPage>
  );
}

export default function EditPoolScreen({ route }) {
  const { t } = useTranslation();
  const { poolId } = route.params;
  const title = t(poolId ? 'manage.pool.edit' : 'manage.pool.new');
  return (
    <ForDivision title={title}>
      {(tournament, division) => {
        const pool = poolId ? division.pools.find(({ id }) => id === poolId) : nextPool(division, t);
        return pool && <PoolForm title={title} tournament={tournament} division={division} pool={pool} />;
      }}
    </ForDivision>
  );
}
