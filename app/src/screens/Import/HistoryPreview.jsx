import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Section, Tag, Text } from '../../components';
import { DivisionPreview } from './DivisionPreview';
import { useReview } from './review';

const FIRST = 2;
const MORE = 6;

/** Each tournament as it will look once the file is in. */
export function HistoryPreview() {
  const { t } = useTranslation();
  const { preview, tournaments } = useReview().report;
  const [shown, setShown] = useState(FIRST);
  const unsent = tournaments.newCount + tournaments.matchedCount - preview.length;
  if (preview.length === 0) return null;
  return (
    <Section title={t('import.outcome')}>
      <Text variant="caption">{t('import.outcomeHint')}</Text>
      {preview.slice(0, shown).map(({ name, startDate, endDate, isNew, divisions }, index) => (
        <Card key={index} gap="l">
          <Box flexDirection="row" alignItems="center" gap="m">
            <Box flex={1}>
              <Text variant="heading" role="heading" aria-level={3}>
                {name}
              </Text>
              <Text variant="caption">{startDate === endDate ? startDate : `${startDate} – ${endDate}`}</Text>
            </Box>
            <Tag tone={isNew ? 'success' : 'neutral'} label={t(isNew ? 'import.new' : 'import.inArchive')} />
          </Box>
          {divisions.map((division) => (
            <DivisionPreview key={division.name} division={division} />
          ))}
        </Card>
      ))}
      {shown < preview.length && (
        <Button kind="quiet" onPress={() => setShown(shown + MORE)}>
          {t('import.moreTournaments')}
        </Button>
      )}
      {shown >= preview.length && unsent > 0 && (
        <Text variant="caption" textAlign="center">
          {t('import.andMore', { count: unsent })}
        </Text>
      )}
    </Section>
  );
}
