import { kitStyles } from '../styles/kit.styles';
import { Box, Text } from './primitives';

/** A count over an icon's corner. The button beneath says it aloud. */
export function CountBadge({ count, ...position }) {
  if (!count) return null;
  return (
    <Box
      aria-hidden
      position="absolute"
      minWidth={17}
      px="xs"
      bg="live"
      borderRadius="pill"
      style={kitStyles.untouchable}
      {...position}
    >
      <Text
        weight="bold"
        fontSize={11}
        lineHeight={17}
        color="onStatus"
        textAlign="center"
        allowFontScaling={false}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Box>
  );
}
