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
      <Icon name={medal === 'special' ? 'star' : 'medal'} size={size * 0.62} color="onSky" />
    </Box>
  );
}
