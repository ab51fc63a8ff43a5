import { useDeferredValue, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Sheet } from '../../components';
import { consoleActions } from '../../helpers/consoleActions.helper';
import { randomId } from '../../helpers/randomId.helper';
import { touch } from '../../helpers/touch.helper';
import { consoleReducer, FRESH_CONSOLE } from '../../reducers/console.reducer';
import { consoleStyles } from '../../styles/console.styles';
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

export function Console({ sheet, view }) {
  const [flow, dispatch] = useReducer(consoleReducer, FRESH_CONSOLE);
  const actions = useMemo(() => consoleActions(sheet, dispatch, { touch, newId: randomId }), [sheet]);
  const insets = useSafeAreaInsets();
  // The new score is drawn first, and the thirty keys that take longer follow. Until then they take no taps.
  const keypad = useDeferredValue(useMemo(() => ({ view, flow }), [view, flow]));

  return (
    <Box role="main" flex={1} bg="ground" style={{ paddingBottom: insets.bottom }}>
      <Box bg="charcoal" style={{ paddingTop: insets.top }}>
        <View style={consoleStyles.board}>
          <TopBar view={keypad.view} actions={actions} />
          <Scoreboard game={view.game} state={view.state} />
        </View>
      </Box>
      <View style={consoleStyles.keypad}>
        <Keypad {...keypad} actions={actions} />
        {keypad.flow !== flow && <View collapsable={false} style={consoleStyles.shield} />}
      </View>
      {flow.panel && <Panel panel={flow.panel} view={view} sheet={sheet} actions={actions} />}
    </Box>
  );
}
