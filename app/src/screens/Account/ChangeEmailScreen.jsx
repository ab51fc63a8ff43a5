import { joinInput } from '@ultimate-tracker/rules/curation';
import { codeRequest } from '@ultimate-tracker/rules/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Text } from '../../components';
import { CodeField } from '../../components/CodeField';
import { ChoiceField, EmailField, FormPage, useSchemaForm } from '../../components/form';
import { useSession } from '../../context/Session.context';
import { useGoBack } from '../../hooks/useGoBack';
import { useSave } from '../../hooks/useSave';
import { joinAddress, requestJoinCodes } from '../../services/account.api';

function AddressStep({ onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaultValues: { email: '' },
    save: requestJoinCodes,
    onSaved: (reply, { email }) => onSent(email),
    invalidates: [],
    guard: false,
  });
  return (
    <FormPage title={t('account.email.title')} form={form} submitLabel={t('account.email.send')}>
      <Text color="muted">{t('account.email.intro')}</Text>
      <EmailField form={form} name="email" label={t('account.email.other')} autoFocus />
    </FormPage>
  );
}

function CodesStep({ email }) {
  const { t } = useTranslation();
  const { user, setUser } = useSession();
  const goBack = useGoBack();
  const blank = { email, ownCode: '', code: '', keep: 'other' };
  const form = useSchemaForm({
    schema: joinInput,
    defaultValues: blank,
    save: joinAddress,
    done: t('account.email.done'),
    onSaved(account) {
      goBack();
      setUser(account);
    },
    guard: false,
  });
  const resend = useSave(() => requestJoinCodes({ email }), {
    invalidates: [],
    done: t('account.email.resent'),
    onSuccess: () => form.reset(blank),
  });
  const addresses = [
    { value: 'other', label: email },
    { value: 'own', label: user.email },
  ];
  return (
    <FormPage title={t('account.email.title')} form={form} submitLabel={t('common.confirm')}>
      <Callout tone="warning">{t('account.email.warning', { email })}</Callout>
      <CodeField form={form} name="ownCode" label={t('account.email.code', { email: user.email })} />
      <CodeField form={form} name="code" label={t('account.email.code', { email })} />
      <ChoiceField form={form} name="keep" label={t('account.email.keep')} options={addresses} />
      <Button kind="quiet" compact loading={resend.isPending} onPress={() => resend.mutate()}>
        {t('account.email.resend')}
      </Button>
    </FormPage>
  );
}

/** A new email, and a second account to join, are proved the same way: by a code to each address. */
export default function ChangeEmailScreen() {
  const [email, setEmail] = useState(null);
  return email ? <CodesStep email={email} /> : <AddressStep onSent={setEmail} />;
}
