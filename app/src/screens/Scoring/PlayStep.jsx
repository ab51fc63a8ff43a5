import { opponentOf } from '@ultimate-tracker/rules/play';
import { useTranslation } from 'react-i18next';
import { Box, Text } from '../../components';
import { NO_ASSIST } from '../../helpers/questions.helper';
import { keyStyles, MAX_TEXT_SCALE } from '../../styles/console.styles';
import { Key, KeyRow } from '../../components/scoresheet/Key';
import { playerCell, PlayerGrid } from '../../components/scoresheet/PlayerGrid';
import { Step } from '../../components/scoresheet/Step';

const LAST_PLACE = 7;

function Column({ title, children }) {
  return (
    <Box style={keyStyles.column}>
      <Text variant="label" textAlign="center" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </Text>
      {children}
    </Box>
  );
}

/** A line keeps its places through a point, with the same corner for "nobody I can name". */
function LineGrid({ cells, corner }) {
  const { t } = useTranslation();
  const places = Object.assign([...cells], {
    [LAST_PLACE]: { id: 'corner', shirt: '?', name: t('scoring.play.unsure'), ...corner },
  });
  return <PlayerGrid cells={places} columns={2} rows={4} />;
}

function TeamColumn({ team, state, step, teams, actions }) {
  const { t } = useTranslation();
  const { id: teamId, onField, roster } = team;
  const scoring = step.kind === 'assist' ? step : null;

  if (scoring?.teamId === teamId) {
    const { scorerId } = scoring;
    const cells = onField.map((player) =>
      playerCell(player, {
        tone: player.playerId === scorerId ? 'scored' : 'attack',
        spoken: t('scoring.play.assistBy', { player: player.name }),
        onPress: () => player.playerId !== scorerId && actions.goal(teamId, scorerId, player.playerId),
      }),
    );
    return (
      <Column title={t('scoring.play.assist')}>
        <LineGrid
          cells={cells}
          corner={{
            tone: 'attack',
            spoken: t('scoring.play.assistBy', { player: t('game.unknownPlayer') }),
            onPress: () => actions.goal(teamId, scorerId, null),
          }}
        />
      </Column>
    );
  }

  if (scoring) {
    const scorer = teams[scoring.teamId].roster.find(({ playerId }) => playerId === scoring.scorerId);
    return (
      <Box flex={1} p="m" gap="xs" justifyContent="center" borderRadius="l" backgroundColor="successSoft">
        <Text variant="overline" color="success">
          {t('scoring.play.goal')}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {scorer?.name ?? t('game.unknownScorer')}
        </Text>
        <Text>{t('scoring.play.whoThrew')}</Text>
      </Box>
    );
  }

  const attacking = state.possession === teamId;
  const [play, tone] = attacking ? ['goal', 'attack'] : ['block', 'plain'];
  const credit = (playerId) => (attacking ? actions.chooseScorer : actions.block)(teamId, playerId);

  if (!onField) {
    const onPress = () => (attacking ? actions.askGoal : actions.askBlock)(teamId);
    return (
      <Column title={t(attacking ? 'scoring.play.attack' : 'scoring.play.defence')}>
        <Key
          tone={tone}
          label={t(`scoring.play.${play}`)}
          detail={team.name}
          size="large"
          grow={1}
          onPress={onPress}
        />
        {roster.length > 0 && (
          <Key
            tone="quiet"
            label={t('scoring.play.setLine')}
            detail={team.name}
            onPress={() => actions.begin({ kind: 'line', teamId })}
          />
        )}
      </Column>
    );
  }

  const cellFor = (player, playerId) => ({
    tone,
    spoken: t(`scoring.play.${play}By`, { player }),
    onPress: () => credit(playerId),
  });
  return (
    <Column title={t(attacking ? 'scoring.play.tapScorer' : 'scoring.play.tapBlocker')}>
      <LineGrid
        cells={onField.map((player) => playerCell(player, cellFor(player.name, player.playerId)))}
        corner={cellFor(t('game.unknownPlayer'), null)}
      />
    </Column>
  );
}

/** A point in play. Each team stays under its own score; a tap is a goal on attack and a block on defence. */
export function PlayStep(props) {
  const { t } = useTranslation();
  const { game, state, step, teams, actions } = props;
  const defence = teams[opponentOf(game, state.possession)];
  const keys =
    step.kind === 'assist' ? (
      <Key
        tone="chosen"
        label={t(step.offOwnBlock ? 'game.callahan' : 'scoring.play.noAssist')}
        onPress={() => actions.goal(step.teamId, step.scorerId, NO_ASSIST)}
      />
    ) : (
      <KeyRow>
        <Key
          tone="chosen"
          icon="swap-horizontal"
          label={t('scoring.play.turnover')}
          grow={3}
          onPress={actions.turnover}
        />
        <Key
          label={t('scoring.play.goalFor')}
          detail={defence.name}
          size="small"
          grow={2}
          onPress={() => actions.askGoal(defence.id)}
        />
      </KeyRow>
    );

  return (
    <Step keys={keys}>
      <Box flexGrow={1} flexDirection="row" gap="s">
        <TeamColumn team={teams[game.teamAId]} {...props} />
        <TeamColumn team={teams[game.teamBId]} {...props} />
      </Box>
    </Step>
  );
}
