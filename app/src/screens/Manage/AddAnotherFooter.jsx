import { useTranslation } from 'react-i18next';
import { Box, Button } from '../../components';
import { SubmitButton } from '../../components/form';
import { useGoBack } from '../../hooks/useGoBack';

/** For a form that stays open after each save, since such records are entered by the dozen. */
export function AddAnotherFooter({ form, label }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Box flexDirection="row" alignItems="flex-end" gap="s">
      <Box flex={1}>
        <SubmitButton form={form} label={label} />
      </Box>
      <Button kind="secondary" onPress={goBack}>
        {t('common.done')}
      </Button>
    </Box>
  );
}
