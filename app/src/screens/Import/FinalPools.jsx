import { useTranslation } from 'react-i18next';
import { Box, Pill, Section, Text } from '../../components';

/** Ultiorganizer has no export of final places, but the table of its last round lists them. */
export function FinalPools({ pools, chosen, dispatch }) {
  const { t } = useTranslation();
  if (pools.length === 0) return null;
  return (
    <Section title={t('import.finalPools')}>
      <Text variant="caption">{t('import.finalPoolsHint')}</Text>
      <Box role="group" aria-label={t('import.finalPools')} flexDirection="row" flexWrap="wrap" columnGap="s">
        {pools.map((pool) => (
          <Pill
            key={pool}
            role="checkbox"
            label={pool}
            selected={chosen.includes(pool)}
            onPress={() => dispatch({ type: 'toggleFinalPool', pool })}
          />
        ))}
      </Box>
    </Section>
  );
}
