import { memo, useMemo, useReducer, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../../components';
import { consoleActions } from '../../helpers/consoleActions.helper';
import { randomId } from '../../helpers/randomId.helper';
import { touch } from '../../helpers/touch.helper';
import { useSheetValue, useSheetView } from '../../hooks/useScoresheet';
import { consoleReducer, FRESH_CONSOLE } from '../../reducers/console.reducer';
import { consoleStyles } from '../../styles/console.styles';
import { useAppTheme } from '../../theme';
import { Keypad } from './Keypad';
import { Rosters } from './Rosters';
import { Scoreboard } from './Scoreboard';
import { SyncDetails } from './SyncDetails';
import { TopBar } from './TopBar';

function Panel({ panel, view, sheet, actions }) {
  const { t } = useTranslation();
  const close = () => actions.show(null);
  const titles = { sync: 'scoring.sync.title', rosters: 'scoring.pregame.rosters' };
  return (
    <Sheet visible title={t(titles[panel])} onClose={close}>
      {panel === 'rosters' && <Rosters game={view.game} actions={actions} />}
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

const LiveScoreboard = memo(function LiveScoreboard({ sync, sheet }) {
  const game = useSheetValue(sync, sheet, (view) => view.game);
  return <Scoreboard game={game} state={useSheetValue(sync, sheet, (view) => view.state)} />;
});

/** A tap draws the new score first. The thirty keys that take longer follow, and until then take no taps. */
export function Console({ sync, sheet }) {
  const view = useSheetView(sync, sheet);
  const [flow, dispatch] = useReducer(consoleReducer, FRESH_CONSOLE);
  const [isStale, startTransition] = useTransition();
  const actions = useMemo(() => {
    const dispatchLater = (action) => startTransition(() => dispatch(action));
    return consoleActions(sheet, dispatchLater, { touch, newId: randomId });
  }, [sheet]);
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useAppTheme();

  const board = useMemo(
    () => (
      <View style={{ backgroundColor: colors.charcoal, paddingTop: top }}>
        <View style={consoleStyles.board}>
          <TopBar view={view} actions={actions} />
          <LiveScoreboard sync={sync} sheet={sheet} />
        </View>
      </View>
    ),
    [colors, top, view, actions, sync, sheet],
  );
  return (
    <View
      role="main"
      style={[consoleStyles.screen, { backgroundColor: colors.ground, paddingBottom: bottom }]}
    >
      {board}
      <View style={consoleStyles.keypad}>
        <Keypad view={view} flow={flow} actions={actions} />
        {isStale && <View collapsable={false} style={consoleStyles.shield} testID="console-shield" />}
      </View>
      {flow.panel && <Panel panel={flow.panel} view={view} sheet={sheet} actions={actions} />}
    </View>
  );
}
