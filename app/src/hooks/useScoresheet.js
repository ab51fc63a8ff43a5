import { startTransition, useEffect, useState, useSyncExternalStore } from 'react';

/** One value of a scoresheet's snapshot. Its reader is drawn again, at once, only when that value changes. */
export const useSheetValue = (sync, sheet, pick) =>
  useSyncExternalStore(sync.subscribe, () => pick(sheet.snapshot()));

/** A scoresheet's whole snapshot, for what takes long to draw and may follow a frame after the score. */
export function useSheetView(sync, sheet) {
  const [view, setView] = useState(sheet.snapshot);
  useEffect(() => {
    const update = () => startTransition(() => setView(sheet.snapshot()));
    update();
    return sync.subscribe(update);
  }, [sync, sheet]);
  return view;
}
