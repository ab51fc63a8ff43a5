import { useEffect } from 'react';

/** Calls `follow(values)` when the user changes one of the named fields, so that others can follow it. */
export function useFieldChange({ watch }, names, follow) {
  useEffect(
    () =>
      watch((values, { name, type }) => type === 'change' && names.includes(name) && follow(values))
        .unsubscribe,
  );
}
