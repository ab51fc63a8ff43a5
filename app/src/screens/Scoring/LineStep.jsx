import { useTranslation } from 'react-i18next';
import { Key } from '../../components/scoresheet/Key';
import { LinePicker } from '../../components/scoresheet/LinePicker';
import { linePrompt } from '../../helpers/consoleStep.helper';
import { teamOf, teamsOf } from '../../helpers/sides.helper';

/** `corner` holds Undo and More where the screen is too short for a row of their own. */
export function LineStep({ game, state, step: { teamId }, actions, corner }) {
  const { t } = useTranslation();
  const current = state.lines[teamId];
  const skip = () => actions.wave(teamsOf(game).map(({ id }) => linePrompt(state, id)));
  const otherKeys = (
    <>
      {corner}
      <Key
        tone="quiet"
        dense
        size="small"
        label={t(current ? 'common.cancel' : 'scoring.line.skip')}
        onPress={current ? actions.cancel : skip}
      />
    </>
  );
  return (
    <LinePicker
      game={game}
      team={teamOf(game, teamId)}
      ratio={state.ratio}
      current={current}
      previous={state.previousLines[teamId]}
      addPlayer={actions.addPlayer}
      otherKeys={otherKeys}
      onConfirm={(playerIds) => actions.setLine(teamId, playerIds)}
    />
  );
}
