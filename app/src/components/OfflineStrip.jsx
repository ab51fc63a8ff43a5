import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { Box, Text } from './primitives';

export function OfflineStrip() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Box
      role="status"
      flexDirection="row"
      justifyContent="center"
      alignItems="center"
      gap="s"
      bg="charcoal"
      py="xs"
      px="l"
    >
      <Icon name="cloud-off-outline" size={15} color="onCharcoal" />
      <Text variant="caption" color="onCharcoal">
        {t('states.offlineStrip')}
      </Text>
    </Box>
  );
}
