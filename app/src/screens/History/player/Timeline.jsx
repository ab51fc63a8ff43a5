import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Card, TeamLogo, Text } from '../../../components';
import { marked } from '../../../components/Footnote';
import { LinkArea } from '../../../components/recordLinks';
import { dotted, yearSpan } from '../../../helpers/figures.helper';
import { useFigures } from '../../../hooks/useFigures';
import { ShareAction } from './ShareAction';
import { SCORING_STATS } from '@ultimate-tracker/rules/figures';

const Rail = ({ hidden }) => <Box flex={1} width={2} bg={hidden ? 'transparent' : 'line'} />;

/** The teams of a career, latest first, joined by a line. */
export function Timeline({ player }) {
  const { t } = useTranslation();
  const { statPhrases } = useFigures();
  const { teams } = player;
  return (
    <Card flush pl="l" pr="xs" py="xs" testID="timeline">
      {teams.map((team, index) => (
        <Box key={team.teamId} flexDirection="row" alignItems="center">
          <LinkArea to={SCREEN.Team} params={{ teamId: team.teamId }} flex={1} gap="m" alignItems="stretch">
            <Box alignItems="center">
              <Rail hidden={index === 0} />
              <TeamLogo team={team} size={40} />
              <Rail hidden={index === teams.length - 1} />
            </Box>
            <Box flex={1} py="m">
              <Text variant="overline" color="accent">
                {yearSpan(team)}
              </Text>
              <Text weight="semibold">{marked(team.name, team)}</Text>
              <Text variant="caption" fontSize={12} lineHeight={16}>
                {dotted(
                  t('history.count.tournaments', { count: team.tournaments }),
                  ...statPhrases(team, SCORING_STATS),
                )}
              </Text>
            </Box>
          </LinkArea>
          <ShareAction
            figures={team}
            about={team.name}
            params={{ playerId: player.id, scope: 'team', teamId: team.teamId }}
          />
        </Box>
      ))}
    </Card>
  );
}
