import { checkLine, lineAfterSub } from '@ultimate-tracker/rules/lines';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components';
import { PlayerQuestion } from '../../components/scoresheet/PlayerQuestion';
import { useFeedback } from '../../context/Feedback.context';
import { gendersOf } from '../../helpers/sides.helper';
import { touch } from '../../helpers/touch.helper';

export function LeavingStep({ game, state, step: { teamId }, actions }) {
  const answer = (leavingId) => ({ kind: 'joining', teamId, leavingId });
  const question = { asks: 'leaving', teamId, among: state.lines[teamId], answer };
  return (
    <PlayerQuestion game={game} question={question} onAnswer={actions.begin} onCancel={actions.cancel} />
  );
}

/** Who comes on. The line that results gets the same check as any other. */
export function JoiningStep({ game, state, step, teams, actions }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { teamId, leavingId, refusal } = step;
  const line = state.lines[teamId] ?? [];

  async function bringOn(playerIds) {
    const genders = gendersOf(teams[teamId].roster, lineAfterSub(line, playerIds));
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

  const answer = (joiningId) => [leavingId, joiningId];
  return (
    <PlayerQuestion
      game={game}
      question={{ asks: 'joining', teamId, except: [leavingId, ...line], about: leavingId, answer }}
      addPlayer={actions.addPlayer}
      onAnswer={bringOn}
      onCancel={actions.cancel}
    >
      {refusal && <Callout tone="danger">{t(`errors.${refusal}`)}</Callout>}
    </PlayerQuestion>
  );
}
