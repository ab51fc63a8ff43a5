import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { FormSheet, SwitchField, TextField } from '../../../components/form';
import { teamOf } from '../../../helpers/sides.helper';

function describeOutcome(game, { status, cancelled, needsReview, outcome, winnerId, scoreA, scoreB }, t) {
  if (needsReview) return t('game.correct.afterReview');
  if (cancelled) return t('manage.correct.after.cancelled');
  if (outcome === 'forfeit' || outcome === 'unscored') {
    return winnerId
      ? t('manage.correct.after.winner', teamOf(game, winnerId))
      : t('manage.correct.after.noWinner');
  }
  const [teamA, teamB] = [game.teamA?.name, game.teamB?.name];
  return t(`manage.correct.after.${status}`, { teamA, teamB, scoreA, scoreB });
}

/** Every correction asks for a reason, and shows how the game will stand before it is saved. */
export function CorrectionSheet({ game, form, plan, reopens, children, ...sheet }) {
  const { t } = useTranslation();
  return (
    <FormSheet form={form} submitLabel={t('manage.correct.save')} {...sheet}>
      {children}
      <TextField
        form={form}
        name="reason"
        label={t('manage.correct.reason')}
        hint={t('game.correct.reasonHint')}
      />
      {plan?.couldReopen && !reopens && (
        <SwitchField
          form={form}
          name="reopen"
          label={t('manage.correct.reopen')}
          hint={t('manage.correct.reopenHint')}
        />
      )}
      {plan && <Callout icon="scoreboard-outline">{describeOutcome(game, plan.after, t)}</Callout>}
    </FormSheet>
  );
}
