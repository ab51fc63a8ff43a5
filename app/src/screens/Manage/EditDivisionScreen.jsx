import { divisionType } from '@ultimate-tracker/rules/fields';
import { LIMITS, limitsOf } from '@ultimate-tracker/rules/format';
import { divisionInput } from '@ultimate-tracker/rules/records';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormPage, NumberField, TextField } from '../../components/form';
import { enumOptions } from '../../helpers/manageForms.helper';
import { useFieldChange } from '../../hooks/useFieldChange';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecordForm } from '../../hooks/useRecordForm';
import { FieldPair } from './FieldPair';
import { ForOrganizer } from './ForOrganizer';
import { RemoveButton } from './RemoveButton';

const NEW_DIVISION = { name: '', type: 'mixed', ...limitsOf(), tiebreak: 'default' };
const TIEBREAKS = divisionInput.shape.tiebreak.unwrap().options;

function DivisionForm({ title, tournament, division }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, name, type, tiebreak } = division;
  const typeName = (value) => t(`enums.divisionType.${value}`);
  const form = useRecordForm({
    kind: 'divisions',
    id,
    schema: divisionInput,
    defaultValues: { tournamentId: tournament.id, name, type, tiebreak, ...limitsOf(division) },
    prepare: (raw) => ({ ...raw, name: raw.name.trim() || typeName(raw.type) }),
  });
  useFieldChange(form, ['pointCap'], (values) => {
    if (values.pointCap > 0) form.setValue('halfAt', limitsOf({ pointCap: values.pointCap }).halfAt);
  });
  const chosen = useWatch({ control: form.control });

  return (
    <FormPage title={title} form={form}>
      <ChoiceField
        form={form}
        name="type"
        label={t('manage.division.type')}
        hint={chosen.type === 'mixed' && t('manage.division.mixedHint')}
        options={enumOptions(divisionType.options, typeName)}
      />
      <TextField
        form={form}
        name="name"
        label={t('manage.division.name')}
        placeholder={typeName(chosen.type)}
        hint={t('manage.division.nameHint')}
      />
      <FieldPair>
        {LIMITS.map((limit) => (
          <NumberField key={limit} form={form} name={limit} label={t(`manage.division.${limit}`)} />
        ))}
      </FieldPair>
      <ChoiceField
        form={form}
        name="tiebreak"
        label={t('manage.division.tiebreak')}
        hint={t(`tournament.tiebreak.${chosen.tiebreak}`)}
        options={enumOptions(TIEBREAKS, (value) => t(`manage.division.tiebreaks.${value}`))}
      />
      {id && <RemoveButton kind="divisions" id={id} name={name} form={form} onRemoved={goBack} />}
    </FormPage>
  );
}

export default function EditDivisionScreen({ route }) {
  const { t } = useTranslation();
  const { divisionId } = route.params;
  const title = t(divisionId ? 'manage.division.edit' : 'manage.division.new');
  return (
    <ForOrganizer title={title}>
      {(tournament) => {
        const division = divisionId ? tournament.divisions.find(({ id }) => id === divisionId) : NEW_DIVISION;
        return division && <DivisionForm title={title} tournament={tournament} division={division} />;
      }}
    </ForOrganizer>
  );
}
