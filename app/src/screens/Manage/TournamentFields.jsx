import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, CountryField, DateField, SelectField, TextField } from '../../components/form';
import { enumOptions, recordOptions } from '../../helpers/manageForms.helper';
import { likelyTimeZone, timeZoneChoices } from '../../helpers/timeZones.helper';
import { useFieldChange } from '../../hooks/useFieldChange';
import { FieldPair } from './FieldPair';

function FilingFields({ form, organizations }) {
  const { t } = useTranslation();
  const organizationId = useWatch({ control: form.control, name: 'organizationId' });
  return (
    <>
      <SelectField
        form={form}
        name="organizationId"
        label={t('manage.tournament.organization')}
        hint={t('manage.tournament.organizationHint')}
        options={[{ value: null, label: t('manage.none') }, ...recordOptions(organizations)]}
      />
      {organizationId && (
        <FieldPair>
          <TextField
            form={form}
            name="season"
            label={t('manage.tournament.season')}
            hint={t('manage.tournament.seasonHint')}
          />
          <TextField
            form={form}
            name="seriesName"
            label={t('manage.tournament.series')}
            hint={t('manage.tournament.seriesHint')}
          />
        </FieldPair>
      )}
    </>
  );
}

/** A series exists only within an organization. */
export const withoutStraySeries = (raw) => (raw.organizationId ? raw : { ...raw, seriesName: null });

export function TournamentFields({ form, organizations, statuses, yearOnly }) {
  const { t } = useTranslation();
  const [country, timeZone, status] = useWatch({
    control: form.control,
    name: ['country', 'timeZone', 'status'],
  });
  useFieldChange(form, ['country'], (values) => form.setValue('timeZone', likelyTimeZone(values.country)));
  useFieldChange(form, ['startDate'], ({ startDate, endDate }) => {
    if (endDate < startDate) form.setValue('endDate', startDate);
  });
  // A date picker cannot hold the bare year of an old tournament.
  const When = yearOnly ? TextField : DateField;

  return (
    <>
      <TextField form={form} name="name" label={t('manage.tournament.name')} autoCapitalize="words" />
      <FieldPair>
        <When form={form} name="startDate" label={t('manage.tournament.startDate')} />
        <When form={form} name="endDate" label={t('manage.tournament.endDate')} />
      </FieldPair>
      <CountryField form={form} name="country" label={t('common.country')} />
      <SelectField
        form={form}
        name="timeZone"
        label={t('manage.tournament.timeZone')}
        hint={t('manage.tournament.timeZoneHint')}
        options={timeZoneChoices(country, timeZone)}
      />
      <ChoiceField
        form={form}
        name="status"
        label={t('manage.tournament.status')}
        hint={t(`manage.tournament.statusHint.${status}`)}
        options={enumOptions(statuses, (value) => t(`enums.tournamentStatus.${value}`))}
      />
      {organizations.length > 0 && <FilingFields form={form} organizations={organizations} />}
    </>
  );
}
