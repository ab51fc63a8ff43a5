import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Box } from './primitives';

export function Medal({ medal, size = 28 }) {
  const { t } = useTranslation();
  return (
    <Box
      role="img"
      aria-label={t(`enums.medal.${medal}`)}
      width={size}
      height={size}
      borderRadius="pill"
      bg={medal}
      alignItems="center"
      justifyContent="center"
    >
      <Box
        width={size * 0.78}
        height={size * 0.78}
        borderRadius="pill"
        borderWidth={Math.max(1, size / 24)}
        borderColor="plate"
        opacity={0.65}
        position="absolute"
      />
      <Icon
        name={medal === 'special' ? 'star-four-points' : 'star'}
        size={Math.round(size * 0.54)}
        color="engraving"
      />
    </Box>
  );
}
