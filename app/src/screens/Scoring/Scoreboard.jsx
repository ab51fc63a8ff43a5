import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, TeamLogo, Text } from '../../components';
import { MAX_TEXT_SCALE } from '../../styles/console.styles';

const BoardText = (props) => <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;

const Side = memo(function Side({ team, score, hasDisc, mirrored, testID }) {
  const { t } = useTranslation();
  const color = hasDisc ? 'onSky' : 'onCharcoal';
  const flexDirection = mirrored ? 'row-reverse' : 'row';
  return (
    <Box flex={1} px="m" py="xs" borderRadius="l" backgroundColor={hasDisc ? 'sky' : 'charcoalRaised'}>
      <Box flexDirection={flexDirection} alignItems="center" justifyContent="space-between">
        <TeamLogo team={team} size={32} />
        {hasDisc && (
          <Box role="img" aria-label={t('game.hasDisc', { team: team.name })}>
            <Icon name="disc" size={26} color="onSky" />
          </Box>
        )}
        <BoardText variant="score" color={color} testID={testID}>
          {score}
        </BoardText>
      </Box>
      <BoardText variant="label" color={color} textAlign={mirrored ? 'left' : 'right'}>
        {team?.name ?? t('gameCard.undecided')}
      </BoardText>
    </Box>
  );
});

/** Score, possession and ratio, which stay in view whatever the console is asking. */
export const Scoreboard = memo(function Scoreboard({ game, state }) {
  const { t } = useTranslation();
  const playing = state.status !== 'final';
  const holds = (team) => playing && Boolean(team) && state.possession === team.id;
  const stage = state.status === 'live' ? t('game.point', { number: state.pointNumber }) : null;
  return (
    <Box px="s" pb="s" gap="s">
      <Box flexDirection="row" gap="s">
        <Side team={game.teamA} score={state.scoreA} hasDisc={holds(game.teamA)} testID="score-a" />
        <Side team={game.teamB} score={state.scoreB} hasDisc={holds(game.teamB)} testID="score-b" mirrored />
      </Box>
      <Box flexDirection="row" justifyContent="space-between" gap="s" px="xs">
        <BoardText variant="label" color="onCharcoal">
          {stage ?? t(`enums.gameStatus.${state.status}`)}
        </BoardText>
        <BoardText variant="label" color={playing && state.ratio ? 'onCharcoal' : 'onCharcoalMuted'}>
          {playing && state.ratio
            ? t(`game.ratio.${state.ratio}`)
            : t('game.gameTo', { cap: state.pointCap })}
        </BoardText>
      </Box>
    </Box>
  );
});
