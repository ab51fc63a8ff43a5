import { sourceKey } from '@ultimate-tracker/rules/bracket';
import { placementGameSchema, slotSourcesSchema } from '@ultimate-tracker/rules/bracketInput';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { FormPage, NumberField, SelectField, TextField } from '../../../components/form';
import { slotCode, slotName, sourceName } from '../../../helpers/bracketText.helper';
import { venueClock } from '../../../helpers/manageForms.helper';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { RemoveButton } from '../RemoveButton';
import { startDefaults, StartFields } from '../scheduleFields';
import { ForBracket } from './ForBracket';

/** Everywhere that a side can come from: an earlier game, a pool rank, or a named team. */
function sourceOptions({ pools, teams }, earlierSlots, t) {
  const fromGames = earlierSlots.flatMap(({ round, position, gameId }) =>
    (gameId ? ['loser', 'winner'] : ['winner']).map((kind) => ({ kind, round, position })),
  );
  const fromPools = pools.flatMap(({ id, name, teamIds }) =>
    teamIds.map((_, index) => ({ kind: 'pool', poolId: id, poolName: name, rank: index + 1 })),
  );
  const option = (source, label) => ({ value: sourceKey(source), label, source });
  return [
    ...[...fromGames, ...fromPools].map((source) => option(source, sourceName(source, t))),
    ...teams.map(({ id, name }) => option({ kind: 'team', teamId: id }, name)),
  ];
}

function SlotForm({ title, tournament, division, slots, slot }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const options = sourceOptions(
    division,
    slots.filter(({ round }) => !slot || round < slot.round),
    t,
  );
  const sourceOf = (key) => options.find(({ value }) => value === key)?.source;
  const form = useRecordForm({
    kind: 'bracket-slots',
    id: slot?.id,
    schema: slot ? slotSourcesSchema : placementGameSchema,
    defaultValues: slot
      ? { sourceA: sourceKey(slot.sideA.source), sourceB: sourceKey(slot.sideB.source) }
      : { divisionId: division.id, place: '', field: '1', ...startDefaults(tournament, tournament.endDate) },
    prepare: (raw) => ({
      ...raw,
      sourceA: sourceOf(raw.sourceA),
      sourceB: sourceOf(raw.sourceB),
      startTime: venueClock(raw.date, raw.startTime),
    }),
  });

  return (
    <FormPage title={title} subtitle={slot ? slotName(slot, t) : division.name} form={form}>
      <Text color="muted">{t(slot ? 'manage.slot.editIntro' : 'manage.slot.newIntro')}</Text>
      <SelectField form={form} name="sourceA" label={t('manage.game.teamA')} options={options} />
      <SelectField form={form} name="sourceB" label={t('manage.game.teamB')} options={options} />
      {!slot && (
        <>
          <NumberField form={form} name="place" label={t('manage.slot.place')} />
          <StartFields form={form} tournament={tournament} />
          <TextField form={form} name="field" label={t('manage.game.field')} />
        </>
      )}
      {slot && (
        <RemoveButton
          kind="bracket-slots"
          id={slot.id}
          name={slotCode(slot)}
          form={form}
          onRemoved={goBack}
        />
      )}
    </FormPage>
  );
}

export default function EditSlotScreen({ route }) {
  const { t } = useTranslation();
  const { slotId } = route.params;
  const title = t(slotId ? 'manage.slot.edit' : 'manage.slot.new');
  return (
    <ForBracket title={title}>
      {(bracket) => {
        const slot = bracket.slots.find(({ id }) => id === slotId);
        return (slot || !slotId) && <SlotForm title={title} slot={slot} {...bracket} />;
      }}
    </ForBracket>
  );
}
