import { divisionType } from '@ultimate-tracker/rules/fields';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, IconAction, Text } from '../../../components';
import { ChoiceField, NumberField, TextField } from '../../../components/form';
import { blankPlacing, nextPlace } from '../../../helpers/pastTournament.helper';
import { curated } from '../../../services/curate.api';
import { directory } from '../../../services/history.api';
import { useDivisionName } from '../../../components/recordLinks';
import { Choices } from './Choices';
import { PickSheet, useTeamRow } from '../../../components/PickSheet';

const PLACE_WIDTH = 64;

function PlacingRow({ form, path, row, onNext, onPick }) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="flex-start" gap="s">
      <Box width={PLACE_WIDTH}>
        <NumberField
          form={form}
          name={`${path}.place`}
          aria-label={t('curate.past.placeOf', { row })}
          onSubmitEditing={() => form.setFocus(`${path}.name`)}
        />
      </Box>
      <Box flex={1}>
        <TextField
          form={form}
          name={`${path}.name`}
          aria-label={t('curate.past.teamOf', { row })}
          autoCapitalize="words"
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={onNext}
        />
      </Box>
      <IconAction
        icon="format-list-bulleted"
        color="accent"
        label={t('curate.past.pickFor', { row })}
        onPress={onPick}
      />
    </Box>
  );
}

/** One division of an old tournament: its kind, and its teams by final place. */
export function DivisionResults({ form, path, organization, onRemove }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const teamRow = useTeamRow();
  const { fields, append } = useFieldArray({ control: form.control, name: `${path}.placings` });
  const [pickingFor, setPickingFor] = useState(null);

  function addPlace() {
    const placings = form.getValues(`${path}.placings`);
    append(blankPlacing(nextPlace(placings)), { focusName: `${path}.placings.${placings.length}.name` });
  }

  /** Enter goes down the list, making it longer as needed, so that results are typed as a list is. */
  function moveOn(index) {
    if (index + 1 < fields.length) form.setFocus(`${path}.placings.${index + 1}.name`);
    else if (form.getValues(`${path}.placings.${index}.name`).trim()) addPlace();
  }

  function fillIn({ id, name }) {
    form.setValue(`${pickingFor}.picked`, { teamId: id, name });
    form.setValue(`${pickingFor}.name`, name, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <Card gap="m" testID="division-results">
      <ChoiceField
        form={form}
        name={`${path}.type`}
        label={t('history.filters.division')}
        options={divisionType.options.map((value) => ({ value, label: divisionName(value) }))}
      />
      <TextField
        form={form}
        name={`${path}.name`}
        label={t('curate.past.divisionName')}
        placeholder={t('curate.past.divisionExample')}
      />
      <Box gap="s">
        <Box aria-hidden flexDirection="row" gap="s">
          <Text variant="label" width={PLACE_WIDTH}>
            {t('curate.past.place')}
          </Text>
          <Text variant="label">{t('history.team.label')}</Text>
        </Box>
        {fields.map(({ id }, index) => (
          <PlacingRow
            key={id}
            form={form}
            path={`${path}.placings.${index}`}
            row={index + 1}
            onNext={() => moveOn(index)}
            onPick={() => setPickingFor(`${path}.placings.${index}`)}
          />
        ))}
      </Box>
      <Choices>
        <Button kind="quiet" compact icon="plus" onPress={addPlace}>
          {t('curate.past.addPlace')}
        </Button>
        {onRemove && (
          <Button kind="quiet" compact icon="close" onPress={onRemove}>
            {t('curate.past.removeDivision')}
          </Button>
        )}
      </Choices>
      {pickingFor && (
        <PickSheet
          title={t('curate.past.pick')}
          lists={[
            { label: organization.name, sourceFor: (filters) => curated.teams(organization.id, filters) },
            { label: t('common.all'), sourceFor: directory.teams },
          ]}
          describe={teamRow}
          onPick={fillIn}
          onClose={() => setPickingFor(null)}
        />
      )}
    </Card>
  );
}
