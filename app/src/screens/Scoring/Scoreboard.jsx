import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Icon, TeamLogo } from '../../components';
import { boardStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { useAppTheme } from '../../theme';

// Every tap draws this first, so it is made of small parts that are drawn again only when they change.
const BoardText = memo(function BoardText({ color = 'onCharcoal', kind, right, ...props }) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[boardStyles[kind], right && boardStyles.right, { color: colors[color] }]}
      {...props}
    />
  );
});

const Label = memo(function Label({ id, ...values }) {
  const { t } = useTranslation();
  return <BoardText kind="note">{t(id, values)}</BoardText>;
});

const DISC = <Icon name="disc" size={22} color="onSky" />;

function Timeouts({ team, count, color }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('game.timeouts', { team: team.name, count })} style={boardStyles.row}>
      <Icon name="timer-outline" size={16} color={color} />
      <BoardText kind="label" color={color}>
        {count}
      </BoardText>
    </View>
  );
}

const Side = memo(function Side({ team, score, timeouts, hasDisc, mirrored, testID }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = hasDisc ? 'onSky' : 'onCharcoal';
  const row = [boardStyles.row, mirrored && boardStyles.mirrored];
  const holder = hasDisc && { role: 'img', 'aria-label': t('game.hasDisc', { team: team.name }) };
  return (
    <View style={[row, boardStyles.side, { backgroundColor: colors[hasDisc ? 'sky' : 'charcoalRaised'] }]}>
      <View style={boardStyles.team}>
        <View style={row}>
          <TeamLogo team={team} size={24} />
          {timeouts > 0 && <Timeouts team={team} count={timeouts} color={color} />}
          <View {...holder} style={!hasDisc && boardStyles.hidden}>
            {DISC}
          </View>
        </View>
        <BoardText kind="label" color={color} right={mirrored}>
          {team?.name ?? t('gameCard.undecided')}
        </BoardText>
      </View>
      <BoardText kind="score" color={color} testID={testID}>
        {score}
      </BoardText>
    </View>
  );
});

/** Score, possession, timeouts and ratio, which stay in view whatever the console is asking. */
export function Scoreboard({ game, state }) {
  const { status, pointNumber, playTo } = state;
  const playing = status !== 'final';
  const ratio = playing && state.ratio;
  const sideOf = (team, score) => ({
    team,
    score,
    timeouts: state.timeouts[team?.id],
    hasDisc: playing && Boolean(team) && state.possession === team.id,
  });
  return (
    <View style={boardStyles.board}>
      <View style={boardStyles.row}>
        <Side {...sideOf(game.teamA, state.scoreA)} testID="score-a" />
        <Side {...sideOf(game.teamB, state.scoreB)} testID="score-b" mirrored />
      </View>
      <View style={[boardStyles.row, boardStyles.spread]}>
        <Label id={status === 'live' ? 'game.point' : `enums.gameStatus.${status}`} number={pointNumber} />
        <Label id={ratio ? 'scoring.cap.short' : 'game.gameTo'} cap={playTo} />
        {ratio && <Label id={`game.ratio.${ratio}`} />}
      </View>
    </View>
  );
}
