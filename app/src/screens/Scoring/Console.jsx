import { memo, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Sheet } from '../../components';
import { consoleActions } from '../../helpers/consoleActions.helper';
import { consoleStep } from '../../helpers/consoleStep.helper';
import { rosterForKeys, teamsOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';
import { consoleReducer, FRESH_CONSOLE } from '../../reducers/console.reducer';
import { sizes } from '../../theme';
import { PointLog } from '../Game/PointLog';
import { Key, KeyRow } from './Key';
import { LineStep } from './LineStep';
import { ClosedStep, EndStep, FinalStep, HalfStep, WinStep } from './MilestoneSteps';
import { MoreStep } from './MoreStep';
import { JoiningStep, PickStep } from './PickStep';
import { PlayStep } from './PlayStep';
import { PregameStep } from './PregameStep';
import { ReviewPanel } from './ReviewPanel';
import { Rosters } from './Rosters';
import { Scoreboard } from './Scoreboard';
import { Step } from './Step';
import { SyncDetails } from './SyncDetails';
import { TopBar } from './TopBar';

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
  const last = state.undoable && describe(state.undoable);
  return (
    <KeyRow>
      <Key
        icon="undo-variant"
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

const Keys = memo(function Keys({ view, flow, actions }) {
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

function Panel({ panel, view, sheet, actions }) {
  const { t } = useTranslation();
  const close = () => actions.show(null);
  const titles = { log: 'game.log.title', sync: 'scoring.sync.title', rosters: 'scoring.pregame.rosters' };
  return (
    <Sheet visible title={t(titles[panel])} onClose={close}>
      {panel === 'log' && <PointLog game={view.game} state={view.state} />}
      {panel === 'rosters' && <Rosters game={view.game} onReload={actions.reload} />}
      {panel === 'sync' && (
        <SyncDetails
          view={view}
          sheet={sheet}
          onReview={() => actions.begin({ kind: 'review' })}
          onClose={close}
        />
      )}
    </Sheet>
  );
}

export function Console({ sheet, view }) {
  const [flow, dispatch] = useReducer(consoleReducer, FRESH_CONSOLE);
  const actions = useMemo(() => consoleActions(sheet, dispatch), [sheet]);
  const insets = useSafeAreaInsets();
  const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

  return (
    <Box flex={1} backgroundColor="ground" style={{ paddingBottom: insets.bottom }}>
      <Box backgroundColor="charcoal" style={{ paddingTop: insets.top }}>
        <Box {...column}>
          <TopBar view={view} onShow={actions.show} />
          <Scoreboard game={view.game} state={view.state} />
        </Box>
      </Box>
      <Box flex={1} p="s" gap="s" {...column}>
        <Keys view={view} flow={flow} actions={actions} />
      </Box>
      {flow.panel && <Panel panel={flow.panel} view={view} sheet={sheet} actions={actions} />}
    </Box>
  );
}
