import { useTranslation } from 'react-i18next';
import { Key } from '../../components/scoresheet/Key';
import { teamOf } from '../../helpers/sides.helper';
import { useEventText } from '../../hooks/useEventText';

function useActionText(game, log) {
  const { t } = useTranslation();
  const describe = useEventText(game, log);
  return (event) =>
    event?.type === 'line'
      ? t('scoring.line.of', { team: teamOf(game, event.teamId)?.name })
      : event && describe(event);
}

/** Undo, which names what it takes back, and after a slip the key that puts that back. */
export function UndoKeys({ game, log, step, undoable, redoable, actions, iconOnly }) {
  const { t } = useTranslation();
  const textOf = useActionText(game, log);
  const choosing = step.kind === 'assist';
  const detail = choosing ? t('scoring.play.thisScorer') : textOf(undoable.at(-1));
  const label = t('common.undo');
  const undone = log.find(({ id }) => id === redoable.at(-1)?.targetEventId);
  return (
    <>
      <Key
        icon="undo-variant"
        {...(iconOnly ? { spoken: `${label}: ${detail}` } : { leading: true, label, detail, grow: 1 })}
        disabled={!detail}
        onPress={choosing ? actions.cancel : actions.undo}
      />
      {undone && !choosing && (
        <Key
          icon="redo-variant"
          spoken={t('scoring.play.putBack', { event: textOf(undone) })}
          onPress={actions.putBack}
        />
      )}
    </>
  );
}

export function MoreKey({ step, actions }) {
  const { t } = useTranslation();
  const open = step.kind === 'more';
  return (
    <Key
      tone={open ? 'chosen' : 'plain'}
      dense
      size="small"
      label={t(open ? 'common.close' : 'scoring.more.title')}
      onPress={open ? actions.cancel : () => actions.begin({ kind: 'more' })}
    />
  );
}
