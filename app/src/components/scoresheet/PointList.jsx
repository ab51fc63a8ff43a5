import { amendmentOf } from '@ultimate-tracker/rules/mends';
import { opponentOf } from '@ultimate-tracker/rules/play';
import { ratioOfPoint } from '@ultimate-tracker/rules/ratio';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { playersById, teamOf } from '../../helpers/sides.helper';
import { Text } from '../primitives';
import { Key } from './Key';
import { Step } from './Step';

/** The first pull and the first ratio each have one other value, so one tap changes either. */
function StartOfGame({ game, state, onMend }) {
  const { t } = useTranslation();
  const pull = state.standing.find((event) => event.type === 'pullStart');
  if (!pull) return null;
  const other = teamOf(game, opponentOf(game, pull.teamId));
  const otherRatio = ratioOfPoint(state.firstRatio, 2) ?? 'W4';
  const change = (fields) => () => onMend([amendmentOf(pull, fields)]);
  return (
    <>
      <Key
        icon="swap-horizontal"
        leading
        label={t('game.event.pullStart', { team: teamOf(game, pull.teamId)?.name })}
        detail={t('scoring.mend.changeTo', { value: other.name })}
        size="small"
        onPress={change({ teamId: other.id })}
      />
      {game.divisionType === 'mixed' && (
        <Key
          icon="swap-horizontal"
          leading
          label={t('scoring.mend.firstRatio', { ratio: state.firstRatio ?? '–' })}
          detail={t('scoring.mend.changeTo', { value: otherRatio })}
          size="small"
          onPress={change({ ratio: otherRatio })}
        />
      )}
    </>
  );
}

/** Every point as a key, latest first, and then how the game began. */
export function PointList({ game, state, keys, onOpen, onMend }) {
  const { t } = useTranslation();
  const players = playersById(game);
  const nameOf = (playerId) => playerId && (players.get(playerId)?.name ?? t('game.unknownPlayer'));
  const creditOf = ({ scorerId, assistId }) =>
    [nameOf(scorerId) ?? t('game.unknownScorer'), nameOf(assistId)].filter(Boolean).join(' · ');
  const row = { icon: 'pencil-outline', leading: true, size: 'small' };

  return (
    <Step title={t('scoring.mend.title')} keys={keys}>
      <Key
        {...row}
        label={t(state.status === 'final' ? 'scoring.mend.afterLast' : 'game.log.inPlay', {
          number: state.pointNumber,
        })}
        onPress={() => onOpen({ goalId: null })}
      />
      {[...state.points].reverse().map((point) => (
        <Fragment key={point.eventId}>
          {point.number === state.halfAfterPoint && (
            <Text variant="overline" textAlign="center">
              {t('game.halfTime')}
            </Text>
          )}
          <Key
            {...row}
            label={t('scoring.mend.point', { ...point, team: teamOf(game, point.teamId)?.name })}
            detail={creditOf(point)}
            onPress={() => onOpen({ goalId: point.eventId })}
          />
        </Fragment>
      ))}
      <StartOfGame game={game} state={state} onMend={onMend} />
    </Step>
  );
}
