import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '../../components';
import { correctionsOf } from '../../helpers/pointLog.helper';
import { useCorrectionReasons } from '../../hooks/useCorrectionReasons';
import { useDates } from '../../hooks/useDates';
import { useEventText } from '../../hooks/useEventText';

export function Corrections({ game, log }) {
  const { t } = useTranslation();
  const { date, time } = useDates();
  const reasons = useCorrectionReasons(game, log);
  const describe = useEventText(game, log);
  const corrections = correctionsOf(log);
  if (corrections.length === 0) return null;
  return (
    <Section title={t('game.corrections.title')}>
      {corrections.map(({ id, createdAt, events }) => (
        <Card key={id} gap="xs">
          {events.map((event) => (
            <Text key={event.id}>{describe(event)}</Text>
          ))}
          <Text variant="caption">{`${date(createdAt, game.timeZone)}, ${time(createdAt, game.timeZone)}`}</Text>
          {reasons[id] && (
            <Text variant="caption">{t('game.corrections.reason', { reason: reasons[id] })}</Text>
          )}
        </Card>
      ))}
    </Section>
  );
}
