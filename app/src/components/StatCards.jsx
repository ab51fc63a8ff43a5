import { useTranslation } from 'react-i18next';
import { useIsWide } from '../hooks/useLayout';
import { Card } from './Card';
import { Box, Text } from './primitives';

/** An unknown value shows as a dash, never as zero. */
export function StatCards({ stats }) {
  const { language } = useTranslation().i18n;
  const shown = stats.map(({ value }) => value?.toLocaleString(language) ?? '–');
  const variant = shown.some((text) => text.length > 4) ? 'title' : 'display';
  const onPhone = stats.length === 4 ? '40%' : '28%';
  const flexBasis = useIsWide() ? '14%' : onPhone;
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      {stats.map(({ label }, index) => (
        <Card
          key={label}
          accessible
          flexGrow={1}
          flexBasis={flexBasis}
          py="m"
          px={stats.length === 4 ? 'l' : 'm'}
        >
          <Text variant={variant} color="accent" tabular numberOfLines={1} adjustsFontSizeToFit>
            {shown[index]}
          </Text>
          <Text variant="caption">{label}</Text>
        </Card>
      ))}
    </Box>
  );
}
