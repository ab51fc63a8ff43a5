import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Text } from '../../../components';
import { setupSteps } from '../../../helpers/setupSteps.helper';
import { useOpenManaged } from '../../../hooks/useOpenManaged';

/** Leads a first-time organizer to a game that can be scored, and goes away once play has begun. */
export function NextStep({ tournament, dashboard }) {
  const { t } = useTranslation();
  const open = useOpenManaged(tournament);
  const steps = setupSteps(tournament, dashboard);
  const next = steps.find(({ done }) => !done);
  const begun = tournament.status === 'finished' || dashboard.counts.final + dashboard.counts.live > 0;
  if (!next || begun) return null;

  return (
    <Card gap="m">
      <Box flexDirection="row" gap="xs" aria-hidden>
        {steps.map(({ name, done }) => (
          <Box key={name} flex={1} height={6} borderRadius="pill" bg={done ? 'accent' : 'sunken'} />
        ))}
      </Box>
      <Box gap="xs">
        <Text variant="overline">
          {t('manage.steps.count', { step: steps.indexOf(next) + 1, steps: steps.length })}
        </Text>
        <Text>{t(`manage.steps.${next.name}.why`, { name: next.subject })}</Text>
      </Box>
      <Button onPress={() => open(next.screen, next.params)}>{t(`manage.steps.${next.name}.action`)}</Button>
    </Card>
  );
}
