import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Box } from './primitives';

const Bar = (props) => <Box height={12} bg="sunken" borderRadius="pill" {...props} />;

export function Skeleton({ rows = 4, height = 84 }) {
  const { t } = useTranslation();
  return (
    <Box role="progressbar" aria-label={t('common.loading')} gap="m">
      {Array.from({ length: rows }, (_, row) => (
        <Card
          key={row}
          height={height}
          py="none"
          flexDirection="row"
          alignItems="center"
          gap="l"
          opacity={1 - row / (rows + 1)}
        >
          <Bar width={36} height={36} />
          <Box flex={1} gap="s">
            <Bar width="70%" />
            <Bar width="45%" />
          </Box>
        </Card>
      ))}
    </Box>
  );
}
