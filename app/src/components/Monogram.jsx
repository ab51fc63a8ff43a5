import { initialsOf } from '@ultimate-tracker/rules/crests';
import { Box, Text } from './primitives';

export function Disc({ size, fill, color, fontSize, children, ...box }) {
  return (
    <Box
      width={size}
      height={size}
      borderRadius="pill"
      bg={fill}
      alignItems="center"
      justifyContent="center"
      {...box}
    >
      <Text weight="bold" color={color} fontSize={fontSize} lineHeight={size} allowFontScaling={false}>
        {children}
      </Text>
    </Box>
  );
}

export const Monogram = ({ name, size = 36, bright }) => (
  <Disc
    aria-hidden
    size={size}
    fill={bright ? 'sky' : 'accentSoft'}
    color={bright ? 'onSky' : 'accent'}
    fontSize={size * 0.36}
  >
    {initialsOf(name)}
  </Disc>
);
