import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { consoleStep } from '../../helpers/consoleStep.helper';
import { rosterForKeys, teamOf, teamsOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';
import { Key, KeyRow } from './Key';
import { LineStep } from './LineStep';
import { ClosedStep, EndStep, FinalStep, HalfStep, WinStep } from './MilestoneSteps';
import { MoreStep } from './MoreStep';
import { JoiningStep, PickStep } from './PickStep';
import { PlayStep } from './PlayStep';
import { PregameStep } from './PregameStep';
import { ReviewPanel } from './ReviewPanel';
import { Step } from './Step';

function ReviewStep({ actions, ...view }) {
  const { t } = useTranslation();
  const later = (
    <Key tone="quiet" label={t('scoring.review.later')} onPress={() => actions.wave(['review'])} />
  );
  return (
    <Step keys={view.state.status !== 'final' && later}>
      <ReviewPanel {...view} onSettle={(events) => actions.record(...events)} />
    </Step>
  );
}

const STEPS = {
  teamsUnknown: ClosedStep,
  notAssigned: ClosedStep,
  pregame: PregameStep,
  line: LineStep,
  play: PlayStep,
  assist: PlayStep,
  scorer: PickStep,
  thrower: PickStep,
  blocker: PickStep,
  callahan: PickStep,
  leaving: PickStep,
  joining: JoiningStep,
  more: MoreStep,
  half: HalfStep,
  review: ReviewStep,
  end: EndStep,
  win: WinStep,
  final: FinalStep,
};
const STEPS_WITH_UNDO = new Set(['line', 'play', 'assist', 'more', 'half', 'win']);

function UndoRow({ game, state, step, actions }) {
  const { t } = useTranslation();
  const describe = useEventText(game);
  const choosing = step.kind === 'assist';
  const open = step.kind === 'more';
  const { undoable } = state;
  const lineTeam = undoable?.type === 'line' && teamOf(game, undoable.teamId);
  const last = lineTeam ? t('scoring.line.of', { team: lineTeam.name }) : undoable && describe(undoable);
  return (
    <KeyRow>
      <Key
        icon="undo-variant"
        leading
        label={t('common.undo')}
        detail={choosing ? t('scoring.play.thisScorer') : last}
        disabled={!choosing && !last}
        grow={1}
        onPress={choosing ? actions.cancel : actions.undo}
      />
      {step.kind !== 'win' && (
        <Key
          tone={open ? 'chosen' : 'plain'}
          label={t(open ? 'common.close' : 'scoring.more.title')}
          onPress={open ? actions.cancel : () => actions.begin({ kind: 'more' })}
        />
      )}
    </KeyRow>
  );
}

/** Each team by id, with its roster ready for keys and, when a line is set, the players `onField`. */
function useTeams(game, { lines }) {
  const teams = useMemo(
    () => teamsOf(game).map((team) => ({ ...team, roster: rosterForKeys(team) })),
    [game],
  );
  const withLine = (team) => ({
    ...team,
    onField: lines[team.id] && team.roster.filter(({ playerId }) => lines[team.id].includes(playerId)),
  });
  return Object.fromEntries(teams.map((team) => [team.id, withLine(team)]));
}

/** Everything under the scoreboard: the current step, and undo. */
export const Keypad = memo(function Keypad({ view, flow, actions }) {
  const step = consoleStep(view, flow);
  const CurrentStep = STEPS[step.kind];
  const props = { ...view, step, teams: useTeams(view.game, view.state), actions };
  return (
    <>
      <CurrentStep
        key={step.kind === 'line' ? `${view.state.pointNumber}:${step.teamId}` : null}
        {...props}
      />
      {STEPS_WITH_UNDO.has(step.kind) && <UndoRow {...props} />}
    </>
  );
});
