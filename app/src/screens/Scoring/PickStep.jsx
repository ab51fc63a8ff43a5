import { checkLine, lineAfterSub } from '@ultimate-tracker/rules/lines';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { gendersOf } from '../../helpers/sides.helper';
import { touch } from '../../helpers/touch.helper';
import { Key, KeyRow } from './Key';
import { playerCell, PlayerGrid } from './PlayerGrid';
import { Step } from './Step';

/** Asks for one player. `nobody` labels the key that answers with none. */
function PickOne({ title, players, nobody, onPick, onCancel, children }) {
  const { t } = useTranslation();
  const cellOf = (player) =>
    playerCell(player, { spoken: player.name, onPress: () => onPick(player.playerId) });
  const keys = (
    <KeyRow>
      <Key tone="quiet" label={t('common.cancel')} grow={1} onPress={onCancel} />
      {nobody && <Key tone="attack" label={nobody} grow={2} onPress={() => onPick(null)} />}
    </KeyRow>
  );
  return (
    <Step title={title} keys={keys}>
      {children}
      <PlayerGrid cells={players.map(cellOf)} columns={players.length > 20 ? 5 : 4} />
    </Step>
  );
}

/** Who scored, threw, blocked or goes off, where the answer is not already a key on the field. */
export function PickStep({ step, teams, actions }) {
  const { t } = useTranslation();
  const { kind, teamId, scorerId } = step;
  const { name, roster, onField } = teams[teamId];
  const unsure = t('scoring.play.unsure');
  const questions = {
    scorer: { nobody: unsure, onPick: (id) => actions.chooseScorer(teamId, id) },
    thrower: { nobody: t('scoring.play.noAssist'), onPick: (id) => actions.goal(teamId, scorerId, id) },
    blocker: { nobody: unsure, onPick: (id) => actions.block(teamId, id) },
    callahan: { nobody: unsure, onPick: (id) => actions.callahan(teamId, id) },
    leaving: { onPick: (leavingId) => actions.begin({ kind: 'joining', teamId, leavingId }) },
  };
  return (
    <PickOne
      title={t(`scoring.pick.${kind}`, { team: name })}
      players={(onField ?? roster).filter(({ playerId }) => playerId !== scorerId)}
      onCancel={actions.cancel}
      {...questions[kind]}
    />
  );
}

/** Who comes on. The line that results gets the same check as any other. */
export function JoiningStep({ game, state, step, teams, actions }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { teamId, leavingId, refusal } = step;
  const { roster } = teams[teamId];
  const line = state.lines[teamId];
  const bench = roster.filter(({ playerId }) => playerId !== leavingId && !line?.includes(playerId));

  async function bringOn(joiningId) {
    const playerIds = [leavingId, joiningId];
    const genders = gendersOf(roster, lineAfterSub(line ?? [], playerIds));
    const verdict = checkLine(genders, { ...game, ratio: state.ratio });
    if (verdict.refusal) {
      touch.warning();
      return actions.begin({ ...step, refusal: verdict.refusal });
    }
    if (verdict.warning === 'wrong_ratio') {
      const message = t('scoring.line.wrong_ratio', { ratio: t(`game.ratio.${state.ratio}`) });
      const title = t('scoring.more.sub');
      if (!(await confirm({ title, message, confirmLabel: t('scoring.pick.subAnyway') }))) return undefined;
    }
    return actions.record({ type: 'sub', teamId, playerIds });
  }

  const player = roster.find(({ playerId }) => playerId === leavingId)?.name;
  return (
    <PickOne
      title={t('scoring.pick.joining', { player })}
      players={bench}
      onPick={bringOn}
      onCancel={actions.cancel}
    >
      {refusal && <Callout tone="danger">{t(`errors.${refusal}`)}</Callout>}
      {bench.length === 0 && <Callout tone="info">{t('scoring.pick.emptyBench')}</Callout>}
    </PickOne>
  );
}
