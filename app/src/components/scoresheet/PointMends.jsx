import { halfMend, lineAfter, removalOf, startOfPoint } from '@ultimate-tracker/rules/mends';
import { useTranslation } from 'react-i18next';
import { askBlock, askCredit, askGoal, askSubstitution, askSwap } from '../../helpers/questions.helper';
import { playersById, teamsOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';
import { Text } from '../primitives';
import { Key, KeyRow } from './Key';
import { Step } from './Step';

const ROW = { leading: true, size: 'small' };

const Heading = (props) => <Text variant="label" px="xs" pt="xs" {...props} />;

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
      <Heading>{t('scoring.mend.pointBefore')}</Heading>
      <TeamKeys
        game={game}
        icon="plus"
        label={t('scoring.mend.missedGoal')}
        onPress={(teamId) => follow(askGoal(teamId, {}, { beforeEventId: startOfPoint(state, number) }))}
      />
      {events.length > 0 && <Heading>{t('scoring.mend.during')}</Heading>}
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
      {number > 1 && events[0]?.type !== 'half' && (
        <Key
          {...ROW}
          icon="circle-half-full"
          label={t('scoring.mend.halfHere')}
          onPress={() => follow(halfMend(state, number))}
        />
      )}
    </Step>
  );
}

/** What can be done to one event of a point. */
export function EventMends({ game, event, events, follow, onBack }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  const place = { beforeEventId: event.id };
  const lineOf = (teamId) => lineAfter(events.slice(0, events.indexOf(event)), teamId);
  const missed = {
    'scoring.play.goal': (teamId) => askGoal(teamId, { likely: lineOf(teamId) }, place),
    'scoring.play.block': (teamId) => askBlock(teamId, { likely: lineOf(teamId) }, place),
    'scoring.play.turnover': (teamId) => [{ type: 'turnover', teamId, ...place }],
    'scoring.more.sub': (teamId) => askSubstitution(game, teamId, lineOf(teamId), place),
  };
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
      <Heading>{t('scoring.mend.missedBefore')}</Heading>
      {Object.entries(missed).map(([label, ask]) => (
        <TeamKeys
          key={label}
          game={game}
          icon="plus"
          label={t(label)}
          onPress={(teamId) => follow(ask(teamId))}
        />
      ))}
    </Step>
  );
}
