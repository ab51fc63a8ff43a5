import { resultText, describeSource, gameState, scoreText } from '@ultimate-tracker/rules/gameText';
import { ratioOfPoint } from '@ultimate-tracker/rules/ratio';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Tag, Tappable, TeamLogo, Text } from '../../components';
import { teamOf, teamsOf } from '../../helpers/sides.helper';
import { useDates } from '../../hooks/useDates';

function Team({ team, source, hasDisc }) {
  const { t } = useTranslation();
  const Frame = team ? Tappable : Box;
  return (
    <Frame
      {...(team && { to: SCREEN.Team, params: { teamId: team.id } })}
      flex={1}
      alignItems="center"
      gap="xs"
    >
      <Box p="xxs" borderRadius="pill" borderWidth={3} borderColor={hasDisc ? 'sky' : 'transparent'}>
        <TeamLogo team={team} size={56} />
      </Box>
      <Text variant="label" color="onCharcoal" textAlign="center" numberOfLines={3}>
        {team?.name ?? describeSource(source, t)}
      </Text>
    </Frame>
  );
}

function Figures({ game }) {
  const { t } = useTranslation();
  const { clock } = useDates();
  if (game.status === 'scheduled' || game.cancelled || game.outcome === 'unscored') {
    return (
      <Text variant="title" color="onCharcoal" lineHeight={66}>
        {(game.status === 'scheduled' && clock(game.time)) || t('game.versus')}
      </Text>
    );
  }
  const figure = (side) => (
    <Text
      variant="score"
      color={game.winnerId && game.winnerId !== game[`team${side}Id`] ? 'onCharcoalMuted' : 'onCharcoal'}
      maxFontSizeMultiplier={1.15}
      testID={`score-${side.toLowerCase()}`}
    >
      {scoreText(game, side, t)}
    </Text>
  );
  return (
    <Box flexDirection="row" alignItems="center" gap="xs" height={66} aria-live="polite">
      {figure('A')}
      <Text variant="title" color="onCharcoalMuted">
        –
      </Text>
      {figure('B')}
    </Box>
  );
}

function Situation({ game, state }) {
  const { t } = useTranslation();
  const holder = teamOf(game, state.possession);
  if (state.status === 'final') {
    return (
      <Text variant="label" color="onCharcoal" textAlign="center">
        {state.needsReview ? t('enums.gameStatus.needsReview') : resultText(game, state, t)}
      </Text>
    );
  }
  const point = state.status === 'live' && t('game.point', { number: state.pointNumber });
  const rules = [t('game.gameTo', { cap: state.playTo }), state.ratio && t(`game.ratio.${state.ratio}`)];
  const timeouts = teamsOf(game).map(({ id, name }) => `${name} ${state.timeouts[id] ?? 0}`);
  return (
    <>
      {holder && (
        <Box flexDirection="row" alignItems="center" gap="xs">
          <Icon name="disc" size={18} color="sky" />
          <Text variant="label" color="sky" flexShrink={1}>
            {t('game.hasDisc', { team: holder.name })}
          </Text>
        </Box>
      )}
      <Text variant="caption" color="onCharcoalMuted" textAlign="center">
        {[point, ...rules].filter(Boolean).join(' · ')}
      </Text>
      {Object.keys(state.timeouts).length > 0 && (
        <Text variant="caption" color="onCharcoalMuted" textAlign="center">
          {t('game.timeoutsUsed', { teams: timeouts.join(', ') })}
        </Text>
      )}
      {state.ratio && state.pointEvents.length > 0 && (
        <Text variant="caption" color="onCharcoalMuted">
          {t('game.nextRatio', { ratio: ratioOfPoint(state.firstRatio, state.pointNumber + 1) })}
        </Text>
      )}
    </>
  );
}

/** The top of a game's page. The score is the log's, which a socket keeps newer than the game record. */
export function ScoreHeader({ game, state }) {
  const { t } = useTranslation();
  const shown = { ...game, ...state };
  const { tone, label } = gameState(shown) ?? { label: 'enums.gameStatus.scheduled' };
  const side = (letter) => (
    <Team
      team={game[`team${letter}`]}
      source={game[`source${letter}`]}
      hasDisc={state.status === 'live' && state.possession === game[`team${letter}Id`]}
    />
  );
  return (
    <Box bg="charcoal" borderRadius="xl" overflow="hidden">
      <Box flexDirection="row" px="s" py="l" gap="xs">
        {side('A')}
        <Box alignItems="center">
          <Figures game={shown} />
          <Tag tone={tone} label={t(label)} />
        </Box>
        {side('B')}
      </Box>
      <Box bg="charcoalRaised" alignItems="center" px="l" py="m" gap="xxs">
        <Situation game={game} state={state} />
      </Box>
    </Box>
  );
}
