import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { venueDate } from '../helpers/calendar.helper';
import { useDates } from '../hooks/useDates';
import { Card } from './Card';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { Box, Text } from './primitives';
import { Tag } from './Tag';

function DateBlock({ date }) {
  const dates = useDates();
  const [year, , day] = date.split('-');
  return (
    <Box
      aria-hidden
      minWidth={52}
      minHeight={52}
      bg="accentSoft"
      borderRadius="m"
      alignItems="center"
      justifyContent="center"
    >
      {day && (
        <Text variant="overline" color="accent">
          {dates.month(date)}
        </Text>
      )}
      <Text variant={day ? 'heading' : 'label'} weight="bold" color="accent" tabular>
        {Number(day ?? year)}
      </Text>
    </Box>
  );
}

function StateTag({ tournament: { status, startDate, endDate, timeZone } }) {
  const { t } = useTranslation();
  if (status === 'draft') return <Tag tone="warning" label={t('enums.tournamentStatus.draft')} />;
  const day = venueDate(Date.now(), timeZone);
  return (
    status === 'live' && startDate <= day && day <= endDate && <Tag tone="success" label={t('home.onNow')} />
  );
}

export function TournamentCard({ tournament }) {
  const dates = useDates();
  return (
    <Card
      to={SCREEN.Tournament}
      params={{ tournamentId: tournament.id }}
      flexDirection="row"
      alignItems="center"
      gap="m"
      p="m"
    >
      <DateBlock date={tournament.startDate} />
      <Box flex={1} gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {tournament.name}
        </Text>
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" rowGap="xs">
          <Box flexDirection="row" flexShrink={1} alignItems="center" gap="s">
            <Flag country={tournament.country} size={18} />
            <Text variant="caption" flexShrink={1}>
              {dates.range(tournament.startDate, tournament.endDate)}
            </Text>
          </Box>
          <StateTag tournament={tournament} />
        </Box>
      </Box>
      <Icon name="chevron-right" size={20} color="outline" />
    </Card>
  );
}
