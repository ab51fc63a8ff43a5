import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/Feedback.context';
import { useGoBack } from './useGoBack';
import { useSchemaForm } from './useSchemaForm';

/** A form that asks someone, unless the user can answer for them, in which case it is `done` at once. */
export function useRequestForm({ done, ...options }) {
  const { t } = useTranslation();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  return useSchemaForm({
    ...options,
    onSaved({ waiting }) {
      notify(waiting ? t('curate.merge.asked') : done);
      goBack();
    },
  });
}
