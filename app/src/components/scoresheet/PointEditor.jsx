import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLine } from '../../helpers/questions.helper';
import { teamOf } from '../../helpers/sides.helper';
import { Key } from './Key';
import { LinePicker } from './LinePicker';
import { PlayerQuestion } from './PlayerQuestion';
import { EventMends, PointMends } from './PointMends';
import { PointList } from './PointList';
import { eventsOfPoint, lineAfter } from '@ultimate-tracker/rules/mends';
import { ratioOfPoint } from '@ultimate-tracker/rules/ratio';

/**
 * A game's points, each of which can be mended. `onMend(drafts)` records one mend: a scorekeeper's goes to the
 * phone's queue, and an organizer's asks for its reason. `listKeys` stay under the list of points.
 */
export function PointEditor({ game, state, addPlayer, onMend, listKeys }) {
  const { t } = useTranslation();
  // A point is known by its goal, since a mend before it changes its number. The point in play has none.
  const [opened, setOpened] = useState(null);
  const [task, setTask] = useState(null);
  const back = () => setTask(null);
  const number = opened?.goalId
    ? state.points.find(({ eventId }) => eventId === opened.goalId)?.number
    : opened && state.pointNumber;

  function follow(next) {
    if (!Array.isArray(next)) return setTask({ question: next });
    back();
    // The list shows what a mend did to the score.
    setOpened(null);
    return onMend(next);
  }

  if (!number) {
    return <PointList game={game} state={state} keys={listKeys} onOpen={setOpened} onMend={follow} />;
  }
  const events = eventsOfPoint(state, number);
  const pickLine = (lineTeamId) => setTask({ lineTeamId });

  if (task?.question) {
    const { asks, teamId } = task.question;
    const wholeLine = asks === 'absent' && (
      <Key label={t('scoring.mend.wholeLine')} grow={2} onPress={() => pickLine(teamId)} />
    );
    return (
      <PlayerQuestion
        game={game}
        question={task.question}
        addPlayer={addPlayer}
        extraKey={wholeLine}
        onAnswer={follow}
        onCancel={back}
      />
    );
  }
  if (task?.lineTeamId) {
    const teamId = task.lineTeamId;
    return (
      <LinePicker
        game={game}
        team={teamOf(game, teamId)}
        ratio={ratioOfPoint(state.firstRatio, number)}
        current={lineAfter(events, teamId)}
        addPlayer={addPlayer}
        otherKeys={<Key tone="quiet" label={t('common.cancel')} onPress={back} />}
        onConfirm={(playerIds) => follow(changeLine(events, teamId, playerIds))}
      />
    );
  }
  const point = { game, state, number, events, follow };
  const event = events.find(({ id }) => id === task?.eventId);
  if (event) return <EventMends {...point} event={event} onBack={back} />;
  return (
    <PointMends
      {...point}
      onPickLine={pickLine}
      onOpenEvent={({ id }) => setTask({ eventId: id })}
      onBack={() => setOpened(null)}
    />
  );
}
