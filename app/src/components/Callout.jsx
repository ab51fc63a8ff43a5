import { sizes } from '../theme';
import { Icon } from './Icon';
import { Box, Text } from './primitives';
import { Tappable } from './Tappable';
import { TONES } from './tones';

export function Callout({ tone = 'info', icon, action, children }) {
  const { fill, text, icon: usualIcon } = TONES[tone];
  return (
    <Box
      role={tone === 'danger' ? 'alert' : undefined}
      flexDirection="row"
      gap="s"
      bg={fill}
      borderRadius="m"
      p="m"
      pb={action ? 'none' : 'm'}
    >
      <Icon name={icon ?? usualIcon} size={20} color={text} />
      <Box flex={1} alignItems="flex-start">
        <Text fontSize={14} lineHeight={20}>
          {children}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} minHeight={sizes.target} justifyContent="center">
            <Text variant="label" color={text}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Box>
    </Box>
  );
}
