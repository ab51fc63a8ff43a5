import { Avatar } from 'react-native-paper';
import { useAppTheme } from '../theme';
import { Button } from './Button';
import { paperIcon } from './Icon';
import { Box, Text } from './primitives';

export function EmptyView({ icon, title, message, action, compact }) {
  const { colors } = useAppTheme();
  return (
    <Box alignItems="center" px="l" py={compact ? 'l' : 'xxl'} gap={compact ? 'm' : 'l'}>
      <Avatar.Icon
        icon={paperIcon(icon)}
        size={compact ? 48 : 72}
        color={colors.accent}
        style={{ backgroundColor: colors.accentSoft }}
      />
      <Box gap="xs" maxWidth={340}>
        <Text variant={compact ? 'subheading' : 'heading'} textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" textAlign="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && (
        <Button kind={compact ? 'secondary' : 'primary'} icon={action.icon} onPress={action.onPress}>
          {action.label}
        </Button>
      )}
    </Box>
  );
}
