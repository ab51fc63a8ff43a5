import { correctionsInput } from '@ultimate-tracker/rules/eventInputs';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { planCorrection } from '../helpers/corrections.helper';
import { randomId } from '../helpers/randomId.helper';
import { manageApi } from '../services/manage.api';
import { useSchemaForm } from './useSchemaForm';

const reasonOnly = correctionsInput.pick({ reason: true });

/** Gives the same events the same ids, so that saving again after a lost reply adds no second goal. */
function useRetrySafeIds() {
  const sent = useRef(new Map());
  return (events) => {
    const key = JSON.stringify(events);
    if (!sent.current.has(key))
      sent.current.set(
        key,
        events.map((event) => ({ ...event, id: randomId() })),
      );
    return sent.current.get(key);
  };
}

/**
 * The form of one correction. `fields` is a zod shape, and `eventsOf` turns its values into events.
 * `plan` says how the game would then stand, and is null until the fields are filled in.
 */
export function useCorrectionForm({ sheet, fields = {}, defaultValues, eventsOf, send, onDone }) {
  const { t } = useTranslation();
  const withIds = useRetrySafeIds();
  const schema = reasonOnly.extend(fields);
  const correct = (reason, events) => manageApi.correct(sheet.game.id, { reason, events: withIds(events) });

  const form = useSchemaForm({
    schema,
    defaultValues: { reason: '', reopen: false, ...defaultValues },
    guard: false,
    async save({ reason, ...values }) {
      const events = eventsOf(values);
      const { closing } = planCorrection(sheet, events, form.getValues());
      if (!send) return correct(reason, [...events, ...closing]);
      if (closing.length > 0) await correct(reason, closing);
      return send({ reason, ...values });
    },
    done: t('manage.correct.saved'),
    onSaved: onDone,
  });

  const typed = useWatch({ control: form.control });
  const filledIn = schema.omit({ reason: true }).safeParse(typed);
  return { form, plan: filledIn.success ? planCorrection(sheet, eventsOf(filledIn.data), typed) : null };
}
