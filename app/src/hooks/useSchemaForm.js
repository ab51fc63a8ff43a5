import { useRef } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { useFeedback } from '../context/Feedback.context';
import { describeFailure } from '../helpers/failure.helper';
import { touch } from '../helpers/touch.helper';
import { describeIssue, describeMessage, settleBlanks } from '../helpers/validation.helper';
import { useLateValues } from './useLateValues';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';

const WHOLE_FORM = 'root.server';

/** The field that shows a problem at `path`, or else the form as a whole, so that none goes unseen. */
function placeFor(path, fields) {
  const candidates = [path.join('.'), String(path[0])];
  return candidates.find((name) => get(fields, name)) ?? WHOLE_FORM;
}

function validate(schema, input, fields) {
  const result = schema.safeParse(settleBlanks(schema, input), { reportInput: true });
  if (result.success) return { values: result.data, errors: {} };
  const errors = {};
  for (const issue of result.error.issues) {
    const place = placeFor(issue.path, fields);
    if (!get(errors, place)) set(errors, place, { type: issue.code, message: describeIssue(issue) });
  }
  return { values: {}, errors };
}

/** A form that checks itself with the server's own schema, saves, and keeps what was typed on failure. */
export function useSchemaForm({
  schema,
  defaultValues,
  prepare = (raw) => raw,
  save,
  onSaved,
  guard = true,
  ...saveOptions
}) {
  const { dismiss } = useFeedback();
  const shownFields = useRef({});
  const saving = useSave(save, { ...saveOptions, quiet: true });
  const form = useForm({
    defaultValues,
    resolver: (raw, context, { fields }) => {
      Object.assign(shownFields.current, fields);
      return validate(schema, prepare(raw), shownFields.current);
    },
  });
  const { allArrived, ...late } = useLateValues(form);
  const stage = useRef('editing');
  useLeaveGuard(guard && form.formState.isDirty, () => stage.current === 'saved');

  function showFailure(error) {
    touch.warning();
    form.setError(WHOLE_FORM, { type: error.code, message: describeFailure(error) });
    for (const [path, message] of Object.entries(error.fields ?? {})) {
      const place = placeFor(path.split('.'), shownFields.current);
      if (place !== WHOLE_FORM) form.setError(place, { type: 'server', message: describeMessage(message) });
    }
  }

  async function send(values) {
    let record;
    try {
      record = await saving.mutateAsync(values);
    } catch (error) {
      return showFailure(error);
    }
    stage.current = 'saved';
    form.reset(form.getValues());
    await onSaved?.(record, values);
  }

  async function submit() {
    if (stage.current !== 'editing') return;
    stage.current = 'saving';
    // An earlier "Saved" would cover this form's error.
    dismiss();
    try {
      if (!(await allArrived())) return;
      await form.handleSubmit(send, (errors) => {
        touch.warning();
        // React Hook Form drops a resolver's form-wide error.
        if (errors.root) form.setError(WHOLE_FORM, errors.root.server);
      })();
    } finally {
      stage.current = 'editing';
    }
  }

  return { ...form, ...late, submit };
}
