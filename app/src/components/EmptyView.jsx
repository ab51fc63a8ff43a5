import { Button } from './Button';
import { Icon } from './Icon';
import { Box, Text } from './primitives';

export function EmptyView({ icon, title, message, action, compact }) {
  const disc = compact ? 48 : 72;
  return (
    <Box alignItems="center" px="l" py={compact ? 'l' : 'xxl'} gap={compact ? 'm' : 'l'}>
      <Box
        width={disc}
        height={disc}
        borderRadius="pill"
        bg="accentSoft"
        alignItems="center"
        justifyContent="center"
      >
        <Icon name={icon} size={disc / 2} color="accent" />
      </Box>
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
