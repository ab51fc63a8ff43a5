import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { MAIN_TABS } from '../constants/tabs.constants';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** Gives a main tab its `label`, the count of `unsynced` events on its badge, and both as `spoken`. */
export function useTabLabels() {
  const { t } = useTranslation();
  const { pending } = useSyncSummary();
  return (name) => {
    const label = t(MAIN_TABS[name].label);
    const unsynced = name === SCREEN.MyGames ? pending : 0;
    return {
      label,
      unsynced,
      spoken: unsynced ? `${label}, ${t('tabs.unsynced', { count: unsynced })}` : label,
    };
  };
}
