import { codeRequest } from '@ultimate-tracker/rules/records';
import { useTranslation } from 'react-i18next';
import { EmailField, FormPage, useSchemaForm } from '../../components/form';
import { requestCode } from '../../services/session.api';
import { StepIntro } from './StepIntro';

export function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { email },
    save: (values) => requestCode(values.email),
    onSaved: (reply, values) => onSent(values.email),
    invalidates: [],
    guard: false,
  });
  return (
    <FormPage title={t('common.signIn')} form={form} submitLabel={t('signIn.sendCode')}>
      <StepIntro icon="email-outline" title={t('signIn.emailTitle')} message={t('signIn.emailIntro')} />
      <EmailField
        form={form}
        name="email"
        label={t('common.email')}
        hint={t('signIn.emailHint')}
        autoComplete="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormPage>
  );
}
