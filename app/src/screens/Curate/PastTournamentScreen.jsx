import { pastTournamentInput } from '@ultimate-tracker/rules/curation';
import { divisionType } from '@ultimate-tracker/rules/fields';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Button, Callout, Pills } from '../../components';
import { CountryField, FormPage, TextField, useSchemaForm } from '../../components/form';
import { blankDivision, toPastTournament } from '../../helpers/pastTournament.helper';
import { addPastTournament } from '../../services/curate.api';
import { useDivisionName } from '../../components/recordLinks';
import { DivisionResults } from './parts/DivisionResults';
import { adminScreen } from './parts/Editable';

function SeriesField({ form, series }) {
  const { t } = useTranslation();
  const value = useWatch({ control: form.control, name: 'seriesName' });
  return (
    <Box>
      <TextField
        form={form}
        name="seriesName"
        label={t('curate.past.series')}
        hint={t('curate.past.seriesHint')}
      />
      {series.length > 0 && (
        <Pills
          label={t('history.filters.seriesId')}
          options={series.map(({ name }) => ({ value: name, label: name }))}
          value={value}
          onChange={(name) => form.setValue('seriesName', name, { shouldDirty: true })}
        />
      )}
    </Box>
  );
}

function PastTournamentForm({ organization, header, navigation }) {
  const { t } = useTranslation();
  const divisionName = useDivisionName();
  const form = useSchemaForm({
    schema: pastTournamentInput,
    defaultValues: {
      name: '',
      startDate: '',
      seriesName: '',
      country: organization.country,
      divisions: [blankDivision('open')],
    },
    prepare: (raw) => toPastTournament(raw, divisionName),
    save: (values) => addPastTournament(organization.id, values),
    done: t('curate.past.saved'),
    onSaved: ({ id }) => navigation.replace(SCREEN.Tournament, { tournamentId: id }),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'divisions' });

  function addDivision() {
    const used = form.getValues('divisions').map(({ type }) => type);
    append(blankDivision(divisionType.options.find((type) => !used.includes(type)) ?? 'open'), {
      shouldFocus: false,
    });
  }

  return (
    <FormPage {...header} form={form}>
      <TextField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
      <TextField
        form={form}
        name="startDate"
        label={t('curate.past.when')}
        hint={t('curate.past.whenHint')}
        keyboardType="numbers-and-punctuation"
      />
      <SeriesField form={form} series={organization.series} />
      <CountryField form={form} name="country" label={t('common.country')} />
      <Callout>{t('curate.past.help')}</Callout>
      {fields.map(({ id }, index) => (
        <DivisionResults
          key={id}
          form={form}
          path={`divisions.${index}`}
          organization={organization}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      <Button kind="secondary" icon="plus" onPress={addDivision}>
        {t('curate.past.addDivision')}
      </Button>
    </FormPage>
  );
}

export default adminScreen('curate.menu.pastTournament.title', PastTournamentForm);
