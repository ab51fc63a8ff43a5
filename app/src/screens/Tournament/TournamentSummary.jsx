import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Button, Flag, NameLink, Tag, Text } from '../../components';
import { useDates } from '../../hooks/useDates';

export function TournamentSummary({ tournament }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const { id, organizationId } = tournament;

  return (
    <Box flexDirection="row" alignItems="center" gap="m" minHeight={44}>
      <Flag country={tournament.country} size={28} />
      <Box flex={1}>
        <Text variant="label" numberOfLines={1}>
          {dates.range(tournament.startDate, tournament.endDate)}
        </Text>
        {organizationId && (
          <NameLink
            to={SCREEN.Organization}
            params={{ organizationId }}
            variant="caption"
            color="accent"
            numberOfLines={1}
          >
            {tournament.organizationName}
          </NameLink>
        )}
      </Box>
      {tournament.status === 'draft' && <Tag tone="warning" label={t('enums.tournamentStatus.draft')} />}
      {tournament.canEdit && (
        <Button
          compact
          icon="tune-variant"
          onPress={() => navigation.navigate(SCREEN.ManageTournament, { tournamentId: id })}
        >
          {t('tournament.admin')}
        </Button>
      )}
    </Box>
  );
}
