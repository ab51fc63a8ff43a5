import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/Feedback.context';
import { askBeforeClosing } from '../helpers/lifecycle.helper';

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      destructive: true,
    });
}

/** Asks before a screen with unsaved changes is left. `justSaved` lets a save leave before the next render. */
export function useLeaveGuard(unsaved, justSaved = () => false) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(unsaved, async ({ data }) => {
    if (justSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
}
