import { Icon } from './Icon';
import { Box, Text } from './primitives';
import { TONES } from './tones';

export function Tag({ label, tone = 'neutral', icon }) {
  const { fill, text } = TONES[tone];
  return (
    <Box flexDirection="row">
      <Box
        flexDirection="row"
        flexShrink={1}
        alignItems="center"
        gap="xs"
        bg={fill}
        borderRadius="pill"
        px="s"
        py="xxs"
      >
        {tone === 'live' && <Box width={6} height={6} borderRadius="pill" bg={text} />}
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text weight="semibold" fontSize={12} lineHeight={16} color={text} numberOfLines={1}>
          {label}
        </Text>
      </Box>
    </Box>
  );
}
