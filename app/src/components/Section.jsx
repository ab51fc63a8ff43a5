import { useTranslation } from 'react-i18next';
import { sizes } from '../theme';
import { Box, Text } from './primitives';
import { Tappable } from './Tappable';

export function Section({ title, onSeeAll, action, children }) {
  const { t } = useTranslation();
  const link = onSeeAll ? { label: t('common.seeAll'), onPress: onSeeAll } : action;
  return (
    <Box>
      <Box flexDirection="row" alignItems="center" minHeight={sizes.target} gap="m">
        <Text variant="heading" role="heading" aria-level={2} flex={1}>
          {title}
        </Text>
        {link && (
          <Tappable
            onPress={link.onPress}
            minHeight={sizes.target}
            minWidth={sizes.target}
            justifyContent="center"
            alignItems="flex-end"
          >
            <Text variant="label" color="accent">
              {link.label}
            </Text>
          </Tappable>
        )}
      </Box>
      <Box gap="m">{children}</Box>
    </Box>
  );
}
