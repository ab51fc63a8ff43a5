import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/Session.context';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Page } from '../Page';
import { Box } from '../primitives';
import { Sheet } from '../Sheet';

/** The button, and above it whatever went wrong with the form as a whole. */
export function SubmitButton({ form, label, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failure = errors.root?.server;
  const signIn = failure?.type === 'unauthorized' &&
    !isSignedIn && { label: t('common.signIn'), onPress: () => navigation.navigate(SCREEN.SignIn) };
  return (
    <Box gap="s">
      {failure && (
        <Callout tone="danger" action={signIn}>
          {failure.message}
        </Callout>
      )}
      <Button loading={isSubmitting || form.isWaiting} onPress={form.submit} {...button}>
        {label ?? t('common.save')}
      </Button>
    </Box>
  );
}

export function FormPage({ form, submitLabel, ...page }) {
  return <Page footer={<SubmitButton form={form} label={submitLabel} />} {...page} />;
}

/** A form in a sheet, which asks before closing on unsaved changes. */
export function FormSheet({ form, submitLabel, onClose, children, visible = true, ...sheet }) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  async function close() {
    if (isDirty && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  }
  return (
    <Sheet visible={visible} locked={isDirty} onClose={close} {...sheet}>
      {children}
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}
