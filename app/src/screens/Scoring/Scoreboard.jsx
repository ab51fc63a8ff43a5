import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Icon, TeamLogo } from '../../components';
import { boardStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { useAppTheme } from '../../theme';

// Every tap draws this first, so it is made of plain views and fixed styles.
function BoardText({ color, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[style, { color: colors[color] }]}
      {...props}
    />
  );
}

const Side = memo(function Side({ team, score, timeouts, hasDisc, mirrored, testID }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = hasDisc ? 'onSky' : 'onCharcoal';
  const row = [boardStyles.row, mirrored && boardStyles.mirrored];
  return (
    <View style={[row, boardStyles.side, { backgroundColor: colors[hasDisc ? 'sky' : 'charcoalRaised'] }]}>
      <View style={boardStyles.team}>
        <View style={row}>
          <TeamLogo team={team} size={24} />
          {timeouts > 0 && (
            <View
              role="img"
              aria-label={t('game.timeouts', { team: team.name, count: timeouts })}
              style={boardStyles.row}
            >
              <Icon name="timer-outline" size={16} color={color} />
              <BoardText color={color} style={boardStyles.label}>
                {timeouts}
              </BoardText>
            </View>
          )}
          {hasDisc && (
            <View role="img" aria-label={t('game.hasDisc', { team: team.name })}>
              <Icon name="disc" size={22} color="onSky" />
            </View>
          )}
        </View>
        <BoardText color={color} style={[boardStyles.label, mirrored && boardStyles.right]}>
          {team?.name ?? t('gameCard.undecided')}
        </BoardText>
      </View>
      <BoardText color={color} style={boardStyles.score} testID={testID}>
        {score}
      </BoardText>
    </View>
  );
});

/** Score, possession, timeouts and ratio, which stay in view whatever the console is asking. */
export const Scoreboard = memo(function Scoreboard({ game, state }) {
  const { t } = useTranslation();
  const playing = state.status !== 'final';
  const sideOf = (team, score) => ({
    team,
    score,
    timeouts: state.timeouts[team?.id],
    hasDisc: playing && Boolean(team) && state.possession === team.id,
  });
  const stage =
    state.status === 'live'
      ? t('game.point', { number: state.pointNumber })
      : t(`enums.gameStatus.${state.status}`);
  const ratio = playing && state.ratio && t(`game.ratio.${state.ratio}`);
  return (
    <View style={boardStyles.board}>
      <View style={boardStyles.row}>
        <Side {...sideOf(game.teamA, state.scoreA)} testID="score-a" />
        <Side {...sideOf(game.teamB, state.scoreB)} testID="score-b" mirrored />
      </View>
      <View style={[boardStyles.row, boardStyles.spread]}>
        <BoardText color="onCharcoal" style={boardStyles.note}>
          {stage}
        </BoardText>
        <BoardText color="onCharcoal" style={boardStyles.note}>
          {t(ratio ? 'scoring.cap.short' : 'game.gameTo', { cap: state.playTo })}
        </BoardText>
        {ratio && (
          <BoardText color="onCharcoal" style={boardStyles.note}>
            {ratio}
          </BoardText>
        )}
      </View>
    </View>
  );
});
