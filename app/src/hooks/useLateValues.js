import { useCallback, useState } from 'react';
import { describeFailure } from '../helpers/failure.helper';

/** Lets a field's value arrive late, as an upload's does, and still belong to the record that it was chosen for. */
export function useLateValues({ setValue, setError, clearErrors, reset: resetForm }) {
  const [awaited] = useState(() => new Map());
  const [isWaiting, setWaiting] = useState(false);

  /** Resolves, once `arriving` has settled, to whether the field was filled. */
  function fillLater(name, arriving) {
    const settle = (apply, filled) => (outcome) => {
      if (awaited.get(name) !== filling) return false;
      awaited.delete(name);
      apply(outcome);
      return filled;
    };
    const filling = arriving.then(
      settle((value) => setValue(name, value, { shouldDirty: true }), true),
      settle((error) => setError(name, { type: 'late', message: describeFailure(error) }), false),
    );
    clearErrors(name);
    awaited.set(name, filling);
    return filling;
  }

  async function allArrived() {
    if (awaited.size === 0) return true;
    setWaiting(true);
    const filled = await Promise.all(awaited.values());
    setWaiting(false);
    return filled.every(Boolean);
  }

  // What was on its way belongs to the record that is being cleared away.
  const reset = useCallback(
    (...resetting) => {
      awaited.clear();
      resetForm(...resetting);
    },
    [awaited, resetForm],
  );

  return { fillLater, allArrived, isWaiting, reset };
}
