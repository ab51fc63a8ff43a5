import { lineAfter, removalOf, startOfPoint } from '@ultimate-tracker/rules/mends';
import { useTranslation } from 'react-i18next';
import { askBlock, askCredit, askGoal, askSwap } from '../../helpers/questions.helper';
import { playersById, teamsOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';
import { Key, KeyRow } from './Key';
import { Step } from './Step';

const ROW = { leading: true, size: 'small' };

/** One key for each team, under its score. */
function TeamKeys({ game, icon, label, onPress }) {
  return (
    <KeyRow>
      {teamsOf(game).map(({ id, name }) => (
        <Key
          key={id}
          {...ROW}
          dense
          icon={icon}
          label={label}
          detail={name}
          grow={1}
          onPress={() => onPress(id)}
        />
      ))}
    </KeyRow>
  );
}

const BackKey = ({ onPress }) => (
  <Key tone="quiet" label={useTranslation().t('common.back')} onPress={onPress} />
);

function CreditKey({ game, event, events, role, playerId, unnamed, follow, grow }) {
  const { t } = useTranslation();
  return (
    <Key
      {...ROW}
      dense
      icon="pencil-outline"
      label={t(`scoring.mend.${role}`)}
      detail={playerId ? (playersById(game).get(playerId)?.name ?? t('game.unknownPlayer')) : unnamed}
      grow={grow}
      onPress={() => follow(askCredit(event, role, lineAfter(events, event.teamId)))}
    />
  );
}

/** What can be changed of one point. */
export function PointMends({ game, state, number, events, follow, onPickLine, onOpenEvent, onBack }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  const goal = state.points[number - 1]?.goal;
  const unsure = t('scoring.play.unsure');
  const credit = { game, event: goal, events, follow, grow: 1 };
  const likely = (teamId) => ({ likely: lineAfter(events, teamId) });
  const mendLine = (teamId) =>
    lineAfter(events, teamId) ? follow(askSwap(game, events, teamId)) : onPickLine(teamId);

  return (
    <Step title={t('game.point', { number })} keys={<BackKey onPress={onBack} />}>
      {goal && (
        <KeyRow>
          <CreditKey {...credit} role="scorer" playerId={goal.scorerId} unnamed={unsure} />
          <CreditKey
            {...credit}
            role="thrower"
            playerId={goal.assistId}
            unnamed={goal.assistUnknown ? unsure : t('scoring.play.noAssist')}
          />
        </KeyRow>
      )}
      <TeamKeys game={game} icon="account-group-outline" label={t('scoring.more.line')} onPress={mendLine} />
      <TeamKeys
        game={game}
        icon="plus"
        label={t('scoring.mend.goalBefore')}
        onPress={(teamId) => follow(askGoal(teamId, {}, { beforeEventId: startOfPoint(state, number) }))}
      />
      {goal && (
        <TeamKeys
          game={game}
          icon="plus"
          label={t('scoring.mend.missedBlock')}
          onPress={(teamId) => follow(askBlock(teamId, likely(teamId), { beforeEventId: goal.id }))}
        />
      )}
      {[...events]
        .reverse()
        .filter((event) => event.type !== 'pullStart')
        .map((event) => (
          <Key
            key={event.id}
            {...ROW}
            tone="quiet"
            icon="dots-horizontal"
            label={describe(event)}
            onPress={() => onOpenEvent(event)}
          />
        ))}
    </Step>
  );
}

/** What can be done to one event of a point. */
export function EventMends({ game, event, events, follow, onBack }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  return (
    <Step title={describe(event)} keys={<BackKey onPress={onBack} />}>
      {event.type === 'block' && (
        <CreditKey
          {...{ game, event, events, follow }}
          role="blocker"
          playerId={event.playerIds?.[0]}
          unnamed={t('scoring.play.unsure')}
        />
      )}
      <Key
        {...ROW}
        tone="danger"
        icon="delete-outline"
        label={t('scoring.mend.remove')}
        onPress={() => follow([removalOf(event)])}
      />
      <TeamKeys
        game={game}
        icon="plus"
        label={t('scoring.mend.goalBefore')}
        onPress={(teamId) => follow(askGoal(teamId, {}, { beforeEventId: event.id }))}
      />
    </Step>
  );
}
