import { useTranslation } from 'react-i18next';
import { IconAction } from './IconAction';
import { Box, Text } from './primitives';

export function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="center" pl="l" pr="s" py="s" gap="s" bg="ground">
      <Text variant="heading" role="heading" aria-level={2} flex={1}>
        {title}
      </Text>
      <IconAction icon="close" color="muted" size={22} label={t('common.close')} onPress={onClose} />
    </Box>
  );
}
