import { useNavigation } from '@react-navigation/native';
import { opponentOf } from '@ultimate-tracker/rules/play';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { MAX_SPIRIT_MARK, SPIRIT_CATEGORIES, takesSpirit } from '@ultimate-tracker/rules/spirit';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/Session.context';
import { teamOf, teamsOf } from '../helpers/sides.helper';
import { useDates } from '../hooks/useDates';
import { useSpiritQuery } from '../hooks/useSpiritQuery';
import { useTournamentChanges } from '../hooks/useTournamentChanges';
import { Button } from './Button';
import { Card } from './Card';
import { Loadable } from './Loadable';
import { Box, Text } from './primitives';
import { Section } from './Section';
import { Skeleton } from './Skeleton';
import { TeamLogo } from './TeamLogo';

export const BEST_TOTAL = SPIRIT_CATEGORIES.length * MAX_SPIRIT_MARK;

function ReceivedSheet({ team, rater, sheet, open }) {
  const { t } = useTranslation();
  const marks =
    sheet && SPIRIT_CATEGORIES.map((name) => `${t(`spirit.category.${name}.short`)}\u00a0${sheet[name]}`);
  const summary = sheet
    ? t('spirit.received', { name: team.name, total: sheet.total, best: BEST_TOTAL })
    : undefined;
  return (
    <Box gap="xs">
      <Box flexDirection="row" alignItems="center" gap="m" role={sheet && 'group'} aria-label={summary}>
        <TeamLogo team={team} size={32} />
        <Text variant="subheading" flex={1} numberOfLines={2}>
          {team.name}
        </Text>
        <Text variant="title" color={sheet ? 'ink' : 'muted'} tabular>
          {sheet?.total ?? '–'}
          <Text variant="caption">{` / ${BEST_TOTAL}`}</Text>
        </Text>
      </Box>
      <Text variant="caption">
        {marks?.join(' · ') ?? t(open ? 'spirit.awaited' : 'spirit.neverSent', rater)}
      </Text>
      {sheet?.comment ? (
        <Box bg="sunken" borderRadius="m" p="m" gap="xxs">
          <Text>{sheet.comment}</Text>
          <Text variant="caption">{t('spirit.commentBy', rater)}</Text>
        </Box>
      ) : null}
    </Box>
  );
}

/** One button for each team that the user may speak for. */
export function RateButtons({ game, spirit, onChoose }) {
  const { t } = useTranslation();
  return spirit.canSubmitFor.map((fromTeamId) => {
    const sent = spirit.scores.some((sheet) => sheet.fromTeamId === fromTeamId);
    return (
      <Button key={fromTeamId} kind={sent ? 'secondary' : 'primary'} onPress={() => onChoose(fromTeamId)}>
        {t(sent ? 'spirit.editAs' : 'spirit.rateAs', teamOf(game, fromTeamId))}
      </Button>
    );
  });
}

function GameSpirit({ game }) {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const query = useSpiritQuery(game.id);
  useTournamentChanges(game.tournamentId, ['spirit'], () => query.refetch());
  const openForm = (fromTeamId) => navigation.navigate(SCREEN.SpiritForm, { gameId: game.id, fromTeamId });

  // An old or imported game that was never rated has nothing to show.
  if (query.data && !query.data.open && query.data.scores.length === 0) return null;

  return (
    <Section title={t('spirit.title')}>
      <Loadable query={query} skeleton={<Skeleton rows={2} />}>
        {(spirit) => (
          <Card gap="l">
            {teamsOf(game).map((team) => (
              <ReceivedSheet
                key={team.id}
                team={team}
                rater={teamOf(game, opponentOf(game, team.id))}
                sheet={spirit.scores.find(({ toTeamId }) => toTeamId === team.id)}
                open={spirit.open}
              />
            ))}
            {spirit.open && (
              <Box gap="s">
                <RateButtons game={game} spirit={spirit} onChoose={openForm} />
                {!isSignedIn && (
                  <Button kind="quiet" onPress={() => navigation.navigate(SCREEN.SignIn)}>
                    {t('spirit.signIn')}
                  </Button>
                )}
                <Text variant="caption" textAlign="center">
                  {t('spirit.closes', { time: dates.dateTime(spirit.closesAt, game.timeZone) })}
                </Text>
              </Box>
            )}
          </Card>
        )}
      </Loadable>
    </Section>
  );
}

/** What each team received for a game that was played to its end, and the way into the form. */
export default function SpiritCard({ game }) {
  return takesSpirit(game) ? <GameSpirit game={game} /> : null;
}
