import { codeAnswer } from '@ultimate-tracker/rules/records';
import { useTranslation } from 'react-i18next';
import { Box, Button } from '../../components';
import { CodeField } from '../../components/CodeField';
import { FormPage, useSchemaForm } from '../../components/form';
import { useSave } from '../../hooks/useSave';
import { requestCode, verifyCode } from '../../services/session.api';
import { StepIntro } from './StepIntro';

export function CodeStep({ email, onVerified, onChangeEmail }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeAnswer,
    defaultValues: { email, code: '' },
    save: ({ code }) => verifyCode(email, code),
    onSaved: onVerified,
    invalidates: [],
    guard: false,
  });
  const resend = useSave(() => requestCode(email), {
    invalidates: [],
    done: t('signIn.resent'),
    onSuccess: () => form.reset({ email, code: '' }),
  });
  return (
    <FormPage title={t('common.signIn')} form={form} submitLabel={t('common.continue')}>
      <StepIntro
        icon="email-check-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeIntro', { email })}
      />
      <CodeField
        form={form}
        name="code"
        label={t('signIn.code')}
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between">
        <Button kind="quiet" compact loading={resend.isPending} onPress={() => resend.mutate()}>
          {t('signIn.resend')}
        </Button>
        <Button kind="quiet" compact onPress={onChangeEmail}>
          {t('signIn.changeEmail')}
        </Button>
      </Box>
    </FormPage>
  );
}
