import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editedFields } from '../helpers/manageForms.helper';
import { saveRecord } from '../services/manage.api';
import { useGoBack } from './useGoBack';
import { useSchemaForm } from './useSchemaForm';

/** A form that creates a record of `kind`, or changes the one with `id`, and then goes back. */
export function useRecordForm({ kind, id, alwaysSent = () => ({}), prepare = (raw) => raw, ...options }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [before] = useState(() => prepare(options.defaultValues));
  return useSchemaForm({
    prepare,
    save: (values) => {
      const edited = editedFields(before, values);
      return saveRecord(kind, id, id ? { ...edited, ...alwaysSent(values, edited) } : values);
    },
    // A new record shows in the list that opens next.
    done: id && t('common.saved'),
    onSaved: goBack,
    ...options,
  });
}
