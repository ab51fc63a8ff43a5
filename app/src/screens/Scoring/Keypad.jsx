import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Key, KeyRow } from '../../components/scoresheet/Key';
import { PlayerQuestion } from '../../components/scoresheet/PlayerQuestion';
import { PointEditor } from '../../components/scoresheet/PointEditor';
import { ReviewPanel } from '../../components/scoresheet/ReviewPanel';
import { consoleStep, reviewPrompt } from '../../helpers/consoleStep.helper';
import { rosterForKeys, teamsOf } from '../../helpers/sides.helper';
import { LineStep } from './LineStep';
import { CapStep, ClosedStep, EndStep, FinalStep, HalfStep, TwiceStep, WinStep } from './MilestoneSteps';
import { MoreStep } from './MoreStep';
import { PlayStep } from './PlayStep';
import { PregameStep } from './PregameStep';
import { JoiningStep, LeavingStep } from './SubstitutionSteps';
import { MoreKey, UndoKeys } from './UndoKeys';

// Below this height, a roster needs the room of Undo's own row.
const ROOMY_HEIGHT = 660;

function ReviewStep({ actions, ...view }) {
  const { t } = useTranslation();
  const later = view.state.status !== 'final' && (
    <Key
      tone="quiet"
      label={t('scoring.review.later')}
      onPress={() => actions.wave([reviewPrompt(view.state)])}
    />
  );
  return <ReviewPanel {...view} otherKey={later} onSettle={actions.recordAnyway} />;
}

function PointsStep(props) {
  const { t } = useTranslation();
  const { game, state, actions } = props;
  const listKeys = (
    <KeyRow>
      <UndoKeys {...props} />
      <Key tone="chosen" label={t('scoring.mend.done')} onPress={actions.cancel} />
    </KeyRow>
  );
  return (
    <PointEditor
      game={game}
      state={state}
      addPlayer={actions.addPlayer}
      onMend={actions.mend}
      listKeys={listKeys}
    />
  );
}

const QuestionStep = ({ game, step, actions }) => (
  <PlayerQuestion
    game={game}
    question={step.question}
    addPlayer={actions.addPlayer}
    onAnswer={actions.follow}
    onCancel={actions.cancel}
  />
);

const STEPS = {
  teamsUnknown: ClosedStep,
  notAssigned: ClosedStep,
  pregame: PregameStep,
  line: LineStep,
  play: PlayStep,
  assist: PlayStep,
  question: QuestionStep,
  leaving: LeavingStep,
  joining: JoiningStep,
  more: MoreStep,
  cap: CapStep,
  twice: TwiceStep,
  points: PointsStep,
  half: HalfStep,
  review: ReviewStep,
  end: EndStep,
  win: WinStep,
  final: FinalStep,
};
const STEPS_WITH_UNDO = new Set(['line', 'play', 'assist', 'more', 'half', 'win']);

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
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
  const step = consoleStep(view, flow);
  const CurrentStep = STEPS[step.kind];
  const props = { ...view, step, teams: useTeams(view.game, view.state), actions };
  const inCorner = isShort && step.kind === 'line';
  const usualKeys = (
    <>
      <UndoKeys {...props} iconOnly={inCorner} />
      {step.kind !== 'win' && <MoreKey {...props} />}
    </>
  );
  const putBackOnly = step.kind === 'pregame' && view.redoable.length > 0;
  return (
    <>
      <CurrentStep
        key={step.kind === 'line' ? `${view.state.pointNumber}:${step.teamId}` : null}
        {...props}
        corner={inCorner && usualKeys}
      />
      {STEPS_WITH_UNDO.has(step.kind) && !inCorner && <KeyRow>{usualKeys}</KeyRow>}
      {putBackOnly && (
        <KeyRow>
          <UndoKeys {...props} />
        </KeyRow>
      )}
    </>
  );
});
