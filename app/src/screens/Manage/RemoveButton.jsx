import { useTranslation } from 'react-i18next';
import { Button, Callout } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { describeFailure } from '../../helpers/failure.helper';
import { useSave } from '../../hooks/useSave';
import { removeRecord } from '../../services/manage.api';

/** Deletes a record after a question. A refusal says what still depends on a record of that `kind`. */
export function RemoveButton({ kind, id, name, form, onRemoved }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const label = t(`manage.remove.${kind}.label`);
  const removal = useSave(() => removeRecord(kind, id), { quiet: true, onSuccess: onRemoved });

  async function ask() {
    const question = { title: label, message: t('manage.remove.question', { name }) };
    if (!(await confirm({ ...question, confirmLabel: t('common.remove'), destructive: true }))) return;
    // Edits to a record that is going away need no second question.
    form?.reset(form.getValues());
    removal.mutate();
  }

  return (
    <>
      {removal.error && (
        <Callout tone="danger">
          {removal.error.code === 'in_use'
            ? t(`manage.remove.${kind}.inUse`)
            : describeFailure(removal.error)}
        </Callout>
      )}
      <Button kind="danger" icon="trash-can-outline" loading={removal.isPending} onPress={ask}>
        {label}
      </Button>
    </>
  );
}
