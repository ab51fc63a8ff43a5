import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useFeedback } from '../../../context/Feedback.context';
import { useConfirmedSave } from '../../../hooks/useConfirmedSave';

/** Asks, then undoes. Under `labels` are `undo`, `undoTitle`, `undoMessage` and `undone`, filled from `values`. */
export function UndoButton({ undo, labels, values }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const label = t(`${labels}.undo`);
  const question = {
    title: t(`${labels}.undoTitle`, values),
    message: t(`${labels}.undoMessage`, values),
    confirmLabel: label,
    destructive: false,
  };
  const onSuccess = ({ left }) => notify(left ? t(`${labels}.left`, { count: left }) : t(`${labels}.undone`));
  return (
    <Button kind="secondary" compact {...useConfirmedSave(undo, question, { onSuccess })}>
      {label}
    </Button>
  );
}
