import { gender } from '@ultimate-tracker/rules/fields';
import { playerInput, rosterEntryChange } from '@ultimate-tracker/rules/records';
import { readShirt } from '@ultimate-tracker/rules/shirts';
import { useTranslation } from 'react-i18next';
import { ChoiceField, EmailField, NumberField, SwitchField, TextField } from '../../../components/form';
import { enumOptions } from '../../../helpers/manageForms.helper';

export const rosterPlayerSchema = playerInput.extend(rosterEntryChange.shape);

/** In mixed, a guess would upset the ratio check, so there is none. */
export const usualGender = ({ type }) => ({ women: 'woman', open: 'man' })[type];

export const addPlayersLabel = (count, t) =>
  count > 0 ? t('manage.roster.addCount', { count }) : t('manage.roster.add');

export function GenderField(props) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('common.gender')}
      options={enumOptions(gender.options, (value) => t(`enums.gender.${value}`))}
      {...props}
    />
  );
}

/** What belongs to the person, and lasts from one tournament to the next. */
export function PersonFields({ form, claimed }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name="name" label={t('manage.player.name')} autoCapitalize="words" />
      <GenderField form={form} name="gender" />
      {!claimed && (
        <EmailField
          form={form}
          name="email"
          label={t('manage.player.email')}
          hint={t('manage.player.emailHint')}
        />
      )}
      <SwitchField
        form={form}
        name="hidden"
        label={t('manage.player.hidden')}
        hint={t('manage.player.hiddenHint')}
      />
    </>
  );
}

/** What belongs to this roster alone. */
export function ListingFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        form={form}
        name="number"
        parse={(text) => readShirt(text) ?? text}
        label={t('manage.player.number')}
      />
      <SwitchField
        form={form}
        name="captain"
        label={t('manage.player.captain')}
        hint={t('manage.player.captainHint')}
      />
    </>
  );
}
