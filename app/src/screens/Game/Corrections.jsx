import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '../../components';
import { correctionsOf } from '../../helpers/pointLog.helper';
import { useEventText } from '../../hooks/useEventText';

export function Corrections({ game, log }) {
  const { t } = useTranslation();
  const describe = useEventText(game, log);
  const corrections = correctionsOf(log);
  if (corrections.length === 0) return null;
  return (
    <Section title={t('game.corrections.title')}>
      {corrections.map(({ id, reason, events }) => (
        <Card key={id} gap="xs">
          <Text weight="semibold">{reason}</Text>
          {events.map((event) => (
            <Text key={event.id} variant="caption">
              {describe(event)}
            </Text>
          ))}
        </Card>
      ))}
    </Section>
  );
}
