import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Box, Text } from './primitives';

/** An unknown value shows as a dash, never as zero. */
export function StatCards({ stats }) {
  const { language } = useTranslation().i18n;
  const flexBasis = stats.length === 4 ? '40%' : '28%';
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          flexGrow={1}
          flexBasis={flexBasis}
          py="m"
          px={stats.length === 4 ? 'l' : 'm'}
        >
          <Text variant="display" color="accent" tabular numberOfLines={1} adjustsFontSizeToFit>
            {value?.toLocaleString(language) ?? '–'}
          </Text>
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </Box>
  );
}
